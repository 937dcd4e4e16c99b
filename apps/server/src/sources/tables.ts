import type { Source } from '@daybrief/contract';
import { boolean, index, integer, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { ownedBy } from '../accounts/tables.ts';
import { instant } from '../database/columns.ts';
import { episodes } from '../episodes/tables.ts';

/** One row an address, however many listeners follow it. */
export const feeds = pgTable('feeds', {
  id: uuid().primaryKey().defaultRandom(),
  url: text().notNull().unique(),
  /** Where its redirects last ended, which tells two addresses of one feed. */
  landsAt: text(),
  /** A pasted address may be a secret, so what is made from it is kept apart. */
  isPrivate: boolean().notNull(),
  etag: text(),
  lastModified: text(),
  lastFetchedAt: instant(),
  errorState: text().$type<Source['errorState']>().notNull().default('none'),
  errorMessage: text(),
  errorIsPassing: boolean().notNull().default(false),
  /** The last time it was asked for, whatever the answer. */
  checkedAt: instant(),
  checks: integer().notNull().default(0),
  /** From the site's Retry-After. */
  notBefore: instant(),
  /** Set, by the database's clock, while one worker fetches it for all. */
  leasedUntil: instant(),
  /** Rises whenever its items change. */
  revision: integer().notNull().default(0),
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
    /** Whom to credit, where the source's title does not say. */
    outlet: text(),
    publishedAt: instant(),
    firstSeenAt: instant().notNull(),
    /** The feed's revision that first held it. */
    revision: integer().notNull(),
    /** Where the feed listed it then. Editors put their top stories first. */
    position: integer().notNull(),
    /** Of its content, to notice an edit without reading the text back. */
    digest: text().notNull(),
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
    /** As judged when it was added. */
    isEnglish: boolean().notNull().default(true),
    /** The feed's revision that the listener's last episode chose from. Later items are news to them. */
    offeredRevision: integer().notNull().default(0),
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
    /** Set together, when it cannot be told. The reason is for the listener. */
    setAsideAt: instant(),
    setAsideReason: text(),
  },
  (table) => [index().on(table.userId), index().on(table.consumedByEpisodeId)],
);
