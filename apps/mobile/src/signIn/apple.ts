import type { ServerInfo, Session } from '@daybrief/contract';
import { leaveForApple } from './appleWeb';

export const offersApple = (server: ServerInfo): boolean => server.appleWeb !== null;

/** Null when there is no session yet: the listener cancelled, or the answer will arrive as a link. */
export async function askApple({ appleWeb }: ServerInfo): Promise<Session | null> {
  if (appleWeb) await leaveForApple(appleWeb);
  return null;
}
