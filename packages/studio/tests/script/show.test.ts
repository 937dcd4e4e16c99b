import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { countWords } from '../../src/english/index.ts';
import type { Telling } from '../../src/script/index.ts';
import { type Line, PUBLIC_SCOPE } from '../../src/types.ts';
import { hoursAgo, item, sampleItems } from '../support/items.ts';
import { DUO, ferry, GUEST, LEAD, linesOf, SOLO, showOf, tellingOf, wordsOf } from './support.ts';

const samples = await Promise.all(sampleItems().map(tellingOf));
const story = await tellingOf(ferry([]));
const count = (lines: Line[]) => countWords(lines.map(({ text }) => text).join(' '));
const titled = (title: string, more: Partial<Telling> = {}): Telling => ({
  ...story,
  item: { ...story.item, id: title },
  outline: { ...story.outline, title },
  ...more,
});

test('in any duo both voices carry the show, and no link is repeated', () => {
  const plans = fc.record({
    stories: fc.shuffledSubarray(samples, { minLength: 2 }),
    depth: fc.integer({ min: 1, max: 9 }),
    day: fc.integer({ min: 0, max: 4 }),
  });
  fc.assert(
    fc.property(plans, ({ stories, depth, day }) => {
      const tellings = stories.map((telling) => ({ ...telling, depth: Math.min(depth, telling.depth) }));
      const lines = linesOf(showOf(tellings, { airsAt: hoursAgo(-24 * day) }));
      const links = lines.filter(({ source }) => !source).map(({ text }) => text);
      assert.equal(new Set(links).size, links.length);
      assert.ok(count(lines.filter(({ voice }) => voice === DUO.partner)) / count(lines) >= 0.3);
    }),
    { seed: 7, numRuns: 100 },
  );
});

test('forty stories from one outlet are each credited, and no link is repeated', () => {
  const stories = showOf(
    Array.from({ length: 40 }, (_, index) => titled(`Part ${index}`)),
    { cast: SOLO },
  ).segments.slice(1, -1);
  const links = stories.flatMap(({ lines }) => lines.filter(({ source }) => !source).map(({ text }) => text));
  assert.equal(new Set(links).size, links.length);
  for (const { lines } of stories) assert.equal(lines.filter(({ text }) => text.includes('Coast Radio')).length, 1);
});

test('the opening has the listener’s own hour and date', () => {
  const words = wordsOf(showOf(samples, { timeZone: 'America/Los_Angeles', airsAt: new Date('2027-03-09T03:00Z') }));
  assert.match(words, /Good evening/);
  assert.match(words, /Monday, March 8th/);
});

test('the title is made of whole headlines, cut only at a clause that adds to them', () => {
  const titleOf = (...titles: string[]) => showOf(titles.map((title) => titled(title))).title;
  const [short, long] = ['Port Ellis ferry stops', 'Port Ellis ferry will stop running for six weeks in the spring'];
  assert.equal(titleOf(short, 'Port Ellis harbour is dredged'), `${short} · Port Ellis harbour is dredged`);
  assert.equal(titleOf(`${long} as the harbour is dredged`, long), `${long}, and more`);
  assert.equal(titleOf(`${long} after dredging, mayor says`), `${long} after dredging, mayor says`);
});

test('the links change from day to day, and the news keeps its voices', () => {
  const [today, tomorrow] = [0, -24].map((hours) => linesOf(showOf(samples, { airsAt: hoursAgo(hours) }))) as [
    Line[],
    Line[],
  ];
  const news = (lines: Line[]) => lines.filter(({ source }) => source).map(({ voice }) => voice);
  assert.notDeepEqual(
    today.slice(3).map(({ text }) => text),
    tomorrow.slice(3).map(({ text }) => text),
  );
  assert.deepEqual(news(today), news(tomorrow));
});

test('a question is asked by the other voice just before its answer, and not in a solo show', () => {
  const question = 'How will people get across?';
  const asked = { ...story, facts: story.facts.map((fact, index) => (index === 1 ? { ...fact, question } : fact)) };
  for (const cast of [DUO, GUEST]) {
    const lines = linesOf(showOf([asked], { cast }));
    const at = lines.findIndex(({ text }) => text === question);
    assert.equal(lines[at + 1]?.text, story.facts[1]?.text);
    assert.notEqual(lines[at]?.voice, lines[at + 1]?.voice);
    if (cast === GUEST) assert.equal(lines[at + 1]?.voice, GUEST.partner);
  }
  assert.doesNotMatch(wordsOf(showOf([asked], { cast: SOLO })), /\?/);
});

test('banter follows a light story, but not one with harm in it or just before one', () => {
  const remark = "I'd love a ride on that ferry.";
  const light = titled('Light', { remark });
  const grave = { ...light, outline: { ...light.outline, mood: 'grave' as const } };
  assert.ok(wordsOf(showOf([light])).includes(remark));
  assert.ok(!wordsOf(showOf([grave])).includes(remark));
  assert.ok(!wordsOf(showOf([light, grave])).includes(remark));
});

test('a guest is introduced, tells news and is thanked', () => {
  const show = showOf(samples.slice(0, 3), { cast: GUEST });
  assert.match(wordsOf({ ...show, segments: show.segments.slice(0, 1) }), /guest/);
  for (const { lines } of show.segments.slice(1, -1))
    assert.ok(lines.some(({ voice, source }) => source && voice === GUEST.partner));
  assert.match(wordsOf({ ...show, segments: show.segments.slice(-1) }), /[Tt]hank.*George|George.*thank/);
});

test('teasers make a round-up, each one line that names its outlet', async () => {
  const briefs = await Promise.all(
    ['Wire', 'Ledger'].map((outlet) => tellingOf(item(outlet, 'Port Ellis ferry to stop', LEAD))),
  );
  const [first, second] = showOf([story, ...briefs]).segments.slice(2, -1);
  assert.match(first?.lines[0]?.text ?? '', /in brief/);
  assert.deepEqual(
    second?.lines.map(({ text }) => text),
    [`From Ledger: ${LEAD}`],
  );
});

test('an outcome is introduced as an update', () => {
  assert.match(wordsOf(showOf([{ ...story, isUpdate: true }])), /update|been following|earlier story/);
});

test('a short show says why, and a quiet one says that its stories are old', () => {
  assert.match(wordsOf(showOf([story], { kind: 'short' })), /short/);
  assert.match(wordsOf(showOf([story], { kind: 'quiet' })), /past week/);
});

test('a shared article is introduced as such, and nothing about it is public', async () => {
  const [segment] = showOf([await tellingOf(ferry([], { kind: 'shared', scope: 'listener' }))]).segments.slice(1);
  assert.match(segment?.lines[0]?.text ?? '', /you (shared|sent)/);
  assert.ok(segment?.lines.every(({ scope }) => scope !== PUBLIC_SCOPE));
});
