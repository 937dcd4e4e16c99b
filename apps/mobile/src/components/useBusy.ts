import { useRef, useState } from 'react';
import { ignoreApiError } from '../network/error';

/** Runs one action at a time. A failed call has already told the listener, so it ends here. */
export function useBusy(): [busy: boolean, run: (action: () => unknown) => void] {
  const [busy, setBusy] = useState(false);
  const running = useRef(false);

  function run(action: () => unknown): void {
    if (running.current) return;
    const result = action();
    if (!(result instanceof Promise)) return;
    running.current = true;
    setBusy(true);
    result.catch(ignoreApiError).finally(() => {
      running.current = false;
      setBusy(false);
    });
  }

  return [busy, run];
}
