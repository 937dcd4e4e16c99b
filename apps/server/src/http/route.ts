import { API, type Api, type Endpoint, type EndpointName, type EndpointReply, errorSchema } from '@daybrief/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

/** Who is asking. */
export interface Caller {
  userId: string;
  sessionHash: string;
  feedToken: string;
}

declare module 'fastify' {
  interface FastifyInstance {
    /** Rejects with a 401 refusal unless the header holds a live session. */
    authenticate(authorization: string | undefined): Promise<Caller>;
  }
  interface FastifyRequest {
    caller: Caller | null;
    /** Where the client reaches this server, for the addresses in a reply. */
    readonly origin: string;
  }
}

type Input<Name extends EndpointName> = {
  [Part in keyof Api[Name] & ('params' | 'query' | 'body')]: z.output<Api[Name][Part]>;
};
type Call<Name extends EndpointName> = Input<Name> & {
  origin: string;
  reply: FastifyReply;
} & (Api[Name] extends { open: true } ? unknown : Caller);
type Handler<Name extends EndpointName> = (
  call: Call<Name>,
) => Api[Name] extends { reply: unknown } ? Promise<EndpointReply<Name>> : Promise<void>;

/** Route options that allow so many requests a minute: for each listener, or without a session for each address. */
export const limitedTo = (perMinute: number) => ({ config: { rateLimit: { max: perMinute, timeWindow: 60_000 } } });

/** Serves one call of the contract, with its schemas, its session check and its rate limit. */
export function addRoute<Name extends EndpointName>(
  app: FastifyInstance,
  name: Name,
  { perMinute, bodyLimit }: { perMinute: number; bodyLimit?: number },
  handler: Handler<Name>,
): void {
  const endpoint: Endpoint = API[name];
  const requireSession = async (request: FastifyRequest) => {
    request.caller = await app.authenticate(request.headers.authorization);
  };

  app.route({
    method: endpoint.method,
    url: endpoint.path,
    ...limitedTo(perMinute),
    bodyLimit,
    schema: schemaOf(name, endpoint),
    onRequest: endpoint.open ? [] : [requireSession],
    async handler({ params, query, body, caller, origin }, reply) {
      // The schemas above have checked each part.
      const result = await handler({ params, query, body, origin, reply, ...caller } as unknown as Call<Name>);
      return endpoint.reply ? reply.send(result) : reply.code(204).send();
    },
  });
}

function schemaOf(operationId: string, { open, params, query, body, reply }: Endpoint) {
  return {
    operationId,
    security: open ? [] : [{ session: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    response: { ...(reply ? { 200: reply } : { 204: z.undefined() }), '4xx': errorSchema },
  };
}
