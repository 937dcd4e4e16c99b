import type { VoiceId } from '@daybrief/contract';
import { PUBLIC_SCOPE } from '../../types.ts';
import type { Telling } from '../types.ts';
import { capitalise } from '../wording.ts';
import { localTime } from './calendar.ts';
import { BARE_LINKS, HANDOVERS, LINKS, type Occasion, SPARE_LINKS, TURNS } from './link-phrases.ts';
import { isSombre, keyOf, nameOf, openingItem, outletOf, remark, type Speech, type Stage } from './stage.ts';

const DAY_MS = 86_400_000;
/** Older than this, a weekday would be taken for the latest one of that name. */
const WEEKDAY_MS = 6 * DAY_MS;

/**
 * What `voice` says to lead into a story that `lead` starts. It names the outlet unless the story's first line does,
 * and then the sting is link enough where there is nothing to say.
 */
export function linkInto(stage: Stage, index: number, voice: VoiceId, lead: VoiceId): Speech[] {
  const telling = stage.tellings[index] as Telling;
  const outlet = outletOf(telling);
  const { publishedAt } = openingItem(telling);
  const blanks = {
    outlet,
    Outlet: capitalise(outlet),
    subject: telling.script.subject ?? '',
    name: nameOf(lead),
    weekday: publishedAt ? localTime(publishedAt, stage.timeZone).weekday : '',
  };
  const occasions = occasionsOf(stage, index);
  const choices = telling.script.facts[0]?.namesOutlet
    ? [...occasions.map((occasion) => BARE_LINKS[occasion] ?? []), ...(voice === lead ? [] : [HANDOVERS, TURNS])]
    : [...occasions.map((occasion) => LINKS[occasion]), ...spareLinks(occasions)];
  for (const phrases of choices) {
    const text = stage.phrases.pick(phrases, keyOf(telling), blanks);
    if (text) return remark(voice, text, phrases === HANDOVERS ? PUBLIC_SCOPE : telling.scope);
  }
  return [];
}

export function isOld({ airsAt }: Stage, telling: Telling): boolean {
  const { publishedAt } = openingItem(telling);
  return publishedAt !== null && airsAt.getTime() - publishedAt.getTime() > WEEKDAY_MS;
}

const isLight = (telling: Telling) => !isSombre(telling) && (telling.script.mood ?? 'plain') !== 'plain';

/** The kinds of link that are true here, the most telling first. */
function occasionsOf(stage: Stage, index: number): Occasion[] {
  const { tellings, kind } = stage;
  const telling = tellings[index] as Telling;
  const previous = tellings[index - 1];
  const { subject, isPersonal, isFeature, mood } = telling.script;
  const [{ kind: itemKind }] = telling.story.items;
  if (itemKind === 'shared') return [previous ? 'shared' : 'firstShared'];
  if (itemKind === 'mail') return [previous ? 'mail' : 'firstMail'];
  if (kind === 'quiet') return [openingItem(telling).publishedAt && !isOld(stage, telling) ? 'recap' : 'undatedRecap'];
  if (!previous) return [isPersonal ? 'firstPersonal' : subject ? 'firstSubject' : 'first'];

  const isSameSubject = subject === previous.script.subject || (isLight(telling) && mood === previous.script.mood);
  const options: [unknown, Occasion][] = [
    [isPersonal, 'personal'],
    [index === tellings.length - 1 && index > 1 && mood !== 'grave', 'last'],
    [isLight(telling) && previous.script.mood === 'serious', 'lighter'],
    [isLight(previous) && mood === 'grave', 'graver'],
    [subject, isSameSubject ? 'sameSubject' : 'subject'],
    [isFeature, 'feature'],
    [outletOf(previous) === outletOf(telling), 'sameOutlet'],
  ];
  return options.flatMap(([fits, occasion]) => (fits ? [occasion] : []));
}

function spareLinks(occasions: Occasion[]): string[][] {
  return occasions.includes('shared')
    ? [SPARE_LINKS.map((link) => `${link} You shared this one too.`)]
    : [LINKS.next, SPARE_LINKS];
}
