import { composeShow } from '../../src/script/index.ts';
import { writeStory } from '../../src/script/story/index.ts';
import type { Show, ShowPlan, Telling } from '../../src/script/types.ts';
import { type Cast, type Item, PUBLIC_SCOPE } from '../../src/types.ts';
import { item, NOW } from '../support/items.ts';

export const SOLO: Cast = { format: 'solo', host: 'af_bella', partner: null };
export const DUO: Cast = { format: 'duo', host: 'af_bella', partner: 'am_fenrir' };
export const GUEST: Cast = { format: 'guest', host: 'af_bella', partner: 'bm_george' };

export const LEAD = 'The Port Ellis ferry will stop running for six weeks while the harbour is dredged.';

export const ferry = (paragraphs: string[], more: Partial<Item> = {}) =>
  item('Coast Radio', 'Port Ellis ferry to stop for six weeks', [LEAD, ...paragraphs].join('\n\n'), more);

/** What is said after the first sentence of a story that goes on with these paragraphs. */
export function toldAfterLead(paragraphs: string[], more: Partial<Item> = {}): string[] {
  return writeStory({ items: [ferry(paragraphs, more)] })
    .facts.slice(1)
    .map(({ text }) => text);
}

export function tellingOf(...items: [Item, ...Item[]]): Telling {
  const script = writeStory({ items });
  return { story: { items }, script, depth: script.facts.length, scope: items[0].scope };
}

export function showOf(tellings: Telling[], more: Partial<ShowPlan> = {}): Show {
  return composeShow({ tellings, kind: 'full', cast: DUO, airsAt: NOW, timeZone: 'UTC', scope: PUBLIC_SCOPE, ...more });
}

export const linesOf = (show: Show) => show.segments.flatMap((segment) => segment.lines);
export const wordsOf = (show: Show) =>
  linesOf(show)
    .map(({ text }) => text)
    .join('\n');
