import model from 'wink-eng-lite-web-model';
import winkNLP, { type WinkMethods } from 'wink-nlp';
import type { Token } from './tokens.ts';

const LONGEST_WORD = 30;

let tagger: WinkMethods | undefined;

/** Each token's part of speech, as a Universal Dependencies tag. */
export function tagsOf(tokens: Token[]): string[] {
  tagger ??= winkNLP(model, ['pos']);
  let text = '';
  const starts = tokens.map((token) => {
    text += token.afterPause ? ' , ' : ' ';
    const start = text.length;
    const word = /^-?\d/.test(token.text) ? '10' : token.text.slice(0, LONGEST_WORD);
    text +=
      (token.isCapitalized ? word.charAt(0).toUpperCase() + word.slice(1) : word) + (token.isPossessive ? "'s" : '');
    return start;
  });
  const found = tagger.readDoc(`${text} .`).tokens();
  const tags = found.out(tagger.its.pos);
  const tagAt = new Map<number, string | undefined>();
  let position = 0;
  for (const [index, value] of found.out().entries()) {
    position = Math.max(position, text.indexOf(value, position));
    tagAt.set(position, tags[index]);
    position += value.length;
  }
  return starts.map((start) => tagAt.get(start) ?? 'NOUN');
}
