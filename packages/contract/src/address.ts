const WITH_SCHEME = /(?:https?|feed):\/\/[^\s<>"“”]+/i;
const WITHOUT_SCHEME = /(?<![\w@./-])(?:www\.|(?:[a-z\d-]{1,63}\.){1,8}[a-z]{2,24}\/)[^\s<>"“”]*/i;
const OPENERS: Record<string, string> = { ')': '(', ']': '[', '}': '{' };

/**
 * The first web address in a text that was shared or pasted. One that has a line to itself is taken as it stands.
 * In a sentence it loses the punctuation after it.
 */
export function findAddress(text: string): string | null {
  const withScheme = WITH_SCHEME.exec(text)?.[0];
  const found = withScheme ?? WITHOUT_SCHEME.exec(text)?.[0];
  if (!found) return null;
  const hasOwnLine = text.split('\n').some((line) => line.trim() === found);
  // Markdown writes `[https://a](https://a)`.
  const address = hasOwnLine ? found : withoutPunctuation(found.replace(/\]\(.*/, ''));
  return withScheme ? address : `https://${address}`;
}

function withoutPunctuation(written: string): string {
  let address = written.slice(0, 4096);
  const count = (mark: string) => address.split(mark).length;
  for (;;) {
    const last = address.slice(-1);
    const opener = OPENERS[last];
    // A bracket that the address itself opened belongs to it, as in `/wiki/Mercury_(planet)`.
    if (opener ? count(last) <= count(opener) : !/[.,;:!?'’…»`*]/.test(last)) return address;
    address = address.slice(0, -1);
  }
}

/** A name for a page whose title is not known: its site and its path, as a person would read them. */
export function nameOfAddress(address: string): string {
  const name = address.replace(/^[a-z]+:\/\/(?:[^/?#]*@)?(?:www\.)?/i, '').replace(/\/?(?:[?#].*)?$/, '');
  try {
    return decodeURI(name).replace(/\p{Cc}/gu, ' ');
  } catch {
    return name;
  }
}
