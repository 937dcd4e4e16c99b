import { type EpisodeDetail, episodeDetailSchema, transcriptLineSchema } from '@daybrief/contract';
import { useCallback, useEffect, useState } from 'react';
import { z } from 'zod';
import { create } from 'zustand';
import { type CallOptions, call } from '../api/call';
import { onReconnect } from '../network/connectivity';
import { ignoreApiError } from '../network/error';
import { onSignOut } from '../session/store';
import { storedValue } from '../storage/storedValue';
import { dropEpisode, findEpisode, isNotFound, storeEpisodes } from './store';

const scriptSchema = episodeDetailSchema
  .pick({ showNotes: true, chapters: true })
  .extend({ lines: z.array(transcriptLineSchema.omit({ evidence: true })) });

/** What the Player shows of an episode. */
export type Script = z.infer<typeof scriptSchema>;

const storedScript = (episodeId: string) => storedValue('account', `script:${episodeId}`, scriptSchema);

/** A script is kept on the device for as long as its audio is. */
export const keepScript = (detail: EpisodeDetail) => storedScript(detail.id).set(scriptSchema.parse(detail));
export const forgetScript = (episodeId: string) => storedScript(episodeId).remove();

const SCRIPTS_IN_MEMORY = 5;

/** The scripts last fetched or read, for the Player and the lock screen. */
export const useScripts = create<{ id: string; script: Script }[]>(() => []);
onSignOut(() => useScripts.setState([], true));

export const findScript = (episodeId: string | null) =>
  useScripts.getState().find(({ id }) => id === episodeId)?.script;

function remember(id: string, script: Script) {
  const others = useScripts.getState().filter((entry) => entry.id !== id);
  useScripts.setState([{ id, script }, ...others].slice(0, SCRIPTS_IN_MEMORY), true);
}

/** From the device if it is there, and then from the server. Says whether the server answered. */
export async function loadScript(episodeId: string): Promise<boolean> {
  const known = findScript(episodeId) ?? storedScript(episodeId).get();
  if (known) remember(episodeId, known);
  const detail = await fetchEpisode(episodeId, { quiet: true }).catch(ignoreApiError);
  if (detail?.status === 'ready') remember(episodeId, detail);
  return detail !== undefined;
}

/** Also brings the episode's status, audio address and position up to date. */
export async function fetchEpisode(id: string, options?: CallOptions): Promise<EpisodeDetail> {
  const detail = await call('getEpisode', { params: { id } }, options).catch((error) => {
    if (isNotFound(error)) dropEpisode(id);
    throw error;
  });
  if (findEpisode(id)) storeEpisodes([detail]);
  return detail;
}

export function useScript(episodeId: string) {
  const data = useScripts(() => findScript(episodeId));
  const [failed, setFailed] = useState(false);
  const retry = useCallback(async () => setFailed(!(await loadScript(episodeId))), [episodeId]);

  useEffect(() => {
    void retry();
    return onReconnect(retry);
  }, [retry]);

  return { data, failed, retry };
}
