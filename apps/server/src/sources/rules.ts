import { type CatalogSource, PLAN_LIMITS, type Plan, type Source } from '@daybrief/contract';
import { Refusal } from '../http/refusal.ts';
import { identityOf } from './typed-address.ts';

export const isUnlocked = (entry: CatalogSource, plan: Plan) =>
  entry.tier === 'starter' || PLAN_LIMITS[plan].fullCatalog;

export function requireUnlocked(entry: CatalogSource, plan: Plan): void {
  if (!isUnlocked(entry, plan)) throw new Refusal(403, 'limit_catalog', `${entry.title} needs the paid plan.`);
}

export function hasRoomForPasted(followed: Pick<Source, 'catalogId'>[], plan: Plan): boolean {
  return followed.filter(({ catalogId }) => catalogId === null).length < PLAN_LIMITS[plan].maxPastedFeeds;
}

export function requireRoomForPasted(followed: Source[], plan: Plan): void {
  if (hasRoomForPasted(followed, plan)) return;
  const most = PLAN_LIMITS[plan].maxPastedFeeds;
  throw plan === 'free'
    ? new Refusal(403, 'limit_feeds', `More than ${most} pasted feeds needs the paid plan.`)
    : new Refusal(409, 'too_many_feeds', `You have ${most} pasted feeds. Delete one to add another.`);
}

interface Addressed {
  feedUrl: string;
  landsAt?: string | null;
}

/** A test of whether a feed is one of these, under any spelling or through a redirect. */
export function followsAny(followed: Addressed[]): (feed: Addressed) => boolean {
  const identities = ({ feedUrl, landsAt }: Addressed) => [feedUrl, landsAt ?? feedUrl].map(identityOf);
  const known = new Set(followed.flatMap(identities));
  return (feed) => identities(feed).some((identity) => known.has(identity));
}

export const alreadyFollowed = () => new Refusal(409, 'duplicate_source', 'That feed is already in your sources.');

export function requireNew(followed: Addressed[], feed: Addressed): void {
  if (followsAny(followed)(feed)) throw alreadyFollowed();
}
