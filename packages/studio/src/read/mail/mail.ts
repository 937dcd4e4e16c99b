import { checkDecoded } from '../decode.ts';
import { checkSize, MAX_MAIL_BYTES } from '../limits.ts';
import { cleanText } from '../text/clean.ts';
import { tidy } from '../text/tidy.ts';
import { plainTitle } from '../text/title.ts';
import { withoutFooter } from './footer.ts';
import { unwrapForwards } from './forward.ts';
import { parseEmail, toMessage } from './parse.ts';
import { isAccountNotice, isAutomaticReply, isPurchase } from './transactional.ts';
import { findVerification, NO_VERIFICATION } from './verification.ts';

export interface Mail {
  isVerification: boolean;
  /** Without spaces or hyphens. */
  code: string | null;
  confirmLink: string | null;
  /** A receipt, welcome note, bounce or account notice, which is never read on air. */
  isTransactional: boolean;
  /** The address of the sender; of a forward, the original sender. */
  sender: string;
  /** What to call the sender in a notice and on air. */
  senderName: string;
  subject: string;
  text: string;
}

const MAX_SENDER_LENGTH = 254;
const MAX_NAME_LENGTH = 80;

export async function readMail(bytes: Uint8Array): Promise<Mail> {
  checkSize(bytes.length, MAX_MAIL_BYTES);
  const email = await parseEmail(bytes);
  const message = unwrapForwards(await toMessage(email));
  const { subject } = message;
  const blocks = withoutFooter(message.blocks);
  const body = blocks.map((block) => block.text).join('\n');

  // A booking's "confirmation code" confirms no subscription.
  const isReply = isAutomaticReply(email);
  const { code, confirmLink } =
    isReply || isPurchase(subject) ? NO_VERIFICATION : findVerification(subject, message.blocks, blocks);
  const isVerification = code !== null || confirmLink !== null;
  if (!isVerification) checkDecoded(email.html ?? email.text ?? '', 'UTF-8');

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
  };
}
