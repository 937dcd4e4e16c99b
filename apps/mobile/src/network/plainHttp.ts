/** Loopback, private, link-local, and the shared range that VPNs such as Tailscale use. */
const LOCAL_IPV4 = /^(127|10|192\.168|169\.254|172\.(1[6-9]|2\d|3[01])|100\.(6[4-9]|[7-9]\d|1[01]\d|12[0-7]))(\.\d+)+$/;
const LOCAL_IPV6 = /^\[(::1\]|f[cd][\da-f]{2}:|fe[89ab][\da-f]:)/;
const LOCAL_NAME = /^[a-z][\w-]*$|\.(local|lan|internal|home\.arpa)$/;

/**
 * Plain HTTP shows the session to anyone on the way, so it is for a home network only. Android can allow it by
 * host name but not by address range, so the build allows it everywhere and this rule decides.
 */
export function isSafeOnPhone(server: string): boolean {
  const { protocol, hostname } = new URL(server);
  return protocol === 'https:' || [LOCAL_IPV4, LOCAL_IPV6, LOCAL_NAME].some((local) => local.test(hostname));
}
