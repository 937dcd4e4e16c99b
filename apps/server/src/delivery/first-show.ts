import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { FIRST_SHOW } from '@daybrief/contract';
import { localDate } from '@daybrief/contract/schedule';
import { and, desc, eq, gt, isNull, notInArray } from 'drizzle-orm';
import { users } from '../accounts/tables.ts';
import { planOf } from '../billing/plan.ts';
import { after, before, DAY, MINUTE } from '../clock.ts';
import type { Context } from '../context.ts';
import type { Database, Transaction } from '../database/database.ts';
import { episodes } from '../episodes/tables.ts';
import { sources } from '../sources/tables.ts';
import { type Brief, briefFor } from './brief.ts';
import { castOf } from './cast.ts';
import { followedBy } from './newsroom.ts';
import { workAhead } from './prepare.ts';
import { LEAD_MS } from './timetable.ts';
import type { Worker } from './worker.ts';
import { ON_DEMAND_WRITING_MS } from './writing-time.ts';

const WATCH_MS = 500;
/** After this, the news that was prepared for a newcomer may have changed. */
const FRESH_MS = 10 * MINUTE;

/** The newest source of a listener who joined within a day and has never had an episode ready. */
async function newcomersSource({ config, clock }: Context, db: Database, userId: string) {
  if (config.prepareHours === 0) return undefined;
  const [source] = await db
    .select({ id: sources.id, createdAt: sources.createdAt, timeZone: users.timezone })
    .from(users)
    .innerJoin(sources, eq(sources.userId, users.id))
    .where(and(eq(users.id, userId), isNull(users.firstEpisodeAt), gt(users.createdAt, before(clock.now(), DAY))))
    .orderBy(desc(sources.createdAt))
    .limit(1);
  return source;
}

/** Follows any change to a listener, so that a newcomer's first episode is under way while they still choose. */
export async function queueFirstShow(context: Context, tx: Transaction, userId: string): Promise<void> {
  const source = await newcomersSource(context, tx, userId);
  if (source) await context.queue.add(tx, 'first', [{ data: { sourceId: source.id }, singletonKey: source.id }]);
}

/** When the language model began on a first episode, if that is being prepared. Its time limit counts from then. */
export async function firstShowBegan(context: Context, userId: string): Promise<Date | undefined> {
  const source = await newcomersSource(context, context.db, userId);
  return source && source.createdAt > before(context.clock.now(), FRESH_MS) ? source.createdAt : undefined;
}

/** Writes and voices what Generate would make now. Until a show is saved, that is the one that onboarding suggests. */
export async function prepareFirstShow(worker: Worker, job: { data: { sourceId: string }; signal: AbortSignal }) {
  const { db, clock, studio, writingTime } = worker;
  const [{ userId } = {}] = await db.select().from(sources).where(eq(sources.id, job.data.sourceId));
  const wish = userId && (await wishOf(worker, userId));
  if (!wish) return;

  const outdated = new AbortController();
  const signal = AbortSignal.any([job.signal, outdated.signal]);
  // The change that ends this job has queued another.
  const watching = (async () => {
    do await sleep(WATCH_MS, undefined, { signal });
    while (isDeepStrictEqual(wish, await wishOf(worker, userId)));
  })()
    .catch(() => {})
    .finally(() => outdated.abort());

  const now = clock.now();
  const began = (await firstShowBegan(worker, userId)) ?? now;
  await workAhead(worker, { brief: wish.brief, airsAt: now, signal }, async (request) => {
    const writeUntil = await writingTime.until(after(began, ON_DEMAND_WRITING_MS));
    // Later than any run that has begun, so those keep the voices first.
    await studio.prepare({ ...request, dueAt: after(now, 2 * LEAD_MS), writeUntil }, { signal });
  }).finally(() => outdated.abort());
  await watching;
}

/** What a newcomer's first episode depends on. Nothing once a run has taken over. */
async function wishOf(context: Context, userId: string): Promise<{ brief: Brief; feedIds: string[] } | undefined> {
  const { db, clock } = context;
  const source = await newcomersSource(context, db, userId);
  const hasBegun = and(eq(episodes.userId, userId), notInArray(episodes.status, ['queued', 'fetching']));
  if (!source || (await db.$count(episodes, hasBegun)) > 0) return undefined;
  const { timeZone } = source;
  const date = localDate(timeZone, clock.now());
  const suggested = { userId, timeZone, minutes: FIRST_SHOW.lengthMin, cast: castOf(FIRST_SHOW, date, null) };
  const brief = (await briefFor(db, userId, await planOf(db, userId, clock.now()), date)) ?? suggested;
  return { brief, feedIds: (await followedBy(db, userId)).map(({ feed }) => feed.id) };
}
