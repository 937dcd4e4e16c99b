import { WEEKDAYS } from './lexicon.ts';

const OFFSETS = new Map(Object.entries({ yesterday: -1, 'last night': -1, today: 0, tonight: 0, tomorrow: 1 }));
const RELATIVE_DAY = /\b(?:yesterday|today|tomorrow|(last night|tonight)|this (morning|afternoon|evening))\b/gi;

/** The text with "yesterday" and its kin as the weekdays that they meant when it was published. */
export function withWeekdays(text: string, publishedAt: Date): string {
  return text.replace(RELATIVE_DAY, (written, night?: string, part?: string) => {
    const day = WEEKDAYS[(publishedAt.getUTCDay() + (OFFSETS.get(written.toLowerCase()) ?? 0) + 7) % 7] ?? written;
    return `${day.charAt(0).toUpperCase()}${day.slice(1)}${night ? ' night' : part ? ` ${part}` : ''}`;
  });
}
