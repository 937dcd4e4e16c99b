import { and, eq, lte } from 'drizzle-orm';
import type { Database } from '../database/database.ts';
import { inboundEmails } from './tables.ts';

/** Erases the codes and confirmation links whose day is over, of one listener or of all. Their messages stay. */
export async function eraseExpiredCodes(db: Database, now: Date, userId?: string): Promise<void> {
  const { id, subject, bodyText, status, reason, code, confirmLink, expiresAt } = inboundEmails;
  const expired = await db
    .select({ id, subject, bodyText, status, reason, code, confirmLink })
    .from(inboundEmails)
    .where(and(lte(expiresAt, now), userId ? eq(inboundEmails.userId, userId) : undefined));
  for (const row of expired) {
    await db
      .update(inboundEmails)
      .set({
        subject: masked(row.subject, row.code),
        bodyText: masked(row.bodyText, row.code),
        reason: row.status === 'code' ? `Its ${row.code ? 'code' : 'link'} was erased after 24 hours.` : row.reason,
        // Without its fingerprint, the same code can be sent again.
        ...{ paragraphs: null, fingerprint: null, code: null, confirmLink: null, expiresAt: null },
      })
      .where(eq(id, row.id));
  }
}

/** A code is letters and digits, which its sender may have spaced or hyphenated. */
function masked(text: string, code: string | null): string {
  const withoutLinks = text.replace(/https?:\/\/\S+/g, '••••');
  return code ? withoutLinks.replace(new RegExp([...code].join('[\\s-]*'), 'g'), '••••') : withoutLinks;
}
