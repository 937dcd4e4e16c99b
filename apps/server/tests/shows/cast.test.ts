import assert from 'node:assert/strict';
import { test } from 'node:test';
import { exceededLimit, showSettingsSchema, VOICE_IDS, VOICES, type VoiceId, voicesOnAir } from '@daybrief/contract';
import * as fc from 'fast-check';
import { freeShow } from '../../src/lapsing/lapse.ts';
import { castOf, isPremium, withDefaultVoices } from '../../src/shows/cast.ts';

const runs = { seed: 7, numRuns: 2000 };
const voice = fc.constantFrom(...VOICE_IDS);
const anyShow = fc
  .record({
    format: fc.constantFrom('solo', 'duo', 'guest'),
    hostVoice: voice,
    cohostVoice: fc.option(voice),
    guestPool: fc.shuffledSubarray([...VOICE_IDS]),
    lengthMin: fc.integer({ min: 3, max: 20 }),
    days: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
    deliveryTime: fc.constant('07:00'),
  })
  .filter((show) => showSettingsSchema.safeParse(show).success);

test('any show clamped to the free plan is valid, within its limits, and keeps the day of the run', async () => {
  await fc.assert(
    fc.property(anyShow, fc.nat(), (show, pick) => {
      const today = show.days[pick % show.days.length] ?? 0;
      const clamped = showSettingsSchema.parse(freeShow(show, today));
      assert.equal(exceededLimit(clamped, 'free'), null);
      assert.equal(clamped.days.length, Math.min(3, show.days.length));
      assert.ok(clamped.days.includes(today) && clamped.days.every((day) => show.days.includes(day)));
    }),
    runs,
  );
});

test('a host or second host with a default voice keeps it', async () => {
  await fc.assert(
    fc.property(anyShow, (show) => {
      fc.pre(show.format !== 'guest');
      const after = voicesOnAir(withDefaultVoices(show));
      for (const [role, before] of voicesOnAir(show).entries()) {
        if (VOICES[before].tier === 'default') assert.equal(after[role], before);
      }
    }),
    runs,
  );
});

test('the guest is never the host or the last guest, as premium voices come and go', async () => {
  const guestShow = anyShow.filter((show) => show.format === 'guest');
  await fc.assert(
    fc.property(guestShow, fc.array(fc.boolean(), { minLength: 8 }), (show, premiumDays) => {
      let last: VoiceId | null = null;
      for (const isAllowed of premiumDays) {
        const cast = castOf(isAllowed ? show : withDefaultVoices(show), '2027-01-04', last);
        assert.ok(cast.partner && cast.partner !== cast.host && cast.partner !== last);
        assert.ok(isAllowed || !isPremium(cast));
        last = cast.partner;
      }
    }),
    { ...runs, numRuns: 300 },
  );
});
