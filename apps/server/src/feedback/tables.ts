import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { ownedBy } from '../accounts/tables.ts';
import { instant } from '../database/columns.ts';

export const feedback = pgTable(
  'feedback',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: ownedBy(),
    text: text().notNull(),
    viaDictation: boolean().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);
