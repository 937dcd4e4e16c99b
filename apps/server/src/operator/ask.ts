import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { OperatorCommands } from './commands.ts';

export interface ChannelAddress {
  url: string;
  secret: string;
}

export const channelFile = (dataDir: string) => join(dataDir, 'operator.json');

export async function readChannelAddress(dataDir: string): Promise<ChannelAddress> {
  return JSON.parse(await readFile(channelFile(dataDir), 'utf8'));
}

/** Runs a command in the server that uses `dataDir`, since only that process may open the embedded database. */
export async function askServer<Name extends keyof OperatorCommands>(
  dataDir: string,
  name: Name,
  ...input: Parameters<OperatorCommands[Name]>
): Promise<Awaited<ReturnType<OperatorCommands[Name]>>> {
  const response = await send(dataDir, name, input).catch((cause: NodeJS.ErrnoException) => {
    if (cause.code === 'EACCES') throw new Error(`Run this as the user that owns ${channelFile(dataDir)}.`, { cause });
    throw new Error(`No server is running on ${dataDir}. Start one, or set DATA_DIR to its folder.`, { cause });
  });
  if (!response.ok) throw new Error(`The server answered ${response.status}. Its log has the cause.`);
  return JSON.parse(await response.text());
}

async function send(dataDir: string, name: string, input: unknown[]): Promise<Response> {
  const { url, secret } = await readChannelAddress(dataDir);
  return fetch(`${url}/${name}`, {
    method: 'POST',
    headers: { authorization: `Bearer ${secret}`, 'content-type': 'application/json' },
    body: JSON.stringify(input),
  });
}
