import { MAX_MAIL_BYTES, ReadError } from '@daybrief/studio/read';
import type { Context } from '../context.ts';
import { findListener, storeMail } from './inbox.ts';

/** An answer to the sending server: it tries again after a 4xx code, and tells the sender after a 5xx. */
export class SmtpRefusal extends Error {
  readonly responseCode: number;

  constructor(responseCode: number, message: string) {
    super(message);
    this.responseCode = responseCode;
  }
}

export async function checkRecipient(context: Context, address: string): Promise<void> {
  if (!(await findListener(context, address))) throw new SmtpRefusal(550, 'No such address here.');
}

/** Resolves only once the message is stored for every recipient. The envelope names them; `To:` may be an old inbox. */
export async function receive(context: Context, recipients: string[], data: AsyncIterable<Buffer>): Promise<void> {
  const mail = await context.reader.readMail(await collect(data)).catch((error: unknown) => {
    throw error instanceof ReadError ? new SmtpRefusal(554, error.message) : error;
  });
  if (mail.isTransactional) return;

  let fitsAll = true;
  for (const address of recipients) {
    const userId = await findListener(context, address);
    if (userId && !(await storeMail(context, userId, mail))) fitsAll = false;
  }
  // Those who have it already will not get it twice when the sender tries again.
  if (!fitsAll) throw new SmtpRefusal(452, 'The mailbox is full. Try again later.');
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
