import type { Choice } from '@daybrief/contract';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { ownedBy } from '../accounts/tables.ts';
import { instant } from '../database/columns.ts';
import { sources } from '../sources/tables.ts';

export const choices = pgTable(
  'choices',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: ownedBy(),
    kind: text().$type<Choice['kind']>().notNull(),
    subject: text().notNull(),
    /** How the story began, when the choice was made on one. It outlives the episode. */
    opening: text(),
    /** Of a favourite, which goes with its source. */
    sourceId: uuid().references(() => sources.id, { onDelete: 'cascade' }),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.sourceId)],
);
