import { z } from 'zod';
import { id, instant } from './fields.ts';
import { planSchema } from './plans.ts';

export const MAX_FEEDBACK_LENGTH = 2000;

export const accountSchema = z.object({
  id,
  email: z.string().nullable(),
  /** The server's owner signs in by link, not with Apple. */
  isOwner: z.boolean().default(false),
  timezone: z.string(),
  plan: planSchema,
  firstEpisodeAt: instant.nullable(),
  createdAt: instant,
  /** True once show settings exist. */
  onboarded: z.boolean(),
  nextDeliveryAt: instant.nullable(),
  emailAlias: z.string(),
  feedUrl: z.string(),
});
export type Account = z.infer<typeof accountSchema>;

export const sessionSchema = z.object({ token: z.string(), account: accountSchema });
export type Session = z.infer<typeof sessionSchema>;

export const serverInfoSchema = z.object({
  /** Whether Apple sign-in is set up; without it, the owner signs in by link. */
  appleSignIn: z.boolean(),
  /** For Apple's web flow, on Android and in browsers. */
  appleWeb: z.object({ clientId: z.string(), redirectUri: z.string(), authorizeUrl: z.string() }).nullable(),
  purchases: z.boolean(),
  termsUrl: z.string(),
  privacyUrl: z.string(),
});
export type ServerInfo = z.infer<typeof serverInfoSchema>;

export const noticeSchema = z.object({
  /** Rises with each notice, so that a device can ask for those after its last. */
  id: z.int(),
  kind: z.enum(['episode_ready', 'episode_failed', 'code_received', 'plan_lapsed', 'item_dropped']),
  message: z.string(),
  episodeId: id.nullable(),
  /** On any of the listener's devices, or by events. */
  dismissed: z.boolean().default(false),
  createdAt: instant,
});
export type Notice = z.infer<typeof noticeSchema>;
