import type { Session } from '@daybrief/contract';
import { configure, fireEvent, screen } from '@testing-library/react-native';
import axios, { AxiosError } from 'axios';
import { renderRouter } from 'expo-router/testing-library';
import { useConnectivity } from '../../src/network/connectivity';
import { useChosenServer } from '../../src/network/server';
import { endSession, startSession } from '../../src/session/store';
import type { Actions } from './backend.child.ts';

configure({ asyncUtilTimeout: 20_000 });

// A real server answers when it likes, so its replies cannot be wrapped in `act`.
beforeEach(() => void Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false }));

// Toasts and retries outlast the tests, and must not fire after Jest has taken the modules away.
// A Jest spy would not do: the testing library takes one for a fake clock.
const timeouts: number[] = [];
globalThis.setTimeout = new Proxy(setTimeout, {
  apply(real, self, args) {
    const timeout = Reflect.apply(real, self, args);
    timeouts.push(timeout);
    return timeout;
  },
});
afterAll(() => timeouts.forEach(clearTimeout));

export const SERVER_URL = process.env.TEST_SERVER_URL ?? '';

let hasNetwork = true;
axios.interceptors.request.use((config) => {
  if (hasNetwork || config.baseURL !== SERVER_URL) return config;
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
});

/** Takes the phone's network away, or gives it back, and has the system say so. */
export function setNetwork(connected: boolean): void {
  hasNetwork = connected;
  useConnectivity.setState({ connected, online: connected });
}

/** Does on the test server what the app cannot. */
export async function stage<Name extends keyof Actions>(name: Name, input: Parameters<Actions[Name]>[0] = {}) {
  const { data } = await axios.post(`${process.env.TEST_STAGEHAND_URL}/${name}`, input);
  return data as Awaited<ReturnType<Actions[Name]>>;
}

function resetPhone(session: Session | null, server: string | null) {
  endSession();
  useChosenServer.setState({ url: server });
  if (session) startSession(session);
}

/** A new listener on a freshly wiped phone, as a background wake finds them. */
export async function signedInWithNoScreen(choices: Parameters<Actions['signIn']>[0]) {
  const session = await stage('signIn', choices);
  resetPhone(session, SERVER_URL);
  return session;
}

/** Launches the whole app on a freshly wiped phone. */
export function openApp(session: Session | null, initialUrl = '/', server: string | null = SERVER_URL) {
  resetPhone(session, server);
  const app = renderRouter(`${__dirname}/../../app`, { initialUrl });
  // The router's helper stops the clock, which a real server would wait on for ever.
  jest.runOnlyPendingTimers();
  jest.useRealTimers();
  return app;
}

export async function press(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export const see = (text: string | RegExp) => screen.findAllByText(text);
