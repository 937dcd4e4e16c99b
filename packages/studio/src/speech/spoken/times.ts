import { rewrite, stopIfLast } from './context.ts';
import { anyOf, END, letters, pair, pattern, quantity, START, table } from './words.ts';

const ZONES = table(`ET, EST, EDT = Eastern; CT, CST, CDT = Central; MT, MST, MDT = Mountain; PT, PST, PDT = Pacific
  GMT = G.M.T; UTC, Z = U.T.C; BST = B.S.T; CET, CEST = Central European time; IST = I.S.T; JST = Japan time`);

const HALF_DAY = String.raw`[aApP](?:\.[mM]\b\.?|[mM]${END})`;
const ZONE = `(?: ?(?<zone>${anyOf(ZONES.keys())})${END})`;
const CLOCK = String.raw`\d\d?(?:[:.][0-5]\d)?`;

const SPAN = pattern(String.raw`(?<=${START}${CLOCK}(?: ?${HALF_DAY})?) ?[-–] ?(?=${CLOCK} ?${HALF_DAY}|\d\d?:\d\d)`);
const TWELVE_HOUR = pattern(
  String.raw`${START}(?<hour>1[0-2]|0?\d)(?:[:.](?<minute>[0-5]\d))?(?::\d\d)? ?(?<half>${HALF_DAY})${ZONE}?`,
);
const ZONED = pattern(String.raw`${START}(?<hour>[01]\d|2[0-3])[:.]?(?<minute>[0-5]\d)(?::\d\d(?:\.\d+)?)?${ZONE}`);
const DURATION = pattern(String.raw`${START}(?<hours>\d\d?):(?<minutes>[0-5]\d):(?<seconds>[0-5]\d(?:\.\d+)?)${END}`);
const BARE = pattern(String.raw`${START}(?<hour>2[0-4]|[01]?\d):(?<minute>[0-5]\d)(?<decimals>\.\d+)?(?!\d)${ZONE}?`);

const plain = (figures: string) => quantity(String(Number(figures)));
const counted = (figures: string, unit: string) => `${plain(figures)} ${unit}${Number(figures) === 1 ? '' : 's'}`;
const withZone = (time: string, zone?: string) => (zone ? `${time} ${ZONES.get(zone)}` : time);

function sayClock(hour: string, minute: string): string {
  if (minute !== '00') return `${plain(hour)} ${pair(Number(minute))}`;
  if (Number(hour) % 24 === 0) return 'midnight';
  return `${plain(hour)} ${Number(hour) > 12 ? 'hundred' : "o'clock"}`;
}

export function sayTimes(text: string): string {
  let said = text.replace(SPAN, ' to ');
  said = rewrite(said, TWELVE_HOUR, ({ hour = '', minute = '00', half = '', zone }, around, written) => {
    const time = minute === '00' ? plain(hour) : sayClock(hour, minute);
    return withZone(`${time} ${letters(half.replaceAll('.', ''))}`, zone) + stopIfLast(written, around);
  });
  said = rewrite(said, ZONED, ({ hour = '', minute = '', zone }) => withZone(sayClock(hour, minute), zone));
  said = rewrite(said, DURATION, ({ hours = '', minutes = '', seconds = '' }) => {
    return `${counted(hours, 'hour')}, ${counted(minutes, 'minute')} and ${counted(seconds, 'second')}`;
  });
  return rewrite(said, BARE, ({ hour = '', minute = '', decimals, zone }) => {
    if (decimals) return `${counted(hour, 'minute')} ${counted(minute + decimals, 'second')}`;
    return withZone(sayClock(hour, minute), zone);
  });
}
