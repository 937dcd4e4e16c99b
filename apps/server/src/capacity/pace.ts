import { availableParallelism } from 'node:os';
import type { Config } from '../config/config.ts';

/** What a minute of speech costs one core of a modest server, as `npm run bench -- speech` measures it. */
const CORE_MS_A_MINUTE = 55_000;

/** How long one worker takes to voice so many minutes, if none of them is in the cache. */
export function voicingMs({ speechProcesses }: Config, minutes: number): number {
  const cores = availableParallelism();
  return (minutes * CORE_MS_A_MINUTE) / Math.min(speechProcesses ?? cores, cores);
}
