import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { type Want, WritingQueue } from '../../src/episode/writing-queue.ts';
import { item } from '../support/items.ts';

const HOUR_MS = 3_600_000;

function want(title: string, listener: string, { rank = 0, hours = 3, depth = 3, scope = 'public' } = {}): Want {
  const order = { item: item('Wire', title, '', { scope }), part: 0, depth, wantsRemark: false };
  return { order, listener, rank, until: new Date(Date.now() + hours * HOUR_MS) };
}

async function writtenFor(wants: Want[]): Promise<string[]> {
  const written: string[] = [];
  const queue = new WritingQueue(async ({ item, depth }) => void written.push(`${item.title} ${depth}`));
  await Promise.all(wants.map((one) => queue.add(one)));
  return written;
}

test('a story is written once, as deep as anyone needs, and the most wanted first', async () => {
  const wants = [
    want('top', 'ana'),
    want('second', 'ana', { rank: 1 }),
    want('shared', 'ana', { rank: 2 }),
    want('shared', 'tom', { rank: 5, depth: 6 }),
  ];
  assert.deepEqual(await writtenFor(wants), ['shared 6', 'top 3', 'second 3']);
});

test('a show that is due soon goes before a popular story for later, and a past one is dropped', async () => {
  const wants = [
    want('later', 'ana'),
    want('later', 'tom'),
    want('soon', 'eve', { hours: 0.1 }),
    want('past', 'ian', { hours: -1 }),
  ];
  assert.deepEqual(await writtenFor(wants), ['soon 3', 'later 3']);
});

test('forgetting a listener stops their story in hand, and drops those that wait', async () => {
  const started: string[] = [];
  const begun = Promise.withResolvers<void>();
  const queue = new WritingQueue(async ({ item }, stop) => {
    started.push(item.title);
    begun.resolve();
    if (item.scope === 'ana') await once(stop, 'abort');
  });
  const wants = [
    want('letter', 'ana', { scope: 'ana' }),
    want('share', 'ana', { scope: 'ana', rank: 1 }),
    want('news', 'tom', { rank: 2 }),
  ];
  const all = Promise.all(wants.map((one) => queue.add(one)));
  await begun.promise;
  await queue.forget('ana');
  await all;
  assert.deepEqual(started, ['letter', 'news']);
});
