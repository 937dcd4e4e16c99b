import type { ShowFormat, ShowSettings } from '@daybrief/contract';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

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

export const describeTime = (at: Date) => format(at, 'HH:mm');

export function describeDay(at: Date, now: Date): string {
  const near = ['Today', 'Tomorrow'][differenceInCalendarDays(at, now)];
  return near ? `${near}, ${format(at, 'EEEE')}` : format(at, 'EEEE, MMMM d');
}
