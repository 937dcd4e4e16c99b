import { ReadError } from '../error.ts';

const MAX_ADDRESS_LENGTH = 4096;

/** A link as an absolute http(s) address, or null if it is anything else. */
export function webAddress(link: string | null | undefined, base?: string | null): string | null {
  if (!link?.trim() || link.length > MAX_ADDRESS_LENGTH) return null;
  const url = URL.parse(link, base ?? undefined);
  return url && (url.protocol === 'http:' || url.protocol === 'https:') ? url.href : null;
}

/** An address as a person typed or pasted it, in the one form in which it is stored and compared. */
export function normalizeAddress(typed: string): string {
  const bare = typed
    .replace(/[\u200b-\u200f\u2060\ufeff]/g, '')
    .trim()
    .replace(/^[<"'“‘](.*)[>"'”’]$/, '$1')
    .replace(/^(?:feeds?|rss|itpc|pcast|podcast):(?:\/\/)?/i, '');
  const hasScheme = /^[a-z][a-z\d+-]*:(?!\d+(?:[/?#]|$))/i.test(bare);
  const address = webAddress(hasScheme ? bare : `https://${bare.replace(/^\/\//, '')}`);
  if (!address) throw notAnAddress();

  const url = new URL(address);
  const isWordOrMailbox = !hasScheme && (url.username !== '' || !(url.port || /[.:]/.test(url.hostname)));
  if (isWordOrMailbox) throw notAnAddress();
  url.hash = '';
  return url.href;
}

function notAnAddress(): ReadError {
  return new ReadError('invalid', 'That is not a web address. It should start with https:// or http://.');
}
