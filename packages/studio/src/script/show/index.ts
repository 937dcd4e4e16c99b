import type { VoiceId } from '@daybrief/contract';
import { countWords } from '../../english/index.ts';
import type { Segment } from '../../types.ts';
import type { Show, ShowPlan, Telling } from '../types.ts';
import { numberFrom } from '../wording.ts';
import { localTime } from './calendar.ts';
import { close } from './close.ts';
import { keyOf, otherVoice, outletOf, remark, type ShowContext, type Speech, withGaps } from './context.ts';
import { conversation } from './conversation.ts';
import { linkInto } from './link.ts';
import { opening } from './opening.ts';
import { Phrasebook } from './phrasebook.ts';
import { titleOf } from './title.ts';

/** Each of two voices gets at least this share of the words. */
const FAIR_SHARE = 0.32;

/** Puts written stories on air: the opening, the links, who says what, and the close. */
export function composeShow(plan: ShowPlan): Show {
  const { cast, tellings } = plan;
  const leads = tellings.map((telling) => usualLead(plan, telling));
  let segments = segmentsOf(plan, leads);
  // With few stories, the same voice may happen to lead them all.
  for (let index = tellings.length - 1; cast.partner && index >= 0; index--) {
    const miss = unfairness(segments, cast.host);
    if (miss === 0) break;
    const swapped = leads.with(index, leads[index] === cast.host ? cast.partner : cast.host);
    const trial = segmentsOf(plan, swapped);
    if (unfairness(trial, cast.host) >= miss) continue;
    leads.splice(0, leads.length, ...swapped);
    segments = trial;
  }
  return { title: titleOf(plan), segments };
}

/** Who starts a story depends on the story alone, so that listeners with the same voices share its clips. */
function usualLead({ cast }: ShowPlan, telling: Telling): VoiceId {
  const isHosts = cast.format === 'guest' && telling.outline.kind !== 'brief';
  return isHosts || numberFrom(keyOf(telling)) % 2 === 0 ? cast.host : (cast.partner ?? cast.host);
}

function unfairness(segments: Segment[], host: VoiceId): number {
  const lines = segments.flatMap((segment) => segment.lines);
  const share = wordsIn(lines.filter(({ voice }) => voice === host)) / wordsIn(lines);
  return Math.max(0, FAIR_SHARE - Math.min(share, 1 - share));
}

const wordsIn = (lines: Speech[]) => countWords(lines.map(({ text }) => text).join(' '));

function segmentsOf(plan: ShowPlan, leads: VoiceId[]): Segment[] {
  const { date, year } = localTime(plan.airsAt, plan.timeZone);
  const context = { ...plan, phrases: new Phrasebook(`${date} ${year}`) };
  const segments: Segment[] = [{ kind: 'opening', title: 'Opening', url: null, lines: withGaps(opening(context)) }];
  const lastVoice = () => segments.at(-1)?.lines.at(-1)?.voice ?? plan.cast.host;
  for (const [index, telling] of plan.tellings.entries()) {
    const lines = withGaps(storyLines(context, index, leads[index] as VoiceId, lastVoice()));
    segments.push({ kind: 'story', title: telling.outline.title, url: telling.item.url, lines });
  }
  return [...segments, { kind: 'close', title: 'Close', url: null, lines: withGaps(close(context, lastVoice())) }];
}

function storyLines(context: ShowContext, index: number, lead: VoiceId, lastVoice: VoiceId): Speech[] {
  const telling = context.tellings[index] as Telling;
  const { lines, namesOutlet } = linkInto(context, index);
  const voice = context.cast.format === 'guest' ? context.cast.host : otherVoice(context, lastVoice);
  const credited = (line: Speech) => ({ ...line, text: `From ${outletOf(telling)}: ${line.text}` });
  return [
    ...lines.flatMap((text) => remark(voice, text, telling.item.scope)),
    ...conversation(context, telling, lead).map((line, at) => (at === 0 && !namesOutlet ? credited(line) : line)),
  ];
}
