import { PUBLIC_SCOPE } from '../../types.ts';
import { localTime, partOfDay } from './calendar.ts';
import { nameOf, otherVoice, outletOf, remark, type ShowContext, type Speech } from './context.ts';

/** A show of fewer stories need not list their outlets. */
const LEAST_STORIES = 3;

const WELCOMES = [
  '{greeting}. It’s {weekday}, {date}, and this is Daybrief.',
  '{greeting}, and welcome to Daybrief for {weekday}, {date}.',
  '{greeting}. This is your Daybrief for {weekday}, {date}.',
  'It’s {weekday}, {date}. {greeting}, and welcome to Daybrief.',
  '{greeting}. You’re listening to Daybrief, on {weekday}, {date}.',
];
const GUEST_INTRODUCTIONS = [
  'I’m {host}, and my guest today is {partner}. Welcome.',
  'I’m {host}, and going through the stories with me today is our guest, {partner}.',
  'I’m {host}, and today’s guest is {partner}. Good to have you here.',
];
const GUEST_GREETINGS = [
  'Thanks, {host}. Glad to be here.',
  'Hello, {host}. Thanks for having me.',
  'Good to be with you, {host}.',
];
const SHORT = [
  'Your sources had less news than usual, so today’s show is a shorter one.',
  'It’s a shorter show today, because there wasn’t enough news from your sources to fill it.',
  'There’s only a little news from your sources, so we’ll keep this one short.',
];
const QUIET = [
  'There’s nothing new from your sources today, so here’s a short look back at the past week.',
  'It’s a quiet day, with nothing new from your sources. Here’s a short recap of the past week instead.',
];
const EMPTY =
  'It’s a quiet day. There’s nothing new from your sources, and nothing from the past week to look back on.';
const FROM_OUTLETS = ['Today’s stories come from {outlets}.', 'We have stories today from {outlets}.'];

export function opening(context: ShowContext): Speech[] {
  const { cast, phrases, kind, tellings } = context;
  const time = localTime(context.airsAt, context.timeZone);
  const greeting = partOfDay(time) === 'night' ? 'Hello' : `Good ${partOfDay(time)}`;
  const lines = [
    ...remark(cast.host, phrases.pick(WELCOMES, 'opening', { greeting, weekday: time.weekday, date: time.date })),
    ...introductions(context),
  ];
  if (tellings.length === 0) return [...lines, ...remark(cast.host, EMPTY)];
  if (kind === 'quiet') return [...lines, ...remark(cast.host, phrases.pick(QUIET, 'opening'))];
  const menu = tellings.length < LEAST_STORIES ? [] : outlets(context);
  const next = menu.length > 0 ? otherVoice(context, menu.at(-1)?.voice ?? cast.host) : cast.host;
  return [
    ...lines,
    ...menu,
    ...remark(cast.format === 'duo' ? next : cast.host, kind === 'short' ? phrases.pick(SHORT, 'opening') : null),
  ];
}

function introductions({ cast: { host, partner, format }, phrases }: ShowContext): Speech[] {
  if (!partner) return remark(host, `I’m ${nameOf(host)}.`);
  if (format !== 'guest')
    return [...remark(host, `I’m ${nameOf(host)}.`), ...remark(partner, `And I’m ${nameOf(partner)}.`)];
  const names = { host: nameOf(host), partner: nameOf(partner) };
  return [
    ...remark(host, phrases.pick(GUEST_INTRODUCTIONS, 'opening', names)),
    ...remark(partner, phrases.pick(GUEST_GREETINGS, 'opening', names)),
  ];
}

function outlets({ cast, phrases, tellings, scope }: ShowContext): Speech[] {
  const names = [...new Set(tellings.map(outletOf))];
  const listed = new Intl.ListFormat('en').format(names.length > 3 ? [...names.slice(0, 3), 'others'] : names);
  const isPublic = tellings.every((telling) => telling.item.scope === PUBLIC_SCOPE);
  return remark(cast.host, phrases.pick(FROM_OUTLETS, 'opening', { outlets: listed }), isPublic ? PUBLIC_SCOPE : scope);
}
