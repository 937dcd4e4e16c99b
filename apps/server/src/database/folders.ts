import { chmod, glob, mkdir, stat } from 'node:fs/promises';
import type { Config } from '../config/config.ts';

const PRIVATE = 0o700;
const STICKY = 0o1000;
const OTHERS = 0o007;

/** Creates a folder, or takes one as it was made, and shuts other users out of all that lies in it. */
export async function makePrivate(folder: string): Promise<void> {
  await mkdir(folder, { recursive: true, mode: PRIVATE });
  // A folder such as /tmp is everybody's. Each that Daybrief keeps in it is private by itself.
  const { mode } = await stat(folder);
  if (mode & STICKY) return;
  await chmod(folder, PRIVATE).catch((cause) => {
    // A volume that another user owns and shares with a group cannot be changed, and need not be.
    if (mode & OTHERS) throw new Error(`Any user can open ${folder}. Run "chmod o-rwx" on it as its owner.`, { cause });
  });
}

/** Called before a new database is made. Beside episodes, a server that started empty would bounce every alias. */
export async function refuseIfDatabaseIsLost({ mediaDir }: Config, where: string): Promise<void> {
  for await (const _episode of glob('listener-*/*.mp3', { cwd: mediaDir })) {
    throw new Error(
      `${mediaDir} holds episodes, but there is no database ${where}. Restore it from a backup, or correct DATA_DIR ` +
        `or DATABASE_URL. To start again with no accounts, move ${mediaDir} away.`,
    );
  }
}
