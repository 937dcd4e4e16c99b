import { type CallOptions, call } from '../api/call';
import { ignoreApiError } from '../api/error';
import { useSession } from './store';

/** Never rejects: the stored account stands when the server cannot be reached. */
export async function refreshAccount(options: CallOptions = { quiet: true }): Promise<void> {
  await call('getAccount', {}, options).then((account) => useSession.setState({ account }), ignoreApiError);
}
