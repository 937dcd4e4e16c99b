import type { Plan } from '@daybrief/contract';
import { lockListener } from '../accounts/lock.ts';
import { planOf } from '../billing/plan.ts';
import type { Context } from '../context.ts';
import type { Transaction } from '../database/database.ts';
import { signedOut } from '../http/refusal.ts';
import { queueFirstShow } from '../scheduling/newcomers.ts';

/** Makes one listener's changes one after another, so that simultaneous requests cannot pass a limit together. */
export function changeListener<Result>(
  context: Context,
  userId: string,
  change: (tx: Transaction, plan: Plan) => Promise<Result>,
): Promise<Result> {
  const { db, clock } = context;
  return db.transaction(async (tx) => {
    if (!(await lockListener(tx, userId))) throw signedOut();
    const result = await change(tx, await planOf(tx, userId, clock.now()));
    await queueFirstShow(context, tx, userId);
    return result;
  });
}
