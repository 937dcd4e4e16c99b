import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { recordReading } from '../../src/in-full/index.ts';
import { decode, openTestSpeech } from '../support/audio.ts';
import { item, NOW } from '../support/items.ts';

const speech = openTestSpeech();
after(() => speech.close());

const TITLE = 'Keepers return';
const read = (text: string, maxMinutes = 10) =>
  recordReading(speech, {
    item: item('The Courier', TITLE, text),
    voice: 'af_bella',
    maxMinutes,
    date: '2027-03-09',
    dueAt: NOW,
  });

test('the piece is read word for word, after its source and title', async () => {
  const reading = await read(`${TITLE}\n\nDr. Lee moves in on May 5. She has a boat.\n\nThe lamp is new.`);
  assert.ok('script' in reading);
  assert.deepEqual(
    reading.script.lines.map(({ text, note }) => [text, note]),
    [
      ['From The Courier.', null],
      [TITLE, null],
      ['Dr. Lee moves in on May 5.', 0],
      ['She has a boat.', 0],
      ['The lamp is new.', 0],
      ['That is the end of the piece.', null],
    ],
  );
  assert.deepEqual(reading.script.showNotes, [{ title: TITLE, url: null, sourceTitle: 'The Courier' }]);
});

test('a long piece fills the limit without passing it, and says that it stopped', async () => {
  const reading = await read('The lamp is new. '.repeat(5000), 3);
  assert.ok('script' in reading);
  const heardSec = (await decode(reading.audio)).length / 24_000;
  assert.ok(heardSec > 175 && heardSec <= 180, `${heardSec} s`);
  assert.equal(reading.script.lines.at(-1)?.text, 'The piece goes on, but a reading stops at 3 minutes.');
});

test('an empty piece, and one in another language, are refused with the cause', async () => {
  assert.deepEqual(await read(TITLE), { refusal: 'It has no text to read.' });
  const spanish = 'Dos fareros se mudarán en mayo al faro de la isla, cuarenta años después de que se fuera el último.';
  assert.match(JSON.stringify(await read(spanish)), /not in English/);
});
