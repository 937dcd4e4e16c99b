import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { z } from 'zod';
import { useFresh } from '../api/resource';
import { Banner } from '../components';
import { openUpgrade } from '../navigation/navigate';
import { askForExactAlarms, EXACT_ALARMS_REASON, useExactAlarmsHint } from '../notifications/exactAlarms';
import { headingOf } from '../notifications/messages.ts';
import { dismissNotices, syncDismissals, useNotices } from '../notifications/notices';
import { openNotificationSettings, useNotificationPermission } from '../notifications/permission';
import { usePlan } from '../session/store';
import { sources } from '../sources/data';
import { storedState } from '../storage/storedState';

const useNotificationsHint = storedState('account', 'notificationsHint', z.object({ dismissed: z.boolean() }), {
  dismissed: false,
});

export function HomeBanners() {
  useFocusEffect(useCallback(() => void syncDismissals(), []));
  return (
    <>
      <CodeBanner />
      <NotificationsBanner />
      <ExactAlarmsBanner />
      <NoticeBanner />
      <NoSourcesBanner />
    </>
  );
}

/** One banner stands for every code that is waiting. */
function CodeBanner() {
  const codes = useNotices((state) => state.notices).filter(({ kind }) => kind === 'code_received');
  const newest = codes.at(-1);
  if (!newest) return null;
  const dismiss = () => dismissNotices(codes.map(({ id }) => id));
  function view() {
    dismiss();
    router.navigate('/sources?tab=newsletters');
  }
  return (
    <Banner
      icon="mark-email-unread"
      message={headingOf(newest)}
      action={{ label: 'View', onPress: view }}
      onClose={dismiss}
    />
  );
}

function NotificationsBanner() {
  const denied = useNotificationPermission((state) => state.status === 'denied');
  const dismissed = useNotificationsHint((state) => state.dismissed);
  if (!denied || dismissed) return null;
  return (
    <Banner
      icon="notifications-off"
      message="Notifications are off. Your episodes are still delivered on time."
      action={openNotificationSettings && { label: 'Turn on', onPress: openNotificationSettings }}
      onClose={() => useNotificationsHint.setState({ dismissed: true })}
    />
  );
}

function ExactAlarmsBanner() {
  const granted = useNotificationPermission((state) => state.status === 'granted');
  const answered = useExactAlarmsHint((state) => state.answered);
  if (!askForExactAlarms || !granted || answered) return null;
  return (
    <Banner
      icon="alarm"
      message={EXACT_ALARMS_REASON}
      action={{ label: 'Allow', onPress: askForExactAlarms }}
      onClose={() => useExactAlarmsHint.setState({ answered: true })}
    />
  );
}

/** One at a time, so that a pile of them cannot push Home off the screen. */
function NoticeBanner() {
  const isFree = usePlan() === 'free';
  const notice = useNotices((state) =>
    state.notices.find(({ kind }) => (kind === 'plan_lapsed' && isFree) || kind === 'item_dropped'),
  );
  if (!notice) return null;
  const action = notice.kind === 'plan_lapsed' ? { label: 'Renew', onPress: () => openUpgrade() } : undefined;
  return (
    <Banner icon="info-outline" message={notice.message} action={action} onClose={() => dismissNotices([notice.id])} />
  );
}

function NoSourcesBanner() {
  const { data } = useFresh(sources);
  if (!data || data.some(({ enabled }) => enabled)) return null;
  const action = { label: 'Browse', onPress: () => router.navigate('/sources?tab=catalog') };
  return <Banner icon="rss-feed" message="Your show has no sources switched on." action={action} />;
}
