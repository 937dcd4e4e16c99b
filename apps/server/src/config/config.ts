import { homedir } from 'node:os';
import { join, resolve } from 'node:path';
import { domainToASCII } from 'node:url';
import type { StudioSettings } from '@daybrief/studio';
import { z } from 'zod';
import { appleEnvironment, readAppleSettings } from './apple.ts';

const path = z.string().transform((name) => resolve(name));
const list = z.string().transform((text) => text.split(/[\s,]+/).filter(Boolean));

/** As it stands in an address: without the final dot that a DNS record gives it. */
function asMailDomain(name: string): string {
  return /[/@]/.test(name) ? '' : domainToASCII(name.trim().replace(/\.$/, ''));
}

function wholeNumber(min: number, max: number) {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int({ error }).min(min, { error }).max(max, { error });
}

const environmentSchema = z.object({
  PORT: wholeNumber(0, 65_535).default(3000),
  HOST: z.string().default('0.0.0.0'),
  PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'must be an http or https address' }).optional(),
  DATA_DIR: path.prefault('data'),
  MEDIA_DIR: path.optional(),
  CACHE_DIR: path.optional(),
  MODELS_DIR: path.optional(),
  XDG_CACHE_HOME: path.optional(),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be an address such as postgres://user:password@host/daybrief')
    .optional(),
  FETCH_ALLOW: list.default([]),
  SPEECH_PROCESSES: wholeNumber(1, 256).optional(),
  WRITER_MODEL: z.string().optional(),
  WRITER_THREADS: wholeNumber(1, 256).optional(),
  PRONUNCIATIONS_FILE: path.optional(),
  CATALOG_FILE: path.optional(),
  RUNS_AT_ONCE: wholeNumber(1, 64).default(4),
  PREPARE_HOURS: wholeNumber(0, 12).default(3),
  KEEP_EPISODES_DAYS: wholeNumber(14, 36_500).optional(),
  TRUST_PROXY: list.default([]),
  ALLOW_FREE_PURCHASES: z.stringbool({ error: 'must be true or false' }).optional(),
  WEB_APP_DIR: path.optional(),
  OPERATOR_CONTACT: z.string().optional(),
  ...appleEnvironment,
  MAIL_DOMAIN: z
    .string()
    .transform(asMailDomain)
    .refine((domain) => /^[\w-]+(\.[\w-]+)*$/.test(domain), 'must be a domain, such as in.example.com')
    .optional(),
  SMTP_PORT: wholeNumber(0, 65_535).optional(),
  SMTP_CERT_FILE: path.optional(),
  SMTP_KEY_FILE: path.optional(),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'], { error: 'must be debug, info, warn, error or silent' })
    .default('info'),
});

export type Config = ReturnType<typeof readConfig>;

/** The operator's settings. A variable that is empty counts as not set. */
export function readConfig(environment: Record<string, string | undefined>) {
  const given = Object.entries(environment).filter(([, value]) => value?.trim());
  const parsed = environmentSchema.safeParse(Object.fromEntries(given));
  if (!parsed.success) {
    throw new Error(parsed.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`).join('; '));
  }
  const env = parsed.data;
  const apple = readAppleSettings(env);
  return {
    port: env.PORT,
    host: env.HOST,
    /** Without a closing slash. */
    publicUrl: env.PUBLIC_URL?.replace(/\/+$/, ''),
    dataDir: env.DATA_DIR,
    mediaDir: env.MEDIA_DIR ?? join(env.DATA_DIR, 'media'),
    cacheDir: env.CACHE_DIR ?? join(env.DATA_DIR, 'cache'),
    modelsDir: env.MODELS_DIR ?? join(env.XDG_CACHE_HOME ?? join(homedir(), '.cache'), 'daybrief', 'models'),
    databaseUrl: env.DATABASE_URL,
    fetchAllow: env.FETCH_ALLOW,
    speechProcesses: env.SPEECH_PROCESSES,
    writerModel: env.WRITER_MODEL,
    writerThreads: env.WRITER_THREADS,
    pronunciationsFile: env.PRONUNCIATIONS_FILE,
    catalogFile: env.CATALOG_FILE,
    runsAtOnce: env.RUNS_AT_ONCE,
    prepareHours: env.PREPARE_HOURS,
    keepEpisodesDays: env.KEEP_EPISODES_DAYS,
    trustProxy: env.TRUST_PROXY,
    apple,
    /** Purchases charge nothing, so a server that anyone can join takes them only when its operator says so. */
    purchases: env.ALLOW_FREE_PURCHASES ?? apple === undefined,
    webAppDir: env.WEB_APP_DIR,
    operatorContact: env.OPERATOR_CONTACT,
    mailDomain: env.MAIL_DOMAIN ?? asMailDomain(URL.parse(env.PUBLIC_URL ?? '')?.hostname ?? 'localhost'),
    smtpPort: env.SMTP_PORT,
    smtpCertFile: env.SMTP_CERT_FILE,
    smtpKeyFile: env.SMTP_KEY_FILE,
    logLevel: env.LOG_LEVEL,
  };
}

export function studioSettings(config: Config): StudioSettings {
  const { cacheDir, modelsDir, fetchAllow, speechProcesses, writerModel, writerThreads, pronunciationsFile } = config;
  return { cacheDir, modelsDir, fetchAllow, speechProcesses, writerModel, writerThreads, pronunciationsFile };
}

/** The studio reads the list in a process of its own, where a fault in it would fail every episode. */
export async function checkPronunciations({ pronunciationsFile }: Config): Promise<void> {
  if (!pronunciationsFile) return;
  const { loadPronunciations } = await import('@daybrief/studio/speech/spoken');
  try {
    loadPronunciations(pronunciationsFile);
  } catch (cause) {
    throw new Error(`PRONUNCIATIONS_FILE cannot be used. ${(cause as Error).message}`, { cause });
  }
}
