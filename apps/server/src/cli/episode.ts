import { access, constants, mkdir, readdir } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { ShowFormat, VoiceId } from '@daybrief/contract';
import {
  type Cast,
  type EpisodeRequest,
  type Item,
  openStudio,
  type Progress,
  PUBLIC_SCOPE,
  type StudioSettings,
} from '@daybrief/studio';
import { openModel } from '@daybrief/studio/language-model';
import { type Feed, headlineOf, normalizeAddress, outletName } from '@daybrief/studio/read';
import { writeTogether } from '@daybrief/studio/system';
import { checkPronunciations, readConfig, studioSettings } from '../config/config.ts';
import { makePrivate } from '../database/folders.ts';
import { readEarlierShows, toRemember } from './earlier-shows.ts';
import { loadFeeds } from './feeds.ts';
import { messageOf, originsOf } from './inputs.ts';
import { readNewsletters } from './newsletters.ts';
import { createProgress } from './progress.ts';

const SAMPLES = new URL('../../../../samples/', import.meta.url);
const SCOPE = 'command-line';
const HOUR_MS = 3_600_000;

const STAGES: Record<Progress['stage'], string> = { fetching: 'Reading', scripting: 'Writing', rendering: 'Voicing' };

export interface EpisodeFlags {
  out: string;
  minutes: number;
  format: ShowFormat;
  share: string[];
  mail: string[];
  mute: string[];
  after: string[];
  host?: VoiceId;
  partner?: VoiceId;
  sample?: boolean;
  scriptOnly?: boolean;
}

export async function makeEpisode(inputs: string[], flags: EpisodeFlags): Promise<void> {
  const feeds = [...new Set([...inputs, ...(flags.sample ? await sampleFeeds() : [])])];
  if (feeds.length + flags.share.length + flags.mail.length === 0)
    throw new Error('Name a feed, an article to --share, a newsletter to --mail, or --sample.');
  const cast = castOf(flags);
  const toldBefore = await readEarlierShows(flags.after);

  const progress = createProgress();
  const config = readConfig(process.env);
  await checkPronunciations(config);
  if (dirname(config.cacheDir) === config.dataDir) await makePrivate(config.dataDir);
  await makePrivate(config.cacheDir);
  const settings = studioSettings(config);
  const own = [...flags.share.map(sharedItem), ...(await readNewsletters(flags.mail, SCOPE, progress))];
  const typedOrigins = originsOf([...feeds, ...flags.share]);
  const { feeds: loaded, allow: fetchAllow } = await loadFeeds(
    feeds,
    [...settings.fetchAllow, ...typedOrigins],
    progress,
  );
  if (loaded.length + own.length === 0)
    throw new Error(`${feeds.length > 0 ? 'No feed' : 'No newsletter'} could be read, so no episode was made.`);
  await mkdir(flags.out, { recursive: true });
  await access(flags.out, constants.W_OK);

  const now = Date.now();
  const request: EpisodeRequest = {
    items: [...loaded.flatMap(itemsOf), ...own],
    since: new Date(now - 48 * HOUR_MS),
    airsAt: new Date(now),
    dueAt: new Date(now + HOUR_MS),
    writeUntil: new Date(now + HOUR_MS),
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    minutes: flags.minutes,
    cast,
    told: toldBefore,
    preferences: { mutes: mutesOf(flags), moreLike: [], lessLike: [], favouriteSources: [] },
    scope: SCOPE,
  };
  const reporting: StudioSettings = {
    ...settings,
    fetchAllow,
    onWarning: progress.say,
    onDownload: ({ name, doneBytes, totalBytes }) => progress.show(`Downloading ${name}`, doneBytes, totalBytes),
  };
  const instead = await openModel(reporting)
    ?.download()
    .catch((error) => {
      progress.say(`Stories are written plainly, since the language model could not be had. ${messageOf(error)}`);
      return 'none';
    });
  const studio = openStudio({ ...reporting, writerModel: instead ?? settings.writerModel });
  try {
    const options = { onProgress: ({ stage, done, total }: Progress) => progress.show(STAGES[stage], done, total) };
    const { episode, audio } = flags.scriptOnly
      ? { episode: await studio.script(request, options) }
      : await studio.record(request, options);
    const { told, toldItemIds, unreadable, ...published } = episode;
    for (const { itemId, reason } of unreadable) progress.say(`Skipped ${itemId}: ${reason}`);
    if (loaded.length === 0 && toldItemIds.length === 0)
      throw new Error('Nothing could be read, so no episode was made.');

    const files = new Map<string, Uint8Array | string>(audio ? [[join(flags.out, 'episode.mp3'), audio]] : []);
    files.set(
      join(flags.out, 'episode.json'),
      `${JSON.stringify({ ...published, told: toRemember(toldBefore, told) }, null, 2)}\n`,
    );
    await writeTogether(files);
    progress.say(`${episode.title} (${Math.floor(episode.durationSec / 60)} min ${episode.durationSec % 60} s)`);
    console.log([...files.keys()].join('\n'));
  } finally {
    await studio.close();
  }
}

async function sampleFeeds(): Promise<string[]> {
  return (await readdir(SAMPLES)).map((name) => fileURLToPath(new URL(name, SAMPLES)));
}

function castOf({ format, host = 'af_heart', partner }: EpisodeFlags): Cast {
  if (format === 'solo') return { format, host, partner: null };
  if (partner === host) throw new Error('--host and --partner need two different voices.');
  const choices: VoiceId[] =
    format === 'duo' ? ['am_fenrir', 'af_bella'] : ['bm_george', 'bf_emma', 'am_michael', 'af_sarah'];
  const others = choices.filter((voice) => voice !== host);
  const turn = format === 'guest' ? Math.floor(Date.now() / (24 * HOUR_MS)) % others.length : 0;
  return { format, host, partner: partner ?? (others[turn] as VoiceId) };
}

function mutesOf({ mute }: EpisodeFlags): string[] {
  return mute.flatMap((list) => list.split(',').flatMap((words) => words.trim() || []));
}

function sharedItem(address: string): Item {
  const url = normalizeAddress(address);
  return { id: url, kind: 'shared', title: '', url, publishedAt: null, text: '', sourceTitle: '', scope: SCOPE };
}

function itemsOf(feed: Feed, index: number): Item[] {
  const sourceTitle = outletName(feed.title, feed.items[0]?.url);
  return feed.items.map(({ key, outlet, ...item }) => ({
    ...item,
    id: `${index} ${key}`,
    kind: 'feed',
    title: headlineOf({ ...item, outlet }),
    sourceTitle: outlet ?? sourceTitle,
    scope: PUBLIC_SCOPE,
  }));
}
