import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { Outlook } from '@daybrief/contract';
import { SHOW, type TestClock, type TestServer } from '../../support/index.ts';

const firstTwo = ({ deliveries }: Outlook) =>
  deliveries.slice(0, 2).map((next) => `${next.localDate} ${next.localTime}`);

export function outlook({ signIn }: TestServer, clock: TestClock): void {
  test('a later time is not promised for a day that has had its episode, saved or not', async () => {
    clock.set('2027-03-03T06:45:00Z');
    const { api } = await signIn({ show: {} });
    const evening = { ...SHOW, deliveryTime: '18:00' };
    assert.equal((await api.getOutlook()).skipped, null);
    assert.deepEqual(firstTwo(await api.previewOutlook({ body: evening })), ['2027-03-03 07:00', '2027-03-05 18:00']);

    clock.set('2027-03-03T09:00:00Z');
    const preview = await api.previewOutlook({ body: evening });
    assert.deepEqual(firstTwo(preview), ['2027-03-05 18:00', '2027-03-08 18:00']);
    assert.equal(preview.skipped?.at, '2027-03-03T18:00:00.000Z');
    await api.saveShowSettings({ body: evening });
    assert.deepEqual(await api.getOutlook(), preview);
    assert.equal((await api.getAccount()).nextDeliveryAt, preview.deliveries[0]?.at);
  });

  test('a preview in another zone follows its clock changes, and changes nothing', async () => {
    clock.set('2027-03-13T12:00:00Z');
    const { api } = await signIn();
    const body = { days: [0], deliveryTime: '02:30', timezone: 'America/New_York' };
    assert.deepEqual(firstTwo(await api.previewOutlook({ body })), ['2027-03-14 03:30', '2027-03-21 02:30']);
    assert.partialDeepStrictEqual(await api.getOutlook(), { timezone: 'UTC', utcOffsetMin: 0 });
    assert.deepEqual((await api.previewOutlook({ body: { ...body, days: [] } })).deliveries, []);
  });

  test('a save that was discarded has no effect, whether it arrives before or after its undoing', async () => {
    const slow = { ...SHOW, lengthMin: 9, timezone: 'Asia/Tokyo', sequence: 1 };
    const undo = { ...SHOW, timezone: 'UTC', sequence: 2, undoes: 1 };
    for (const bodies of [
      [slow, undo],
      [undo, slow],
    ]) {
      const { api } = await signIn({ show: {} });
      for (const body of bodies)
        await api.saveShowSettings({ body }).catch(({ code }) => assert.equal(code, 'overtaken'));
      assert.deepEqual([await api.getShowSettings(), (await api.getAccount()).timezone], [SHOW, 'UTC']);
    }
  });

  test("a late undoing leaves another device's save alone", async () => {
    const phone = await signIn({ show: {} });
    const tablet = await signIn({ sub: phone.sub });
    await phone.api.saveShowSettings({ body: { ...SHOW, lengthMin: 9, sequence: 1 } });
    await tablet.api.saveShowSettings({ body: { ...SHOW, lengthMin: 4, sequence: 1 } });
    const standing = await phone.api.saveShowSettings({ body: { ...SHOW, sequence: 2, undoes: 1 } });
    assert.equal(standing.lengthMin, 4);
  });
}
