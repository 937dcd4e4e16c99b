import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { ownedBy } from '../accounts/tables.ts';
import { instant } from '../database/columns.ts';
import { episodes } from '../episodes/tables.ts';

export const inboundEmails = pgTable(
  'inbound_emails',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: ownedBy(),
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
  (table) => [index().on(table.userId), index().on(table.consumedByEpisodeId)],
);
