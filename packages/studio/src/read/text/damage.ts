import { splitSentences } from '../../english/sentences.ts';

/** A lost byte beside a figure may have been its currency, its sign or the dash of a range. */
export const hasDamagedFigure = (text: string) => text.includes('\ufffd');

export function withoutDamagedFigures(paragraph: string): string {
  if (!hasDamagedFigure(paragraph)) return paragraph;
  return splitSentences(paragraph)
    .filter((sentence) => !hasDamagedFigure(sentence))
    .join(' ');
}
