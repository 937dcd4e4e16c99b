import { download, removeDownload } from '../downloads/actions';
import { type Situation, surplusDownloads, wantedDownloads } from '../downloads/policy';
import { downloadedIds, useDownloadSettings, useDownloads } from '../downloads/store';
import { findEpisode, useEpisodes } from '../episodes/store';
import { useConnectivity } from '../network/connectivity';
import { useNowPlaying } from '../playback/playback';
import { positions } from '../playback/positions';

function situation(): Situation {
  const { online, metered } = useConnectivity.getState();
  const network = metered ? 'metered' : 'wifi';
  return {
    episodes: useEpisodes
      .getState()
      .episodes.filter(({ status }) => status === 'ready')
      .map(({ id }) => ({ id, played: positions.get(id).completed })),
    downloads: useDownloads.getState(),
    settings: useDownloadSettings.getState(),
    connection: online ? network : 'none',
    loadedId: useNowPlaying.getState().episodeId,
  };
}

/** Fetches what the settings ask for, and deletes what is no longer wanted. */
export async function updateDownloads(): Promise<void> {
  await Promise.all(wantedDownloads(situation()).map((id) => download(id, false)));
  const orphans = downloadedIds(useDownloads.getState()).filter(
    (id) => useEpisodes.getState().loaded && !findEpisode(id),
  );
  await Promise.all([...surplusDownloads(situation()), ...orphans].map(removeDownload));
}
