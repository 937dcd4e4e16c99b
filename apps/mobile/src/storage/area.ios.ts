import { Paths } from 'expo-file-system';
import { createMMKV } from 'react-native-mmkv';
import type * as Twin from './area';

/**
 * Without a path, MMKV uses the app group, which the share extension can read and iCloud backs up. Documents is
 * private, and plugins/iosLaunch.ts keeps it out of backups. What is still in the app group moves over.
 */
export const openArea: typeof Twin.openArea = (id) => {
  const area = createMMKV({ id, path: `${decodeURIComponent(new URL(Paths.document.uri).pathname)}storage` });
  const shared = createMMKV({ id });
  for (const key of shared.getAllKeys()) area.set(key, shared.getString(key) ?? '');
  shared.clearAll();
  return area;
};
