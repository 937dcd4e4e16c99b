import { PUBLIC_SCOPE, type Scope, type ToldStory } from '../types.ts';
import type { Embedder } from './embedder.ts';
import { isSameEvent } from './group.ts';
import { type Candidate, gistOf, pageOf, subjectOf } from './subject.ts';
import { shareKnown, termsOf } from './words.ts';

/** A later report is a development when this much of its headline is new. */
const NEW_HEADLINE = 0.5;
const NEW_GIST = 0.5;

/** Gives a test for whether an item only says again what earlier episodes told. */
export async function rememberTold(
  told: ToldStory[],
  embedder: Embedder,
  scope: Scope,
): Promise<(candidate: Candidate) => boolean> {
  const memories = await Promise.all(
    told.map(async ({ urls, gists, evidence }) => {
      const heard = evidence.join(' ');
      const subjects = gists.map(async ({ text, isPublic }) => {
        const [title = '', opening = ''] = text.split('\n');
        return subjectOf(title, `${opening} ${heard}`, await embedder.embed(text, isPublic ? PUBLIC_SCOPE : scope));
      });
      return {
        pages: new Set(urls.map(pageOf)),
        titles: new Set(gists.map(({ text }) => text.split('\n')[0])),
        terms: termsOf(`${gists.map(({ text }) => text).join(' ')} ${heard}`),
        subjects: await Promise.all(subjects),
      };
    }),
  );

  return (candidate) => {
    const { item } = candidate;
    const page = item.url && pageOf(item.url);
    return memories.some(
      ({ pages, titles, terms, subjects }) =>
        (page && pages.has(page) && titles.has(item.title)) ||
        (subjects.some((subject) => isSameEvent(candidate, subject)) && !isDevelopment(candidate, terms)),
    );
  };
}

function isDevelopment({ item }: Candidate, known: Set<string>): boolean {
  const headline = termsOf(item.title);
  const hasNewFigure = [...headline].some((term) => /^\d/.test(term) && !known.has(term));
  return (
    hasNewFigure ||
    (shareKnown(headline, known) <= 1 - NEW_HEADLINE && shareKnown(termsOf(gistOf(item)), known) <= 1 - NEW_GIST)
  );
}
