import { format, isThisYear, parseISO } from 'date-fns';

export function shortDate(date: string): string {
  const day = parseISO(date);
  return format(day, isThisYear(day) ? 'EEE, MMM d' : 'MMM d, yyyy');
}

export const longDate = (date: string) => format(parseISO(date), 'EEEE, MMMM d');

export const minutes = (seconds: number) => `${Math.max(1, Math.round(seconds / 60))} min`;

/** As in 2:10. */
export function clockTime(seconds: number): string {
  const whole = Math.max(0, Math.floor(seconds));
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}
