import { hash } from 'node:crypto';
import type { Mail } from '@daybrief/studio/read';
import { and, eq } from 'drizzle-orm';
import { lockListener } from '../accounts/lock.ts';
import { after, DAY } from '../clock.ts';
import type { Context } from '../context.ts';
import { addNotice } from '../notices/notices.ts';
import { BLOCKED, isBlocked } from './blocking.ts';
import { eraseExpiredCodes } from './codes.ts';
import { makeRoom, makeRoomInQueue } from './limits.ts';
import { setAside, waiting } from './status.ts';
import { inboundEmails } from './tables.ts';

/** Several times what the longest show could tell. */
const MAX_TEXT_LENGTH = 100_000;
export const NOTHING_TO_TELL = 'It holds nothing that can be read on air.';

/** With `refusal`, only the fact that a message came and was sent back. */
export type Arrival = Mail & { refusal?: string };

/** Keeps a message for a listener, once however often it comes. False if their list is full. */
export function storeMail({ db, clock }: Context, userId: string, mail: Arrival): Promise<boolean> {
  const { senderName: sender, subject, paragraphs } = mail;
  const fingerprint = hash('sha256', JSON.stringify([mail.sender, subject, paragraphs, mail.refusal]), 'base64url');
  const from = { userId, sender, senderAddress: mail.sender || null };
  const now = clock.now();

  return db.transaction(async (tx) => {
    // The account was deleted while the message came in.
    if (!(await lockListener(tx, userId))) return true;

    await eraseExpiredCodes(tx, now, userId);
    const isCopy = and(eq(inboundEmails.userId, userId), eq(inboundEmails.fingerprint, fingerprint));
    if ((await tx.$count(inboundEmails, isCopy)) > 0) return true;

    const fate = (await isBlocked(tx, from)) ? setAside(BLOCKED, now) : fateOf(mail, now);
    if (!(await makeRoom(tx, userId, fate.status === 'code', now))) return false;
    if (fate.status === 'waiting') await makeRoomInQueue(tx, userId, now);

    await tx.insert(inboundEmails).values({
      ...from,
      ...fate,
      ...(mail.isVerification && { code: mail.code, confirmLink: mail.confirmLink, expiresAt: after(now, DAY) }),
      fingerprint,
      subject: subject || `A message from ${sender}`,
      bodyText: withinLimit(mail.text),
      paragraphs,
      receivedAt: now,
    });
    if (fate.status === 'code') {
      const message = `Your ${mail.code ? 'code' : 'confirmation link'} from ${sender} is ready.`;
      await addNotice(tx, { userId, kind: 'code_received', message, createdAt: now });
    }
    return true;
  });
}

function fateOf({ refusal, isVerification, isTransactional, text }: Arrival, now: Date) {
  if (refusal) return setAside(`It was sent back. ${refusal}`, now);
  if (isVerification) return { status: 'code', statusAt: now } as const;
  if (isTransactional) return setAside('It looks like a receipt, an account notice or an automatic reply.', now);
  return text === '' ? setAside(NOTHING_TO_TELL, now) : waiting(now);
}

function withinLimit(text: string): string {
  if (text.length <= MAX_TEXT_LENGTH) return text;
  const lastBreak = text.lastIndexOf('\n\n', MAX_TEXT_LENGTH);
  return text.slice(0, lastBreak > MAX_TEXT_LENGTH / 2 ? lastBreak : MAX_TEXT_LENGTH).toWellFormed();
}
