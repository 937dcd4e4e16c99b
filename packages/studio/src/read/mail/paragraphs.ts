import type { Paragraph } from '@daybrief/contract';
import { webAddress } from '../fetch/address.ts';
import { type Block, isHeading } from '../text/block.ts';
import { joinWrappedLines } from '../text/lines.ts';

/** With the links' addresses. A long issue comes to a third of this. */
const MAX_LENGTH = 400_000;

/** A message as the listener reads it: every word and link, and a note of what could not be kept. */
export function toParagraphs(blocks: Block[], attachments: string[]): Paragraph[] {
  const paragraphs: Paragraph[] = [];
  let room = MAX_LENGTH;
  for (const block of joinWrappedLines(blocks)) {
    if (room <= 0) break;
    const paragraph = { isHeading: isHeading(block), spans: toSpans(block, room) };
    room -= JSON.stringify(paragraph).length;
    paragraphs.push(paragraph);
  }
  if (room <= 0) paragraphs.push(note('The rest of this message was too long to keep.'));
  if (attachments.length > 0) paragraphs.push(note(`Attachments are not kept: ${attachments.slice(0, 20).join(', ')}`));
  return paragraphs;
}

function toSpans({ text, links }: Block, room: number): Paragraph['spans'] {
  const spans: Paragraph['spans'] = [];
  let rest = text.slice(0, room).toWellFormed();
  for (const link of links.slice(0, 200)) {
    // In plain text an address is its own words.
    const words = link.text || link.href;
    const href = webAddress(link.href);
    const at = href ? rest.indexOf(words) : -1;
    if (!href || at < 0) continue;
    spans.push({ text: rest.slice(0, at) }, { text: words, href });
    rest = rest.slice(at + words.length);
  }
  return [...spans, { text: rest }].filter((span) => span.text !== '');
}

const note = (text: string): Paragraph => ({ isHeading: false, spans: [{ text: `[${text}]` }] });
