import type { Chapter, NoteItem } from '@daybrief/contract';
import { escapeUTF8 as escapeHtml } from 'entities';
import { generateRssFeed } from 'feedsmith';
import { type Audience, artworkAddress, mediaAddress } from '../episodes/addresses.ts';
import { timestamp } from '../episodes/transcript.ts';

export interface FeedEpisode {
  id: string;
  title: string;
  localDate: string;
  publishedAt: Date;
  durationSec: number;
  audioBytes: number | null;
  showNotes: NoteItem[];
  chapters: Chapter[];
}

/** XML cannot hold these even when escaped. */
const NOT_XML = /[^\t\n\r\x20-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;
const xmlText = (text: string) => text.replace(NOT_XML, '');
const webLink = (url: string | null) => (url && /^https?:\/\//i.test(url) ? xmlText(url) : undefined);

/** A listener's podcast feed. */
export function feedDocument(episodes: FeedEpisode[], audience: Audience): string {
  const xml = generateRssFeed({
    title: 'Daybrief',
    link: `${audience.origin}/app/`,
    description: 'Your own show, from the feeds and newsletters you read. This address is private.',
    language: 'en',
    itunes: {
      author: 'Daybrief',
      image: artworkAddress(audience.origin),
      categories: [{ text: 'News', categories: [{ text: 'Daily News' }] }],
      explicit: false,
      type: 'episodic',
      block: true,
    },
    items: episodes.map((episode) => feedItem(episode, audience)),
  });
  // This keeps the feed out of Apple's directory, and Apple documents only "Yes". The channel's tag has this indent.
  const blocked = xml.replace('\n    <itunes:block>yes<', '\n    <itunes:block>Yes<');
  // Podlove's format requires the version, which the library leaves out. In text, "<" is always escaped.
  return blocked.replaceAll('<psc:chapters>', '<psc:chapters version="1.2">');
}

function feedItem(episode: FeedEpisode, audience: Audience) {
  const address = (format: 'mp3' | 'vtt' | 'json') => mediaAddress(audience, episode.id, format);
  return {
    title: xmlText(episode.title).trim() || 'Daybrief',
    guid: { value: episode.id, isPermaLink: false },
    pubDate: episode.publishedAt,
    description: notesAsHtml(episode.showNotes),
    enclosures: [{ url: address('mp3'), length: episode.audioBytes ?? 0, type: 'audio/mpeg' }],
    itunes: { duration: episode.durationSec, image: artworkAddress(audience.origin, episode.localDate) },
    podcast: {
      transcripts: [{ url: address('vtt'), type: 'text/vtt', language: 'en' }],
      chapters: { url: address('json'), type: 'application/json+chapters' },
    },
    psc: {
      chapters: episode.chapters.map(({ startSec, title, url }) => ({
        start: timestamp(startSec),
        title: xmlText(title),
        href: webLink(url),
      })),
    },
  };
}

function notesAsHtml(notes: NoteItem[]): string {
  const entries = notes.map(({ title, url, sourceTitle }) => {
    const link = webLink(url);
    const headline = link ? `<a href="${escapeHtml(link)}">${escapeHtml(title)}</a>` : escapeHtml(title);
    return `<li>${headline} (${escapeHtml(sourceTitle)})</li>`;
  });
  return entries.length > 0 ? xmlText(`<p>Sources:</p><ul>${entries.join('')}</ul>`) : 'No new stories today.';
}
