import { AccessibilityInfo } from 'react-native';
import { showMessage } from 'react-native-flash-message';

const TYPES = { success: 'success', info: 'info', error: 'danger' } as const;

/** Does nothing while no screen is mounted. */
export function toast(message: string, kind: keyof typeof TYPES = 'success'): void {
  showMessage({ message, type: TYPES[kind], duration: kind === 'success' ? 2500 : 4500 });
  AccessibilityInfo.announceForAccessibility(message);
}
