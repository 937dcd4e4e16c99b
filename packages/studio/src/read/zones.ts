import { Temporal } from 'temporal-polyfill';

/** Zones that feeds name and `Date` does not know. Ambiguous names take their commonest use in news feeds. */
const OFFSETS: Record<string, string> = {
  WET: '+0000',
  BST: '+0100',
  WEST: '+0100',
  WAT: '+0100',
  CET: '+0100',
  MEZ: '+0100',
  CEST: '+0200',
  MESZ: '+0200',
  EET: '+0200',
  SAST: '+0200',
  EEST: '+0300',
  MSK: '+0300',
  EAT: '+0300',
  PKT: '+0500',
  IST: '+0530',
  AWST: '+0800',
  HKT: '+0800',
  SGT: '+0800',
  JST: '+0900',
  KST: '+0900',
  ACST: '+0930',
  AEST: '+1000',
  ACDT: '+1030',
  AEDT: '+1100',
  NZST: '+1200',
  NZDT: '+1300',
  ADT: '-0300',
  BRT: '-0300',
  AST: '-0400',
  AKDT: '-0800',
  AKST: '-0900',
  HST: '-1000',
  NST: '-0330',
  NDT: '-0230',
  ART: '-0300',
  COT: '-0500',
  CAT: '+0200',
  IDT: '+0300',
  TRT: '+0300',
  GST: '+0400',
  NPT: '+0545',
  ICT: '+0700',
  WIB: '+0700',
  MYT: '+0800',
  PHT: '+0800',
};

const AMERICAN: Record<string, string> = {
  ET: 'America/New_York',
  CT: 'America/Chicago',
  MT: 'America/Denver',
  PT: 'America/Los_Angeles',
};

const PLACE = /\b[A-Z][a-z]+\/[A-Z][\w/+-]+/;
const LONG_NAME = /\b(?:[A-Z][a-z]+ ){1,4}Time\b/;
const WINTER_AND_SUMMER = [Date.UTC(2026, 0, 15), Date.UTC(2026, 6, 15)];

let offsetsByName: Map<string, string> | undefined;

/** "Pacific Standard Time" and its like, as the runtime's own zone data spells them. */
function offsetNamed(name: string): string | undefined {
  offsetsByName ??= new Map(
    Intl.supportedValuesOf('timeZone').flatMap((timeZone) => {
      const format = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'long' });
      return WINTER_AND_SUMMER.map((moment): [string, string] => [
        format.formatToParts(moment).at(-1)?.value ?? '',
        Temporal.Instant.fromEpochMilliseconds(moment).toZonedDateTimeISO(timeZone).offset,
      ]);
    }),
  );
  return offsetsByName.get(name);
}

/** The zone that a date gives in words, as in "America/Los_Angeles" or "Eastern Time", and the date without it. */
export function takeZoneName(written: string): { name: string | undefined; rest: string } {
  const name = (PLACE.exec(written) ?? LONG_NAME.exec(written))?.[0];
  return { name, rest: name ? written.replace(name, ' ') : written };
}

/** The instant at which clocks in a zone show what `asUtc` shows in UTC. A zone that is not known is taken as UTC. */
export function inZone(asUtc: Date, name: string): Date {
  const short = name.replace(/^([ECMP])(?:astern|entral|ountain|acific) Time$/, '$1T');
  const zone = AMERICAN[short] ?? OFFSETS[short] ?? (LONG_NAME.test(name) ? offsetNamed(name) : name);
  try {
    const clock = Temporal.PlainDateTime.from(asUtc.toISOString().slice(0, -1));
    return new Date(clock.toZonedDateTime(zone ?? 'UTC').epochMilliseconds);
  } catch {
    return asUtc;
  }
}
