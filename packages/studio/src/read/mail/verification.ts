import type { Block } from '../text/block.ts';
import { findCode, findUnnamedCode } from './code.ts';
import { asksForConfirmation, findConfirmLink, findOnlyLink, hasConfirmAddress, hasConfirmWord } from './link.ts';
import { isMoreThanRequest } from './report.ts';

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

/** `body` is the message without its footer. A code or link that is named as one may stand anywhere in `allBlocks`. */
export function findVerification(subject: string, allBlocks: Block[], body: string): Verification {
  const isAnnounced = asksForConfirmation(subject);
  const maxLength = isAnnounced || CODE_SUBJECT.test(subject) ? MAX_LENGTH : MAX_UNANNOUNCED_LENGTH;
  if (body.length > maxLength) return NO_VERIFICATION;

  const blocks = allBlocks.slice(0, MAX_BLOCKS);
  const lines = blocks.map((block) => block.text.replace(/https?:\/\/\S+/g, '…').slice(0, MAX_LENGTH + 1));
  // Senders word these in endless ways, so in what is plainly not news the word "confirm" is enough.
  const isNews = isMoreThanRequest(body);
  const isPlainRequest = !isNews && (hasConfirmWord(body) || hasConfirmAddress(blocks));
  const named = findCode(subject, lines);
  const isRequest = named !== null || isAnnounced || isPlainRequest || asksForConfirmation(lines.join('\n'));
  const link = isRequest ? findConfirmLink(blocks) : null;
  const code = named ?? (isNews ? null : findUnnamedCode(subject, body, link !== null));
  return { code, confirmLink: link ?? ((isAnnounced || isPlainRequest) && !code ? findOnlyLink(blocks) : null) };
}
