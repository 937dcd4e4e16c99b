import { capitalise, countWords } from '../wording.ts';
import { decapitalise, hasMainClause, hasVerb, isFiniteVerb, tag } from './grammar.ts';
import { maskQuotes, withFullStop } from './quotes.ts';

const SAYS =
  'said|says|added|adds|wrote|writes|warned|explained|explains|argued|noted|notes|reported|reports|announced|posted|confirmed';

/** Any word that hands a claim to someone. */
export const ATTRIBUTES = new RegExp(
  `\\b(${SAYS}|say|saying|told|tells?|according to|adding|claim(s|ed|ing)?|alleg\\w+|argu(e|es|ing)|warn(s|ing)?|accus\\w+|call(s|ed|ing)|describ\\w+|insist\\w+|believes?|stat(ed|es|ing)|acknowledged|clarified|stressed|maintained|recommend(s|ed)|advis(es|ed)|ruled|posted|den(y|ied|ies)|dubbed|known as|urg(ed|es|ing)|asked|vow(ed|s)|declared|suggest\\w+|estimat\\w+|admitted|promis\\w+)\\b`,
  'i',
);

const CLAIM = '^(?<claim>.+?(?:,”?|”,|”(?<=^“_+”)|_”))';
/** Where and when it was said: "in a statement on Monday". */
const SETTING = '(?<setting> (?:in|on|at|during|after|earlier|last) [^,“]+)?';
const SPEAKER_LAST = new RegExp(
  `${CLAIM} (?<verb>said|says|wrote|writes|added|adds|explained|explains|argued|notes) (?<speaker>(?:the |an? )?[^,“]+?)(?<role>, [^“]+?)?\\.$`,
  'd',
);
const VERB_LAST = new RegExp(
  `${CLAIM} (?<speaker>[^,“]+?)(?:(?<role>, [^“]+?),)? (?<verb>${SAYS}|(?:(?:has |have )?told|tells) [^,“]+?)${SETTING}\\.$`,
  'd',
);
const ACCORDING_TO = /^(?<claim>.+(?:,”?|”,?)) according to (?<speaker>[^,“:;]+)(?:, (?:which|who) [^,]+)?\.$/d;

const INTERRUPTED = new RegExp(`^(?<before>“_+”),? (?<tag>[^“]*\\b(?:${SAYS})\\b[^“]*), (?<after>“_+”)\\.?$`, 'd');
const RUNS_ON = new RegExp(
  `^(?<main>.+?[,”] (?:[^,“]{2,40} (?:${SAYS})|(?:${SAYS}) [^,“]{2,60})), (?<rest>(?:\\w+ing|and|while|as|with|which)\\b.+)$`,
  'd',
);

/** Print puts the speaker last. A listener needs to know who is talking before hearing what they say. */
export function speakerFirst(sentence: string, context: string): string {
  const [, but, afterBut] = /^(But) (.+)$/.exec(sentence) ?? [];
  if (but && afterBut) {
    const turned = speakerFirst(capitalise(afterBut), context);
    return turned === capitalise(afterBut) ? sentence : `But ${decapitalise(turned, context)}`;
  }
  const { before, tag: said, after } = partsOf(sentence, INTERRUPTED) ?? {};
  if (before && after) {
    const quote = `${before.replace(/,?”$/, '')} ${after.slice(1).replace(/\.?”$/, ',”')}`;
    return fronted(`${quote} ${said}.`, context) ?? sentence;
  }
  const { main, rest = '' } = partsOf(sentence, RUNS_ON) ?? {};
  const head = main && !/\b(but|although|though|unless)\b/.test(rest) && fronted(`${main}.`, context);
  if (head)
    return /^adding that /.test(rest) && !head.includes(': “') ? `${head.replace(/\.(”?)$/, ',$1')} ${rest}` : head;
  return fronted(sentence, context) ?? sentence;
}

function fronted(sentence: string, context: string): string | null {
  const cited = partsOf(sentence, ACCORDING_TO);
  if (
    cited?.claim &&
    countWords(cited.speaker ?? '') <= 13 &&
    !ATTRIBUTES.test(maskQuotes(cited.claim).replace(/\balleged /g, ''))
  ) {
    return `According to ${cited.speaker}, ${withFullStop(decapitalise(cited.claim, context))}`;
  }
  const inverted = partsOf(sentence, SPEAKER_LAST);
  const parts = inverted ?? partsOf(sentence, VERB_LAST);
  if (!parts) return null;
  const { claim = '', speaker = '', role = '', verb = '', setting = '' } = parts;
  const isDirect = /^“_+”,?$/.test(maskQuotes(claim));
  const endsClause = /,[”’]?$/.test(claim) || isDirect;
  if (
    !endsClause ||
    !isSpeaker(speaker) ||
    !isRole(role) ||
    !(isDirect || hasMainClause(claim) || (!inverted && countWords(claim) > 8))
  )
    return null;
  // In "Acme will close, the company said", the speaker cannot come before its name.
  if (!isDirect && /^the (company|firm)$/.test(speaker) && tag(claim)[0]?.pos === 'PROPN') return null;
  if (!isDirect && /^(and|yet|so)\b/i.test(claim)) return null;

  const said = verb.replace(/^added$/, 'said').replace(/^adds$/, 'says');
  const where = countWords(setting) <= 4 ? setting : '';
  const who = `${capitalise(speaker)}${role && `${role},`} ${said}${where}`;
  if (isDirect) return `${who}: ${withFullStop(claim)}`;
  const needsThat = !/^sa(id|ys)$/.test(said + where) || /^(ADP|SCONJ|ADV|VERB)$/.test(tag(claim)[0]?.pos ?? '');
  return `${who}${needsThat ? ' that' : ''} ${withFullStop(decapitalise(claim, context))}`;
}

function partsOf(sentence: string, pattern: RegExp): Record<string, string | undefined> | null {
  const spans = pattern.exec(maskQuotes(sentence))?.indices?.groups;
  if (!spans) return null;
  return Object.fromEntries(Object.entries(spans).map(([name, span]) => [name, span && sentence.slice(...span)]));
}

function isSpeaker(words: string): boolean {
  if (/^(he|she|they|it)$/.test(words)) return true;
  const isLink =
    /^(and|but|which|who|that|as|or|with|when|where|it|he|she|they|to|in|on|at)\b|\b(has|have|had|was|is|were|are)$/;
  return countWords(words) <= 10 && !isLink.test(words) && !hasVerb(words) && !/^\w+ing\b/.test(words);
}

function isRole(words: string): boolean {
  if (/^, (who|whose)\b[^,]*$/.test(words)) return true;
  const hasClause = tag(words).some((_, index, tokens) => isFiniteVerb(tokens, index));
  return !/^, (and|but|as|\w+ing|with|which|after)\b/.test(words) && !hasClause;
}

/** Who a sentence begins by quoting or reporting. */
export function speakerOf(sentence: string): string | undefined {
  const speaker = new RegExp(`^([^,“:]{2,70}?)(?:, [^“]+?,)? (?:also |later )?(?:${SAYS}|told|tells)\\b`).exec(
    sentence,
  )?.[1];
  return speaker && !hasVerb(speaker) ? speaker : undefined;
}

/** The listener would hear someone's words before knowing that they are not the presenter's. */
export function quotesBeforeSpeaker(sentence: string): boolean {
  const masked = maskQuotes(sentence);
  return (
    /^“_{16}/.test(masked) ||
    new RegExp(`[,”] (${SAYS}) \\p{Lu}`, 'u').test(masked.replace(/^[^,“]+, [^“]+?, sa(id|ys) /, ''))
  );
}
