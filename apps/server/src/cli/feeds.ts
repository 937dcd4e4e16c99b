import { createFetcher, type Feed, type Fetcher, normalizeAddress, readFeed } from '@daybrief/studio/read';
import {
  englishShare,
  feedAt,
  fetchDocument,
  findFeedsOfPage,
  isOpml,
  isWebPage,
  readOpml,
} from '@daybrief/studio/read/subscribe';
import pLimit from 'p-limit';
import { isAddress, messageOf, originsOf, readInputFile } from './inputs.ts';
import type { ProgressDisplay } from './progress.ts';

/** A fetch's ten seconds start at once, so a long list must not start all of its fetches together. */
const FETCHES_AT_ONCE = 16;

/**
 * The feeds that FEED arguments stand for, in order: each is a feed, a site or an OPML list. What cannot be read is
 * named and passed over. `allow` comes back with the origins of the lists on this machine, which are the operator's own.
 */
export async function loadFeeds(inputs: string[], allowed: string[], progress: ProgressDisplay) {
  const allow = [...allowed];
  const inTurn = pLimit(FETCHES_AT_ONCE);
  let total = inputs.length;
  let done = 0;

  async function attempt(name: string, load: () => Promise<Feed[]>): Promise<Feed[]> {
    try {
      return (await load()).map(requireEnglish);
    } catch (error) {
      progress.say(`Skipped ${name}: ${messageOf(error)}`);
      return [];
    } finally {
      progress.show('Fetching feeds', ++done, total);
    }
  }

  async function fromList(bytes: Uint8Array, isOwn: boolean): Promise<Feed[]> {
    const entries = readOpml(bytes);
    if (isOwn) allow.push(...originsOf(entries.map(({ address }) => address)));
    const fetcher = createFetcher({ allow: isOwn ? allow : allowed });
    total += entries.length;
    const loads = entries.map(({ title, address }) =>
      attempt(title || address, async () => {
        const { feed } = await inTurn(() => feedAt(fetcher, normalizeAddress(address)));
        return [feed];
      }),
    );
    return (await Promise.all(loads)).flat();
  }

  async function fromInput(input: string, fetcher: Fetcher): Promise<Feed[]> {
    const { bytes, ...provenance } = isAddress(input)
      ? await fetchDocument(fetcher, normalizeAddress(input))
      : { bytes: await readInputFile(input), contentType: undefined };
    if (isOpml(bytes)) return fromList(bytes, !isAddress(input));
    if (!isWebPage(bytes, provenance.contentType)) return [readFeed(bytes, provenance)];

    const [first, ...others] = await findFeedsOfPage(fetcher, bytes, provenance);
    for (const { url, feed } of others) progress.say(`${input} has another feed, not used: ${feed.title}, ${url}`);
    return first ? [first.feed] : [];
  }

  const fetcher = createFetcher({ allow: allowed });
  const feeds = await Promise.all(inputs.map((input) => attempt(input, () => fromInput(input, fetcher))));
  return { feeds: feeds.flat(), allow };
}

function requireEnglish(feed: Feed): Feed {
  if (englishShare(feed) > 0) return feed;
  throw new Error('It is not in English, the one language that the voices speak.');
}
