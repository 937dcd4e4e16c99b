import { useEffect } from 'react';
import { AppState, Platform } from 'react-native';
import { sendRevocations } from '../account/revocations';
import { useDownloadSettings } from '../downloads/store';
import { refreshEpisodes } from '../episodes/actions';
import { isBeingMade } from '../episodes/list';
import { useEpisodes } from '../episodes/store';
import { onForeground } from '../navigation/foreground';
import { onReconnect, refreshConnectivity, useConnectivity } from '../network/connectivity';
import { syncDismissals } from '../notifications/notices';
import { openDestination } from '../notifications/open';
import { useNotificationPermission } from '../notifications/permission';
import { listenForNotices } from '../notifications/receive';
import { setReminders } from '../notifications/reminders';
import { tray } from '../notifications/tray';
import { preparePlayer } from '../playback/native/trackPlayer';
import { playback, useNowPlaying } from '../playback/playback';
import { useSession } from '../session/store';
import { outlook, showSettings } from '../show/data';
import { sendUndo } from '../show/save';
import { updateDownloads } from './automaticDownloads';
import { catchUp, prepareForDeliveries } from './catchUp';

const POLL_MS = 2000;
/** With no episode in the making, the list is read on one poll in this many. */
const IDLE_POLLS = 15;

type Stop = () => void;

const together =
  (stops: Stop[]): Stop =>
  () => {
    for (const stop of stops) stop();
  };

/** Notices, live statuses, and other devices' positions. */
function stayInTouch(): Stop {
  const control = new AbortController();
  void listenForNotices(control.signal);
  let polls = 0;
  let isReading = false;
  const timer = setInterval(async () => {
    const isDue = ++polls % IDLE_POLLS === 0 || useEpisodes.getState().episodes.some(isBeingMade);
    if (!isDue || isReading) return;
    isReading = true;
    await Promise.all([refreshEpisodes(), playback()?.flush(), syncDismissals(), sendUndo()]);
    await setReminders();
    isReading = false;
  }, POLL_MS);
  return () => {
    control.abort();
    clearInterval(timer);
  };
}

function followAppState(): Stop {
  let stopTouch: Stop | undefined;
  function arrive() {
    stopTouch ??= stayInTouch();
    // A failure here is met again, and shown, when the listener presses play.
    preparePlayer().catch(() => {});
    // Not left to the catch-up, which waits for the server first.
    void updateDownloads();
    void catchUp();
  }
  function leave() {
    void playback()?.saveNow();
    // A hidden tab has no background wake, so it goes on listening.
    if (Platform.OS === 'web') return;
    stopTouch?.();
    stopTouch = undefined;
  }
  arrive();
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') arrive();
    else if (state === 'background') leave();
  });
  return () => {
    subscription.remove();
    stopTouch?.();
  };
}

/** A purchase, a lapse or a move changes the show, and each of them reaches the account first. */
const refreshShow = () => Promise.all([showSettings.refresh({ quiet: true }), outlook.refresh({ quiet: true })]);

/** Before there is a listener, the network still has to be watched, and an earlier sign-out sent. */
function startSignedOut(): Stop {
  void sendRevocations();
  const stops = [
    onReconnect(sendRevocations),
    onForeground(() => Promise.all([refreshConnectivity(), sendRevocations()])),
  ];
  return together(stops);
}

function start(): Stop {
  playback()?.restore();
  const stops = [
    followAppState(),
    onReconnect(catchUp),
    tray.onTap(openDestination),
    useEpisodes.subscribe(() => Promise.all([updateDownloads(), setReminders()])),
    useDownloadSettings.subscribe(updateDownloads),
    useConnectivity.subscribe((now, before) => before.metered && !now.metered && updateDownloads()),
    useNowPlaying.subscribe((now, before) => now.episodeId !== before.episodeId && updateDownloads()),
    outlook.cache.subscribe(({ data }) => data && prepareForDeliveries()),
    useSession.subscribe(({ account }) => account && refreshShow()),
    useNotificationPermission.subscribe(() => setReminders()),
  ];
  return together(stops);
}

/** Runs playback, downloads and notices for as long as a listener is signed in and the navigator is mounted. */
export function useServices(isReady: boolean): void {
  const accountId = useSession((state) => state.account?.id);
  useEffect(() => (isReady && accountId ? start() : startSignedOut()), [isReady, accountId]);
}
