import { useEffect } from 'react';
import { useCached } from '../api/resource';
import { Button, Row } from '../components';
import { deviceZone } from '../session/zone';
import { timeZones } from './data';
import { Wheel } from './Wheel';
import { describeZone, placeOf } from './wording';

export function ZonePicker({ zone, onChange }: { zone: string; onChange: (zone: string) => void }) {
  useEffect(() => void timeZones.refresh({ quiet: true }), []);
  const here = deviceZone();
  // The server lists one name for each zone, which may not be the one that a device uses.
  const options = [...new Set([...(useCached(timeZones) ?? []), zone, here])].sort();
  return (
    <>
      <Row>
        <Wheel label="Time zone" options={options} value={zone} describe={describeZone} onChange={onChange} />
      </Row>
      {zone !== here && (
        <Button
          kind="secondary"
          icon="my-location"
          label={`Use ${placeOf(here)} time`}
          onPress={() => onChange(here)}
        />
      )}
    </>
  );
}
