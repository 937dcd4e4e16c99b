import { openStudio } from '@daybrief/studio';
import { findDamagedModels } from '@daybrief/studio/model-files';
import { readConfig, studioSettings } from '../config/config.ts';
import { createProgress } from './progress.ts';

export async function downloadModels(): Promise<void> {
  const config = readConfig(process.env);
  const progress = createProgress();
  const studio = openStudio({
    ...studioSettings(config),
    onDownload: ({ name, doneBytes, totalBytes }) => progress.show(`Downloading ${name}`, doneBytes, totalBytes),
  });
  try {
    for (const path of await findDamagedModels(config.modelsDir)) progress.say(`${path} is damaged.`);
    await studio.downloadModels();
  } finally {
    await studio.close();
  }
  progress.say('Every model is in place.');
  console.log(config.modelsDir);
}
