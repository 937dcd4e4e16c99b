import { findAddress, MAX_ADDRESS_LENGTH } from '@daybrief/contract';
import { normalizeAddress, ReadError } from '@daybrief/studio/read';

const TRACKING_TAG = /^(?:utm_.*|fbclid|gclid|msclkid|igshid|mc_[ce]id)$/i;

/** An address as it is stored. Throws a ReadError if it is none. */
export function storedAddress(written: string): string {
  const address = normalizeAddress(written);
  // A feed's address is indexed, and PostgreSQL limits the size of an index entry.
  if (address.length > MAX_ADDRESS_LENGTH) throw new ReadError('invalid', 'The address is too long.');
  return address;
}

/** People paste and share an address alone, or with text around it: "RSS: https://…", "Worth a read (https://…)". */
export function addressIn(text: string): string {
  const site = /(?:^|[\s(<["“])((?:[a-z\d-]+\.)+[a-z]{2,})[)>\]"”.]*$/i;
  return storedAddress(findAddress(text) ?? site.exec(text)?.[1] ?? text);
}

export const isLasting = (error: unknown): error is ReadError => error instanceof ReadError && !error.passing;

/**
 * Reads the address in a text. If nothing is there, what looked like the sentence may have been the address's own:
 * the full stop of `/wiki/Apple_Inc.`, or the words after a space.
 */
export async function readAddressIn<Result>(text: string, read: (address: string) => Promise<Result>): Promise<Result> {
  const address = addressIn(text);
  try {
    return await read(address);
  } catch (error) {
    const hasMore = text.startsWith(`${address} `) && !text.includes('\n');
    const longer = hasMore ? text : text.includes(`${address}.`) && `${address}.`;
    if (!longer || !isLasting(error)) throw error;
    return read(storedAddress(longer)).catch(() => Promise.reject(error));
  }
}

/** The same for two spellings of an address: http or https, "www.", a closing slash, tracking tags, the query's order. */
export function identityOf(address: string): string {
  const { username, host, pathname, searchParams } = new URL(address);
  const query = [...searchParams].filter(([name]) => !TRACKING_TAG.test(name)).sort();
  return JSON.stringify([username, host.replace(/^www\./, ''), pathname.replace(/\/$/, ''), query]);
}
