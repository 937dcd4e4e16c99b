import assert from 'node:assert/strict';
import { test } from 'node:test';
import { loadEstimator } from '../../src/rundown/estimate.ts';
import { type NotNewsReason, type SoftReason, whyNotNews, whySoft } from '../../src/rundown/newsworthy.ts';
import { gistOf } from '../../src/rundown/subject.ts';
import { type Item, PUBLIC_SCOPE } from '../../src/types.ts';
import { item } from '../support/items.ts';
import { embedder, leadsOf } from './support.ts';

const estimate = await loadEstimator(embedder);
const titled = (title: string, text = '', more?: Partial<Item>) => item('Harbor Courier', title, text, more);

/** Each is caught by its own rule and no other, so it gets through without that rule. */
const NOT_NEWS: Record<NotNewsReason, Item> = {
  section: titled('A harbor transformed', '', { url: 'https://courier.example/press-releases/harbor' }),
  label: titled('Budget day – live'),
  paidFor: titled('A harbor transformed', 'This post is sponsored by Dunmore Ferries.'),
  pressWire: titled(
    'Dunmore Ferries adds a ship',
    'PORT ANSEL, March 9 /PRNewswire/ -- Dunmore Ferries has a new ship.',
  ),
  selfPromotion: item('Kestrel', 'Kestrel names Ana Ruiz chief strategy officer', 'She will lead marketing.'),
  announcement: titled('Meet our new president', 'We are thrilled to have Ana Ruiz join the company.'),
  shopping: titled('The ferry company’s holiday gift guide for sailors'),
  boast: titled('Veltro unveils analytics suite', 'Veltro, a leading provider of analytics, has a new suite.'),
  price: titled('AirPods Pro are $50 off at Amazon right now', 'The earbuds have dropped to $199.'),
  likeTheExamples: titled('Join our free webinar on data security'),
  game: titled('Cryptic crossword No 412'),
  pointer: titled('The harbor festival in pictures'),
};
for (const [reason, example] of Object.entries(NOT_NEWS)) {
  test(`"${example.title}" is left out: ${reason}`, async () => {
    assert.deepEqual(whyNotNews(example, estimate(await embedder.embed(gistOf(example), PUBLIC_SCOPE))), [reason]);
    assert.deepEqual(await leadsOf([example]), []);
  });
}

const SOFT: Record<SoftReason, Item> = {
  section: titled('The toll must go', '', { url: 'https://courier.example/opinion/toll' }),
  label: titled('Column: The toll must go'),
  explainer: titled('Why the toll went up'),
  personal: titled('The toll ruined my commute'),
  service: titled('Ten ways to avoid the toll'),
};
test('features and opinion are known, each by one rule', () => {
  for (const [reason, example] of Object.entries(SOFT)) assert.deepEqual(whySoft(example), [reason]);
  assert.deepEqual(whySoft(titled('Council raises the toll')), []);
});

test('news that sounds like an advertisement, a game or a live page is kept', async () => {
  for (const news of [
    titled('Ministers sign trade deals with Chile'),
    titled('Police quiz two men over museum theft'),
    titled('Where the last wild camels live'),
    titled('Volunteers save 40 whales'),
    titled('Amazon sued over fake Prime Day discounts', 'A lawsuit says prices were inflated.'),
    titled('Intel names new chief executive', 'The chipmaker announced today that he will take over in May.'),
    titled('Kestrel appoints chief marketing officer | Harbor Courier'),
  ])
    assert.deepEqual(await leadsOf([news]), [news], news.title);
});

test('other languages are left out', async () => {
  const others = [
    titled('Сильный снегопад в городе', 'Снег шёл всю ночь, и многие дороги закрыты.'),
    titled(
      'Stad bouwt nieuwe brug',
      'De stad wil volgend jaar een nieuwe brug bouwen, omdat de oude niet meer veilig is.',
    ),
  ];
  assert.deepEqual(await leadsOf(others), []);
});
