import { splitSentences } from '../../english/sentences.ts';
import { anyOf } from '../text/tidy.ts';
import { isReport } from './report.ts';

const SHAPES = [
  /\d{3}[ -]\d{3}(?:[ -]\d{3})?|\d{4}[ -]\d{4}|\d\d(?: \d\d){2,3}|\d(?: \d){3,7}/,
  /(?<=\b[A-Z]-)\d{4,8}|[A-Z\d]{3,4}-[A-Z\d]{3,4}|\d{4,9}/,
  /(?=[A-Za-z]{0,7}\d)[A-Za-z\d]{4,8}|[A-Z]{4,8}/,
];
const CANDIDATE = new RegExp(
  `(?<![\\w$€£@/]|\\d[.,:-])(?:${SHAPES.map((shape) => shape.source).join('|')})(?![\\w%@/]|[.,:-]\\d)`,
  'g',
);

const KIND =
  '(?:verification|confirmation|security|log-?in|sign[ -]?(?:in|up)|one[ -]time|single-use|access|activation|authentication|temporary|\\d-digit|six-digit)';
const CODE = `(?:(?:pass)?code|pin|otp|${KIND} (?:password|number))`;

/** Words before a code that present it to the reader, as news about some code does not. */
const PRESENTS = new RegExp(
  `(?:\\b(?:your|this|following|here(?: i|['’])s the|enter|type|use|with|${KIND})\\b[^.!?\\n]{0,40}|(?:^|\\n|[.!?] )(?:the )?)\\b${CODE}\\b`,
  'i',
);
const DIRECTLY_BEFORE = new RegExp(
  `\\b${CODE}(?: (?:for|to) [^.!?:\\n]{1,60}?|, [^.!?:,\\n]{1,40},)?(?: is|:| is:| -)?\\s[#"“]?(?:[A-Z]-)?$`,
  'i',
);
const DIRECTLY_AFTER = new RegExp(
  `^(?: (?:is|as) (?:your|the)|[ ,:–—-]+(?:please )?(?:enter|use|confirm) this) [^.!?\\n]{0,40}?\\b${CODE}\\b`,
  'i',
);
const INSTRUCTION =
  /(?:^|[.!?\n] ?|please )(?:enter|type|use|paste|(?:to )?(?:verify|confirm)(?: it| your \w+(?: address)?)?(?: with| using| by entering|:|,? (?:enter|use))):? $/i;

const PURPOSE = anyOf([
  new RegExp(`${KIND} ${CODE}|\\byour (?:\\w+ ){0,2}${CODE}\\b`),
  /\b(?:verify|confirm|activate|verification|(?:sign|log)(?:ging|ing)?[ -]?in|finish (?:signing|subscribing))\b/,
]);
const OFFER = /checkout|(?:%|percent|\$\d+) off/i;
const OTHER_KIND_OF_CODE = anyOf([
  /\b(?:promo(?:tion(?:al)?)?|discount|coupon|offer|voucher|gift|referral|invite|zip|post(?:al)?|area|error|status|tax|source|dress|booking|tracking|door) ?code/,
  OFFER,
  /\b(?:like(?! to)|such as|saying|says|said|reads|reading|for example|e\.g\.)[ ,:]/,
]);
const NAMED_KIND = new RegExp(`${KIND} ${CODE}|(?:verify|confirm) your (?:e-?mail|address|account|subscription)`, 'i');
const OTHER_NUMBER =
  /\b(?:order|invoice|issue|reference|ticket|account|member|customer)(?: (?:number|no\.?|id))?(?: is|:)?\s#?$/i;

const BARE_PURPOSE =
  /(?<!\b(?:can|cannot|not|will|would) )\b(?:verify|confirm|activate|validate)\b|\b(?:verification|verified|confirmation|activation)\b/i;
/** Two digits at least, and no year, ordinal or time of day. */
const UNNAMED_SHAPE = /^(?!(?:19|20)\d\d$|\d+[a-z]{1,2}$|\d{3}-\d{4}$)(?=(?:.*\d){2})/;
const COUNTS_NOTHING =
  /^\W*$|^[\s"”)*]*(?:[,;:(–—-]|(?:on|in|into|to|at|as|is|and|or|when|where|within|before|for|if|there|here|now|below|back|so)\b)/i;
/** Before a telephone number, a place or an amount. */
const OTHER_LABEL =
  /\b(?:call|phone|tel|fax|suite|o\.? box|of|than|about|by|since|until|at|from|near|or|(?<!(?:type|put|key|fill) )in)\W+$|(?:[#©]|, (?!is)[a-z]{2})\s?$/i;

/** The code that a message hands its reader, without spaces or hyphens. */
export function findCode(subject: string, lines: string[]): string | null {
  // Some senders draw each digit in a box of its own.
  const body = lines.join('\n').replace(/(?<=^\w)\n(?=\w$)/gm, '');
  const text = `${subject}\n${body}`.replace(
    /https?:\/\/\S+|["“][^"“”\n]{1,100} [^"“”\n]{1,100} [^"“”\n]{1,100}["”]/g,
    '…',
  );
  if (!PURPOSE.test(text) || (OFFER.test(text) && !NAMED_KIND.test(text))) return null;

  const candidates = [...text.matchAll(CANDIDATE)].map(({ 0: written, index }) => ({
    written,
    weight: weigh(
      written,
      text.slice(Math.max(0, index - 200), index),
      text.slice(index + written.length).slice(0, 100),
    ),
  }));
  const [best] = candidates.filter(({ weight }) => weight > 0).sort((a, b) => b.weight - a.weight);
  return best ? compact(best.written) : null;
}

/**
 * In a message that is not news: a number that counts nothing, alongside "verify" or "confirm". Where a link
 * already confirms, the two must share a sentence.
 */
export function findUnnamedCode(subject: string, body: string, hasLink: boolean): string | null {
  const sentences = [subject, ...splitSentences(body)];
  const hasPurpose = (sentence = '') => BARE_PURPOSE.test(sentence);
  if (OFFER.test(body)) return null;
  for (const [index, sentence] of sentences.entries()) {
    const around = hasLink ? [sentence] : [subject, ...sentences.slice(Math.max(0, index - 1), index + 2)];
    if (!around.some(hasPurpose) || isReport(sentence) || OTHER_KIND_OF_CODE.test(sentence)) continue;
    for (const { 0: written, index: at } of sentence.matchAll(CANDIDATE)) {
      const before = sentence.slice(0, at);
      const isLabelled = OTHER_NUMBER.test(before) || OTHER_LABEL.test(before);
      const countsNothing = COUNTS_NOTHING.test(sentence.slice(at + written.length));
      if (UNNAMED_SHAPE.test(written) && countsNothing && !isLabelled) return compact(written);
    }
  }
  return null;
}

const compact = (written: string) => written.replace(/[ -]/g, '');

function weigh(written: string, before: string, after: string): number {
  const sentence = `${/[^.!?\n]*\n?$/.exec(before)?.[0]}${/^[^.!?\n]*/.exec(after)?.[0]}`;
  if (OTHER_KIND_OF_CODE.test(sentence) || OTHER_NUMBER.test(before)) return 0;

  if (/\b(?:use|with|enter) code\b/i.test(sentence) && !PURPOSE.test(sentence)) return 0;

  const isPresented = PRESENTS.test(before);
  const isAlone = before.endsWith('\n') && /^\.?(?:\n|$)/.test(after);
  const isNamed = (isPresented && DIRECTLY_BEFORE.test(before)) || DIRECTLY_AFTER.test(after);
  // A word in capitals or a year is a code only when the message says so outright.
  if (!/\d/.test(written)) return isNamed && /(?:is|:)\s$/.test(before) && /^(?:[.,\n]|$)/.test(after) ? 1 : 0;
  if (/^(?:19|20)\d\d$/.test(written)) return isNamed ? 1 : 0;

  if (isNamed) return 4;
  if (isPresented && (isAlone || before.endsWith(': '))) return 3;
  if (INSTRUCTION.test(before) && (isPresented || PURPOSE.test(sentence))) return 2;
  return isAlone && /\b(?:verify|confirm) your\b/i.test(before) ? 2 : 0;
}
