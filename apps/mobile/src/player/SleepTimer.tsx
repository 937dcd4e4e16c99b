import { millisecondsInMinute } from 'date-fns/constants';
import { useState } from 'react';
import { Icon, Sheet, SheetRow, Text, useNow } from '../components';
import type { SleepAt } from '../playback/engine/engine.ts';
import { playback, useNowPlaying } from '../playback/playback';
import { useTheme } from '../theme';
import { RoundButton } from './buttons';

const MINUTES = [5, 10, 15, 30, 45, 60];

export function SleepTimer() {
  const { ink } = useTheme().colors;
  const sleepAt = useNowPlaying((now) => now.sleepAt);
  const [isChoosing, setChoosing] = useState(false);
  useNow();
  const leftMin = typeof sleepAt === 'number' ? Math.ceil((sleepAt - Date.now()) / millisecondsInMinute) : 0;
  const left = sleepAt === 'end' ? 'End' : leftMin > 0 && `${leftMin} min`;

  function set(chosen: SleepAt) {
    playback()?.setSleepAt(chosen);
    setChoosing(false);
  }

  return (
    <>
      <RoundButton label={`Sleep timer, ${left || 'off'}`} onPress={() => setChoosing(true)}>
        <Icon name="bedtime" size={left ? 18 : 24} ink={ink} />
        {left && (
          <Text variant="clock" weight={700} allowFontScaling={false}>
            {left}
          </Text>
        )}
      </RoundButton>
      <Sheet visible={isChoosing} title="Sleep timer" onClose={() => setChoosing(false)}>
        {left && <SheetRow label="Turn off" onPress={() => set(null)} />}
        <SheetRow label="At the end of the episode" onPress={() => set('end')} />
        {MINUTES.map((minutes) => (
          <SheetRow
            key={minutes}
            label={`In ${minutes} minutes`}
            onPress={() => set(Date.now() + minutes * millisecondsInMinute)}
          />
        ))}
      </Sheet>
    </>
  );
}
