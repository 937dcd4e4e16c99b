import { sayAbbreviations } from './abbreviations.ts';
import { calmShouting, sayCapitals } from './capitals.ts';
import { sayCodes, sayLabels } from './codes.ts';
import { sayDates } from './dates.ts';
import { sayMoney } from './money.ts';
import { sayArithmetic, sayNumbers } from './numbers.ts';
import { plainWords } from './plain.ts';
import { loadPronunciations, type Pronunciations, pronounce } from './pronunciations.ts';
import { sayRomanNumerals } from './roman.ts';
import { sayScores } from './scores.ts';
import { sayComparisons, saySymbols } from './symbols.ts';
import { sayTimes } from './times.ts';
import { sayUnits } from './units.ts';

export { loadPronunciations, type Pronunciations };

const builtIn = loadPronunciations();

/** The particular comes before the general: each step takes the figures it understands and leaves the rest. */
const STEPS = [
  calmShouting,
  sayComparisons,
  sayMoney,
  sayAbbreviations,
  sayRomanNumerals,
  sayDates,
  sayTimes,
  sayLabels,
  sayUnits,
  sayScores,
  sayArithmetic,
  sayCodes,
  sayNumbers,
  sayCapitals,
  saySymbols,
];

/** The words of a text as a newsreader says them, with the punctuation that guides the voice. */
export function spokenForm(text: string, pronunciations: Pronunciations = builtIn): string {
  const plain = pronounce(plainWords(text), pronunciations);
  return STEPS.reduce((said, step) => step(said), plain);
}
