import { Platform } from 'react-native';
import { z } from 'zod';
import { storedState } from '../storage/storedState';

/** The address from a sign-in link that the listener accepted. */
export const useChosenServer = storedState('device', 'server', z.object({ url: z.string().nullable() }), { url: null });

/** Null on a phone that was built without an address and has not been given one. */
export function serverUrl(): string | null {
  if (Platform.OS === 'web') return window.location.origin;
  return useChosenServer.getState().url ?? process.env.EXPO_PUBLIC_SERVER_URL?.replace(/\/+$/, '') ?? null;
}
