import type { Message, Paragraph } from '@daybrief/contract';
import { index, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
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
    senderAddress: text(),
    subject: text().notNull(),
    /** What a show may tell. */
    bodyText: text().notNull(),
    /** The whole message with its links. Without it, the listener reads `bodyText`. */
    paragraphs: jsonb().$type<Paragraph[]>(),
    receivedAt: instant().notNull(),
    status: text().$type<Message['status']>().notNull(),
    /** Since when it has had that status. */
    statusAt: instant().notNull(),
    reason: text(),
    code: text(),
    confirmLink: text(),
    /** When the code and the link are erased. */
    expiresAt: instant(),
    consumedByEpisodeId: uuid().references(() => episodes.id, { onDelete: 'set null' }),
  },
  (table) => [unique().on(table.userId, table.fingerprint), index().on(table.consumedByEpisodeId)],
);

export const blockedSenders = pgTable(
  'blocked_senders',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: ownedBy(),
    /** In lower case. Of a sender whose address is not known, the name. */
    address: text().notNull(),
    name: text().notNull(),
  },
  (table) => [unique().on(table.userId, table.address)],
);
