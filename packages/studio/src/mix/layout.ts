import type { Chapter } from '@daybrief/contract';
import { FRAME_SEC, framesIn } from '../mp3/index.ts';
import type { Gap, Line, Segment } from '../types.ts';
import { type Sting, stingFrames } from './stings.ts';

/** Clips bring about a tenth of a second of quiet of their own, which adds to these. */
const PAUSE_SEC: Record<Gap, number> = { sentence: 0.41, turn: 0.46, story: 0.9 };
const BEFORE_STING_SEC = 0.6;
const AFTER_STING_SEC = 0.1;
const ENDING_SEC = 0.8;

/** One pause, sting or line of an episode, a whole number of frames long. */
export type Stretch = { frames: number } & (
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

const pause = (seconds: number): Stretch => ({ kind: 'pause', frames: framesIn(seconds) });
const sting = (name: Sting): Stretch => ({ kind: 'sting', sting: name, frames: stingFrames(name) });
const secondsOf = (frames: number) => Math.round(frames * FRAME_SEC * 1000) / 1000;

/** Each segment's stretches. The pause between two segments ends the first, so a chapter starts with sound. */
export function stretchesOf(segments: Segment[], durationOf: DurationOf): Stretch[][] {
  return segments.map((segment, index) => {
    const stretches: Stretch[] = [];
    if (index === 0) stretches.push(sting('opening'));
    else if (segment.kind === 'story') stretches.push(sting('story'), pause(AFTER_STING_SEC));
    for (const [position, line] of segment.lines.entries()) {
      if (position > 0) stretches.push(pause(PAUSE_SEC[line.gap]));
      stretches.push({ kind: 'line', line, frames: framesIn(durationOf(line)) });
    }
    stretches.push(pause(pauseBefore(segments[index + 1])));
    return stretches;
  });
}

function pauseBefore(next: Segment | undefined): number {
  if (!next) return ENDING_SEC;
  return next.kind === 'story' ? BEFORE_STING_SEC : PAUSE_SEC.story;
}

/** When each chapter and line of a show is heard. */
export function layOut(segments: Segment[], durationOf: DurationOf): Layout {
  const stretches = stretchesOf(segments, durationOf);
  const lines: Layout['lines'] = [];
  let frame = 0;
  const chapters = segments.map(({ title, url }, index) => {
    const startSec = secondsOf(frame);
    for (const { kind, frames } of stretches[index] ?? []) {
      if (kind === 'line') lines.push({ startSec: secondsOf(frame), endSec: secondsOf(frame + frames) });
      frame += frames;
    }
    return { title, url, startSec, endSec: secondsOf(frame) };
  });
  return { durationSec: secondsOf(frame), chapters, lines };
}
