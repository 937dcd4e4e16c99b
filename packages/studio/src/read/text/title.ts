import { decodeHTMLStrict } from 'entities';
import { hasDamagedFigure } from './damage.ts';
import { readSuperscript } from './superscript.ts';
import { tidy } from './tidy.ts';

const MAX_TITLE_LENGTH = 400;
const MADE_TITLE_LENGTH = 100;

/** Only tags that format a headline go: one about "the <dialog> element" keeps its words. */
const FORMATTING =
  /<\/?(?:a|b|i|u|em|strong|span|font|sup|sub|small|code|cite|mark|abbr|q|tt)(?: [^<>]*)?>|<!\[CDATA\[|\]\]>/gi;
const STRUCK = /<(s|strike|del)>.{0,200}?<\/\1>/gi;
const RAISED = /<sup>([^<]{1,20})<\/sup>/gi;
const BREAKS = /<\/?(?:br|p|div|img|h[1-6])(?: [^<>]*|\/)?>/gi;

/** A title, name or label as plain text, whether it came as text or as HTML. */
export function plainTitle(written: string | undefined): string {
  if (!written) return '';
  const decoded = decodeHTMLStrict(written.slice(0, 10 * MAX_TITLE_LENGTH));
  const settled = decoded
    .replace(STRUCK, '')
    .replace(RAISED, (all, raised: string, at: number, text: string) =>
      readSuperscript(raised, text.slice(0, at), text.slice(at + all.length)),
    );
  const title = tidy(settled.replace(FORMATTING, '').replace(BREAKS, ' '));
  return hasDamagedFigure(title) ? '' : shorten(title, MAX_TITLE_LENGTH);
}

/** A title for an item that has none: how its text begins. */
export function titleFromText(text: string): string {
  const opening = text.slice(0, 2 * MADE_TITLE_LENGTH).split('\n')[0] ?? '';
  const firstSentence = /^.{20,}?\p{Ll}{3}[.!?](?= \p{Lu})/u.exec(opening)?.[0];
  return shorten(firstSentence ?? opening, MADE_TITLE_LENGTH);
}

function shorten(text: string, length: number): string {
  if (text.length <= length) return text;
  const lastSpace = text.lastIndexOf(' ', length);
  return `${tidy(text.slice(0, lastSpace > 0 ? lastSpace : length))}…`;
}
