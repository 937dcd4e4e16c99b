import { and, desc, eq, ne } from 'drizzle-orm';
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
  retryAt: episodes.retryAt,
  progress: episodes.progress,
  createdAt: episodes.createdAt,
};

export interface ListedEpisode {
  episode: Pick<typeof episodes.$inferSelect, keyof typeof listedColumns>;
  playback: typeof playbackStates.$inferSelect | null;
}

export const newestFirst = [desc(episodes.scheduledFor), desc(episodes.id)];

export const isInLibraryOf = (userId: string) => and(eq(episodes.userId, userId), ne(episodes.status, 'deleted'));

export async function findEpisode(db: Database, userId: string, episodeId: string) {
  const [found] = await db
    .select({ episode: listedColumns, playback: playbackStates, script: scripts })
    .from(episodes)
    .leftJoin(playbackStates, eq(playbackStates.episodeId, episodes.id))
    .leftJoin(scripts, eq(scripts.episodeId, episodes.id))
    .where(and(eq(episodes.id, episodeId), isInLibraryOf(userId)));
  return found;
}

export async function findReadyEpisode(db: Database, episodeId: string) {
  const [found] = await db
    .select({
      id: episodes.id,
      userId: episodes.userId,
      audioFile: episodes.audioFile,
      audioBytes: episodes.audioBytes,
      feedToken: users.feedToken,
    })
    .from(episodes)
    .innerJoin(users, eq(users.id, episodes.userId))
    .where(and(eq(episodes.id, episodeId), eq(episodes.status, 'ready')));
  return found;
}
