import { Button, Loaded, Screen, Scroll } from '../components';
import { isValid } from './draft';
import { FormatCard } from './FormatCard';
import { LengthCard } from './LengthCard';
import { ScheduleCard } from './ScheduleCard';
import { useShowForm } from './useShowForm';
import { VoicesCard } from './VoicesCard';

export function ShowSettingsScreen() {
  const { saved, show, onChange, save } = useShowForm();
  return (
    <Screen
      title="Show Settings"
      leading="back"
      footer={<Button label="Save" disabled={!show || !isValid(show)} onPress={save} />}
    >
      <Loaded from={saved}>
        {() =>
          show && (
            <Scroll>
              <FormatCard show={show} onChange={onChange} />
              <VoicesCard show={show} onChange={onChange} />
              <LengthCard show={show} onChange={onChange} />
              <ScheduleCard show={show} onChange={onChange} />
            </Scroll>
          )
        }
      </Loaded>
    </Screen>
  );
}
