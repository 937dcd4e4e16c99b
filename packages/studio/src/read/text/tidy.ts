/** Control bytes, invisible padding, soft hyphens, private-use icons and lone surrogates. */
const INVISIBLE =
  /[^\P{Cc}\s]|[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff\ufffc\ufffd\p{Co}\p{Cs}]|\u034f|(?<!\S)[\u200c\u200d]+/gu;

/** One line of visible text with single spaces. */
export function tidy(text: string): string {
  return text
    .replace(INVISIBLE, '')
    .replace(/\s{2,}|[^\S ]/g, ' ')
    .trim();
}

export function wordCount(text: string): number {
  return text.match(/\S+/g)?.length ?? 0;
}

export function endsSentence(text: string): boolean {
  return /[.!?。！？]["'”’»)\]]{0,3}$/.test(text.slice(-4));
}
