import {
  API,
  type Endpoint,
  type EndpointInput,
  type EndpointName,
  type EndpointReply,
  type ErrorBody,
  errorSchema,
} from '@daybrief/contract';

export type Client = { [Name in EndpointName]: (input?: Partial<EndpointInput<Name>>) => Promise<EndpointReply<Name>> };

/** Thrown for any status from 400 up. Match it with `assert.rejects(call, { status, code })`. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly field: string | undefined;

  constructor(status: number, body: ErrorBody) {
    super(body.message);
    this.status = status;
    this.code = body.code;
    this.field = body.field;
  }
}

interface Input {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  body?: unknown;
}

/** Every call of the contract as a method, with each reply checked against its schema. */
export function createClient(url: string, token?: string, headers: Record<string, string> = {}): Client {
  async function call({ method, path, reply }: Endpoint, { params = {}, query = {}, body }: Input = {}) {
    const address = new URL(url + path.replace(/:(\w+)/g, (_match, name) => encodeURIComponent(params[name] ?? '')));
    for (const [name, value] of Object.entries(query)) {
      if (value !== undefined) address.searchParams.set(name, String(value));
    }
    const response = await fetch(address, {
      method,
      headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }), ...headers },
      body: JSON.stringify(body),
    });
    if (!response.ok) throw new ApiError(response.status, errorSchema.parse(await response.json()));
    return reply?.parse(await response.json());
  }

  const methods = Object.entries(API).map(([name, endpoint]) => [name, (input?: Input) => call(endpoint, input)]);
  return Object.fromEntries(methods);
}
