import { VOICES } from '@daybrief/contract';
import type { Cast, EpisodeRequest, Item, Studio } from '@daybrief/studio';

const HOUR_MS = 3_600_000;
/** A show of one story is cut to about this, as it would be in a full one. */
const MINUTES = { story: 1.15, newsletter: 3, teaser: 0.5 };
const TEASER_CHARS = 300;
const CASTS: Cast[] = [
  { format: 'duo', host: 'af_bella', partner: 'am_fenrir' },
  { format: 'guest', host: 'af_bella', partner: 'bm_george' },
];

/** What a studio says of one item, between the show's opening and its close. It serves any release's studio. */
export async function segmentOf(studio: Pick<Studio, 'script'>, item: Item, index: number): Promise<string> {
  const airsAt = new Date((item.publishedAt ?? new Date()).getTime() + HOUR_MS);
  const inAnHour = new Date(Date.now() + HOUR_MS);
  const request: EpisodeRequest = {
    items: [item],
    since: new Date(0),
    airsAt,
    dueAt: inAnHour,
    writeUntil: inAnHour,
    timeZone: 'UTC',
    minutes: MINUTES[item.kind === 'mail' ? 'newsletter' : item.text.length < TEASER_CHARS ? 'teaser' : 'story'],
    cast: CASTS[index % CASTS.length] as Cast,
    told: [],
    scope: 'judging',
  };
  const { lines, chapters } = await studio.script(request);
  const [from = 0, to = 0] = [chapters[0]?.endSec, chapters.at(-1)?.startSec];
  return lines
    .filter(({ startSec }) => startSec >= from && startSec < to)
    .map(({ voice, text }) => `${VOICES[voice].name}: ${text}`)
    .join('\n');
}
