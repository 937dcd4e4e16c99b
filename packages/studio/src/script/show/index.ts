import type { VoiceId } from '@daybrief/contract';
import type { Segment } from '../../types.ts';
import type { Show, ShowPlan, Telling } from '../types.ts';
import { countWords, numberFrom } from '../wording.ts';
import { localTime } from './calendar.ts';
import { close } from './close.ts';
import { conversation, wordsToTell } from './conversation.ts';
import { isOld, linkInto } from './link.ts';
import { OLDER } from './link-phrases.ts';
import { opening } from './opening.ts';
import { Phrasebook } from './phrasebook.ts';
import { keyOf, openingItem, otherVoice, remark, type Speech, type Stage, withGaps } from './stage.ts';
import { titleOf } from './title.ts';

/** Each of two voices gets at least this share of the words. */
const FAIR_SHARE = 0.32;
/** A longer first turn would pass 70 words with the link before it. */
const TURN_WITH_ROOM_FOR_LINK = 55;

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
  return cast.format === 'guest' || numberFrom(keyOf(telling)) % 2 === 0 ? cast.host : (cast.partner ?? cast.host);
}

function unfairness(segments: Segment[], host: VoiceId): number {
  const lines = segments.flatMap((segment) => segment.lines);
  const share = wordsIn(lines.filter(({ voice }) => voice === host)) / wordsIn(lines);
  return Math.max(0, FAIR_SHARE - Math.min(share, 1 - share));
}

const wordsIn = (lines: Speech[]) => countWords(lines.map(({ text }) => text).join(' '));

function segmentsOf(plan: ShowPlan, leads: VoiceId[]): Segment[] {
  const { date, year } = localTime(plan.airsAt, plan.timeZone);
  const stage = { ...plan, phrases: new Phrasebook(`${date} ${year}`) };
  const segments: Segment[] = [{ kind: 'opening', title: 'Opening', url: null, lines: withGaps(opening(stage)) }];
  const lastVoice = () => segments.at(-1)?.lines.at(-1)?.voice ?? plan.cast.host;
  for (const [index, telling] of plan.tellings.entries()) {
    const lines = withGaps(storyLines(stage, index, leads[index] as VoiceId, lastVoice()));
    segments.push({ kind: 'story', title: telling.script.title, url: openingItem(telling).url, lines });
  }
  return [...segments, { kind: 'close', title: 'Close', url: null, lines: withGaps(close(stage, lastVoice())) }];
}

function storyLines(stage: Stage, index: number, lead: VoiceId, lastVoice: VoiceId): Speech[] {
  const telling = stage.tellings[index] as Telling;
  const [first] = telling.script.facts;
  const isLongStart = first !== undefined && wordsToTell(first) > TURN_WITH_ROOM_FOR_LINK;
  const usual = stage.cast.format === 'guest' && index === 0 ? stage.cast.host : otherVoice(stage, lastVoice);
  const voice = isLongStart ? otherVoice(stage, lead) : usual;
  const warning = stage.kind !== 'quiet' && isOld(stage, telling) ? stage.phrases.pick(OLDER, keyOf(telling)) : null;
  return [...linkInto(stage, index, voice, lead), ...remark(voice, warning), ...conversation(stage, telling, lead)];
}
