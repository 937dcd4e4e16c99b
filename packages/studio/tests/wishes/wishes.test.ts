import assert from 'node:assert/strict';
import { test } from 'node:test';
import { subjectsOf, wishesIn } from '../../src/wishes/index.ts';

const FEEDBACK = {
  'No more Iran, Epstein or Trump': 'mute Iran; mute Epstein; mute Trump',
  'Less sport please, and more climate change and AI.': 'less sport; more climate change; more AI',
  'I don’t want to hear about the royal family anymore': 'mute royal family',
  "I don't want to hear more about tariffs": 'mute tariffs',
  "Too much Elon Musk. I'd love more stories about space exploration!": 'less Elon Musk; more space exploration',
  'Stop covering the war in Ukraine': 'mute war in Ukraine',
  'Fewer crime stories': 'less crime',
  'Not enough local news': 'more local news',
  "I'm sick of Formula 1 and COVID-19": 'mute Formula 1; mute COVID-19',
  'more Lord of the Rings, less U.S. politics': 'more Lord of the Rings; less U.S. politics',
  'more gardening less boxing': 'more gardening; less boxing',
  "More women's football and tennis would be great": "more women's football; more tennis",
  'No sport, and Bella is too fast': 'mute sport',
  'More tennis. Actually, less Tennis.': 'less Tennis',
  'Speak more slowly and make the voices more natural': '',
  'Less banter, more pauses': '',
  "Please don't skip the weather": '',
  "I don't want less science": '',
  'I like it more than Spotify': '',
  'No, Tuesday was fine': '',
  'Great show, no complaints': '',
  'The ferry story was wrong': '',
};

for (const [feedback, expected] of Object.entries(FEEDBACK)) {
  test(`“${feedback}” offers ${expected || 'nothing'}`, () => {
    const offers = wishesIn(feedback).map(({ kind, subject }) => `${kind} ${subject}`);
    assert.equal(offers.join('; '), expected);
  });
}

test('a flood of subjects gives a few offers, each short enough to store', () => {
  const offers = wishesIn(
    `No more ${'Grand Duchy '.repeat(9)}, ${Array.from({ length: 99 }, (_, n) => `Team ${n}`).join(', ')}`,
  );
  assert.deepEqual(offers.at(0), { kind: 'mute', subject: 'Team 0' });
  assert.equal(offers.length, 8);
});

test("a story offers its headline's names whole, then its subject", () => {
  const text = 'Wildfires spread north of Los Angeles on Monday. The wildfires have closed two roads.';
  assert.deepEqual(subjectsOf('Thousands flee wildfires near Los Angeles', text).slice(0, 2), [
    'Los Angeles',
    'wildfires',
  ]);
});

test('a headline in title case is not taken for one long name', () => {
  const text = 'New tariffs on steel begin in May, Canada said. The tariffs follow a ruling.';
  assert.deepEqual(subjectsOf('Canada Raises Steel Tariffs Again', text), ['Canada', 'Tariffs', 'Steel']);
});
