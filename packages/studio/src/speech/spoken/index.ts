import { loadPronunciations, type Pronunciations, pronounce } from './pronunciations.ts';

export { loadPronunciations, type Pronunciations };

const builtIn = loadPronunciations();

/** The words of a text as a newsreader says them. */
export function spokenForm(text: string, pronunciations: Pronunciations = builtIn): string {
  return pronounce(text, pronunciations).replace(/\s+/g, ' ').trim();
}
