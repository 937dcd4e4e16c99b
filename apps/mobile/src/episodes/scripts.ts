import { type EpisodeDetail, episodeDetailSchema, transcriptLineSchema } from '@daybrief/contract';
import { useCallback, useEffect, useState } from 'react';
import { z } from 'zod';
import { type CallOptions, call } from '../api/call';
import { onReconnect } from '../api/connectivity';
import { ignoreApiError } from '../api/error';
import { slot } from '../storage/slot';
import { findEpisode, storeEpisodes } from './store';

const scriptSchema = episodeDetailSchema
  .pick({ showNotes: true, chapters: true })
  .extend({ lines: z.array(transcriptLineSchema.omit({ evidence: true })) });

/** What the Player shows of an episode. */
export type Script = z.infer<typeof scriptSchema>;

const storedScript = (episodeId: string) => slot('account', `script:${episodeId}`, scriptSchema);

/** A script is kept on the device for as long as its audio is. */
export const keepScript = (detail: EpisodeDetail) => storedScript(detail.id).set(scriptSchema.parse(detail));
export const forgetScript = (episodeId: string) => storedScript(episodeId).remove();

/** Also brings the episode's status, audio address and position up to date. */
export async function fetchEpisode(id: string, options?: CallOptions): Promise<EpisodeDetail> {
  const detail = await call('getEpisode', { params: { id } }, options);
  if (findEpisode(id)) storeEpisodes([detail]);
  return detail;
}

export function useScript(episodeId: string) {
  const [data, setData] = useState<Script | undefined>(() => storedScript(episodeId).get());
  const [failed, setFailed] = useState(false);

  const retry = useCallback(async () => {
    const detail = await fetchEpisode(episodeId, { quiet: true }).catch(ignoreApiError);
    setFailed(!detail);
    if (detail) setData((known) => known ?? detail);
  }, [episodeId]);

  useEffect(() => {
    void retry();
    return onReconnect(retry);
  }, [retry]);

  return { data, failed, retry };
}
