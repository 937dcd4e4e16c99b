import { networkInterfaces } from 'node:os';
import type { FastifyRequest } from 'fastify';
import type { Config } from '../config/config.ts';

type Adapters = ReturnType<typeof networkInterfaces>;

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;
const EVERY_INTERFACE = ['0.0.0.0', '::'];
/** Adapters of containers, virtual machines and tunnels, which a phone cannot reach. */
const VIRTUAL_ADAPTER = /^(docker|br-|bridge|veth|virbr|vmnet|vbox|utun|tun)/i;

/** Without PUBLIC_URL, the address that the client used is the one known to work for it. */
export function originOf(config: Config, request: FastifyRequest): string {
  return config.publicUrl ?? URL.parse(`${request.protocol}://${request.host}`)?.origin ?? 'http://localhost';
}

/** Where a browser on this machine finds the server. */
export function ownOrigin(config: Config, port: number): string {
  const host = EVERY_INTERFACE.includes(config.host) ? 'localhost' : config.host;
  return config.publicUrl ?? `http://${host.includes(':') ? `[${host}]` : host}:${port}`;
}

/** For an address that is carried to another device, where "localhost" would mean that device. */
export function originForOtherDevices(config: Config, origin: string, adapters?: Adapters): string {
  const url = new URL(origin);
  if (config.publicUrl || !EVERY_INTERFACE.includes(config.host) || !LOOPBACK.test(url.hostname)) return origin;
  url.hostname = addressOnNetwork(adapters) ?? url.hostname;
  return url.origin;
}

function addressOnNetwork(adapters = networkInterfaces()): string | undefined {
  return Object.entries(adapters)
    .filter(([name]) => !VIRTUAL_ADAPTER.test(name))
    .flatMap(([, addresses]) => addresses ?? [])
    .find(({ family, internal, address }) => family === 'IPv4' && !internal && !address.startsWith('169.254.'))
    ?.address;
}
