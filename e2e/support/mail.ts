import { createTransport } from 'nodemailer';
import type { TestServer } from '../../apps/server/tests/support/index.ts';

/** Delivers a newsletter's request to confirm, over SMTP. */
export async function mailCode({ smtpPort }: TestServer, to: string): Promise<void> {
  await createTransport({ host: '127.0.0.1', port: smtpPort, ignoreTLS: true }).sendMail({
    from: 'Tide Tables <hello@tides.example>',
    to,
    subject: 'Confirm your subscription',
    text: 'Your code is 482913, confirm',
  });
}
