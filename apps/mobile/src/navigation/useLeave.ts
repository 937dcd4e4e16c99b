import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { goBack } from './navigate';

/** For the end of a slow call: closes this screen if it is still in front, and never another. */
export function useLeave(): () => void {
  const isInFront = useRef(false);
  useFocusEffect(
    useCallback(() => {
      isInFront.current = true;
      return () => {
        isInFront.current = false;
      };
    }, []),
  );
  return () => {
    if (isInFront.current) goBack();
  };
}
