import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { phonemesOf } from '../../src/speech/voice/phonemes.ts';
import { MAX_SYMBOLS, splitPhonemes } from '../../src/speech/voice/split.ts';
import { symbolIdsOf } from '../../src/speech/voice/symbols.ts';

test('each accent is spelt in the alphabet that the model learnt', async () => {
  assert.equal(await phonemesOf('Go, my choice?', false), 'ɡˈO, mI ʧˈYs?');
  assert.equal(await phonemesOf('Go, my choice?', true), 'ɡˈQ, mI ʧˈYs?');
});

test('no sound of English is lost for want of a token', async () => {
  const text =
    'The beige button by the loch was little joy: her careful young tourist measured thirty pure chairs, how odd!';
  for (const british of [false, true]) {
    const phonemes = await phonemesOf(text, british);
    assert.equal(symbolIdsOf(phonemes).length, phonemes.length, phonemes);
  }
});

test('a heading ends like a sentence, an aside is set off, and initials are no sentences', async () => {
  assert.match(await phonemesOf('Markets today', false), /\.$/);
  assert.match(await phonemesOf('"Rates (again) fell"', false), /^\S+, \S+, \S+\.$/);
  assert.match(await phonemesOf('The F.A.A agreed.', false), /^[^.]+\.$/);
});

const HETERONYMS = {
  'Libraries close as the snow falls.': 'klˈOz',
  'The yard will close two docks.': 'klˈOz',
  'Sources close to the talks agree.': 'klˈOs',
  'Skippers use the chart daily.': 'jˈuz',
  'Water use fell.': 'jˈus',
  'Ports across the state record the tides.': 'ɹəkˈɔɹd',
  'It was broadcast live on Monday.': 'lˈIv',
  'The mayor lives near the river.': 'lˈɪvz',
  'It was the first of many live events.': 'lˈIv',
  'Volkswagen estimates that sales will rise.': 'ˈɛstəmˌAts',
  'They left at the close of play.': 'klˈOz',
  'She was content with it.': 'kəntˈɛnt',
  'She is a content creator.': 'kˈɑntɛnt',
  'The clerk read the verdict.': 'ɹˈɛd',
  'You can read it online.': 'ɹˈid',
  'He has a gunshot wound.': 'wˈund',
  'The firm wound down its fund.': 'wˈWnd',
  'They found lead paint.': 'lˈɛd',
  'Berg took the lead in the race.': 'lˈid',
  'She quit in a bitter row.': 'ɹˈW',
  'It won three in a row with ease.': 'ɹˈO',
  'He took a bow.': 'bˈW',
  'It raised Series A money.': ' ˈA ',
  'The object is a record-breaking import.': 'ðɪ ˈɑbʤəkt',
};
for (const [sentence, sound] of Object.entries(HETERONYMS)) {
  test(`"${sentence}" has ${sound}`, async () => assert.match(await phonemesOf(sentence, false), new RegExp(sound)));
}

test('a line with no words has nothing to say', async () => {
  assert.deepEqual(splitPhonemes(await phonemesOf(' … !', false)), []);
});

test('a long sentence is cut at a comma near its middle', () => {
  const clause = 'wʌn tu θɹi '.repeat(15).trim();
  assert.deepEqual(splitPhonemes(`${clause}, ${clause} fɔɹ.`), [`${clause},`, `${clause} fɔɹ.`]);
});

test('splitting keeps every sound, in pieces that the model says whole', async () => {
  const words = fc.array(fc.constantFrom('wʌn', 'tu,', 'ænd', 'θɹi.', 'ə'.repeat(300)), {
    maxLength: 200,
    size: 'max',
  });
  await fc.assert(
    fc.property(words, (chosen) => {
      const pieces = splitPhonemes(chosen.join(' '));
      assert.ok(pieces.every((piece) => piece.length > 0 && piece.length <= MAX_SYMBOLS));
      assert.equal(pieces.join('').replaceAll(' ', ''), chosen.join(''));
    }),
    { seed: 1, numRuns: 50 },
  );
});
