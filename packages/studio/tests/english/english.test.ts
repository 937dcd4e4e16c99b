import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isEnglish, splitSentences, stem, termsOf, tokensOf } from '../../src/english/index.ts';

const SPLITS: Record<string, string[]> = {
  'a title': ['Capt. Lee met Sen. Ruiz on Jan. 5.', 'They spoke.'],
  'initials inside a sentence': ['The U.S. Senate met J. Okafor.'],
  'initials at its end': ['She flew to the U.S.', 'The trip was short.'],
  'a number after its label': ['He is ranked No. 3 in the world.'],
  'a quoted question': ['“Why now?” she asked.', 'Nobody knew.'],
  'a name that starts in lower case': ['Sales fell.', 'iPhones did best.'],
};
for (const [name, sentences] of Object.entries(SPLITS)) {
  test(`sentences are split rightly around ${name}`, () =>
    assert.deepEqual(splitSentences(sentences.join(' ')), sentences));
}

test('tokens know their place, part of speech and dictionary form', () => {
  const text = 'Ruiz didn’t say  why.';
  assert.deepEqual(
    tokensOf(text).map(({ start, end, lemma }) => `${text.slice(start, end)}/${lemma}`),
    ['Ruiz/ruiz', 'did/do', 'n’t/not', 'say/say', 'why/why', './.'],
  );
});

test('an endless word is passed over, and the rest is read', () => {
  assert.deepEqual([...termsOf(`Floods ${'A'.repeat(40_000)} ended`)], ['flood', 'end']);
});

test('forms of a word share a stem, and other words do not', () => {
  assert.equal(stem('Wildfires'), stem('wildfire'));
  assert.equal(stem('U.S.'), stem('US'));
  assert.equal(stem('café'), stem('cafe'));
  assert.notEqual(stem('plane'), stem('plan'));
});

test('Dutch is not taken for English, nor English with foreign names for something else', () => {
  assert.equal(isEnglish('De minister is het niet eens met de plannen van het kabinet'), false);
  assert.equal(isEnglish('Real Madrid beat Bayern München 2-1. A late goal by Vinícius decided the tie.'), true);
});
