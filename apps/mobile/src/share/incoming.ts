import { findAddress, MAX_ADDRESS_LENGTH } from '@daybrief/contract';
import { z } from 'zod';
import { toast } from '../components';
import { storedState } from '../storage/storedState';

const MAX_TITLE_LENGTH = 500;

export const articleSchema = z.object({
  url: z.string(),
  title: z.string().optional(),
  /** What was shared, from which the server can tell whether a full stop after the address belongs to it. */
  text: z.string().optional(),
});
export type Article = z.infer<typeof articleSchema>;

/** What another app handed over and the listener has not yet added. It waits through sign-in and onboarding. */
export const useIncomingShare = storedState(
  'account',
  'incomingShare',
  z.object({ article: articleSchema.nullable() }),
  { article: null },
);

export function receiveShare(text: string, title?: string | null): void {
  const url = findAddress(text);
  const article = {
    title: title?.trim().slice(0, MAX_TITLE_LENGTH) || undefined,
    text: text.length <= MAX_ADDRESS_LENGTH ? text : undefined,
  };
  if (url) useIncomingShare.setState({ article: { ...article, url } });
  else toast('There is no web address in what you shared.', 'error');
}
