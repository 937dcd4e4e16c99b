import { API, type EndpointInput, type EndpointName, type EndpointReply } from '@daybrief/contract';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { z } from 'zod';
import { createStore, type StoreApi, useStore } from 'zustand';
import { onReconnect } from '../network/connectivity';
import { ignoreApiError } from '../network/error';
import { storedState } from '../storage/storedState';
import { type CallOptions, call } from './call';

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
  const cache = storedState('account', name, schema, {});
  const failure = createStore(() => false);
  let revision = 0;

  /** Never rejects. An answer that an edit or a later fetch has overtaken is dropped. */
  async function refresh(options?: CallOptions): Promise<void> {
    const started = ++revision;
    failure.setState(false);
    try {
      const data = await call(name, {} as EndpointInput<Name>, options);
      if (started === revision) cache.setState({ data });
    } catch (error) {
      ignoreApiError(error);
      if (started === revision) failure.setState(true);
    }
  }

  function set(data: Data): void {
    revision++;
    cache.setState({ data });
  }

  /** Applies an edit that the server has accepted. */
  function update(change: (data: Data) => Data): void {
    const { data } = cache.getState();
    if (data === undefined) void refresh();
    else set(change(data));
  }

  return { cache, failure, refresh, set, update };
}

interface Resource<Data> {
  cache: StoreApi<{ data?: Data }>;
  failure: StoreApi<boolean>;
  refresh(options?: CallOptions): Promise<void>;
}

export function useCached<Data>({ cache }: Resource<Data>): Data | undefined {
  return useStore(cache, (state) => state.data);
}

/** Fetches whenever the screen comes into view, or the connection comes back. */
export function useFresh<Data>(source: Resource<Data>) {
  useFocusEffect(
    useCallback(() => {
      void source.refresh();
      return onReconnect(() => void source.refresh({ quiet: true }));
    }, [source]),
  );
  return { data: useCached(source), failed: useStore(source.failure), retry: () => source.refresh() };
}
