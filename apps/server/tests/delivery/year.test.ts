import assert from 'node:assert/strict';
import { test } from 'node:test';
import { nextDeliveries } from '@daybrief/contract/schedule';
import * as fc from 'fast-check';
import { DAY, HOUR, MINUTE } from '../../src/clock.ts';
import { openContext } from '../../src/context.ts';
import { startDueRuns } from '../../src/scheduling/scheduler.ts';
import { Listener } from './support/listeners.ts';
import { type Edit, expectedDeliveries, type Outage } from './support/oracle.ts';
import { setUp } from './support/surroundings.ts';

const START = Date.parse('2027-01-01T00:00Z');
const END = Date.parse('2028-01-01T00:00Z');
const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

/** Each time is at midnight, or inside an hour that the zone skips or repeats. */
const AWKWARD_TIMES: [zone: string, time: string][] = [
  ['America/New_York', '02:30'],
  ['America/New_York', '01:30'],
  ['Europe/London', '01:00'],
  ['Australia/Lord_Howe', '02:15'],
  ['Australia/Lord_Howe', '01:45'],
  ['Asia/Kathmandu', '00:00'],
  ['America/Santiago', '00:00'],
  ['America/Santiago', '23:30'],
  ['Pacific/Kiritimati', '00:10'],
  ['Pacific/Pago_Pago', '23:59'],
  ['Pacific/Chatham', '03:00'],
  ['America/Nuuk', '23:30'],
  ['America/Havana', '00:30'],
  ['Africa/Cairo', '00:00'],
  ['Antarctica/Troll', '02:00'],
];

const minutes = (max: number) => fc.noBias(fc.integer({ min: 1, max })).map((count) => count * MINUTE);
const moment = minutes(364 * 1440).map((offset) => START + offset);
const anySchedule = fc.record({
  zone: fc.constantFrom(...AWKWARD_TIMES.map(([zone]) => zone)),
  time: fc.oneof(
    fc.constantFrom(...AWKWARD_TIMES.map(([, time]) => time)),
    minutes(1440).map((time) => new Date(time).toISOString().slice(11, 16)),
  ),
  days: fc.oneof(fc.constant(EVERY_DAY), fc.subarray(EVERY_DAY, { minLength: 1 })),
});

/** From minutes to days long, and none in the weeks when most clocks change. */
async function drawOutages(): Promise<Outage[]> {
  const drawn = await fc.sample(fc.tuple(moment, fc.oneof(minutes(90), minutes(20 * 60), minutes(4 * 1440))), {
    seed: 1,
    numRuns: 45,
  });
  const outages: Outage[] = [];
  for (const [from, length] of drawn.sort(([a], [b]) => a - b)) {
    const hidesClockChange = /-(03-1[0-4]|03-2[4-8]|11-0[3-7])T/.test(new Date(from).toISOString());
    if (!hidesClockChange && from > (outages.at(-1)?.to ?? 0) && from + length < END)
      outages.push({ from, to: from + length });
  }
  return outages;
}

/** Edits come in bursts, so that many fall on a day that has had its episode. One made in an outage lands as it ends. */
async function drawEdits(seed: number, outages: Outage[]): Promise<Edit[]> {
  const burst = fc.tuple(moment, fc.array(fc.tuple(minutes(1440), anySchedule), { minLength: 1, maxLength: 5 }));
  const edits = (await fc.sample(burst, { seed, numRuns: 40 }))
    .flatMap(([start, changes]) => changes.map(([delay, schedule]) => ({ at: start + delay, schedule })))
    .map((edit) => ({ ...edit, at: outages.find(({ from, to }) => from <= edit.at && edit.at < to)?.to ?? edit.at }));
  const oneAMoment = new Map(edits.filter(({ at }) => at < END).map((edit) => [edit.at, edit]));
  return [...oneAMoment.values()].sort((a, b) => a.at - b.at);
}

test('through a year of clock changes, edits and outages, each delivery starts once and when it should', async (t) => {
  const { config, tearDown } = await setUp();
  let now = START;
  const context = await openContext(config, { clock: { now: () => new Date(now) } });
  t.after(() => context.close().finally(tearDown));

  const outages = await drawOutages();
  const histories: Edit[][] = AWKWARD_TIMES.map(([zone, time]) => [
    { at: START, schedule: { zone, time, days: [0, 5, 6] } },
  ]);
  for (const seed of [2, 3, 4, 5]) {
    const first = { at: START, schedule: { zone: 'UTC', time: '07:00', days: EVERY_DAY } };
    histories.push([first, ...(await drawEdits(seed, outages))]);
  }
  const crowd = [];
  for (const edits of histories) {
    const listener = await Listener.add(context, { paid: true });
    crowd.push({ listener, edits, expected: expectedDeliveries(edits, outages, END) });
  }

  // Half a million turns would take too long. These are the ones in which something should happen, and one a day besides.
  const turns = new Set([
    ...crowd.flatMap(({ expected }) => expected.map(({ startsAt }) => startsAt)),
    ...crowd.flatMap(({ edits }) => edits.map(({ at }) => at)),
    ...outages.flatMap(({ from, to }) => [from - MINUTE, to]),
    ...Array.from({ length: 365 }, (_, day) => START + day * DAY + (day % 24) * HOUR),
  ]);
  for (now of [...turns].sort((a, b) => a - b)) {
    if (outages.some(({ from, to }) => from <= now && now < to)) continue;
    for (const { listener, edits } of crowd) {
      const schedule = edits.find(({ at }) => at === now)?.schedule;
      if (schedule) await listener.edit({ deliveryTime: schedule.time, days: [...schedule.days] }, schedule.zone);
    }
    await (config.databaseUrl ? Promise.all([startDueRuns(context), startDueRuns(context)]) : startDueRuns(context));
  }

  for (const { listener, expected } of crowd) {
    const made = (await listener.episodes()).map(({ localDate, scheduledFor, createdAt }) => {
      return { date: localDate, at: scheduledFor.getTime(), startsAt: createdAt.getTime() };
    });
    assert.deepEqual(
      made,
      expected.toSorted((a, b) => a.at - b.at),
    );
  }
  const all = crowd.flatMap(({ expected }) => expected);
  assert.ok(all.length > 3000);
  assert.ok(all.filter(({ at, startsAt }) => startsAt > at).length > 30, 'the outages made too few deliveries late');
});

test('the rule that the app and the command line show gives the same times', () => {
  for (const [zone, time] of AWKWARD_TIMES) {
    const schedule = { zone, time, days: EVERY_DAY };
    const expected = expectedDeliveries([{ at: START, schedule }], [], END).map(({ at }) => new Date(at));
    assert.deepEqual(nextDeliveries(schedule, new Date(START), expected.length), expected);
  }
});
