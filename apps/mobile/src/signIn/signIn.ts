import type { ServerInfo, Session } from '@daybrief/contract';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { call } from '../api/call';
import { serverInfo } from '../api/serverInfo';
import { confirm, toast } from '../components';
import { ApiError } from '../network/error';
import { serverUrl, useChosenServer } from '../network/server';
import { startSession } from '../session/store';
import { deviceZone } from '../session/zone';
import { askApple } from './apple';
import { returnFromApple } from './appleWeb';
import type { SignInLink } from './link';

/** `cause` is why the last attempt failed, when the server or the network gave a reason. */
export const useSignIn = create<{ busy: boolean; cause: string | null }>(() => ({ busy: false, cause: null }));

export const signInWithApple = (server: ServerInfo) => attempt(() => askApple(server));

export const signInByLink = (link: SignInLink) =>
  attempt(() => (link.state || link.error ? returnFromApple(link) : followOwnersLink(link)));

async function attempt(obtainSession: () => Promise<Session | null>): Promise<void> {
  useSignIn.setState({ busy: true, cause: null });
  try {
    const session = await obtainSession();
    if (session) startSession(session);
  } catch (error) {
    toast('Sign-in failed, try again.', 'error');
    useSignIn.setState({ cause: error instanceof ApiError ? error.message : null });
  } finally {
    useSignIn.setState({ busy: false });
  }
}

async function followOwnersLink({ server, code }: SignInLink): Promise<Session | null> {
  const previous = useChosenServer.getState();
  if (Platform.OS !== 'web' && server !== null && server !== serverUrl()) {
    const body = `Daybrief will keep your sources and episodes on ${server}. Continue only if you trust it.`;
    if (!(await confirm({ title: 'Use this server?', body, confirmLabel: 'Connect', harmless: true }))) return null;
    useChosenServer.setState({ url: server });
  }
  try {
    if (code) return await call('signInWithCode', { body: { code, timezone: deviceZone() } }, { quiet: true });
    serverInfo.set(await call('serverInfo', {}, { quiet: true }));
    return null;
  } catch (error) {
    useChosenServer.setState(previous);
    throw error;
  }
}
