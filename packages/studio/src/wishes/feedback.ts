import { MAX_SUBJECT_LENGTH, type SubjectChoice } from '@daybrief/contract';
import {
  isCapitalised,
  isNoun,
  isTerm,
  isVerb,
  splitSentences,
  type Token,
  tokensOf,
  wordSet,
} from '../english/index.ts';

const MAX_WISHES = 8;

const OPENERS_BY_KIND = {
  mute: `no more, no, nothing, enough, stop, mute, skip, block, drop, do without, leave out, cut out, get rid, sick of, tired of, fed up,
    hate, not stand, not want, not need, not care, not interested, never want, not mention, never mention, not cover`,
  less: 'less, fewer, too much, too many, not so much, not so many, not like, cut back, cut down',
  more: 'more, not enough, too little, too few, cover',
};
/** The words that open a request, longest first. */
const OPENERS = Object.entries(OPENERS_BY_KIND)
  .flatMap(([kind, openers]) =>
    openers.split(/,\s+/).map((opener) => ({ kind: kind as SubjectChoice['kind'], words: opener.split(' ') })),
  )
  .sort((a, b) => b.words.length - a.words.length);

/** These name the medium, and leave the subject to the words around them: "crime stories", "news about Iran". */
const MEDIUM = wordSet(
  'story news coverage content article item update report headline stuff thing talk piece segment',
);
/** Verbs that stand between an opener and its subject: "stop telling me about". */
const TELLING = wordSet(
  'hear hearing listen see know tell talk cover covering mention read reading report give include',
);
/** A wish about one of these is for the operator. No choice of stories can grant it. */
const CRAFT = wordSet(`
  voice host speaker guest banter chat chatter pause intro outro jingle sting volume speed pace accent episode show app
  notification ad minute time day detail depth context variety repetition joke filler source option setting bug problem
  complaint idea thank way sound audio download crash`);

const wordOf = ({ text, lemma }: Token) => (lemma === 'not' ? lemma : text.toLowerCase());
const isOneOf = (words: ReadonlySet<string>, token: Token) => words.has(token.lemma) || words.has(wordOf(token));
const isJoiner = (token?: Token) => !!token && [',', '/', 'and', 'or', 'nor'].includes(wordOf(token));
const endsClause = (token: Token) => token.pos === 'PUNCT' || token.pos === 'CCONJ';

/** The subjects that a piece of feedback asks to hear more, less or nothing of. A guess, to put to the listener. */
export function wishesIn(feedback: string): SubjectChoice[] {
  const wishes = splitSentences(feedback).flatMap((sentence) => new Sentence(sentence).wishes());
  const bySubject = new Map(wishes.map((wish) => [wish.subject.toLowerCase(), wish]));
  return [...bySubject.values()].filter(({ subject }) => subject.length <= MAX_SUBJECT_LENGTH).slice(0, MAX_WISHES);
}

class Sentence {
  readonly #text: string;
  readonly #tokens: Token[];
  #at = 0;

  constructor(text: string) {
    this.#text = text;
    this.#tokens = tokensOf(text);
  }

  wishes(): SubjectChoice[] {
    const wishes: SubjectChoice[] = [];
    while (this.#at < this.#tokens.length) {
      const opener = this.#openerHere();
      const isDenied = this.#followsNot();
      this.#at += opener?.words.length ?? 1;
      if (opener && !isDenied) wishes.push(...this.#takeList().map((subject) => ({ kind: opener.kind, subject })));
    }
    return wishes;
  }

  #openerHere() {
    const next = this.#tokens.slice(this.#at, this.#at + 3).map(wordOf);
    return OPENERS.find(({ words }) => words.every((word, index) => next[index] === word));
  }

  /** "Don't skip the weather" asks for no change. */
  #followsNot(): boolean {
    const before = this.#tokens.slice(0, this.#at);
    return before.slice(before.findLastIndex(endsClause) + 1).some((token) => ['not', 'never'].includes(wordOf(token)));
  }

  #takeList(): string[] {
    const subjects: string[] = [];
    for (let isFirst = true; ; isFirst = false) {
      this.#skipLeadIn(isFirst);
      const phrase = this.#takePhrase();
      // In "no sport, and Bella talks too fast", Bella begins a new clause.
      if (phrase.length === 0 || (!isFirst && this.#isAtMainVerb())) return subjects;
      subjects.push(...this.#subjectOf(phrase));
      if (!isJoiner(this.#tokens[this.#at])) return subjects;
      while (isJoiner(this.#tokens[this.#at])) this.#at++;
    }
  }

  #isAtMainVerb(): boolean {
    const token = this.#tokens[this.#at];
    return isVerb(token) && token?.lemma !== 'would';
  }

  #skipLeadIn(isFirst: boolean): void {
    for (let token = this.#tokens[this.#at]; token; token = this.#tokens[++this.#at]) {
      // "Don't want to hear more about" is one request, and "less sport and more science" is two.
      if (this.#openerHere() && !(isFirst && ['more', 'cover'].includes(wordOf(token)))) return;
      const isFiller = isFirst ? !isTerm(token) && !endsClause(token) : ['DET', 'ADP'].includes(token.pos);
      const isEmpty = ['anything', 'much', 'many'].includes(wordOf(token)) || isOneOf(MEDIUM, token);
      if (wordOf(token) === 'than' || !(isFiller || isEmpty || (isFirst && isOneOf(TELLING, token)))) return;
    }
  }

  #takePhrase(): Token[] {
    const start = this.#at;
    while (!this.#openerHere() && this.#continuesPhrase(this.#at > start)) this.#at++;
    return this.#tokens.slice(start, this.#at);
  }

  #continuesPhrase(isInside: boolean): boolean {
    const [token, next, afterNext] = this.#tokens.slice(this.#at);
    if (!token || ['please', 'anymore', 'today', 'thanks'].includes(wordOf(token))) return false;
    if (isNoun(token) || token.pos === 'ADJ') return isTerm(token);
    // The tagger takes "gardening" and "boxing" for verbs.
    if (!isInside) return token.pos === 'VERB' && token.text.endsWith('ing');
    if (token.pos === 'NUM') return true;
    if (['-', '&', "'s"].includes(token.text))
      return this.#tokens[this.#at - 1]?.end === token.start || token.text === '&';
    // "The war in Ukraine" and "Lord of the Rings" are each one subject.
    const name = next?.text === 'the' ? afterNext : next;
    return ['of', 'in', 'the'].includes(token.text) && isCapitalised(name);
  }

  #subjectOf(phrase: Token[]): string[] {
    const bare = phrase.slice(0, phrase.findLastIndex((token) => !isOneOf(MEDIUM, token)) + 1);
    const namesThing = (token: Token) => isNoun(token) || token.pos === 'VERB';
    // "Local news" is nothing without its noun.
    const kept = bare.some(namesThing) ? bare : phrase;
    const [first, last] = [kept[0], kept.at(-1)];
    if (!first || !last || !kept.some(namesThing) || isOneOf(CRAFT, last)) return [];
    return [this.#text.slice(first.start, last.end)];
  }
}
