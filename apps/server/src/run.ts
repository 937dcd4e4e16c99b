import type { Config } from './config/config.ts';
import { type Context, type Overrides, openContext } from './context.ts';
import { ownOrigin } from './http/origin.ts';
import { startJobs } from './jobs/start.ts';

export interface RunOptions extends Overrides {
  /** The API, the web app and mail. */
  api?: boolean;
  jobs?: boolean;
}

export interface Running {
  context: Context;
  /** Where the API listens. Empty without one. */
  url: string;
  /** Where mail is received. Zero without an API. */
  smtpPort: number;
  /** Finishes the requests in hand and gives unfinished jobs back to the queue. */
  stop(): Promise<void>;
}

export async function run(
  config: Config,
  { api = true, jobs = true, ...overrides }: RunOptions = {},
): Promise<Running> {
  await using started = new AsyncDisposableStack();
  const context = await openContext(config, overrides);
  started.defer(() => context.close());

  let url = '';
  let smtpPort = 0;
  if (api) {
    const { buildApp } = await import('./routes/app.ts');
    const app = await buildApp(context);
    started.defer(() => app.close());
    url = await app.listen({ port: config.port, host: config.host });

    const { openOperatorChannel } = await import('./operator/channel.ts');
    const channel = await openOperatorChannel(context, ownOrigin(config, Number(new URL(url).port || 80)));
    started.defer(() => channel.close());

    const { startMailListener } = await import('./mail/smtp.ts');
    const mail = await startMailListener(context);
    started.defer(() => mail.close());
    smtpPort = mail.port;
  }
  if (jobs) await startJobs(context);

  const parts = started.move();
  return { context, url, smtpPort, stop: () => parts.disposeAsync() };
}
