import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Embedder } from '../../src/rundown/embedder.ts';
import { makeRundown } from '../../src/rundown/index.ts';
import { runningOrder } from '../../src/rundown/order.ts';
import { gistOf } from '../../src/rundown/subject.ts';
import { Shelf } from '../../src/shelf.ts';
import type { Item, ToldStory } from '../../src/types.ts';
import { modelsDir, scratchDir } from '../support/folders.ts';
import { item, NOW } from '../support/items.ts';

const embedder = new Embedder(new Shelf(scratchDir()), { modelsDir });

async function groupsOf(published: Item[], { personal = [] as Item[], told = [] as ToldStory[] } = {}) {
  return (await makeRundown({ personal, published, told, now: NOW, scope: 'listener' }, embedder)).toArray();
}
const storiesOf = async (...request: Parameters<typeof groupsOf>) =>
  (await groupsOf(...request)).map((group) => group.map(({ item }) => item));
const toldOf = (told: Item): ToldStory => ({
  urls: told.url ? [told.url] : [],
  gists: [{ text: gistOf(told), isPublic: true }],
  evidence: [told.text],
});

const takeover = item(
  'Ledger',
  'Acme buys Bolt for $2 billion',
  'Acme has agreed to buy its rival Bolt for $2 billion in cash, the companies said.',
);
const otters = item(
  'Nature Desk',
  'Sea otters return to Gull Sound',
  'Sea otters are back in Gull Sound after a century, and the kelp has doubled.',
);
const final = item(
  'Sports Desk',
  'Rovers reach the cup final',
  'Rovers beat United 2-1 with a late goal and will play in the cup final.',
);

test('one event from three outlets is one story, and it leads', async () => {
  const reports = [
    takeover,
    item(
      'Wire',
      'Bolt Agrees to $2 Billion Takeover by Acme',
      'The board of Bolt accepted a $2 billion offer from Acme on Monday.',
    ),
    item('Post', 'Acme to acquire rival Bolt', 'Acme will acquire Bolt in a cash deal worth about $2 billion.'),
  ];
  const [lead, ...rest] = await storiesOf([otters, ...reports, final]);
  assert.deepEqual(new Set(lead), new Set(reports));
  assert.equal(rest.length, 2);
});

test('two links to one page are one story', async () => {
  const copies = ['top', 'uk'].map((src) => ({ ...takeover, id: src, url: `https://ledger.example/a?src=${src}` }));
  assert.equal((await storiesOf(copies)).length, 1);
});

test('different items that share a link stay apart', async () => {
  assert.equal((await storiesOf([otters, final].map((each) => ({ ...each, url: 'https://news.example/' })))).length, 2);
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
    (await storiesOf([quake('Wire', 'Chile'), quake('Post', 'Peru'), results('Wire', 'Acme'), results('Post', 'Bolt')]))
      .length,
    4,
  );
});

test('a story is not told again in other words', async () => {
  const again = item('Post', 'Bolt sold to Acme', 'Bolt has been sold to its rival Acme in a $2 billion deal.');
  assert.deepEqual(await storiesOf([again, takeover, otters], { told: [toldOf(takeover)] }), [[otters]]);
});

test('a story is told again when there is something new', async () => {
  const developments = [
    item(
      'Post',
      'Regulator blocks Acme’s purchase of Bolt',
      'The competition regulator has blocked Acme from buying Bolt, warning of higher prices.',
    ),
    item('Post', 'Acme raises Bolt offer to $3 billion', 'Acme has agreed to pay $3 billion for its rival Bolt.'),
    item(
      'Post',
      'Acme abandons Bolt deal',
      'Acme has walked away from its plan to buy Bolt after shareholders objected.',
    ),
  ];
  for (const development of developments) {
    assert.deepEqual(await storiesOf([development], { told: [toldOf(takeover)] }), [[development]], development.title);
  }
});

test('a prolific feed does not crowd out the others', async () => {
  const subjects = [
    'bus fares',
    'school meals',
    'parking permits',
    'street lights',
    'rubbish collection',
    'library hours',
    'dog licences',
    'market stalls',
  ];
  const many = subjects.map((subject) =>
    item('Firehose', `New rules for ${subject}`, `The rules for ${subject} change in May.`, { publishedAt: NOW }),
  );
  const firstThree = (await storiesOf([...many, otters, final])).slice(0, 3);
  assert.deepEqual(
    new Set(firstThree.map(([first]) => first?.sourceTitle)),
    new Set(['Firehose', 'Nature Desk', 'Sports Desk']),
  );
});

test('shared articles come first, in the order they were shared, even when already told', async () => {
  const personal = [final, otters].map((each) => ({ ...each, kind: 'shared' as const }));
  const stories = await storiesOf([takeover], { personal, told: [toldOf(otters)] });
  assert.deepEqual(
    stories.map(([first]) => first?.title),
    [final.title, otters.title, takeover.title],
  );
});

test('adverts, deals, quizzes, live blogs and other languages are left out, and news that sounds like them is not', async () => {
  const text = 'The details are on the page, with more to come later in the day.';
  const left = [
    'Sponsored: Five reasons to switch banks',
    'The best headphone deals this week',
    'Save $50 on a robot vacuum',
    'Quiz: How well do you know the capitals?',
    'Election live updates: polls close',
    'Budget day – live',
    'Сильный снегопад в городе',
  ];
  const kept = [
    'Ministers sign trade deals with Chile',
    'Police quiz two men over museum theft',
    'Where the last wild camels live',
    'Volunteers save 40 whales',
  ];
  const german = item(
    'Blatt',
    'Stadt baut neue Brücke',
    'Die Stadt will im kommenden Jahr eine neue Brücke über den Fluss bauen, weil die alte Brücke nicht mehr sicher ist und viele Pendler jeden Tag lange Umwege fahren müssen.',
  );
  const items = [...left, ...kept].map((title) => item(title, title, /^[A-Z]/.test(title) ? text : title));
  const titles = (await storiesOf([...items, german])).flat().map((each) => each.title);
  assert.deepEqual(titles.sort(), kept.sort());
});

test('related stories are told side by side', async () => {
  const kelp = item(
    'Coast',
    'Kelp forests recover along the coast',
    'Kelp forests are growing back where otters eat the urchins, a survey found.',
  );
  const groups = await Promise.all([otters, final, takeover, kelp].map(async (each) => (await groupsOf([each]))[0]));
  const order = runningOrder(groups.flatMap((group) => (group ? [{ group }] : [])));
  assert.deepEqual(
    order.map(({ group }) => group[0].item),
    [otters, kelp, final, takeover],
  );
});
