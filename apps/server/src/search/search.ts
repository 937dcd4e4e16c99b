import { SEARCH_PAGE, type SearchHit } from '@daybrief/contract';
import { sql } from 'drizzle-orm';
import type { Database } from '../database/database.ts';
import { onlyRow } from '../database/rows.ts';

/** A last word of this many letters may be one that is still being typed. */
const UNFINISHED_WORD = /\p{L}{4}$/u;

/** A page of the listener's stories that hold every word, newest first. */
export async function searchEpisodes(db: Database, userId: string, words: string, skip: number): Promise<SearchHit[]> {
  // Asked first, because the planner can only choose between the indexes when it is given the stems as a value.
  const { rows } = await db.execute<{ stems: string }>(
    sql`select plainto_tsquery('every_word', plain_words(${words}))::text as stems`,
  );
  const { stems } = onlyRow(rows);
  if (!stems) return [];
  const everyWord = UNFINISHED_WORD.test(words) ? `${stems}:*` : stems;
  const anyWord = everyWord.replaceAll(' & ', ' | ');

  const hits = await db.execute<SearchHit>(sql`
    select hit.episode_id as "episodeId", local_date::text as date, hit.title, source_title as "sourceTitle",
      coalesce(best.start_sec, hit.start_sec) as "startSec", best.line,
      array(
        select distinct word from string_to_table(concat_ws(' ', hit.title, best.line), ' ') as word
        where search_words(word) @@ ${anyWord}::tsquery
      ) as matched
    from (
      select episode_id, aired_at, start_sec, end_sec, title, source_title from search_entries
      where user_id = ${userId} and words @@ ${everyWord}::tsquery
      order by aired_at desc, episode_id, start_sec
      limit ${SEARCH_PAGE} offset ${skip}
    ) hit
    join episodes on id = hit.episode_id
    left join lateral (
      select spoken."startSec" as start_sec, spoken.text as line
      from scripts, jsonb_to_recordset(jsonb_path_query_array(
        lines, '$[*] ? (@.startSec >= $start && @.startSec < $end)',
        jsonb_build_object('start', hit.start_sec, 'end', hit.end_sec)
      )) as spoken(text text, "startSec" float8)
      where scripts.episode_id = hit.episode_id and search_words(spoken.text) @@ ${anyWord}::tsquery
      order by search_words(spoken.text) @@ ${everyWord}::tsquery desc, spoken."startSec"
      limit 1
    ) best on true
    order by aired_at desc, hit.episode_id, hit.start_sec`);
  return hits.rows;
}
