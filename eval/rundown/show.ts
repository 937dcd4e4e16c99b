import type { Item } from '@daybrief/studio';
import { makeRundown, type RundownRequest, type RundownStory, type RundownTools } from '@daybrief/studio/rundown';

export type Tools = Omit<RundownTools, 'readPage'>;
export const NO_CHOICES = { mutes: [], moreLike: [], lessLike: [], favouriteSources: [] };
/** As many as a 10-minute show tells when its stories are short. */
export const STORIES_A_SHOW = 20;

/** All of a morning's stories by rank, as they are offered to a 10-minute show. */
export async function rankedStories<T extends Item>(
  { asOf, items, readPage }: { asOf: Date; items: T[]; readPage?: RundownTools['readPage'] },
  tools: Tools,
  change: Partial<RundownRequest> = {},
) {
  const since = new Date(asOf.getTime() - 48 * 3_600_000);
  const rundown = await makeRundown(
    { items, since, airsAt: asOf, minutes: 10, told: [], scope: 'evaluation', ...change },
    { ...tools, readPage: readPage ?? (async (item) => item) },
  );
  return (await Array.fromAsync(rundown.news)) as (RundownStory & { items: [T, ...T[]] })[];
}
