import { and, eq, or, type SQL, sql } from 'drizzle-orm';
import type { Database, Transaction } from '../database/database.ts';
import { isWaitingMail, setAside } from './status.ts';
import { blockedSenders, inboundEmails } from './tables.ts';

export const BLOCKED = 'You blocked its sender.';

type From = Pick<typeof inboundEmails.$inferSelect, 'userId' | 'sender' | 'senderAddress'>;

/** What tells one sender from another. */
export const senderKey: SQL<string> = sql`lower(coalesce(${inboundEmails.senderAddress}, ${inboundEmails.sender}))`;

const lower = (text: string) => sql`lower(${text})`;

const isBlockOn = ({ userId, sender, senderAddress }: From) =>
  and(
    eq(blockedSenders.userId, userId),
    or(...[senderAddress ?? sender, sender].map((key) => eq(blockedSenders.address, lower(key)))),
  );

export async function isBlocked(db: Database, from: From): Promise<boolean> {
  return (await db.$count(blockedSenders, isBlockOn(from))) > 0;
}

/** Sets aside what waits from this sender, and all that they send from now on. */
export async function blockSender(tx: Transaction, { userId, sender, senderAddress }: From, now: Date): Promise<void> {
  const address = lower(senderAddress ?? sender);
  await tx.insert(blockedSenders).values({ userId, address, name: sender }).onConflictDoNothing();
  await tx
    .update(inboundEmails)
    .set(setAside(BLOCKED, now))
    .where(and(eq(inboundEmails.userId, userId), isWaitingMail, eq(senderKey, address)));
}
