import type { CatalogSource, Source } from '@daybrief/contract';
import type { Context } from '../context.ts';
import { notFound } from '../http/refusal.ts';
import { insertSources, type NewSource, sourcesOf } from '../sources/queries.ts';
import { followsAny, isUnlocked, requireNew, requireUnlocked } from '../sources/rules.ts';
import { changeListener } from './change-listener.ts';

export async function addFromCatalog(context: Context, userId: string, catalogId: string): Promise<Source[]> {
  const entry = context.catalog.find(catalogId);
  if (!entry) throw notFound('source in the catalog');
  return changeListener(context, userId, async (tx, plan) => {
    requireUnlocked(entry, plan);
    requireNew(await sourcesOf(tx, userId), entry);
    return insertSources(tx, userId, [asCatalogSource(entry)], context.clock.now());
  });
}

/** Passes over what the listener already follows and what their plan leaves locked. */
export async function addPack(context: Context, userId: string, packId: string): Promise<Source[]> {
  const { packs, sources } = context.catalog;
  if (!packs.some((pack) => pack.id === packId)) throw notFound('starter pack');
  return changeListener(context, userId, async (tx, plan) => {
    const isFollowed = followsAny(await sourcesOf(tx, userId));
    const wanted = sources.filter(
      (entry) => entry.packIds.includes(packId) && isUnlocked(entry, plan) && !isFollowed(entry),
    );
    return insertSources(tx, userId, wanted.map(asCatalogSource), context.clock.now());
  });
}

export function asCatalogSource({ id, title, feedUrl }: CatalogSource): NewSource {
  return { catalogId: id, title, feedUrl, isPrivate: false };
}
