import type { Paragraph } from '@daybrief/contract';
import { checkDecoded } from '../decode.ts';
import { ReadError } from '../error.ts';
import { checkSize, MAX_MAIL_BYTES } from '../limits.ts';
import { cleanText } from '../text/clean.ts';
import { joinWrappedLines } from '../text/lines.ts';
import { tidy } from '../text/tidy.ts';
import { plainTitle } from '../text/title.ts';
import { withoutFooter } from './footer.ts';
import { unwrapForwards } from './forward.ts';
import { withoutGatewayBanners } from './gateway.ts';
import { toParagraphs } from './paragraphs.ts';
import { type Letter, parseEmail, toLetters } from './parse.ts';
import { isAccountNotice, isAutomaticReply, isPurchase } from './transactional.ts';
import { findVerification, NO_VERIFICATION } from './verification.ts';

export interface Mail {
  isVerification: boolean;
  /** Without spaces or hyphens. */
  code: string | null;
  confirmLink: string | null;
  /** A receipt, welcome note, bounce or account notice, which is read on air only if the listener asks. */
  isTransactional: boolean;
  /** The address of the sender; of a forward, the original sender. */
  sender: string;
  /** What to call the sender in a notice and on air. */
  senderName: string;
  subject: string;
  /** What a show may tell. */
  text: string;
  /** All that it says, for the listener to read. */
  paragraphs: Paragraph[];
  /** The further messages of a forward that has several attached. */
  others: Mail[];
}

const MAX_SENDER_LENGTH = 254;
const MAX_NAME_LENGTH = 80;

export async function readMail(bytes: Uint8Array): Promise<Mail> {
  checkSize(bytes.length, MAX_MAIL_BYTES);
  const email = await parseEmail(bytes);
  const isReply = isAutomaticReply(email);
  const [first, ...others] = (await toLetters(email)).map((letter) => readLetter(letter, isReply));
  if (!first) throw new ReadError('invalid', 'It holds no message.');
  if (!first.isVerification) checkDecoded(email.html ?? email.text ?? '', 'UTF-8');
  return { ...first, others };
}

function readLetter(letter: Letter, isReply: boolean): Mail {
  const message = unwrapForwards({ ...letter, blocks: withoutGatewayBanners(letter.blocks) });
  const { subject } = message;
  const ownBlocks = withoutGatewayBanners(message.blocks);
  const blocks = withoutFooter(ownBlocks);
  const body = joinWrappedLines(blocks)
    .map((block) => block.text.replace(/https?:\/\/\S+/g, '…'))
    .join('\n');

  // A booking's "confirmation code" confirms no subscription.
  const { code, confirmLink } =
    isReply || isPurchase(subject) ? NO_VERIFICATION : findVerification(subject, ownBlocks, body);
  const isVerification = code !== null || confirmLink !== null;

  const sender = tidy(message.sender.slice(0, MAX_SENDER_LENGTH));
  const name = plainTitle(message.senderName) || sender.split('@').at(-1) || 'an unknown sender';
  return {
    isVerification,
    code,
    confirmLink,
    isTransactional: !isVerification && (isReply || isAccountNotice(subject, body)),
    sender,
    senderName: tidy(name.slice(0, MAX_NAME_LENGTH)),
    subject,
    text: cleanText(blocks, subject),
    paragraphs: toParagraphs(letter.blocks, letter.attachments),
    others: [],
  };
}
