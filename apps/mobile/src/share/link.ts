import { Linking, Platform } from 'react-native';
import { receiveShare } from './incoming';

/** Read before the router starts, since it rewrites the browser's address. */
const openedAt = Platform.OS === 'web' ? window.location.href : null;

/**
 * `/share?url=…`, or `?text=…` holding an address: how a browser or a bookmark shares an article.
 * It is read from the link itself, because the router decodes a parameter twice.
 */
function receiveShareLink(link: string | null): void {
  const query = /^[^?#]*\/share\/?\?([^#]*)/.exec(link ?? '');
  if (!query) return;
  const params = new URLSearchParams(query[1]);
  // A bookmark that does not encode the address has had its `%20` turned into a space.
  const url = params
    .get('url')
    ?.trim()
    .replace(/^https?:\/\/.*/i, (address) => address.replaceAll(' ', '%20'));
  receiveShare([url, params.get('text')].filter(Boolean).join('\n'), params.get('title'));
}

export function listenForShareLinks(): (() => void) | undefined {
  if (Platform.OS === 'web') return void receiveShareLink(openedAt);
  void Linking.getInitialURL().then(receiveShareLink);
  const subscription = Linking.addEventListener('url', ({ url }) => receiveShareLink(url));
  return () => subscription.remove();
}
