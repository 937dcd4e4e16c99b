import assert from 'node:assert/strict';
import { test } from 'node:test';
import { item } from '../support/items.ts';
import { final, otters, reportsOf, takeover } from './support.ts';

test('one event from three outlets is one story', async () => {
  const reports = [
    takeover,
    item(
      'Wire',
      'Bolt Agrees to $2 Billion Takeover by Acme',
      'The board of Bolt accepted a $2 billion offer from Acme on Monday.',
    ),
    item('Post', 'Acme to acquire rival Bolt', 'Acme will acquire Bolt in a cash deal worth about $2 billion.'),
  ];
  const stories = await reportsOf([otters, ...reports, final]);
  assert.deepEqual(new Set(stories.find((story) => story.includes(takeover))), new Set(reports));
  assert.equal(stories.length, 3);
});

test('two links to one page are one story', async () => {
  const copies = ['top', 'uk'].map((src) => ({ ...takeover, id: src, url: `https://ledger.example/a?src=${src}` }));
  assert.equal((await reportsOf(copies)).length, 1);
});

test('different items that share a link stay apart', async () => {
  assert.equal((await reportsOf([otters, final].map((each) => ({ ...each, url: 'https://news.example/' })))).length, 2);
});

test('events of one kind in different places stay apart', async () => {
  const quake = (outlet: string, place: string) =>
    item(
      outlet,
      `Strong earthquake hits ${place}`,
      `A strong earthquake shook the coast of ${place} on Monday, officials said.`,
    );
  const results = (outlet: string, firm: string) =>
    item(
      outlet,
      `${firm} profit rises in the third quarter`,
      `${firm} said its third-quarter profit rose as sales grew.`,
    );
  assert.equal(
    (await reportsOf([quake('Wire', 'Chile'), quake('Post', 'Peru'), results('Wire', 'Acme'), results('Post', 'Bolt')]))
      .length,
    4,
  );
});
