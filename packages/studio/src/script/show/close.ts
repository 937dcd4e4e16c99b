import type { VoiceId } from '@daybrief/contract';
import { localTime, partOfDay } from './calendar.ts';
import { isSombre, nameOf, otherVoice, remark, type ShowContext, type Speech } from './context.ts';

const ENDINGS = [
  'That’s your Daybrief for {weekday}.',
  'And that’s the show for this {weekday}.',
  'That’s all for today.',
  'That’s where we’ll leave it for today.',
];
const NOTES = [
  'The sources for every story are in the show notes.',
  'You’ll find all our sources in the show notes.',
  'If you want the full stories, the show notes list every source.',
];
const THANKS = [
  '{partner}, thank you for joining me.',
  'My thanks to today’s guest, {partner}.',
  'Thanks for being here, {partner}.',
];
const GUEST_GOODBYES = ['Thank you, {host}.', 'Any time, {host}.', 'Thanks for inviting me.'];
const GOODBYES = ['Thanks for listening.', 'Thanks for listening, and take care.', 'Until next time, take care.'];
const CHEERFUL_GOODBYES = ['Thanks for listening, and have a good {rest}.', 'Enjoy the rest of your {rest}.'];

/** `lastVoice` ended the last story. */
export function close(context: ShowContext, lastVoice: VoiceId): Speech[] {
  const { cast, phrases, tellings } = context;
  const time = localTime(context.airsAt, context.timeZone);
  const part = partOfDay(time);
  const blanks = {
    weekday: time.weekday,
    rest: part === 'morning' ? 'day' : part,
    host: nameOf(cast.host),
    partner: nameOf(cast.partner ?? cast.host),
  };
  const say = (voice: VoiceId, choices: string[]) => remark(voice, phrases.pick(choices, 'close', blanks));
  const last = tellings.at(-1);
  const goodbyes = last && isSombre(last) ? GOODBYES : [...GOODBYES, ...CHEERFUL_GOODBYES];
  if (cast.format === 'guest' && cast.partner) {
    const thanks = [...say(cast.host, ENDINGS), ...say(cast.host, THANKS), ...say(cast.partner, GUEST_GOODBYES)];
    return [...thanks, ...(last ? say(cast.host, NOTES) : []), ...say(cast.host, goodbyes)];
  }
  const first = otherVoice(context, lastVoice);
  return [...say(first, ENDINGS), ...(last ? say(lastVoice, NOTES) : []), ...say(first, goodbyes)];
}
