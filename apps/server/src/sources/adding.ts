import type { CatalogSource, Source } from '@daybrief/contract';
import { normalizeAddress, ReadError } from '@daybrief/studio/read';
import { changeListener } from '../accounts/change.ts';
import { planOf } from '../billing/plan.ts';
import type { Context } from '../context.ts';
import { notFound, Refusal } from '../http/refusal.ts';
import { insertSources, type NewSource, sourcesOf } from './queries.ts';
import { follows, isUnlocked, requireNew, requireRoomForPasted, requireUnlocked } from './rules.ts';

const MAX_TITLE_LENGTH = 200;

export async function addFromCatalog(context: Context, userId: string, catalogId: string): Promise<Source[]> {
  const entry = context.catalog.find(catalogId);
  if (!entry) throw notFound('source in the catalog');
  return changeListener(context, userId, async (tx, plan) => {
    requireUnlocked(entry, plan);
    requireNew(await sourcesOf(tx, userId), entry.feedUrl);
    return insertSources(tx, userId, [asNewSource(entry)], context.clock.now());
  });
}

/** Passes over what the listener already follows and what their plan leaves locked. */
export async function addPack(context: Context, userId: string, packId: string): Promise<Source[]> {
  const { packs, sources } = context.catalog;
  if (!packs.some((pack) => pack.id === packId)) throw notFound('starter pack');
  return changeListener(context, userId, async (tx, plan) => {
    const followed = await sourcesOf(tx, userId);
    const wanted = sources.filter(
      (entry) => entry.packIds.includes(packId) && isUnlocked(entry, plan) && !follows(followed, entry.feedUrl),
    );
    return insertSources(tx, userId, wanted.map(asNewSource), context.clock.now());
  });
}

export async function addPasted(context: Context, userId: string, address: string): Promise<Source[]> {
  const { feedUrl, title } = await previewFeed(context, userId, address);
  const isPrivate = !context.catalog.sources.some((entry) => entry.feedUrl === feedUrl);
  return changeListener(context, userId, async (tx, plan) => {
    // Checked again, because other requests may have added sources while the feed was fetched.
    const followed = await sourcesOf(tx, userId);
    requireNew(followed, feedUrl);
    requireRoomForPasted(followed, plan);
    return insertSources(tx, userId, [{ feedUrl, title, catalogId: null, isPrivate }], context.clock.now());
  });
}

/** Fetches a pasted feed, unless the listener could not add it anyway. */
export async function previewFeed({ db, clock, reader }: Context, userId: string, address: string) {
  try {
    const feedUrl = normalizeAddress(address);
    // The address is indexed, and PostgreSQL limits the size of an index entry.
    if (feedUrl.length > 2048) throw new ReadError('invalid', 'The address is too long.');
    const followed = await sourcesOf(db, userId);
    requireNew(followed, feedUrl);
    requireRoomForPasted(followed, await planOf(db, userId, clock.now()));

    const { feed } = await reader.fetchFeed(feedUrl);
    if (!feed) throw new ReadError('invalid', 'It is empty.');
    return { feedUrl, title: feed.title.slice(0, MAX_TITLE_LENGTH).toWellFormed(), itemCount: feed.items.length };
  } catch (error) {
    throw error instanceof ReadError ? new Refusal(422, 'invalid_feed', `Invalid feed. ${error.message}`) : error;
  }
}

function asNewSource({ id, title, feedUrl }: CatalogSource): NewSource {
  return { catalogId: id, title, feedUrl, isPrivate: false };
}
