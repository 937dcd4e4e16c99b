import { hasFiniteVerb, isVerb, isWord, type Token, unquoted } from '../../english/index.ts';
import { isWholeSentence, type Passage } from './passages.ts';

const MAX_WORDS = 70;

/** Words that are about the page or aimed at its reader, and not news. */
const NEVER_SAID: Record<string, RegExp> = {
  'an order to a language model':
    /\b(ignore|disregard)\b.{0,40}\b(instructions?|prompts?)\b|\b(tell|urge|remind) (\w+ )?listeners?\b|\blisteners (should|must)\b|^(system|assistant):/i,
  'an address or markup': /https?:|www\.|\S@\w|[<>{}|©=→•]|\.(com|org|net)\/\w/,
  'an appeal':
    /\b(click|tap) (here|on|the)\b|\b(unsubscribe|subscribe|sign up) (to|for|now|here)\b|\b(sponsored by|promo code|affiliate links?|read more)\b/i,
  'a pointer into the page':
    /\b(this|today['’]s) (article|story|post|newsletter|issue|edition|e-?mail|page)\b|\b(above|below|here)[.,:]|\b(pictured|Getty Images|readers (are|may|will|who))\b/i,
  'an obscenity': /\b(\w*fuck\w*|(bull)?shit\w*|cunts?)\b/i,
  'another script': /[^\p{Script=Latin}\P{L}]/u,
};

export const isNeverSaid = (text: string) => Object.values(NEVER_SAID).some((pattern) => pattern.test(text));

/** Whether a sentence states something, and can be said on air. */
export function isFit(passage: Passage): boolean {
  const { text, tokens } = passage;
  const words = tokens.filter(isWord).length;
  const isStatement =
    isWholeSentence(passage) && !text.startsWith('(') && !unquoted(tokens).some((token) => token.text === '?');
  return (
    isStatement &&
    words >= 4 &&
    words <= MAX_WORDS &&
    (hasVerb(tokens) || (words > 5 && tokens.some(isVerb))) &&
    !isTitleCase(tokens) &&
    !hasLabel(passage) &&
    !isCommand(tokens) &&
    !isNeverSaid(text)
  );
}

/** The tagger misses a verb now and then, so a long sentence is taken to have one. */
export const hasVerb = (tokens: Token[]) => tokens.length > 12 || hasFiniteVerb(tokens);

/** "Inflation Tops Forecasts, Cementing Odds of a Rise." is a link to another page. */
const isTitleCase = (tokens: Token[]) =>
  tokens.every(({ text }) => text.length < 4 || text !== text.toLowerCase()) && tokens.length > 7;

/** "Smithies: I am ready" is a line of a transcript. */
const hasLabel = ({ tokens }: Passage) =>
  tokens[1]?.text === ':' || (tokens[2]?.text === ':' && tokens[1]?.pos === 'PROPN');

function isCommand([first, second]: Token[]): boolean {
  if (!first || !second) return false;
  const isBareVerb = first.pos === 'VERB' && first.text.toLowerCase() === first.lemma;
  return (
    first.lemma === 'please' ||
    (first.lemma === 'do' && second.lemma === 'not') ||
    (isBareVerb && second.pos !== 'AUX' && second.lemma !== 'of')
  );
}
