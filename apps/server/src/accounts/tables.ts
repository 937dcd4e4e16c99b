import { sql } from 'drizzle-orm';
import { bigint, boolean, index, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns.ts';

/** A listener's plan is not stored: it follows from their entitlement at the time of asking. */
export const users = pgTable(
  'users',
  {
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
  },
  (table) => [uniqueIndex('one_owner').on(table.isOwner).where(sql`${table.isOwner}`)],
);

/** Makes a row go with its listener's account. */
export const ownedBy = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: ownedBy(),
    /** The `sequence` of this device's latest save of the show. */
    lastShowSave: bigint({ mode: 'number' }).notNull().default(0),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** One-time codes, from the owner's link or from Apple's web flow. */
export const signInCodes = pgTable('sign_in_codes', {
  codeHash: text().primaryKey(),
  /** Null in the owner's link, since the owner may have no account yet. */
  userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
  /** Set when only the device that began the sign-in may spend the code. */
  nonceHash: text(),
  expiresAt: instant().notNull(),
});

/** The nonces of Apple's identity tokens that were used, kept until those tokens expire. */
export const spentNonces = pgTable('spent_nonces', {
  nonceHash: text().primaryKey(),
  expiresAt: instant().notNull(),
});

/** Apple's refresh tokens, kept only to revoke them when the account is deleted. */
export const appleGrants = pgTable(
  'apple_grants',
  { userId: ownedBy(), clientId: text().notNull(), refreshToken: text().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.clientId] })],
);
