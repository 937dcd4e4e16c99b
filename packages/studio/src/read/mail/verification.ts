import type { Block } from '../text/block.ts';
import { findCode } from './code.ts';
import { asksForConfirmation, findConfirmLink } from './link.ts';

export interface Verification {
  code: string | null;
  confirmLink: string | null;
}

/** A verification gets to its point at once. A longer message counts only if its subject says that it is one. */
const MAX_UNANNOUNCED_LENGTH = 1200;
const MAX_LENGTH = 5000;
const MAX_BLOCKS = 150;
const CODE_SUBJECT =
  /\byour\b.*\b(?:code|pin|passcode)\b|^\W*(?:\w+ )?(?:verification|confirmation|log-?in|sign[ -]in) code/i;

export function findVerification(subject: string, allBlocks: Block[]): Verification {
  const blocks = allBlocks.slice(0, MAX_BLOCKS);
  const lines = blocks.map((block) => block.text.slice(0, MAX_LENGTH).replace(/https?:\/\/\S+/g, '…'));
  const body = lines.join('\n');
  const isAnnounced = asksForConfirmation(`${subject}\n`) || CODE_SUBJECT.test(subject);
  if (body.length > (isAnnounced ? MAX_LENGTH : MAX_UNANNOUNCED_LENGTH)) return { code: null, confirmLink: null };

  const code = findCode(subject, lines);
  const isRequest = code !== null || asksForConfirmation(`${subject}\n${body}`);
  return { code, confirmLink: isRequest ? findConfirmLink(blocks) : null };
}
