import { Parser } from 'htmlparser2';
import { MAX_DEPTH, MAX_MARKUP_LENGTH } from '../limits.ts';
import { isUnseen, type Visitor } from './elements.ts';
import { InlineRuns } from './inline.ts';

/** A tag costs about as much to read as this many characters. */
const TAG_LENGTH = 10;

/**
 * Visits what a reader of the markup would see, in one pass. It stops where nesting or length becomes absurd.
 * Inline pictures and style sheets add no length, however large they are.
 */
export function walkVisible(html: string, reader: Visitor): void {
  const visitor = new InlineRuns(reader);
  let depth = 0;
  let length = 0;
  let unseenAt = Number.POSITIVE_INFINITY;

  const parser = new Parser(
    {
      onopentag(name, attributes) {
        depth += 1;
        length += TAG_LENGTH;
        if (depth > MAX_DEPTH || length > MAX_MARKUP_LENGTH) return parser.pause();
        if (depth > unseenAt) return;
        if (isUnseen(name, attributes)) unseenAt = depth;
        else visitor.open(name, attributes);
      },
      ontext(text) {
        if (depth >= unseenAt || length > MAX_MARKUP_LENGTH) return;
        visitor.text(text.slice(0, MAX_MARKUP_LENGTH - length));
        length += text.length;
      },
      onclosetag(name) {
        if (depth < unseenAt) visitor.close(name);
        if (depth === unseenAt) unseenAt = Number.POSITIVE_INFINITY;
        depth -= 1;
      },
    },
    // Feeds carry XHTML, in which <iframe/> is empty and does not swallow what follows.
    { recognizeSelfClosing: true },
  );
  parser.end(html);
  visitor.flush();
}
