const SMALL = `zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen
  seventeen eighteen nineteen twenty`.split(/\s+/);

/** A number as digits, so that "twelve" is "12" and "1,200" is "1200". "One" is too often a pronoun to count. */
export function cardinalOf(word: string): string | null {
  if (/\d/.test(word)) return word.toLowerCase().replaceAll(',', '');
  const value = SMALL.indexOf(word.toLowerCase());
  return value > 1 ? String(value) : null;
}
