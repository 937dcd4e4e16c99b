import { rm } from 'node:fs/promises';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../context.ts';
import { notFound, Refusal } from '../http/refusal.ts';
import { audioPath } from './audio-files.ts';
import { isInLibraryOf } from './queries.ts';
import { episodes, playbackStates, scripts } from './tables.ts';

/**
 * Deletes an episode's audio, words and position. One that was ready leaves an empty row, so that it still counts
 * against the plan and as its day's delivery, and its stories are not told again.
 */
export function deleteEpisode({ config, db }: Context, userId: string, episodeId: string): Promise<void> {
  return db.transaction(async (tx) => {
    const isTheEpisode = and(eq(episodes.id, episodeId), isInLibraryOf(userId));
    const [episode] = await tx.select().from(episodes).where(isTheEpisode).for('update');
    if (!episode) throw notFound('episode');
    if (episode.status === 'failed' && !episode.readyAt) return void (await tx.delete(episodes).where(isTheEpisode));
    if (episode.status !== 'ready' && episode.status !== 'failed') {
      throw new Refusal(409, 'already_generating', 'This episode is still being made.');
    }
    await tx.delete(playbackStates).where(eq(playbackStates.episodeId, episodeId));
    // Deleted and not updated, so that what refers to its words goes too: search entries, and saved stories' places.
    const [script] = await tx.delete(scripts).where(eq(scripts.episodeId, episodeId)).returning();
    if (script) await tx.insert(scripts).values({ ...script, showNotes: [], chapters: [], lines: [] });
    await tx.update(episodes).set({ status: 'deleted', title: '', piece: null, audioFile: null }).where(isTheEpisode);
    // Before the commit, so that no crash leaves a file that nothing names.
    if (episode.audioFile) await rm(audioPath(config, episode.audioFile), { force: true });
  });
}
