import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns.ts';

/** A listener's plan is not stored: it follows from their entitlement at the time of asking. */
export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  /** Null for the server's owner, who signs in by link. */
  appleSub: text().unique(),
  isOwner: boolean().notNull().default(false),
  email: text(),
  timezone: text().notNull(),
  /** The part of the newsletter address before the @. */
  alias: text().notNull().unique(),
  feedToken: text().notNull().unique(),
  firstEpisodeAt: instant(),
  createdAt: instant().notNull(),
});

/** Makes a row go with its listener's account. */
export const ownedBy = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const sessions = pgTable(
  'sessions',
  { tokenHash: text().primaryKey(), userId: ownedBy(), createdAt: instant().notNull() },
  (table) => [index().on(table.userId)],
);
