import type { Telling } from '../types.ts';
import { localTime } from './calendar.ts';
import { keyOf, outletOf, type ShowContext } from './context.ts';
import { BRIEF_UPDATE, LINKS, NEXT_TOPIC, type Occasion, OLDER, ROUND_UP } from './link-phrases.ts';

/** Older than this, a weekday would be taken for the latest one of that name. */
const WEEKDAY_MS = 6 * 86_400_000;

/** What leads into a story. Where these words do not name the outlet, the story's first line must. */
export interface Link {
  lines: string[];
  namesOutlet: boolean;
}

export function linkInto(context: ShowContext, index: number): Link {
  const { tellings, phrases, kind, timeZone } = context;
  const [previous, telling, next] = [tellings[index - 1], tellings[index] as Telling, tellings[index + 1]];
  const { publishedAt } = telling.item;
  const blanks = { outlet: outletOf(telling), weekday: publishedAt ? localTime(publishedAt, timeZone).weekday : '' };
  const say = (choices: string[]) => phrases.pick(choices, keyOf(telling), blanks) ?? [];
  if (previous?.item.id === telling.item.id) return { lines: [say(NEXT_TOPIC)].flat(), namesOutlet: true };
  if (previous && isBrief(telling) && kind !== 'quiet') {
    const opensRoundUp = !isBrief(previous) && next && tellings.slice(index).every(isBrief);
    return {
      lines: [opensRoundUp ? say(ROUND_UP) : [], telling.isUpdate ? say(BRIEF_UPDATE) : []].flat(),
      namesOutlet: false,
    };
  }
  const link = occasionsOf(context, index)
    .values()
    .flatMap((occasion) => [say(LINKS[occasion])].flat())
    .take(1)
    .toArray();
  const warning = kind !== 'quiet' && isOld(context, telling) ? say(OLDER) : [];
  return { lines: [link, warning].flat(), namesOutlet: link.length > 0 };
}

const isBrief = ({ outline }: Telling) => outline.kind === 'brief';

function isOld({ airsAt }: ShowContext, { item }: Telling): boolean {
  return item.publishedAt !== null && airsAt.getTime() - item.publishedAt.getTime() > WEEKDAY_MS;
}

/** The kinds of link that are true here, the most telling first. */
function occasionsOf(context: ShowContext, index: number): Occasion[] {
  const { tellings, kind } = context;
  const [previous, telling] = [tellings[index - 1], tellings[index] as Telling];
  const { item, outline, isUpdate } = telling;
  if (item.kind === 'shared') return [previous ? 'shared' : 'firstShared'];
  if (item.kind === 'mail') return [previous ? 'mail' : 'firstMail'];
  if (kind === 'quiet')
    return item.publishedAt && !isOld(context, telling) ? ['recap', 'undatedRecap'] : ['undatedRecap'];
  const options: [boolean, Occasion][] = [
    [outline.kind === 'factCheck', 'factCheck'],
    [outline.kind === 'view', previous ? 'view' : 'firstView'],
    [isUpdate, 'update'],
    [!previous, 'first'],
    [index === tellings.length - 1 && index > 1 && outline.mood !== 'grave', 'last'],
    [previous !== undefined && outletOf(previous) === outletOf(telling), 'sameOutlet'],
    [true, 'next'],
  ];
  return options.flatMap(([fits, occasion]) => (fits ? [occasion] : []));
}
