import { hash } from 'node:crypto';
import { PUBLIC_SCOPE, type Scope } from '@daybrief/studio/types';

/** Names the listener's folders of audio and cached work. A hash, since the job that deletes them outlives the account. */
export const listenerScope = (userId: string): Scope => `listener-${hash('sha256', userId).slice(0, 32)}`;

export const feedScope = (feed: { id: string; isPrivate: boolean }): Scope =>
  feed.isPrivate ? `feed-${feed.id}` : PUBLIC_SCOPE;
