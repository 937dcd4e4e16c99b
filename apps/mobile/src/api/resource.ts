import { API, type EndpointInput, type EndpointName, type EndpointReply } from '@daybrief/contract';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { z } from 'zod';
import { create } from 'zustand';
import { storedState } from '../storage/storedState';
import { type CallOptions, call } from './call';
import { onReconnect } from './connectivity';
import { ignoreApiError } from './error';

type PlainRead = {
  [Name in EndpointName]: keyof EndpointInput<Name> extends never
    ? (typeof API)[Name]['method'] extends 'GET'
      ? Name
      : never
    : never;
}[EndpointName];

/** The last answer to a GET, kept on the device and shown while a newer one is fetched. */
export function resource<Name extends PlainRead>(name: Name) {
  type Data = EndpointReply<Name>;
  const schema = z.object({ data: API[name].reply.optional() }) as z.ZodType<{ data?: Data }>;
  const useCache = storedState('account', name, schema, {});
  const useFailed = create(() => false);
  let revision = 0;

  /** Never rejects. An answer that an edit or a later fetch has overtaken is dropped. */
  async function refresh(options?: CallOptions): Promise<void> {
    const started = ++revision;
    useFailed.setState(false);
    try {
      const data = await call(name, {} as EndpointInput<Name>, options);
      if (started === revision) useCache.setState({ data });
    } catch (error) {
      ignoreApiError(error);
      if (started === revision) useFailed.setState(true);
    }
  }

  function set(data: Data): void {
    revision++;
    useCache.setState({ data });
  }

  /** Applies an edit that the server has accepted. */
  function update(change: (data: Data) => Data): void {
    const { data } = useCache.getState();
    if (data === undefined) void refresh();
    else set(change(data));
  }

  const useCached = () => useCache((state) => state.data);

  /** Fetches whenever the screen comes into view, or the connection comes back. */
  function useFresh() {
    useFocusEffect(
      useCallback(() => {
        void refresh();
        return onReconnect(() => void refresh({ quiet: true }));
      }, []),
    );
    return { data: useCached(), failed: useFailed(), retry: () => refresh() };
  }

  return { refresh, set, update, useCached, useFresh };
}
