import { eq } from 'drizzle-orm';
import { inboundEmails } from './tables.ts';

export const isWaitingMail = eq(inboundEmails.status, 'waiting');

export const waiting = (now: Date) => ({ status: 'waiting', statusAt: now, reason: null }) as const;
export const setAside = (reason: string, now: Date) => ({ status: 'set_aside', statusAt: now, reason }) as const;
export const told = (episodeId: string, now: Date) =>
  ({ status: 'told', statusAt: now, reason: null, consumedByEpisodeId: episodeId }) as const;
