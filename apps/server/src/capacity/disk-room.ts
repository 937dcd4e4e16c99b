import { statfs } from 'node:fs/promises';
import type { Context } from '../context.ts';

/** Two of the database's log files, and the clips and audio of a long episode. */
const RESERVE_BYTES = 64 * 1024 * 1024;

/** The embedded database stops when its disk is full, and the API with it, so episodes give way first. */
export async function isShortOfRoom({ config, log }: Context): Promise<boolean> {
  if (config.databaseUrl) return false;
  const { bavail, bsize } = await statfs(config.dataDir);
  const freeBytes = bavail * bsize;
  if (freeBytes >= RESERVE_BYTES) return false;
  log.error({ freeBytes }, 'the disk is nearly full');
  return true;
}
