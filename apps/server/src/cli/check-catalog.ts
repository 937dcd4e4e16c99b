import { createFetcher, type Feed, fetchFeed, isTeaser, ReadError } from '@daybrief/studio/read';
import pLimit from 'p-limit';
import { loadCatalog } from '../catalog/catalog.ts';
import { readConfig } from '../config/config.ts';

const FEEDS_AT_ONCE = 8;

/** Fetches each feed of a catalog as the server would, and fails if any cannot be read. */
export async function checkCatalog(file: string | undefined): Promise<void> {
  const config = readConfig(process.env);
  const { sources } = await loadCatalog(file ?? config.catalogFile);
  const fetcher = createFetcher({ allow: config.fetchAllow });

  const passed = await pLimit(FEEDS_AT_ONCE).map(sources, async ({ id, feedUrl }) => {
    try {
      const { feed } = await fetchFeed(fetcher, feedUrl);
      if (!feed?.items.length) throw new ReadError('invalid', 'It has no items.');
      console.log(`ok\t${id}\t${summary(feed)}`);
      return true;
    } catch (error) {
      if (!(error instanceof ReadError)) throw error;
      console.log(`FAILED\t${id}\t${error.message}`);
      return false;
    }
  });

  const failures = passed.filter((isReadable) => !isReadable).length;
  if (failures > 0) throw new Error(`${failures} of ${sources.length} feeds cannot be read.`);
}

function summary({ items }: Feed): string {
  const dates = items.flatMap(({ publishedAt }) => publishedAt?.toISOString().slice(0, 10) ?? []);
  const whole = items.filter(({ text }) => !isTeaser(text)).length;
  return `${items.length} items, ${whole} with full text, newest ${dates.sort().at(-1) ?? 'undated'}`;
}
