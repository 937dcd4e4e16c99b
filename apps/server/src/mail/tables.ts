import { boolean, index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { ownedBy } from '../accounts/tables.ts';
import { instant } from '../database/columns.ts';
import { episodes } from '../episodes/tables.ts';

export const inboundEmails = pgTable(
  'inbound_emails',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: ownedBy(),
    /** A hash of what the message says, so that a second copy is recognised. */
    fingerprint: text(),
    /** The name of the sender; of a forward, the original sender. */
    sender: text().notNull(),
    subject: text().notNull(),
    bodyText: text().notNull(),
    receivedAt: instant().notNull(),
    isVerification: boolean().notNull(),
    code: text(),
    confirmLink: text(),
    /** When a verification is deleted. */
    expiresAt: instant(),
    consumedByEpisodeId: uuid().references(() => episodes.id, { onDelete: 'cascade' }),
  },
  (table) => [unique().on(table.userId, table.fingerprint), index().on(table.consumedByEpisodeId)],
);
