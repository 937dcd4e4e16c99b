import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { FIRST_SCREEN, useStage } from '../src/shell/stage';

/** Where a share link lands. `share/link.ts` reads it, and the Share screen opens over the first one. */
export default function ShareLink() {
  const stage = useStage();
  useFocusEffect(useCallback(() => router.dismissTo(FIRST_SCREEN[stage]), [stage]));
  return null;
}
