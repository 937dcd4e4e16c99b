import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { DiskCache } from '../../src/cache/index.ts';
import { ClipQueue } from '../../src/speech/queue.ts';
import { scratchDir } from '../support/folders.ts';

/** A queue with one voice, which says nothing until `start` is called. */
function openQueue(folder = scratchDir()) {
  const said: string[] = [];
  const gate = Promise.withResolvers<void>();
  const queue = new ClipQueue(new DiskCache(folder), 1, async ({ spoken }) => {
    said.push(spoken);
    await gate.promise;
    if (spoken === 'fault') throw new Error('no voice');
    return Buffer.from(spoken);
  });
  const add = async (spoken: string, due = 0, signal?: AbortSignal) => {
    const cacheKey = { scope: 'public', kind: 'clips', key: spoken } as const;
    return String(await queue.add({ cacheKey, utterance: { spoken, voice: 'af_bella' } }, new Date(due), signal));
  };
  return { queue, said, add, start: gate.resolve };
}

test('the earliest episode goes first, and its longest line before its shorter ones', async () => {
  const { said, add, start } = openQueue();
  const clips = [add('busy'), add('a line for much later', 9), add('short', 1), add('a longer line', 1)];
  start();
  await Promise.all(clips);
  assert.deepEqual(said, ['busy', 'a longer line', 'short', 'a line for much later']);
});

test('a more urgent caller brings a waiting clip forward, and it is voiced once', async () => {
  const { said, add, start } = openQueue();
  const clips = [add('busy'), add('shared', 9), add('other', 5), add('shared', 1)];
  start();
  await Promise.all(clips);
  assert.deepEqual(said, ['busy', 'shared', 'other']);
});

test('an aborted request leaves the queue without failing another caller', async () => {
  const { said, add, start } = openQueue();
  const stop = new AbortController();
  const kept = [add('busy'), add('shared')];
  const aborted = ['busy', 'shared', 'unwanted'].map((text) => add(text, 0, stop.signal));
  stop.abort();
  await Promise.all(aborted.map((clip) => assert.rejects(clip, { name: 'AbortError' })));
  start();
  assert.deepEqual(await Promise.all([...kept, add('last', 9)]), ['busy', 'shared', 'last']);
  assert.deepEqual(said, ['busy', 'shared', 'last']);
});

test('a failed clip frees its turn and can be asked for again', async () => {
  const { said, add, start } = openQueue();
  start();
  await assert.rejects(add('fault'), /no voice/);
  await assert.rejects(add('fault'), /no voice/);
  assert.deepEqual(said, ['fault', 'fault']);
});

test('a worker goes on with the other clips while another worker voices one', async () => {
  const folder = scratchDir();
  const [slow, quick] = [openQueue(folder), openQueue(folder)];
  const texts = ['one', 'two', 'six'];
  const slowClips = Promise.all(texts.map((text) => slow.add(text)));
  while (slow.said.length === 0) await sleep(5);
  quick.start();
  const quickClips = texts.map((text) => quick.add(text));
  await Promise.all(quickClips.slice(1));
  slow.start();
  assert.deepEqual([await slowClips, await Promise.all(quickClips)], [texts, texts]);
  assert.deepEqual([slow.said, quick.said], [['one'], ['two', 'six']]);
});

test('closing fails what still waits', async () => {
  const { queue, add, start } = openQueue();
  const [busy, waiting] = [add('busy'), add('waiting')];
  queue.close(new Error('closed'));
  await assert.rejects(waiting, /closed/);
  start();
  await busy;
});
