import { type Block, type Link, newBlock } from './block.ts';
import {
  type Attributes,
  BLOCKS,
  furnitureKind,
  isCaptionType,
  MAX_FURNITURE_LENGTH,
  type Visitor,
} from './elements.ts';
import { walkVisible } from './markup.ts';
import { tidy } from './tidy.ts';

/** What an element passes on to the text inside it. */
interface Style extends Pick<Block, 'kind' | 'isBold' | 'isCaptionType' | 'isQuoted' | 'isFurniture'> {
  link: Link | null;
}

interface OpenElement {
  style: Style;
  breaks: boolean;
  isLikelyFurniture: boolean;
  firstBlock: number;
  lengthBefore: number;
  /** Of a row, its cells that hold text; of a table, its rows that have several. */
  filledParts: number;
}

const PLAIN: Style = {
  kind: 'paragraph',
  isBold: false,
  isCaptionType: false,
  isQuoted: false,
  isFurniture: false,
  link: null,
};
const MAX_DATA_CELL_LENGTH = 60;

export function htmlToBlocks(html: string): Block[] {
  const collector = new BlockCollector();
  walkVisible(html, collector);
  collector.endBlock('paragraph');
  return collector.blocks;
}

class BlockCollector implements Visitor {
  readonly blocks: Block[] = [];
  readonly #elements: OpenElement[] = [];
  readonly #tables: OpenElement[] = [];
  #block = newBlock('paragraph');
  #length = 0;

  open(name: string, attributes: Attributes): void {
    const furniture = furnitureKind(name, attributes);
    const breaks = BLOCKS.has(name) || furniture !== null;
    if (breaks) this.endBlock(name === 'hr' ? 'rule' : 'paragraph');
    if (name === 'br') this.endBlock(this.#block.text ? 'line' : 'paragraph');
    if (name === 'img') this.#noteImage(attributes);

    const outer = this.#elements.at(-1)?.style ?? PLAIN;
    const element: OpenElement = {
      style: {
        kind: /^h[1-6]$/.test(name) ? 'heading' : name === 'li' ? 'listItem' : outer.kind,
        isBold: outer.isBold || name === 'b' || name === 'strong',
        isCaptionType: outer.isCaptionType || isCaptionType(name, attributes),
        // Mail programs put a whole forwarded message in a blockquote of the type "cite".
        isQuoted: outer.isQuoted || (name === 'blockquote' && attributes.type !== 'cite'),
        isFurniture: outer.isFurniture || furniture === 'certain',
        link: name === 'a' && attributes.href ? { text: '', href: attributes.href } : outer.link,
      },
      breaks,
      isLikelyFurniture: furniture === 'likely',
      firstBlock: this.blocks.length,
      lengthBefore: this.#length,
      filledParts: 0,
    };
    this.#elements.push(element);
    if (name === 'table') this.#tables.push(element);
  }

  text(text: string): void {
    const block = this.#block;
    const { link, kind, isBold, isCaptionType, isQuoted, isFurniture } = this.#elements.at(-1)?.style ?? PLAIN;
    const isBlank = text.trim() === '';
    if (block.text === '') {
      if (isBlank) return;
      Object.assign(block, { kind, isBold, isCaptionType, isQuoted, isFurniture });
    } else if (!isBlank) {
      block.isBold &&= isBold;
      block.isCaptionType &&= isCaptionType;
    }
    block.text += text;
    if (!link) return;
    if (block.links.at(-1)?.href !== link.href) block.links.push({ ...link });
    const current = block.links.at(-1);
    if (current) current.text += text;
  }

  close(name: string): void {
    const element = this.#elements.pop();
    if (!element?.breaks) return;
    this.endBlock('paragraph');

    const length = this.#length - element.lengthBefore;
    const row = this.#elements.at(-1);
    const table = this.#tables.at(-1);
    if ((name === 'td' || name === 'th') && row && length > 0) row.filledParts += 1;
    if (name === 'tr' && table && isDataRow(element.filledParts, length)) table.filledParts += 1;
    if (name === 'table') this.#tables.pop();

    const isDataTable = name === 'table' && element.filledParts > 1 && length < element.filledParts * 400;
    if (isDataTable || (element.isLikelyFurniture && length <= MAX_FURNITURE_LENGTH)) {
      for (const block of this.blocks.slice(element.firstBlock)) block.isFurniture = true;
    }
  }

  endBlock(follows: Block['follows']): void {
    const block = this.#block;
    if (block.text === '') {
      if (block.follows === 'line' || follows === 'rule') block.follows = follows;
      return;
    }
    block.text = tidy(block.text);
    for (const link of block.links) link.text = tidy(link.text);
    if (block.text !== '') this.blocks.push(block);
    this.#length += block.text.length;
    this.#block = newBlock(block.text === '' && block.follows !== 'line' ? block.follows : follows);
  }

  #noteImage({ width, height, alt = '', class: classes = '' }: Attributes): void {
    if (this.#block.text !== '') return;
    const href = this.#elements.at(-1)?.style.link?.href;
    // A button drawn as a picture is not spoken, but may be the one that confirms a subscription.
    const text = href ? tidy(alt) : '';
    if (href && text) this.blocks.push({ ...newBlock('paragraph', text), links: [{ text, href }], isFurniture: true });

    const isIcon = Number(width) < 100 || Number(height) < 50 || /emoji|smiley|icon/.test(classes);
    if (!isIcon) this.#block.follows = 'image';
  }
}

/** Mail is laid out in tables too, but only data comes as several short cells side by side. */
function isDataRow(cells: number, length: number): boolean {
  return cells > 1 && length / cells < MAX_DATA_CELL_LENGTH;
}
