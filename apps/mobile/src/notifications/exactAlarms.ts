import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';
import { z } from 'zod';
import appConfig from '../../app.json';
import { storedState } from '../storage/storedState';

const ANDROID_14 = 34;

export const EXACT_ALARMS_REASON = 'Android may announce your episode up to an hour late, unless you allow alarms.';

/** No library here reports whether they are allowed, so Home asks once, and Settings keeps the way there. */
export const useExactAlarmsHint = storedState('device', 'exactAlarmsHint', z.object({ answered: z.boolean() }), {
  answered: false,
});

async function openAlarmSettings(): Promise<void> {
  useExactAlarmsHint.setState({ answered: true });
  const data = `package:${appConfig.expo.android.package}`;
  await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, { data }).catch(console.warn);
}

/** Undefined where reminders are exact without asking. Coming back to the app sets them all again. */
export const askForExactAlarms =
  Platform.OS === 'android' && Platform.Version >= ANDROID_14 ? openAlarmSettings : undefined;
