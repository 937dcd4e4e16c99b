import { capitalise } from '../wording.ts';
import { ATTRIBUTES } from './attribution.ts';
import { replaceUnquoted } from './quotes.ts';

const DATELINE =
  /^(?:\p{Lu}[\p{Lu} .'’/-]{2,}(?:, [\p{L}\d. ]{2,20}){0,2}|[\p{L}\d,. ]{0,40}\((?:Reuters|AP|AFP|CNN|Bloomberg)\))(?: ?\([^)]+\))?(?: ?[—–]+ ?| -+ |(?<=\p{Lu}{5}): )(?=[\p{Lu}“\d])/u;
const PLACE_LINE = /^\p{Lu}[\p{L}. ]{2,20}(, \p{Lu}[\p{L}. ]{1,20}){1,2}(:| ?[—–]| -) ?(?=\p{Lu})/u;
const LABEL =
  /^(why it matters|the big picture|big picture|zoom (in|out)|bottom line|driving the news|what['’]s (new|next)|what happened|looking ahead|behind the news|between the lines|yes, but|breaking|exclusive|summary|abstract|from (a|the) report)\s?(:|…|\.\.\.) ?/i;
const THROAT_CLEARING =
  /^(it is (worth (mentioning|noting)|pertinent to (mention|note))( here)? that|in fact,|indeed,|of course,|well,|notably,|interestingly,|importantly,|needless to say,|to be sure,|basically,|honestly,|actually,) /i;
/** A bracket that limits the claim is no aside. */
const QUALIFIES = /\b(not|no|never|alleged\w*|den(y|ies|ied)|except|unless|if|may|might|unconfirmed|according)\b/i;

/** Takes off what is there for the eye: datelines, bullets, labels, emoji and brackets. */
export function tidy(sentence: string): string {
  const bare = sentence
    .replace(/\p{Extended_Pictographic}|\uFE0F|\u200D|\[\d+\]/gu, '')
    .replace(/^\s*([-•▪◦]|\d{1,2}[.)])\s+/, '')
    .trim();
  const opened = bare.replace(DATELINE, '').replace(PLACE_LINE, '').replace(LABEL, '').replace(THROAT_CLEARING, '');
  const plain = replaceUnquoted(opened, / \([^()]*\)/g, (aside) => (QUALIFIES.test(aside) ? aside : ''));
  const text = replaceUnquoted(plain, /, (of course|meanwhile|in fact|for example|for instance),/g, () => '')
    .replace(/, [RDI]-[A-Z][\w.]*( \w+)?,/g, '')
    .replace(/\s+/g, ' ')
    .replace(/ ([.,])(?= |$)/g, '$1');
  return opened === bare ? text : capitalise(text);
}

const CONNECTIVE =
  /^((but|and|yet)(?! (then|so)\b),?|(however|still|meanwhile|also|additionally|moreover|furthermore|separately|nevertheless|nonetheless|in addition|that said|elsewhere|at the same time|overall|ultimately|finally|now),) /i;

/** For a sentence told without the one that it followed. */
export function withoutConnective(sentence: string): string {
  const text = replaceUnquoted(sentence.replace(CONNECTIVE, ''), /, (however|though|too|by contrast),/g, () => '');
  return capitalise(text.replace(/, (however|though)\.$/, '.'));
}

/** Newsletters open a paragraph with its subject: "Markets: Stocks rose." */
export function withoutRunInHeading(sentence: string): string {
  const [, heading = '', rest = ''] = /^((?:[^\s:“]+ ){0,3}[^\s:“]+): (\p{Lu}.*)$/u.exec(sentence) ?? [];
  const isClaim = ATTRIBUTES.test(heading) || /\b(myth|rumou?r|false|wrong|example|prediction|theory)\b/i.test(heading);
  return rest && !isClaim ? rest : sentence;
}
