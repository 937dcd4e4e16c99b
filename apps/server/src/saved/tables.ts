import { doublePrecision, index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { ownedBy } from '../accounts/tables.ts';
import { instant } from '../database/columns.ts';
import { scripts } from '../episodes/tables.ts';

/** A copy of a show note, so that its link outlives the episode. */
export const savedStories = pgTable(
  'saved_stories',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: ownedBy(),
    episodeId: uuid().references(() => scripts.episodeId, { onDelete: 'set null' }),
    note: integer().notNull(),
    startSec: doublePrecision().notNull(),
    title: text().notNull(),
    url: text(),
    sourceTitle: text().notNull(),
    savedAt: instant().notNull(),
  },
  (table) => [index().on(table.userId), unique().on(table.episodeId, table.note)],
);
