import { NOT_ENGLISH, nameOfAddress } from '@daybrief/contract';
import type { Entry } from './importing';

/** In the order in which they are shown. */
const HEADINGS = {
  failed: 'Could not be added',
  added: 'Added',
  followed: 'Already in your sources',
  no_room: 'Did not fit your plan',
};

export type Line = { heading: string } | { title: string; detail: string; isProblem: boolean };

export const countOf = (entries: Entry[], outcome: keyof typeof HEADINGS | undefined) =>
  entries.filter(({ result }) => result?.outcome === outcome).length;

/** A line for each feed that has been answered for, under a heading for what became of it. */
export function reportLines(entries: Entry[]): Line[] {
  return Object.entries(HEADINGS).flatMap(([outcome, heading]) => {
    const lines = entries.filter(({ result }) => result?.outcome === outcome).map(lineOf);
    return lines.length > 0 ? [{ heading: `${heading} (${lines.length})` }, ...lines] : [];
  });
}

function lineOf({ title, feedUrl, result }: Entry): Line {
  const address = nameOfAddress(feedUrl ?? '');
  const isForeign = result?.outcome === 'added' && !result.source.isEnglish;
  const problem = result?.outcome === 'failed' ? result.reason : isForeign && NOT_ENGLISH;
  return { title: title || address || 'Untitled', detail: problem || address, isProblem: Boolean(problem) };
}
