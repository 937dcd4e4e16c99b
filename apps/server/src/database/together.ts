import DataLoader from 'dataloader';
import { sql } from 'drizzle-orm';

/**
 * Answers with one statement the calls of one turn of the event loop, or those that came during the last statement.
 * Planning a small statement and flushing its commit cost far more than its rows do, so a crowd is served at little
 * more than the price of one. `answerAll` returns an answer for each call, in order.
 */
export function together<Call, Answer>(
  answerAll: (calls: readonly Call[]) => Promise<Answer[]>,
): (call: Call) => Promise<Answer> {
  // One call that fails must not take the others with it.
  const answerEach = (calls: readonly Call[]) =>
    Promise.all(
      calls.map((call) =>
        answerAll([call]).then(
          ([answer]) => answer as Answer,
          (error: Error) => error,
        ),
      ),
    );

  let last: Promise<unknown> = Promise.resolve();
  const answerBatch = (calls: readonly Call[]) => {
    const answers = answerAll(calls).catch(() => answerEach(calls));
    last = answers;
    return answers;
  };
  const loader = new DataLoader<Call, Answer>(answerBatch, {
    cache: false,
    maxBatchSize: 50,
    batchScheduleFn: (dispatch) => void last.then(() => setImmediate(dispatch)),
  });
  return (call) => loader.load(call);
}

/** A placeholder for the calls' values. The subquery hides how many there are, or each batch would be planned anew. */
export function listOf(name: string, type: 'text' | 'uuid' | 'integer') {
  const list = sql.raw(`${type}[]`);
  return sql`(select ${sql.placeholder(name)}::${list})::${list}`;
}
