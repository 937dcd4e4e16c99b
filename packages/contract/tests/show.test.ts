import assert from 'node:assert/strict';
import { test } from 'node:test';
import { exceededLimit, type ShowSettings, showSettingsSchema, timeZone } from '../src/index.ts';

const show: ShowSettings = {
  format: 'duo',
  hostVoice: 'af_bella',
  cohostVoice: 'am_fenrir',
  guestPool: [],
  lengthMin: 10,
  days: [1, 3, 5],
  deliveryTime: '07:00',
};

const faultyField = (change: object) => showSettingsSchema.safeParse({ ...show, ...change }).error?.issues[0]?.path[0];

test('a duo needs two different voices', () => {
  assert.equal(faultyField({}), undefined);
  assert.equal(faultyField({ cohostVoice: 'af_bella' }), 'cohostVoice');
  assert.equal(faultyField({ cohostVoice: null }), 'cohostVoice');
});

test('a guest pool has two voices or more, and not the host', () => {
  assert.equal(faultyField({ format: 'guest', guestPool: ['af_sarah', 'bm_george'] }), undefined);
  assert.equal(faultyField({ format: 'guest', guestPool: ['af_sarah'] }), 'guestPool');
  assert.equal(faultyField({ format: 'guest', guestPool: ['af_sarah', 'af_sarah'] }), 'guestPool');
  assert.equal(faultyField({ format: 'guest', guestPool: ['af_sarah', 'af_bella'] }), 'guestPool');
});

test('the free plan stops at ten minutes, three days and the default voices', () => {
  const cases: [Partial<ShowSettings>, string | undefined][] = [
    [{}, undefined],
    [{ lengthMin: 11 }, 'limit_length'],
    [{ days: [1, 2, 3, 4] }, 'limit_days'],
    [{ cohostVoice: 'af_heart' }, 'limit_voices'],
    [{ format: 'solo', cohostVoice: 'af_heart' }, undefined],
  ];
  for (const [change, code] of cases) {
    assert.equal(exceededLimit({ ...show, ...change }, 'free')?.code, code);
    assert.equal(exceededLimit({ ...show, ...change }, 'paid'), null);
  }
});

test('a time zone is a place, since an offset would miss clock changes', () => {
  assert.ok(timeZone.safeParse('Australia/Lord_Howe').success);
  assert.ok(!timeZone.safeParse('+05:00').success);
  assert.ok(!timeZone.safeParse('Mars/Olympus').success);
});
