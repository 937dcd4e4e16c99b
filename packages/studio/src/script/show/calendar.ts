export interface LocalTime {
  weekday: string;
  /** "March 9th" */
  date: string;
  year: string;
  hour: number;
}

const ORDINAL_ENDINGS: Record<string, string> = { one: 'st', two: 'nd', few: 'rd', other: 'th' };
const ordinals = new Intl.PluralRules('en', { type: 'ordinal' });
// Making a formatter costs more than composing a whole show.
const formatters = new Map<string, Intl.DateTimeFormat>();

export function localTime(moment: Date, timeZone: string): LocalTime {
  const formatter =
    formatters.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      weekday: 'long',
      month: 'long',
      day: 'numeric',
      year: 'numeric',
      hour: 'numeric',
      hourCycle: 'h23',
    });
  formatters.set(timeZone, formatter);
  const parts = Object.fromEntries(formatter.formatToParts(moment).map(({ type, value }) => [type, value]));
  const { weekday = '', month, day, year = '', hour } = parts;
  return { weekday, date: `${month} ${day}${ORDINAL_ENDINGS[ordinals.select(Number(day))]}`, year, hour: Number(hour) };
}

export function partOfDay({ hour }: LocalTime): 'morning' | 'afternoon' | 'evening' | 'night' {
  if (hour < 4 || hour >= 23) return 'night';
  return hour < 12 ? 'morning' : hour < 17 ? 'afternoon' : 'evening';
}
