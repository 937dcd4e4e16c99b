import { z } from 'zod';
import { id, instant } from './fields.ts';

/** How many of a listener's messages are kept before old ones give way to new. */
export const MAX_KEPT_MESSAGES = 1000;

/** A message that came to the listener's alias, and what became of it. */
export const messageSchema = z.object({
  id,
  /** Of a forward, the original sender. */
  sender: z.string(),
  senderAddress: z.string().nullable(),
  subject: z.string(),
  receivedAt: instant,
  status: z.enum(['waiting', 'told', 'code', 'set_aside']),
  /** Why it is set aside, or that its code has expired. Written for the listener. */
  reason: z.string().nullable(),
  /** The episode that told it, while that is in the library. */
  episodeId: id.nullable(),
});
export type Message = z.infer<typeof messageSchema>;

export const paragraphSchema = z.object({
  isHeading: z.boolean(),
  spans: z.array(z.object({ text: z.string(), href: z.string().optional() })),
});
export type Paragraph = z.infer<typeof paragraphSchema>;

export const messageDetailSchema = messageSchema.extend({
  /** All that it says, also what is left out on air. */
  paragraphs: z.array(paragraphSchema),
  /** False when it holds nothing that a show could tell. */
  hasText: z.boolean(),
  isSenderBlocked: z.boolean(),
});
export type MessageDetail = z.infer<typeof messageDetailSchema>;

export const blockedSenderSchema = z.object({ id, name: z.string(), address: z.string() });
export type BlockedSender = z.infer<typeof blockedSenderSchema>;
