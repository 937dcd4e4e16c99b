import { splitSentences } from '../../english/sentences.ts';
import { anyOf } from '../text/tidy.ts';

const MIN_REPORT_WORDS = 7;
const TO_THE_READER = anyOf([
  /\b(?:you|yours?|please|thanks?)\b|\bthis (?:e-?mail|message|code|link|address)\b/,
  /(?:^\W*|[—–] )(?:to |just |simply )?(?:enter|type|use|copy|paste|input|click|tap|open|press|follow|confirm|verify|finish|complete|continue)\b/,
  /\b(?:confirm|verify|activate) the (?:subscription|address|sign-?up)\b/,
]);

/** Whether a sentence tells of the world. A code, a request or a receipt speaks to its reader, or in labels. */
export function isReport(sentence: string): boolean {
  return (sentence.match(/\p{L}{2,}/gu)?.length ?? 0) >= MIN_REPORT_WORDS && !TO_THE_READER.test(sentence);
}

/** Whether most of a short message is such sentences, whatever its subject sounds like. */
export function readsAsNews(text: string): boolean {
  const sentences = splitSentences(text);
  return sentences.filter(isReport).join('').length > sentences.join('').length * 0.6;
}

/** A request to confirm may explain itself in one such sentence. More, and most of the message, is news. */
export function isMoreThanRequest(text: string): boolean {
  return readsAsNews(text) && splitSentences(text).filter(isReport).length > 1;
}
