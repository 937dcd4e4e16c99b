import { and, between, eq, gt, ne, type SQL } from 'drizzle-orm';
import { before, DAY } from '../clock.ts';
import type { Database } from '../database/database.ts';
import { episodes } from './tables.ts';

/** How many of a listener's episodes of one kind count against the allowance for some dates. Failed ones do not. */
export function countEpisodes(db: Database, userId: string, dates: { first: string; last: string }, kind?: SQL) {
  return db.$count(
    episodes,
    and(
      eq(episodes.userId, userId),
      // True in every zone, and lets the index pass over the rest of the library.
      gt(episodes.scheduledFor, before(new Date(dates.first), DAY)),
      between(episodes.localDate, dates.first, dates.last),
      ne(episodes.status, 'failed'),
      kind,
    ),
  );
}
