import { type Block, isHeading, linkedShare } from './block.ts';
import { anyOf, endsSentence } from './tidy.ts';

const RELATED_HEADING = anyOf([
  /^(?:related|recommended|similar|popular|trending|latest|further|suggested|more|other)(?: (?:great|top|related|wired))*(?: (?:stories|articles?|posts|reading|reads|links|content|coverage|news|videos?|topics|for you))?\W*$/,
  /^(?:more (?:from|on|in|like|about)|read (?:more|next|also)|see also|also (?:read|on|in)|you (?:may|might) (?:also )?(?:like|enjoy)|what to read|most (?:read|popular)|editors?['’]s? picks|explore more)\b/,
]);

const SPONSOR_LABEL = anyOf([
  /^(?:(?:today['’]s|this) \w+ is )?(?:together with|sponsored by|presented by|brought to you by|in partnership with|supported by|a (?:message|word|note) from (?!the|me\b)) ?\S/,
  /^(?:(?:from|thanks to) )?(?:our |today['’]s |this week['’]s )?(?:sponsor(?:s|ed|ship)?|partners?)(?: (?:content|post|message|links?))?\W*$|[([](?:sponsor(?:ed)?|ad)[)\]]$/,
]);
const SPONSORED_PARAGRAPH =
  /^\W{0,3}(?:a message from [^:.]{1,50}|sponsor(?:ed)?(?: by [^:.]{1,50})?):|[.!]\*$|[([]sponsor(?:ed)?[)\]]$|^\*\w[^*]*$/i;

const HOUSEKEEPING_HEADING = anyOf([
  /^(?:share (?:the|this|with)\b|refer(?:rals?| a friend)|spread the word|become a (?:member|subscriber)|advertise|about the authors?|classifieds|work with (?:us|me)|we['’]re hiring)/,
  /^(?:want more\b|check out more|(?:what['’]d|what did|how did) you (?:think|like)|rate (?:this|today)|what['’]s in today|in (?:this|today['’]s) (?:issue|edition))/,
  /^(?:games?|puzzles?|answers?|(?:\w+ )?trivia|footnotes|references)\W*$/,
]);

const MAX_LABEL_LENGTH = 100;
const MAX_SECTION_BLOCKS = 9;

/** Drops lists of related links, sponsors' messages and housekeeping, each with the label that announces it. */
export function withoutSideSections(blocks: Block[]): Block[] {
  const kept: Block[] = [];
  let hasProse = false;
  let resumeAt = 0;

  for (const [index, block] of blocks.entries()) {
    if (index < resumeAt) continue;
    const label = block.text.length <= MAX_LABEL_LENGTH ? block.text.replace(/^[^\p{L}]+/u, '') : '';

    if (RELATED_HEADING.test(label) && !endsSentence(label)) {
      resumeAt = endOfLinks(blocks, index + 1);
    } else if (SPONSOR_LABEL.test(label) && (isHeading(block) || !endsSentence(label))) {
      // In a masthead, the sponsor's name is followed by the news itself.
      if (hasProse || /\)$/.test(label)) resumeAt = endOfSection(blocks, index + 1);
    } else if (hasProse && isHeading(block) && HOUSEKEEPING_HEADING.test(label)) {
      resumeAt = endOfSection(blocks, index + 1);
    } else if (block.text.length > 600 || !SPONSORED_PARAGRAPH.test(block.text)) {
      kept.push(block);
      hasProse ||= block.text.length > 60 && endsSentence(block.text);
    }
  }
  return kept;
}

function endOfLinks(blocks: Block[], start: number): number {
  let end = start;
  while (isLinkLike(blocks[end])) end += 1;
  return end;
}

function isLinkLike(block: Block | undefined): boolean {
  if (!block) return false;
  if (linkedShare(block) >= 0.5) return true;
  if (block.kind === 'listItem')
    return block.text.length < 120 && (block.links.length > 0 || !endsSentence(block.text));
  return !isHeading(block) && block.text.length < 120 && !endsSentence(block.text);
}

/** A section runs to the next heading or rule after its own text. With neither in sight, only its first paragraph and list go. */
function endOfSection(blocks: Block[], start: number): number {
  const ahead = blocks.slice(start, start + MAX_SECTION_BLOCKS);
  const firstText = ahead.findIndex((block) => !isHeading(block));
  const next = ahead.findIndex((block, index) => index > firstText && (isHeading(block) || block.follows === 'rule'));
  if (next >= 0) return start + next;

  const nextParagraph = ahead.findIndex((block, index) => index > firstText && block.kind === 'paragraph');
  return start + (nextParagraph >= 0 ? nextParagraph : ahead.length);
}
