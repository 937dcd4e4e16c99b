import type { DocumentPickerAsset } from 'expo-document-picker';

export const EXPORT_NAME = 'daybrief-sources.opml';

export interface OpmlFiles {
  /** The content of a file that the listener picked, as base64. */
  read(file: DocumentPickerAsset): Promise<string>;
  /** Hands a file to the listener, to keep or to open in another app. */
  offer(opml: string): Promise<void>;
}
