import {
  PLAN_LIMITS,
  type Plan,
  type ShowFormat,
  type ShowSettings,
  showSettingsSchema,
  VOICE_IDS,
  VOICES,
  type VoiceId,
} from '@daybrief/contract';

const GUESTS_NEEDED = 2;

const defaultVoicesBesides = (taken: VoiceId[]) =>
  VOICE_IDS.filter((voice) => VOICES[voice].tier === 'default' && !taken.includes(voice));

const toggled = <Item>(list: Item[], item: Item) =>
  list.includes(item) ? list.filter((other) => other !== item) : [...list, item];

/** Gives every seat of the format a voice that is not the host's, keeping the choices that still fit. */
function withSeatsFilled(show: ShowSettings): ShowSettings {
  const { format, hostVoice, cohostVoice } = show;
  if (format === 'duo' && (cohostVoice === null || cohostVoice === hostVoice)) {
    return { ...show, cohostVoice: defaultVoicesBesides([hostVoice])[0] ?? null };
  }
  if (format !== 'guest') return show;
  const guests = show.guestPool.filter((voice) => voice !== hostVoice);
  const spare = defaultVoicesBesides([hostVoice, ...guests]);
  return { ...show, guestPool: [...guests, ...spare].slice(0, Math.max(GUESTS_NEEDED, guests.length)) };
}

export const withFormat = (show: ShowSettings, format: ShowFormat) => withSeatsFilled({ ...show, format });

/** Choosing the second host as the host swaps the two. */
export function withHost(show: ShowSettings, hostVoice: VoiceId): ShowSettings {
  const cohostVoice = show.cohostVoice === hostVoice ? show.hostVoice : show.cohostVoice;
  return withSeatsFilled({ ...show, hostVoice, cohostVoice });
}

export const withGuestToggled = (show: ShowSettings, voice: VoiceId) => ({
  ...show,
  guestPool: toggled(show.guestPool, voice),
});

/** Null when the plan has no room for another day. Dropping a day is always allowed. */
export function withDayToggled(show: ShowSettings, day: number, plan: Plan): ShowSettings | null {
  if (!show.days.includes(day) && show.days.length >= PLAN_LIMITS[plan].maxDays) return null;
  return { ...show, days: toggled(show.days, day).sort((a, b) => a - b) };
}

export const isVoiceLocked = (voice: VoiceId, plan: Plan) =>
  VOICES[voice].tier === 'premium' && PLAN_LIMITS[plan].premiumPerWeek === 0;

export type Problems = Partial<Record<keyof ShowSettings, string>>;

/** What the server would refuse, by field. */
export function problemsOf(show: ShowSettings): Problems {
  const issues = showSettingsSchema.safeParse(show).error?.issues ?? [];
  return Object.fromEntries(issues.map(({ path, message }) => [path[0], message]));
}

export const isValid = (show: ShowSettings) => showSettingsSchema.safeParse(show).success;
