import { tokensOf, wordSet } from '../english/index.ts';

const AFTER_A_COUNT = wordSet('killed dead');
const BEFORE_A_COUNT = wordSet('kill kills killed killing toll');
const VAGUE_COUNTS = new Map(Object.entries({ dozens: 24, scores: 40, hundreds: 200, thousands: 2000 }));
/** What may stand between a count and its word for death: "kills over 28", "28 people killed", "toll rises to 28". */
const BETWEEN = wordSet('more than over nearly about people feared rises climbs reaches to of');

/** How many deaths a headline reports, or 0. Nearness in meaning is blind to numbers. */
export function deathTollOf(headline: string): number {
  const words = tokensOf(headline.slice(0, 300).toLowerCase().replaceAll('at least', ''))
    .map(({ text }) => text)
    .filter((word) => !BETWEEN.has(word));
  function countAt(at: number): number {
    const word = words[at] ?? '';
    // "Crash kills 8-year-old" gives an age.
    return words[at + 1] === '-' ? 0 : (VAGUE_COUNTS.get(word) ?? Number(word.replaceAll(',', '')));
  }
  const counts = words.flatMap((word, at) => [
    // "12 soldiers killed", but not "Man, 34, killed".
    ...(AFTER_A_COUNT.has(word) ? [countAt(at - 1), words[at - 1]?.endsWith('s') ? countAt(at - 2) : 0] : []),
    BEFORE_A_COUNT.has(word) ? countAt(at + 1) : 0,
  ]);
  return Math.max(0, ...counts.filter(Number.isInteger));
}
