import assert from 'node:assert/strict';
import { cp, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { sql } from 'drizzle-orm';
import { pino } from 'pino';
import { scratchDir } from '../../../../packages/studio/tests/support/folders.ts';
import { readConfig } from '../../src/config/config.ts';
import { connectEmbedded } from '../../src/database/embedded.ts';
import { connectPostgres } from '../../src/database/postgres.ts';
import { searchEpisodes } from '../../src/search/search.ts';
import { freshDatabase } from '../support/index.ts';
import { MORNING } from './morning.ts';

const MIGRATIONS = join(import.meta.dirname, '../../migrations');

async function firstMigrationOnly(): Promise<string> {
  const folder = scratchDir();
  await cp(MIGRATIONS, folder, { recursive: true });
  const file = join(folder, 'meta/_journal.json');
  const journal = JSON.parse(await readFile(file, 'utf8'));
  await writeFile(file, JSON.stringify({ ...journal, entries: journal.entries.slice(0, 1) }));
  return folder;
}

test('an episode that the first release stored is found after the upgrade', async (t) => {
  const { url, drop } = await freshDatabase();
  const config = readConfig({ DATA_DIR: scratchDir(), DATABASE_URL: url });
  const open = (folder: string) =>
    url ? connectPostgres(config, folder, pino({ level: 'silent' })) : connectEmbedded(config, folder);
  const id = crypto.randomUUID();
  const [notes, chapters, lines] = Object.values(MORNING).map((part) => sql`${JSON.stringify(part)}::text::jsonb`);

  const first = await open(await firstMigrationOnly());
  for (const statement of [
    sql`insert into users (id, timezone, alias, feed_token, created_at) values (${id}, 'UTC', 'ann', 'secret', now())`,
    sql`insert into episodes (id, user_id, trigger, title, scheduled_for, local_date, status, voice_tier, created_at)
        values (${id}, ${id}, 'schedule', 'Monday', now(), '2027-01-04', 'ready', 'default', now())`,
    sql`insert into scripts values (${id}, ${notes}, ${chapters}, ${lines}, '[]', 'rules', 0)`,
  ]) {
    await first.db.execute(statement);
  }
  await first.close();

  const latest = await open(MIGRATIONS);
  t.after(() => latest.close().finally(drop));
  const hits = await searchEpisodes(latest.db, id, 'helicopter', 0);
  assert.partialDeepStrictEqual(hits, [{ episodeId: id, date: '2027-01-04', startSec: 16 }]);
});
