import { createMMKV, type MMKV } from 'react-native-mmkv';

export const openArea = (id: string): MMKV => createMMKV({ id });
