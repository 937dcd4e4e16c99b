import { DiskCache } from '../../src/cache/index.ts';
import { Embedder } from '../../src/embedder/index.ts';
import { composeShow, factsOf, outlinesOf, type Show, type ShowPlan, type Telling } from '../../src/script/index.ts';
import { type Cast, type Item, PUBLIC_SCOPE } from '../../src/types.ts';
import { modelsDir, scratchDir } from '../support/folders.ts';
import { item, NOW } from '../support/items.ts';

export const SOLO: Cast = { format: 'solo', host: 'af_bella', partner: null };
export const DUO: Cast = { format: 'duo', host: 'af_bella', partner: 'am_fenrir' };
export const GUEST: Cast = { format: 'guest', host: 'af_bella', partner: 'bm_george' };

const embed = new Embedder(new DiskCache(scratchDir()), { modelsDir }).embedOnce;

export const LEAD = 'The Port Ellis ferry will stop running for six weeks while the harbour is dredged.';
/** Enough to make an article of a teaser. */
export const BACKGROUND = [
  'Ferry passengers will be offered a replacement bus around the estuary, which takes an hour longer.',
  'Dredgers will lift 40,000 tonnes of silt from the ferry channel during March and April.',
  'The ferry carried 310,000 passengers between Port Ellis and the islands last year.',
];

export const ferry = (paragraphs: string[], more: Partial<Item> = {}) =>
  item(
    'Coast Radio',
    'Port Ellis ferry to stop for six weeks',
    [LEAD, ...paragraphs, ...BACKGROUND].join('\n\n'),
    more,
  );

export async function tellingsOf(source: Item): Promise<Telling[]> {
  return (await outlinesOf(source, embed)).map((outline) => {
    const facts = factsOf(outline, [], outline.points.length);
    return { item: source, outline, turns: [], facts, depth: facts.length, isUpdate: false };
  });
}

export const tellingOf = async (source: Item) => (await tellingsOf(source))[0] as Telling;

/** Every line that the plain writer has for an item. */
export const toldOf = async (source: Item) =>
  (await tellingsOf(source)).flatMap(({ facts }) => facts.map(({ text }) => text));

export function showOf(tellings: Telling[], more: Partial<ShowPlan> = {}): Show {
  return composeShow({ tellings, kind: 'full', cast: DUO, airsAt: NOW, timeZone: 'UTC', scope: PUBLIC_SCOPE, ...more });
}

export const linesOf = (show: Show) => show.segments.flatMap((segment) => segment.lines);
export const wordsOf = (show: Show) =>
  linesOf(show)
    .map(({ text }) => text)
    .join('\n');
