import { once } from 'node:events';
import type { IncomingHttpHeaders, IncomingMessage } from 'node:http';
import { ReadError } from '../error.ts';
import { checkSize, MAX_DOCUMENT_BYTES } from '../limits.ts';
import { webAddress } from './address.ts';
import { waitingDeadline } from './deadline.ts';
import { networkFailure, statusFailure } from './failures.ts';
import { createGuard } from './guard.ts';
import { createHostTurns } from './turns.ts';

const USER_AGENT = 'Mozilla/5.0 (compatible; Daybrief/0.1; feed reader)';
const MAX_REDIRECTS = 8;
const REDIRECTS = [301, 302, 303, 307, 308];
export const NOT_MODIFIED = 304;

interface Reply {
  /** Where the redirects ended. */
  url: string;
  status: number;
  headers: IncomingHttpHeaders;
  bytes: Uint8Array;
}

type RequestHeaders = Record<string, string | undefined>;

export interface Fetcher {
  /** Resolves with a 2xx or 304 reply. Rejects with a ReadError, or with the reason of `signal`. */
  get(url: string, options?: { headers?: RequestHeaders; signal?: AbortSignal }): Promise<Reply>;
}

interface FetcherOptions {
  /** Origins, hosts and CIDR ranges that may be fetched although they are private. */
  allow: string[];
  /** For one fetch with its redirects and body, counted from its turn at the host. */
  timeoutSec?: number;
}

export function createFetcher({ allow, timeoutSec = 10 }: FetcherOptions): Fetcher {
  const agentsFor = createGuard(allow);
  const inTurn = createHostTurns();

  async function request(url: string, headers: RequestHeaders, signal: AbortSignal): Promise<Reply> {
    const { default: got } = await import('got');
    signal.throwIfAborted();
    const stream = got.stream(url, {
      agent: agentsFor(new URL(url)),
      headers: { 'user-agent': USER_AGENT, ...headers },
      followRedirect: false,
      throwHttpErrors: false,
      signal,
    });
    try {
      const [response] = (await once(stream, 'response')) as [IncomingMessage];
      const status = response.statusCode ?? 0;
      const bytes = status < 300 ? await readBody(stream) : new Uint8Array();
      return { url, status, headers: response.headers, bytes };
    } finally {
      stream.destroy();
    }
  }

  // Redirects are followed here because each hop needs the guard's decision for its own origin.
  async function follow(start: string, headers: RequestHeaders, signal: AbortSignal): Promise<Reply> {
    let url = start;
    for (let hop = 0; hop <= MAX_REDIRECTS; hop++) {
      const reply = await request(url, headers, signal);
      if (reply.status < 300 || reply.status === NOT_MODIFIED) return reply;
      if (!REDIRECTS.includes(reply.status)) throw statusFailure(reply.status, reply.headers['retry-after']);

      const next = webAddress(Buffer.from(reply.headers.location ?? '', 'latin1').toString(), url);
      if (!next) throw new ReadError('unreachable', 'The site redirects to something that is not a web address.');
      url = next;
    }
    throw new ReadError('unreachable', 'The site redirects too many times.');
  }

  return {
    async get(address, { headers = {}, signal } = {}) {
      const url = webAddress(address);
      if (!url) throw new ReadError('invalid', 'That is not a web address.');

      return inTurn(new URL(url).host, signal, async () => {
        using deadline = waitingDeadline(timeoutSec * 1000);
        try {
          return await follow(url, headers, signal ? AbortSignal.any([signal, deadline.signal]) : deadline.signal);
        } catch (error) {
          signal?.throwIfAborted();
          if (error instanceof ReadError) throw error;
          if (!deadline.signal.aborted) throw networkFailure(error);
          throw new ReadError('unreachable', `The site did not answer within ${timeoutSec} seconds.`, {
            passing: true,
          });
        }
      });
    },
  };
}

/** Counts bytes after decompression, since a small reply can inflate to gigabytes. */
async function readBody(stream: AsyncIterable<Buffer>): Promise<Uint8Array> {
  const chunks: Buffer[] = [];
  let size = 0;
  for await (const chunk of stream) {
    size += chunk.length;
    checkSize(size, MAX_DOCUMENT_BYTES);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}
