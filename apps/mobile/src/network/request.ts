import { API, type Endpoint, type EndpointName, type EndpointReply, errorSchema } from '@daybrief/contract';
import axios, { AxiosError, isAxiosError } from 'axios';
import { ApiError } from './error';

export interface Input {
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
}

export interface Transport {
  server: string;
  token: string | null;
  timeoutMs: number;
  signal?: AbortSignal;
}

export const CANCELLED = { code: 'cancelled', message: 'The request was cancelled.' };
const UNREACHABLE = { code: 'unreachable', message: "Can't reach the server. Try again soon." };
const SLOW = { code: 'slow', message: 'The server is taking too long. Try again soon.' };
const UNREADABLE = { code: 'bad_reply', message: 'The server sent something unexpected. Try again soon.' };

/** One exchange with the server, checked against the contract. Fails with an ApiError. */
export async function request<Name extends EndpointName>(name: Name, input: Input, transport: Transport) {
  const endpoint: Endpoint = API[name];
  const response = await axios
    .request({
      baseURL: transport.server,
      method: endpoint.method,
      url: endpoint.path.replace(/:(\w+)/g, (_, param) => encodeURIComponent(input.params?.[param] ?? '')),
      params: input.query,
      data: input.body,
      // Without `false`, axios labels an empty POST as a form.
      headers: {
        'Content-Type': input.body === undefined ? false : 'application/json',
        Authorization: transport.token ? `Bearer ${transport.token}` : false,
      },
      timeout: transport.timeoutMs,
      signal: transport.signal,
      transitional: { clarifyTimeoutError: true },
    })
    .catch((error: unknown) => {
      throw isAxiosError(error) ? explain(error) : error;
    });
  const reply = endpoint.reply?.safeParse(response.data);
  if (reply?.error) throw new ApiError(UNREADABLE, response.status);
  return reply?.data as EndpointReply<Name>;
}

function explain({ code, response }: AxiosError): ApiError {
  if (response) return new ApiError(errorSchema.safeParse(response.data).data ?? UNREACHABLE, response.status);
  if (code === AxiosError.ERR_CANCELED) return new ApiError(CANCELLED);
  return new ApiError(code === AxiosError.ETIMEDOUT ? SLOW : UNREACHABLE);
}
