import { useEffect, useState } from 'react';
import { onForeground } from '../navigation/foreground';

const TICK_MS = 30_000;

/** The time, fresh enough for "Tomorrow" and "5 minutes ago". */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const tick = () => setNow(new Date());
    const timer = setInterval(tick, TICK_MS);
    const stop = onForeground(tick);
    return () => {
      clearInterval(timer);
      stop();
    };
  }, []);
  return now;
}
