import { MAX_MAIL_BYTES, type Mail, ReadError } from '@daybrief/studio/read';
import type { Context } from '../context.ts';
import { findListener } from './aliases.ts';
import { type Arrival, storeMail } from './inbox.ts';
import { isPostmaster, storeForPostmaster } from './postmaster.ts';

/** An answer to the sending server: it tries again after a 4xx code, and tells the sender after a 5xx. */
export class SmtpRefusal extends Error {
  readonly responseCode: number;

  constructor(responseCode: number, message: string) {
    super(message);
    this.responseCode = responseCode;
  }
}

export interface Envelope {
  from: string;
  to: string[];
}

export async function checkRecipient({ config, db }: Context, address: string): Promise<void> {
  if (!isPostmaster(config, address) && !(await findListener(db, address))) throw noSuchAddress();
}

const noSuchAddress = () => new SmtpRefusal(550, 'No such address here.');

/** Resolves only once the message is stored for every recipient. The envelope names them; `To:` may be an old inbox. */
export async function receive(context: Context, envelope: Envelope, data: AsyncIterable<Buffer>): Promise<void> {
  const { config, db } = context;
  const message = collect(data);
  await message.catch(() => {});
  const found = await Promise.all(envelope.to.map((address) => findListener(db, address)));
  const userIds = new Set(found.filter((id) => id !== undefined));
  const isForPostmaster = envelope.to.some((address) => isPostmaster(config, address));
  // The alias was changed, or its account deleted, while the message came in.
  if (userIds.size === 0 && !isForPostmaster) throw noSuchAddress();

  const stored: boolean[] = [];
  try {
    const mails = userIds.size > 0 ? await read(context, await message) : [];
    for (const userId of userIds) for (const mail of mails) stored.push(await storeMail(context, userId, mail));
  } catch (error) {
    if (error instanceof SmtpRefusal) {
      for (const userId of userIds) await storeMail(context, userId, refused(envelope, error, context.clock.now()));
    }
    throw error;
  }
  if (isForPostmaster) stored.push(await storeForPostmaster(context, await message));
  // Those who have it already will not get it twice when the sender tries again.
  if (stored.includes(false)) throw new SmtpRefusal(452, 'The mailbox is full. Try again later.');
}

async function read({ reader }: Context, message: Buffer): Promise<Mail[]> {
  const mail = await reader.readMail(message).catch((error: unknown) => {
    throw error instanceof ReadError ? new SmtpRefusal(554, error.message) : error;
  });
  return [mail, ...mail.others];
}

/** The sender learns why a message was refused, but only this tells the listener that one came. */
function refused({ from }: Envelope, { message }: SmtpRefusal, now: Date): Arrival {
  return {
    ...{ isVerification: false, code: null, confirmLink: null, isTransactional: false },
    ...{ text: '', paragraphs: [], others: [] },
    sender: from,
    senderName: from.split('@').at(-1) || 'an unknown sender',
    subject: `A message that could not be read, ${now.toISOString().slice(0, 10)}`,
    refusal: message,
  };
}

/** SMTP cannot answer before the data ends, so an oversized message is read to its end but not kept. */
async function collect(data: AsyncIterable<Buffer>): Promise<Buffer> {
  const chunks: Buffer[] = [];
  let size = 0;
  for await (const chunk of data) {
    size += chunk.length;
    if (size <= MAX_MAIL_BYTES) chunks.push(chunk);
    else chunks.length = 0;
  }
  if (size > MAX_MAIL_BYTES) throw new SmtpRefusal(552, `The message is larger than ${MAX_MAIL_BYTES / 2 ** 20} MB.`);
  return Buffer.concat(chunks);
}
