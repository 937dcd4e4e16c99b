import type { Provenance } from '../decode.ts';
import { webAddress } from '../fetch/address.ts';
import { type Fetcher, NOT_MODIFIED } from '../fetch/fetcher.ts';
import { plainTitle } from '../text/title.ts';
import { toChannel } from './formats.ts';
import { type FeedItem, toItems } from './item.ts';
import { publisherOf, siteOf } from './outlet.ts';
import { parseDocument } from './parse.ts';

export interface Feed {
  title: string;
  /** In document order. */
  items: FeedItem[];
}

export interface FetchedFeed {
  /** Null when the feed has not changed. */
  feed: Feed | null;
  /** Where its redirects ended. */
  url: string;
  etag: string | null;
  lastModified: string | null;
}

export const ACCEPT =
  'application/rss+xml, application/atom+xml, application/feed+json, application/xml;q=0.9, */*;q=0.8';

export function readFeed(bytes: Uint8Array, { url, contentType }: Provenance = {}): Feed {
  const channel = toChannel(parseDocument(bytes, contentType));
  const site = webAddress(channel.site, url);
  const address = (url && withoutSecrets(url)) ?? webAddress(channel.self) ?? site;
  const base = webAddress(channel.base, address) ?? address;
  const title = plainTitle(channel.title) || (siteOf(site) ?? 'Untitled feed');
  const publisher = publisherOf(
    title,
    channel.owners.map(plainTitle),
    site,
    webAddress(channel.entries[0]?.links.find(Boolean), base),
  );
  return { title, items: toItems(channel.entries, base, publisher) };
}

export async function fetchFeed(
  fetcher: Fetcher,
  url: string,
  { etag, lastModified, signal }: { etag?: string | null; lastModified?: string | null; signal?: AbortSignal } = {},
): Promise<FetchedFeed> {
  const reply = await fetcher.get(url, {
    headers: { accept: ACCEPT, 'if-none-match': etag ?? undefined, 'if-modified-since': lastModified ?? undefined },
    signal,
  });
  if (reply.status === NOT_MODIFIED && (etag || lastModified)) {
    return { feed: null, url: reply.url, etag: reply.headers.etag ?? etag ?? null, lastModified: lastModified ?? null };
  }
  return {
    feed: readFeed(reply.bytes, { url: reply.url, contentType: reply.headers['content-type'] }),
    url: reply.url,
    etag: reply.headers.etag ?? null,
    lastModified: reply.headers['last-modified'] ?? null,
  };
}

/** Relative links inherit from the feed's address, and they end up in show notes. */
function withoutSecrets(address: string): string | null {
  const url = URL.parse(address);
  return url && url.origin + url.pathname;
}
