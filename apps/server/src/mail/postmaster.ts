import { hash } from 'node:crypto';
import { mkdir, readdir, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { domainToASCII } from 'node:url';
import { syncPath } from '@daybrief/studio/system';
import type { Config } from '../config/config.ts';
import type { Context } from '../context.ts';

/** The address is public, so what it may take of the disk is bounded. */
const MAX_MESSAGES = 1000;
const MAX_BYTES = 100 * 2 ** 20;

/** Every mail server must take mail for its postmaster, with or without its domain (RFC 5321, 4.5.1). */
export function isPostmaster({ mailDomain }: Config, address: string): boolean {
  const [name, domain = mailDomain] = address.toLowerCase().split('@');
  return name === 'postmaster' && domainToASCII(domain) === mailDomain;
}

/** Keeps the message as a file for the operator. False if their folder is full. */
export async function storeForPostmaster({ config, log }: Context, message: Buffer): Promise<boolean> {
  const folder = join(config.dataDir, 'postmaster');
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const kept = await Promise.all((await readdir(folder)).map((name) => stat(join(folder, name))));
  if (kept.length >= MAX_MESSAGES || kept.reduce((bytes, { size }) => bytes + size, message.length) > MAX_BYTES) {
    log.warn({ folder }, 'the postmaster’s folder is full');
    return false;
  }
  const file = join(folder, `${hash('sha256', message).slice(0, 32)}.eml`);
  await writeFile(file, message, { mode: 0o600, flush: true });
  syncPath(folder);
  log.info({ file }, 'mail for the postmaster');
  return true;
}
