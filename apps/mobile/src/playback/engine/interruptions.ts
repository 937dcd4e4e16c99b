import type { Clock } from './types.ts';

/** The system's own pause and its word of the interruption come separately, in either order. */
const SAME_EVENT_WITHIN_MS = 2000;

/** Decides whether the end of a call resumes playing: only if the call is what stopped it. */
export function createInterruptions(clock: Clock) {
  let systemPausedAtMs = Number.NEGATIVE_INFINITY;
  let owesResume = false;

  return {
    systemPaused() {
      systemPausedAtMs = clock.steadyMs();
    },
    listenerActed() {
      systemPausedAtMs = Number.NEGATIVE_INFINITY;
      owesResume = false;
    },
    began(wasPlaying: boolean) {
      owesResume ||= wasPlaying || clock.steadyMs() - systemPausedAtMs < SAME_EVENT_WITHIN_MS;
    },
    /** Says whether to resume. */
    ended(mayResume: boolean): boolean {
      const shouldResume = owesResume && mayResume;
      owesResume = false;
      return shouldResume;
    },
  };
}
