import sniffEncoding from 'html-encoding-sniffer';
import type { Email } from 'postal-mime';
import { withoutLeadingSpace } from '../decode.ts';
import { ReadError } from '../error.ts';
import { MAX_MARKUP_LENGTH } from '../limits.ts';
import { htmlToBlocks } from '../text/html.ts';
import { plainToBlocks } from '../text/plain.ts';
import { plainTitle } from '../text/title.ts';
import { isForwardSubject, type Message } from './forward.ts';
import { withoutGatewayTags } from './gateway.ts';

const MAX_ATTACHED_DEPTH = 3;
const MAX_ATTACHED = 50;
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

/** A message as it came, with the names of its files. */
export interface Letter extends Message {
  attachments: string[];
}

/** The message, or those attached to it if they were forwarded as attachments. */
export async function toLetters(email: Email, depth = 0): Promise<Letter[]> {
  const own = ownLetter(email);
  const attached = email.attachments.filter(
    ({ mimeType, filename }) => mimeType === 'message/rfc822' || filename?.toLowerCase().endsWith('.eml'),
  );
  const ownLength = own.blocks.reduce((length, block) => length + block.text.length, 0);
  const isCoverNote = isForwardSubject(own.subject) || ownLength < MAX_NOTE_LENGTH;
  if (attached.length === 0 || depth === MAX_ATTACHED_DEPTH || !isCoverNote) return [own];

  const letters: Letter[] = [];
  for (const { content } of attached) {
    letters.push(...(await toLetters(await parseEmail(new Uint8Array(content as ArrayBuffer)), depth + 1)));
    if (letters.length > MAX_ATTACHED) {
      throw new ReadError('invalid', `It has more than ${MAX_ATTACHED} messages attached. Forward fewer at a time.`);
    }
  }
  return letters;
}

function ownLetter({ from, subject, html = '', text = '', attachments }: Email): Letter {
  // The HTML says what is a heading, caption or button, and the text part is often only "view this online".
  const blocks = htmlToBlocks(html);
  return {
    sender: from?.address ?? '',
    senderName: from?.name ?? '',
    subject: withoutGatewayTags(plainTitle(subject)),
    blocks: blocks.length > 0 ? blocks : plainToBlocks(text.slice(0, MAX_MARKUP_LENGTH)),
    attachments: attachments
      .filter(({ related }) => !related)
      .map(({ filename, mimeType }) => plainTitle(filename ?? mimeType)),
  };
}
