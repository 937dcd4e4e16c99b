import type { playbackWriteSchema } from '@daybrief/contract';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import type { z } from 'zod';
import type { Clock } from '../clock.ts';
import type { Database } from '../database/database.ts';
import { together } from '../database/together.ts';
import { isInLibraryOf } from './queries.ts';
import { episodes, playbackStates } from './tables.ts';

type PlaybackWrite = z.output<typeof playbackWriteSchema>;

/** Null for an episode that was never played, and nothing for one that is not the listener's. */
export async function findPlayback(db: Database, userId: string, episodeId: string) {
  const [found] = await db
    .select({ id: episodes.id, playback: playbackStates })
    .from(episodes)
    .leftJoin(playbackStates, eq(playbackStates.episodeId, episodes.id))
    .where(and(eq(episodes.id, episodeId), isInLibraryOf(userId)));
  return found?.playback;
}

/** Saves a position if its writer has seen the one that stands, and returns the one that then does. */
export function playbackWriter(db: Database, clock: Clock) {
  const saveAll = saveStatement(db);
  const save = together(async (writes: readonly (PlaybackWrite & { userId: string })[]) => {
    const rows = writes.map((write) => ({ ...write, basedOn: write.basedOn === null ? '-infinity' : write.basedOn }));
    const saved = await saveAll.execute({ writes: JSON.stringify(rows), now: clock.now().toISOString() });
    return writes.map(({ userId, episodeId }) =>
      saved.find((row) => row.userId === userId && row.episodeId === episodeId),
    );
  });

  return async (userId: string, write: PlaybackWrite) =>
    (await save({ ...write, userId })) ?? (await findPlayback(db, userId, write.episodeId));
}

function saveStatement(db: Database) {
  const { positionSec, completed, updatedAt } = playbackStates;
  const now = sql`${sql.placeholder('now')}::timestamptz`;
  const writes = db.$with('writes', {}).as(sql`
    select distinct on (episodes.id) episodes.id, "positionSec", completed, tag, "basedOn"
    from json_to_recordset(${sql.placeholder('writes')}::text::json)
      as sent("userId" uuid, "episodeId" uuid, "positionSec" integer, completed boolean, tag text, "basedOn" timestamptz)
    join ${episodes} on episodes.id = "episodeId" and episodes.user_id = "userId" and episodes.status <> 'deleted'
    order by episodes.id, "basedOn" desc nulls last, completed desc, "positionSec" desc`);
  // Later than the one that stands, too: after a backup is restored, a device has seen more than the database has.
  const hasSeenLatest = sql`(select "basedOn" from writes where id = excluded.episode_id)
    >= date_trunc('milliseconds', ${updatedAt})`;
  const goesForward = sql`(excluded.completed, excluded.position_sec) > (${completed}, ${positionSec})`;

  return db
    .with(writes)
    .insert(playbackStates)
    .select(sql`select id, "positionSec", completed, ${now}, tag from writes`)
    .onConflictDoUpdate({
      target: playbackStates.episodeId,
      set: {
        positionSec: sql`excluded.position_sec`,
        completed: sql`excluded.completed`,
        tag: sql`excluded.tag`,
        // The date names the state, so it rises even if the server's clock does not.
        updatedAt: sql`greatest(${now}, ${updatedAt} + interval '1 millisecond')`,
      },
      setWhere: sql`coalesce(${hasSeenLatest}, ${goesForward})`,
    })
    .returning({
      ...getTableColumns(playbackStates),
      userId: sql<string>`(select user_id from episodes where id = episode_id)`,
    })
    .prepare('save_playback');
}
