import { type Attributes, BLOCKS, type Visitor } from './elements.ts';
import { readSuperscript } from './superscript.ts';

type Opening = { type: 'open'; name: string; attributes: Attributes };
type Closing = { type: 'close'; name: string; opening?: Opening & { before: string } };
type Text = { type: 'text'; text: string; isRaised: boolean };

const CONTEXT_LENGTH = 16;
/** Controls stand apart from prose, except where a word of a sentence has been made into one. */
const CONTROLS = new Set(['button', 'label']);
const GOES_ON = /^\s*[\p{Ll},.;:!?’')]/u;
const IS_UNFINISHED = /[\p{L}\p{N},(“]\s*$/u;

const endsRun = (name: string) => (BLOCKS.has(name) && !CONTROLS.has(name)) || name === 'br' || name === 'img';

/**
 * Holds back each run of inline markup until it can be seen whole. An element inside a sentence is part of that
 * sentence, so it is passed on without the names that would have it taken for a caption, byline or menu.
 */
export class InlineRuns implements Visitor {
  readonly #next: Visitor;
  #run: (Opening | Closing | Text)[] = [];
  #open: NonNullable<Closing['opening']>[] = [];
  #before = '';

  constructor(next: Visitor) {
    this.#next = next;
  }

  open(name: string, attributes: Attributes): void {
    if (endsRun(name)) {
      this.flush();
      this.#next.open(name, attributes);
      return;
    }
    const opening = { type: 'open', name, attributes, before: this.#before } as const;
    this.#run.push(opening);
    this.#open.push(opening);
  }

  text(text: string): void {
    const last = this.#run.at(-1);
    if (last?.type === 'text') last.text += text;
    else this.#run.push({ type: 'text', text, isRaised: this.#open.slice(-3).some(({ name }) => name === 'sup') });
    this.#before = (this.#before + text.slice(-CONTEXT_LENGTH)).slice(-CONTEXT_LENGTH);
  }

  close(name: string): void {
    this.#run.push({ type: 'close', name, opening: endsRun(name) ? undefined : this.#open.pop() });
    if (endsRun(name)) this.flush();
  }

  flush(): void {
    const run = this.#run;
    const textAfter = textAfterEach(run);
    for (const [index, event] of run.entries()) {
      if (event.type === 'close') unnameInSentence(event, textAfter[index] ?? '');
    }
    let before = '';
    for (const [index, event] of run.entries()) {
      if (event.type === 'open') this.#next.open(event.name, event.attributes);
      else if (event.type === 'close') this.#next.close(event.name);
      else {
        const text = event.isRaised ? readSuperscript(event.text, before, textAfter[index] ?? '') : event.text;
        this.#next.text(text);
        before = (before + text).slice(-CONTEXT_LENGTH);
      }
    }
    this.#run = [];
    this.#open = [];
    this.#before = '';
  }
}

function textAfterEach(run: (Opening | Closing | Text)[]): string[] {
  const texts = new Array<string>(run.length);
  let after = '';
  for (let index = run.length - 1; index >= 0; index--) {
    texts[index] = after;
    const event = run[index];
    if (event?.type === 'text') after = (event.text.replace(/\s+/g, ' ') + after).slice(0, CONTEXT_LENGTH);
  }
  return texts;
}

function unnameInSentence(closing: Closing, after: string): void {
  const { opening } = closing;
  if (!opening || !(GOES_ON.test(after) || (IS_UNFINISHED.test(opening.before) && /[\p{L}\p{N}]/u.test(after)))) return;
  const { href, style } = opening.attributes;
  opening.attributes = { href, style };
  if (CONTROLS.has(opening.name)) opening.name = closing.name = 'span';
}
