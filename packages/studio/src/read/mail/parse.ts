import sniffEncoding from 'html-encoding-sniffer';
import type { Email } from 'postal-mime';
import { withoutLeadingSpace } from '../decode.ts';
import { ReadError } from '../error.ts';
import { MAX_MARKUP_LENGTH } from '../limits.ts';
import { htmlToBlocks } from '../text/html.ts';
import { plainToBlocks } from '../text/plain.ts';
import { plainTitle } from '../text/title.ts';
import { isForwardSubject, type Message } from './forward.ts';

const MAX_ATTACHED_DEPTH = 3;
const MAX_NOTE_LENGTH = 1000;

export async function parseEmail(bytes: Uint8Array): Promise<Email> {
  // An editor that saves a message may give the whole file a byte-order mark.
  const marked = sniffEncoding(bytes.subarray(0, 3), { defaultEncoding: '' });
  const raw = marked ? new TextDecoder(marked).decode(bytes) : withLineFeeds(withoutLeadingSpace(bytes));
  const { default: PostalMime } = await import('postal-mime');
  const email = await PostalMime.parse(raw, { forceRfc822Attachments: true }).catch(() => {
    throw new ReadError('invalid', 'The message is malformed: its headers are too long or its parts nest too deeply.');
  });
  if (!email.headers.some(({ key }) => ['from', 'to', 'subject', 'date', 'content-type'].includes(key))) {
    throw new ReadError('invalid', 'It is not an e-mail message: it does not start with headers.');
  }
  return email;
}

/** Old Macintosh files end their lines with a carriage return alone. */
function withLineFeeds(bytes: Uint8Array): Uint8Array {
  return bytes.includes(0x0a) ? bytes : bytes.map((byte) => (byte === 0x0d ? 0x0a : byte));
}

/** The message, or the one attached to it if it was forwarded as an attachment. */
export async function toMessage(email: Email, depth = 0): Promise<Message> {
  const message = ownMessage(email);
  const attached = email.attachments.find(
    ({ mimeType, filename }) => mimeType === 'message/rfc822' || filename?.toLowerCase().endsWith('.eml'),
  );
  if (!attached || depth === MAX_ATTACHED_DEPTH) return message;

  const ownLength = message.blocks.reduce((length, block) => length + block.text.length, 0);
  const isCoverNote = isForwardSubject(message.subject) || ownLength < MAX_NOTE_LENGTH;
  return isCoverNote
    ? toMessage(await parseEmail(new Uint8Array(attached.content as ArrayBuffer)), depth + 1)
    : message;
}

function ownMessage({ from, subject, html = '', text = '' }: Email): Message {
  // The HTML says what is a heading, caption or button, and the text part is often only "view this online".
  const blocks = htmlToBlocks(html.slice(0, MAX_MARKUP_LENGTH));
  return {
    sender: from?.address ?? '',
    senderName: from?.name ?? '',
    subject: plainTitle(subject),
    blocks: blocks.length > 0 ? blocks : plainToBlocks(text.slice(0, MAX_MARKUP_LENGTH)),
  };
}
