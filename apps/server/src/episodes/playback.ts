import type { playbackWriteSchema } from '@daybrief/contract';
import { getTableColumns, sql } from 'drizzle-orm';
import type { z } from 'zod';
import type { Clock } from '../clock.ts';
import type { Database } from '../database/database.ts';
import { together } from '../database/together.ts';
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
export function playbackWriter(db: Database, clock: Clock) {
  const saveAll = saveStatement(db);
  const save = together(async (writes: readonly (PlaybackWrite & { userId: string; at: Date })[]) => {
    const inOrder = writes.map((write, arrival) => ({ ...write, arrival }));
    const saved = await saveAll.execute({ writes: JSON.stringify(inOrder), now: clock.now().toISOString() });
    return writes.map(({ userId, episodeId }) =>
      saved.find((row) => row.userId === userId && row.episodeId === episodeId),
    );
  });

  return async (userId: string, write: PlaybackWrite) => {
    const saved = await save({ ...write, userId, at: dateOf(write, clock.now()) });
    return saved ?? (await findEpisode(db, userId, write.episodeId))?.playback;
  };
}

function saveStatement(db: Database) {
  const newestOwnWrites = sql`
    select distinct on (episodes.id) episodes.id, "positionSec", completed, at
    from json_to_recordset(${sql.placeholder('writes')}::text::json)
      as writes("userId" uuid, "episodeId" uuid, "positionSec" integer, completed boolean, at timestamptz, arrival integer)
    join ${episodes} on episodes.id = "episodeId" and episodes.user_id = "userId"
    order by episodes.id, at desc, arrival desc`;
  const { updatedAt } = playbackStates;
  // A state from the future means that the server's own clock was put back.
  const isFromTheFuture = sql`${updatedAt} > ${sql.placeholder('now')}::timestamptz + interval '1 minute'`;

  return db
    .insert(playbackStates)
    .select(newestOwnWrites)
    .onConflictDoUpdate({
      target: playbackStates.episodeId,
      set: {
        positionSec: sql`excluded.position_sec`,
        completed: sql`excluded.completed`,
        updatedAt: sql`excluded.updated_at`,
      },
      setWhere: sql`${updatedAt} <= excluded.updated_at or ${isFromTheFuture}`,
    })
    .returning({
      ...getTableColumns(playbackStates),
      userId: sql<string>`(select user_id from episodes where id = episode_id)`,
    })
    .prepare('save_playback');
}
