// Stands in for expo-file-system's native module: its own file system in memory, with downloads from the real server.
import axios from 'axios';

const inMemory = require('../../../../node_modules/expo-file-system/mocks/FileSystem');

export const downloads = {
  started: [] as { url: string; sessionType?: string }[],
  /** What the network makes of the server's answer. It may also hold it up. */
  network: async (bytes: Uint8Array) => bytes,
};

class FileSystemDownloadTask {
  private refuse: (error: Error) => void = () => {};

  async start(
    url: string,
    to: { uri: string; write(bytes: Uint8Array): void },
    { sessionType }: { sessionType?: string },
  ) {
    downloads.started.push({ url, sessionType });
    const cancelled = new Promise<never>((_, reject) => {
      this.refuse = reject;
    });
    // Android writes into the destination as the bytes come.
    to.write(new Uint8Array());
    const arrived = axios
      .get(url, { responseType: 'arraybuffer' })
      .then(({ data }) => downloads.network(Uint8Array.from(data.subarray(0, 1024))));
    to.write(await Promise.race([arrived, cancelled]));
    return to.uri;
  }

  cancel = () => this.refuse(new Error('Cancelled'));
}

export const nativeFileSystem = { ...inMemory, FileSystemDownloadTask };
