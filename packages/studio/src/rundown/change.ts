import { type Embedder, similarity } from '../embedder/index.ts';
import { isTerm, shareKnown, stem, type Token, termsOf, tokensOf, wordSet } from '../english/index.ts';
import type { Item, Scope } from '../types.ts';
import { gistOf } from './subject.ts';

/** How a report differs from an earlier text on its matter, as far as the words alone can tell. */
export type Change = 'outcome' | 'unsure' | 'none';

/** One of these can turn a story round while every other word stays the same. */
const OUTCOMES = new Set(
  [
    ...wordSet(`
    abandon accept acquit admit agree alive approve arrest ban beat block cancel capture catch charge clear confirm convict
    dead defeat delay deny die dismiss drop elect end explode fail find fire flee free guilty halt identify jail kill lift
    lose no not off out overturn pardon pass postpone quit recover refuse reject release reopen rescue resign restore resume
    reverse sack safe scrap sentence settle sign suspend survive uphold veto win withdraw`),
  ].map(stem),
);
/** A report is taken for a repeat when this much of its headline and first words has been heard. */
const REPEAT_SHARE = 0.7;
/** An earlier text that opens with one of these left a question open, which a report without any may have answered. */
const HEDGES = new Set([...wordSet('could due expect likely may might plan')].map(stem));
const OPENING_CHARS = 300;
const SAME_DEED = 0.55;

const stemsOf = (text: string) => new Set(tokensOf(text).map((token) => token.stem));
const isFigure = (token: Token) => isTerm(token) && Number.isFinite(Number.parseFloat(token.text));

/** "Tanker refloated" shares all but its verb with "Tanker stuck". So does "Bolt sold" with "Acme buys Bolt", but means the same. */
export async function hasNewDeed(earlier: string, report: Item, embedder: Embedder, scope: Scope): Promise<boolean> {
  const verbsIn = (text: string) => tokensOf(text).filter((token) => token.pos === 'VERB' && isTerm(token));
  const meaningsOf = (verbs: Token[]) => Promise.all(verbs.map(({ lemma }) => embedder.embed(lemma, scope)));
  const [known, headline] = [stemsOf(earlier), stemsOf(report.title)];
  const deeds = verbsIn(gistOf(report)).filter((verb) => headline.has(verb.stem) && !known.has(verb.stem));
  if (deeds.length === 0) return false;
  const heard = await meaningsOf(verbsIn(earlier.slice(0, OPENING_CHARS)));
  return (await meaningsOf(deeds)).some((deed) => heard.every((verb) => similarity(deed, verb) < SAME_DEED));
}

export function changeSince(earlier: string, report: Pick<Item, 'title' | 'text'>): Change {
  const known = stemsOf(earlier);
  const gist = gistOf(report);
  const newInHeadline = tokensOf(gist.split('\n')[0] ?? '').filter((token) => !known.has(token.stem));
  if (newInHeadline.some((token) => OUTCOMES.has(token.stem) || isFigure(token))) return 'outcome';
  const said = stemsOf(gist);
  const hasOutcomeBelow = !said.intersection(OUTCOMES).isSubsetOf(known);
  const isSettled = said.isDisjointFrom(HEDGES) && !stemsOf(earlier.slice(0, OPENING_CHARS)).isDisjointFrom(HEDGES);
  return hasOutcomeBelow || isSettled || shareKnown(termsOf(gist), known) < REPEAT_SHARE ? 'unsure' : 'none';
}
