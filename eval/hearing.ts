import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { VOICE_IDS, type VoiceId } from '@daybrief/contract';
import type { Measurement } from '../bench/report.ts';
import type { Layout } from '../packages/studio/src/mix/index.ts';
import { estimateSec, type Speech } from '../packages/studio/src/speech/index.ts';
import { decode, loudnessOf, openTestSpeech, recordShow, segmentOf } from '../packages/studio/tests/support/audio.ts';
import { scratchDir } from '../packages/studio/tests/support/folders.ts';
import { newsSentences } from './hearing/news.ts';
import { hear, type Recording } from './hearing/whisper.ts';

const WINDOW_SEC = 29;
const QUICK_SENTENCES = 24;

const percent = (share: number) => `${(share * 100).toFixed(1)}%`;

/** Cuts only between lines, since a cut through a word would count against the voice. */
function windowsOf({ lines }: Layout): Recording['windows'] {
  const windows: Recording['windows'] = [];
  for (const { endSec } of lines) {
    const last = windows.at(-1);
    if (last && endSec - last[0] <= WINDOW_SEC) last[1] = endSec;
    else windows.push([last?.[1] ?? 0, endSec]);
  }
  return windows;
}

async function record(speech: Speech, voice: VoiceId, script: string[]) {
  const { audio, layout, clips } = await recordShow(speech, [segmentOf('opening', script, [voice])]);
  const path = join(scratchDir(), `${voice}.mp3`);
  await writeFile(path, audio);
  // Whisper's normaliser expands a contraction only when its apostrophe is straight.
  const text = script.join(' ').replaceAll('’', "'");
  const talkSec = layout.durationSec - (layout.lines[0]?.startSec ?? 0);
  const estimated = script.reduce((sum, line) => sum + estimateSec(line), 0);
  const measured = clips.reduce((sum, clip) => sum + clip.durationSec, 0);
  const facts = [
    `${Math.round((text.split(' ').length / talkSec) * 60)} words a minute`,
    `${loudnessOf(await decode(audio)).toFixed(1)} LUFS`,
    `length estimate off by ${percent(estimated / measured - 1)}`,
  ];
  return { voice, path, text, windows: windowsOf(layout), facts };
}

/** The voices share the sentences between them, so the total is the figure to compare. */
const measure: Measurement = async ({ corpus, quick }) => {
  if (!corpus) return [];
  const sentences = (await newsSentences(corpus)).slice(0, quick ? QUICK_SENTENCES : undefined);
  const shareOf = (turn: number) => sentences.filter((_, index) => index % VOICE_IDS.length === turn);
  const speech = openTestSpeech({ processes: Number(process.env.SPEECH_PROCESSES) || undefined });
  const recordings = await Promise.all(VOICE_IDS.map((voice, turn) => record(speech, voice, shareOf(turn))));
  await speech.close();

  const hearings = hear(recordings);
  const rows = hearings.map(({ words, errors, misheard }, index) => {
    const { voice, facts = [] } = recordings[index] ?? {};
    console.error(`${voice} misheard: ${misheard.join('; ') || 'nothing'}`);
    return { what: `Words misheard, ${voice}`, result: `${errors} of ${words} (${facts.join(', ')})` };
  });
  const total = (key: 'words' | 'errors') => hearings.reduce((sum, hearing) => sum + hearing[key], 0);
  const result = `${percent(total('errors') / total('words'))} of ${total('words')} words`;
  return [{ what: `Word error rate, ${sentences.length} news sentences with names`, result }, ...rows];
};

export default measure;
