import { z } from 'zod';

/** Refusals that a paid plan lifts. They come with status 403, and the app opens Upgrade. */
export const planLimitCodeSchema = z.enum([
  'limit_length',
  'limit_days',
  'limit_voices',
  'limit_catalog',
  'limit_feeds',
  'limit_episodes',
]);
export type PlanLimitCode = z.infer<typeof planLimitCodeSchema>;

export const errorSchema = z.object({
  /** A plan limit, or another reason such as `invalid_request`, `invalid_feed` or `not_found`. */
  code: z.string(),
  /** Written for the listener. */
  message: z.string(),
  field: z.string().optional(),
});
export type ErrorBody = z.infer<typeof errorSchema>;
