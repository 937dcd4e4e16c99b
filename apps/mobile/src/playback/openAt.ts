import { toast } from '../components/toast';
import { loadOlderEpisodes, refreshEpisodes } from '../episodes/actions';
import { findEpisode, useEpisodes } from '../episodes/store';
import { checkPlayable, openPlayer, playFrom } from './controls';

/** Opens the Player at a place in any episode, also one that is older or newer than this device has listed. */
export async function openAt(episodeId: string, positionSec: number): Promise<void> {
  if (!checkPlayable(episodeId)) return;
  const listed = () => useEpisodes.getState().episodes.length;
  if (!findEpisode(episodeId)) await refreshEpisodes();
  for (let before = -1; !findEpisode(episodeId) && listed() > before; await loadOlderEpisodes()) before = listed();
  if (!findEpisode(episodeId)) return toast("That episode couldn't be found in your Library.", 'error');
  playFrom(episodeId, positionSec);
  openPlayer(episodeId);
}
