import type { Source } from '@daybrief/contract';
import { boolean, index, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { ownedBy } from '../accounts/tables.ts';
import { instant } from '../database/columns.ts';
import { episodes } from '../episodes/tables.ts';

/** One row an address, however many listeners follow it. */
export const feeds = pgTable('feeds', {
  id: uuid().primaryKey().defaultRandom(),
  url: text().notNull().unique(),
  /** A pasted address may be a secret, so what is made from it is kept apart. */
  isPrivate: boolean().notNull(),
  etag: text(),
  lastModified: text(),
  lastFetchedAt: instant(),
  errorState: text().$type<Source['errorState']>().notNull().default('none'),
  errorMessage: text(),
});

export const feedItems = pgTable(
  'feed_items',
  {
    feedId: uuid()
      .notNull()
      .references(() => feeds.id, { onDelete: 'cascade' }),
    key: text().notNull(),
    title: text().notNull(),
    url: text(),
    text: text().notNull(),
    author: text(),
    categories: text().array().notNull(),
    publishedAt: instant(),
    firstSeenAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.feedId, table.key] })],
);

export const sources = pgTable(
  'sources',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: ownedBy(),
    feedId: uuid()
      .notNull()
      .references(() => feeds.id),
    /** Null for a pasted feed. */
    catalogId: text(),
    title: text().notNull(),
    enabled: boolean().notNull().default(true),
    createdAt: instant().notNull(),
  },
  (table) => [unique().on(table.userId, table.feedId), index().on(table.feedId)],
);

export const sharedItems = pgTable(
  'shared_items',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: ownedBy(),
    url: text().notNull(),
    title: text().notNull(),
    sharedAt: instant().notNull(),
    consumedByEpisodeId: uuid().references(() => episodes.id, { onDelete: 'cascade' }),
  },
  (table) => [index().on(table.userId), index().on(table.consumedByEpisodeId)],
);
