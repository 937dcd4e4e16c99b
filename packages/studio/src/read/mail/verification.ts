import type { Block } from '../text/block.ts';
import { findCode } from './code.ts';
import { asksForConfirmation, findConfirmLink, findOnlyLink } from './link.ts';

export interface Verification {
  code: string | null;
  confirmLink: string | null;
}

export const NO_VERIFICATION: Verification = { code: null, confirmLink: null };

/** A verification gets to its point at once. A longer message counts only if its subject says that it is one. */
const MAX_UNANNOUNCED_LENGTH = 1200;
const MAX_LENGTH = 5000;
const MAX_BLOCKS = 150;
const CODE_SUBJECT =
  /\byour\b.*\b(?:code|pin|passcode)\b|^\W*(?:\w+ )?(?:verification|confirmation|log-?in|sign[ -]in) code/i;

/** `withoutFooter` only measures the message: a code or link may stand anywhere in `allBlocks`. */
export function findVerification(subject: string, allBlocks: Block[], withoutFooter: Block[]): Verification {
  const isAnnounced = asksForConfirmation(subject);
  const maxLength = isAnnounced || CODE_SUBJECT.test(subject) ? MAX_LENGTH : MAX_UNANNOUNCED_LENGTH;
  if (toLines(withoutFooter).join('').length > maxLength) return NO_VERIFICATION;

  const blocks = allBlocks.slice(0, MAX_BLOCKS);
  const lines = toLines(blocks);
  const code = findCode(subject, lines);
  const isRequest = code !== null || isAnnounced || asksForConfirmation(lines.join('\n'));
  if (!isRequest) return NO_VERIFICATION;
  return { code, confirmLink: findConfirmLink(blocks) ?? (isAnnounced && !code ? findOnlyLink(blocks) : null) };
}

function toLines(blocks: Block[]): string[] {
  return blocks.map((block) => block.text.replace(/https?:\/\/\S+/g, '…').slice(0, MAX_LENGTH + 1));
}
