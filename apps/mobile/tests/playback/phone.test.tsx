import { act, waitFor } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';
import * as Notifications from 'expo-notifications';
import { DeviceEventEmitter } from 'react-native';
import { redirectSystemPath } from '../../app/+native-intent';
import { call } from '../../src/api/call';
import { download, removeDownload } from '../../src/downloads/actions';
import { useDownloadSettings, useDownloads } from '../../src/downloads/store';
import { tray } from '../../src/notifications/tray';
import { playback, useNowPlaying } from '../../src/playback/playback';
import { positions } from '../../src/playback/positions';
import { playbackService } from '../../src/playback/service';
import { catchUp } from '../../src/services/catchUp';
import { endSession, startSession } from '../../src/session/store';
import { openApp, see, signedInWithNoScreen, stage } from '../support/app';
import { downloads } from '../support/fileSystem';
import { held, nativePlayer } from '../support/trackPlayer';

const remote = (event: string, body = {}) => DeviceEventEmitter.emit(`remote-${event}`, body);
const expectPlayer = (state: object) => waitFor(() => expect(held).toMatchObject(state));

function filesOnPhone(): string[] {
  const folder = new Directory(Paths.document, 'episodes');
  return folder.exists ? folder.list().map(({ name }) => name) : [];
}

/** What a background wake does, with no screen mounted. */
async function wakeWithEpisode() {
  const session = await signedInWithNoScreen({ show: {} });
  const id = await stage('seedEpisode', { userId: session.account.id, title: 'Night bus approved' });
  useDownloadSettings.setState({ wifiOnly: false });
  await catchUp();
  return { id, session };
}

async function pausedAtTwoTen() {
  const { id } = await wakeWithEpisode();
  playback()?.play(id);
  await expectPlayer({ playWhenReady: true });
  remote('pause');
  remote('seek', { position: 130 });
  await expectPlayer({ playWhenReady: false, position: 130 });
  return id;
}

beforeAll(() => void playbackService());
afterAll(endSession);

describe('with no screen mounted', () => {
  it('takes "already set up" by its code, and offers back 15, forward 30 and a scrubber', async () => {
    nativePlayer.setupPlayer.mockRejectedValueOnce({ code: 'player_already_initialized', message: 'Any words' });
    await pausedAtTwoTen();
    const options = nativePlayer.updateOptions.mock.lastCall?.[0] as { capabilities: string[] };
    expect(options).toMatchObject({ backwardJumpInterval: 15, forwardJumpInterval: 30 });
    expect([...options.capabilities].sort()).toEqual(['jumpBackward', 'jumpForward', 'pause', 'play', 'seek']);
  });

  it('reloads a lost track on remote play, from the file that the wake downloaded', async () => {
    const id = await pausedAtTwoTen();
    Object.assign(held, { track: null, position: 0 });
    remote('play');
    const track = {
      url: `file:///mock/document/episodes/${id}.mp3`,
      artist: 'Night bus approved',
      artwork: expect.any(String),
    };
    await expectPlayer({ playWhenReady: true, position: 130, track });
    remote('jump-forward');
    remote('jump-backward');
    await expectPlayer({ playWhenReady: true, position: 145 });
  });

  it("shows the title of the story being told, over the episode's", async () => {
    await pausedAtTwoTen();
    await expectPlayer({ track: { title: 'Ferry fares fall', artist: 'Night bus approved' } });
    remote('seek', { position: 1 });
    await expectPlayer({ track: { title: 'Opening', artist: 'Night bus approved', duration: 300 } });
  });

  it('stops an episode that was deleted on another device, and removes its file', async () => {
    const id = await pausedAtTwoTen();
    remote('play');
    await expectPlayer({ playWhenReady: true });
    await call('deleteEpisode', { params: { id } });
    await catchUp();
    await expectPlayer({ playWhenReady: false, track: null });
    expect(filesOnPhone()).toEqual([]);
  });

  it('resumes after a call only what the call stopped', async () => {
    const id = await pausedAtTwoTen();
    remote('duck', { paused: true });
    remote('duck', { paused: false });
    expect(useNowPlaying.getState().status).toBe('paused');

    remote('play');
    await expectPlayer({ playWhenReady: true });
    held.position = 140;
    remote('duck', { paused: true });
    await waitFor(() => expect(positions.get(id).positionSec).toBe(140));
    remote('duck', { paused: false });
    await expectPlayer({ playWhenReady: true, position: 140 });
  });
});

describe('a download', () => {
  const plainNetwork = downloads.network;
  afterEach(() => {
    downloads.network = plainNetwork;
  });

  /** Starts one that the network holds up. */
  async function heldUp() {
    const { id } = await wakeWithEpisode();
    await removeDownload(id);
    let finished = Promise.resolve();
    const letThrough = await new Promise<() => void>((onHeld) => {
      downloads.network = (bytes) => new Promise((resolve) => onHeld(() => resolve(bytes)));
      finished = download(id, true);
    });
    return { id, letThrough, finished };
  }

  it('runs in a background session on a wake, and leaves only the whole file', async () => {
    const { id } = await wakeWithEpisode();
    expect(downloads.started.at(-1)).toEqual({ url: expect.stringContaining(id), sessionType: 'background' });
    expect(filesOnPhone()).toEqual([`${id}.mp3`]);
  });

  it('of a Wi-Fi sign-in page fails, leaves nothing, and is tried again at the next wake', async () => {
    downloads.network = async () => new TextEncoder().encode('<html>Sign in');
    const { id } = await wakeWithEpisode();
    expect([useDownloads.getState()[id]?.state, filesOnPhone()]).toEqual(['failed', []]);
    downloads.network = plainNetwork;
    await catchUp();
    expect(filesOnPhone()).toEqual([`${id}.mp3`]);
  });

  it('that is cancelled leaves nothing', async () => {
    const { id, finished } = await heldUp();
    await removeDownload(id);
    await finished;
    expect([useDownloads.getState()[id]?.state, filesOnPhone()]).toEqual(['removed', []]);
  });

  it('is given up after ten minutes awake, but not for an hour in which the app was suspended', async () => {
    // However long it was away, a timer fires once on the app's return.
    for (const [firings, state] of [
      [1, 'done'],
      [10, 'failed'],
    ] as const) {
      downloads.network = plainNetwork;
      const timers = jest.spyOn(globalThis, 'setInterval');
      const { id, letThrough, finished } = await heldUp();
      const [fire] = timers.mock.calls.findLast(([, everyMs]) => everyMs === 60_000) ?? [];
      timers.mockRestore();
      for (let fired = 0; fired < firings; fired++) fire?.();
      letThrough();
      await finished;
      expect(useDownloads.getState()[id]?.state).toBe(state);
    }
  });
});

describe('a tap from outside the app', () => {
  it('on the reminder that launched it opens the episode of that delivery', async () => {
    const { id, session } = await wakeWithEpisode();
    const { scheduledFor } = await call('getEpisode', { params: { id } });
    const data = { to: 'delivery', atMs: Date.parse(scheduledFor) };
    const response = { notification: { request: { content: { data } } } };
    (Notifications.getLastNotificationResponse as jest.Mock).mockReturnValueOnce(response);
    const app = openApp(session);
    await see('Ferry fares fall');
    expect([app.getPathname(), app.getSearchParams()]).toEqual(['/modal/player', { id }]);
    await act(async () => endSession());
  });

  it("on a reminder's Play button starts the episode at its saved position, and downloads it", async () => {
    const session = await stage('signIn', { show: {} });
    const id = await stage('seedEpisode', { userId: session.account.id, title: 'Night bus approved' });
    endSession();
    startSession(session);
    await call('savePlayback', { body: { episodeId: id, positionSec: 130, completed: false } });
    await tray.show({ id: 'ready', title: '', body: '', destination: { to: 'episode', episodeId: id } });
    const request = jest.mocked(Notifications.scheduleNotificationAsync).mock.lastCall?.[0];
    const [category, [action] = []] = jest.mocked(Notifications.setNotificationCategoryAsync).mock.lastCall ?? [];
    expect([request?.content.categoryIdentifier, action?.buttonTitle]).toEqual([category, 'Play']);

    const response = { actionIdentifier: action?.identifier, notification: { request } };
    (Notifications.getLastNotificationResponse as jest.Mock).mockReturnValueOnce(response);
    openApp(session);
    await expectPlayer({ playWhenReady: true, position: 130 });
    await waitFor(() => expect(filesOnPhone()).toEqual([`${id}.mp3`]));
    expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('ready');
    await act(async () => endSession());
  });

  it("on Android's media notification opens the Player, and leaves a sign-in link alone", () => {
    expect(redirectSystemPath({ path: 'trackplayer://notification.click' })).toBe('/modal/player');
    expect(redirectSystemPath({ path: 'daybrief://dataUrl=daybriefShareKey#weburl' })).toBe('/');
    expect(redirectSystemPath({ path: 'daybrief://sign-in?code=1' })).toBe('daybrief://sign-in?code=1');
  });
});
