import NetInfo from '@react-native-community/netinfo';
import { act, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { ExpoSpeechRecognitionModule as Recognizer } from 'expo-speech-recognition';
import { AppState, Platform } from 'react-native';
import { createMMKV } from 'react-native-mmkv';
import { call } from '../src/api/call';
import { audioFiles } from '../src/downloads/files';
import { useDownloadSettings } from '../src/downloads/store';
import { useConnectivity } from '../src/network/connectivity';
import { setReminders } from '../src/notifications/reminders';
import { playback } from '../src/playback/playback';
import { defineBackgroundWake } from '../src/services/backgroundWake';
import { catchUp } from '../src/services/catchUp';
import { endSession } from '../src/session/store';
import { receiveLink } from '../src/signIn/arrivingLink';
import { openArea } from '../src/storage/area';
import { areas } from '../src/storage/storedValue';
import { openApp, press, see, signedInWithNoScreen, stage } from './support/app';
import { held } from './support/trackPlayer';
import { wake, wakes } from './support/wakes';

// The library's own stand-in forgets a store as soon as it is opened again.
jest.mock('react-native-mmkv', () => {
  const actual = jest.requireActual('react-native-mmkv');
  const disk: Record<string, unknown> = {};
  return {
    createMMKV({ id, path = 'the app group' }: { id: string; path?: string }) {
      disk[`${path}/${id}`] ??= actual.createMMKV({ id });
      return disk[`${path}/${id}`];
    },
  };
});
jest.mock('react-native/Libraries/Utilities/Platform', () => {
  const actual = jest.requireActual('react-native/Libraries/Utilities/Platform');
  if (actual.default.OS === 'android') Object.defineProperty(actual.default, 'Version', { value: 35 });
  return actual;
});

const on = (platform: string) => (Platform.OS === platform ? it : () => {});
const schedule = jest.mocked(Notifications.scheduleNotificationAsync);
const timesSet = () => schedule.mock.calls.map(([{ trigger }]) => (trigger as { date?: number } | null)?.date);

/** A show whose next delivery is so many minutes off. */
function showIn(minutes: number) {
  const at = new Date(Date.now() + minutes * 60_000);
  return { days: [at.getUTCDay()], deliveryTime: at.toISOString().slice(11, 16) };
}

afterAll(endSession);

describe('with no screen mounted', () => {
  it('aims a wake at the delivery, downloads in it, and aims the next without cutting it short', async () => {
    defineBackgroundWake(catchUp);
    const { account } = await signedInWithNoScreen({ show: showIn(200) });
    useDownloadSettings.setState({ wifiOnly: false });
    AppState.currentState = 'active';
    await catchUp();
    expect(wakes.inMin).toBeGreaterThan(180);
    expect(wakes.inMin).toBeLessThanOrEqual(185);

    await call('saveShowSettings', { body: { ...(await call('getShowSettings', {})), ...showIn(100) } as never });
    const id = await stage('seedEpisode', { userId: account.id, title: 'Night bus approved' });
    AppState.currentState = 'background';
    await wake();
    expect(await audioFiles.urlOf(id)).toContain(id);
    expect(wakes.inMin).toBeGreaterThan(80);
    expect(wakes.inMin).toBeLessThanOrEqual(85);
    expect(wakes.wasCutShort).toBe(false);
  });

  it("sets a reminder for each of the server's deliveries, and leaves its zone alone", async () => {
    schedule.mockClear();
    await signedInWithNoScreen({ show: {}, timezone: 'Pacific/Chatham' });
    await catchUp();
    const { timezone, deliveries } = await call('getOutlook', {});
    expect([timezone, deliveries.length]).toEqual(['Pacific/Chatham', 14]);
    expect(new Set(timesSet())).toEqual(new Set(deliveries.map(({ at }) => Date.parse(at))));
  });

  it('keeps the reminders that the first release planned, until the server is reached', async () => {
    await signedInWithNoScreen({ show: {} });
    const dueMs = Date.now() + 3_600_000;
    areas.account.set('deliveries', JSON.stringify({ version: 1, value: [dueMs] }));
    schedule.mockClear();
    await setReminders();
    expect(timesSet()).toEqual([dueMs]);
  });

  it('sends a request that the system says cannot be sent, and asks the system again', async () => {
    const { account } = await signedInWithNoScreen({ show: {} });
    useConnectivity.setState({ connected: false, online: false });
    jest.mocked(NetInfo.refresh).mockClear();
    expect((await call('getAccount', {})).id).toBe(account.id);
    expect(NetInfo.refresh).toHaveBeenCalled();
    useConnectivity.setState({ connected: true, online: true });
  });

  on('ios')("moves what was stored in the share extension's container to a private folder", () => {
    createMMKV({ id: 'old' }).set('session', 'a token');
    expect(openArea('old').getString('session')).toBe('a token');
    expect(createMMKV({ id: 'old' }).getAllKeys()).toEqual([]);
    expect(openArea('old').getString('session')).toBe('a token');
  });
});

describe('on screen', () => {
  it('sends no sign-in code over plain HTTP beyond the home network', async () => {
    openApp(null, '/', null);
    await see('Sign in with a link');
    act(() => receiveLink('daybrief://sign-in?server=http%3A%2F%2Fdaybrief.invalid&code=secret'));
    await press('Connect');
    await see(/needs an https address/);
  });

  on('android')('asks for exact alarms on Android 14 and later, with the reason', async () => {
    openApp(await stage('signIn', { show: {} }));
    await see(/up to an hour late/);
    await press('Allow');
    const { startActivityAsync } = require('expo-intent-launcher');
    expect(startActivityAsync).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM', {
      data: 'package:app.daybrief.mobile',
    });
  });

  it('pauses the show before dictation, and gives iOS its playback sound back after it', async () => {
    const session = await stage('signIn', { show: {} });
    const id = await stage('seedEpisode', { userId: session.account.id, title: 'Night bus approved' });
    openApp(session);
    await see('Night bus approved');
    act(() => void playback()?.play(id));
    await waitFor(() => expect(held.playWhenReady).toBe(true));

    const heard: unknown[] = [];
    let end = () => {};
    Object.assign(Recognizer, {
      requestPermissionsAsync: async () => ({ granted: true }),
      addListener(_event: 'end', listener: () => void) {
        end = listener;
        return { remove() {} };
      },
      start: () => heard.push(held.playWhenReady ? 'the show' : 'the listener'),
      abort() {},
      setCategoryIOS: jest.fn(),
    });
    await press('Dictate');
    await waitFor(() => expect(heard).toEqual(['the listener']));
    end();
    const restored = [{ category: 'playback', categoryOptions: [], mode: 'spokenAudio' }];
    expect(jest.mocked(Recognizer.setCategoryIOS).mock.calls).toEqual(Platform.OS === 'ios' ? [restored] : []);
    await act(async () => endSession());
  });
});
