import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { EpisodeRequest, Item } from '@daybrief/studio';
import { ChildEndedError } from '@daybrief/studio/system';
import { Quarantine } from '../../src/studio/quarantine.ts';

const ids = Array.from({ length: 200 }, (_, index) => `item ${index}`);
const requestOf = (scope: string) =>
  ({ scope, items: ids.map((id, index) => ({ id, kind: index < 195 ? 'feed' : 'mail' }) as Item) }) as EpisodeRequest;

/** The ids that two listeners' next shows leave out, after a studio that acts like `write` has failed the first one. */
async function leftOutAfter(write: (ids: string[]) => void): Promise<string[][]> {
  const quarantine = new Quarantine(
    async ({ items }) => write(items.map(({ id }) => id)),
    () => {},
  );
  await assert.rejects(quarantine.guard(requestOf('ann'), undefined, async () => write(ids)));
  const leftOut = (scope: string) =>
    quarantine.guard(requestOf(scope), undefined, async ({ items }) =>
      ids.filter((id) => !items.some((item) => item.id === id)),
    );
  return [await leftOut('ann'), await leftOut('ben')];
}

test("items that hang the studio are left out of everyone's shows, and no others are", async () => {
  const poison = ['item 77', 'item 198'];
  const leftOut = await leftOutAfter((given) => {
    if (given.some((id) => poison.includes(id))) throw new ChildEndedError('The studio process was stuck.');
  });
  assert.deepEqual(leftOut, [poison, poison]);
});

test('no item is blamed for an accident, a broken studio, a missing model or the size of a show', async () => {
  let calls = 0;
  const faults: ((given: string[]) => Error | false)[] = [
    () => calls++ === 0 && new ChildEndedError('The studio process had stopped.'),
    () => new TypeError('A fault in every show'),
    (given) => given.length > 0 && new Error('Could not download the model'),
    (given) => given.length > 150 && new ChildEndedError('Out of memory'),
  ];
  for (const fault of faults) {
    const leftOut = await leftOutAfter((given) => {
      const error = fault(given);
      if (error) throw error;
    });
    assert.deepEqual(leftOut, [[], []]);
  }
});
