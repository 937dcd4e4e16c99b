import type { Outlook, ShowDraft } from '@daybrief/contract';
import { useEffect, useState } from 'react';
import { call } from '../api/call';
import { IconTile, MediaRow, Text, useNow } from '../components';
import { useOnline } from '../network/connectivity';
import { ignoreApiError } from '../network/error';
import { describeDay, nextOf, weekdayOf } from './wording';

/** Undefined while the server is asked, and null if it did not say. It is asked again as time passes. */
function usePreview({ days, deliveryTime }: ShowDraft, timezone: string, now: Date): Outlook | null | undefined {
  const online = useOnline();
  const wish = JSON.stringify({ days, deliveryTime, timezone });
  const [answer, setAnswer] = useState<{ wish: string; outlook: Outlook | null }>();
  // biome-ignore lint/correctness/useExhaustiveDependencies: the answer also depends on the time and the network
  useEffect(() => {
    const control = new AbortController();
    void call('previewOutlook', { body: JSON.parse(wish) }, { quiet: true, signal: control.signal })
      .catch(ignoreApiError)
      .then((outlook) => control.signal.aborted || setAnswer({ wish, outlook: outlook ?? null }));
    return () => control.abort();
  }, [wish, online, now]);
  return answer?.wish === wish ? answer.outlook : undefined;
}

function headline(outlook: Outlook | null | undefined, now: Date): string {
  if (outlook === undefined) return 'Checking…';
  if (outlook === null) return "Can't check right now";
  const next = nextOf(outlook, now);
  return next ? `${describeDay(next, outlook, now)} at ${next.localTime}` : 'No day chosen';
}

/** What the server would deliver next if the form were saved. */
export function NextDeliveryPreview({ show, zone }: { show: ShowDraft; zone: string }) {
  const now = useNow();
  const outlook = usePreview(show, zone, now);
  return (
    <>
      <MediaRow inset leading={<IconTile name="schedule" />} title={headline(outlook, now)} detail="Next delivery" />
      {outlook?.skipped && (
        <Text variant="supporting" color="inkSoft">
          You get one scheduled episode a day. {weekdayOf(outlook.skipped)} already has one, so nothing more comes that
          day at {outlook.skipped.localTime}.
        </Text>
      )}
    </>
  );
}
