import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { onSignOut } from '../../session/store';
import { EXPORT_NAME, type OpmlFiles } from './types';

const exported = () => new File(Paths.cache, EXPORT_NAME);

// Pasted addresses may be secrets. The file cannot go sooner, since Android's receiving app reads it when it likes.
onSignOut(() => exported().exists && exported().delete());

export const opmlFiles: OpmlFiles = {
  async read({ uri }) {
    const copy = new File(uri);
    return copy.base64().finally(() => copy.delete());
  },
  async offer(opml) {
    const file = exported();
    file.create({ overwrite: true });
    file.write(opml);
    await shareAsync(file.uri, { mimeType: 'text/xml', UTI: 'public.xml' });
  },
};
