import { readdir, readFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { sql } from 'drizzle-orm';
import type { Database } from '../../src/database/database.ts';

/** The tables, the queue's among them, in which some row holds any of the words. */
export async function tablesHolding(db: Database, words: string[]): Promise<string[]> {
  const tables = await db
    .select({ name: sql<string>`format('%I.%I', schemaname, tablename)` })
    .from(sql`pg_tables`)
    .where(sql`schemaname not in ('pg_catalog', 'information_schema')`);
  const holding: string[] = [];
  for (const { name } of tables) {
    const rows = await db.select({ text: sql<string>`entry::text` }).from(sql.raw(`${name} entry`));
    if (rows.some(({ text }) => words.some((word) => text.includes(word)))) holding.push(name.replace('public.', ''));
  }
  return holding.sort();
}

/** The files and folders whose name or content holds any of the words. */
export async function filesHolding(folder: string, words: string[]): Promise<string[]> {
  const holding: string[] = [];
  for (const entry of await readdir(folder, { recursive: true, withFileTypes: true })) {
    const path = join(entry.parentPath, entry.name);
    const content = entry.isFile() ? await readFile(path) : Buffer.alloc(0);
    if (words.some((word) => path.includes(word) || content.includes(word))) holding.push(relative(folder, path));
  }
  return holding;
}
