import { hash } from 'node:crypto';
import type { Mail } from '@daybrief/studio/read';
import { and, eq, isNull, lte } from 'drizzle-orm';
import { users } from '../accounts/tables.ts';
import { after, DAY } from '../clock.ts';
import type { Context } from '../context.ts';
import { lockListener } from '../delivery/listener.ts';
import { addNotice } from '../notices/notices.ts';
import { inboundEmails } from './tables.ts';

/** Codes and newsletters are counted apart, so that a backlog of newsletters never keeps a code out. */
export const MAX_WAITING = 50;
/** Several times what the longest show could tell. */
const MAX_TEXT_LENGTH = 100_000;

/** The id of the listener whose alias this is, in any case and with any "+tag". */
export async function findListener({ db, config }: Context, address: string): Promise<string | undefined> {
  const [, alias, domain] = /^([\w.-]+)(?:\+[^@]*)?@(.+)$/.exec(address.toLowerCase()) ?? [];
  if (!alias || domain !== config.mailDomain) return undefined;
  const [listener] = await db.select({ id: users.id }).from(users).where(eq(users.alias, alias));
  return listener?.id;
}

/** Keeps a message for a listener, once however often it comes. False if their inbox is full. */
export function storeMail({ db, clock }: Context, userId: string, mail: Mail): Promise<boolean> {
  const { isVerification, code, confirmLink, senderName: sender, subject } = mail;
  const fingerprint = hash('sha256', JSON.stringify([mail.sender, subject, code, confirmLink, mail.text]), 'base64url');
  const now = clock.now();
  const isTheirs = eq(inboundEmails.userId, userId);

  return db.transaction(async (tx) => {
    // The account was deleted while the message came in.
    if (!(await lockListener(tx, userId))) return true;

    await tx.delete(inboundEmails).where(and(isTheirs, lte(inboundEmails.expiresAt, now)));
    if ((await tx.$count(inboundEmails, and(isTheirs, eq(inboundEmails.fingerprint, fingerprint)))) > 0) return true;

    const isWaiting = and(
      isTheirs,
      isNull(inboundEmails.consumedByEpisodeId),
      eq(inboundEmails.isVerification, isVerification),
    );
    if ((await tx.$count(inboundEmails, isWaiting)) >= MAX_WAITING) return false;

    await tx.insert(inboundEmails).values({
      userId,
      fingerprint,
      sender,
      subject: subject || `A message from ${sender}`,
      bodyText: isVerification ? '' : withinLimit(mail.text),
      receivedAt: now,
      isVerification,
      code,
      confirmLink,
      expiresAt: isVerification ? after(now, DAY) : null,
    });
    if (isVerification) {
      await addNotice(tx, {
        userId,
        kind: 'code_received',
        message: `Your code from ${sender} is ready.`,
        createdAt: now,
      });
    }
    return true;
  });
}

function withinLimit(text: string): string {
  if (text.length <= MAX_TEXT_LENGTH) return text;
  const lastBreak = text.lastIndexOf('\n\n', MAX_TEXT_LENGTH);
  return text.slice(0, lastBreak > MAX_TEXT_LENGTH / 2 ? lastBreak : MAX_TEXT_LENGTH).toWellFormed();
}
