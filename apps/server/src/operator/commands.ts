import { ownerLinks } from '../accounts/owner-link.ts';
import type { Context } from '../context.ts';
import { latestFeedback } from '../feedback/queries.ts';
import { lateness } from './lateness.ts';

/** What the `daybrief` command can ask of a running server. Each takes and returns plain JSON. */
export function operatorCommands(context: Context, origin: string) {
  return {
    link: () => ownerLinks(context, origin),
    deliveries: (hours: number) => lateness(context.db, context.clock.now(), hours),
    feedback: (count: number) => latestFeedback(context.db, count),
  };
}

export type OperatorCommands = ReturnType<typeof operatorCommands>;
