import { useRef } from 'react';

const DOUBLE_TAP_MS = 700;

/** For a control that adds and then removes in the same place: the second half of a double tap does nothing. */
export function useSingleTap(): <Result>(action: () => Result) => Result | undefined {
  const lastTapMs = useRef(Number.NEGATIVE_INFINITY);
  return (action) => {
    if (performance.now() - lastTapMs.current < DOUBLE_TAP_MS) return undefined;
    lastTapMs.current = performance.now();
    return action();
  };
}
