import type { ErrorBody } from '@daybrief/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { Logger } from 'pino';
import { notFound, Refusal } from './refusal.ts';

const FOREIGN_KEY_VIOLATION = '23503';

/** Fastify's own messages quote the request, so each is replaced. */
const FRAMEWORK_REFUSALS: Record<number, ErrorBody> = {
  404: { code: 'not_found', message: 'There is nothing at this address.' },
  413: { code: 'too_large', message: 'The request is too large. The limit is 64 KB, or 2 MB for an OPML file.' },
  415: { code: 'invalid_request', message: 'Send the body as application/json.' },
  416: { code: 'invalid_range', message: 'That range lies outside the file.' },
};

export function errorHandler(log: Logger) {
  return (error: FastifyError & { headers?: Record<string, string> }, request: FastifyRequest, reply: FastifyReply) => {
    const refusal = asRefusal(error);
    if (!refusal) log.error({ err: error, route: request.routeOptions.url }, 'request failed');
    const { status, code, message, field } =
      refusal ?? new Refusal(500, 'internal', 'Something went wrong. Try again.');
    // A refused range comes with the header that gives the file's length.
    if (status === 416) reply.headers(error.headers ?? {});
    reply.code(status).type('application/json').header('cache-control', 'no-store');
    return reply.send({ code, message, field } satisfies ErrorBody);
  };
}

function asRefusal(error: FastifyError): Refusal | undefined {
  if (error instanceof Refusal) return error;

  const [issue] = error.validation ?? [];
  if (issue) {
    const field = issue.instancePath.split('/').filter(Boolean).join('.') || error.validationContext;
    return new Refusal(400, 'invalid_request', `${field}: ${issue.message}`, field);
  }
  if (error.code === 'FST_ERR_CTP_INVALID_JSON_BODY' || error.code === 'FST_ERR_CTP_EMPTY_JSON_BODY') {
    return new Refusal(400, 'invalid_request', 'body: Must be valid JSON', 'body');
  }
  // The account or episode was deleted while this request was under way.
  if ((error.cause as NodeJS.ErrnoException | undefined)?.code === FOREIGN_KEY_VIOLATION) return notFound('record');

  const status = error.statusCode ?? 500;
  if (status >= 500) return undefined;
  const { code, message } = FRAMEWORK_REFUSALS[status] ?? {
    code: 'invalid_request',
    message: 'The request is malformed.',
  };
  return new Refusal(status, code, message);
}
