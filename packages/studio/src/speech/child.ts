import { type ChildProcess, fork } from 'node:child_process';
import { constants, getPriority, setPriority } from 'node:os';
import { fileURLToPath } from 'node:url';

/** Starts one of speech's own processes. `ended` says how it ended, and never rejects. */
export function startChild(
  entry: URL,
  args: string[],
  signal?: AbortSignal,
): { child: ChildProcess; ended: Promise<string> } {
  // Its output is dropped: the phonemizer prints its whole source with any error, and errors come as messages.
  const child = fork(fileURLToPath(entry), args, { execArgv: [], serialization: 'advanced', stdio: 'ignore', signal });
  // Speech fills every core, and a request that waits behind it is noticed long before a later clip is.
  if (child.pid) setPriority(child.pid, Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
  const ended = new Promise<string>((resolve) => {
    child.on('error', (error) => resolve(error.message));
    child.on('close', (code, killedBy) => resolve(killedBy ?? `exit code ${code}`));
  });
  return { child, ended };
}
