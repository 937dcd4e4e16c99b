import { termOf } from '../../rundown/words.ts';
import { isNoun, isVerb, type Token, tag } from './grammar.ts';

/** What a sentence needs from the one before it. */
export type Lean = 'person' | 'thing' | null;

const TIME_WORD = /^(week|weekend|month|year|season|summer|winter|spring|autumn|fall|century|decade|quarter|days)$/;
const LEANING_START =
  /^(yes|no,|sure|better yet|worse|closer to|one more|a (second|third) \w+ is|among (them|those)|but|and|yet|so|or|nor|then|instead|still|however|also|even so|even then|thus|hence|therefore|otherwise|similarly|likewise|as a result|in (response|turn|return|contrast|other words|practice|both|short|the meantime|the end|addition|comparison)|by (contrast|then|comparison)|on the other hand|for (example|instance|one|now|starters)|at the time|since then|after(wards?| all)|later|soon|earlier,|there,|that|both|neither|either|each|others?|another|the (other|rest|latter|former|same|first|second|third|last|result|answer|problem|idea|point|two|three|pair)|one (of them|such|is|was)|(some|many|most|all|none|several|few) (say|said|are|were|have|had|of)|first,|second|third|next|which|because|not|what|asked|(\w+ ){1,3}(later|earlier))\b/i;
const LEANING_WORD =
  /\b(the (latter|former(?= [a-z]+s\b)|same(?! (time|day)))|(do|did|does|doing|hope|think) so|(do|did|does) it|(will|would|was|were) then|as well\.|aforementioned|\w, too\b|either\.)|\b(ha(s|ve|d)|is|are|was|were|do(es)?|did)(n['’]t| not)\.$|: “(moreover|also|and|but|so)\b/i;
/** "Marlin had added a note" is earlier than something that has to have been told. */
const LOOKS_BACK = /^(\p{Lu}\S* ){1,3}had (also |already )?\p{Ll}+ed\b|\bmade the (remarks|comments)\b/u;
const EMPTY_IT =
  /^It(?: is|['’]s| was| remains| has been) (?:\w+ ){0,2}(?:(?:un)?clear|(?:im)?possible|hard|difficult|easy|time) (?:to|that|whether|if|how|why|what|when|who)\b/;
/** After "the", these stand for something that was named earlier. */
const STAND_IN =
  /^(company|firm|startup|group|agency|organi[sz]ation|report|study|paper|survey|poll|statement|letter|post|move|decision|deal|plan|proposal|bill|case|lawsuit|suit|ruling|incident|attack|project|program(me)?|team|researchers|authors?|officials?|spokes\w+|sources?|publication|outlet|network|app|device|tool|model|film|show|book|man|woman|pair|couple|suspect|victim|comments|remarks|findings|announcement|change|issue|meeting|event|interview|document|video|ministry|minister|judge|feature|site|figure|warrant|raid|trip|visit|vote|talk|crash|blaze)s?$/;

/** A story often has several of these, so having heard the word does not say which is meant. */
const ONE_OF_MANY =
  /^(group|agency|organi[sz]ation|publication|outlet|ministry|minister|official|source|spokes\w+|man|woman|letter|post|latter)$/;

/** `heard` holds the terms that the listener has had so far. */
export function leanOf(sentence: string, heard: Set<string>): Lean {
  const tokens = tag(sentence);
  if (LEANING_START.test(sentence) || LEANING_WORD.test(sentence) || LOOKS_BACK.test(sentence) || points(tokens))
    return 'thing';
  const pronoun = loosePronoun(tokens);
  if (pronoun && !EMPTY_IT.test(sentence)) return /^(he|she|him|his|her)$/i.test(pronoun) ? 'person' : 'thing';
  return hasUnheardStandIn(tokens, heard) ? 'thing' : null;
}

/** "This plan", "such claims", "said that was wrong". */
function points(tokens: Token[]): boolean {
  const isOpeningClause = (index: number) => tokens.slice(0, index).filter(isNoun).length <= 4;
  return tokens.some(({ word, pos }, index) => {
    const next = tokens[index + 1]?.word ?? '';
    if (/^(this|these)$/i.test(word)) return !TIME_WORD.test(next);
    if (/^those$/i.test(word)) return !/^(who|with|in|of|that|\w+ed|\w+ing)$/.test(next) && isOpeningClause(index);
    if (/^such$/i.test(word)) return next !== 'as' && isOpeningClause(index);
    const before = tokens[index - 1];
    const isPointing =
      before?.pos === 'ADP' ||
      (/^(“|said|says)$/.test(before?.word ?? '') && (before?.word === '“' || isVerb(tokens[index + 1])));
    return /^that$/i.test(word) && (isPointing || (pos === 'DET' && index < 4));
  });
}

/** A pronoun with nothing before it in the sentence that it could stand for. */
function loosePronoun(tokens: Token[]): string | undefined {
  const isName = ({ word, pos }: Token) =>
    pos === 'PROPN' && !/day$|^(January|February|March|April|May|June|July|August|\w+ber)$/.test(word);
  const quoteAt = tokens.findIndex(({ word }, index) => word === '“' && tokens[index - 1]?.word === ':');
  return tokens.find(({ word }, index) => {
    // Inside a quotation, "he" and "they" are not the speaker.
    const earlier = tokens.slice(quoteAt >= 0 && index > quoteAt ? quoteAt : 0, index);
    const opener = earlier[0]?.pos === 'ADP' && tokens[index - 1]?.word === ',' && /^(he|she|they|it)$/.test(word);
    if (opener) return true;
    if (/^(he|she|him|his|her)$/i.test(word)) return !earlier.some((token) => isName(token) || PERSON.test(token.word));
    if (/^(they|them|their)$/i.test(word))
      return !earlier.some(
        (token) => isName(token) || (isNoun(token) && /s$|people|police|men|children/i.test(token.word)),
      );
    return /^its?$/i.test(word) && !earlier.some(isNoun);
  })?.word;
}

const PERSON = /(man|girl|boy|er|or|ist|ent|ant|ian|chief|judge|child|wife|husband|official|suspect)$/;

function hasUnheardStandIn(tokens: Token[], heard: Set<string>): boolean {
  return tokens.some(({ word }, index) => {
    if (!/^the$/i.test(word)) return false;
    let end = index + 1;
    while (tokens[end]?.pos === 'NOUN' || tokens[end]?.pos === 'ADJ') end++;
    const head = tokens[end - 1];
    if (head?.pos !== 'NOUN' || (heard.has(termOf(head.word)) && !ONE_OF_MANY.test(head.word))) return false;
    const next = tokens[end];
    if (next?.pos === 'PROPN' || /^(of|that|who|which|to|for|by|from|behind|between|-)$/.test(next?.word ?? ''))
      return false;
    const isBareSubject =
      index === 0 && end <= 3 && isVerb(next) && !/^(government|police|world|economy|public|sun|moon)$/.test(head.word);
    const isIntroduced = tokens.slice(0, index).some(({ pos }) => pos === 'PROPN') && index > 6;
    return isBareSubject || (STAND_IN.test(head.word) && end - index <= 3 && !isIntroduced);
  });
}
