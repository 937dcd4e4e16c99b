import { refreshAccount } from '../account/refresh';
import { sendRevocations } from '../account/revocations';
import { refreshEpisodes } from '../episodes/actions';
import { refreshConnectivity } from '../network/connectivity';
import { ignoreApiError } from '../network/error';
import { syncDismissals } from '../notifications/notices';
import { checkPermission } from '../notifications/permission';
import { push } from '../notifications/push';
import { receiveNotices } from '../notifications/receive';
import { plannedReminders, setReminders } from '../notifications/reminders';
import { playback } from '../playback/playback';
import { useSession } from '../session/store';
import { flushShareQueue } from '../share/queue';
import { outlook } from '../show/data';
import { sendUndo } from '../show/save';
import { followTravel } from '../show/travel';
import { updateDownloads } from './automaticDownloads';
import { requestWakeIn } from './backgroundWake';
import { minutesUntilWake } from './wakeTime.ts';

/** Sets the reminders, and asks for a wake that can download the next episode before its reminder. */
export async function prepareForDeliveries(options?: { afresh: boolean }): Promise<void> {
  await setReminders(options);
  await requestWakeIn(minutesUntilWake(plannedReminders(), Date.now()));
}

async function updateSchedule(): Promise<void> {
  await sendUndo();
  await followTravel().catch(ignoreApiError);
  await Promise.all([refreshAccount(), outlook.refresh({ quiet: true })]);
}

async function updateListener(): Promise<void> {
  await Promise.all([checkPermission(), refreshConnectivity()]);
  const listed = Promise.all([playback()?.flush(), refreshEpisodes()]);
  await Promise.all([
    listed.then(() => updateDownloads()),
    // Not after the download, which the system may cut short.
    Promise.all([listed, updateSchedule(), receiveNotices()]).then(() => prepareForDeliveries({ afresh: true })),
    syncDismissals(),
    flushShareQueue(),
    push.register().catch(ignoreApiError),
  ]);
}

/** Brings this device and the server up to date: at launch, in the foreground, back online and on a background wake. */
export async function catchUp(): Promise<void> {
  await Promise.all([sendRevocations(), useSession.getState().account?.onboarded && updateListener()]);
}
