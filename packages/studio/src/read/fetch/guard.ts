import { isIP } from 'node:net';
import { RequestFilteringHttpAgent, RequestFilteringHttpsAgent } from 'request-filtering-agent';

interface Agents {
  http: RequestFilteringHttpAgent;
  https: RequestFilteringHttpsAgent;
}

/**
 * Chooses the agents for one request. They check the address as the socket connects, so a name
 * cannot resolve one way for the check and another way for the request.
 */
export function createGuard(allow: string[]): (url: URL) => Agents {
  const origins = new Set<string>();
  const hosts = new Set<string>();
  const ranges: string[] = [];
  for (const entry of allow.map((text) => text.trim().toLowerCase())) {
    if (/^https?:\/\//.test(entry)) origins.add(new URL(entry).origin);
    else if (isIP(entry.replace(/\/\d+$/, ''))) ranges.push(entry);
    else hosts.add(entry);
  }

  const guarded = createAgents({ allowIPAddressList: ranges });
  const trusting = createAgents({ allowPrivateIPAddress: true, allowMetaIPAddress: true });
  return (url) => (origins.has(url.origin) || hosts.has(url.hostname) || hosts.has(url.host) ? trusting : guarded);
}

function createAgents(filter: ConstructorParameters<typeof RequestFilteringHttpAgent>[0]): Agents {
  return { http: new RequestFilteringHttpAgent(filter), https: new RequestFilteringHttpsAgent(filter) };
}
