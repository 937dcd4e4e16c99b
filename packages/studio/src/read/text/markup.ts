import { Parser } from 'htmlparser2';
import { MAX_DEPTH } from '../limits.ts';
import { type Attributes, isUnseen } from './elements.ts';
import { InlineRuns } from './inline.ts';

export interface Visitor {
  open(name: string, attributes: Attributes): void;
  text(text: string): void;
  close(name: string): void;
}

/** Visits what a reader of the markup would see, in one pass. It stops where nesting becomes absurd. */
export function walkVisible(html: string, reader: Visitor): void {
  const visitor = new InlineRuns(reader);
  let depth = 0;
  let unseenAt = Number.POSITIVE_INFINITY;

  const parser = new Parser(
    {
      onopentag(name, attributes) {
        depth += 1;
        if (depth > MAX_DEPTH) return parser.pause();
        if (depth > unseenAt) return;
        if (isUnseen(name, attributes)) unseenAt = depth;
        else visitor.open(name, attributes);
      },
      ontext(text) {
        if (depth < unseenAt) visitor.text(text);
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
