import { z } from 'zod';
import { storedState } from '../storage/storedState';
import { DEFAULT_SETTINGS, type Download, downloadSchema, downloadSettingsSchema } from './policy';

export const useDownloadSettings = storedState('device', 'downloadSettings', downloadSettingsSchema, DEFAULT_SETTINGS);

/** By episode id. */
export const useDownloads = storedState('account', 'downloads', z.record(z.string(), downloadSchema), {});

export const useDownloadState = (episodeId: string): Download['state'] | undefined =>
  useDownloads((downloads) => downloads[episodeId]?.state);

export const isDownloaded = (episodeId: string) => useDownloads.getState()[episodeId]?.state === 'done';

export const downloadedIds = (downloads: Record<string, Download>) =>
  Object.keys(downloads).filter((episodeId) => downloads[episodeId]?.state === 'done');

export function markDownload(episodeId: string, state: Download['state'], byHand = false): void {
  useDownloads.setState({ [episodeId]: { state, byHand } });
}

// A download that was running when the app last stopped did not finish.
for (const [episodeId, { state, byHand }] of Object.entries(useDownloads.getState())) {
  if (state === 'downloading') markDownload(episodeId, 'failed', byHand);
}
