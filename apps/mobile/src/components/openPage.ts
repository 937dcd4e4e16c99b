import { Linking } from 'react-native';
import { toast } from './toast';

/** Addresses come from feeds and mail, so no other scheme is followed. */
export const isWebAddress = (url: string | null): url is string => /^https?:\/\//i.test(url ?? '');

/** Opens a web page outside the app. */
export function openPage(url: string): void {
  const refuse = () => toast("This link can't be opened.", 'error');
  if (isWebAddress(url)) Linking.openURL(url).catch(refuse);
  else refuse();
}
