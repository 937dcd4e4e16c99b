import { exceededLimit, PLAN_LIMITS, type ShowSettings, VOICES, voicesOnAir } from '@daybrief/contract';
import { and, eq, inArray } from 'drizzle-orm';
import type { Context } from '../context.ts';
import type { Transaction } from '../database/database.ts';
import { addNotice } from '../notices/notices.ts';
import { shows } from '../shows/tables.ts';
import { sources } from '../sources/tables.ts';
import { withDefaultVoices } from './cast.ts';
import { reschedule } from './scheduler.ts';

const FREE = PLAN_LIMITS.free;
const inWords = new Intl.ListFormat('en');

/** Brings a listener on the free plan back within its limits, and tells them if that changed anything. */
export async function clampToFreePlan(context: Context, tx: Transaction, userId: string, date: string): Promise<void> {
  const [show] = await tx.select().from(shows).where(eq(shows.userId, userId));
  if (!show) return;
  const switchedOff = await switchOffPaidSources(context, tx, userId);
  if (!exceededLimit(show, 'free') && switchedOff === 0) return;

  await tx
    .update(shows)
    .set(freeShow(show, new Date(date).getUTCDay()))
    .where(eq(shows.userId, userId));
  await reschedule(context, tx, userId);
  const changes = [
    show.lengthMin > FREE.maxLengthMin && `episodes last ${FREE.maxLengthMin} minutes`,
    show.days.length > FREE.maxDays && `your show comes on ${FREE.maxDays} days a week`,
    voicesOnAir(show).some((voice) => VOICES[voice].tier === 'premium') && 'default voices present it',
    switchedOff > 0 && `${switchedOff} of your sources ${switchedOff === 1 ? 'is' : 'are'} switched off`,
  ].filter((change) => change !== false);
  const message = `Your paid plan has ended, so ${inWords.format(changes)}.`;
  await addNotice(tx, { userId, kind: 'plan_lapsed', message, createdAt: context.clock.now() });
}

/** Keeps days that are spread over the week, starting with the day of the run. */
export function freeShow(show: ShowSettings, weekday: number): ShowSettings {
  const fromToday = show.days.toSorted((a, b) => ((a - weekday + 7) % 7) - ((b - weekday + 7) % 7));
  const keptPlaces = Array.from({ length: FREE.maxDays }, (_, n) => Math.floor((n * fromToday.length) / FREE.maxDays));
  return {
    ...withDefaultVoices(show),
    lengthMin: Math.min(show.lengthMin, FREE.maxLengthMin),
    days: fromToday.filter((_, place) => keptPlaces.includes(place)).sort(),
  };
}

/** They are switched off, not deleted, so a listener who pays again has lost nothing. */
async function switchOffPaidSources(context: Context, tx: Transaction, userId: string): Promise<number> {
  const enabled = await tx
    .select({ id: sources.id, catalogId: sources.catalogId })
    .from(sources)
    .where(and(eq(sources.userId, userId), eq(sources.enabled, true)))
    .orderBy(sources.createdAt, sources.id);
  const paid = [
    ...enabled.filter(({ catalogId }) => catalogId && context.catalog.find(catalogId)?.tier === 'full'),
    ...enabled.filter(({ catalogId }) => !catalogId).slice(FREE.maxPastedFeeds),
  ].map((source) => source.id);
  if (paid.length > 0) await tx.update(sources).set({ enabled: false }).where(inArray(sources.id, paid));
  return paid.length;
}
