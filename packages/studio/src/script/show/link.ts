import type { Telling } from '../types.ts';
import { capitalise } from '../wording.ts';
import { localTime } from './calendar.ts';
import { LINKS, SOURCELESS_LINKS, SPARE_LINKS } from './link-phrases.ts';
import { isSombre, keyOf, openingItem, outletOf, type Stage } from './stage.ts';

const DAY_MS = 86_400_000;
/** Older than this, a weekday would be taken for the latest one of that name. */
const WEEKDAY_MS = 6 * DAY_MS;

export interface Link {
  text: string | null;
  /** False when the source is still to be named, after the first fact. */
  namesSource: boolean;
}

/** The line that leads into a story. `handTo` names the presenter who will tell it, when that is someone else. */
export function linkInto(stage: Stage, index: number, handTo: string | null): Link {
  const telling = stage.tellings[index] as Telling;
  const outlet = outletOf(telling);
  const { publishedAt } = openingItem(telling);
  const blanks = {
    outlet,
    Outlet: capitalise(outlet),
    subject: telling.script.subject ?? '',
    name: handTo ?? '',
    weekday: publishedAt ? localTime(publishedAt, stage.timeZone).weekday : '',
  };
  for (const choices of [...fittingLinks(stage, index, handTo !== null), LINKS.next, SPARE_LINKS]) {
    const text = stage.phrases.pick(choices, keyOf(telling), blanks);
    if (text) return { text, namesSource: !SOURCELESS_LINKS.includes(choices) };
  }
  return { text: null, namesSource: false };
}

export function isOld({ airsAt }: Stage, telling: Telling): boolean {
  const { publishedAt } = openingItem(telling);
  return publishedAt !== null && airsAt.getTime() - publishedAt.getTime() > WEEKDAY_MS;
}

const isLight = (telling: Telling) => !isSombre(telling) && (telling.script.mood ?? 'plain') !== 'plain';

/** The kinds of link that are true here, the most telling first. */
function fittingLinks(stage: Stage, index: number, isHandover: boolean): string[][] {
  const { tellings, phrases, kind } = stage;
  const telling = tellings[index] as Telling;
  const previous = tellings[index - 1];
  const { subject, isPersonal, facts, mood } = telling.script;
  const [{ kind: itemKind }] = telling.story.items;
  if (itemKind === 'shared') return previous ? [LINKS.shared, asShared(SPARE_LINKS)] : [LINKS.firstShared];
  if (itemKind === 'mail') return [previous ? LINKS.mail : LINKS.firstMail];
  if (kind === 'quiet')
    return [openingItem(telling).publishedAt && !isOld(stage, telling) ? LINKS.recap : LINKS.undatedRecap];

  // The news comes first where its source can follow without splitting two facts that belong together.
  const canCreditLater =
    !facts[0]?.signpost &&
    !facts[0]?.text.startsWith('According to') &&
    !facts[1]?.continues &&
    !isOld(stage, telling) &&
    phrases.canSay(LINKS.credit, { outlet: outletOf(telling) });
  if (!previous) {
    if (isPersonal) return [LINKS.firstPersonal];
    return [canCreditLater ? (subject ? LINKS.firstSubject : LINKS.firstAlone) : LINKS.first];
  }
  const creditsLater = canCreditLater && phrases.chance(2, `credit ${keyOf(telling)}`);
  const isSameOutlet = outletOf(previous) === outletOf(telling);
  const isSameSubject = subject === previous.script.subject || (isLight(telling) && mood === previous.script.mood);
  const options: [unknown, string[]][] = [
    [isPersonal, LINKS.personal],
    [index === tellings.length - 1 && index > 1 && mood !== 'grave', LINKS.last],
    [isLight(telling) && previous.script.mood === 'serious', LINKS.lighter],
    [isLight(previous) && mood === 'grave', LINKS.graver],
    [subject && isSameSubject, LINKS.sameSubject],
    [subject && !isSameSubject, creditsLater ? LINKS.subjectAlone : LINKS.subject],
    [isSameOutlet, LINKS.sameOutlet],
    [creditsLater, LINKS.nextAlone],
    [
      isHandover &&
        mood !== 'grave' &&
        (stage.cast.format === 'guest' || phrases.chance(2, `handover ${keyOf(telling)}`)),
      LINKS.handover,
    ],
  ];
  return options.flatMap(([fits, choices]) => (fits ? [choices] : []));
}

function asShared(links: string[]): string[] {
  return links.map((link) => `${link} You shared this one too.`);
}
