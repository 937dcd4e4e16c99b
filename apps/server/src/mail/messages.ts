import type { InboundCode, Message, MessageDetail } from '@daybrief/contract';
import { and, desc, eq, gt } from 'drizzle-orm';
import type { Database } from '../database/database.ts';
import { notFound } from '../http/refusal.ts';
import { isBlocked } from './blocking.ts';
import { inboundEmails } from './tables.ts';

const { id, sender, senderAddress, subject, receivedAt, status, reason, code, confirmLink, expiresAt } = inboundEmails;
const LISTED = {
  id,
  sender,
  senderAddress,
  subject,
  receivedAt,
  status,
  reason,
  episodeId: inboundEmails.consumedByEpisodeId,
};

export const isMessageOf = (userId: string, messageId: string) =>
  and(eq(inboundEmails.userId, userId), eq(id, messageId));

export async function listMessages(db: Database, userId: string): Promise<Message[]> {
  const rows = await db
    .select(LISTED)
    .from(inboundEmails)
    .where(eq(inboundEmails.userId, userId))
    .orderBy(desc(receivedAt), id);
  return rows.map((row) => ({ ...row, receivedAt: row.receivedAt.toISOString() }));
}

/** Rejects with a 404 refusal unless the message is this listener's. */
export async function openMessage(db: Database, userId: string, messageId: string): Promise<MessageDetail> {
  const [row] = await db
    .select({ ...LISTED, bodyText: inboundEmails.bodyText, paragraphs: inboundEmails.paragraphs })
    .from(inboundEmails)
    .where(isMessageOf(userId, messageId));
  if (!row) throw notFound('message');
  const { bodyText, paragraphs, ...listed } = row;
  const texts = bodyText.split('\n\n').filter(Boolean);
  return {
    ...listed,
    receivedAt: row.receivedAt.toISOString(),
    paragraphs: paragraphs ?? texts.map((text) => ({ isHeading: false, spans: [{ text }] })),
    hasText: bodyText !== '',
    isSenderBlocked: await isBlocked(db, { ...row, userId }),
  };
}

export async function listCodes(db: Database, userId: string, now: Date): Promise<InboundCode[]> {
  const rows = await db
    .select({ id, sender, subject, code, confirmLink, receivedAt, expiresAt })
    .from(inboundEmails)
    .where(and(eq(inboundEmails.userId, userId), eq(status, 'code'), gt(expiresAt, now)))
    .orderBy(desc(receivedAt));
  return rows.map((row) => ({
    ...row,
    receivedAt: row.receivedAt.toISOString(),
    expiresAt: (row.expiresAt ?? row.receivedAt).toISOString(),
  }));
}
