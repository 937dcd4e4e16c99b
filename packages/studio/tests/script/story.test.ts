import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { splitSentences } from '../../src/script/check/index.ts';
import { writeStory } from '../../src/script/story/index.ts';
import { countWords } from '../../src/script/wording.ts';
import { item, sampleItems } from '../support/items.ts';
import { ferry, LEAD } from './support.ts';

const factsOf = (...items: Parameters<typeof writeStory>[0]['items']) => writeStory({ items }).facts;

test('every sample story is told in short sentences that rest on its own words', () => {
  for (const source of sampleItems()) {
    const facts = factsOf(source);
    assert.ok(facts.length >= 2, source.title);
    for (const { text, evidence } of facts) {
      assert.ok(source.text.includes(evidence) || source.title.includes(evidence), evidence);
      for (const sentence of splitSentences(text)) assert.ok(countWords(sentence) <= 35, sentence);
    }
  }
});

const CREDITED_LEAD =
  /^(Coast Radio reports that|According to Coast Radio,) the Port Ellis ferry will stop .* dredged\.$/;

test('a dateline is not read', () => {
  const [first] = factsOf({ ...ferry([]), text: `PORT ELLIS, March 8 (Reuters) - ${LEAD}` });
  assert.match(first?.text ?? '', CREDITED_LEAD);
});

test('the news comes before the scene that an article opens with', () => {
  const [first] = factsOf({
    ...ferry([]),
    text: `Gulls wheeled over the empty slipway at dawn.\n\n${LEAD}\n\nA smaller boat will carry foot passengers.`,
  });
  assert.match(first?.text ?? '', CREDITED_LEAD);
});

test('a summary that leans on its headline is told after it', () => {
  const facts = factsOf(
    item(
      'Coast Radio',
      'Marlin wins harbour dredging contract',
      'The firm beat three rivals with a promise to work through the night',
    ),
  );
  assert.deepEqual(
    facts.map(({ text }) => text),
    ['Marlin wins harbour dredging contract.', 'The firm beat three rivals with a promise to work through the night.'],
  );
});

const HEADLINES = [
  ['Marlin Dredging to build a dock in Port Ellis', 'Marlin Dredging is to build a dock in Port Ellis.'],
  ['Westmere Rangers to play in Port Ellis next season', 'Westmere Rangers are to play in Port Ellis next season.'],
  ['Norway recalls its ambassador over fishing row', 'Norway has recalled its ambassador over fishing row.'],
  [
    'Four arrested in Westmere over death of young farmer',
    'Four have been arrested in Westmere over the death of a young farmer.',
  ],
  ['Marlin closes its dock as trade falls away', 'Marlin closes its dock as trade falls away.'],
] as const;

test('a headline gets the verb of speech where that is sure', () => {
  for (const [title, spoken] of HEADLINES) {
    const [first] = factsOf(item('Coast Radio', title, '', { kind: 'shared' }));
    assert.equal(first?.text, spoken);
  }
});

test('an item with nothing that stands alone has no facts', () => {
  assert.deepEqual(factsOf(item('Coast Radio', 'What now?', 'This is why they did it.')), []);
});

test('a second outlet is credited for what it adds, and what it repeats is left out', () => {
  const second = item(
    'Harbor Courier',
    'Ferry to halt for dredging',
    'Dredging will halt the Port Ellis ferry for six weeks.\n\nMost island schools will move ferry pupils to online lessons until the harbour reopens in May.',
  );
  assert.deepEqual(
    factsOf(ferry([]), second)
      .slice(1)
      .map(({ text, item }) => [item, text]),
    [
      [
        1,
        'The Harbor Courier reports that most island schools will move ferry pupils to online lessons until the harbour reopens in May.',
      ],
    ],
  );
});

test('a newsletter’s topics are signposted and its sponsor is skipped', () => {
  const text = [
    'Harbour dredging starts in April',
    `${LEAD} Crews will lift 40,000 tonnes of silt from the main channel. A smaller boat will carry foot passengers to the island twice a day. Cars must wait until the middle of May.`,
    'Together with Brightsocks',
    'Brightsocks makes the warmest wool socks on the whole coast. Every pair comes with a lifetime promise against holes and fading. Thousands of sailors already wear them on deck in all weathers. New colours arrive in shops at the start of every single month.',
    'Library extends its opening hours',
    'Westmere library will open on Sundays for the first time in a decade. Volunteers raised enough money to pay two extra librarians for a year. Students had asked for a quiet place to revise before their exams. Evening hours during the week will stay as they are.',
  ].join('\n\n');
  const facts = factsOf(item('Tide Notes', 'Your Tuesday letter', text, { kind: 'mail' }));
  assert.deepEqual(
    facts.flatMap(({ signpost }) => signpost?.evidence ?? []),
    ['Harbour dredging starts in April', 'Library extends its opening hours'],
  );
  assert.doesNotMatch(JSON.stringify(facts), /socks/i);
});

test('any text gives a script whose evidence is in that text', () => {
  const piece = fc.constantFrom(
    ...LEAD.split(' '),
    'Ana Ruiz',
    'said',
    'he',
    ',',
    '.',
    '“',
    '”',
    '"',
    '(',
    ')',
    '—',
    ';',
    '\n\n',
    'yesterday',
    '$&',
    '[',
  );
  const prose = fc.array(piece, { maxLength: 80, size: 'max' }).map((pieces) => pieces.join(' '));
  fc.assert(
    fc.property(fc.oneof(prose, fc.string({ unit: 'binary' })), prose, (title, text) =>
      factsOf(item('Coast Radio', title, text)).every(
        ({ evidence }) => text.includes(evidence) || title.includes(evidence),
      ),
    ),
    { seed: 7, numRuns: 200 },
  );
});
