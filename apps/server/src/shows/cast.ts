import { type ShowSettings, VOICE_IDS, VOICES, type VoiceId } from '@daybrief/contract';
import type { Cast } from '@daybrief/studio';
import { DAY } from '../clock.ts';

const isDefault = (voice: VoiceId) => VOICES[voice].tier === 'default';
const DEFAULT_VOICES = VOICE_IDS.filter(isDefault);

/** Who is on air on `date`. The guest is the next in the pool after the last one heard; the first goes by the day. */
export function castOf(show: ShowSettings, date: string, lastGuest: VoiceId | null): Cast {
  const { format, hostVoice: host, guestPool } = show;
  if (format !== 'guest') return { format, host, partner: format === 'duo' ? show.cohostVoice : null };
  const last = lastGuest ? guestPool.indexOf(lastGuest) : -1;
  const turn = last >= 0 ? last + 1 : Date.parse(date) / DAY;
  return { format, host, partner: guestPool[turn % guestPool.length] ?? null };
}

export function isPremium({ host, partner }: Cast): boolean {
  return !isDefault(host) || (partner !== null && !isDefault(partner));
}

/** The show with a default voice in place of each premium one. Its speakers stay distinct. */
export function withDefaultVoices(show: ShowSettings): ShowSettings {
  const cohosts = show.cohostVoice ? [show.cohostVoice] : [];
  const partners = { solo: [], duo: cohosts, guest: show.guestPool }[show.format];
  // With all four default voices in the guest pool, the host takes one of them out of it.
  const hostVoice = standIn(show.hostVoice, partners) ?? VOICES[show.hostVoice].standIn;
  return {
    ...show,
    hostVoice,
    cohostVoice: show.cohostVoice && (standIn(show.cohostVoice, [hostVoice]) ?? null),
    guestPool: defaultGuests(show.guestPool, hostVoice),
  };
}

function defaultGuests(pool: VoiceId[], host: VoiceId): VoiceId[] {
  const taken = [host, ...pool.filter(isDefault)];
  return pool.flatMap((voice) => {
    const guest = standIn(voice, taken);
    if (!guest || guest === host) return [];
    taken.push(guest);
    return [guest];
  });
}

/** A default voice speaks for itself. A premium one gives way to its own stand-in, or else to the most similar. */
function standIn(voice: VoiceId, taken: VoiceId[]): VoiceId | undefined {
  if (isDefault(voice)) return voice;
  // The second letter of a voice's id is f or m.
  const similar = DEFAULT_VOICES.filter((other) => other[1] === voice[1]);
  return [VOICES[voice].standIn, ...similar, ...DEFAULT_VOICES].find((candidate) => !taken.includes(candidate));
}
