import { router, usePathname } from 'expo-router';
import { useShareIntent } from 'expo-share-intent';
import { useEffect } from 'react';
import { onForeground } from '../navigation/foreground';
import { onReconnect } from '../network/connectivity';
import { receiveShare, useIncomingShare } from './incoming';
import { listenForShareLinks } from './link';
import { flushShareQueue, retryWhileQueued } from './queue';

/** Takes what the share sheet hands over, shows it once the listener is signed in, and sends what was queued. */
export function useSharing(listening: boolean): void {
  useEffect(listenForShareLinks, []);

  const { hasShareIntent, shareIntent, resetShareIntent } = useShareIntent();
  useEffect(() => {
    if (!hasShareIntent) return;
    receiveShare(shareIntent.text ?? shareIntent.webUrl ?? '', shareIntent.meta?.title);
    resetShareIntent();
  }, [hasShareIntent, shareIntent, resetShareIntent]);

  const article = useIncomingShare((state) => state.article);
  // These give way to Home by themselves, and would take a modal that was opened over them along.
  const passing = ['/share', '/sign-in', '/onboarding'].includes(usePathname());
  useEffect(() => {
    if (listening && article && !passing) router.navigate('/modal/share');
  }, [listening, article, passing]);

  useEffect(() => {
    if (!listening) return;
    const flush = () => void flushShareQueue();
    const stops = [onReconnect(flush), onForeground(flush), retryWhileQueued()];
    flush();
    return () => {
      for (const stop of stops) stop();
    };
  }, [listening]);
}
