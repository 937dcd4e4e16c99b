/** Where downloaded audio lives: private storage on a phone, the Cache API in a browser. */
export interface AudioFiles {
  /** Either stores the whole file or fails and stores nothing. */
  save(episodeId: string, url: string, signal: AbortSignal): Promise<void>;
  /** An address that the player can open, or null if the file is not there. */
  urlOf(episodeId: string): Promise<string | null>;
  remove(episodeId: string): Promise<void>;
  removeAll(): Promise<void>;
}
