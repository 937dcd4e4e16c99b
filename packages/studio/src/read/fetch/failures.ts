import { STATUS_CODES } from 'node:http';
import { ReadError } from '../error.ts';

const MAX_RETRY_AFTER_SEC = 24 * 60 * 60;

export function statusFailure(status: number, retryAfter: string | undefined): ReadError {
  const answer = `${status} ${STATUS_CODES[status] ?? ''}`.trim();
  return new ReadError('unreachable', `The site answered ${answer}.`, {
    passing: status >= 500 || [408, 425, 429].includes(status),
    retryAfterSec: retryAfter ? secondsUntil(retryAfter) : undefined,
  });
}

function secondsUntil(retryAfter: string): number | undefined {
  const seconds = /^\d+$/.test(retryAfter) ? Number(retryAfter) : (Date.parse(retryAfter) - Date.now()) / 1000;
  return Number.isNaN(seconds) ? undefined : Math.min(Math.max(Math.ceil(seconds), 0), MAX_RETRY_AFTER_SEC);
}

/** The network's own messages name the host, so each is replaced by one of ours. */
export function networkFailure(error: unknown): ReadError {
  const { code = '', message = '' } = ((error as Error).cause ?? error) as NodeJS.ErrnoException;
  const passing = (text: string) => new ReadError('unreachable', text, { passing: true });

  if (message.includes('is not allowed. Because')) {
    return new ReadError('unreachable', 'It is on a private network, which this server does not fetch from.');
  }
  if (/CERT|TLS|SSL|EPROTO|SIGNATURE/.test(code)) {
    return new ReadError('unreachable', 'The site has no valid certificate for a secure connection.');
  }
  if (code === 'ENOTFOUND' || code === 'EAI_AGAIN') return passing('No site of that name was found.');
  if (code === 'ECONNREFUSED') return passing('The site refused the connection.');
  if (/^Z_|BROTLI|ZSTD/.test(code)) return passing('The site sent a damaged reply.');
  return passing('The connection to the site failed or was cut off.');
}
