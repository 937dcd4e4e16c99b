import { Parser } from 'htmlparser2';
import { tidy } from './tidy.ts';

export function toBlocks(html: string): string[] {
  let text = '';
  let skip = 0;
  const skipped = /^(script|style|figure|table|pre|head)$/;
  const block = /^(p|div|br|li|h\d|td|blockquote)$/;
  new Parser({
    onopentag: (name) => {
      if (skipped.test(name)) skip++;
      if (block.test(name)) text += '\0';
    },
    onclosetag: (name) => {
      if (skipped.test(name)) skip--;
      if (block.test(name)) text += '\0';
    },
    ontext: (piece) => {
      if (!skip) text += piece;
    },
  }).end(html);
  return text.split('\0').map(tidy).filter(Boolean);
}
