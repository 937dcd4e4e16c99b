import { z } from 'zod';
import { episodeSchema } from './episodes.ts';
import { id, instant, typedText } from './fields.ts';

export const MAX_SUBJECT_LENGTH = 80;
export const MAX_SEARCH_LENGTH = 200;
export const SEARCH_PAGE = 20;

const byId = z.object({ id });
const noteIndex = z.int().min(0).max(10_000);

/** A story, by its place in an episode's show notes. */
const storySchema = z.object({ episodeId: id, note: noteIndex });
export type StoryAddress = z.infer<typeof storySchema>;

export const subjectChoiceSchema = z.object({
  kind: z.enum(['mute', 'less', 'more']),
  subject: typedText(MAX_SUBJECT_LENGTH).regex(/[\p{L}\p{N}]/u, 'Type a word, a name or a subject.'),
});
export type SubjectChoice = z.infer<typeof subjectChoiceSchema>;

const newChoiceSchema = z.union([
  subjectChoiceSchema,
  z.object({ kind: z.enum(['more', 'less']), story: storySchema }),
  z.object({ kind: z.literal('favourite'), sourceId: id }),
]);
export type NewChoice = z.infer<typeof newChoiceSchema>;

/** Something that a listener has said about which stories they want. */
export const choiceSchema = z.object({
  id,
  kind: z.enum(['mute', 'more', 'less', 'favourite']),
  /** The words that were typed, a story's headline or a source's title. */
  subject: z.string(),
  sourceId: id.nullable(),
  createdAt: instant,
});
export type Choice = z.infer<typeof choiceSchema>;

/** What a piece of feedback seems to ask for. None of it takes effect until it is sent as a choice. */
export const offersSchema = z.array(subjectChoiceSchema);

/** A shared article or a newsletter. */
const pieceSchema = z.object({ kind: z.enum(['shared', 'mail']), id });
export type PieceAddress = z.infer<typeof pieceSchema>;

export const savedStorySchema = z.object({
  id,
  title: z.string(),
  url: z.string().nullable(),
  sourceTitle: z.string(),
  /** Null once the episode is deleted. The link stays. */
  episodeId: id.nullable(),
  note: z.int(),
  startSec: z.number(),
  savedAt: instant,
});
export type SavedStory = z.infer<typeof savedStorySchema>;

export const searchHitSchema = z.object({
  episodeId: id,
  date: z.iso.date(),
  /** Of the chapter. */
  title: z.string(),
  sourceTitle: z.string().nullable(),
  /** Where the matching line starts, or the story if only its notes match. */
  startSec: z.number(),
  line: z.string().nullable(),
  /** The words of the title and the line that matched, as written there. */
  matched: z.array(z.string()),
});
export type SearchHit = z.infer<typeof searchHitSchema>;

export const STEERING_API = {
  /** Newest first. */
  listChoices: { method: 'GET', path: '/choices', reply: z.array(choiceSchema) },
  /** Replaces an earlier choice about the same thing, and so answers with all that now stand. */
  addChoice: { method: 'POST', path: '/choices', body: newChoiceSchema, reply: z.array(choiceSchema) },
  deleteChoice: { method: 'DELETE', path: '/choices/:id', params: byId },
  /** What a story's menu can offer: names and subjects to mute, and the listener's own piece behind it. */
  getStoryOptions: {
    method: 'GET',
    path: '/episodes/:id/story',
    params: byId,
    query: z.object({ note: z.coerce.number().pipe(noteIndex) }),
    reply: z.object({ subjects: z.array(z.string()), piece: pieceSchema.nullable() }),
  },

  /** Queues the piece as an episode of its own. It counts like `generateEpisode`. */
  readInFull: { method: 'POST', path: '/readings', body: pieceSchema, reply: episodeSchema },

  /** Newest first. */
  listSavedStories: { method: 'GET', path: '/saved-stories', reply: z.array(savedStorySchema) },
  saveStory: {
    method: 'POST',
    path: '/saved-stories',
    body: storySchema.extend({ startSec: z.number().min(0).max(86_400) }),
    reply: savedStorySchema,
  },
  deleteSavedStory: { method: 'DELETE', path: '/saved-stories/:id', params: byId },

  /** The stories whose notes and transcript hold every word, newest first, `SEARCH_PAGE` at a time. */
  searchEpisodes: {
    method: 'GET',
    path: '/search',
    query: z.object({
      words: typedText(MAX_SEARCH_LENGTH),
      skip: z.coerce.number().int().min(0).max(100_000).default(0),
    }),
    reply: z.array(searchHitSchema),
  },
} as const;
