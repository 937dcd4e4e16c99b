import { exceededLimit, PLAN_LIMITS, type ShowSettings, VOICES, voicesOnAir } from '@daybrief/contract';
import { and, eq, inArray, lte } from 'drizzle-orm';
import { lockListener } from '../accounts/lock.ts';
import { planEndOf } from '../billing/plan.ts';
import { entitlements } from '../billing/tables.ts';
import type { Context } from '../context.ts';
import type { Database, Transaction } from '../database/database.ts';
import { addNotice } from '../notices/notices.ts';
import { firstFreeDay, freeDays } from '../scheduling/free-days.ts';
import { reschedule } from '../scheduling/scheduler.ts';
import { withDefaultVoices } from '../shows/cast.ts';
import { showOf } from '../shows/queries.ts';
import { shows } from '../shows/tables.ts';
import { sources } from '../sources/tables.ts';

const FREE = PLAN_LIMITS.free;
const inWords = new Intl.ListFormat('en');

/** Brings a listener on the free plan back within its limits. Until a run does this, paying again loses nothing. */
export async function clampToFreePlan(context: Context, tx: Transaction, userId: string): Promise<void> {
  const found = await showOf(tx, userId);
  if (!found) return;
  await tellOfLapse({ ...context, db: tx }, userId);
  const paid = await paidSources(context, tx, userId);
  // They are switched off, not deleted, so a listener who pays again can have them back.
  if (paid.length > 0) await tx.update(sources).set({ enabled: false }).where(inArray(sources.id, paid));
  // Without a lapse to explain it, the operator has moved a source out of the starter tier.
  if (paid.length > 0 && !(await planEndOf(tx, userId))) {
    const message = `The free plan no longer includes ${paid.length} of your sources. See Sources.`;
    await addNotice(tx, { userId, kind: 'item_dropped', message, createdAt: context.clock.now() });
  }
  if (!exceededLimit(found.show, 'free')) return;
  const show = await showInForce(tx, userId, context.clock.now());
  await tx
    .update(shows)
    .set({ ...show, savedBy: null })
    .where(eq(shows.userId, userId));
  await reschedule(context, tx, userId);
}

/** Says once that the plan has ended, and what that changes. A device that asks for notices, or a run, sets it off. */
export async function tellOfLapse(context: Context, userId: string): Promise<void> {
  const now = context.clock.now();
  const isUntold = and(
    eq(entitlements.userId, userId),
    eq(entitlements.renews, false),
    eq(entitlements.isLapseTold, false),
    lte(entitlements.expiresAt, now),
  );
  if ((await context.db.$count(entitlements, isUntold)) === 0) return;
  await context.db.transaction(async (tx) => {
    await lockListener(tx, userId);
    const told = await tx.update(entitlements).set({ isLapseTold: true }).where(isUntold).returning();
    const found = await showOf(tx, userId);
    if (told.length === 0 || !found) return;
    const message = lapseMessage(found.show, (await paidSources(context, tx, userId)).length);
    await addNotice(tx, { userId, kind: 'plan_lapsed', message, createdAt: now });
  });
}

function lapseMessage(show: ShowSettings, switchedOff: number): string {
  const changes = [
    show.lengthMin > FREE.maxLengthMin && `episodes last ${FREE.maxLengthMin} minutes`,
    show.days.length > FREE.maxDays && `your show comes on ${FREE.maxDays} days a week`,
    voicesOnAir(show).some((voice) => VOICES[voice].tier === 'premium') && 'default voices present it',
    switchedOff > 0 && `${switchedOff} of your sources ${switchedOff === 1 ? 'is' : 'are'} switched off`,
  ].filter((change) => change !== false);
  if (changes.length === 0) return 'Your paid plan has ended. Your show stays as it is.';
  return `Your paid plan has ended, so ${inWords.format(changes)}.`;
}

/** The settings that the next run will use: after a lapse, those that it will clamp them to. */
export async function showInForce(db: Database, userId: string, now: Date): Promise<ShowSettings | null> {
  const found = await showOf(db, userId);
  if (!found) return null;
  const { show, schedule } = found;
  const endedAt = await planEndOf(db, userId);
  if (!endedAt || endedAt > now || !exceededLimit(show, 'free')) return show;
  return freeShow(show, firstFreeDay(schedule, endedAt));
}

export const freeShow = (show: ShowSettings, weekday: number): ShowSettings => ({
  ...withDefaultVoices(show),
  lengthMin: Math.min(show.lengthMin, FREE.maxLengthMin),
  days: freeDays(show.days, weekday),
});

/** The sources that are switched on and that the free plan does not allow. */
async function paidSources(context: Context, tx: Transaction, userId: string): Promise<string[]> {
  const enabled = await tx
    .select({ id: sources.id, catalogId: sources.catalogId })
    .from(sources)
    .where(and(eq(sources.userId, userId), eq(sources.enabled, true)))
    .orderBy(sources.createdAt, sources.id);
  return [
    ...enabled.filter(({ catalogId }) => catalogId && context.catalog.find(catalogId)?.tier === 'full'),
    ...enabled.filter(({ catalogId }) => !catalogId).slice(FREE.maxPastedFeeds),
  ].map((source) => source.id);
}
