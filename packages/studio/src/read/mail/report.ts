import { splitSentences } from '../../english/sentences.ts';

const MIN_REPORT_WORDS = 7;
const TO_THE_READER =
  /\b(?:you|yours?|please|thanks?)\b|^\W*(?:to |just |simply )?(?:enter|type|use|copy|paste|input|click|tap|open|press|follow|confirm|verify|finish|complete|continue)\b|\bthis (?:e-?mail|message|code|link)\b/i;

/** Whether a sentence tells of the world. A code, a request or a receipt speaks to its reader, or in labels. */
export function isReport(sentence: string): boolean {
  return (sentence.match(/\p{L}{2,}/gu)?.length ?? 0) >= MIN_REPORT_WORDS && !TO_THE_READER.test(sentence);
}

/** Whether most of a short message is such sentences, whatever its subject sounds like. */
export function readsAsNews(text: string): boolean {
  const sentences = splitSentences(text);
  return sentences.filter(isReport).join('').length > sentences.join('').length * 0.6;
}
