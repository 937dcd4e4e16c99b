import { spokenAt } from '../episodes/outline';
import { findScript, loadScript, useScripts } from '../episodes/scripts';
import { showStory } from './native/trackPlayer';
import { useNowPlaying } from './playback';
import { positions } from './positions';

function showCurrentStory() {
  const { episodeId, sampleUrl } = useNowPlaying.getState();
  if (!episodeId || sampleUrl) return showStory(undefined);
  const stories = findScript(episodeId)?.chapters ?? [];
  const starts = stories.map(({ startSec }) => startSec);
  showStory(stories[spokenAt(starts, positions.get(episodeId).positionSec)]?.title);
}

/** Keeps the title of the story being told on the lock screen. */
export function followStories(): void {
  positions.subscribe(showCurrentStory);
  useScripts.subscribe(showCurrentStory);
  useNowPlaying.subscribe(({ episodeId, status }, before) => {
    const isBeginning = episodeId !== before.episodeId || status === 'playing';
    if (episodeId && isBeginning && !findScript(episodeId)) void loadScript(episodeId);
    showCurrentStory();
  });
}
