import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, readdir, readFile, rm, truncate, writeFile } from 'node:fs/promises';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { DiskCache } from '../../src/cache/index.ts';
import { scratchDir } from '../support/folders.ts';

const cacheKey = { scope: 'public', kind: 'stories', key: ['a story'] } as const;

test('two workers that want the same thing make it once', async () => {
  const folder = scratchDir();
  let made = 0;
  const make = async () => {
    await sleep(100);
    return ++made;
  };
  const [first, second] = [new DiskCache(folder), new DiskCache(folder)];
  const results = await Promise.all([
    first.onceJson(cacheKey, make),
    first.onceJson(cacheKey, make),
    second.onceJson(cacheKey, make),
  ]);
  assert.deepEqual(results, [1, 1, 1]);
});

test('work that fails leaves no file and can be tried again', async () => {
  const folder = scratchDir();
  const cache = new DiskCache(folder);
  await assert.rejects(
    cache.once(cacheKey, () => Promise.reject(new Error('no luck'))),
    /no luck/,
  );
  assert.deepEqual(await readdir(`${folder}/public/stories`), []);
  assert.equal(await cache.onceJson(cacheKey, async () => 'second try'), 'second try');
});

const DAMAGES: Record<string, (path: string) => Promise<unknown>> = {
  emptied: (path) => truncate(path),
  'cut short': (path) => truncate(path, 10),
  'filled with zeros': async (path) => writeFile(path, (await readFile(path)).fill(0)),
  'changed in one byte': async (path) => writeFile(path, (await readFile(path)).fill('x', 8, 9)),
  'replaced by a folder': (path) => rm(path).then(() => mkdir(`${path}/inside`, { recursive: true })),
};
for (const [how, damage] of Object.entries(DAMAGES)) {
  test(`an entry that was ${how} is made again`, async () => {
    const folder = scratchDir();
    const cache = new DiskCache(folder);
    await cache.onceJson(cacheKey, async () => 'the first telling');
    const [name] = await readdir(`${folder}/public/stories`);
    await damage(`${folder}/public/stories/${name}`);
    assert.equal(await cache.find(cacheKey), undefined);
    assert.equal(await cache.onceJson(cacheKey, async () => 'the second'), 'the second');
    assert.equal(await cache.onceJson(cacheKey, async () => 'the third'), 'the second');
  });
}

test('nobody waits for a worker that was killed in the middle of its work', async () => {
  const folder = scratchDir();
  const script = `
    import { DiskCache } from ${JSON.stringify(import.meta.resolve('../../src/cache/index.ts'))};
    await new DiskCache(${JSON.stringify(folder)}).once(${JSON.stringify(cacheKey)}, () => {
      console.log('working');
      return new Promise(() => setInterval(() => {}, 1000));
    });`;
  const worker = spawn(process.execPath, ['--input-type=module', '-e', script]);
  await once(worker.stdout, 'data');
  const waiting = new DiskCache(folder).onceJson(cacheKey, async () => 'taken over');
  worker.kill('SIGKILL');
  assert.equal(await waiting, 'taken over');
});

test('forgetting a scope deletes its work and no other', async () => {
  const cache = new DiskCache(scratchDir());
  const own = { ...cacheKey, scope: 'listener-1' };
  await cache.onceJson(cacheKey, async () => 'shared');
  await cache.onceJson(own, async () => 'private');
  await cache.forget('listener-1');
  assert.equal(await cache.find(own), undefined);
  assert.ok(await cache.find(cacheKey));
  await assert.rejects(cache.forget('..'), /cannot name a scope/);
});

test('a sweep keeps only what was used since the cutoff', async () => {
  const cache = new DiskCache(scratchDir());
  const unused = { ...cacheKey, key: ['another story'] };
  await cache.onceJson(cacheKey, async () => 1);
  await cache.onceJson(unused, async () => 2);
  await sleep(30);
  const cutoff = new Date();
  await sleep(30);
  await cache.find(cacheKey);
  await cache.sweep(cutoff);
  assert.ok(await cache.find(cacheKey));
  assert.equal(await cache.find(unused), undefined);
});
