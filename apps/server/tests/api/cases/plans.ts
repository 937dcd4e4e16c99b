import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { ShowSettings } from '@daybrief/contract';
import { SHOW, type TestClock, type TestServer } from '../../support/index.ts';

const PAID_ONLY: Record<string, Partial<ShowSettings>> = {
  limit_length: { lengthMin: 11 },
  limit_days: { days: [1, 2, 3, 4] },
  limit_voices: { hostVoice: 'af_heart' },
};

export function plans({ signIn }: TestServer, clock: TestClock): void {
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

  test('a monthly plan lapses after a calendar month', async () => {
    clock.set('2027-01-31T10:00:00Z');
    const { api } = await signIn({ paid: true });
    const entitlement = { productId: 'daybrief.monthly', period: 'monthly', premiumPerWeek: 3, defaultPerWeek: 4 };
    const expiresAt = '2027-02-28T10:00:00.000Z';
    assert.deepEqual(await api.listEntitlements(), [{ ...entitlement, expiresAt, active: true }]);
    assert.equal((await api.getAccount()).plan, 'paid');

    clock.set(expiresAt);
    assert.deepEqual(await api.listEntitlements(), [{ ...entitlement, expiresAt, active: false }]);
    assert.equal((await api.getAccount()).plan, 'free');
    await assert.rejects(api.saveShowSettings({ body: { ...SHOW, lengthMin: 20 } }), { status: 403 });
  });

  test('a repeated purchase adds nothing, and a shorter one takes nothing away', async () => {
    const { api } = await signIn();
    const yearly = await api.recordPurchase({ body: { productId: 'daybrief.yearly' } });
    assert.equal(yearly.expiresAt, '2028-03-02T08:00:00.000Z');
    assert.deepEqual(await api.recordPurchase({ body: { productId: 'daybrief.yearly' } }), yearly);
    assert.deepEqual(await api.recordPurchase({ body: { productId: 'daybrief.monthly' } }), yearly);
  });
}
