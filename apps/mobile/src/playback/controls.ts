import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { toast } from '../components/toast';
import { isDownloaded } from '../downloads/store';
import { useConnectivity } from '../network/connectivity';
import type { NowPlaying } from './engine/engine.ts';
import { NOT_DOWNLOADED_MESSAGE, playback, useNowPlaying } from './playback';

/** Most starts and seeks are over sooner than this, and a spinner for them would only flicker. */
const SPINNER_DELAY_MS = 400;

const statusOf = (now: NowPlaying, episodeId: string) =>
  now.episodeId === episodeId && !now.sampleUrl ? now.status : 'paused';

export const openPlayer = (id: string) => router.navigate({ pathname: '/modal/player', params: { id } });

/** Says whether the episode can be heard now, and tells the listener if it cannot. */
export function checkPlayable(episodeId: string): boolean {
  const isLoaded = useNowPlaying.getState().episodeId === episodeId;
  const isPlayable = useConnectivity.getState().connected || isDownloaded(episodeId) || isLoaded;
  if (!isPlayable) toast(NOT_DOWNLOADED_MESSAGE, 'info');
  return isPlayable;
}

export function playIfPossible(episodeId: string): void {
  if (checkPlayable(episodeId)) playback()?.play(episodeId);
}

export function playFrom(episodeId: string, positionSec: number): void {
  if (!checkPlayable(episodeId)) return;
  playback()?.seek(positionSec, episodeId);
  playback()?.play(episodeId);
}

export function usePlayToggle(episodeId: string) {
  const status = useNowPlaying((now) => statusOf(now, episodeId));
  const [isWaiting, setWaiting] = useState(false);
  const isOn = status === 'playing' || status === 'starting';

  useEffect(() => {
    if (status !== 'starting') return setWaiting(false);
    const timer = setTimeout(() => setWaiting(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, [status]);

  function toggle() {
    if (isOn) playback()?.pause();
    else playIfPossible(episodeId);
  }

  return { isOn, isWaiting, toggle };
}
