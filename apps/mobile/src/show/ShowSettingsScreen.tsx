import type { ShowSettings } from '@daybrief/contract';
import { useState } from 'react';
import { useFresh } from '../api/resource';
import { Button, Loaded, Screen, Scroll, toast } from '../components';
import { useLeaveGuard } from '../navigation/useLeaveGuard';
import { saveShow, showSettings } from './data';
import { FIRST_SHOW, isValid } from './draft';
import { FormatCard } from './FormatCard';
import { LengthCard } from './LengthCard';
import { ScheduleCard } from './ScheduleCard';
import { VoicesCard } from './VoicesCard';

export function ShowSettingsScreen() {
  const saved = useFresh(showSettings);
  // The form follows the server until the first edit, and then keeps what the listener chose.
  const [edited, setEdited] = useState<ShowSettings | null>(null);
  const show = edited ?? saved.data ?? FIRST_SHOW;
  const leave = useLeaveGuard(edited !== null && JSON.stringify(edited) !== JSON.stringify(saved.data));

  async function save() {
    await saveShow(show);
    toast('Show settings saved');
    leave();
  }

  const card = { show, onChange: setEdited };
  return (
    <Screen
      title="Show Settings"
      leading="back"
      footer={<Button label="Save" disabled={saved.data === undefined || !isValid(show)} onPress={save} />}
    >
      <Loaded from={saved}>
        {() => (
          <Scroll>
            <FormatCard {...card} />
            <VoicesCard {...card} />
            <LengthCard {...card} />
            <ScheduleCard {...card} />
          </Scroll>
        )}
      </Loaded>
    </Screen>
  );
}
