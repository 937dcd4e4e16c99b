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

/** Feeds, with the run of items to take from each, and newsletters. */
const PARTS: Record<Part, { feeds: Record<string, [from: number, count: number]>; mail: string[] }> = {
  tuning: {
    feeds: {
      'newsday/404-media.xml': [0, 8],
      'newsday/ars-technica.xml': [0, 11],
      'newsday/dawn-world.xml': [0, 13],
      'newsday/the-week.xml': [0, 10],
      'newsday/npr-news.xml': [0, 4],
      'feeds/talking-points-memo.xml': [0, 9],
      'feeds/techcrunch-2011.xml': [0, 7],
      'feeds/slashdot-rdf.xml': [0, 3],
    },
    mail: [
      'captured-money-stuff.eml',
      'captured-morning-brew.eml',
      'captured-the-batch.eml',
      'captured-ghost.eml',
      'captured-beehiiv.eml',
    ],
  },
  judging: {
    feeds: {
      'newsday/404-media.xml': [8, 3],
      'newsday/ars-technica.xml': [11, 7],
      'newsday/dawn-world.xml': [13, 10],
      'newsday/the-week.xml': [10, 9],
      'newsday/el-pais-english.xml': [3, 3],
      'newsday/in-the-dark.xml': [4, 2],
      'newsday/npr-news.xml': [4, 3],
      'feeds/talking-points-memo.xml': [9, 8],
      'feeds/techcrunch-2011.xml': [7, 5],
      'feeds/slashdot-rdf.xml': [3, 4],
      'feeds/substack-interconnects.xml': [3, 1],
    },
    mail: ['news-about-codes.eml', 'news-windows-1252.eml'],
  },
};

/** The corpus's pages, feed items and newsletters, each ready to be written with nothing more to fetch. */
export async function storiesOf(corpus: string, part: Part): Promise<Item[]> {
  const { feeds, mail } = PARTS[part];
  const published = await Promise.all(
    Object.entries(feeds).map(async ([name, [from, count]]) => (await itemsOf(corpus, name)).slice(from, from + count)),
  );
  const letters = await Promise.all(mail.map((name) => letterOf(corpus, name)));
  return [...(part === 'tuning' ? await pagesOf(corpus) : []), ...published.flat(), ...letters];
}

/** Filler is left out, as the editor would leave it. */
async function pagesOf(corpus: string): Promise<Item[]> {
  const { feeds, pages }: Manifest = JSON.parse(await readFile(join(corpus, 'fullday/manifest.json'), 'utf8'));
  const teasers = (await Promise.all(Object.keys(feeds).map((name) => itemsOf(corpus, `fullday/${name}`)))).flat();
  const chosen = Object.entries(pages)
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .filter(([, { weight }]) => weight !== 'filler');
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
