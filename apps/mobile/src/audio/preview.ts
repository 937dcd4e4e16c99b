import { create } from 'zustand';
import { playback, useNowPlaying } from './playback';

/** The address of the voice sample that is playing. */
export const usePreview = create<{ url: string | null }>(() => ({ url: null }));

useNowPlaying.subscribe(({ sampleUrl, status }) => {
  usePreview.setState({ url: status === 'playing' || status === 'starting' ? sampleUrl : null });
});

export function playPreview(url: string): void {
  playback()?.playSample({ url, title: 'Voice sample', subtitle: 'Daybrief', artworkUrl: undefined, durationSec: 0 });
}

/** Gives the player back to the episode, paused. */
export function stopPreview(): void {
  if (useNowPlaying.getState().sampleUrl) playback()?.pause();
}
