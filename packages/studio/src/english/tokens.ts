import model from 'wink-eng-lite-web-model';
import winkNLP from 'wink-nlp';

const nlp = winkNLP(model, ['pos']);
const { its } = nlp;

export interface Token {
  /** As written, but with straight apostrophes. "Didn't" is two tokens, and so is "Ruiz's". */
  text: string;
  /** Where it stands in the text. */
  start: number;
  end: number;
  /** A Universal Dependencies part of speech: NOUN, PROPN, VERB, AUX, ADJ, NUM, PUNCT and so on. */
  pos: string;
  /** Its dictionary form, in lower case: "say" for "said", "not" for "n't". */
  lemma: string;
  /** What the forms of a word share. It need not be a word. */
  stem: string;
}

/** The library's time grows with the square of a word's length, so a run that no language has is passed over. */
const ENDLESS_RUN = /(?<!\S)\S{81,}/g;

const porterStem = its.stem as (index: number, document: unknown) => string;
const lemmaOf = its.lemma as (index: number, document: unknown) => string;

/** Words, numbers and marks, each with its part of speech. */
export function tokensOf(text: string): Token[] {
  const plain = text.replace(ENDLESS_RUN, (run) => ' '.repeat(run.length)).replace(/(?<=\p{L})’(?=\p{L})/gu, "'");
  const tokens = nlp.readDoc(plain).tokens();
  const parts = tokens.out(its.pos);
  const lemmas = tokens.out(lemmaOf);
  let end = 0;
  return tokens.out().flatMap((word, index) => {
    const start = plain.indexOf(word, end);
    if (start < 0 || word.trim() === '') return [];
    end = start + word.length;
    const lemma = (lemmas[index] ?? word).toLowerCase();
    return { text: word, start, end, pos: parts[index] ?? 'X', lemma, stem: stem(lemma) };
  });
}

const stems = new Map<string, string>();
const STEMS_KEPT = 50_000;

/** Porter's stem, in lower case and without accents: "wildfires" and "Wildfire" share one. */
export function stem(word: string): string {
  let found = stems.get(word);
  if (found === undefined) {
    const plain = word
      .normalize('NFKD')
      .replace(/\p{M}|\.(?!\d)/gu, '')
      .toLowerCase();
    found = /^[a-z]{3,40}$/.test(plain) ? nlp.readDoc(plain).tokens().out(porterStem).join('') : plain;
    if (stems.size === STEMS_KEPT) stems.clear();
    stems.set(word, found);
  }
  return found;
}

export const isWord = ({ text }: Pick<Token, 'text'>) => /[\p{L}\p{N}]/u.test(text);
export const isCapitalised = (token?: Token) => /^\p{Lu}/u.test(token?.text ?? '');
export const isNoun = (token?: Token) => token?.pos === 'NOUN' || token?.pos === 'PROPN';
export const isVerb = (token?: Token) => token?.pos === 'VERB' || token?.pos === 'AUX';
