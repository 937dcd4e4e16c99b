import { mkdir, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { syncPath } from '@daybrief/studio/system';
import { listenerScope } from '../accounts/scopes.ts';
import type { Config } from '../config/config.ts';

interface Attempt {
  id: string;
  userId: string;
  attempt: number;
}

export const audioPath = (config: Config, audioFile: string) => join(config.mediaDir, audioFile);

/** Each attempt has a file of its own, so a worker that was given up for dead cannot overwrite its successor's. */
export const audioFileOf = ({ id, userId, attempt }: Attempt) => `${listenerScope(userId)}/${id}.${attempt}.mp3`;

export function episodeIdIn(fileName: string): string | undefined {
  return /^([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})\.\d+\.mp3$/.exec(fileName)?.[1];
}

/** Returns once the file is on the disk. Nothing serves it until its episode is ready. */
export async function storeAudio(config: Config, audioFile: string, audio: Uint8Array): Promise<void> {
  const path = audioPath(config, audioFile);
  const isNewFolder = await mkdir(dirname(path), { recursive: true });
  await writeFile(path, audio, { flush: true });
  syncPath(dirname(path));
  if (isNewFolder) syncPath(config.mediaDir);
}

/** Deletes what this attempt and those before it wrote, but for the file to `keep`. */
export async function discardAttempts(config: Config, latest: Attempt, keep: string | null): Promise<void> {
  for (let attempt = 1; attempt <= latest.attempt; attempt++) {
    const audioFile = audioFileOf({ ...latest, attempt });
    if (audioFile !== keep) await rm(audioPath(config, audioFile), { force: true });
  }
}
