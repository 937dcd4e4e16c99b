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
      await File.downloadFileAsync(url, partial, { idempotent: true, signal });
      // A Wi-Fi sign-in page answers any address with 200. Every episode opens with an ID3 tag.
      const handle = partial.open();
      const opening = String.fromCharCode(...handle.readBytes(3));
      handle.close();
      if (opening !== 'ID3') throw new Error('The download is not an episode');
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
