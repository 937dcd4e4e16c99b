import type { Block } from '../text/block.ts';
import { anyOf, endsSentence } from '../text/tidy.ts';

const TAG =
  '(?:ext(?:ern(?:al|e)?)?|outside|caution|spam|suspected spam|bulk|unverified)(?: (?:e-?mail|mail|sender|message))?';
const SUBJECT_TAG = new RegExp(
  `(?:[[({<]|\\*+) ?${TAG} ?(?:[\\])}>]|\\*+):? ?|(?<=^|: )ext(?:ernal)?(?: (?:e-?mail|sender))?(?::| -) ?`,
  'gi',
);

/** A banner speaks of the message that it stands in. News of some other e-mail does not. */
const BANNER = anyOf([
  /^.{0,40}\b(?:this|the following) (?:e-?mail|message|mail|sender)\b.{0,60}\b(?:external|outside|untrusted|not (?:originate|sent|come) from)/,
  /^\W*(?:(?:caution|warning|attention|notice|alert)\W+)?(?:this is an |(?:e-?mail|message) from an )?(?:(?:external|outside) (?:e-?mail|mail|message|sender|source)(?: warning| alert)?|external) ?(?:[:.!,\]*]|[-–—] |$)/,
  /^\W*(?:(?:caution|warning|attention|please|use|exercise|be)\W+){0,3}(?:do not|don['’]t|never|avoid|caution|careful|think before)\b.{0,40}\b(?:click|open)\w*\b.{0,40}\blinks?\b.{0,40}\b(?:attachments?|unless)\b/,
  /^\W*(?:caution|warning|notice|attention|alert|this came from)\b(?=.{0,60}\b(?:external|outside)\b).{0,120}\b(?:e-?mail|sender|attachments)\b/,
  /^(?:you|some people who received this message) don['’]t often get e-?mail from|^you have not previously corresponded|^report suspicious$|pfptBanner(?:Start|End)$/,
]);
const MAX_BANNER_LENGTH = 400;

/** A company's mail gateway marks what comes from outside, and listeners forward their mail through one. */
export function withoutGatewayTags(subject: string): string {
  return subject.replace(SUBJECT_TAG, '').trim();
}

/** Gateways put their warning above a message or below it. */
export function withoutGatewayBanners(blocks: Block[]): Block[] {
  const passages = toPassages(blocks);
  const isBanner = (passage: Block[], index: number) => {
    if (index > 5 && index < passages.length - 2) return false;
    const text = passage.map((block) => block.text).join(' ');
    return text.length <= MAX_BANNER_LENGTH && BANNER.test(text);
  };
  return passages.filter((passage, index) => !isBanner(passage, index)).flat();
}

/** Keeps together the lines that one sentence was wrapped over. */
function toPassages(blocks: Block[]): Block[][] {
  const passages: Block[][] = [];
  for (const [index, block] of blocks.entries()) {
    const above = blocks[index - 1]?.text ?? '';
    if (block.follows === 'line' && above.length > 50 && !endsSentence(above)) passages.at(-1)?.push(block);
    else passages.push([block]);
  }
  return passages;
}
