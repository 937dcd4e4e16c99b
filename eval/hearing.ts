import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { VOICE_IDS, type VoiceId } from '@daybrief/contract';
import type { Measurement } from '../bench/report.ts';
import type { Layout } from '../packages/studio/src/mix/index.ts';
import { estimateSec, type Speech } from '../packages/studio/src/speech/index.ts';
import { decode, loudnessOf, openTestSpeech, recordShow, segmentOf } from '../packages/studio/tests/support/audio.ts';
import { scratchDir } from '../packages/studio/tests/support/folders.ts';
import { SCRIPT } from './hearing/script.ts';
import { hear, type Recording } from './hearing/whisper.ts';

const WINDOW_SEC = 29;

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
  const text = script.join(' ');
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

const measure: Measurement = async ({ quick }) => {
  const speech = openTestSpeech({ processes: Number(process.env.SPEECH_PROCESSES) || undefined });
  const [voices, script] = quick ? [VOICE_IDS.slice(0, 1), SCRIPT.slice(0, 4)] : [VOICE_IDS, SCRIPT];
  const recordings = await Promise.all(voices.map((voice) => record(speech, voice, script)));
  await speech.close();
  return hear(recordings).map(({ words, errors, misheard }, index) => {
    const { voice, facts = [] } = recordings[index] ?? {};
    console.error(`${voice} misheard: ${misheard.join('; ') || 'nothing'}`);
    return {
      what: `Word error rate, ${voice}`,
      result: `${percent(errors / words)} of ${words} words (${facts.join(', ')})`,
      target: 'under 4%',
    };
  });
};

export default measure;
