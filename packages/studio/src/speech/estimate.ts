import { spokenForm } from './spoken/index.ts';

/** Seconds for each thing that can be counted in a line, fitted by least squares to voiced news sentences. */
const COSTS = [
  { of: /\p{L}/gu, seconds: 0.0319 },
  { of: /[aeiouy]+/gi, seconds: 0.1193 },
  { of: /\p{Lu}/gu, seconds: 0.1269 },
  { of: /[,;:—…(]|[.!?] /g, seconds: 0.0254 },
  { of: /\S+/g, seconds: -0.0281 },
];
const LINE_SEC = 0.05;

/** How long a line's clip is likely to be. The voices keep one pace, so it is the same for all of them. */
export function estimateSec(text: string): number {
  const spoken = spokenForm(text);
  if (!/\p{L}/u.test(spoken)) return 0;
  return COSTS.reduce((sum, { of, seconds }) => sum + seconds * (spoken.match(of)?.length ?? 0), LINE_SEC);
}
