import { toBlocks } from '../text/blocks.ts';
import { cleanText } from '../text/clean.ts';

export interface Mail {
  isVerification: boolean;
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

export async function readMail(bytes: Uint8Array): Promise<Mail> {
  const { default: PostalMime } = await import('postal-mime');
  const { from, subject = '', html, text } = await PostalMime.parse(bytes);
  const sender = from?.address ?? '';
  return {
    isVerification: false,
    code: null,
    confirmLink: null,
    isTransactional: false,
    sender,
    senderName: from?.name || sender,
    subject,
    text: text ?? cleanText(toBlocks(html ?? ''), subject),
  };
}
