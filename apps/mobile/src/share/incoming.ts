import { z } from 'zod';
import { toast } from '../components';
import { storedState } from '../storage/storedState';
import { findAddress } from './address';

const MAX_TITLE_LENGTH = 500;

export const articleSchema = z.object({ url: z.string(), title: z.string().optional() });
export type Article = z.infer<typeof articleSchema>;

/** What another app handed over and the listener has not yet added. It waits through sign-in and onboarding. */
export const useIncomingShare = storedState(
  'account',
  'incomingShare',
  z.object({ article: articleSchema.nullable() }),
  { article: null },
);

export function receiveShare(text: string, title?: string): void {
  const url = findAddress(text);
  if (url)
    useIncomingShare.setState({ article: { url, title: title?.trim().slice(0, MAX_TITLE_LENGTH) || undefined } });
  else toast('There is no web address in what you shared.', 'error');
}
