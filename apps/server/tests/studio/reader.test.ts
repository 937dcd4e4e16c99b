import assert from 'node:assert/strict';
import type { ChildProcess } from 'node:child_process';
import { subscribe } from 'node:diagnostics_channel';
import { test } from 'node:test';
import { listen } from '../../../../packages/studio/tests/support/site.ts';
import { openReader } from '../../src/studio/reader.ts';
import { until } from '../support/until.ts';

const children: ChildProcess[] = [];
subscribe('child_process', (message) => children.push((message as { process: ChildProcess }).process));

test('a document that kills the reader fails alone, and does not get the shared process again', async (t) => {
  const site = await listen();
  const reader = openReader([site.url]);
  t.after(() => Promise.all([reader.close(), site.close()]));
  const feed = '<rss version="2.0"><channel><title>The Gazette</title></channel></rss>';
  const deadly = site.serve('/deadly', () => children.at(-1)?.kill('SIGKILL'));
  const healthy = site.serve('/healthy', (_request, response) => site.hits.length > 1 && response.end(feed));

  const inHand = reader.fetchFeed(healthy);
  await until('the first request', () => site.hits.length === 1);
  await assert.rejects(reader.fetchFeed(deadly), { name: 'ChildEndedError' });
  assert.equal((await inHand).feed?.title, 'The Gazette');

  await reader.fetchFeed(healthy);
  const shared = children.at(-1);
  await assert.rejects(reader.fetchFeed(deadly));
  assert.equal(shared?.signalCode, null);
});
