import type { Chapter, TranscriptLine } from '@daybrief/contract';

/** A seek may land a hair before its target, which must not mark the line before. */
const LEAD_SEC = 0.3;

/** The index of what is being spoken, given when each thing starts. It is -1 before the first. */
export const spokenAt = (startsSec: number[], positionSec: number) =>
  startsSec.findLastIndex((startSec) => startSec <= positionSec + LEAD_SEC);

/** This far into a story, Previous goes to its start and not to the story before. */
const RESTARTS_AFTER_SEC = 3;

/** Where Previous or Next story leads, given when each story starts. Nowhere after the last one. */
export function neighbourStory(startsSec: number[], positionSec: number, direction: -1 | 1): number | undefined {
  if (direction === 1) return startsSec[spokenAt(startsSec, positionSec) + 1];
  return startsSec.findLast((startSec) => startSec < positionSec - RESTARTS_AFTER_SEC) ?? 0;
}

interface Outline {
  showNotes: unknown[];
  chapters: Pick<Chapter, 'startSec' | 'endSec'>[];
  lines: Pick<TranscriptLine, 'startSec' | 'note'>[];
}

/**
 * Where each note's story starts, with its introduction. A story from several outlets has a note for each,
 * side by side, so one that no line quotes starts with the note before it.
 */
export function noteStarts({ showNotes, chapters, lines }: Outline): number[] {
  let latestSec = 0;
  return showNotes.map((_, index) => {
    // The last mention, since the opening's headlines quote the top stories too.
    const quotedAtSec = lines.findLast(({ note }) => note === index)?.startSec;
    if (quotedAtSec === undefined) return latestSec;
    const chapter = chapters.findLast(({ startSec, endSec }) => startSec <= quotedAtSec && quotedAtSec < endSec);
    latestSec = Math.max(latestSec, chapter?.startSec ?? quotedAtSec);
    return latestSec;
  });
}
