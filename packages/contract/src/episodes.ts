import { z } from 'zod';
import { id, instant, typedText } from './fields.ts';
import { voiceIdSchema, voiceTierSchema } from './voices.ts';

export const MAX_RETRIES = 3;

/** Each weekday's artwork colour, Sunday first. */
export const WEEKDAY_COLORS = ['#D84315', '#4A2080', '#1B6CA8', '#007749', '#C13131', '#9B1D73', '#0056B8'] as const;

export const episodeStatusSchema = z.enum(['queued', 'fetching', 'scripting', 'rendering', 'ready', 'failed']);
export type EpisodeStatus = z.infer<typeof episodeStatusSchema>;

export const noteItemSchema = z.object({ title: z.string(), url: z.string().nullable(), sourceTitle: z.string() });
export type NoteItem = z.infer<typeof noteItemSchema>;

export const chapterSchema = z.object({
  title: z.string(),
  url: z.string().nullable(),
  startSec: z.number(),
  endSec: z.number(),
});
export type Chapter = z.infer<typeof chapterSchema>;

export const transcriptLineSchema = z.object({
  voice: voiceIdSchema,
  text: z.string(),
  startSec: z.number(),
  endSec: z.number(),
  /** An index into the show notes; null on a line that states no news. */
  note: z.int().nullable(),
  /** The source's own words that the line rests on. */
  evidence: z.string().nullable(),
});
export type TranscriptLine = z.infer<typeof transcriptLineSchema>;

export const playbackStateSchema = z.object({
  episodeId: id,
  positionSec: z.int().min(0).max(86_400),
  completed: z.boolean(),
  /** When the server took it. It rises with every write, so it also names this state. */
  updatedAt: instant,
  /** The one that its write carried, by which a device whose answer was lost knows the state for its own. */
  tag: z.string().nullable(),
});
export type PlaybackState = z.infer<typeof playbackStateSchema>;

export const playbackWriteSchema = playbackStateSchema.omit({ updatedAt: true }).extend({
  /** The `updatedAt` of the latest state that the device has seen, or null. Left out, the write only moves forward. */
  basedOn: instant.nullable().optional(),
  tag: typedText(40).optional(),
});

export const playbackAnswerSchema = playbackStateSchema.extend({
  /** How long the state has stood, which a device with a wrong clock could not work out. */
  ageMs: z.int(),
});

/** How far a run has come. Both are estimates, renewed every few seconds. */
export const runProgressSchema = z.object({ share: z.number().min(0).max(1), secondsLeft: z.int().min(0) });
export type RunProgress = z.infer<typeof runProgressSchema>;

export const episodeSchema = z.object({
  id,
  title: z.string(),
  scheduledFor: instant,
  /** The listener's local date that the episode is for. */
  date: z.iso.date(),
  status: episodeStatusSchema,
  voiceTier: voiceTierSchema,
  /** Holds its own secret, since players send no header. It changes when the private feed is regenerated. */
  audioUrl: z.string().nullable(),
  artworkUrl: z.string().nullable(),
  durationSec: z.int(),
  failureReason: z.string().nullable(),
  retriesLeft: z.int(),
  /** Of a failed episode whose sources asked us to wait: until when. An earlier Retry is refused and costs no try. */
  retryAt: instant.nullable().default(null),
  /** While it is being made, once its feeds are read. */
  progress: runProgressSchema.nullable().default(null),
  createdAt: instant,
  playback: playbackStateSchema.nullable(),
});
export type Episode = z.infer<typeof episodeSchema>;

export const episodeDetailSchema = episodeSchema.extend({
  showNotes: z.array(noteItemSchema),
  chapters: z.array(chapterSchema),
  lines: z.array(transcriptLineSchema),
  transcript: z.string(),
  writer: z.string().nullable(),
  replacedLines: z.int(),
});
export type EpisodeDetail = z.infer<typeof episodeDetailSchema>;
