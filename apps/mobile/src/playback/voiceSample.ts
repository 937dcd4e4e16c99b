import { create } from 'zustand';
import { playback, useNowPlaying } from './playback';

/** The address of the voice sample that is playing. */
export const useVoiceSample = create<{ url: string | null }>(() => ({ url: null }));

useNowPlaying.subscribe(({ sampleUrl, status }) => {
  useVoiceSample.setState({ url: status === 'playing' || status === 'starting' ? sampleUrl : null });
});

export function playVoiceSample(url: string): void {
  playback()?.playSample({ url, title: 'Voice sample', subtitle: 'Daybrief', artworkUrl: undefined, durationSec: 0 });
}

/** Gives the player back to the episode, paused. */
export function stopVoiceSample(): void {
  if (useNowPlaying.getState().sampleUrl) playback()?.pause();
}
