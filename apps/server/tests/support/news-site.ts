import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Catalog } from '@daybrief/contract';
import { generateRssFeed } from 'feedsmith';
import { scratchDir } from '../../../../packages/studio/tests/support/folders.ts';
import { listen } from '../../../../packages/studio/tests/support/site.ts';

export interface NewsItem {
  title: string;
  text: string;
  url?: string;
  publishedAt?: Date;
}

export const ARTICLE = {
  title: 'Lighthouse keepers return to Gull Rock',
  text: [
    'Two keepers will move into the Gull Rock lighthouse in May, forty years after the last one left.',
    'The harbor trust said that the automatic lamp failed three times last winter and that repairs took up to nine days.',
    'The keepers will also count seabirds and record the weather for the coastal college.',
    'More than six hundred people applied for the two posts, which come with a boat and a vegetable garden.',
    'The trust will review the arrangement after two years, and visitors will be able to land on summer weekends.',
  ].join('\n\n'),
};

/** The made-up sample morning: id, title, topic, tier and packs. */
const OUTLETS = [
  ['circuit-weekly', 'Circuit Weekly', 'tech', 'starter', ['tech']],
  ['harbor-courier', 'Harbor Courier', 'world', 'starter', ['tech', 'world']],
  ['field-notes', 'Field Notes', 'science', 'full', []],
] as const;

/** A small site with feeds and pages, and a catalog file that lists its three sample feeds. */
export async function startNewsSite() {
  const { url, hits, serve, close } = await listen();
  const serveText = (path: string, type: string, body: string) =>
    serve(path, (_request, response) => response.setHeader('content-type', `${type}; charset=utf-8`).end(body));
  const serveFeed = (path: string, title: string, items: NewsItem[] = [ARTICLE]) =>
    serveText(path, 'application/rss+xml', generateRssFeed({ title, description: title, items: items.map(asRssItem) }));
  const servePage = (path: string, { title, text }: NewsItem) =>
    serveText(path, 'text/html', `<title>${title}</title><article><h1>${title}</h1>${asHtml(text)}</article>`);

  const catalog: Catalog = {
    packs: [
      { id: 'tech', title: 'Tech', topic: 'tech' },
      { id: 'world', title: 'World', topic: 'world' },
    ],
    sources: OUTLETS.map(([id, title, topic, tier, packIds]) => {
      const xml = readFileSync(new URL(`../../../../samples/${id}.xml`, import.meta.url), 'utf8');
      return { id, title, topic, tier, packIds: [...packIds], feedUrl: serveText(`/${id}.xml`, 'text/xml', xml) };
    }),
  };
  const catalogFile = join(scratchDir(), 'catalog.json');
  writeFileSync(catalogFile, JSON.stringify(catalog));

  return {
    url,
    close,
    /** The settings that point a server here. */
    environment: { CATALOG_FILE: catalogFile, FETCH_ALLOW: url },
    catalog,
    articleUrl: servePage('/gull-rock', ARTICLE),
    requests: hits,
    serve,
    serveFeed,
    servePage,
  };
}

const asHtml = (text: string) => `<p>${text.replaceAll('\n\n', '</p><p>')}</p>`;

function asRssItem({ title, text, url, publishedAt }: NewsItem) {
  return { title, description: asHtml(text), link: url, pubDate: publishedAt };
}
