import { readConfig } from '../config/config.ts';
import { type Running, run } from '../run.ts';
import { printOwnerLinks } from './link.ts';

export async function serve(): Promise<void> {
  const running = await run(readConfig(process.env));
  running.context.log.info({ url: running.url }, 'serving');
  const { apple, dataDir } = running.context.config;
  if (!apple) await printOwnerLinks(dataDir);
  await workUntilStopped(running);
}

export async function worker(): Promise<void> {
  const config = readConfig(process.env);
  if (!config.databaseUrl) {
    throw new Error('A separate worker needs DATABASE_URL. On the embedded database, `daybrief serve` runs the jobs.');
  }
  const running = await run(config, { api: false });
  running.context.log.info('working');
  await workUntilStopped(running);
}

async function workUntilStopped({ context, stop }: Running): Promise<void> {
  let isStopping = false;
  context.studio.downloadModels().catch((error: Error) => {
    if (!isStopping) context.log.warn(`not every model could be fetched ahead: ${error.message}`);
  });

  // npm passes on a signal that the terminal has sent already, so a second one changes nothing.
  await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  isStopping = true;
  context.log.info('stopping');
  await stop();
}
