import { type Block, linkedShare } from './block.ts';
import { isBoilerplate } from './boilerplate.ts';
import { withoutDamagedFigures } from './damage.ts';
import { withoutCutOff, withoutPointer } from './ending.ts';
import { joinWrappedLines } from './lines.ts';
import { withoutSideSections } from './sections.ts';
import { endsSentence, tidy } from './tidy.ts';

const MAX_CAPTION_LENGTH = 300;
const MAX_HEADLINE_LENGTH = 160;
const MIN_SENTENCE_WORDS = 10;

const MARKDOWN_LINK = /!?\[([^\][]{0,200})\]\(https?:[^\s)]{1,2000}\)/g;
const ASIDES =
  / ?(?:[<([] ?(?:https?:\/\/|mailto:)[^\s<>]{1,2000} ?[>)\]]|\[(?:\d{1,2}|(?:image|cid): ?[^\]]{0,200}|\/?(?:caption|embed|gallery)\b[^\]]{0,200})\])/g;
const POINTS_AT_ADDRESS = /^(?:[^.!?]{0,80}: ?)?https?:\/\/\S+$/;
/** How an embedded post is signed once its markup is gone: "— Name (@handle) May 4, 2026". */
const POST_SIGNATURE = /[—–-] ?[^—–]{1,60} \(@[\w.@-]+\) \w+ \d+, \d{4}/;

/** What an item says, as plain paragraphs with a blank line between them. */
export function cleanText(blocks: Block[], title: string): string {
  const paragraphs = joinWrappedLines(blocks).map(withoutInlineJunk);
  const prose = withoutSideSections(paragraphs).filter(
    (block, index, all) =>
      isProse(block) && !isEmbeddedPost(block, all[index + 1]) && !labelsFigure(block, all[index + 1]),
  );
  const body = prose.filter((block, index) => index > 2 || !sameWords(block.text, title));

  const last = body.at(-1);
  if (last) last.text = withoutCutOff(last.text);
  const end = body.findLastIndex((block) => block.text !== '' && !isLeadIn(block));
  const hasOwnWords = body.some((block) => !block.isQuoted);
  return body
    .slice(0, end + 1)
    .map((block) => (hasOwnWords ? withQuotationMarks(block) : block.text))
    .join('\n\n');
}

/** Plain text has no other way to show that a passage is not the author's own. */
function withQuotationMarks({ text, isQuoted, kind }: Block): string {
  if (!isQuoted || kind === 'heading' || /^["“‘]/.test(text)) return text;
  return `“${text.replaceAll('“', '‘').replaceAll('”', '’')}”`;
}

function withoutInlineJunk(block: Block): Block {
  const hasAside = /[[<]|http/.test(block.text);
  const text = hasAside ? tidy(block.text.replace(MARKDOWN_LINK, '$1').replace(ASIDES, '')) : block.text;
  return { ...block, text: withoutDamagedFigures(withoutPointer(text)).replace(/^[•▪►▶●◦·] ?/, '') };
}

function isProse(block: Block): boolean {
  if (block.text === '' || block.isFurniture || isCaption(block) || isLinkOnly(block)) return false;
  return !POINTS_AT_ADDRESS.test(block.text) && !isBoilerplate(block.text);
}

function isCaption(block: Block): boolean {
  const isUnderPicture = block.follows === 'image' && block.kind === 'paragraph' && !block.isBold;
  return isUnderPicture && block.isCaptionType && block.text.length <= MAX_CAPTION_LENGTH;
}

function isLinkOnly(block: Block): boolean {
  // A headline seldom has a full stop, so a link that ends in one is a sentence of the text.
  const isSentence = block.text.length > MAX_HEADLINE_LENGTH ? endsSentence(block.text) : isLinkedSentence(block);
  if (block.kind === 'heading' || isSentence) return false;
  return linkedShare(block) > (endsSentence(block.text) ? 0.95 : 0.6);
}

function isLinkedSentence({ kind, text }: Block): boolean {
  const capitalised = text.match(/ \p{Lu}/gu)?.length ?? 0;
  const words = text.split(' ').length;
  return kind === 'paragraph' && words >= MIN_SENTENCE_WORDS && capitalised < words / 2 && /[^.]\.["”’]?$/.test(text);
}

function isEmbeddedPost({ text }: Block, next: Block | undefined): boolean {
  if (text.length > 600) return false;
  return POST_SIGNATURE.test(text) || (next !== undefined && POST_SIGNATURE.exec(next.text.slice(0, 150))?.index === 0);
}

/** A cell of a market ticker, such as "Nasdaq" before "12,266.41". */
function labelsFigure({ text }: Block, next: Block | undefined): boolean {
  return text.length < 20 && !endsSentence(text) && /^[-+$€£\d.,%]+(?: bps)?$/.test(next?.text ?? '');
}

/** A heading, or words that introduce something; at the end, what they led to has been removed. */
function isLeadIn(block: Block): boolean {
  return (
    (block.kind === 'heading' && !endsSentence(block.text)) || (block.text.endsWith(':') && block.text.length < 100)
  );
}

function sameWords(text: string, title: string): boolean {
  const letters = (words: string) => words.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
  return Math.abs(text.length - title.length) < 10 && letters(text) === letters(title);
}
