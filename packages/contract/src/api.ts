import { z } from 'zod';
import { accountSchema, MAX_FEEDBACK_LENGTH, noticeSchema, serverInfoSchema, sessionSchema } from './account.ts';
import { outlookSchema } from './deliveries.ts';
import {
  episodeDetailSchema,
  episodeSchema,
  playbackAnswerSchema,
  playbackStateSchema,
  playbackWriteSchema,
} from './episodes.ts';
import { clockTime, id, instant, timeZone, typedText, weekday } from './fields.ts';
import { blockedSenderSchema, messageDetailSchema, messageSchema } from './mail.ts';
import {
  foundFeedSchema,
  importBatchSchema,
  importOutcomeSchema,
  listedFeedSchema,
  MAX_ADDRESS_LENGTH,
} from './moving-in.ts';
import { entitlementSchema, productIdSchema } from './plans.ts';
import { showSaveSchema, showSettingsSchema } from './show.ts';
import { catalogSchema, inboundCodeSchema, sharedItemSchema, sourceSchema } from './sources.ts';
import { offersSchema, STEERING_API } from './steering.ts';
import { voiceSchema } from './voices.ts';

/** One call of the API. Without `reply` it answers 204; unless `open`, it needs a bearer session. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  open?: true;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  reply?: z.ZodType;
}

const byId = z.object({ id });
const address = typedText(MAX_ADDRESS_LENGTH).min(1);
const secret = typedText(8192).min(1);

export const API = {
  serverInfo: { method: 'GET', path: '/server', open: true, reply: serverInfoSchema },
  signInWithApple: {
    method: 'POST',
    path: '/auth/apple',
    open: true,
    body: z.object({
      identityToken: secret,
      nonce: secret,
      authorizationCode: secret.optional(),
      timezone: timeZone.optional(),
    }),
    reply: sessionSchema,
  },
  /** Spends a one-time code, from the owner's link or from Apple's web flow (which also needs its nonce). */
  signInWithCode: {
    method: 'POST',
    path: '/auth/link',
    open: true,
    body: z.object({ code: secret, nonce: secret.optional(), timezone: timeZone.optional() }),
    reply: sessionSchema,
  },
  signOut: { method: 'DELETE', path: '/auth/session' },
  /** Ends the session whose token has this SHA-256, in hex, so that a device can sign out after it has erased the token. */
  revokeSession: {
    method: 'POST',
    path: '/auth/revoke',
    open: true,
    body: z.object({ tokenHash: z.hash('sha256') }),
  },

  getAccount: { method: 'GET', path: '/account', reply: accountSchema },
  updateAccount: { method: 'PATCH', path: '/account', body: z.object({ timezone: timeZone }), reply: accountSchema },
  deleteAccount: { method: 'DELETE', path: '/account' },
  regenerateFeedToken: { method: 'POST', path: '/feed-token/regenerate', reply: z.object({ feedUrl: z.string() }) },

  listEntitlements: { method: 'GET', path: '/entitlements', reply: z.array(entitlementSchema) },
  recordPurchase: {
    method: 'POST',
    path: '/entitlements',
    body: z.object({ productId: productIdSchema }),
    reply: entitlementSchema,
  },
  /** The plan runs to the end of its period. Buying it again before then resumes it. */
  cancelRenewal: { method: 'POST', path: '/entitlements/cancel', reply: z.array(entitlementSchema) },

  listVoices: { method: 'GET', path: '/voices', reply: z.array(voiceSchema) },
  /** Null before onboarding. */
  getShowSettings: { method: 'GET', path: '/show-settings', reply: showSettingsSchema.nullable() },
  saveShowSettings: { method: 'PUT', path: '/show-settings', body: showSaveSchema, reply: showSettingsSchema },
  listTimeZones: { method: 'GET', path: '/time-zones', reply: z.array(z.string()) },
  getOutlook: { method: 'GET', path: '/deliveries', reply: outlookSchema },
  /** What would come if this schedule were saved now. */
  previewOutlook: {
    method: 'POST',
    path: '/deliveries/preview',
    body: z.object({ days: z.array(weekday).max(7), deliveryTime: clockTime, timezone: timeZone.optional() }),
    reply: outlookSchema,
  },

  getCatalog: { method: 'GET', path: '/catalog', reply: catalogSchema },
  listSources: { method: 'GET', path: '/sources', reply: z.array(sourceSchema) },
  /** Answers with the sources that were added: one, or a pack's. */
  addSource: {
    method: 'POST',
    path: '/sources',
    body: z.discriminatedUnion('kind', [
      z.object({ kind: z.literal('catalog'), catalogId: typedText(100) }),
      z.object({ kind: z.literal('pack'), packId: typedText(100) }),
      z.object({ kind: z.literal('rss'), feedUrl: address }),
    ]),
    reply: z.array(sourceSchema),
  },
  updateSource: {
    method: 'PATCH',
    path: '/sources/:id',
    params: byId,
    body: z.object({ enabled: z.boolean() }),
    reply: sourceSchema,
  },
  deleteSource: { method: 'DELETE', path: '/sources/:id', params: byId },
  /** Takes a feed or a site. Answers with the first feed that can be added, and with all that were found. */
  validateFeed: {
    method: 'POST',
    path: '/sources/validate-rss',
    body: z.object({ url: address }),
    reply: foundFeedSchema.extend({ feeds: z.array(foundFeedSchema) }),
  },
  /** Lists a file's feeds, and adds none. */
  readOpml: {
    method: 'POST',
    path: '/sources/opml',
    body: z.object({ file: z.base64() }),
    reply: z.array(listedFeedSchema),
  },
  /** Answers, in order, for as many of the first addresses as it has time for. Send the rest again. */
  importFeeds: {
    method: 'POST',
    path: '/sources/import',
    body: importBatchSchema,
    reply: z.array(importOutcomeSchema),
  },
  exportOpml: { method: 'GET', path: '/sources/opml', reply: z.object({ opml: z.string() }) },

  /** The items that wait for an episode, and those that were set aside. */
  listSharedItems: { method: 'GET', path: '/shared-items', reply: z.array(sharedItemSchema) },
  /** A device that chooses the `id` can send the same item again without adding it twice. */
  shareItem: {
    method: 'POST',
    path: '/shared-items',
    body: z.object({ id: id.optional(), url: address, title: typedText(500).optional() }),
    reply: sharedItemSchema,
  },
  previewSharedItem: {
    method: 'POST',
    path: '/shared-items/preview',
    body: z.object({ url: address }),
    reply: z.object({ url: z.string(), title: z.string() }),
  },
  deleteSharedItem: { method: 'DELETE', path: '/shared-items/:id', params: byId },

  listInboundCodes: { method: 'GET', path: '/inbound-codes', reply: z.array(inboundCodeSchema) },
  /** All that came to the listener's alias, newest first. */
  listMessages: { method: 'GET', path: '/mail', reply: z.array(messageSchema) },
  getMessage: { method: 'GET', path: '/mail/:id', params: byId, reply: messageDetailSchema },
  updateMessage: {
    method: 'PATCH',
    path: '/mail/:id',
    params: byId,
    body: z.object({ inNextShow: z.boolean() }),
    reply: messageDetailSchema,
  },
  deleteMessage: { method: 'DELETE', path: '/mail/:id', params: byId },
  deleteSetAsideMessages: { method: 'DELETE', path: '/mail/set-aside' },
  blockSender: { method: 'POST', path: '/mail/:id/block', params: byId, reply: messageDetailSchema },
  listBlockedSenders: { method: 'GET', path: '/blocked-senders', reply: z.array(blockedSenderSchema) },
  unblockSender: { method: 'DELETE', path: '/blocked-senders/:id', params: byId },
  /** The old alias is refused from then on. */
  changeAlias: { method: 'POST', path: '/alias/regenerate', reply: z.object({ emailAlias: z.string() }) },

  /** Newest first. `before` is the id of the last episode of the previous page. */
  listEpisodes: {
    method: 'GET',
    path: '/episodes',
    query: z.object({ before: id.optional(), limit: z.coerce.number().int().min(1).max(200).default(50) }),
    reply: z.array(episodeSchema),
  },
  getEpisode: { method: 'GET', path: '/episodes/:id', params: byId, reply: episodeDetailSchema },
  generateEpisode: { method: 'POST', path: '/episodes/generate', reply: episodeSchema },
  retryEpisode: { method: 'POST', path: '/episodes/:id/retry', params: byId, reply: episodeSchema },
  deleteEpisode: { method: 'DELETE', path: '/episodes/:id', params: byId },
  getPlayback: {
    method: 'GET',
    path: '/episodes/:id/playback',
    params: byId,
    reply: z.object({ playback: playbackStateSchema.nullable() }),
  },
  /** Answers with the state that stands, which is not the write's if that had not seen the latest. */
  savePlayback: { method: 'PUT', path: '/playback-state', body: playbackWriteSchema, reply: playbackAnswerSchema },

  registerDevice: {
    method: 'POST',
    path: '/device-tokens',
    body: z.object({ pushToken: typedText(512).min(1), platform: z.enum(['ios', 'android', 'web']) }),
  },
  /** Oldest first. With `waitSec`, the reply is held until there is a notice or that time has passed. */
  listNotices: {
    method: 'GET',
    path: '/notices',
    query: z.object({
      after: z.coerce.number().int().min(0).default(0),
      waitSec: z.coerce.number().int().min(0).max(25).default(0),
    }),
    reply: z.array(noticeSchema),
  },
  dismissNotices: { method: 'POST', path: '/notices/dismiss', body: z.object({ ids: z.array(z.int()).max(1000) }) },
  /** With an `id` of the device's choosing, it is stored once however often it is sent. */
  sendFeedback: {
    method: 'POST',
    path: '/feedback',
    body: z.object({
      id: id.optional(),
      text: typedText(MAX_FEEDBACK_LENGTH).min(1),
      viaDictation: z.boolean().default(false),
    }),
    reply: z.object({ id, createdAt: instant, offers: offersSchema.default([]) }),
  },
  ...STEERING_API,
} as const satisfies Record<string, Endpoint>;

export type Api = typeof API;
export type EndpointName = keyof Api;

/** What a caller passes to an endpoint, and what it gets back. */
export type EndpointInput<Name extends EndpointName> = {
  [Part in keyof Api[Name] & ('params' | 'query' | 'body')]: z.input<Api[Name][Part]>;
};
export type EndpointReply<Name extends EndpointName> = Api[Name] extends { reply: infer Reply }
  ? z.output<Reply>
  : undefined;
