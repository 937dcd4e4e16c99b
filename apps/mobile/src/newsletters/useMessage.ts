import type { MessageDetail } from '@daybrief/contract';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { call } from '../api/call';
import { onReconnect } from '../network/connectivity';
import { ApiError, ignoreApiError } from '../network/error';

/** One message, fetched when its screen comes into view. Its text is never stored on the device. */
export function useMessage(id: string) {
  const [message, setMessage] = useState<MessageDetail>();
  const [failure, setFailure] = useState<'gone' | 'unreachable'>();

  const load = useCallback(async () => {
    setFailure(undefined);
    try {
      setMessage(await call('getMessage', { params: { id } }, { inline: true }));
    } catch (error) {
      ignoreApiError(error);
      setFailure(error instanceof ApiError && [400, 404].includes(error.status ?? 0) ? 'gone' : 'unreachable');
    }
  }, [id]);

  useFocusEffect(
    useCallback(() => {
      void load();
      return onReconnect(() => void load());
    }, [load]),
  );
  const isGone = failure === 'gone';
  const data = message?.id === id && !isGone ? message : undefined;
  return { data, isGone, failed: failure !== undefined, retry: load, set: setMessage };
}
