import { Linking, Platform } from 'react-native';
import { create } from 'zustand';
import { tray } from './tray';
import type { Permission } from './types.ts';

export const useNotificationPermission = create<{ status: Permission }>(() => ({ status: 'undetermined' }));

export async function checkPermission(): Promise<void> {
  const status = await tray.permission();
  if (status !== useNotificationPermission.getState().status) useNotificationPermission.setState({ status });
}

export async function askForNotifications(): Promise<void> {
  await tray.ask();
  await checkPermission();
}

/** A page cannot open its browser's settings. */
export const openNotificationSettings = Platform.OS === 'web' ? undefined : () => Linking.openSettings();
