import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inflateSync } from 'node:zlib';
import { VOICE_IDS, WEEKDAY_COLORS } from '@daybrief/contract';
import id3 from 'node-id3';
import { remake } from '../../src/episode/remake.ts';
import { coverArt, layOut, voiceSample } from '../../src/mix/index.ts';
import { FRAME_BYTES, SAMPLE_RATE } from '../../src/mp3/index.ts';
import type { Line } from '../../src/types.ts';
import { between, decode, loudnessOf, openTestSpeech, peakOf, recordShow, segmentOf } from '../support/audio.ts';

const BYTES_A_SECOND = 8000;

const opening = segmentOf('opening', ['Good morning.', 'Here is the news.'], VOICE_IDS);
const story = segmentOf(
  'story',
  ['Harbour news', 'The ferry is running again.', 'Since when?', 'It sailed on Monday.', 'Fares stay the same.'],
  VOICE_IDS.slice(2),
);
const close = segmentOf('close', ['Thanks for listening.'], VOICE_IDS.slice(7));

const speech = openTestSpeech();
const { audio, layout, clips } = await recordShow(speech, [opening, story, close]);
const long = await recordShow(speech, [opening, ...Array.from({ length: 150 }, () => story), close]);
const lines = [opening, story, close].flatMap((segment) => segment.lines);
const remade = await remake(speech, {
  title: 'Morning',
  date: '2027-03-04',
  showNotes: [],
  chapters: layout.chapters,
  lines: layout.lines.map((times, index) => ({ ...(lines[index] as Line), ...times, note: null, evidence: null })),
  dueAt: new Date(),
  scope: 'listener-1',
});
await speech.close();
const samples = await decode(audio);

const withoutTags = (mp3: Uint8Array) => id3.removeTagsFromBuffer(Buffer.from(mp3)) as Buffer;

test('an episode is at −16 LUFS, every voice is at one level, and nothing clips', () => {
  assert.ok(Math.abs(loudnessOf(samples) + 16) <= 1, `${loudnessOf(samples)} LUFS`);
  const levels = layout.lines.map(({ startSec, endSec }) => loudnessOf(between(samples, startSec, endSec)));
  assert.ok(Math.max(...levels) - Math.min(...levels) < 1.5, levels.join(' '));
  assert.ok(peakOf(samples) < 0.95);
});

test('the stated duration is the file’s', () => {
  assert.ok(Math.abs(samples.length / SAMPLE_RATE - layout.durationSec) < 0.05);
  assert.equal(withoutTags(long.audio).length, Math.round(long.layout.durationSec * BYTES_A_SECOND));
});

test('an episode that is made again from its transcript sounds the same at every moment', () => {
  assert.ok(withoutTags(remade).equals(withoutTags(audio)));
});

test('every frame has the same rate, so a time is a byte offset', () => {
  const frames = withoutTags(audio);
  for (let at = 0; at < frames.length; at += FRAME_BYTES) assert.equal(frames.toString('hex', at, at + 3), 'fff384');
});

test('seeking to 4:00 in a 20-minute episode plays the words of 4:00', async () => {
  assert.ok(long.layout.durationSec > 1200);
  const index = long.layout.lines.findIndex(({ startSec }) => startSec >= 240);
  const [line, clip] = [long.layout.lines[index], long.clips[index]];
  assert.ok(line && clip);
  const [start, end] = [line.startSec, line.endSec].map((seconds) => Math.round(seconds * BYTES_A_SECOND));
  assert.deepEqual(await decode(withoutTags(long.audio).subarray(start, end)), await decode(clip.frames));
});

test('joining leaves each clip sounding as it does alone', async () => {
  for (const [index, { startSec, endSec }] of layout.lines.entries()) {
    const alone = await decode(clips[index]?.frames ?? new Uint8Array());
    const joined = between(samples, startSec, endSec);
    assert.ok(peakOf(alone.map((sample, at) => sample - (joined[at] ?? 0))) < 0.001);
  }
});

test('a heading is followed by a pause', () => {
  const [heading, sentence] = layout.lines.slice(opening.lines.length);
  assert.ok(heading && sentence && sentence.startSec - heading.endSec > 0.3);
  assert.ok(peakOf(between(samples, heading.endSec, sentence.startSec)) < 0.01);
});

test('the show and each story open with a sting that is quieter than the voices', () => {
  for (const { startSec } of layout.chapters.slice(0, 2)) {
    const level = loudnessOf(between(samples, startSec, startSec + 0.8));
    assert.ok(level > -32 && level < -17, `${level} LUFS`);
  }
});

test('the tags hold the title, notes, cover and chapters that cover the whole episode', async () => {
  const tags = id3.read(Buffer.from(audio));
  assert.equal(tags.title, 'Señor Ruiz’s morning');
  assert.equal(tags.comment?.text, 'Café reopens (Harbor Courier)\nhttps://example.com/cafe');
  assert.deepEqual(typeof tags.image === 'object' && tags.image.imageBuffer, await coverArt('2027-03-04'));
  const marks = [0, ...layout.chapters.map(({ endSec }) => Math.round(endSec * 1000))];
  assert.deepEqual(
    tags.chapter?.map((chapter) => [chapter.tags?.title, chapter.startTimeMs, chapter.endTimeMs]),
    [opening, story, close].map(({ title }, index) => [title, marks[index], marks[index + 1]]),
  );
  assert.equal(layout.chapters.at(-1)?.endSec, layout.durationSec);
});

test('a change of speaker waits longer than a new sentence, and a new story longer still', () => {
  const [sentence = 0, turn = 0, newStory = 0] = (['sentence', 'turn', 'story'] as const).map(
    (gap) => layOut([{ ...opening, lines: opening.lines.map((line) => ({ ...line, gap })) }], () => 1).durationSec,
  );
  assert.ok(sentence < turn && turn < newStory);
});

test('a cover is a 1400-pixel RGB square in its weekday’s colour', async () => {
  const png = Buffer.from(await coverArt('2027-03-04'));
  assert.deepEqual([png.readUInt32BE(16), png.readUInt32BE(20), png[25]], [1400, 1400, 2]);
  const rows = inflateSync(png.subarray(png.indexOf('IDAT') + 4));
  assert.equal(`#${rows.toString('hex', 1, 4).toUpperCase()}`, WEEKDAY_COLORS[4]);
  assert.notDeepEqual(await coverArt('2027-03-11'), png);
  await assert.rejects(coverArt('soon'), /not a date/);
});

test('every voice has a preview of about five seconds', async () => {
  for (const voice of VOICE_IDS) {
    const seconds = (await decode(await voiceSample(voice))).length / SAMPLE_RATE;
    assert.ok(seconds > 4 && seconds < 6, `${voice}: ${seconds} s`);
  }
});
