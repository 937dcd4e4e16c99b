import { randomInt, randomUUID } from 'node:crypto';
import type { Account, ShowSettings } from '@daybrief/contract';
import { modelsDir, scratchDir, sharedCacheDir } from '../../../../packages/studio/tests/support/folders.ts';
import { type Clock, systemClock } from '../../src/clock.ts';
import { readConfig } from '../../src/config/config.ts';
import type { Overrides } from '../../src/context.ts';
import { openLog } from '../../src/log.ts';
import { run } from '../../src/run.ts';
import { type AppleStandIn, startApple } from './apple.ts';
import { type Client, createClient } from './client.ts';
import { freshDatabase } from './database.ts';
import { startNewsSite } from './news-site.ts';

export const SHOW: ShowSettings = {
  format: 'duo',
  hostVoice: 'af_bella',
  cohostVoice: 'am_fenrir',
  guestPool: [],
  lengthMin: 5,
  days: [1, 3, 5],
  deliveryTime: '07:00',
};

export interface Listener {
  id: string;
  sub: string;
  token: string;
  account: Account;
  api: Client;
}

export interface SignInOptions {
  /** Apple's name for the person. A new one by default. */
  sub?: string;
  timezone?: string;
  paid?: boolean;
  /** Saves SHOW with these changes. */
  show?: Partial<ShowSettings>;
}

export interface WorldOptions {
  clock?: Clock;
  /** Settings to add or, as undefined, to take away. */
  env?: Record<string, string | undefined>;
  /** Whether the server has an Apple client. Without one, only the owner's link signs in. */
  apple?: boolean;
}

/** All that a server needs around it, and the settings that join them, also for a server in another process. */
export async function startWorld({ clock = systemClock, env, apple: hasApple = true }: WorldOptions = {}) {
  const [apple, site, database] = await Promise.all([startApple(clock), startNewsSite(), freshDatabase()]);
  const environment: Record<string, string | undefined> = {
    HOST: '127.0.0.1',
    PORT: '0',
    SMTP_PORT: '0',
    DATA_DIR: scratchDir(),
    DATABASE_URL: database.url,
    MODELS_DIR: modelsDir,
    CACHE_DIR: sharedCacheDir,
    SPEECH_PROCESSES: process.env.SPEECH_PROCESSES,
    WRITER_MODEL: 'none',
    PREPARE_HOURS: '0',
    LOG_LEVEL: 'debug',
    TRUST_PROXY: 'loopback',
    ALLOW_FREE_PURCHASES: 'true',
    ...site.environment,
    ...(hasApple && apple.environment),
    ...env,
  };
  async function close(): Promise<void> {
    await Promise.all([apple.close(), site.close(), database.drop()]);
  }
  return { apple, site, environment, close };
}

export type TestServer = Awaited<ReturnType<typeof startServer>>;

/** The real server, in this process and on a free port. Jobs are off unless asked for. */
export async function startServer(options: WorldOptions & Pick<Overrides, 'studio'> & { jobs?: boolean } = {}) {
  const { clock, studio, jobs = false } = options;
  const { close, ...world } = await startWorld(options);
  const config = readConfig(world.environment);
  /** Each line of the server's log. */
  const logLines: string[] = [];
  const log = openLog(config, { write: (line) => logLines.push(line) });
  const running = await run(config, { jobs, clock, log, studio }).catch(async (error) => {
    await close();
    throw error;
  });

  return {
    ...running,
    ...world,
    logLines,
    /** A client without a session. */
    api: createClient(running.url),
    signIn: (choices?: SignInOptions) => signIn(running.url, world.apple, choices),
    stop: () => running.stop().finally(close),
  };
}

export async function signIn(url: string, apple: AppleStandIn, choices: SignInOptions = {}): Promise<Listener> {
  const { sub = randomUUID(), timezone = 'UTC', paid, show } = choices;
  // As through a proxy, each from an address of their own, so that no number of them meets the rate limit.
  const visitor = createClient(url, undefined, { 'x-forwarded-for': `10.0.${randomInt(256)}.${randomInt(256)}` });
  const { token, account } = await visitor.signInWithApple({ body: { ...(await apple.credentials(sub)), timezone } });
  const api = createClient(url, token);
  if (paid) await api.recordPurchase({ body: { productId: 'daybrief.monthly' } });
  if (show) await api.saveShowSettings({ body: { ...SHOW, ...show } });
  return { id: account.id, sub, token, account, api };
}
