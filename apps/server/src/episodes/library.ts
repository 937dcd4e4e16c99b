import { sql } from 'drizzle-orm';
import type { Database } from '../database/database.ts';
import { listOf, together } from '../database/together.ts';
import type { ListedEpisode } from './queries.ts';

interface PageRequest {
  userId: string;
  /** The last episode of the page before. */
  before?: string;
  limit: number;
}

type Json<Value> = Value extends Date ? string : Value;
type AsJson<Row> = { [Key in keyof Row]: Json<Row[Key]> };
type Entry = AsJson<ListedEpisode['episode']> &
  ({ playedAt: string; positionSec: number; completed: boolean; tag: string | null } | { playedAt: null });

/** Each page comes back as one JSON value, which both drivers read far faster than hundreds of fields. */
const PAGE = sql<Entry[] | null>`(
  select json_agg(page order by "scheduledFor" desc, id desc) from (
    select id, title, status, retries, progress, retry_at as "retryAt",
      scheduled_for as "scheduledFor", local_date as "localDate",
      voice_tier as "voiceTier", duration_sec as "durationSec", failure_reason as "failureReason",
      created_at as "createdAt", position_sec as "positionSec", completed, tag, updated_at as "playedAt"
    from episodes left join playback_states on episode_id = id
    where user_id = request.listener and status <> 'deleted' and (request.before is null or (scheduled_for, id) <
      (select scheduled_for, id from episodes where id = request.before and user_id = request.listener))
    order by scheduled_for desc, id desc
    limit request.size
  ) page
)`;

/** A page of a listener's episodes, newest first. The app asks every two seconds while an episode is made. */
export function libraryReader(db: Database): (request: PageRequest) => Promise<ListedEpisode[]> {
  const readPages = db
    .select({ entries: PAGE })
    .from(
      sql`unnest(${listOf('listeners', 'uuid')}, ${listOf('befores', 'uuid')}, ${listOf('sizes', 'integer')})
          with ordinality as request(listener, before, size, place)`,
    )
    .orderBy(sql`request.place`)
    .prepare('read_libraries');

  return together(async (requests) => {
    const pages = await readPages.execute({
      listeners: requests.map(({ userId }) => userId),
      befores: requests.map(({ before }) => before ?? null),
      sizes: requests.map(({ limit }) => limit),
    });
    return pages.map(({ entries }) => entries?.map(fromJson) ?? []);
  });
}

function fromJson(entry: Entry): ListedEpisode {
  const episode = {
    ...entry,
    scheduledFor: new Date(entry.scheduledFor),
    createdAt: new Date(entry.createdAt),
    retryAt: entry.retryAt === null ? null : new Date(entry.retryAt),
  };
  if (entry.playedAt === null) return { episode, playback: null };
  const { id: episodeId, positionSec, completed, tag, playedAt } = entry;
  return { episode, playback: { episodeId, positionSec, completed, tag, updatedAt: new Date(playedAt) } };
}
