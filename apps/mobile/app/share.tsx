import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';
import { FIRST_SCREEN, useStage } from '../src/navigation/stage';
import { receiveShare } from '../src/share/incoming';

/** `/share?url=…`, or `?text=…` holding an address: how a browser or a bookmark shares an article. */
export default function ShareLink() {
  const { url, text, title } = useLocalSearchParams<{ url?: string; text?: string; title?: string }>();
  const stage = useStage();
  useFocusEffect(
    useCallback(() => {
      router.dismissTo(FIRST_SCREEN[stage]);
      receiveShare(`${url ?? ''} ${text ?? ''}`, title?.toString());
    }, [url, text, title, stage]),
  );
  return null;
}
