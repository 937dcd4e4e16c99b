import { Directory, File, Paths } from 'expo-file-system';
import type { AudioFiles } from './types.ts';

// Paths are worked out on each use, because iOS moves the app's folder when the app is updated.
const folder = () => new Directory(Paths.document, 'episodes');
const fileOf = (episodeId: string) => new File(folder(), `${episodeId}.mp3`);

function discard(entry: File | Directory) {
  if (entry.exists) entry.delete();
}

export const audioFiles: AudioFiles = {
  async save(episodeId, url, signal) {
    folder().create({ idempotent: true, intermediates: true });
    const partial = new File(folder(), `${episodeId}.part`);
    try {
      // On iOS this goes on while the app is suspended, which it is seconds after a wake or a glance.
      await File.createDownloadTask(url, partial, { sessionType: 'background', signal }).downloadAsync();
      // A Wi-Fi sign-in page answers any address with 200. An MP3 opens with an ID3 tag or a frame.
      const handle = partial.open();
      const opening = String.fromCharCode(...handle.readBytes(3));
      handle.close();
      if (opening !== 'ID3' && !opening.startsWith('\xff')) throw new Error('The download is not an episode');
      discard(fileOf(episodeId));
      partial.moveSync(fileOf(episodeId));
    } catch (error) {
      discard(partial);
      throw error;
    }
  },
  async urlOf(episodeId) {
    const file = fileOf(episodeId);
    return file.exists ? file.uri : null;
  },
  remove: async (episodeId) => discard(fileOf(episodeId)),
  removeAll: async () => discard(folder()),
};
