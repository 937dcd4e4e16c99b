const MAX_HEADING_LENGTH = 120;

export interface Link {
  text: string;
  href: string;
}

/** A run of text between two breaks, with what the markup said about it. */
export interface Block {
  text: string;
  kind: 'paragraph' | 'heading' | 'listItem';
  /** What lies between this block and the one before it. */
  follows: 'line' | 'paragraph' | 'image' | 'rule';
  links: Link[];
  /** Wholly in bold, as makeshift headings are. */
  isBold: boolean;
  /** Wholly in the type that captions are set in. */
  isCaptionType: boolean;
  /** Someone else's words, set off as a block. */
  isQuoted: boolean;
  /** Part of a figure, data table, code listing, share bar or the like. */
  isFurniture: boolean;
}

export function newBlock(follows: Block['follows'], text = ''): Block {
  return {
    text,
    kind: 'paragraph',
    follows,
    links: [],
    isBold: false,
    isCaptionType: false,
    isQuoted: false,
    isFurniture: false,
  };
}

export function linkedShare({ text, links }: Block): number {
  return links.reduce((length, link) => length + link.text.length, 0) / text.length;
}

export function isHeading({ kind, isBold, text }: Block): boolean {
  return text.length <= MAX_HEADING_LENGTH && (kind === 'heading' || (isBold && !/[.。]$/.test(text)));
}
