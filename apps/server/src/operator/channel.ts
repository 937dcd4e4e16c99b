import { rm } from 'node:fs/promises';
import { writeWhole } from '@daybrief/studio/system';
import Fastify from 'fastify';
import { bearerToken, isSameSecret, newSecret } from '../accounts/secrets.ts';
import type { Context } from '../context.ts';
import { errorHandler } from '../http/errors.ts';
import { Refusal } from '../http/refusal.ts';
import { type ChannelAddress, channelFile, readChannelAddress } from './ask.ts';
import { operatorCommands } from './commands.ts';

/**
 * Takes the operator's commands on a port of its own, which no proxy forwards to. Its address and
 * secret are in a file that only the server's user can read. `origin` is where the API is reached.
 */
export async function openOperatorChannel(context: Context, origin: string): Promise<{ close(): Promise<void> }> {
  const { dataDir } = context.config;
  const secret = newSecret();
  const app = Fastify();
  app.setErrorHandler(errorHandler(context.log));
  app.addHook('onRequest', async ({ headers }) => {
    const isOperator = isSameSecret(bearerToken(headers.authorization) ?? '', secret);
    if (!isOperator) throw new Refusal(401, 'unauthorized', "This needs the operator's secret.");
  });
  const commands: Record<string, (...input: never[]) => Promise<unknown>> = operatorCommands(context, origin);
  for (const [name, command] of Object.entries(commands)) {
    app.post<{ Body: never[] }>(`/${name}`, ({ body }) => command(...body));
  }

  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  app.server.unref();
  await writeWhole(channelFile(dataDir), JSON.stringify({ url, secret } satisfies ChannelAddress), 0o600);

  return {
    async close() {
      // A server that started later on the same folder has put its own address there.
      const published = await readChannelAddress(dataDir).catch(() => undefined);
      if (published?.secret === secret) await rm(channelFile(dataDir), { force: true });
      await app.close();
    },
  };
}
