import { amendAccount, refreshAccount } from '../account/refresh';
import { oweRevocation, sendRevocations } from '../account/revocations';
import { call } from '../api/call';
import { confirm, toast } from '../components';
import { refreshEpisodes } from '../episodes/actions';
import { hasDraftToLose } from '../feedback/draft';
import { playback } from '../playback/playback';
import { endSession, forgetAccount, useSession } from '../session/store';
import { useArrivingLink } from '../signIn/arrivingLink';

export async function regenerateFeed(): Promise<void> {
  const body = 'The old address stops working at once. Podcast apps that use it will need the new one.';
  if (!(await confirm({ title: 'Regenerate the address?', body, confirmLabel: 'Regenerate' }))) return;
  try {
    amendAccount(await call('regenerateFeedToken', {}));
    toast('Your feed has a new address');
  } finally {
    // Also when the reply was lost: the address may have changed, and the episodes' audio addresses with it.
    void Promise.all([refreshAccount(), refreshEpisodes()]);
  }
}

/** A sign-in link that was opened while signed in must not sign the listener straight back in. */
const dropArrivingLink = () => useArrivingLink.setState({ link: null });

const SIGN_OUT_WAIT_MS = 3000;
const WHAT_GOES =
  'Downloads are removed from this device, and anything that could not be sent waits until you sign in again. Your show keeps being delivered.';
const DRAFT_GOES = 'The feedback that you began on Home will be erased.';
const NEEDS_LINK = 'To sign in again you will need a new link: run “daybrief link” on your server.';

/** Works offline too: the server is told as soon as it can be reached. */
export async function signOut(): Promise<void> {
  const { token, account } = useSession.getState();
  const body = [account?.isOwner && NEEDS_LINK, WHAT_GOES, hasDraftToLose() && DRAFT_GOES].filter(Boolean).join('\n\n');
  if (!token || !(await confirm({ title: 'Sign out?', body, confirmLabel: 'Sign out' }))) return;
  await playback()?.saveNow();
  oweRevocation(token);
  await sendRevocations(SIGN_OUT_WAIT_MS);
  dropArrivingLink();
  endSession();
}

export async function deleteAccount(): Promise<void> {
  const { account } = useSession.getState();
  const body =
    'This erases your episodes and their audio, your sources, settings, newsletters, email alias and private feed. It cannot be undone.';
  if (!account || !(await confirm({ title: 'Delete your account?', body, confirmLabel: 'Delete' }))) return;
  await call('deleteAccount', {});
  dropArrivingLink();
  forgetAccount(account.id);
  toast('Your account is deleted');
}
