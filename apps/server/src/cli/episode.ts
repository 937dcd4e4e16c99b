import { access, constants, mkdir, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { ShowFormat, VoiceId } from '@daybrief/contract';
import { type Cast, type EpisodeRequest, type Item, openStudio, type Progress, PUBLIC_SCOPE } from '@daybrief/studio';
import { createFetcher, normalizeAddress, outletName } from '@daybrief/studio/read';
import { isEnglish } from '@daybrief/studio/rundown';
import { writeTogether } from '@daybrief/studio/system';
import { readConfig, studioSettings } from '../config.ts';
import { loadFeed, messageOf, originsOf } from './inputs.ts';
import { createProgress, type ProgressDisplay } from './progress.ts';

const SAMPLES = new URL('../../../../samples/', import.meta.url);
const SCOPE = 'command-line';
const HOUR_MS = 3_600_000;

const STAGES: Record<Progress['stage'], string> = { fetching: 'Reading', scripting: 'Writing', rendering: 'Voicing' };

export interface EpisodeFlags {
  out: string;
  minutes: number;
  format: ShowFormat;
  share: string[];
  host?: VoiceId;
  partner?: VoiceId;
  sample?: boolean;
  scriptOnly?: boolean;
}

export async function makeEpisode(inputs: string[], flags: EpisodeFlags): Promise<void> {
  const feeds = [...new Set([...inputs, ...(flags.sample ? await sampleFeeds() : [])])];
  if (feeds.length + flags.share.length === 0) throw new Error('Name a feed, an article to --share, or --sample.');
  const cast = castOf(flags);
  const shared = flags.share.map(sharedItem);

  const progress = createProgress();
  const settings = studioSettings(readConfig(process.env));
  const fetchAllow = [...settings.fetchAllow, ...originsOf([...feeds, ...flags.share])];
  const { items, failures } = await readFeeds(feeds, fetchAllow, progress);
  if (feeds.length > 0 && failures === feeds.length && shared.length === 0)
    throw new Error('No feed could be read, so no episode was made.');
  await mkdir(flags.out, { recursive: true });
  await access(flags.out, constants.W_OK);

  const now = Date.now();
  const request: EpisodeRequest = {
    items: [...items, ...shared],
    since: new Date(now - 48 * HOUR_MS),
    airsAt: new Date(now),
    dueAt: new Date(now + HOUR_MS),
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    minutes: flags.minutes,
    cast,
    told: [],
    scope: SCOPE,
  };
  const studio = openStudio({
    ...settings,
    fetchAllow,
    onDownload: ({ name, doneBytes, totalBytes }) => progress.show(`Downloading ${name}`, doneBytes, totalBytes),
  });
  try {
    const options = { onProgress: ({ stage, done, total }: Progress) => progress.show(STAGES[stage], done, total) };
    const { episode, audio } = flags.scriptOnly
      ? { episode: await studio.script(request, options) }
      : await studio.record(request, options);
    const { told, toldItemIds, unreadable, ...published } = episode;
    for (const { itemId, reason } of unreadable) progress.say(`Skipped ${itemId}: ${reason}`);
    if (failures === feeds.length && toldItemIds.length === 0)
      throw new Error('Nothing could be read, so no episode was made.');

    const files = new Map<string, Uint8Array | string>(audio ? [[join(flags.out, 'episode.mp3'), audio]] : []);
    files.set(join(flags.out, 'episode.json'), `${JSON.stringify(published, null, 2)}\n`);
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

function sharedItem(address: string): Item {
  const url = normalizeAddress(address);
  return { id: url, kind: 'shared', title: '', url, publishedAt: null, text: '', sourceTitle: '', scope: SCOPE };
}

async function readFeeds(inputs: string[], allow: string[], progress: ProgressDisplay) {
  const fetcher = createFetcher({ allow });
  let done = 0;
  let failures = 0;
  const lists = inputs.map(async (input, index): Promise<Item[]> => {
    try {
      const feed = await loadFeed(input, fetcher);
      if (feed.items.length > 0 && !feed.items.some(isEnglish))
        throw new Error('It is not in English, the one language that the voices speak.');
      const sourceTitle = outletName(feed.title, feed.items[0]?.url);
      return feed.items.map(({ key, outlet, ...item }) => ({
        ...item,
        id: `${index} ${key}`,
        kind: 'feed',
        sourceTitle: outlet ?? sourceTitle,
        scope: PUBLIC_SCOPE,
      }));
    } catch (error) {
      failures++;
      progress.say(`Skipped ${input}: ${messageOf(error)}`);
      return [];
    } finally {
      progress.show('Fetching feeds', ++done, inputs.length);
    }
  });
  const items = (await Promise.all(lists)).flat();
  return { items, failures };
}
