import { eld } from 'eld/extrasmall';

/** Names pull a short text towards their own language, so English need only come this close to the likeliest one. */
const CLOSE_SHARE = 0.85;

/** Whether a text is English, or too short to tell. A headline alone can mislead: pass its first sentences with it. */
export function isEnglish(text: string): boolean {
  const found = eld.detect(text);
  const scores = found.getScores();
  return !found.isReliable() || (scores.en ?? 0) >= CLOSE_SHARE * (scores[found.language] ?? 0);
}
