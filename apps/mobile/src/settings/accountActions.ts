import { call } from '../api/call';
import { ignoreApiError } from '../api/error';
import { playback } from '../audio/playback';
import { confirm, toast } from '../components';
import { refreshEpisodes } from '../episodes/actions';
import { endSession, useSession } from '../session/store';
import { useArrivingLink } from '../signIn/arrivingLink';

export async function regenerateFeed(): Promise<void> {
  const body = 'The old address stops working at once. Podcast apps that use it will need the new one.';
  if (!(await confirm({ title: 'Regenerate the address?', body, confirmLabel: 'Regenerate' }))) return;
  const { feedUrl } = await call('regenerateFeedToken', {});
  useSession.setState(({ account }) => ({ account: account && { ...account, feedUrl } }));
  toast('Your feed has a new address');
  // The episodes' audio addresses change with the feed's.
  await refreshEpisodes();
}

function leave(): void {
  // A sign-in link that was opened while signed in must not sign the listener straight back in.
  useArrivingLink.setState({ link: null });
  endSession();
}

/** Works offline too: the server is told if it can be reached. */
export async function signOut(): Promise<void> {
  const body = 'Downloads and anything not yet sent are removed from this device. Your show keeps being delivered.';
  if (!(await confirm({ title: 'Sign out?', body, confirmLabel: 'Sign out' }))) return;
  await playback()?.saveNow();
  await call('signOut', {}, { quiet: true, timeoutMs: 3000 }).catch(ignoreApiError);
  leave();
}

export async function deleteAccount(): Promise<void> {
  const body =
    'This erases your episodes and their audio, your sources, settings, newsletters, email alias and private feed. It cannot be undone.';
  if (!(await confirm({ title: 'Delete your account?', body, confirmLabel: 'Delete' }))) return;
  await call('deleteAccount', {});
  leave();
  toast('Your account is deleted');
}
