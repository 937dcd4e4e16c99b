import type { Chapter, NoteItem } from '@daybrief/contract';
import { FRAME_BYTES, framesIn, silence } from '../mp3/index.ts';
import { type Sting, stingAudio, stingFrames } from './stings.ts';
import { tagsFor } from './tags.ts';

export interface Remix {
  title: string;
  date: string;
  showNotes: NoteItem[];
  chapters: Chapter[];
  clips: { startSec: number; frames: Uint8Array }[];
}

/** An episode's MP3 once more, with each line where its transcript has it, so that a saved position still holds. */
export async function remixEpisode({ title, date, showNotes, chapters, clips }: Remix): Promise<Uint8Array> {
  const sounds = [...clips];
  for (const [index, { startSec }] of chapters.entries()) {
    // A chapter that had a sting shows it by the room before its first line.
    const sting: Sting = index === 0 ? 'opening' : 'story';
    const firstLineSec = clips.find((clip) => clip.startSec >= startSec)?.startSec ?? startSec;
    if (framesIn(firstLineSec - startSec) >= stingFrames(sting))
      sounds.push({ startSec, frames: await stingAudio(sting) });
  }
  const end = { startSec: chapters.at(-1)?.endSec ?? 0, frames: new Uint8Array() };

  const parts: Uint8Array[] = [await tagsFor(title, date, chapters, showNotes)];
  let frame = 0;
  for (const { startSec, frames } of [...sounds.sort((a, b) => a.startSec - b.startSec), end]) {
    const pause = Math.max(0, framesIn(startSec) - frame);
    parts.push(silence(pause), frames);
    frame += pause + frames.length / FRAME_BYTES;
  }
  return Buffer.concat(parts);
}
