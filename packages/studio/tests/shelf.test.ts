import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, readdir, readFile, rm, truncate, writeFile } from 'node:fs/promises';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { Shelf } from '../src/shelf.ts';
import { scratchDir } from './support/folders.ts';

const slot = { scope: 'public', kind: 'stories', key: ['a story'] } as const;

test('two workers that want the same thing make it once', async () => {
  const folder = scratchDir();
  let made = 0;
  const make = async () => {
    await sleep(100);
    return ++made;
  };
  const [first, second] = [new Shelf(folder), new Shelf(folder)];
  const results = await Promise.all([
    first.onceJson(slot, make),
    first.onceJson(slot, make),
    second.onceJson(slot, make),
  ]);
  assert.deepEqual(results, [1, 1, 1]);
});

test('work that fails leaves no file and can be tried again', async () => {
  const folder = scratchDir();
  const shelf = new Shelf(folder);
  await assert.rejects(
    shelf.once(slot, () => Promise.reject(new Error('no luck'))),
    /no luck/,
  );
  assert.deepEqual(await readdir(`${folder}/public/stories`), []);
  assert.equal(await shelf.onceJson(slot, async () => 'second try'), 'second try');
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
    const shelf = new Shelf(folder);
    await shelf.onceJson(slot, async () => 'the first telling');
    const [name] = await readdir(`${folder}/public/stories`);
    await damage(`${folder}/public/stories/${name}`);
    assert.equal(await shelf.find(slot), undefined);
    assert.equal(await shelf.onceJson(slot, async () => 'the second'), 'the second');
    assert.equal(await shelf.onceJson(slot, async () => 'the third'), 'the second');
  });
}

test('nobody waits for a worker that was killed in the middle of its work', async () => {
  const folder = scratchDir();
  const script = `
    import { Shelf } from ${JSON.stringify(import.meta.resolve('../src/shelf.ts'))};
    await new Shelf(${JSON.stringify(folder)}).once(${JSON.stringify(slot)}, () => {
      console.log('working');
      return new Promise(() => setInterval(() => {}, 1000));
    });`;
  const worker = spawn(process.execPath, ['--input-type=module', '-e', script]);
  await once(worker.stdout, 'data');
  const waiting = new Shelf(folder).onceJson(slot, async () => 'taken over');
  worker.kill('SIGKILL');
  assert.equal(await waiting, 'taken over');
});

test('forgetting a scope deletes its work and no other', async () => {
  const shelf = new Shelf(scratchDir());
  const own = { ...slot, scope: 'listener-1' };
  await shelf.onceJson(slot, async () => 'shared');
  await shelf.onceJson(own, async () => 'private');
  await shelf.forget('listener-1');
  assert.equal(await shelf.find(own), undefined);
  assert.ok(await shelf.find(slot));
  await assert.rejects(shelf.forget('..'), /cannot name a scope/);
});

test('a sweep keeps only what was used since the cutoff', async () => {
  const shelf = new Shelf(scratchDir());
  const unused = { ...slot, key: ['another story'] };
  await shelf.onceJson(slot, async () => 1);
  await shelf.onceJson(unused, async () => 2);
  await sleep(30);
  const cutoff = new Date();
  await sleep(30);
  await shelf.find(slot);
  await shelf.sweep(cutoff);
  assert.ok(await shelf.find(slot));
  assert.equal(await shelf.find(unused), undefined);
});
