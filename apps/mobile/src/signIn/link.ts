/** What a sign-in address carries: the owner's link, or the way back from Apple's web flow. */
export interface SignInLink {
  server: string | null;
  code: string | null;
  /** Set only on the way back from Apple. */
  state: string | null;
  error: string | null;
}

/** Reads `https://host/app/sign-in#code=…` and `daybrief://sign-in?server=…&code=…`, also inside pasted text. */
export function readSignInLink(text: string): SignInLink | null {
  const match = /(?:daybrief:\/\/\/?|(https?:\/\/[^\s?#]+)\/app\/)sign-in\/?[?#]([^\s"'<>]+)/i.exec(text);
  if (!match) return null;
  const params = new URLSearchParams(match[2]?.replace('#', '&'));
  const link = {
    server: webOrigin(match[1] ?? params.get('server')),
    code: params.get('code'),
    state: params.get('state'),
    error: params.get('error'),
  };
  const namesServer = !match[1] && link.server !== null;
  return link.code || link.state || link.error || namesServer ? link : null;
}

/** Only the origin is kept, so that the listener is asked about the host that will really be used. */
function webOrigin(address: string | null): string | null {
  try {
    const { protocol, origin } = new URL(address ?? '');
    return /^https?:$/.test(protocol) ? origin : null;
  } catch {
    return null;
  }
}
