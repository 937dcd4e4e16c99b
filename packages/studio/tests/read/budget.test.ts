import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { FetchBudget } from '../../src/read/index.ts';

const hasFailed = (result: string) => result === 'failed';
const never = () => new Promise<string>(() => {});

test('a run gives up on a host that keeps it waiting for nothing, but not on the others', async () => {
  const budget = new FetchBudget({ totalMs: 60_000, slowMs: 10 });
  let asked = 0;
  const hang = () => sleep(30, ++asked).then(() => 'failed');
  const results = await Promise.all(
    Array.from({ length: 50 }, (_, page) => budget.spend(`https://dead.example/${page}`, hang, hasFailed)),
  );
  assert.equal(results.at(-1), 'dead host');
  assert.ok(asked <= 12, `${asked} requests`);
  assert.equal(await budget.spend('https://alive.example/', async () => 'page', hasFailed), 'page');
});

test('a host that refuses some pages at once is still asked for the rest', async () => {
  const budget = new FetchBudget({ totalMs: 60_000 });
  for (let page = 0; page < 20; page++) await budget.spend('https://paywall.example/', async () => 'failed', hasFailed);
  assert.equal(await budget.spend('https://paywall.example/', async () => 'page', hasFailed), 'page');
});

test('a run goes on when its time is spent, however many hosts hang', async () => {
  const budget = new FetchBudget({ totalMs: 200 });
  await sleep(300);
  assert.equal(await budget.spend('https://quick.example/', async () => 'page', hasFailed), 'page');
  const hosts = Array.from({ length: 30 }, (_, host) => `https://${host}.example/`);
  const results = await Promise.all(hosts.map((url) => budget.spend(url, never, hasFailed)));
  assert.deepEqual(new Set(results), new Set(['out of time']));
  assert.equal(await budget.spend('https://late.example/', never, hasFailed), 'out of time');
});
