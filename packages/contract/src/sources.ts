import { z } from 'zod';
import { id, instant } from './fields.ts';

export const topicSchema = z.enum([
  'world',
  'politics',
  'tech',
  'business',
  'science',
  'sports',
  'food',
  'personal-finance',
]);
export type Topic = z.infer<typeof topicSchema>;

export const TOPIC_NAMES: Record<Topic, string> = {
  world: 'World',
  politics: 'Politics',
  tech: 'Tech',
  business: 'Business',
  science: 'Science',
  sports: 'Sports',
  food: 'Food',
  'personal-finance': 'Personal finance',
};

export const catalogSourceSchema = z.object({
  id: z.string(),
  title: z.string(),
  topic: topicSchema,
  feedUrl: z.string(),
  tier: z.enum(['starter', 'full']),
  packIds: z.array(z.string()),
});
export type CatalogSource = z.infer<typeof catalogSourceSchema>;

export const packSchema = z.object({ id: z.string(), title: z.string(), topic: topicSchema });
export type Pack = z.infer<typeof packSchema>;

export const catalogSchema = z.object({ sources: z.array(catalogSourceSchema), packs: z.array(packSchema) });
export type Catalog = z.infer<typeof catalogSchema>;

export const sourceSchema = z.object({
  id,
  kind: z.enum(['catalog', 'rss', 'email', 'shared']),
  catalogId: z.string().nullable(),
  feedUrl: z.string().nullable(),
  title: z.string(),
  enabled: z.boolean(),
  isEnglish: z.boolean().default(true),
  lastFetchedAt: instant.nullable(),
  errorState: z.enum(['none', 'unreachable', 'invalid']),
  errorMessage: z.string().nullable(),
});
export type Source = z.infer<typeof sourceSchema>;

export const sharedItemSchema = z.object({
  id,
  url: z.string(),
  title: z.string(),
  sharedAt: instant,
  consumedByEpisodeId: id.nullable(),
  /** Why it cannot be told. Null while it waits. */
  setAsideReason: z.string().nullable().default(null),
});
export type SharedItem = z.infer<typeof sharedItemSchema>;

export const inboundCodeSchema = z.object({
  id,
  sender: z.string(),
  subject: z.string(),
  code: z.string().nullable(),
  confirmLink: z.string().nullable(),
  receivedAt: instant,
  expiresAt: instant,
});
export type InboundCode = z.infer<typeof inboundCodeSchema>;
