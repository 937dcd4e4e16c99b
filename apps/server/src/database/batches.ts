import type { Database, Transaction } from './database.ts';

const BATCH_SIZE = 100;

/** Repeats `step`, which returns how many rows it took, in short transactions until it takes less than it may. */
export async function inBatches(db: Database, step: (tx: Transaction, size: number) => Promise<number>): Promise<void> {
  let taken: number;
  do taken = await db.transaction((tx) => step(tx, BATCH_SIZE));
  while (taken === BATCH_SIZE);
}

/** Splits values so that one statement stays within PostgreSQL's limit on parameters. */
export function chunksOf<Value>(values: Value[]): Value[][] {
  const count = Math.ceil(values.length / BATCH_SIZE);
  return Array.from({ length: count }, (_, index) => values.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE));
}
