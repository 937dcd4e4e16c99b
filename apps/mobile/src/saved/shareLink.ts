import { Platform, Share } from 'react-native';
import { copyText } from '../components';

/** Opens the system's share sheet, or copies the link in a browser that has none. */
export async function shareLink(title: string, url: string): Promise<void> {
  // Android passes on only the message.
  const content = Platform.OS === 'android' ? { title, message: `${title}\n${url}` } : { title, url };
  await Share.share(content).catch(async (error: Error) => {
    const wasDismissed = error.name === 'AbortError';
    if (!wasDismissed) await copyText(url);
  });
}
