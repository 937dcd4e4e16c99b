import type { TranscriptLine } from '@daybrief/contract';
import { type Remix, remixEpisode } from '../mix/remix.ts';
import type { Speech } from '../speech/index.ts';
import { PUBLIC_SCOPE, type Scope } from '../types.ts';
import type { EpisodeOptions } from './types.ts';

/** What is stored of an episode whose audio is lost. */
export interface RemakeRequest extends Omit<Remix, 'clips'> {
  lines: TranscriptLine[];
  dueAt: Date;
  /** The listener's own. A transcript does not say which lines are private, so new clips are all kept there. */
  scope: Scope;
}

export async function remake(
  speech: Speech,
  { lines, dueAt, scope, ...episode }: RemakeRequest,
  { signal, onProgress }: EpisodeOptions = {},
): Promise<Uint8Array> {
  let done = 0;
  const clips = await Promise.all(
    lines.map(async ({ text, voice, startSec }) => {
      const { frames } =
        (await speech.findClip({ text, voice, scope: PUBLIC_SCOPE })) ??
        (await speech.clip({ text, voice, scope }, { dueAt, signal }));
      onProgress?.({ stage: 'rendering', done: ++done, total: lines.length });
      return { startSec, frames };
    }),
  );
  return remixEpisode({ ...episode, clips });
}
