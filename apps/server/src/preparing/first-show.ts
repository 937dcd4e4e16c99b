import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { FIRST_SHOW } from '@daybrief/contract';
import { localDate } from '@daybrief/contract/schedule';
import { and, eq, notInArray } from 'drizzle-orm';
import { planOf } from '../billing/plan.ts';
import { ON_DEMAND_WRITING_MS } from '../capacity/writing-time.ts';
import { after } from '../clock.ts';
import type { Context } from '../context.ts';
import { episodes } from '../episodes/tables.ts';
import { type EpisodeSettings, settingsFor } from '../runs/episode-settings.ts';
import type { Worker } from '../runs/worker.ts';
import { firstShowBegan, newcomersSource } from '../scheduling/newcomers.ts';
import { LEAD_MS } from '../scheduling/timetable.ts';
import { castOf } from '../shows/cast.ts';
import { followedBy } from '../sources/feed-loader.ts';
import { sources } from '../sources/tables.ts';
import { workAhead } from './prepare.ts';

const WATCH_MS = 500;

/** Writes and voices what Generate would make now. Until a show is saved, that is the one that onboarding suggests. */
export async function prepareFirstShow(worker: Worker, job: { data: { sourceId: string }; signal: AbortSignal }) {
  const { db, clock, studio, writingTime } = worker;
  const [{ userId } = {}] = await db.select().from(sources).where(eq(sources.id, job.data.sourceId));
  const inputs = userId && (await inputsOf(worker, userId));
  if (!inputs) return;

  const outdated = new AbortController();
  const signal = AbortSignal.any([job.signal, outdated.signal]);
  // The change that ends this job has queued another.
  const watching = (async () => {
    do await sleep(WATCH_MS, undefined, { signal });
    while (isDeepStrictEqual(inputs, await inputsOf(worker, userId)));
  })()
    .catch(() => {})
    .finally(() => outdated.abort());

  const now = clock.now();
  const began = (await firstShowBegan(worker, userId)) ?? now;
  await workAhead(worker, { settings: inputs.settings, airsAt: now, signal }, async (request) => {
    const writeUntil = await writingTime.until(after(began, ON_DEMAND_WRITING_MS));
    // Later than any run that has begun, so those keep the voices first.
    await studio.prepare({ ...request, dueAt: after(now, 2 * LEAD_MS), writeUntil }, { signal });
  }).finally(() => outdated.abort());
  await watching;
}

/** What a newcomer's first episode depends on. Nothing once a run has taken over. */
async function inputsOf(
  context: Context,
  userId: string,
): Promise<{ settings: EpisodeSettings; feedIds: string[] } | undefined> {
  const { db, clock } = context;
  const source = await newcomersSource(context, db, userId);
  const hasBegun = and(eq(episodes.userId, userId), notInArray(episodes.status, ['queued', 'fetching']));
  if (!source || (await db.$count(episodes, hasBegun)) > 0) return undefined;
  const { timeZone } = source;
  const date = localDate(timeZone, clock.now());
  const suggested = { userId, timeZone, minutes: FIRST_SHOW.lengthMin, cast: castOf(FIRST_SHOW, date, null) };
  const settings = (await settingsFor(db, userId, await planOf(db, userId, clock.now()), date)) ?? suggested;
  return { settings, feedIds: (await followedBy(db, userId)).map(({ feed }) => feed.id) };
}
