import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deliveriesAfter, localDate, nextDeliveries, weekOf } from '../src/schedule.ts';

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

function next(zone: string, time: string, from: string, count: number, days = EVERY_DAY): string[] {
  return nextDeliveries({ zone, time, days }, new Date(from), count).map((at) => at.toISOString().slice(0, 16));
}

test('07:00 in New York stays 07:00 across the spring change', () => {
  assert.deepEqual(next('America/New_York', '07:00', '2027-03-13T00:00Z', 2), ['2027-03-13T12:00', '2027-03-14T11:00']);
});

test('a time that does not exist moves forward by the gap', () => {
  assert.deepEqual(next('America/New_York', '02:30', '2027-03-14T00:00Z', 2), ['2027-03-14T07:30', '2027-03-15T06:30']);
  assert.deepEqual(next('Australia/Lord_Howe', '02:15', '2027-10-02T00:00Z', 1), ['2027-10-02T15:45']);
});

test('a time that occurs twice means the first, and only the first', () => {
  assert.deepEqual(next('America/New_York', '01:30', '2027-11-07T00:00Z', 2), ['2027-11-07T05:30', '2027-11-08T06:30']);
  assert.deepEqual(next('America/New_York', '01:30', '2027-11-07T05:45Z', 1), ['2027-11-08T06:30']);
});

test('a delivery that a gap moves past midnight still belongs to its chosen day', () => {
  const saturdayNight = { zone: 'America/Nuuk', time: '23:30', days: [6] };
  const [first] = deliveriesAfter(saturdayNight, new Date('2027-03-28T01:10Z'));
  assert.deepEqual(first, { at: new Date('2027-03-28T01:30Z'), date: '2027-03-27' });
});

test('a date that a zone skipped gives no second delivery at the same moment', () => {
  assert.deepEqual(next('Pacific/Apia', '07:00', '2011-12-30T00:00Z', 2), ['2011-12-30T17:00', '2011-12-31T17:00']);
});

test("days are the listener's own, and 0 is Sunday", () => {
  assert.deepEqual(next('Pacific/Kiritimati', '00:00', '2027-01-01T00:00Z', 1, [0]), ['2027-01-02T10:00']);
  assert.equal(localDate('Pacific/Kiritimati', new Date('2027-01-02T10:00Z')), '2027-01-03');
});

test('a delivery at this very moment is not the next one', () => {
  assert.deepEqual(next('UTC', '07:00', '2027-01-04T07:00Z', 1, [1]), ['2027-01-11T07:00']);
});

test('a schedule without a real day has no deliveries', () => {
  assert.deepEqual(next('UTC', '07:00', '2027-01-04T07:00Z', 1, []), []);
  assert.deepEqual(next('UTC', '07:00', '2027-01-04T07:00Z', 1, [7]), []);
});

test('a week runs from Monday to Sunday', () => {
  assert.deepEqual(weekOf('2027-01-03'), { first: '2026-12-28', last: '2027-01-03' });
  assert.deepEqual(weekOf('2027-01-04'), { first: '2027-01-04', last: '2027-01-10' });
});
