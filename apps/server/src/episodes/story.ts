import type { NoteItem, StoryAddress } from '@daybrief/contract';
import type { Database } from '../database/database.ts';
import { notFound } from '../http/refusal.ts';
import { findEpisode } from './queries.ts';

export interface NotedStory extends NoteItem {
  /** The source's own words behind the story's lines. Empty if the story only named this outlet. */
  text: string;
}

/** A story of one of the listener's episodes. Refuses with a 404 if there is none. */
export async function requireStory(db: Database, userId: string, address: StoryAddress): Promise<NotedStory> {
  const script = (await findEpisode(db, userId, address.episodeId))?.script;
  const note = script?.showNotes[address.note];
  if (!note) throw notFound('story');
  const passages = new Set(script.lines.flatMap((line) => (line.note === address.note && line.evidence) || []));
  passages.delete(note.title);
  return { ...note, text: [...passages].join(' ') };
}
