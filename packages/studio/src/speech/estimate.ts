import type { VoiceId } from '@daybrief/contract';
import { spokenForm } from './spoken/index.ts';

/** How long a line's clip is likely to be. */
export function estimateSec(text: string, _voice: VoiceId): number {
  return 0.25 + spokenForm(text).length * 0.058;
}
