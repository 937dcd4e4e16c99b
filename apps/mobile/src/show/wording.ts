import type { ComingDelivery, Outlook, ShowFormat, ShowSettings } from '@daybrief/contract';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

export const FORMAT_NAMES: Record<ShowFormat, string> = { solo: 'Solo', duo: 'Two hosts', guest: 'Guest' };

/** In the order that they are shown; `day` is the API's number. */
export const WEEK = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'].map(
  (name, index) => ({
    name,
    day: (index + 1) % 7,
  }),
);

export function describeDays(days: number[]): string {
  const chosen = WEEK.filter(({ day }) => days.includes(day));
  if (chosen.length === WEEK.length) return 'Every day';
  if (chosen.map(({ day }) => day).join('') === '12345') return 'Weekdays';
  return chosen.map(({ name }) => name.slice(0, 3)).join(', ');
}

export const describeShow = (show: ShowSettings) =>
  `${FORMAT_NAMES[show.format]} · ${show.lengthMin} min · ${describeDays(show.days)}`;

export const describeZone = (zone: string) => zone.replaceAll('_', ' ');

export const placeOf = (zone: string) => describeZone(zone.slice(zone.lastIndexOf('/') + 1));

export const nextOf = ({ deliveries }: Outlook, now: Date) => deliveries.find(({ at }) => new Date(at) > now);

export const weekdayOf = ({ localDate }: ComingDelivery) => format(parseISO(localDate), 'EEEE');

/** "Today" is the schedule's today, which may not be this device's. */
export function describeDay(delivery: ComingDelivery, { utcOffsetMin }: Outlook, now: Date): string {
  const today = new Date(now.getTime() + utcOffsetMin * 60_000).toISOString().slice(0, 10);
  const day = parseISO(delivery.localDate);
  const near = ['Today', 'Tomorrow'][differenceInCalendarDays(day, parseISO(today))];
  return near ? `${near}, ${weekdayOf(delivery)}` : format(day, 'EEEE, MMMM d');
}
