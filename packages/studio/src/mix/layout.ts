import type { Chapter } from '@daybrief/contract';
import type { Gap, Line, Segment } from '../types.ts';
import { FRAME_SEC, framesIn } from './mp3.ts';
import { type Sting, stingFrames } from './stings.ts';

/** Clips bring about a tenth of a second of quiet of their own, which adds to these. */
const PAUSE_SEC: Record<Gap, number> = { sentence: 0.41, turn: 0.46, story: 0.9 };
const BEFORE_STING_SEC = 0.6;
const AFTER_STING_SEC = 0.1;
const ENDING_SEC = 0.8;

/** One stretch of an episode, a whole number of frames long. */
export type Cue = { frames: number } & (
  | { kind: 'pause' }
  | { kind: 'sting'; sting: Sting }
  | { kind: 'line'; line: Line }
);

export interface Layout {
  durationSec: number;
  chapters: Chapter[];
  lines: { startSec: number; endSec: number }[];
}

type DurationOf = (line: Line) => number;

const pause = (seconds: number): Cue => ({ kind: 'pause', frames: framesIn(seconds) });
const sting = (name: Sting): Cue => ({ kind: 'sting', sting: name, frames: stingFrames(name) });
const secondsOf = (frames: number) => Math.round(frames * FRAME_SEC * 1000) / 1000;

/** Each segment's cues. The pause between two segments ends the first, so a chapter starts with sound. */
export function cuesOf(segments: Segment[], durationOf: DurationOf): Cue[][] {
  return segments.map((segment, index) => {
    const cues: Cue[] = [];
    if (index === 0) cues.push(sting('opening'));
    else if (segment.kind === 'story') cues.push(sting('story'), pause(AFTER_STING_SEC));
    for (const [position, line] of segment.lines.entries()) {
      if (position > 0) cues.push(pause(PAUSE_SEC[line.gap]));
      cues.push({ kind: 'line', line, frames: framesIn(durationOf(line)) });
    }
    cues.push(pause(pauseBefore(segments[index + 1])));
    return cues;
  });
}

function pauseBefore(next: Segment | undefined): number {
  if (!next) return ENDING_SEC;
  return next.kind === 'story' ? BEFORE_STING_SEC : PAUSE_SEC.story;
}

/** When each chapter and line of a show is heard. */
export function layOut(segments: Segment[], durationOf: DurationOf): Layout {
  const cues = cuesOf(segments, durationOf);
  const lines: Layout['lines'] = [];
  let frame = 0;
  const chapters = segments.map(({ title, url }, index) => {
    const startSec = secondsOf(frame);
    for (const { kind, frames } of cues[index] ?? []) {
      if (kind === 'line') lines.push({ startSec: secondsOf(frame), endSec: secondsOf(frame + frames) });
      frame += frames;
    }
    return { title, url, startSec, endSec: secondsOf(frame) };
  });
  return { durationSec: secondsOf(frame), chapters, lines };
}
