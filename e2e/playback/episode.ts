import { readFileSync } from 'node:fs';
import { episodes } from '../../apps/server/src/episodes/tables.ts';
import { seedEpisode, silence } from '../../apps/server/tests/support/episodes.ts';
import type { TestServer } from '../../apps/server/tests/support/index.ts';

export const TITLE = 'Ferry fares fall';

const SPEECH = readFileSync(new URL('../../packages/studio/assets/voices/af_bella.mp3', import.meta.url));

/** An episode that is silent but for a few seconds of real speech, so that the ear can tell where it is playing. */
export function seedSpokenAt(server: TestServer, userId: string, speechAtSec: number, durationSec = 300) {
  const whole = silence(durationSec);
  SPEECH.copy(whole, silence(speechAtSec).length);
  const line = { note: null, evidence: null };
  return seedEpisode(server.context, userId, {
    title: TITLE,
    durationSec,
    audio: whole,
    script: {
      chapters: [
        { title: 'Opening', url: null, startSec: 0, endSec: 60 },
        { title: 'Bikes go free', url: null, startSec: 60, endSec: 90 },
        { title: 'Closing', url: null, startSec: 90, endSec: durationSec },
      ],
      showNotes: [{ title: 'Bikes go free', url: 'https://courier.example/bikes', sourceTitle: 'Harbor Courier' }],
      lines: [
        { ...line, voice: 'af_bella', text: 'Good morning.', startSec: 0, endSec: 2 },
        { ...line, voice: 'am_fenrir', text: 'Bikes ride free from May.', startSec: 62, endSec: 66, note: 0 },
        { ...line, voice: 'af_bella', text: 'Here is my voice.', startSec: speechAtSec, endSec: speechAtSec + 1.5 },
        { ...line, voice: 'af_bella', text: 'That is all.', startSec: speechAtSec + 1.5, endSec: durationSec },
      ],
    },
  });
}

export const daysAgo = (days: number) => new Date(Date.now() - days * 86_400_000);

/** One episode a day, going back. They are only listed, so they have no audio. */
export async function seedOlder(server: TestServer, userId: string, count: number): Promise<void> {
  const rows = Array.from({ length: count }, (_, index): typeof episodes.$inferInsert => {
    const scheduledFor = daysAgo(index + 1);
    return {
      userId,
      trigger: 'listener',
      title: `Edition ${index + 1}`,
      scheduledFor,
      createdAt: scheduledFor,
      localDate: scheduledFor.toISOString().slice(0, 10),
      status: 'ready',
      voiceTier: 'default',
      durationSec: 300,
    };
  });
  await server.context.db.insert(episodes).values(rows);
}
