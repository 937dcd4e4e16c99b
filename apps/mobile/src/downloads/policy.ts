import { z } from 'zod';

export const downloadSettingsSchema = z.object({
  automatic: z.boolean(),
  wifiOnly: z.boolean(),
  deleteWhenPlayed: z.boolean(),
  keep: z.int(),
});
export type DownloadSettings = z.infer<typeof downloadSettingsSchema>;

export const DEFAULT_SETTINGS: DownloadSettings = {
  automatic: true,
  wifiOnly: true,
  deleteWhenPlayed: false,
  keep: 20,
};

export const downloadSchema = z.object({
  /** `removed` is remembered so that the episode does not come back by itself. */
  state: z.enum(['downloading', 'done', 'failed', 'removed']),
  byHand: z.boolean(),
});
export type Download = z.infer<typeof downloadSchema>;

export interface Situation {
  /** The ready episodes, newest first. */
  episodes: { id: string; played: boolean }[];
  downloads: Record<string, Download>;
  settings: DownloadSettings;
  connection: 'none' | 'metered' | 'wifi';
  loadedId: string | null;
}

/** What should be downloading by itself now: the newest episode, and the one in the player. */
export function wantedDownloads({ episodes, downloads, settings, connection, loadedId }: Situation): string[] {
  if (!settings.automatic || connection === 'none' || (connection === 'metered' && settings.wifiOnly)) return [];
  return episodes
    .filter(({ id, played }, newerCount) => !played && (newerCount === 0 || id === loadedId))
    .map(({ id }) => id)
    .filter((id) => downloads[id]?.state !== 'done' && downloads[id]?.state !== 'removed');
}

/** Downloads to delete. One that the listener asked for, or that is in the player, stays. */
export function surplusDownloads({ episodes, downloads, settings, loadedId }: Situation): string[] {
  return episodes
    .filter(({ id }) => downloads[id]?.state === 'done' && !downloads[id].byHand)
    .filter(({ played }, newerCount) => newerCount >= settings.keep || (played && settings.deleteWhenPlayed))
    .map(({ id }) => id)
    .filter((id) => id !== loadedId);
}
