import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { z } from 'zod';
import { call } from '../api/call';
import { onSignOut } from '../session/store';
import { storedValue } from '../storage/storedValue';
import { onNotice } from './notices';
import { tray } from './tray';
import type { Push } from './types.ts';

/** Set once the server has stored it. No push service issues it, so it only names this installation. */
const registeredToken = storedValue('account', 'pushToken', z.string());

/** Push without a push service: the app fetches its notices, and shows them as local notifications. */
export const push: Push = {
  async register() {
    if (registeredToken.get()) return;
    const pushToken = randomUUID();
    const platform = Platform.OS === 'ios' || Platform.OS === 'android' ? Platform.OS : 'web';
    await call('registerDevice', { body: { pushToken, platform } }, { quiet: true });
    registeredToken.set(pushToken);
  },
  onReceive: onNotice,
  schedule: (reminders) => tray.schedule(reminders),
};

onSignOut(() => tray.clear());
