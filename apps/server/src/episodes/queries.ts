import { and, desc, eq, type SQL, sql } from 'drizzle-orm';
import { users } from '../accounts/tables.ts';
import type { Database } from '../database/database.ts';
import { episodes, playbackStates, scripts } from './tables.ts';

const listedColumns = {
  id: episodes.id,
  title: episodes.title,
  scheduledFor: episodes.scheduledFor,
  localDate: episodes.localDate,
  status: episodes.status,
  voiceTier: episodes.voiceTier,
  durationSec: episodes.durationSec,
  failureReason: episodes.failureReason,
  retries: episodes.retries,
  createdAt: episodes.createdAt,
};

export interface ListedEpisode {
  episode: Pick<typeof episodes.$inferSelect, keyof typeof listedColumns>;
  playback: typeof playbackStates.$inferSelect | null;
}

export const newestFirst = [desc(episodes.scheduledFor), desc(episodes.id)];

/** The app asks for this every two seconds while an episode is made, so the statements are built once. */
export function libraryReader(db: Database) {
  const userId = sql.placeholder('userId');
  const page = (name: string, from?: SQL) =>
    db
      .select({ episode: listedColumns, playback: playbackStates })
      .from(episodes)
      .leftJoin(playbackStates, eq(playbackStates.episodeId, episodes.id))
      .where(and(eq(episodes.userId, userId), from))
      .orderBy(...newestFirst)
      .limit(sql.placeholder('limit'))
      .prepare(name);

  const lastSeen = sql`select scheduled_for, id from ${episodes} where id = ${sql.placeholder('before')} and user_id = ${userId}`;
  const firstPage = page('first_episodes');
  const laterPage = page('later_episodes', sql`(${episodes.scheduledFor}, ${episodes.id}) < (${lastSeen})`);

  return (query: { userId: string; before?: string; limit: number }): Promise<ListedEpisode[]> =>
    (query.before ? laterPage : firstPage).execute(query);
}

export async function findEpisode(db: Database, userId: string, episodeId: string) {
  const [found] = await db
    .select({ episode: listedColumns, playback: playbackStates, script: scripts })
    .from(episodes)
    .leftJoin(playbackStates, eq(playbackStates.episodeId, episodes.id))
    .leftJoin(scripts, eq(scripts.episodeId, episodes.id))
    .where(and(eq(episodes.id, episodeId), eq(episodes.userId, userId)));
  return found;
}

export async function findReadyEpisode(db: Database, episodeId: string) {
  const [found] = await db
    .select({ id: episodes.id, userId: episodes.userId, audioFile: episodes.audioFile, feedToken: users.feedToken })
    .from(episodes)
    .innerJoin(users, eq(users.id, episodes.userId))
    .where(and(eq(episodes.id, episodeId), eq(episodes.status, 'ready')));
  return found;
}
