import { MAX_SUBJECT_LENGTH } from '@daybrief/contract';
import { isNoun, isTerm, type Token, tokensOf } from '../english/index.ts';

const MAX_SUBJECTS = 4;

/** What a listener might want to mute in a story: the names in its headline, then the nouns that its text repeats most. */
export function subjectsOf(title: string, text: string): string[] {
  const body = tokensOf(text);
  const names: Token[][] = [];
  const nouns: Token[] = [];
  const tokens = tokensOf(withNamesCapitalised(title, body));
  for (const [index, token] of tokens.entries()) {
    if (!isNoun(token) || !isTerm(token)) continue;
    const name = names.at(-1);
    if (token.pos === 'NOUN') nouns.push(token);
    else if (name && name.at(-1) === tokens[index - 1]) name.push(token);
    else names.push([token]);
  }
  const mentions = ({ stem }: Token) => body.filter((token) => token.stem === stem).length;
  const subjects = [
    ...names.map((name) => title.slice(name[0]?.start, name.at(-1)?.end)),
    ...nouns.sort((a, b) => mentions(b) - mentions(a)).map(({ start, end }) => title.slice(start, end)),
  ];
  return [...new Set(subjects)]
    .filter(({ length }) => length > 1 && length <= MAX_SUBJECT_LENGTH)
    .slice(0, MAX_SUBJECTS);
}

/** The tagger takes every capital for a name, so a capital that is only the headline's style is taken away. */
function withNamesCapitalised(title: string, body: Token[]): string {
  const isTitleCase = !/(?<!\S)\p{Ll}{4}/u.test(title);
  const written = new Set(body.map(({ text }) => text));
  return title.replace(/(?<!\S)[A-Z]\p{Ll}+(?!\p{L})/gu, (word, offset) =>
    (isTitleCase || offset === 0) && !written.has(word) ? word.toLowerCase() : word,
  );
}
