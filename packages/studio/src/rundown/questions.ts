import type { Prompt } from '../model/types.ts';
import type { Item, Scope } from '../types.ts';
import { gistOf } from './subject.ts';
import type { RundownTools } from './types.ts';

type Tools = Pick<RundownTools, 'shelf' | 'model'>;

const exchanges = (pairs: [string, string][]) => pairs.map(([input, reply]) => ({ input, reply }));

const RATING: Prompt = {
  instructions: `You are the editor of a morning radio news programme. Rate how much each headline matters, from 0 to 5.
5: war, many deaths, government or the economy, affecting millions. 4: important national or business news, or a championship decided. 3: ordinary news, science or sport. 2: opinion, celebrity, curiosity, review or niche. 1: advice, recipe, gossip or list. 0: advertisement, shopping deal or company press release.
Answer with one digit.`,
  examples: exchanges([
    ['Earthquake kills 60 in Peru', '5'],
    ['The best headphone deals this week', '0'],
    ['Man charged over knife attack at station', '3'],
    ['Rovers beat United to win the cup final', '4'],
    ['Surgeons find live worm in woman’s eye', '2'],
    ['Norvia Announces Strategic Partnership with Teldex', '0'],
    ['Central bank raises interest rates', '4'],
    ['How to sleep better on a plane', '1'],
  ]),
};
const DIGITS = ['0', '1', '2', '3', '4', '5'];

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
  /** From 1 to 5. */
  importance: number;
  /** How likely it is to be an advertisement or a press release. */
  promotion: number;
}

/** The language model's view of a headline, or null when it has not given one. */
export async function askRating(item: Item, tools: Tools): Promise<Rating | null> {
  const [headline, opening = ''] = gistOf(item).split('\n');
  const chances = await ask(RATING, headline || opening, DIGITS, item.scope, tools);
  if (!chances) return null;
  const importance = chances.reduce((sum, chance, digit) => sum + chance * Math.max(1, digit), 0);
  return { importance, promotion: chances[0] as number };
}

/** How likely it is that a claim says only what the passage did, or null when the language model has not said. */
export async function askAlreadyHeard(passage: string, claim: string, scope: Scope, tools: Tools) {
  return (await ask(ALREADY_HEARD, `Passage: ${passage}\nClaim: ${claim}`, ['Yes', 'No'], scope, tools))?.[0] ?? null;
}

/**
 * The key names no model, so that a run keeps the order that was prepared when the model has since gone.
 * No lock is held while it answers, or a show that is due could wait behind one that is not.
 */
async function ask(prompt: Prompt, input: string, options: string[], scope: Scope, { shelf, model }: Tools) {
  const slot = { scope, kind: 'stories', key: [prompt, input] } as const;
  const kept = await shelf.find(slot);
  if (kept) return JSON.parse(kept.toString()) as number[];
  const chances = await model?.choose(prompt, input, options);
  return chances ? shelf.onceJson(slot, async () => chances) : null;
}
