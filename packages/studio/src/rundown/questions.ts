import type { Prompt } from '../language-model/types.ts';
import type { Item, Scope } from '../types.ts';
import { gistOf } from './subject.ts';
import type { RundownTools } from './types.ts';

type Tools = Pick<RundownTools, 'cache' | 'model'>;

const exchanges = (pairs: [string, string][]) => pairs.map(([input, reply]) => ({ input, reply }));

/** Asked for a digit instead, a small model rates whatever sounds dramatic highest. */
const RATING: Prompt = {
  instructions: `You are the editor of a serious national radio news programme. Sort each headline by its consequences, not by how dramatic it sounds. Answer with one word.
Major: war, diplomacy, unrest, disaster, national government or the economy, or a championship won.
Ordinary: one company, one crime, one patient, a study, a match.
Light: celebrity, curiosity, opinion, review, advice or list.
Advert: a shopping deal or a company's press release.`,
  examples: exchanges([
    ['Shocking video shows man saved from burning car', 'Ordinary'],
    ['Envoys meet again as border dispute drags on', 'Major'],
    ['The best headphone deals this week', 'Advert'],
    ['Singer shows off new haircut', 'Light'],
    ['Astronomers find biggest black hole ever', 'Ordinary'],
    ['Why the drought is emptying Kenya’s farms', 'Major'],
    ['Norvia Announces Strategic Partnership with Teldex', 'Advert'],
    ['Retailer’s profit falls by a third', 'Ordinary'],
    ['Rovers beat United to win the cup final', 'Major'],
  ]),
};
const GRADES = ['Major', 'Ordinary', 'Light', 'Advert'];

const ALREADY_HEARD: Prompt = {
  instructions:
    'You are a strict fact checker. Decide whether the passage supports the claim, in any words. Answer Yes or No.',
  examples: exchanges([
    ['Passage: The council will vote on the toll in March.\nClaim: Council approves toll.', 'No'],
    ['Passage: Floods shut 11 shops in Eastmoor, police said.\nClaim: Eastmoor stores closed by flooding.', 'Yes'],
    ['Passage: Two people were hurt in a bus crash.\nClaim: Five hurt in bus crash.', 'No'],
  ]),
};

export interface Rating {
  /** On the example headlines' scale. */
  importance: number;
  /** How likely it is to be an advertisement or a press release. */
  promotion: number;
}

/** The language model's view of a headline, or null when it has not given one. */
export async function askRating(item: Item, tools: Tools): Promise<Rating | null> {
  const [headline, opening = ''] = gistOf(item).split('\n');
  const chances = await ask(RATING, headline || opening, GRADES, item.scope, tools);
  if (!chances) return null;
  const [major, ordinary, light, promotion] = chances as [number, number, number, number];
  return { importance: 5 * major + 3 * ordinary + 2 * (light + promotion), promotion };
}

/** How likely it is that a claim says only what the passage did, or null when the language model has not said. */
export async function askAlreadyHeard(passage: string, claim: string, scope: Scope, tools: Tools) {
  return (await ask(ALREADY_HEARD, `Passage: ${passage}\nClaim: ${claim}`, ['Yes', 'No'], scope, tools))?.[0] ?? null;
}

/**
 * The key names no model, so that a run keeps the order that was prepared when the model has since gone.
 * No lock is held while it answers, or a show that is due could wait behind one that is not.
 */
async function ask(prompt: Prompt, input: string, options: string[], scope: Scope, { cache, model }: Tools) {
  const cacheKey = { scope, kind: 'stories', key: [prompt, input] } as const;
  const kept = await cache.find(cacheKey);
  if (kept) return JSON.parse(kept.toString()) as number[];
  const chances = await model?.choose(prompt, input, options);
  return chances ? cache.onceJson(cacheKey, async () => chances) : null;
}
