import DataLoader from 'dataloader';

/**
 * Answers the calls of one turn of the event loop with one statement. Planning a small statement and
 * flushing its commit cost far more than its rows do, so a crowd is served at little more than the
 * price of one. `answerAll` returns an answer for each call, in order.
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

  const loader = new DataLoader<Call, Answer>((calls) => answerAll(calls).catch(() => answerEach(calls)), {
    cache: false,
    maxBatchSize: 50,
    batchScheduleFn: setImmediate,
  });
  return (call) => loader.load(call);
}
