// Records the voice previews in ./voices: node packages/studio/assets/make-samples.ts MODELS_DIR
import { writeFile } from 'node:fs/promises';
import { VOICE_IDS, VOICES } from '@daybrief/contract';
import { loadRenderer } from '../src/speech/voice/render.ts';
import { ensureVoiceModel } from '../src/speech/voice-model.ts';

const [modelsDir] = process.argv.slice(2);
if (!modelsDir) throw new Error('Name the folder that holds the models');

const render = await loadRenderer(await ensureVoiceModel({ modelsDir }));
for (const voice of VOICE_IDS) {
  const spoken = `Good morning, I'm ${VOICES[voice].name}. Here is what's new today, from the sources that you trust.`;
  await writeFile(new URL(`./voices/${voice}.mp3`, import.meta.url), await render({ spoken, voice }));
}
