import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Phrase, wordsIn } from '../../src/rundown/mentions.ts';
import type { Item } from '../../src/types.ts';
import { hoursAgo, item } from '../support/items.ts';
import { final, leadsOf, otters, rundownOf, takeover } from './support.ts';

const filler = 'The committee met for two hours and heard from several residents about the plan. '.repeat(6);
const isMuted = async (mute: string, piece: Item) => (await leadsOf([piece], { mutes: [mute] })).length === 0;
const mentions = (typed: string, text: string) => new Phrase(typed).countIn(wordsIn(text)) > 0;

test('a mute matches ordinary forms', () => {
  const forms = [
    ['wildfires', 'A wildfire spreads'],
    ['Wildfire', 'Wildfires spread'],
    ['vaping', 'Teenagers who vape'],
    ['impeachment', 'Congress impeaches him'],
    ['trump', 'An anti-Trump rally'],
    ['Trump', 'Trump’s plan'],
    ['Orban', 'Orbán wins'],
    ['US', 'The U.S. economy'],
    ['Iran', 'Iranians mourn'],
    ['China', 'A Chinese hunter'],
    ['Israel', 'An Israeli minister'],
    ['France', 'French farmers'],
    ['the Olympics', 'An Olympic record'],
  ] as const;
  for (const [typed, text] of forms) assert.ok(mentions(typed, text), `${typed}: ${text}`);
});

test('a mute matches whole words only', () => {
  const others = [
    ['war', 'A warm award for Warsaw'],
    ['Iran', 'Miranda goes to Tirana'],
    ['India', 'Indiana votes'],
    ['Austria', 'Australians vote'],
    ['universe', 'The university opens'],
    ['US', 'Tell us more'],
    ['ICE', 'Sea ice shrinks'],
    ['North Korea', 'South Korea votes'],
    ['?!', 'What?!'],
    ['.*', 'Anything'],
  ] as const;
  for (const [typed, text] of others) assert.ok(!mentions(typed, text), `${typed}: ${text}`);
});

test('a muted story is out of the news and the recap, from every outlet, and others stay', async () => {
  const unnamed = item(
    'Post',
    'Bolt is sold for $2 billion',
    'Bolt has agreed to be bought by its rival for $2 billion in cash.',
  );
  const rundown = await rundownOf([takeover, unnamed, otters], { mutes: ['acme'] });
  for (const stories of [rundown.news, rundown.recap])
    assert.deepEqual(
      (await Array.fromAsync(stories)).map((story) => story.items),
      [[otters]],
    );
});

test('a subject that shows only in the page is muted, and a passing mention is not', async () => {
  const teaser = item('Wire', 'Harbor plan moves ahead', 'The vote was close.');
  const withPage = (text: string) =>
    leadsOf([teaser], { mutes: ['Ruiz'], readPage: async (each) => ({ ...each, text }) });
  assert.deepEqual(await withPage(`Mayor Ruiz won the vote. ${filler}`), []);
  assert.deepEqual(await withPage(`${filler} Ruiz spoke. Ruiz wants it built. Critics blame Ruiz.`), []);
  assert.deepEqual(await withPage(`${filler} It began under a former mayor, Ana Ruiz.`), [teaser]);
});

test('no page is read for a listener without mutes', async () => {
  assert.deepEqual(await leadsOf([otters], { readPage: () => assert.fail('A page was read') }), [otters]);
});

test('a full name mutes its surname, but not a relative or a namesake', async () => {
  assert.ok(
    await isMuted('Donald Trump', item('Wire', 'President Trump signs order', 'The White House confirmed it.')),
  );
  const hearing = `${filler} Aides blamed Ruiz. A memo names Ruiz. Nobody has asked Ruiz.`;
  assert.ok(await isMuted('Ana Ruiz', item('Wire', 'Key moments from the harbor hearing', hearing)));
  assert.ok(!(await isMuted('Donald Trump', item('Wire', 'Eric Trump buys a golf course', 'It has 18 holes.'))));
  assert.ok(!(await isMuted('Taylor Swift', item('Wire', 'Swift action saves flooded farm', 'Pumps ran all night.'))));
  assert.ok(!(await isMuted('White House', item('Wire', 'House passes farm bill', 'It goes to the Senate.'))));
});

test('a subject is found in scattered words, a section, a topic, or one mention in a text that is near it', async () => {
  assert.ok(await isMuted('Iran war', item('Wire', 'War with Iran looms', 'Envoys have left.')));
  assert.ok(await isMuted('football', { ...final, url: 'https://sport.example/football/rovers' }));
  assert.ok(await isMuted('sport', final));
  assert.ok(
    !(await isMuted('sport', { ...takeover, text: `${takeover.text} ${filler} It airs sports, sports and sports.` })),
  );
  const text = `Bitcoin and ether fell sharply on Monday as traders sold digital coins. ${filler} Cryptocurrency funds lost.`;
  assert.ok(await isMuted('cryptocurrency', item('Wire', 'Bitcoin falls', text)));
});

test('a shared article is never muted, and a newsletter is left for its items to be tested', async () => {
  const own = [
    { ...takeover, kind: 'shared' as const },
    { ...takeover, id: 'letter', kind: 'mail' as const },
  ];
  const rundown = await rundownOf(own, { mutes: ['Acme'] });
  assert.deepEqual(
    (await Array.fromAsync(rundown.news)).map((story) => story.items[0]),
    own,
  );
  assert.ok(await rundown.isMuted(takeover));
  assert.ok(!(await rundown.isMuted(otters)));
});

const morning = [takeover, otters, final];
const placeOf = async (story: Item, options?: Parameters<typeof leadsOf>[1]) =>
  (await leadsOf(morning, options)).indexOf(story);

test('more like a story brings its kind to the top, and less sends it to the end without removing it', async () => {
  const match = 'City win the derby\nCity beat Athletic 3-0 in the league on Saturday.';
  assert.equal(
    await placeOf(otters, { moreLike: ['Seals come back to the estuary\nThe sea mammals are breeding again.'] }),
    0,
  );
  assert.equal(
    await placeOf(final, { lessLike: [match, 'Athletic sack their manager\nThe football club is bottom.'] }),
    2,
  );
});

test('a typed subject steers too', async () => {
  assert.equal(await placeOf(otters, { moreLike: ['otter'] }), 0);
  assert.equal(await placeOf(takeover, { lessLike: ['business'] }), 2);
});

test('a favourite source wins among stories of about the same weight', async () => {
  const quakes = [
    item('Wire', 'Strong earthquake hits Chile', 'A strong earthquake shook Chile.'),
    item('Post', 'Strong earthquake hits Peru', 'A strong earthquake shook Peru.', { publishedAt: hoursAgo(9) }),
  ];
  for (const quake of quakes)
    assert.equal((await leadsOf(quakes, { favouriteSources: [quake.sourceTitle] }))[0], quake);
});
