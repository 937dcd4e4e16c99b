import { normalizeAddress, ReadError } from '@daybrief/studio/read';
import { Refusal } from '../http/refusal.ts';

const ADDRESS_IN_TEXT = /(?:https?:\/\/|\bwww\.)[^\s<>"“”]+/i;
const OPENERS: Record<string, string> = { ')': '(', ']': '[' };

/** Apps share an address alone, or inside a sentence such as "Worth a read: https://…". */
export function sharedAddress(text: string): string {
  const found = ADDRESS_IN_TEXT.exec(text)?.[0];
  try {
    return normalizeAddress(found && found !== text ? withoutPunctuation(found) : text);
  } catch (error) {
    if (!(error instanceof ReadError)) throw error;
    throw new Refusal(400, 'invalid_request', 'What was shared holds no web address.', 'url');
  }
}

/** Drops the sentence's punctuation, but keeps a bracket that the address itself opened. */
function withoutPunctuation(address: string): string {
  const last = address.slice(-1);
  const opener = OPENERS[last];
  const isOutside = opener ? address.split(last).length > address.split(opener).length : /[.,;:!?'’…]/.test(last);
  return isOutside ? withoutPunctuation(address.slice(0, -1)) : address;
}
