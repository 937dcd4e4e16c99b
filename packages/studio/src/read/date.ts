import { inZone, takeZoneName } from './zones.ts';

/** Month names by their first letters, in English, French, German, Spanish, Portuguese, Italian and Dutch. */
const MONTHS = [
  /^(?:jan|ene|gen)/,
  /^f[eé][bv]/,
  /^(?:m[aä]r|mrz|mrt|maa)/,
  /^a[pbv]r/,
  /^(?:ma[yig]|mei)/,
  /^(?:jun|juin|giu)/,
  /^(?:jul|juil|lug)/,
  /^(?:aug|ago|ao[uû])/,
  /^se[pt]/,
  /^o[cktu]t/,
  /^nov/,
  /^d[eéi][cz]/,
];

const TIME =
  /T?(?<![\d+])(?<clock>\d{1,2}:\d\d(?::\d\d(?:\.\d+)?)?) ?(?<half>[ap]\.?m\b\.?)? ?\(?(?<zone>(?:GMT|UTC)? ?[+-]\d\d?(?::?\d\d)?\b|[A-Z]{1,4}\b)?/i;

/** A date as feeds write it. One without a zone is taken as UTC, so that it reads the same on every server. */
export function parseDate(written: string | undefined): Date | null {
  if (!written || written.length > 100) return null;
  const { name, rest } = takeZoneName(written);
  const time = TIME.exec(rest);
  const day = calendarDay(rest.replace(TIME, ' ').toLowerCase());
  if (!day) return null;

  const { clock = '00:00', half = '', zone = name ?? 'Z' } = time?.groups ?? {};
  const isOffset = !name?.startsWith(zone) && /\d|^(?:[ECMP][SD]T|GMT|UTC?|Z)$/i.test(zone);
  const date = new Date(`${day} ${clock} ${half.replaceAll('.', '')} ${isOffset ? zone : 'UTC'}`);
  // Year 1 and the start of 1970 are what publishing systems print for "no date".
  if (!(date.getUTCFullYear() > 1970)) return null;
  return isOffset ? date : inZone(date, name ?? zone.toUpperCase());
}

/** The day as year/month/day. A day such as 05/03/2019 could be either of two, and gives null. */
function calendarDay(text: string): string | null {
  const yearFirst = /\b([12]\d{3})[-/.](\d\d?)[-/.](\d\d?)\b/.exec(text);
  if (yearFirst) return yearFirst.slice(1).join('/');

  const yearLast = /\b(\d\d?)([-/.])(\d\d?)\2(\d{4})\b/.exec(text);
  if (yearLast) {
    const [, first, separator, second, year] = yearLast;
    if (separator === '.' || Number(first) > 12 || first === second) return `${year}/${second}/${first}`;
    return Number(second) > 12 ? `${year}/${first}/${second}` : null;
  }

  // The weekday comes first and may look like a month ("mar" is Tuesday), so the last match counts.
  const months = (text.match(/\p{L}{3,}/gu) ?? []).map((word) => MONTHS.findIndex((name) => name.test(word)) + 1);
  const month = months.findLast((number) => number > 0);
  const [first, second] = text.match(/\d+/g) ?? [];
  if (!month || !first || !second) return null;
  const [day, year] = first.length === 4 ? [second, first] : [first, second];
  return `${month}/${day}/${year}`;
}
