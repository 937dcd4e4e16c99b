import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { signInAsync } from 'expo-apple-authentication';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { call } from '../src/api/call';
import { serverUrl } from '../src/network/server';
import { useSession } from '../src/session/store';
import { receiveLink } from '../src/signIn/arrivingLink';
import { useSignIn } from '../src/signIn/signIn';
import { openApp, press, SERVER_URL, see, setNetwork, stage } from './support/app';

const listener = () => stage('signIn', { show: {} });

/** Plays Apple's part: its sheet on iOS, and its web page on Android. */
function appleWill(outcome: 'agree' | 'be cancelled') {
  (signInAsync as jest.Mock).mockImplementation(async ({ nonce }) => {
    if (outcome === 'be cancelled') throw { code: 'ERR_REQUEST_CANCELED' };
    return stage('appleCredentials', { nonce });
  });
  (openAuthSessionAsync as jest.Mock).mockImplementation(async (url) => {
    if (outcome === 'be cancelled') return { type: 'cancel' };
    const form = Object.entries(await stage('appleForm', { url })).map((pair) =>
      pair.map(encodeURIComponent).join('='),
    );
    const callback = new URL(url).searchParams.get('redirect_uri') ?? '';
    const { headers } = await axios.post(callback, form.join('&'), { maxRedirects: 0, validateStatus: null });
    // Android reports the address as an opened link as well.
    receiveLink(headers.location);
    return { type: 'success', url: headers.location };
  });
}

describe('signing in', () => {
  it('stays on Sign-in when Apple is cancelled, and goes to Onboarding when it agrees', async () => {
    const app = openApp(null);
    appleWill('be cancelled');
    await press('Sign in with Apple');
    await waitFor(() => expect(useSignIn.getState().busy).toBe(false));
    expect(Platform.OS === 'ios' ? signInAsync : openAuthSessionAsync).toHaveBeenCalled();
    expect(app.getPathname()).toBe('/sign-in');
    expect(screen.queryByText('Sign-in failed, try again.')).not.toBeOnTheScreen();

    appleWill('agree');
    await press('Sign in with Apple');
    await see('Step 1 of 3');
  });

  it("uses a link's server only once the listener has agreed, and probes no other host", async () => {
    const link = `daybrief://sign-in?server=${encodeURIComponent(SERVER_URL)}&code=${await stage('ownerCode')}`;
    openApp(null, '/', null);
    await see('Sign in with a link');
    act(() => receiveLink(link));
    await press('Cancel');
    expect(serverUrl()).toBeNull();

    act(() => receiveLink(link));
    await press('Connect');
    await see('Step 1 of 3');
    expect(NetInfo.configure).toHaveBeenLastCalledWith(
      expect.objectContaining({ reachabilityUrl: `${SERVER_URL}/health/api` }),
    );
  });

  it('refuses an answer from Apple that this phone did not ask for', async () => {
    openApp(null);
    act(() => receiveLink('daybrief://sign-in?code=abc&state=app.other'));
    await see('Sign-in failed, try again.');
    expect(useSession.getState().token).toBeNull();
  });
});

describe('a signed-in listener', () => {
  it("is onboarded in three steps, with a screen reader's gestures on the slider", async () => {
    const app = openApp(await stage('signIn'));
    await press(/^Tech pack/, 'checkbox');
    await press('Continue');
    await press(/^Solo/, 'radio');
    await press('Continue');
    for (let swipes = 0; swipes < 7; swipes++) {
      fireEvent(await screen.findByLabelText('Episode length'), 'accessibilityAction', {
        nativeEvent: { actionName: 'increment' },
      });
    }
    await see(/The paid plan goes to 20/);
    await press('Finish');
    await see('Solo · 10 min · Mon, Wed, Fri');
    expect(app.getPathname()).toBe('/');
  });

  it('reaches every tab and the pages under Settings', async () => {
    const app = openApp(await listener());
    await press('Library', 'tab');
    await see('Your first episode will appear here');
    await press('Search');
    await see('Find a story');
    await press('Back');
    await press('Saved');
    await see('No saved stories');
    await press('Back');
    await press('Sources', 'tab');
    await see('No sources yet');
    await press('Settings', 'tab');
    await press(/^Your choices,/);
    await see('Add a choice');
    await press('Back');
    for (const page of ['Show Settings', 'Downloads', 'Account']) {
      await press(new RegExp(`^${page},`));
      expect(app.getPathname()).toBe(`/${page.toLowerCase().replace(' ', '-')}`);
      await press('Back');
    }
    expect(app.getPathname()).toBe('/settings');
  });

  it('buys from the Upgrade tab, which then goes, and lands where they were', async () => {
    const app = openApp(await stage('signIn', { show: {}, hasListened: true }));
    await press('Sources', 'tab');
    await press('Upgrade', 'tab');
    await see('Daybrief Plus Yearly');
    await press('Buy');
    await waitFor(() => expect(app.getPathname()).toBe('/sources'));
    expect(screen.queryByRole('tab', { name: 'Upgrade' })).not.toBeOnTheScreen();
  });

  it('adds an article from the share sheet while offline, and it is sent on reconnecting', async () => {
    const url = await stage('articleUrl');
    openApp(await listener());
    await see('Generate first episode now');
    act(() => setNetwork(false));
    act(() => require('expo-share-intent').handOver({ text: `Look: ${url}`, meta: { title: 'Gull Rock' } }));
    await press('Add to next episode');
    await see('Waiting to be sent');

    act(() => setNetwork(true));
    await waitFor(() => expect(screen.queryByText('Waiting to be sent')).not.toBeOnTheScreen());
    expect(await call('listSharedItems', {})).toMatchObject([{ url, title: 'Gull Rock' }]);
  });

  it('loses the dictation button on refusing the microphone', async () => {
    openApp(await listener());
    await press('Dictate');
    await see(/You can still type/);
    expect(screen.queryByRole('button', { name: 'Dictate' })).not.toBeOnTheScreen();
  });
});

describe('with no screen mounted', () => {
  it('drops an answer that arrives after another listener has signed in', async () => {
    const [first, second] = await Promise.all([listener(), listener()]);
    openApp(first).unmount();
    const answer = call('getAccount', {});
    useSession.setState(second);
    await expect(answer).rejects.toMatchObject({ code: 'cancelled' });
  });

  it('ends the session on a 401', async () => {
    useSession.setState({ ...(await listener()), token: 'revoked' });
    await expect(call('getAccount', {}, { quiet: true })).rejects.toMatchObject({ status: 401 });
    expect(useSession.getState()).toEqual({ token: null, account: null });
  });
});
