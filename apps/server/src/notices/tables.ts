import type { Notice } from '@daybrief/contract';
import { bigint, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { ownedBy } from '../accounts/tables.ts';
import { instant } from '../database/columns.ts';

export const notices = pgTable(
  'notices',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    userId: ownedBy(),
    kind: text().$type<Notice['kind']>().notNull(),
    message: text().notNull(),
    episodeId: uuid(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.userId, table.id)],
);
