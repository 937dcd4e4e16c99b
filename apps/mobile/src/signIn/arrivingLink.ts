import { getLinkingURL } from 'expo-linking';
import { Linking, Platform } from 'react-native';
import { create } from 'zustand';
import { readSignInLink, type SignInLink } from './link';

/** Waits for the Sign-in screen, which may show only once a stale session has been refused. */
export const useArrivingLink = create<{ link: SignInLink | null }>(() => ({ link: null }));

let lastSeen: string | null = null;

export function receiveLink(url: string | null): void {
  // Android reports the way back from Apple twice: as the browser's result and as an opened link.
  if (url === null || url === lastSeen) return;
  const link = readSignInLink(url);
  lastSeen = link?.state ? url : null;
  if (link) useArrivingLink.setState({ link });
}

/** Called before the router starts, since it rewrites the browser's address. */
export function listenForSignInLinks(): void {
  if (Platform.OS === 'web') {
    receiveLink(window.location.href);
    window.addEventListener('hashchange', ({ newURL }) => receiveLink(newURL));
  } else {
    // React Native's own first address is empty when a wake started the app, and a link opened it later.
    receiveLink(getLinkingURL());
    Linking.addEventListener('url', ({ url }) => receiveLink(url));
  }
}
