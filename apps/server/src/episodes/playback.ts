import type { playbackWriteSchema } from '@daybrief/contract';
import { and, eq, sql } from 'drizzle-orm';
import type { z } from 'zod';
import type { Database } from '../database/database.ts';
import { findEpisode } from './queries.ts';
import { episodes, playbackStates } from './tables.ts';

type PlaybackWrite = z.output<typeof playbackWriteSchema>;

/** When the listener was at the position, on the server's clock, and never in the future. */
function dateOf({ updatedAt, sentAt }: PlaybackWrite, now: Date): Date {
  if (!updatedAt) return now;
  const ageMs = (sentAt ? Date.parse(sentAt) : now.getTime()) - Date.parse(updatedAt);
  return new Date(Math.max(0, now.getTime() - Math.max(0, ageMs)));
}

/** Saves a position unless a newer one stands, and returns the one that does. Nothing for another's episode. */
export function playbackWriter(db: Database) {
  const value = sql.placeholder;
  const { updatedAt } = playbackStates;
  // A state from the future means that the server's own clock was put back.
  const isFromTheFuture = sql`${updatedAt} > ${value('now')}::timestamptz + interval '1 minute'`;
  const save = db
    .insert(playbackStates)
    .select(
      sql`select ${episodes.id}, ${value('positionSec')}::integer, ${value('completed')}::boolean, ${value('at')}::timestamptz
          from ${episodes} where ${and(eq(episodes.id, value('episodeId')), eq(episodes.userId, value('userId')))}`,
    )
    .onConflictDoUpdate({
      target: playbackStates.episodeId,
      set: {
        positionSec: sql`excluded.position_sec`,
        completed: sql`excluded.completed`,
        updatedAt: sql`excluded.updated_at`,
      },
      setWhere: sql`${updatedAt} <= excluded.updated_at or ${isFromTheFuture}`,
    })
    .returning()
    .prepare('save_playback');

  return async (userId: string, write: PlaybackWrite, now: Date) => {
    const [saved] = await save.execute({
      ...write,
      userId,
      at: dateOf(write, now).toISOString(),
      now: now.toISOString(),
    });
    return saved ?? (await findEpisode(db, userId, write.episodeId))?.playback;
  };
}
