import { z } from 'zod';
import { clockTime, instant } from './fields.ts';

export const deliverySchema = z.object({
  at: instant,
  /** What the calendar and the clock say at that instant, in the schedule's zone. */
  localDate: z.iso.date(),
  localTime: clockTime,
});
export type ComingDelivery = z.infer<typeof deliverySchema>;

/** The server's word on what will come. The app works none of it out. */
export const outlookSchema = z.object({
  timezone: z.string(),
  /** How far that zone is ahead of UTC now, so that a device can tell its today without zone data. */
  utcOffsetMin: z.number(),
  deliveries: z.array(deliverySchema),
  /** The time that the schedule names next, if it is left out because its day already has an episode. */
  skipped: deliverySchema.nullable(),
});
export type Outlook = z.infer<typeof outlookSchema>;
