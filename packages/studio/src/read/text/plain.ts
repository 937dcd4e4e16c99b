import { type Block, newBlock } from './block.ts';
import { tidy } from './tidy.ts';

const RULE = /^[-_=*~+#—–─━•·. ]{2,}$/;
const ADDRESS = /https?:\/\/[^\s<>"]+/g;

/** Plain text as one block a line. The light markup that people type is taken for what it means. */
export function plainToBlocks(plain: string): Block[] {
  const blocks: Block[] = [];
  let follows: Block['follows'] = 'paragraph';
  let isCode = false;

  for (const written of plain.split(/\r\n|[\r\n]/)) {
    const line = tidy(written).replace(/^[> ]+/, '');
    if (line.startsWith('```')) {
      isCode = !isCode;
    } else if (line === '') {
      if (follows === 'line') follows = 'paragraph';
    } else if (RULE.test(line)) {
      follows = 'rule';
    } else {
      blocks.push({ ...readLine(line, follows), isFurniture: isCode || line.startsWith('|') });
      follows = 'line';
    }
  }
  return blocks;
}

function readLine(line: string, follows: Block['follows']): Block {
  const marker = /^(?:#{1,6}|[-*•]) /.exec(line)?.[0] ?? '';
  const text = line
    .slice(marker.length)
    .replace(/~~[^~]{1,300}~~ ?/g, '')
    .replace(/(?<![\w*])(\*{1,2})(?=\S)([^*]{1,300})(?<=\S)\1(?![\w*])/g, '$2');
  const block = newBlock(follows, text);
  if (marker) block.kind = marker.startsWith('#') ? 'heading' : 'listItem';
  block.links = (text.match(ADDRESS) ?? []).map((address) => ({
    text: '',
    href: address.replace(/[.,;:!?)\]]{1,3}$/, ''),
  }));
  return block;
}
