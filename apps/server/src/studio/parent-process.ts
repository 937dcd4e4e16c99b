import { type BirpcReturn, createBirpc } from 'birpc';
import { packErrors, unpackErrors } from './messages.ts';

/** What the parent gave to `Child`. */
export const settingsFromParent = <Settings>(): Settings => JSON.parse(process.argv[2] ?? '{}');

/** Answers the parent's calls, and ends this process when the parent closes it or dies. */
export function answerParent<Parent extends object, Local extends object>(
  functions: Local,
  cleanUp?: () => Promise<void>,
): BirpcReturn<Parent, Local> {
  const exit = () => Promise.resolve(cleanUp?.()).finally(() => process.exit());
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
