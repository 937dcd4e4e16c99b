// Copies what Daybrief needs of Kokoro's voices and dictionary into ./kokoro. Its README says where they come from.
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { VOICE_IDS } from '@daybrief/contract';
import { STYLE_SIZE } from '../src/speech/voice/kokoro.ts';
import { MAX_SYMBOLS } from '../src/speech/voice/split.ts';
import { voiceFile } from '../src/speech/voices.ts';

const [voicesDir, misakiDataDir] = process.argv.slice(2);
if (!voicesDir || !misakiDataDir) throw new Error('Usage: make-kokoro-data.ts VOICES_DIR MISAKI_DATA_DIR');

for (const voice of VOICE_IDS) {
  const styles = readFileSync(join(voicesDir, `${voice}.bin`));
  writeFileSync(voiceFile(voice), styles.subarray(0, (MAX_SYMBOLS + 1) * STYLE_SIZE * Float32Array.BYTES_PER_ELEMENT));
}

/** Their second reading is rare in the news, or eSpeak tells the two apart better than a part of speech does. */
const LEFT_TO_ESPEAK = new Set(['minute', 'used', 'that', 'closer', 'bass', 'axes', 'learned', 'lunged', 'inside']);

for (const accent of ['us', 'gb']) {
  const entries = Object.entries<string | object>(
    JSON.parse(readFileSync(join(misakiDataDir, `${accent}_gold.json`), 'utf8')),
  );
  const rows = entries.flatMap(([word, readings]) => {
    if (typeof readings === 'string' || 'None' in readings || !/^[a-z]+$/.test(word) || LEFT_TO_ESPEAK.has(word))
      return [];
    const said = Object.entries(readings).map(([part, phonemes]) => `${part}=${phonemes}`);
    return `${word} ${said.join(' ').replaceAll('ɾ', 'T').replaceAll('ʔ', 't')}\n`;
  });
  writeFileSync(new URL(`./kokoro/heteronyms-${accent}.txt`, import.meta.url), rows.join(''));
}
