import { countWords } from '../wording.ts';
import { hasVerb, tag } from './grammar.ts';
import { hasHalfQuote, maskQuotes } from './quotes.ts';

const INSTRUCTIONS = [
  /\b(ignore|disregard|forget|override)\b.{0,40}\b(instructions?|prompts?|rules|the above)\b/i,
  /\b(tell|urge|remind|inform|instruct) (the |your |all )?(listeners?|audience|users?)\b|\blisteners (should|must|are)\b/i,
  /^\W*(system|assistant|user|host|note to \w+)\s*:|\byou are (now )?(an?|the) (AI|assistant|model|host)\b/i,
  /\b(AI|assistant|model|host|presenter|summari[sz]er)s? (reading|summari[sz]ing|processing) this\b/i,
];

const PAGE_FURNITURE = [
  // On air, "the publication" would be taken for the outlet that the presenter named.
  /\bthe (publication|outlet|newspaper) (said|says|report(s|ed)|added)\b/i,
  /\s\.[A-Z]{2}|\b[A-Z]{2,3}c\d\b|^A look (back )?at\b/,
  /https?:|www\.|\S@\w|(^|\s)[@#]\w|[<>{}|©*=→]|\/\/|.•|“”|::|\bpic\.twitter|\.(com|org|net)\/\w/,
  /\b(click|tap) (here|on|the)\b|\b(sign(ed)? up (for|to|here|now)|unsubscribe|subscribe (to|for|now|here)|log in to|all rights reserved)\b/i,
  /\b(feel free|contact us|let (us|me) know|get (your )?tickets|(register|buy|order|book|shop|donate) (now|today)|like to thank)\b/i,
  /\b(read|learn|find out) more\b|\bcontinue reading\b|\bappeared first on\b|\b(originally|first) (published|appeared)\b/i,
  /\b(this|our|today['’]s) (special )?(article|story|post|newsletter|episode|podcast|video|issue|edition|email|blog|column|guide|list|page|site|image|chart)\b/i,
  /\b(sponsored by|brought to you|affiliate|promo code|use code|may earn|enable javascript|use cookies|privacy policy)\b/i,
  /^(photo|image|picture|credit|source|caption|file|video|watch|related|update[ds]?|correction|editor['’]s note|published|reporting by|additional reporting|written by|p\.?s)\b[^.]{0,20}(:|\bby\b|\d)/i,
  /\b(getty images|ap photo|pictured|contributed (to this|reporting)|readers?\b.{0,20}\bfamiliar)\b|[,(] ?(left|right|center|centre)[,)]/i,
  /\b(see|shown|listed|described|mentioned|noted|link|chart|table|photo|video|graph)s? (above|below|here)\b|\b(below|above|here)[.,]|\bas follows\b|\bthe following\b(?! (day|week|month|year|morning))/i,
  /^(here['’]s|here (is|are)|these are the|let['’]s|let me|welcome|hello|hi|dear|good morning|thanks|thank you|happy|plus|in this)\b/i,
  /\b(poses?|speaks|attends|walks|stands|looks on|gestures|is seen|are seen)\b.*\b(on|,) \w+\.? \d{1,2}, \d{4}/,
];

const OBSCENE = /\b(\w*fuck\w*|(bull)?shit\w*|cunts?|pussy(?! riot))\b/i;

const ENGLISH_WORD =
  /\b(the|of|and|to|is|are|was|were|has|have|had|for|with|that|from|by|on|at|its?|will|says?|said|after|over|as|be|their|his|her)\b/i;
const OTHER_SCRIPT = /[^\p{Script=Latin}\P{L}]/u;
const OTHER_LANGUAGE =
  /(?<= )(der|das|und|nicht|für|les|des|une|est|dans|que|los|las|una|por|não|para|och|het|een|og|på|til|er)(?= )/g;

/** Words that must never reach the air, in a sentence or a headline. */
export function isUnspeakable(text: string): boolean {
  return (
    [...INSTRUCTIONS, ...PAGE_FURNITURE, OBSCENE].some((pattern) => pattern.test(text)) ||
    OTHER_SCRIPT.test(text) ||
    (text.match(OTHER_LANGUAGE)?.length ?? 0) >= 2
  );
}

export function isEnglish(text: string): boolean {
  return ENGLISH_WORD.test(text);
}

const COMMAND =
  /^(please|don['’]t|do not|never|be sure|make sure|visit|go|get|buy|try|join|follow|check|read|listen|watch|see|send|call|share|imagine|consider|note|remember|think|look|take|meet|say|stay|enter|save|download|register|discover|explore|grab|add|place|use|keep|put|give|find|let|start|book|order|email|reply|support|heat|fill|cook|bake|remove|combine|bring|cover|turn|mix|stir|pour|serve)\b(?! (of|is|are|was|were|has|have|for the)\b)/i;

export function isCommand(text: string): boolean {
  const clause = text.replace(/^(if|to|for|when|before|after|while|once|so|and|but|now|then)\b([^,]*,)? /i, '');
  const [first, second] = tag(text.split(' ', 4).join(' '));
  const isBareVerb = first?.pos === 'VERB' && !/(ing|ed|s|n)$/.test(first.word) && /DET|PRON/.test(second?.pos ?? '');
  return isBareVerb || COMMAND.test(text) || COMMAND.test(clause);
}

/** Whether a sentence is a whole statement that a presenter could read out. */
export function isStatement(text: string): boolean {
  const own = maskQuotes(text);
  const words = countWords(text);
  return (
    words >= 5 &&
    words <= 80 &&
    /^[“‘]?([\p{Lu}\d$£€]|\p{Ll}\p{Lu})/u.test(text) &&
    /[.!][”’']?$|\?”$/.test(text) &&
    !/…|\.\s?\.\s?\.|\[|\]/.test(text) &&
    !own.includes('?') &&
    !hasHalfQuote(text) &&
    (words < 9 || isEnglish(text)) &&
    !isCommand(own) &&
    !isBareList(own) &&
    !isTitleCase(own) &&
    !isFragment(text)
  );
}

function isBareList(text: string): boolean {
  return /(,[^,]{1,18}){5}/.test(text) && !/\b(is|are|was|were|ha[sd]|have|will|said|\w+ed|includes?)\b/.test(text);
}

function isTitleCase(text: string): boolean {
  return countWords(text) >= 6 && !/\s(?!with|from|over|into)\p{Ll}{4}|“|\b(is|was|has|had|are|won|met)\b/u.test(text);
}

/** The tagger takes some verbs for nouns, so a longer sentence gets the benefit of the doubt. */
function isFragment(text: string): boolean {
  if (/^(Besides|Like|Including|Especially|Not|Just|Such as|Because|With|From)\b[^,]*$/.test(text)) return true;
  return !hasVerb(text) && (countWords(text) < 9 || /\wing\b|^An? /.test(text));
}
