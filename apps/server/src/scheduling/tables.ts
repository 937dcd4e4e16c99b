import type { VoiceId } from '@daybrief/contract';
import type { Schedule } from '@daybrief/contract/schedule';
import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { ownedBy } from '../accounts/tables.ts';
import { instant } from '../database/columns.ts';

/** Where the scheduler stands with each listener. */
export const timetables = pgTable(
  'timetables',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: ownedBy().unique(),
    /** The settings that `nextAt` came from. They outlast an edit for long enough to make a delivery that was owed. */
    schedule: jsonb().$type<Schedule>().notNull(),
    /** The next delivery that has no episode yet. */
    nextAt: instant().notNull(),
    /** When its stories are next prepared. Null once there is no time left for that. */
    prepareAt: instant(),
    /** The latest delivery whose stories have been voiced ahead. */
    preparedFor: instant(),
    lastGuest: text().$type<VoiceId>(),
  },
  (table) => [index().on(table.nextAt), index().on(table.prepareAt)],
);
