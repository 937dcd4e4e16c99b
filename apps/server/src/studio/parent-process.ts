import { type BirpcReturn, createBirpc } from 'birpc';
import { packErrors, unpackErrors } from './messages.ts';

/** A parent that has died cannot kill a child that is slow to end. */
const CLEAN_UP_MS = 5000;

/** What the parent gave to `Child`. */
export const settingsFromParent = <Settings>(): Settings => JSON.parse(process.argv[2] ?? '{}');

/** Answers the parent's calls, and ends this process when the parent closes it or dies. */
export function answerParent<Parent extends object, Local extends object>(
  functions: Local,
  cleanUp?: () => Promise<void>,
): BirpcReturn<Parent, Local> {
  function exit(): void {
    setTimeout(() => process.exit(1), CLEAN_UP_MS);
    Promise.resolve(cleanUp?.()).finally(() => process.exit());
  }
  if (process.connected) process.once('disconnect', exit);
  else exit();
  return createBirpc<Parent, Local>(functions, {
    post: (message) => process.send?.(message, () => {}),
    on: (receive) => process.on('message', receive),
    serialize: packErrors,
    deserialize: unpackErrors,
    timeout: -1,
  });
}
