import { customType, doublePrecision, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns.ts';
import { scripts } from '../episodes/tables.ts';

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

/**
 * One row for each chapter of each script, with the words of its notes and lines.
 * The database fills it, by the function `index_script` in the migration named "search".
 */
export const searchEntries = pgTable(
  'search_entries',
  {
    episodeId: uuid()
      .notNull()
      .references(() => scripts.episodeId, { onDelete: 'cascade' }),
    userId: uuid().notNull(),
    airedAt: instant().notNull(),
    startSec: doublePrecision().notNull(),
    endSec: doublePrecision().notNull(),
    title: text().notNull(),
    sourceTitle: text(),
    words: tsvector().notNull(),
  },
  (table) => [
    index().on(table.episodeId),
    // A common word is found soonest by walking back from the newest story, and a rare one by looking it up.
    index().on(table.userId, table.airedAt),
    index().using('gin', table.words).with({ fastupdate: false }),
  ],
);
