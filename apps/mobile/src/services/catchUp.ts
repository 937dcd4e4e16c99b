import { z } from 'zod';
import { call } from '../api/call';
import { ignoreApiError } from '../api/error';
import { playback } from '../audio/playback';
import { tendDownloads } from '../downloads/automatic';
import { refreshEpisodes } from '../episodes/actions';
import { checkPermission } from '../notifications/permission';
import { push } from '../notifications/push';
import { receiveNotices } from '../notifications/receive';
import { planDeliveries } from '../notifications/reminders';
import { refreshAccount } from '../session/account';
import { useSession } from '../session/store';
import { deviceZone } from '../session/zone';
import { slot } from '../storage/slot';

const reportedZone = slot('account', 'reportedZone', z.string());

/** Only a device that has moved tells the server, so one left at home cannot undo a travelling phone's zone. */
async function reportZone(): Promise<void> {
  const timezone = deviceZone();
  if (timezone === reportedZone.get()) return;
  if (timezone !== useSession.getState().account?.timezone) {
    await call('updateAccount', { body: { timezone } }, { quiet: true });
  }
  reportedZone.set(timezone);
}

async function updateSchedule(): Promise<void> {
  await reportZone().catch(ignoreApiError);
  await refreshAccount();
  await planDeliveries();
}

async function updateLibrary(): Promise<void> {
  await Promise.all([playback()?.flush(), refreshEpisodes()]);
  await tendDownloads();
}

/** Brings this device and the server up to date: at launch, in the foreground, back online and on a background wake. */
export async function catchUp(): Promise<void> {
  if (!useSession.getState().account?.onboarded) return;
  await checkPermission();
  await Promise.all([updateLibrary(), updateSchedule(), receiveNotices(), push.register().catch(ignoreApiError)]);
}
