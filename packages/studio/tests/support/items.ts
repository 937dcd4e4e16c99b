import { readdirSync, readFileSync } from 'node:fs';
import { readFeed } from '../../src/read/index.ts';
import { type Item, PUBLIC_SCOPE } from '../../src/types.ts';

export const NOW = new Date('2027-03-09T07:00:00Z');
export const hoursAgo = (hours: number) => new Date(NOW.getTime() - hours * 3_600_000);

let count = 0;

export function item(sourceTitle: string, title: string, text: string, more: Partial<Item> = {}): Item {
  return {
    id: `item-${++count}`,
    kind: 'feed',
    title,
    text,
    sourceTitle,
    url: null,
    publishedAt: hoursAgo(3),
    scope: PUBLIC_SCOPE,
    ...more,
  };
}

/** The sample morning's items. */
export function sampleItems(): Item[] {
  const folder = new URL('../../../../samples/', import.meta.url);
  return readdirSync(folder).flatMap((name) => {
    const feed = readFeed(readFileSync(new URL(name, folder)), {});
    return feed.items.map(({ title, text }) => item(feed.title, title, text));
  });
}
