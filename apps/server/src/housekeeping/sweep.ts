import { existsSync } from 'node:fs';
import { opendir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { and, eq, inArray, lt, notInArray } from 'drizzle-orm';
import { before, DAY, WEEK } from '../clock.ts';
import type { Context } from '../context.ts';
import { chunksOf, inBatches } from '../database/batches.ts';
import { audioPath, episodeIdIn } from '../episodes/audio-files.ts';
import { episodes } from '../episodes/tables.ts';
import { checkStoredAudio } from '../runs/lost-audio.ts';
import { UNFINISHED } from '../scheduling/episode-jobs.ts';

/** Frees the disk of files that nothing needs any more. */
export async function sweep(context: Context): Promise<void> {
  await deleteExpiredEpisodes(context);
  await deleteStrayAudio(context);
  await checkStoredAudio(context);
  // The files' own times are the system's, whatever the context's clock says.
  if (existsSync(context.config.cacheDir)) await context.studio.sweep(before(new Date(), WEEK));
}

/** Only where the operator has asked for it. The file goes first, so a crash leaves nothing that a later sweep misses. */
async function deleteExpiredEpisodes({ db, clock, config }: Context): Promise<void> {
  if (!config.keepEpisodesDays) return;
  const cutoff = before(clock.now(), config.keepEpisodesDays * DAY);
  await inBatches(db, async (tx, size) => {
    const expired = await tx
      .select({ id: episodes.id, audioFile: episodes.audioFile })
      .from(episodes)
      .where(and(lt(episodes.scheduledFor, cutoff), notInArray(episodes.status, UNFINISHED)))
      .limit(size)
      .for('update', { skipLocked: true });
    for (const { audioFile } of expired) if (audioFile) await rm(audioPath(config, audioFile), { force: true });
    await tx.delete(episodes).where(
      inArray(
        episodes.id,
        expired.map(({ id }) => id),
      ),
    );
    return expired.length;
  });
}

/**
 * Deletes the files of attempts that lost. A file of an episode that the database does not know is
 * left alone: the database may be a new or a restored one, and then the audio is all that there is.
 */
async function deleteStrayAudio({ db, config }: Context): Promise<void> {
  if (!existsSync(config.mediaDir)) return;
  for await (const folder of await opendir(config.mediaDir)) {
    if (!folder.isDirectory()) continue;
    // An account may be deleted, with its folder, at any moment.
    const names = await readdir(join(config.mediaDir, folder.name)).catch(() => []);
    const filesByEpisode = Map.groupBy(names, episodeIdIn);
    for (const ids of chunksOf([...filesByEpisode.keys()].filter((id) => id !== undefined))) {
      const finished = await db
        .select({ id: episodes.id, audioFile: episodes.audioFile })
        .from(episodes)
        .where(and(inArray(episodes.id, ids), eq(episodes.status, 'ready')));
      for (const { id, audioFile } of finished) {
        const files = (filesByEpisode.get(id) ?? []).map((name) => `${folder.name}/${name}`);
        if (!audioFile || !files.includes(audioFile)) continue;
        for (const stray of files) if (stray !== audioFile) await rm(audioPath(config, stray), { force: true });
      }
    }
  }
}
