import assert from 'node:assert/strict';
import { test } from 'node:test';
import { together } from '../../src/database/together.ts';

test('calls of one turn share a statement, and one that fails leaves the others their answers', async () => {
  const statements: number[][] = [];
  const double = together(async (numbers: readonly number[]) => {
    statements.push([...numbers]);
    if (numbers.includes(13)) throw new Error('unlucky');
    return numbers.map((number) => number * 2);
  });
  assert.deepEqual(await Promise.all([1, 2, 1].map(double)), [2, 4, 2]);
  assert.deepEqual(statements, [[1, 2, 1]]);
  assert.deepEqual(await Promise.all([1, 13, 2].map((number) => double(number).catch(String))), [
    2,
    'Error: unlucky',
    4,
  ]);
});
