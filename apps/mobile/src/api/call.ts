import {
  API,
  type Endpoint,
  type EndpointInput,
  type EndpointName,
  type EndpointReply,
  planLimitCodeSchema,
} from '@daybrief/contract';
import { Platform } from 'react-native';
import { toast } from '../components/toast';
import { openUpgrade } from '../navigation/navigate';
import { refreshConnectivity, useConnectivity } from '../network/connectivity';
import { ApiError, OFFLINE_MESSAGE } from '../network/error';
import { isSafeOnPhone } from '../network/plainHttp';
import { CANCELLED, type Input, request } from '../network/request';
import { serverUrl } from '../network/server';
import { endSession, useSession } from '../session/store';

export const SLOW_CALL_MS = 10_000;

/** For a call during which the server fetches a page. It allows itself ten seconds, and then says what went wrong. */
export const FETCHING_CALL_MS = SLOW_CALL_MS + 3000;

const OFFLINE = { code: 'offline', message: OFFLINE_MESSAGE };
const EXPOSED = { code: 'needs_https', message: 'A server outside your own network needs an https address.' };
const SLOW_EDIT = 'The server is taking too long. This may still go through.';

export interface CallOptions {
  /** For background work: no toast and no Upgrade screen. A 401 still ends the session. */
  quiet?: boolean;
  /** The caller shows the server's refusal beside a field, so it is not toasted. */
  inline?: boolean;
  timeoutMs?: number;
  signal?: AbortSignal;
}

/** Calls the backend. A failure is shown to the listener here, then thrown as an ApiError. */
export async function call<Name extends EndpointName>(
  name: Name,
  input: EndpointInput<Name>,
  options: CallOptions = {},
): Promise<EndpointReply<Name>> {
  const endpoint: Endpoint = API[name];
  const { token } = useSession.getState();
  // An answer that arrives after sign-out must neither refill the wiped stores nor end the next session.
  const isStale = () => !endpoint.open && (token === null || token !== useSession.getState().token);
  try {
    const server = serverUrl();
    if (isStale()) throw new ApiError(CANCELLED);
    if (server === null) throw new ApiError({ code: 'no_server', message: 'Open your sign-in link first.' });
    if (Platform.OS !== 'web' && !isSafeOnPhone(server)) throw new ApiError(EXPOSED);
    const { timeoutMs = SLOW_CALL_MS, signal } = options;
    const reply = await request(name, input as Input, {
      server,
      token: endpoint.open ? null : token,
      timeoutMs,
      signal,
    }).catch(blameNetwork);
    // The system's word on the network may be out of date, which is why the request was tried regardless.
    if (!useConnectivity.getState().online) void refreshConnectivity();
    if (isStale()) throw new ApiError(CANCELLED);
    return reply;
  } catch (error) {
    if (isStale()) throw new ApiError(CANCELLED);
    if (error instanceof ApiError) respondTo(error, endpoint, options);
    throw error;
  }
}

function blameNetwork(error: unknown): never {
  const isUnanswered = error instanceof ApiError && error.code === 'unreachable' && error.status === null;
  throw isUnanswered && !useConnectivity.getState().connected ? new ApiError(OFFLINE) : error;
}

function respondTo(error: ApiError, endpoint: Endpoint, { quiet, inline }: CallOptions): void {
  if (error.status === 401 && !endpoint.open) {
    endSession();
    toast('You were signed out. Sign in again.', 'info');
    return;
  }
  if (quiet || ['cancelled', 'no_server'].includes(error.code)) return;
  const limit = planLimitCodeSchema.safeParse(error.code).data;
  const isEdit = endpoint.method !== 'GET';
  if (limit) openUpgrade(limit);
  else if (isEdit && ['offline', 'unreachable'].includes(error.code)) toast(OFFLINE_MESSAGE, 'error');
  else if (isEdit && error.code === 'slow') toast(SLOW_EDIT, 'error');
  // A read with no network needs no toast: the banner already says so.
  else if (error.code !== 'offline' && !(inline && error.isRefusal)) toast(error.message, 'error');
}
