import assert from 'node:assert/strict';
import { test } from 'node:test';
import { exceededLimit, FIRST_SHOW, type ShowSettings, showFormatSchema, VOICE_IDS } from '@daybrief/contract';
import * as fc from 'fast-check';
import { isVoiceLocked, problemsOf, withDayToggled, withFormat, withHost } from '../src/show/draft.ts';
import { describeDays } from '../src/show/wording.ts';

type Edit = (show: ShowSettings) => ShowSettings;

test('no run of format and host changes leaves a free listener with a show that the server would refuse', async () => {
  const edits: Edit[] = [
    ...showFormatSchema.options.map(
      (format): Edit =>
        (show) =>
          withFormat(show, format),
    ),
    ...VOICE_IDS.filter((voice) => !isVoiceLocked(voice, 'free')).map(
      (voice): Edit =>
        (show) =>
          withHost(show, voice),
    ),
  ];
  const staysValid = fc.property(fc.array(fc.constantFrom(...edits)), (run) => {
    const show = run.reduce((current, edit) => edit(current), FIRST_SHOW);
    assert.deepEqual(problemsOf(show), {});
    assert.equal(exceededLimit(show, 'free'), null);
  });
  await fc.assert(staysValid, { seed: 1, numRuns: 500 });
});

test('making the second host the host swaps the two', () => {
  const { hostVoice, cohostVoice } = withHost(FIRST_SHOW, 'am_fenrir');
  assert.deepEqual([hostVoice, cohostVoice], ['am_fenrir', 'af_bella']);
});

test('a listener whose plan lapsed can drop days but not add one', () => {
  const show = { ...FIRST_SHOW, days: [1, 2, 3, 4, 5] };
  assert.deepEqual(withDayToggled(show, 2, 'free')?.days, [1, 3, 4, 5]);
  assert.equal(withDayToggled(show, 0, 'free'), null);
});

test('days are named from Monday', () => {
  assert.deepEqual(
    [
      [0, 6, 1],
      [1, 2, 3, 4, 5],
    ].map(describeDays),
    ['Mon, Sat, Sun', 'Weekdays'],
  );
});
