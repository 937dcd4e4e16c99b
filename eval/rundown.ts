import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { type Item, openStudio, PUBLIC_SCOPE } from '@daybrief/studio';
import { outletName, readFeed } from '@daybrief/studio/read';
import type { Measurement } from '../bench/report.ts';
import { modelsDir, scratchDir } from '../packages/studio/tests/support/folders.ts';

interface Labelled {
  story: string;
  items: { link: string }[];
  related?: { link: string }[];
}

/** How 20-minute shows from the labelled morning group its items. The labels are model-made and not exhaustive. */
const measure: Measurement = async ({ corpus }) => {
  if (!corpus) return [];
  const read = (name: string) => readFileSync(join(corpus, 'newsday', name));
  const manifest: { asOf: string; feeds: Record<string, unknown> } = JSON.parse(read('manifest.json').toString());
  const labelled: Labelled[] = JSON.parse(read('stories.json').toString()).groups;
  const items = Object.keys(manifest.feeds).flatMap((name) => {
    const feed = readFeed(read(name), {});
    // An item keeps its link only as its id, so that no page is fetched.
    return feed.items.map(
      (item): Item => ({
        ...item,
        id: item.url ?? item.key,
        url: null,
        kind: 'feed',
        sourceTitle: outletName(feed.title, item.url),
        scope: PUBLIC_SCOPE,
      }),
    );
  });

  const studio = openStudio({ cacheDir: scratchDir(), modelsDir, fetchAllow: [], writerModel: 'none' });
  const airsAt = new Date(manifest.asOf);
  const { told, toldItemIds } = await studio.script({
    items,
    since: new Date(airsAt.getTime() - 48 * 3_600_000),
    airsAt,
    timeZone: 'UTC',
    minutes: 20,
    cast: { format: 'duo', host: 'af_bella', partner: 'am_fenrir' },
    told: [],
    scope: 'evaluation',
  });
  await studio.close();

  const stories = told.map(({ gists }) => toldItemIds.splice(0, gists.length));
  const has = (entries: { link: string }[], id: string) => entries.some(({ link }) => link === id);
  const timesTold = labelled.map((group) => stories.filter((ids) => ids.some((id) => has(group.items, id))).length);
  const wronglyMerged = stories.filter(
    (ids) =>
      ids.length > 1 &&
      !labelled.some((group) => ids.every((id) => has([...group.items, ...(group.related ?? [])], id))),
  );
  for (const ids of wronglyMerged) console.error('Merged without a label:', ids);
  return [
    { what: `Labelled groups told, of ${labelled.length}`, result: `${timesTold.filter(Boolean).length}` },
    { what: 'Labelled groups told twice', result: `${timesTold.filter((times) => times > 1).length}`, target: '0' },
    {
      what: `Stories that merge items with no common label, of ${stories.length}`,
      result: `${wronglyMerged.length}`,
      target: '0',
    },
  ];
};

export default measure;
