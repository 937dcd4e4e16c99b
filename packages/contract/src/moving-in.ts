import { z } from 'zod';
import { typedText } from './fields.ts';
import { sourceSchema } from './sources.ts';

export const MAX_ADDRESS_LENGTH = 2048;
export const MAX_OPML_BYTES = 2 * 1024 * 1024;
const MAX_IMPORT_BATCH = 500;
/** Leaves room for the JSON around them in a body of 64 KB. */
const MAX_IMPORT_BYTES = 60_000;

export const NOT_ENGLISH = 'Not in English. Only its English items can be told.';

export const foundFeedSchema = z.object({
  title: z.string(),
  feedUrl: z.string(),
  itemCount: z.int(),
  isEnglish: z.boolean(),
  isFollowed: z.boolean(),
});
export type FoundFeed = z.infer<typeof foundFeedSchema>;

/** An entry of an OPML file, with either the address to import or the reason why it has none. */
export const listedFeedSchema = z.object({
  title: z.string(),
  feedUrl: z.string().nullable(),
  problem: z.string().nullable(),
});
export type ListedFeed = z.infer<typeof listedFeedSchema>;

export const importBatchSchema = z.object({
  feedUrls: z.array(typedText(MAX_ADDRESS_LENGTH)).min(1).max(MAX_IMPORT_BATCH),
});

/** As many of the first addresses as one call can carry. They are ASCII, as `readOpml` gives them. */
export function nextImportBatch(feedUrls: string[]): string[] {
  let bytes = 0;
  return feedUrls.slice(0, MAX_IMPORT_BATCH).filter((feedUrl) => {
    bytes += JSON.stringify(feedUrl).length;
    return bytes <= MAX_IMPORT_BYTES;
  });
}

export const importOutcomeSchema = z.discriminatedUnion('outcome', [
  z.object({ outcome: z.literal('added'), source: sourceSchema }),
  z.object({ outcome: z.literal('followed') }),
  z.object({ outcome: z.literal('no_room') }),
  z.object({ outcome: z.literal('failed'), reason: z.string() }),
]);
export type ImportOutcome = z.infer<typeof importOutcomeSchema>;
