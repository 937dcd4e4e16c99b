import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { topicSchema } from '@daybrief/contract';
import { scratchDir } from '../../../../packages/studio/tests/support/folders.ts';
import { loadCatalog } from '../../src/catalog/catalog.ts';
import { runCommand } from '../support/command.ts';
import { startNewsSite } from '../support/news-site.ts';

const ENTRY = { id: 'tides', title: 'Tides', topic: 'science', feedUrl: 'https://tides.example/rss', tier: 'starter' };

async function saved(text: string): Promise<string> {
  const file = join(scratchDir(), 'catalog.json');
  await writeFile(file, text);
  return file;
}

test('the built-in catalog has a free pack and locked sources for each topic, and a pack named Tech', async () => {
  const { packs, sources } = await loadCatalog();
  assert.deepEqual(
    packs.map((pack) => pack.topic),
    topicSchema.options,
  );
  assert.ok(packs.some((pack) => pack.title === 'Tech'));
  for (const pack of packs) {
    const members = sources.filter((source) => source.packIds.includes(pack.id));
    assert.ok(members.length >= 3 && members.every((source) => source.tier === 'starter'), pack.id);
    assert.ok(sources.some((source) => source.topic === pack.topic && source.tier === 'full'));
  }
});

test("an operator's file may have a byte order mark, no packs and capitals in a host", async () => {
  const file = await saved(
    `\ufeff${JSON.stringify({ sources: [{ ...ENTRY, feedUrl: 'https://Tides.Example/rss' }] })}`,
  );
  assert.deepEqual((await loadCatalog(file)).find('tides'), { ...ENTRY, packIds: [] });
});

test('a mistake in the file is named', async () => {
  for (const [sources, message] of [
    [[{ ...ENTRY, topic: 'tides' }], /sources\[0\]\.topic/],
    [[{ ...ENTRY, feedUrl: 'ftp://tides.example' }], /sources\[0\]\.feedUrl/],
    [[{ ...ENTRY, packIds: ['sea'] }], /names no pack/],
    [[ENTRY, ENTRY], /used twice/],
  ] as const) {
    await assert.rejects(loadCatalog(await saved(JSON.stringify({ sources }))), message);
  }
  await assert.rejects(loadCatalog(await saved('{"sources": [')), /catalog\.json cannot be used: .*JSON/);
});

test('daybrief check-catalog reports each feed, and fails when one cannot be read', async (t) => {
  const site = await startNewsSite();
  t.after(() => site.close());
  assert.equal((await runCommand(['check-catalog'], site.environment)).exitCode, 0);

  const sources = [...site.catalog.sources, { ...ENTRY, feedUrl: `${site.url}/gone.xml` }];
  const file = await saved(JSON.stringify({ ...site.catalog, sources }));
  const { exitCode, stdout, stderr } = await runCommand(['check-catalog', file], site.environment);
  assert.equal(exitCode, 1);
  assert.match(stdout, /^ok\tcircuit-weekly\t\d+ items/m);
  assert.match(stdout, /^FAILED\ttides\t.*404/m);
  assert.match(stderr, /1 of 4 feeds cannot be read/);
});
