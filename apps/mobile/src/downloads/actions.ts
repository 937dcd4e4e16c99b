import { toast } from '../components/toast';
import { fetchEpisode, forgetScript, keepScript } from '../episodes/scripts';
import { useConnectivity } from '../network/connectivity';
import { OFFLINE_MESSAGE } from '../network/error';
import { onSignOut, useSession } from '../session/store';
import { audioFiles } from './files';
import { isDownloaded, markDownload, useDownloads } from './store';

const GIVE_UP_AFTER_MIN = 10;

const running = new Map<string, { control: AbortController; finished: Promise<void> }>();

async function transfer(episodeId: string, byHand: boolean, control: AbortController): Promise<void> {
  const { token } = useSession.getState();
  const isCurrent = () => running.get(episodeId)?.control === control;
  const isCancelled = () => !isCurrent() || token !== useSession.getState().token;
  // Counted in minutes awake. One long timer would fire as a suspended app came back, on a download that had finished.
  let minutes = 0;
  const deadline = setInterval(() => ++minutes === GIVE_UP_AFTER_MIN && control.abort(), 60_000);
  markDownload(episodeId, 'downloading', byHand);
  try {
    // Asked for afresh, since a stored address dies when the private feed is regenerated.
    const detail = await fetchEpisode(episodeId, { quiet: true, signal: control.signal });
    if (!detail.audioUrl) throw new Error('The episode has no audio');
    await audioFiles.save(episodeId, detail.audioUrl, control.signal);
    if (isCancelled()) return await audioFiles.remove(episodeId);
    keepScript(detail);
    markDownload(episodeId, 'done', byHand);
  } catch {
    if (isCancelled()) return;
    markDownload(episodeId, 'failed', byHand);
    if (byHand) toast('The download failed. You can still stream this episode.', 'error');
  } finally {
    clearInterval(deadline);
    if (isCurrent()) running.delete(episodeId);
  }
}

/** Never rejects: a failure is stored, and shown beside the episode with a way to retry. */
export function download(episodeId: string, byHand: boolean): Promise<void> {
  const control = new AbortController();
  const job = running.get(episodeId) ?? { control, finished: transfer(episodeId, byHand, control) };
  running.set(episodeId, job);
  return job.finished;
}

export function downloadByHand(episodeId: string): void {
  if (useConnectivity.getState().connected) void download(episodeId, true);
  else toast(OFFLINE_MESSAGE, 'error');
}

function cancel(episodeId: string) {
  running.get(episodeId)?.control.abort();
  running.delete(episodeId);
}

export async function removeDownload(episodeId: string): Promise<void> {
  cancel(episodeId);
  markDownload(episodeId, 'removed');
  forgetScript(episodeId);
  await audioFiles.remove(episodeId);
}

/** The downloaded file's address, if there is one. A file that the system has cleared away counts as failed. */
export async function localAudioUrl(episodeId: string): Promise<string | null> {
  if (!isDownloaded(episodeId)) return null;
  const url = await audioFiles.urlOf(episodeId);
  if (!url && isDownloaded(episodeId)) markDownload(episodeId, 'failed', useDownloads.getState()[episodeId]?.byHand);
  return url;
}

onSignOut(() => {
  for (const episodeId of running.keys()) cancel(episodeId);
  return audioFiles.removeAll();
});
