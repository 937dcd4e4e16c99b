import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { ReadError, readArticle, readFeed } from '../../src/read/index.ts';
import { spokenForm } from '../../src/speech/spoken/index.ts';
import { FIRST, rss, SECOND } from './support.ts';

const PIECES = [
  ...'A7.,-!([*_~<&"…é \n',
  'AB ',
  '1-0 ',
  '$1',
  '<b>',
  '</b>',
  '<sup>',
  '</sup>',
  '<p>',
  '<div>',
  '<br>',
];
/** A few long runs, each of one piece or two. */
const runs = fc
  .array(fc.tuple(fc.constantFrom(...PIECES), fc.constantFrom('', ...PIECES), fc.integer({ min: 1, max: 700 })), {
    maxLength: 4,
  })
  .map((chosen) => chosen.map(([one, other, count]) => (one + other).repeat(count)).join(''));

test('whatever follows it in an item, a feed’s first paragraph is read', () => {
  fc.assert(
    fc.property(runs, (run) => {
      const item = `<item><title><![CDATA[${run}]]></title><description><![CDATA[<p>${FIRST}</p><p>${run}]]></description></item>`;
      assert.ok(readFeed(Buffer.from(rss(item))).items[0]?.text.startsWith(FIRST));
    }),
    { seed: 11, numRuns: 150 },
  );
});

test('any page gives an article or a plain refusal', async () => {
  await fc.assert(
    fc.asyncProperty(runs, async (run) => {
      const page = `<html><body><h1>${run}</h1><p>${FIRST}</p><p>${SECOND}</p>${run}`;
      const result = await readArticle(Buffer.from(page)).catch((error: unknown) => error);
      assert.ok(result instanceof ReadError || !(result instanceof Error), String(result));
    }),
    { seed: 11, numRuns: 40 },
  );
});

test('one unbroken run, however long, is said in a few words', () => {
  const run = fc.tuple(
    fc.string({ unit: fc.constantFrom(...'AZaz019.,-/+='), minLength: 1 }),
    fc.integer({ min: 100, max: 5000 }),
  );
  fc.assert(
    fc.property(run, ([piece, count]) => {
      const said = spokenForm(`The key is ${piece.repeat(count)} today.`);
      assert.ok(said.length < 400 && said.endsWith('today.'), said.slice(0, 500));
    }),
    { seed: 11, numRuns: 150 },
  );
});
