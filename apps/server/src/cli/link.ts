import QRCode from 'qrcode';
import type { OwnerLinks } from '../accounts/owner-link.ts';
import { readConfig } from '../config/config.ts';
import { askServer } from '../operator/ask.ts';

/** Only the browser's link goes to standard output, so that a script can open it. */
export async function link(): Promise<void> {
  const links = await askServer(readConfig(process.env).dataDir, 'link');
  console.error(await invitation(links));
  console.log(links.browser);
}

/** Standard error is the server's log, which must never hold a code. */
export async function printOwnerLinks(dataDir: string): Promise<void> {
  const links = await askServer(dataDir, 'link');
  console.log(`${await invitation(links)}\n${links.browser}\n`);
}

async function invitation({ phone }: OwnerLinks): Promise<string> {
  return [
    '\nEach link signs you in once, within 24 hours. Keep them secret; `daybrief link` makes new ones.',
    'On a phone that has the app, scan this:',
    await QRCode.toString(phone, { type: 'terminal', small: true, errorCorrectionLevel: 'L' }),
    phone,
    '\nIn a browser, open:',
  ].join('\n');
}
