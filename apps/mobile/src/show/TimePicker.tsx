import { Row } from '../components';
import { Wheel } from './Wheel';

const twoDigits = (count: number) => Array.from({ length: count }, (_, number) => String(number).padStart(2, '0'));
const HOURS = twoDigits(24);
const MINUTES = twoDigits(60);

/** `time` is HH:mm. */
export function TimePicker({ time, onChange }: { time: string; onChange: (time: string) => void }) {
  const [hour, minute] = [time.slice(0, 2), time.slice(3)];
  return (
    <Row>
      <Wheel label="Hour" options={HOURS} value={hour} onChange={(picked) => onChange(`${picked}:${minute}`)} />
      <Wheel label="Minute" options={MINUTES} value={minute} onChange={(picked) => onChange(`${hour}:${picked}`)} />
    </Row>
  );
}
