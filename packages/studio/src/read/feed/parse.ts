import { type AnyFeed, parseAtomFeed, parseJsonFeed, parseRdfFeed, parseRssFeed } from 'feedsmith';
import { decodeDocument, withoutLeadingSpace } from '../decode.ts';
import { ReadError } from '../error.ts';

const ROOT = /<(?:\w{1,20}:)?(rss|feed|rdf|html|opml)[\s>]/i;
const ROOT_END = /<\/(?:\w{1,20}:)?(?:rss|feed|rdf)\s*>/i;

const NOT_FEEDS: Record<string, string> = {
  html: 'It is a web page, not a feed.',
  opml: 'It is a list of feeds (OPML), not a feed.',
};

export function parseDocument(bytes: Uint8Array, contentType: string | undefined): AnyFeed {
  const document = decodeDocument(withoutLeadingSpace(bytes), 'xml', contentType).trim();
  if (document === '') throw new ReadError('invalid', 'It is empty.');

  // The root decides the format. Feedsmith's own detection takes an Atom post that quotes RSS for RSS.
  const root = rootOf(document);
  // The parser accepts a document that stops between two items.
  if (/^(?:rss|feed|rdf)$/.test(root) && !ROOT_END.test(document)) throw malformed();
  try {
    if (root === 'rss') return { format: 'rss', feed: parseRssFeed(document) };
    if (root === 'feed') return { format: 'atom', feed: parseAtomFeed(document) };
    if (root === 'rdf') return { format: 'rdf', feed: parseRdfFeed(document) };
    if (root === 'json') return { format: 'json', feed: parseJsonFeed(document) };
  } catch {
    throw malformed();
  }
  throw new ReadError('invalid', NOT_FEEDS[root] ?? 'It is not an RSS, Atom or JSON feed.');
}

function rootOf(document: string): string {
  if (document.startsWith('{')) return /jsonfeed\.org|"items"/.test(document) ? 'json' : '';
  if (/^<!doctype html/i.test(document)) return 'html';
  return ROOT.exec(document)?.[1]?.toLowerCase() ?? '';
}

function malformed(): ReadError {
  return new ReadError('invalid', 'The feed is malformed or cut off.');
}
