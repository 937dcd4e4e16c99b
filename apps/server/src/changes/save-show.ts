import { exceededLimit, type ShowSettings, type showSaveSchema } from '@daybrief/contract';
import { eq } from 'drizzle-orm';
import type { z } from 'zod';
import { sessions, users } from '../accounts/tables.ts';
import type { Context } from '../context.ts';
import type { Transaction } from '../database/database.ts';
import { Refusal, signedOut } from '../http/refusal.ts';
import type { Caller } from '../http/route.ts';
import { reschedule } from '../scheduling/scheduler.ts';
import { showOf } from '../shows/queries.ts';
import { shows } from '../shows/tables.ts';
import { changeListener } from './change-listener.ts';

/** Gives the settings that stand afterwards. */
export function saveShow(
  context: Context,
  { userId, sessionHash }: Caller,
  { timezone, sequence, undoes, ...settings }: z.output<typeof showSaveSchema>,
): Promise<ShowSettings> {
  return changeListener(context, userId, async (tx, plan) => {
    const previous = sequence ? await takeTurn(tx, sessionHash, sequence) : 0;
    const standing = undoes ? (await showOf(tx, userId))?.show : undefined;
    if (undoes && standing && (previous < undoes || standing.savedBy !== sessionHash)) return standing;

    const limit = exceededLimit(settings, plan);
    if (limit) throw new Refusal(403, limit.code, limit.message);
    const show = { ...settings, days: settings.days.toSorted(), savedBy: sessionHash };
    await tx
      .insert(shows)
      .values({ userId, ...show })
      .onConflictDoUpdate({ target: shows.userId, set: show });
    if (timezone) await tx.update(users).set({ timezone }).where(eq(users.id, userId));
    await reschedule(context, tx, userId);
    return show;
  });
}

/** Refuses a save that a later one from the same device has overtaken. Gives the sequence of the one before. */
async function takeTurn(tx: Transaction, sessionHash: string, sequence: number): Promise<number> {
  const isSession = eq(sessions.tokenHash, sessionHash);
  const [session] = await tx.select().from(sessions).where(isSession);
  if (!session) throw signedOut();
  if (sequence <= session.lastShowSave) throw new Refusal(409, 'overtaken', 'A later change has replaced this one.');
  await tx.update(sessions).set({ lastShowSave: sequence }).where(isSession);
  return session.lastShowSave;
}
