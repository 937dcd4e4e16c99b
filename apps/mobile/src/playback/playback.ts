import { z } from 'zod';
import { create } from 'zustand';
import { call } from '../api/call';
import { toast } from '../components/toast';
import { localAudioUrl } from '../downloads/actions';
import { isDownloaded } from '../downloads/store';
import { longDate } from '../episodes/format';
import { nextUnplayed } from '../episodes/list';
import { fetchEpisode } from '../episodes/scripts';
import { useListeningSettings } from '../episodes/settings';
import { dropEpisode, findEpisode, isNotFound, onServerPosition, useEpisodes } from '../episodes/store';
import { useConnectivity } from '../network/connectivity';
import { ApiError } from '../network/error';
import { onSignOut, useSession } from '../session/store';
import { storedState } from '../storage/storedState';
import { storedValue } from '../storage/storedValue';
import { createEngine, type Engine, NOTHING_PLAYING, type NowPlaying } from './engine/engine.ts';
import type { PositionServer } from './engine/sync.ts';
import type { Track } from './engine/types.ts';
import { trackPlayer } from './native/trackPlayer';
import { clock, positions } from './positions';

export const NOT_DOWNLOADED_MESSAGE = "You're offline, and this episode isn't downloaded.";

export const useNowPlaying = create(() => NOTHING_PLAYING);
export const useSpeed = storedState('device', 'speed', z.object({ rate: z.number() }), { rate: 1 });

const lastEpisode = storedValue('account', 'lastEpisode', z.string().nullable());

/** The file if there is one, else the stream. After a failure, the stream at the address that the server gives now. */
async function trackFor(episodeId: string, afresh: boolean): Promise<Track> {
  const fresh = afresh ? await fetchEpisode(episodeId, { quiet: true }).catch(() => undefined) : undefined;
  const episode = findEpisode(episodeId);
  const url = fresh?.audioUrl ?? (await localAudioUrl(episodeId)) ?? episode?.audioUrl;
  if (!episode || !url) throw new Error('The episode has no audio');
  const { title, date, artworkUrl, durationSec } = episode;
  return { url, title, durationSec, subtitle: `Daybrief · ${longDate(date)}`, artworkUrl: artworkUrl ?? undefined };
}

const server: PositionServer = {
  async save(body) {
    try {
      return await call('savePlayback', { body }, { quiet: true });
    } catch (error) {
      if (isNotFound(error)) dropEpisode(body.episodeId);
      // Sending it again would only hold up the rest.
      if (error instanceof ApiError && (error.code === 'not_found' || error.code === 'invalid_request')) return null;
      throw error;
    }
  },
  read: async (id) => (await call('getPlayback', { params: { id } }, { quiet: true })).playback,
};

function episodeAfter(episodeId: string): string | undefined {
  if (!useListeningSettings.getState().playNext) return undefined;
  const isWithinReach = (id: string) => useConnectivity.getState().online || isDownloaded(id);
  return nextUnplayed(
    useEpisodes.getState().episodes,
    episodeId,
    (id) => !positions.get(id).completed && isWithinReach(id),
  );
}

function onChange(now: NowPlaying) {
  const hasJustFailed = now.status === 'failed' && useNowPlaying.getState().status !== 'failed';
  useNowPlaying.setState(now);
  if (!hasJustFailed) return;
  if (now.sampleUrl) toast("The sample didn't play. Try again.", 'error');
  else if (useConnectivity.getState().online) toast("The episode didn't play. Your place is saved.", 'error');
  else toast(NOT_DOWNLOADED_MESSAGE, 'error');
}

let engine: Engine | undefined;

/** The signed-in account's engine, made on first use. It needs no screen. */
export function playback(): Engine | undefined {
  if (engine || !useSession.getState().token) return engine;
  engine = createEngine({
    player: trackPlayer,
    clock,
    positions,
    server,
    episodeAfter,
    trackFor,
    onChange,
    lastEpisode: { get: () => lastEpisode.get() ?? null, set: lastEpisode.set },
    durationOf: (episodeId) => findEpisode(episodeId)?.durationSec,
  });
  engine.setRate(useSpeed.getState().rate);
  return engine;
}

useSpeed.subscribe(({ rate }) => engine?.setRate(rate));
onServerPosition((state) => playback()?.adopt(state));
useEpisodes.subscribe(({ loaded }) => {
  const { episodeId } = useNowPlaying.getState();
  if (!loaded || !episodeId || findEpisode(episodeId)?.status === 'ready') return;
  engine?.close();
  toast('That episode is no longer in your Library.', 'info');
});
onSignOut(() => {
  engine?.shutDown();
  engine = undefined;
});
