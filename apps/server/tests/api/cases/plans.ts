import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { ShowSettings } from '@daybrief/contract';
import { buildApp } from '../../../src/routes/app.ts';
import { SHOW, type TestClock, type TestServer } from '../../support/index.ts';

const PAID_ONLY: Record<string, Partial<ShowSettings>> = {
  limit_length: { lengthMin: 11 },
  limit_days: { days: [1, 2, 3, 4] },
  limit_voices: { hostVoice: 'af_heart' },
};

export function plans({ context, signIn }: TestServer, clock: TestClock): void {
  test('saving settings ends onboarding and sets the next delivery, which follows the zone', async () => {
    const { api } = await signIn({ timezone: 'America/New_York' });
    assert.equal(await api.getShowSettings(), null);
    await api.saveShowSettings({ body: SHOW });
    assert.deepEqual(await api.getShowSettings(), SHOW);

    const { onboarded, nextDeliveryAt } = await api.getAccount();
    assert.deepEqual([onboarded, nextDeliveryAt], [true, '2027-03-03T12:00:00.000Z']);
    const moved = await api.updateAccount({ body: { timezone: 'Asia/Tokyo' } });
    assert.equal(moved.nextDeliveryAt, '2027-03-02T22:00:00.000Z');
  });

  for (const [code, change] of Object.entries(PAID_ONLY)) {
    test(`${code} refuses a free listener and is lifted by a purchase`, async () => {
      const { api } = await signIn({ show: {} });
      const body = { ...SHOW, ...change };
      await assert.rejects(api.saveShowSettings({ body }), { status: 403, code });
      assert.deepEqual(await api.getShowSettings(), SHOW);
      await api.recordPurchase({ body: { productId: 'daybrief.monthly' } });
      assert.deepEqual(await api.saveShowSettings({ body }), body);
    });
  }

  test('a plan renews until it is cancelled, and then runs to the end of its period', async () => {
    clock.set('2027-01-31T10:00:00Z');
    const { api } = await signIn({ paid: true });
    const standing = async () => {
      const [{ expiresAt, active, renews } = assert.fail()] = await api.listEntitlements();
      return [expiresAt.slice(0, 10), active, renews, (await api.getAccount()).plan];
    };
    assert.deepEqual(await standing(), ['2027-02-28', true, true, 'paid']);
    clock.set('2027-06-01T00:00:00Z');
    assert.deepEqual(await standing(), ['2027-06-28', true, true, 'paid']);

    await api.cancelRenewal();
    await api.recordPurchase({ body: { productId: 'daybrief.monthly' } });
    assert.deepEqual(await standing(), ['2027-06-28', true, true, 'paid']);
    await api.cancelRenewal();
    assert.deepEqual(await standing(), ['2027-06-28', true, false, 'paid']);

    clock.set('2027-06-28T10:00:00Z');
    assert.deepEqual(await standing(), ['2027-06-28', false, false, 'free']);
    await assert.rejects(api.saveShowSettings({ body: { ...SHOW, lengthMin: 20 } }), { status: 403 });
  });

  test('a lapse is told at once, the show reads as it will be made, and renewing before a run loses nothing', async () => {
    const show = { lengthMin: 20, days: [0, 1, 2, 3, 4, 5, 6] };
    const { api } = await signIn({ paid: true, show });
    await api.cancelRenewal();
    // The plan ends on Friday 2 April at 08:00.
    clock.set('2027-03-31T12:00:00Z');
    const promised = (await api.getOutlook()).deliveries.slice(0, 6).map(({ localDate }) => localDate.slice(5));
    assert.deepEqual(promised, ['04-01', '04-02', '04-03', '04-05', '04-07', '04-10']);
    assert.deepEqual(await api.listNotices(), []);

    clock.set('2027-04-02T08:00:00Z');
    await Promise.all([api.listNotices(), api.listNotices()]);
    const message = 'Your paid plan has ended, so episodes last 10 minutes and your show comes on 3 days a week.';
    const told = async () => (await api.listNotices()).map((notice) => [notice.message, notice.dismissed]);
    assert.deepEqual(await told(), [[message, false]]);
    assert.deepEqual(await api.getShowSettings(), { ...SHOW, lengthMin: 10, days: [1, 3, 6] });

    await api.recordPurchase({ body: { productId: 'daybrief.monthly' } });
    assert.deepEqual(await api.getShowSettings(), { ...SHOW, ...show });
    assert.deepEqual(await told(), [[message, true]]);
  });

  test('a server that starts with purchases off lets running plans end', async () => {
    const { api } = await signIn({ paid: true });
    clock.set('2027-05-10T00:00:00Z');
    const restarted = await buildApp({ ...context, config: { ...context.config, purchases: false } });
    await restarted.ready();
    await restarted.close();
    const ending = { active: true, renews: false, expiresAt: '2027-06-02T08:00:00.000Z' };
    assert.partialDeepStrictEqual(await api.listEntitlements(), [ending]);
  });

  test('a repeated purchase adds nothing, and a shorter one takes nothing away', async () => {
    const { api } = await signIn();
    const yearly = await api.recordPurchase({ body: { productId: 'daybrief.yearly' } });
    assert.equal(yearly.expiresAt, '2028-03-02T08:00:00.000Z');
    assert.deepEqual(await api.recordPurchase({ body: { productId: 'daybrief.yearly' } }), yearly);
    assert.deepEqual(await api.recordPurchase({ body: { productId: 'daybrief.monthly' } }), yearly);
  });
}
