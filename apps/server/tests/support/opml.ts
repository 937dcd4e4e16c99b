import { nextImportBatch } from '@daybrief/contract';
import type { Client } from './client.ts';

/** As feed readers export it: with a byte-order mark, and in folders. Entry n is called "Feed n". */
export function opmlOf(addresses: string[]): string {
  const entries = addresses.map(
    (address, index) => `<outline type="rss" text="Feed ${index + 1}" xmlUrl="${address.replaceAll('&', '&amp;')}"/>`,
  );
  const folders = `<outline text="News"><outline text="Local">\n${entries.join('\n')}\n</outline></outline>`;
  return `\ufeff<?xml version="1.0" encoding="UTF-8"?>\n<opml version="1.0"><head/><body>${folders}</body></opml>`;
}

/** Imports a file through the API. Gives each entry's outcome, or why it failed. */
export async function importOpml(api: Client, opml: string): Promise<string[]> {
  const entries = await api.readOpml({ body: { file: Buffer.from(opml).toString('base64') } });
  const feedUrls = entries.flatMap(({ feedUrl }) => feedUrl ?? []);
  const results: string[] = [];
  while (results.length < feedUrls.length) {
    const outcomes = await api.importFeeds({ body: { feedUrls: nextImportBatch(feedUrls.slice(results.length)) } });
    results.push(...outcomes.map((result) => (result.outcome === 'failed' ? result.reason : result.outcome)));
  }
  return entries.map(({ problem }) => problem ?? results.shift() ?? '');
}
