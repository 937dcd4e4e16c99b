import { type Embedder, similarity, type Vector } from '../embedder/index.ts';
import { splitSentences, stem, type Token } from '../english/index.ts';
import type { Item, Scope } from '../types.ts';
import type { Estimator, Topic } from './estimate.ts';
import { Phrase, wordsIn } from './mentions.ts';
import { sectionsOf } from './newsworthy.ts';

const READ_CHARS = 12_000;
/** In a text as short as a teaser, no mention is a passing one. */
const TEASER_WORDS = 50;
/** A longer text is about what it keeps coming back to. */
const RECURRING = { times: 3, withinWords: 250 };
/** How near in meaning a text has to be for a bare surname or scattered words to count, and for a single mention. */
const NEAR = { doubtfulForm: 0.25, singleMention: 0.35 };
const SURE_OF_TOPIC = 0.5;

const TOPIC_WORDS: [string, Topic][] = [
  ['business', 'business'],
  ['celebrity', 'culture'],
  ['entertainment', 'culture'],
  ['food', 'food'],
  ['science', 'science'],
  ['sport', 'sports'],
  ['tech', 'tech'],
  ['technology', 'tech'],
];

/** A text made ready for asking what it is about. */
export interface Piece {
  vector: Vector;
  sections: Token[][];
  /** The headline and the first sentence. */
  top: Token[];
  body: Token[];
}

export function pieceOf(item: Pick<Item, 'title' | 'text'> & Partial<Item>, vector: Vector): Piece {
  const text = item.text.slice(0, READ_CHARS);
  const body = wordsIn(text);
  const lead = body.length <= TEASER_WORDS ? text : splitSentences(text)[0];
  const sections = [...sectionsOf({ url: item.url }), item.topic ?? ''].map(wordsIn);
  return { vector, sections, top: wordsIn(`${item.title.slice(0, READ_CHARS)}.\n${lead}`), body };
}

/** Gives a test for whether a text is about a typed word, name or subject, and does not just mention it. */
export async function loadSubject(typed: string, scope: Scope, embedder: Embedder, estimate: Estimator) {
  const phrase = new Phrase(typed);
  const meaning = await embedder.embed(typed, scope);
  const namedTopic = TOPIC_WORDS.find(([word]) => stem(word) === stem(typed.trim()))?.[1];

  return ({ vector, sections, top, body }: Piece): boolean => {
    const { topic, topicCertainty } = estimate(vector);
    if (namedTopic === topic && topicCertainty >= SURE_OF_TOPIC) return true;
    if (sections.some((section) => phrase.isAllOf(section))) return true;

    const nearness = similarity(meaning, vector);
    const isNear = nearness >= NEAR.doubtfulForm;
    const trustsSurname = isNear || phrase.countIn(body) > 0 || phrase.isLikelyNamedIn(body);
    const count = (text: Token[]) => (trustsSurname ? phrase.countSurnameIn(text) : phrase.countIn(text));
    if (count(top) > 0 || (isNear && phrase.hasWordsIn(top))) return true;
    // An article on television may say "sports" again and again.
    if (namedTopic) return false;
    const needed = nearness >= NEAR.singleMention ? 1 : Math.max(RECURRING.times, body.length / RECURRING.withinWords);
    return count(body) >= needed;
  };
}
