import type { ShowFormat, VoiceId } from '@daybrief/contract';
import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { ownedBy } from '../accounts/tables.ts';

export const shows = pgTable('shows', {
  userId: ownedBy().primaryKey(),
  format: text().$type<ShowFormat>().notNull(),
  hostVoice: text().$type<VoiceId>().notNull(),
  cohostVoice: text().$type<VoiceId>(),
  guestPool: text().array().$type<VoiceId[]>().notNull(),
  lengthMin: integer().notNull(),
  days: integer().array().notNull(),
  deliveryTime: text().notNull(),
  /** The session whose save stands. */
  savedBy: text(),
});
