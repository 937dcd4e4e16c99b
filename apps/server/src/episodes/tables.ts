import type { Chapter, EpisodeStatus, NoteItem, RunProgress, TranscriptLine, VoiceTier } from '@daybrief/contract';
import type { ToldStory } from '@daybrief/studio';
import { sql } from 'drizzle-orm';
import { boolean, date, index, integer, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { ownedBy } from '../accounts/tables.ts';
import { instant } from '../database/columns.ts';

/** A listener's own article or newsletter. An article keeps its address, since it may be unshared before it is read. */
export type Piece = { kind: 'shared'; id: string; url: string } | { kind: 'mail'; id: string };

export const episodes = pgTable(
  'episodes',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: ownedBy(),
    trigger: text().$type<'schedule' | 'listener'>().notNull(),
    /** Set when the episode is one piece read in full, and not a show. */
    piece: jsonb().$type<Piece>(),
    title: text().notNull(),
    scheduledFor: instant().notNull(),
    localDate: date().notNull(),
    /** A `deleted` episode was ready, and its listener deleted it. It is in no reply. */
    status: text().$type<EpisodeStatus | 'deleted'>().notNull(),
    voiceTier: text().$type<VoiceTier>().notNull(),
    durationSec: integer().notNull().default(0),
    /** The audio's path inside the media folder, and its size. Set when ready. */
    audioFile: text(),
    audioBytes: integer(),
    failureReason: text(),
    retries: integer().notNull().default(0),
    /** When the sources that asked us to wait may be asked again. */
    retryAt: instant(),
    progress: jsonb().$type<RunProgress>(),
    /** The job that may work on it. */
    jobId: uuid().unique(),
    /** Rises each time a worker takes the episode. Only the holder of the latest number may change it. */
    attempt: integer().notNull().default(0),
    /** Attempts that ended in a passing fault, and in a worker's death, since the listener's last retry. */
    faults: integer().notNull().default(0),
    deaths: integer().notNull().default(0),
    /** A feed that was checked after this need not be checked again. */
    freshAfter: instant(),
    createdAt: instant().notNull(),
    readyAt: instant(),
  },
  (table) => [
    index().on(table.userId, table.scheduledFor, table.id),
    index().on(table.scheduledFor),
    index('unfinished_episodes').on(table.createdAt).where(sql`${table.status} not in ('ready', 'failed')`),
    uniqueIndex('one_delivery_a_day').on(table.userId, table.localDate).where(sql`${table.trigger} = 'schedule'`),
  ],
);

/** The long parts of a ready episode, apart so that listing episodes stays quick. */
export const scripts = pgTable('scripts', {
  episodeId: uuid()
    .primaryKey()
    .references(() => episodes.id, { onDelete: 'cascade' }),
  showNotes: jsonb().$type<NoteItem[]>().notNull(),
  chapters: jsonb().$type<Chapter[]>().notNull(),
  lines: jsonb().$type<TranscriptLine[]>().notNull(),
  told: jsonb().$type<ToldStory[]>().notNull(),
  writer: text().notNull(),
  replacedLines: integer().notNull(),
});

export const playbackStates = pgTable('playback_states', {
  episodeId: uuid()
    .primaryKey()
    .references(() => episodes.id, { onDelete: 'cascade' }),
  positionSec: integer().notNull(),
  completed: boolean().notNull(),
  updatedAt: instant().notNull(),
  tag: text(),
});
