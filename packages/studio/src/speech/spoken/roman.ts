import { wordSet } from '../../english/words.ts';
import { rewrite } from './context.ts';
import { END, ordinal, pattern, quantity } from './words.ts';

const VALUES: Record<string, number> = { I: 1, V: 5, X: 10, L: 50 };
const RULERS =
  wordSet(`Abdullah Albert Alexander Alfonso Benedict Carlos Catherine Charles Clement Edward Elizabeth Felipe
  Ferdinand Francis Frederick Frederik George Gregory Gustaf Harald Hassan Henry Innocent James John Leo Leopold Louis
  Margrethe Mary Mohammed Mswati Napoleon Nicholas Paul Peter Philip Pius Rama Ramesses Ramses Richard Wilhelm William`);
const NUMBERED =
  wordSet(`act appendix article book bowl category chapter class division episode grade level mark part phase
  schedule section stage tier title type volume war artemis saturn vatican`);

const NUMERAL = pattern(
  String.raw`(?<=(?<word>\b\p{L}{2,20}),? )(?=[IVXL])(?:XL|L?X{0,3})(?:IX|IV|V?I{0,3})(?<=[IVXL])${END}(?![-.&]\p{L})`,
);
const PRONOUN_NEXT =
  /^(?:'(?:m|ve|d|ll)| (?:am|was|have|had|think|thought|would|will|can|could|do|did|don|know|knew|said|saw|met|read))\b/;

function numberOf(numeral: string): number {
  const values = [...numeral].map((letter) => VALUES[letter] ?? 0);
  return values.reduce((sum, value, index) => sum + (value < (values[index + 1] ?? 0) ? -value : value), 0);
}

export function sayRomanNumerals(text: string): string {
  const said = text.replace(/\bWW ?(II|I|[12])\b/g, 'World War $1');
  return rewrite(said, NUMERAL, ({ word = '' }, { before, after }, numeral) => {
    const isName = /^\p{Lu}\p{Ll}/u.test(word);
    if (numeral.length === 1 && before.endsWith(', ')) return undefined;
    if (numeral === 'I' && !before.endsWith('World War ') && (!isName || PRONOUN_NEXT.test(after))) return undefined;
    const value = numberOf(numeral);
    if (NUMBERED.has(word.toLowerCase())) return quantity(String(value));
    const isMiddleInitial = numeral.length === 1 && /^ \p{Lu}/u.test(after);
    if (RULERS.has(word) && !isMiddleInitial) return `the ${ordinal(value)}`;
    // "GTA V" is a title, and "USA V England" a match.
    const isTitle = /^\p{Lu}{2,5}$/u.test(word) && !before.endsWith(', ');
    if (isTitle && numeral === 'V' && !isMiddleInitial) return quantity('5');
    if (!(isName || isTitle) || numeral.length === 1 || /^(?:XL|LI|XI|LV|XXX?)$/.test(numeral)) return undefined;
    const isHeir = value <= 4 && /\p{Lu}\p{Ll}+ \p{Lu}\.? \p{Lu}\p{Ll}+,? $/u.test(before);
    return isHeir ? `the ${ordinal(value)}` : quantity(String(value));
  });
}
