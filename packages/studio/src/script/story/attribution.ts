import { capitalise, countWords } from '../wording.ts';
import { decapitalise, hasVerb, isFinite, tag } from './grammar.ts';
import { maskQuotes, withFullStop } from './quotes.ts';

const SAYS =
  'said|says|added|adds|wrote|writes|warned|explained|explains|argued|noted|notes|reported|reports|announced';

/** Any word that hands a claim to someone. */
export const ATTRIBUTES = new RegExp(
  `\\b(${SAYS}|say|saying|told|tells?|according to|adding|claim(s|ed|ing)?|alleg\\w+|argu(e|es|ing)|warn(s|ing)?|accus\\w+|call(s|ed|ing)|describ\\w+|insist\\w+|believes?|stat(ed|es|ing)|acknowledged|posted|den(y|ied|ies)|dubbed|known as|urg(ed|es|ing)|asked|vow(ed|s)|declared|suggest\\w+|estimat\\w+|admitted|promis\\w+)\\b`,
  'i',
);

const CLAIM = '^(?<claim>.+?(?:,”?|”,|”(?<=^“_+”)|_”))';
/** Where and when it was said: "in a statement on Monday". */
const SETTING = '(?<setting> (?:in|on|at|during|after|earlier|last) [^,“]+)?';
const SPEAKER_LAST = new RegExp(
  `${CLAIM} (?<verb>${SAYS}) (?<speaker>(?:the |an? )?[^,“]+?)(?<role>, [^“]+?)?\\.$`,
  'd',
);
const VERB_LAST = new RegExp(
  `${CLAIM} (?<speaker>[^,“]+?)(?:(?<role>, [^“]+?),)? (?<verb>${SAYS}|(?:told|tells) [^,“]+?)${SETTING}\\.$`,
  'd',
);
const ACCORDING_TO = /^(?<claim>.+(?:,”?|”,?)) according to (?<speaker>[^,“]+)\.$/d;

/** Print puts the speaker last. A listener needs to know who is talking before hearing what they say. */
export function speakerFirst(sentence: string, context: string): string {
  const cited = partsOf(sentence, ACCORDING_TO);
  if (cited?.claim && countWords(cited.speaker ?? '') <= 9 && !ATTRIBUTES.test(maskQuotes(cited.claim))) {
    return `According to ${cited.speaker}, ${withFullStop(decapitalise(cited.claim, context))}`;
  }
  const parts = partsOf(sentence, SPEAKER_LAST) ?? partsOf(sentence, VERB_LAST);
  if (!parts) return sentence;
  const { claim = '', speaker = '', role = '', verb = '', setting = '' } = parts;
  const isDirect = /^“_+”,?$/.test(maskQuotes(claim));
  const endsClause = /,[”’]?$/.test(claim) || isDirect;
  if (!endsClause || !isSpeaker(speaker) || !isRole(role) || !(isDirect || hasVerb(claim))) return sentence;
  if (!isDirect && /^(but|and|yet|so)\b/i.test(claim)) return sentence;

  const said = verb.replace(/^added$/, 'said').replace(/^adds$/, 'says');
  const where = countWords(setting) <= 4 ? setting : '';
  const who = `${capitalise(speaker)}${role && `${role},`} ${said}${where}`;
  if (isDirect) return `${who}: ${withFullStop(claim)}`;
  return `${who}${/^sa(id|ys)$/.test(said + where) ? '' : ' that'} ${withFullStop(decapitalise(claim, context))}`;
}

function partsOf(sentence: string, pattern: RegExp): Record<string, string | undefined> | null {
  const spans = pattern.exec(maskQuotes(sentence))?.indices?.groups;
  if (!spans) return null;
  return Object.fromEntries(Object.entries(spans).map(([name, span]) => [name, span && sentence.slice(...span)]));
}

function isSpeaker(words: string): boolean {
  if (/^(he|she|they|it)$/.test(words)) return true;
  const isLink =
    /^(and|but|which|who|that|as|or|with|when|where|it|he|she|they|to|in|on|at)\b|\b(has|have|had|was|is|were|are)$/;
  return countWords(words) <= 10 && !isLink.test(words) && !hasVerb(words) && !/^\w+ing\b/.test(words);
}

function isRole(words: string): boolean {
  if (/^, (who|whose)\b[^,]*$/.test(words)) return true;
  const hasClause = tag(words).some((_, index, tokens) => isFinite(tokens, index));
  return !/^, (and|but|as|\w+ing|with|which|after)\b/.test(words) && !hasClause;
}

/** Who a sentence begins by quoting or reporting. */
export function speakerOf(sentence: string): string | undefined {
  const speaker = new RegExp(`^([^,“:]{2,70}?)(?:, [^“]+?,)? (?:also |later )?(?:${SAYS}|told|tells)\\b`).exec(
    sentence,
  )?.[1];
  return speaker && !hasVerb(speaker) ? speaker : undefined;
}
