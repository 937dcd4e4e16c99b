import { Linking } from 'react-native';
import { toast } from './toast';

/** Opens a web page outside the app. Addresses come from feeds and mail, so no other scheme is followed. */
export function openPage(url: string): void {
  const refuse = () => toast("This link can't be opened.", 'error');
  if (/^https?:\/\//i.test(url)) Linking.openURL(url).catch(refuse);
  else refuse();
}
