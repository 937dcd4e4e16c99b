import type { ShowFormat, VoiceId } from '@daybrief/contract';
import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { ownedBy } from '../accounts/tables.ts';
import { instant } from '../database/columns.ts';

export const shows = pgTable(
  'shows',
  {
    userId: ownedBy().primaryKey(),
    format: text().$type<ShowFormat>().notNull(),
    hostVoice: text().$type<VoiceId>().notNull(),
    cohostVoice: text().$type<VoiceId>(),
    guestPool: text().array().$type<VoiceId[]>().notNull(),
    lengthMin: integer().notNull(),
    days: integer().array().notNull(),
    deliveryTime: text().notNull(),
    /** The next delivery that has no episode yet. */
    nextDeliveryAt: instant(),
  },
  (table) => [index().on(table.nextDeliveryAt)],
);
