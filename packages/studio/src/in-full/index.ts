import type { Chapter, NoteItem, TranscriptLine, VoiceId } from '@daybrief/contract';
import { isEnglish, splitSentences } from '../english/index.ts';
import { layOut, mixEpisode } from '../mix/index.ts';
import { estimateSec, type Speech } from '../speech/index.ts';
import type { CallOptions } from '../system/index.ts';
import type { Clip, Item, Line, Segment } from '../types.ts';

/** One article or newsletter, to be read word for word. */
export interface ReadingRequest {
  item: Item;
  voice: VoiceId;
  /** A longer piece stops at a sentence's end within this, and says so. */
  maxMinutes: number;
  /** The listener's local date, as YYYY-MM-DD. */
  date: string;
  /** The earliest request gets the voices first. */
  dueAt: Date;
}

interface Script {
  title: string;
  durationSec: number;
  showNotes: NoteItem[];
  chapters: Chapter[];
  lines: TranscriptLine[];
}

/** The recording, or why there can be none, in words for the listener. */
export type Reading = { script: Script; audio: Uint8Array } | { refusal: string };

/** Sentences are voiced about this much at a time, so that little is voiced beyond the limit. */
const BATCH_SEC = 60;

export async function recordReading(
  speech: Speech,
  request: ReadingRequest,
  { signal, onProgress }: CallOptions<{ stage: 'rendering'; done: number; total: number }> = {},
): Promise<Reading> {
  const { item, voice, maxMinutes, date, dueAt } = request;
  const { title, url, sourceTitle, text, scope } = item;
  const sentences = sentencesOf(item, voice);
  if (sentences.length === 0) return { refusal: 'It has no text to read.' };
  if (!isEnglish(text)) return { refusal: 'It is not in English, which is all that the voices speak.' };

  const aside = (words: string): Line => ({ voice, scope, text: words, gap: 'story', source: null });
  const introduction = [aside(`From ${sourceTitle}.`), { ...aside(title), gap: 'sentence' as const }];
  const end = aside('That is the end of the piece.');
  const cut = aside(`The piece goes on, but a reading stops at ${maxMinutes} minutes.`);
  const segmentsOf = (count: number): Segment[] => {
    const lines = [...introduction, ...sentences.slice(0, count), count < sentences.length ? cut : end];
    return [{ kind: 'story', title, url, lines }];
  };

  const clips = new Map<Line, Clip>();
  const clipOf = (line: Line) => clips.get(line) as Clip;
  const durationOf = (line: Line) => clipOf(line).durationSec;
  const voiceAll = (lines: Line[]) =>
    Promise.all(lines.map(async (line) => clips.set(line, await speech.clip(line, { dueAt, signal }))));
  const overruns = (count: number) => layOut(segmentsOf(count), durationOf).durationSec > maxMinutes * 60;

  let count = 0;
  await voiceAll([...introduction, end, cut]);
  while (count < sentences.length && !overruns(count)) {
    const doneSec = layOut(segmentsOf(count), durationOf).durationSec;
    onProgress?.({ stage: 'rendering', done: Math.max(count / sentences.length, doneSec / 60 / maxMinutes), total: 1 });
    const batch = nextBatch(sentences.slice(count));
    await voiceAll(batch);
    count += batch.length;
  }
  while (count > 0 && overruns(count)) count--;

  const segments = segmentsOf(count);
  const layout = layOut(segments, durationOf);
  const showNotes = [{ title, url, sourceTitle }];
  const lines = (segments[0]?.lines ?? []).map((line, index) => ({
    voice,
    text: line.text,
    ...(layout.lines[index] as { startSec: number; endSec: number }),
    note: line.source && 0,
    evidence: line.source?.evidence ?? null,
  }));
  const audio = await mixEpisode({ title, date, segments, clipOf, showNotes });
  return { script: { title, durationSec: layout.durationSec, showNotes, chapters: layout.chapters, lines }, audio };
}

function sentencesOf({ id, text, title, scope }: Item, voice: VoiceId): Line[] {
  const paragraphs = text.split('\n\n').filter((paragraph, index) => index > 0 || paragraph !== title);
  return paragraphs.flatMap((paragraph) =>
    splitSentences(paragraph).map((sentence, index) => ({
      voice,
      scope,
      text: sentence,
      gap: index === 0 ? 'story' : 'sentence',
      source: { itemId: id, evidence: sentence },
    })),
  );
}

function nextBatch(lines: Line[]): Line[] {
  let seconds = 0;
  for (const [index, { text }] of lines.entries()) {
    if (seconds >= BATCH_SEC) return lines.slice(0, index);
    seconds += estimateSec(text);
  }
  return lines;
}
