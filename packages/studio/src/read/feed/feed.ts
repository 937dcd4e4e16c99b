import { DetectError, parseFeed } from 'feedsmith';
import { decodeDocument, type Provenance } from '../decode.ts';
import { ReadError } from '../error.ts';
import { webAddress } from '../fetch/address.ts';
import { type Fetcher, NOT_MODIFIED } from '../fetch/fetcher.ts';
import { plainTitle } from '../text/title.ts';
import { toChannel } from './formats.ts';
import { type FeedItem, toItems } from './item.ts';

export interface Feed {
  title: string;
  /** In document order. */
  items: FeedItem[];
}

export interface FetchedFeed {
  /** Null when the feed has not changed. */
  feed: Feed | null;
  etag: string | null;
  lastModified: string | null;
}

const ACCEPT = 'application/rss+xml, application/atom+xml, application/feed+json, application/xml;q=0.9, */*;q=0.8';

export function readFeed(bytes: Uint8Array, { url, contentType }: Provenance = {}): Feed {
  const channel = toChannel(parse(decodeDocument(withoutLeadingSpace(bytes), 'xml', contentType)));
  const site = webAddress(channel.site, url);
  // Links are made absolute against the feed's address without its password, since listeners pass links on.
  const address = url?.replace(/^(https?:\/\/)[^/]*@/, '$1') ?? webAddress(channel.self) ?? site;
  const base = webAddress(channel.base, address) ?? address;
  return {
    title: plainTitle(channel.title) || (URL.parse(site ?? '')?.hostname.replace(/^www\./, '') ?? 'Untitled feed'),
    items: toItems(channel.entries, base),
  };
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
    return { feed: null, etag: reply.headers.etag ?? etag ?? null, lastModified: lastModified ?? null };
  }
  return {
    feed: readFeed(reply.bytes, { url: reply.url, contentType: reply.headers['content-type'] }),
    etag: reply.headers.etag ?? null,
    lastModified: reply.headers['last-modified'] ?? null,
  };
}

/** Blog software often prints a blank line first, which would hide the XML declaration and its encoding. */
function withoutLeadingSpace(bytes: Uint8Array): Uint8Array {
  const start = bytes.findIndex((byte) => ![0x09, 0x0a, 0x0d, 0x20].includes(byte));
  return bytes.subarray(Math.max(start, 0));
}

function parse(document: string) {
  if (document.trim() === '') throw new ReadError('invalid', 'It is empty.');
  try {
    return parseFeed(document.trim());
  } catch (error) {
    if (/<!doctype html|<html[\s>]/i.test(document.slice(0, 500))) {
      throw new ReadError('invalid', 'It is a web page, not a feed.');
    }
    if (error instanceof DetectError) throw new ReadError('invalid', 'It is not an RSS, Atom or JSON feed.');
    throw new ReadError('invalid', 'The feed is malformed or cut off.');
  }
}
