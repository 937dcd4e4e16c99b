import type { FoundFeed, Source } from '@daybrief/contract';
import { ReadError } from '@daybrief/studio/read';
import type { FeedSummary } from '@daybrief/studio/read/subscribe';
import { planOf } from '../billing/plan.ts';
import type { Context } from '../context.ts';
import { Refusal } from '../http/refusal.ts';
import { insertSources, type NewSource, sourcesOf } from '../sources/queries.ts';
import { alreadyFollowed, followsAny, requireNew, requireRoomForPasted } from '../sources/rules.ts';
import { addressIn, readAddressIn } from '../sources/typed-address.ts';
import { changeListener } from './change-listener.ts';

/** The first feed that the listener could add, and all that were found. */
export async function previewFeeds(context: Context, userId: string, text: string) {
  const feeds = await findFeeds(context, userId, text);
  return { ...(feeds.find(({ isFollowed }) => !isFollowed) as FoundFeed), feeds };
}

export async function addPasted(context: Context, userId: string, text: string): Promise<Source[]> {
  const [feed, ...others] = await findFeeds(context, userId, text);
  if (!feed || others.length > 0) throw new Refusal(409, 'several_feeds', 'That site has several feeds. Choose one.');
  return changeListener(context, userId, async (tx, plan) => {
    // Checked again, because other requests may have added sources while the feed was fetched.
    const followed = await sourcesOf(tx, userId);
    requireNew(followed, feed);
    requireRoomForPasted(followed, plan);
    return insertSources(tx, userId, [asPastedSource(context, feed)], context.clock.now());
  });
}

export function asPastedSource({ catalog }: Context, { itemCount, ...feed }: FeedSummary): NewSource {
  return { ...feed, catalogId: null, isPrivate: !catalog.sources.some((entry) => entry.feedUrl === feed.feedUrl) };
}

/** At least one that is new to the listener. Nothing is fetched if they could not add it anyway. */
async function findFeeds({ db, clock, reader }: Context, userId: string, text: string) {
  try {
    const feedUrl = addressIn(text);
    const followed = await sourcesOf(db, userId);
    requireNew(followed, { feedUrl });
    requireRoomForPasted(followed, await planOf(db, userId, clock.now()));

    const isFollowed = followsAny(followed);
    const found = (await readAddressIn(text, reader.findFeeds)).map((feed) => ({
      ...feed,
      isFollowed: isFollowed(feed),
    }));
    if (found.every((feed) => feed.isFollowed)) throw alreadyFollowed();
    return found;
  } catch (error) {
    throw error instanceof ReadError ? new Refusal(422, 'invalid_feed', `Invalid feed. ${error.message}`) : error;
  }
}
