import type { Block } from './block.ts';
import { isBoilerplate } from './boilerplate.ts';
import { endsSentence } from './tidy.ts';

/** Mail programs wrap lines at about 72 characters. */
const WRAPPED_LINE = { shortest: 55, longest: 100 };

/** Joins lines that were broken only to fit a width, and leaves those that the writer broke. */
export function joinWrappedLines(lines: Block[]): Block[] {
  const paragraphs: Block[] = [];
  for (const [index, line] of lines.entries()) {
    const previous = lines[index - 1];
    const paragraph = paragraphs.at(-1);
    if (previous && paragraph && continues(previous, line)) {
      paragraph.text += ` ${line.text}`;
      for (const link of line.links) paragraph.links.push(link);
    } else {
      paragraphs.push({ ...line, links: [...line.links] });
    }
  }
  return paragraphs;
}

function continues(previous: Block, line: Block): boolean {
  if (line.isFurniture || previous.isFurniture || line.kind !== 'paragraph' || previous.kind === 'heading')
    return false;
  if (line.follows !== 'line') return breaksMidSentence(previous.text, line.text);
  if (!endsSentence(previous.text) && /^(?!https?:)\p{Ll}/u.test(line.text)) return true;

  const { length } = previous.text;
  if (length > WRAPPED_LINE.longest) return /[\p{L},]$/u.test(previous.text.slice(-1)) && !isBoilerplate(line.text);
  const wasFull = length >= WRAPPED_LINE.shortest;
  return wasFull && line.text.length <= WRAPPED_LINE.longest && !previous.isBold && !isBoilerplate(line.text);
}

/** Publishing systems sometimes end a paragraph in the middle of a sentence, where an advertisement stood. */
function breaksMidSentence(previous: string, next: string): boolean {
  const isOpen = previous.length > WRAPPED_LINE.longest && /[\p{Ll},]/u.test(previous.slice(-1));
  return isOpen && /^["“‘]?(?!https?:|www\.)\p{Ll}[\p{Ll}-]* /u.test(next);
}
