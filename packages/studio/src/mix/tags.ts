import type { Chapter, NoteItem } from '@daybrief/contract';
import { coverArt } from './cover.ts';

const SHOW_NAME = 'Daybrief';
const FRONT_COVER = 3;

/** The ID3 tag that goes in front of an episode's frames. */
export async function tagsFor(title: string, date: string, chapters: Chapter[], notes: NoteItem[]): Promise<Buffer> {
  const [{ default: id3 }, cover] = await Promise.all([import('node-id3'), coverArt(date)]);
  const chapter = chapters.map(({ title, url, startSec, endSec }, index) => ({
    elementID: `chapter${index}`,
    startTimeMs: Math.round(startSec * 1000),
    endTimeMs: Math.round(endSec * 1000),
    tags: { title, ...(url && { userDefinedUrl: [{ description: 'Source', url: URL.parse(url)?.href ?? '' }] }) },
  }));
  return id3.create({
    title,
    artist: SHOW_NAME,
    album: SHOW_NAME,
    genre: 'Podcast',
    year: date.slice(0, 4),
    ...(notes.length > 0 && { comment: { language: 'eng', text: notes.map(describe).join('\n\n') } }),
    image: { mime: 'image/png', type: { id: FRONT_COVER }, description: 'Cover', imageBuffer: Buffer.from(cover) },
    chapter,
    tableOfContents: [{ elementID: 'contents', isOrdered: true, elements: chapter.map(({ elementID }) => elementID) }],
  });
}

function describe({ title, sourceTitle, url }: NoteItem): string {
  return `${title} (${sourceTitle})${url ? `\n${url}` : ''}`;
}
