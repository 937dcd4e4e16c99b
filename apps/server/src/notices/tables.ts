import type { Notice } from '@daybrief/contract';
import { bigint, boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { ownedBy, sessions } from '../accounts/tables.ts';
import { instant } from '../database/columns.ts';

export const notices = pgTable(
  'notices',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    userId: ownedBy(),
    kind: text().$type<Notice['kind']>().notNull(),
    message: text().notNull(),
    episodeId: uuid(),
    dismissed: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.userId, table.id)],
);

/** A device's token goes with its session, so a device that signs out is no longer the listener's. */
export const deviceTokens = pgTable(
  'device_tokens',
  {
    sessionHash: text()
      .primaryKey()
      .references(() => sessions.tokenHash, { onDelete: 'cascade' }),
    userId: ownedBy(),
    pushToken: text().notNull(),
    platform: text().$type<'ios' | 'android' | 'web'>().notNull(),
  },
  (table) => [index().on(table.userId)],
);
