import type { ImportOutcome, ListedFeed, Plan } from '@daybrief/contract';
import { ReadError } from '@daybrief/studio/read';
import { planOf } from '../billing/plan.ts';
import type { Context } from '../context.ts';
import { onlyRow } from '../database/rows.ts';
import { Refusal } from '../http/refusal.ts';
import { insertSources, type NewSource, sourcesOf } from '../sources/queries.ts';
import { followsAny, hasRoomForPasted, isUnlocked } from '../sources/rules.ts';
import { identityOf, storedAddress } from '../sources/typed-address.ts';
import { asCatalogSource } from './add-from-catalog.ts';
import { changeListener } from './change-listener.ts';
import { asPastedSource } from './paste-feed.ts';

/** Fetched side by side, so that a call takes no longer than one feed may. */
const FETCHES_A_CALL = 12;

/** A source to add, or what became of one that will not be. */
type Candidate = NewSource | ImportOutcome;

export async function listFeedsIn({ reader }: Context, file: Uint8Array): Promise<ListedFeed[]> {
  const entries = await reader.readOpml(file).catch((error: unknown) => {
    throw new Refusal(422, 'invalid_opml', `That file cannot be imported. ${reasonOf(error)}`);
  });
  return entries.map(({ title, address }) => {
    try {
      return { title, feedUrl: storedAddress(address), problem: null };
    } catch (error) {
      const problem = address ? reasonOf(error) : 'The file gives no address for it.';
      return { title: title || address.slice(0, 200), feedUrl: null, problem };
    }
  });
}

/** Adds feeds in order. Answers for as many of the first ones as one round of fetches covers, which is never none. */
export async function importFeeds(context: Context, userId: string, addresses: string[]): Promise<ImportOutcome[]> {
  const candidates = await fetchRound(context, userId, addresses);
  return changeListener(context, userId, async (tx, plan) => {
    const followed = await sourcesOf(tx, userId);
    const accepted: NewSource[] = [];
    const verdicts = candidates.map((candidate): Candidate => {
      if ('outcome' in candidate) return candidate;
      const held = [...followed, ...accepted];
      if (followsAny(held)(candidate)) return { outcome: 'followed' };
      if (candidate.catalogId === null && !hasRoomForPasted(held, plan)) return { outcome: 'no_room' };
      accepted.push(candidate);
      return candidate;
    });
    const added = await insertSources(tx, userId, accepted, context.clock.now());
    const sourceAt = (feedUrl: string) => onlyRow(added.filter((source) => source.feedUrl === feedUrl));
    return verdicts.map((verdict) =>
      'outcome' in verdict ? verdict : { outcome: 'added' as const, source: sourceAt(verdict.feedUrl) },
    );
  });
}

async function fetchRound(context: Context, userId: string, addresses: string[]): Promise<Candidate[]> {
  const followed = await sourcesOf(context.db, userId);
  const plan = await planOf(context.db, userId, context.clock.now());
  const isFollowed = followsAny(followed);
  const inCatalog = unlockedByIdentity(context, plan);
  let fetches = 0;

  // Each runs up to its fetch before the next begins, so the loop below sees the count.
  async function examine(address: string): Promise<Candidate> {
    const feedUrl = storedAddress(address);
    if (isFollowed({ feedUrl })) return { outcome: 'followed' };
    // A catalog source takes up none of the plan's pasted feeds.
    const entry = inCatalog.get(identityOf(feedUrl));
    if (entry) return asCatalogSource(entry);
    if (!hasRoomForPasted(followed, plan)) return { outcome: 'no_room' };
    fetches++;
    return asPastedSource(context, await context.reader.feedAt(feedUrl));
  }

  const round: Promise<Candidate>[] = [];
  for (const address of addresses) {
    if (fetches === FETCHES_A_CALL) break;
    round.push(examine(address).catch((error: unknown) => ({ outcome: 'failed', reason: reasonOf(error) })));
  }
  return Promise.all(round);
}

function unlockedByIdentity({ catalog }: Context, plan: Plan) {
  const unlocked = catalog.sources.filter((entry) => isUnlocked(entry, plan));
  return new Map(unlocked.map((entry) => [identityOf(entry.feedUrl), entry]));
}

function reasonOf(error: unknown): string {
  if (error instanceof ReadError) return error.message;
  throw error;
}
