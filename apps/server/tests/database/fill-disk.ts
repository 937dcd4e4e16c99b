import assert from 'node:assert/strict';
import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { isShortOfRoom } from '../../src/capacity/disk-room.ts';
import { readConfig } from '../../src/config/config.ts';
import { openContext } from '../../src/context.ts';
import { feeds } from '../../src/sources/tables.ts';

// Runs twice with a small disk as DATA_DIR: to fill it under the database, and to look at what is left.

const config = readConfig(process.env);
const filler = join(config.dataDir, 'filler');
rmSync(filler, { force: true });
const context = await openContext(config);
const { db } = context;
console.log(`rows: ${await db.$count(feeds)}, short of room: ${await isShortOfRoom(context)}`);

if (process.argv[2] === 'fill') {
  await db.insert(feeds).values({ url: 'committed', isPrivate: true });
  assert.throws(() => {
    for (;;) writeFileSync(filler, Buffer.alloc(2 ** 20), { flag: 'a' });
  }, /ENOSPC/);
  console.log(`short of room: ${await isShortOfRoom(context)}`);
  await db.execute(sql`select pg_logical_emit_message(true, 'more log than fits', repeat('x', 40000000))`);
}
await context.close();
