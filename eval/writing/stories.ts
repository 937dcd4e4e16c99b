import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { outletName, readArticle, readFeed, readMail } from '@daybrief/studio/read';
import { type Item, PUBLIC_SCOPE } from '@daybrief/studio/types';

/** The writer is shaped on the first, and its figures come from the second. */
export type Part = 'tuning' | 'judging';

interface Manifest {
  feeds: Record<string, unknown>;
  pages: Record<string, { file: string; weight: string }>;
}

/** Feeds, with how many items to take from the top of each, and newsletters. */
const PARTS: Record<Part, { feeds: Record<string, number>; mail: string[] }> = {
  tuning: {
    feeds: {
      'feeds/ghost-journal-j.xml': 1,
      'feeds/wordpress-not-even-wrong.xml': 2,
      'feeds/substack-interconnects.xml': 2,
      'feeds/medium-food.xml': 1,
      'feeds/blogger-google-ads.xml': 1,
      'newsday/bbc-world.xml': 3,
      'newsday/nyt-world.xml': 3,
    },
    mail: ['captured-money-stuff.eml', 'captured-morning-brew.eml', 'captured-substack-gmail-forward.eml'],
  },
  judging: {
    feeds: {
      'newsday/404-media.xml': 4,
      'newsday/ars-technica.xml': 4,
      'newsday/dawn-world.xml': 4,
      'newsday/in-the-dark.xml': 2,
      'newsday/npr-news.xml': 2,
      'newsday/al-jazeera.xml': 2,
      'feeds/talking-points-memo.xml': 3,
      'feeds/techcrunch-2011.xml': 3,
      'feeds/wigan-warriors.xml': 2,
    },
    mail: ['captured-the-batch.eml', 'captured-ghost.eml', 'captured-beehiiv.eml'],
  },
};

/** The corpus's pages, feed items and newsletters, each ready to be written with nothing more to fetch. */
export async function storiesOf(corpus: string, part: Part): Promise<Item[]> {
  const { feeds, mail } = PARTS[part];
  const published = await Promise.all(
    Object.entries(feeds).map(async ([name, count]) => (await itemsOf(corpus, name)).slice(0, count)),
  );
  const letters = await Promise.all(mail.map((name) => letterOf(corpus, name)));
  return [...(await pagesOf(corpus, part)), ...published.flat(), ...letters];
}

/** Every third page is for judging. Filler is left out, as the editor would leave it. */
async function pagesOf(corpus: string, part: Part): Promise<Item[]> {
  const { feeds, pages }: Manifest = JSON.parse(await readFile(join(corpus, 'fullday/manifest.json'), 'utf8'));
  const teasers = (await Promise.all(Object.keys(feeds).map((name) => itemsOf(corpus, `fullday/${name}`)))).flat();
  const chosen = Object.entries(pages)
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .filter(([, { weight }], index) => (index % 3 === 2) === (part === 'judging') && weight !== 'filler');
  return Promise.all(
    chosen.map(async ([address, { file }]) => {
      const teaser = teasers.find(({ url }) => url?.includes(address));
      if (!teaser) throw new Error(`No feed leads to ${address}`);
      const page = await readArticle(gunzipSync(await readFile(join(corpus, 'fullday', file)))).catch(() => null);
      return page ? { ...teaser, summary: teaser.text, text: page.text, author: page.author } : teaser;
    }),
  );
}

async function itemsOf(corpus: string, name: string): Promise<Item[]> {
  const { title, items } = readFeed(await readFile(join(corpus, name)), {});
  const sourceTitle = outletName(title, items[0]?.url);
  return items.map((item, index) => ({
    ...item,
    id: `${name} ${index}`,
    kind: 'feed',
    sourceTitle: item.outlet ?? sourceTitle,
    scope: PUBLIC_SCOPE,
  }));
}

async function letterOf(corpus: string, name: string): Promise<Item> {
  const { subject, text, senderName } = await readMail(await readFile(join(corpus, 'mail', name)));
  const letter = { id: name, title: subject, text, sourceTitle: senderName };
  return { ...letter, kind: 'mail', url: null, publishedAt: null, scope: PUBLIC_SCOPE };
}
