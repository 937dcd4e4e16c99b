import { decodeHTML } from 'entities';
import { MAX_MARKUP_LENGTH } from '../limits.ts';
import type { Block } from './block.ts';
import { htmlToBlocks } from './html.ts';
import { plainToBlocks } from './plain.ts';

const TAG = /<(?:\/[a-z][a-z\d]*>|(?:p|br|hr|img|div|a|li|span|iframe|script|style)[\s/>]|!--)/i;
const ESCAPED_TAG = /&lt;(?:\/(?:p|a|div)&gt;|br ?\/?&gt;|img )/i;
const PARAGRAPH_TAG = /<(?:p|br|div|li|td)[\s/>]/i;

/** Reads an item's body, which feeds give as HTML, as HTML escaped twice or as plain text, and seldom label truly. */
export function toBlocks(body: string): Block[] {
  if (!TAG.test(body)) {
    if (ESCAPED_TAG.test(body)) return htmlToBlocks(decodeHTML(body));
    return plainToBlocks(decodeHTML(body.slice(0, MAX_MARKUP_LENGTH)));
  }
  return htmlToBlocks(PARAGRAPH_TAG.test(body) ? body : body.replace(/\n[ \t\r]*\n/g, '<p>'));
}
