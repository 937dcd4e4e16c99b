import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as delay } from 'node:timers/promises';
import { addNotice } from '../../../src/notices/notices.ts';
import type { TestServer } from '../../support/index.ts';
import { tablesHolding } from '../../support/traces.ts';

export function notices({ context, signIn }: TestServer): void {
  const tell = (userId: string, message: string) =>
    addNotice(context.db, { userId, kind: 'code_received', message, createdAt: context.clock.now() });

  test('a device gets the notices after its last, oldest first', async () => {
    const { api, id } = await signIn();
    for (const message of ['one', 'two', 'three']) await tell(id, message);
    const [first, ...later] = await api.listNotices();
    assert.deepEqual(
      later.map((notice) => notice.message),
      ['two', 'three'],
    );
    assert.deepEqual(await api.listNotices({ query: { after: first?.id, waitSec: 25 } }), later);
  });

  test("a waiting request ends at the listener's own notice, or empty when its time is up", {
    timeout: 20_000,
  }, async () => {
    const [waiting, other] = [await signIn(), await signIn()];
    const reply = waiting.api.listNotices({ query: { waitSec: 25 } });
    await tell(other.id, 'for another');
    assert.deepEqual(await waiting.api.listNotices({ query: { waitSec: 1 } }), []);
    assert.equal(await Promise.race([reply, delay(0, 'still waiting')]), 'still waiting');
    await tell(waiting.id, 'mine');
    assert.deepEqual(
      (await reply).map((notice) => notice.message),
      ['mine'],
    );
  });

  test("a listener can dismiss their own notices, and nobody else's", async () => {
    const [ann, bob] = [await signIn(), await signIn()];
    for (const { id } of [ann, bob]) await tell(id, 'A code');
    const both = async () => [...(await ann.api.listNotices()), ...(await bob.api.listNotices())];
    await ann.api.dismissNotices({ body: { ids: (await both()).map(({ id }) => id) } });
    assert.deepEqual(
      (await both()).map(({ dismissed }) => dismissed),
      [true, false],
    );
  });

  test("a device's token is replaced by its next and goes when it signs out", async () => {
    const { api } = await signIn();
    for (const pushToken of ['first-device-token', 'second-device-token']) {
      await api.registerDevice({ body: { pushToken, platform: 'ios' } });
    }
    assert.deepEqual(await tablesHolding(context.db, ['first-device-token']), []);
    assert.deepEqual(await tablesHolding(context.db, ['second-device-token']), ['device_tokens']);
    await api.signOut();
    assert.deepEqual(await tablesHolding(context.db, ['second-device-token']), []);
  });
}
