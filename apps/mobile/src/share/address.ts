const WITH_SCHEME = /https?:\/\/[^\s<>"“”]+/i;
const WITHOUT_SCHEME = /(?:^|\s)(www\.[^\s<>"“”]+|(?:[a-z\d-]+\.)+[a-z]{2,}\/[^\s<>"“”]*)/i;
const OPENERS: Record<string, string> = { ')': '(', ']': '[' };

/** The first web address in shared text, without the punctuation of the sentence around it. */
export function findAddress(text: string): string | null {
  const bare = WITHOUT_SCHEME.exec(text)?.[1];
  const found = WITH_SCHEME.exec(text)?.[0] ?? (bare && `https://${bare}`);
  return found ? trimmed(found) : null;
}

function trimmed(address: string): string {
  const count = (mark: string) => address.split(mark).length;
  const last = address.slice(-1);
  const opener = OPENERS[last];
  // A bracket that the address itself opened belongs to it, as in `/wiki/Mercury_(planet)`.
  const isStray = opener ? count(last) > count(opener) : /[.,;:!?'’…»]/.test(last);
  return isStray ? trimmed(address.slice(0, -1)) : address;
}
