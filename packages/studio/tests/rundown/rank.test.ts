import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { test } from 'node:test';
import { DiskCache } from '../../src/cache/index.ts';
import { deathTollOf } from '../../src/rundown/toll.ts';
import { scratchDir } from '../support/folders.ts';
import { hoursAgo, item, NOW } from '../support/items.ts';
import { final, leadsOf, otters, rundownOf, takeover, toldOf } from './support.ts';

const attack = item('Wire', 'Shelling of Darsa village kills 28', 'Shells hit a village in Darsa, medics said.', {
  publishedAt: hoursAgo(20),
});
const parrot = item(
  'Post',
  'Talking parrot that charmed the mayor’s office retires',
  'Percy greeted visitors for years.',
);
const budget = item('Wire', 'Parliament passes budget after all-night debate', 'The government won the vote by nine.');
const sport = [
  item(
    'Pitch',
    'Harriers win the championship with last-minute try',
    'The Harriers are champions after a 24-21 final.',
  ),
  item('Pitch', 'Flanker expects to be fit for the tour', 'The rugby player has resumed light training.'),
  item('Court Report', 'Hawks coach unhappy with his bench', 'The basketball team’s reserves scored nine points.'),
  item('Baseline', 'Novak through to the second round', 'The tennis player won her opening match in three sets.'),
  item('Dugout', 'Gulls call up a young shortstop', 'The baseball club has promoted him from the minor leagues.'),
];
const rules = ['bus fares', 'school meals', 'parking permits', 'street lights', 'library hours', 'dog licences'].map(
  (subject) =>
    item('Firehose', `New rules for ${subject}`, `The rules for ${subject} change in May.`, { publishedAt: NOW }),
);

/** A model that gives Ordinary to every headline but those listed, and has time for so many. */
function modelRating(grades: Record<string, string>, answers = Infinity) {
  const asked: string[] = [];
  async function choose(_prompt: unknown, headline: string, options: string[]) {
    if (asked.length >= answers) return null;
    asked.push(headline);
    return options.map((option) => Number(option === (grades[headline] ?? 'Ordinary')));
  }
  return { choose, asked };
}

test('many deaths in one outlet lead a newer curiosity in two', async () => {
  const [lead] = await leadsOf([parrot, { ...parrot, id: 'copy', sourceTitle: 'Herald' }, otters, attack]);
  assert.equal(lead, attack);
});

test('a toll is a count of the dead, not an age', () => {
  const tolls = {
    'Blast kills at least 28': 28,
    '1,200 people feared dead': 1200,
    'Death toll rises to 19': 19,
    'Dozens killed in raid': 24,
    'Ambush leaves 12 soldiers dead': 12,
    'Man, 34, killed on bridge': 0,
    'Poet dead at 84': 0,
    'Crash kills 8-year-old': 0,
  };
  for (const [headline, toll] of Object.entries(tolls)) assert.equal(deathTollOf(headline), toll, headline);
});

test('a sport listener’s show leads on the big result, and a general listener’s does not', async () => {
  assert.equal((await leadsOf([budget, ...sport]))[0], sport[0]);
  const general = ['Herald', 'Globe', 'Times'].map((outlet) => ({ ...budget, id: outlet, sourceTitle: outlet }));
  assert.equal((await leadsOf([...general, otters, ...sport.slice(0, 1)]))[0]?.title, budget.title);
});

test('a prolific feed does not crowd out the others', async () => {
  const firstFour = (await leadsOf([...rules, otters, final])).slice(0, 4);
  assert.ok(firstFour.includes(otters) && firstFour.includes(final));
});

test('shared articles come first as they were shared, even when already told, and then mail', async () => {
  const mail = { ...parrot, kind: 'mail' as const };
  const shared = [final, otters].map((each) => ({ ...each, kind: 'shared' as const }));
  assert.deepEqual(await leadsOf([attack, mail, ...shared], { told: [toldOf(otters)] }), [...shared, mail, attack]);
});

test('related stories are told side by side', async () => {
  const kelp = item(
    'Coast',
    'Kelp forests recover along the coast',
    'Kelp is growing back where otters eat the urchins.',
  );
  const given = [otters, final, takeover, kelp];
  const rundown = await rundownOf(given);
  const stories = (await Array.fromAsync(rundown.news)).sort(
    (a, b) => given.indexOf(a.items[0]) - given.indexOf(b.items[0]),
  );
  const onAir = rundown.runningOrder(stories, (story) => story).map((story) => story.items[0]);
  assert.deepEqual(onAir, [otters, kelp, final, takeover]);
});

test('the model’s ratings change the order, and the order stands once the model has gone', async () => {
  const items = [takeover, otters, final];
  const last = (await leadsOf(items)).at(-1);
  const cache = new DiskCache(scratchDir());
  const grades = Object.fromEntries(items.map((each) => [each.title, each === last ? 'Major' : 'Light']));
  const prepared = await leadsOf(items, { cache, model: modelRating(grades) });
  assert.equal(prepared[0], last);
  assert.deepEqual(await leadsOf(items, { cache }), prepared);

  const forAnother = modelRating({});
  await leadsOf(items, { cache, model: forAnother, scope: 'another' });
  assert.deepEqual(forAnother.asked, []);
});

test('a model that runs out of time loses no story, and is asked for the rest later', async () => {
  const items = [takeover, otters, final];
  const cache = new DiskCache(scratchDir());
  assert.deepEqual(new Set(await leadsOf(items, { cache, model: modelRating({}, 1) })), new Set(items));
  const later = modelRating({});
  await leadsOf(items, { cache, model: later });
  assert.equal(later.asked.length, 2);
});

test('the model rates only a shortlist, and a private feed’s ratings stay in its scope', async () => {
  const many = Array.from({ length: 60 }, (_, n) => item('Club', `Notice ${n}`, '', { scope: 'private-feed' }));
  const items = [...many, ...rules, ...sport, attack, budget, parrot, takeover, otters, final];
  const folder = scratchDir();
  const model = modelRating({});
  await leadsOf(
    items.map((each) => ({ ...each, scope: 'private-feed' })),
    { cache: new DiskCache(folder), model, minutes: 3 },
  );
  assert.ok(model.asked.includes(attack.title) && model.asked.length <= 20, model.asked.join());
  assert.deepEqual(await readdir(folder), ['private-feed']);
});

test('a press release that only the model sees through stays out, but the model alone removes no news', async () => {
  const release = item(
    'Trade Wire',
    'Kestrel expands its partnership with Dunmore Cloud',
    'The firms will deliver solutions.',
  );
  assert.deepEqual(await leadsOf([release]), [release]);
  const model = modelRating({ [release.title]: 'Advert', [attack.title]: 'Advert' });
  assert.deepEqual(await leadsOf([release, attack], { cache: new DiskCache(scratchDir()), model }), [attack]);
});
