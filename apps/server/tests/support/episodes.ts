import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import type { EpisodeDetail } from '@daybrief/contract';
import type { Context } from '../../src/context.ts';
import { audioFileOf, storeAudio } from '../../src/episodes/audio-files.ts';
import { episodes, scripts } from '../../src/episodes/tables.ts';
import type { Client } from './client.ts';

const FRAME_BYTES = 192;
const FRAME_SEC = 0.024;

/** A playable MP3 of silence: 64 kbit/s, 24 kHz, mono. */
export function silence(seconds: number): Buffer {
  const frame = Buffer.alloc(FRAME_BYTES);
  frame.set([0xff, 0xf3, 0x84, 0xc0]);
  return Buffer.alloc(Math.round(seconds / FRAME_SEC) * FRAME_BYTES, frame);
}

const SCRIPT: Omit<typeof scripts.$inferInsert, 'episodeId'> = {
  showNotes: [{ title: 'Ferry fares fall', url: 'https://courier.example/ferry', sourceTitle: 'Harbor Courier' }],
  chapters: [
    { title: 'Opening', url: null, startSec: 0, endSec: 2 },
    { title: 'Ferry fares fall', url: 'https://courier.example/ferry', startSec: 2, endSec: 6.5 },
  ],
  lines: [
    { voice: 'af_bella', text: 'Good morning.', startSec: 0, endSec: 1.5, note: null, evidence: null },
    {
      voice: 'am_fenrir',
      text: 'Ferry fares fall in May.',
      startSec: 2,
      endSec: 4,
      note: 0,
      evidence: 'Fares fall in May.',
    },
    { voice: 'am_fenrir', text: 'Bikes go free.', startSec: 4.25, endSec: 6.5, note: 0, evidence: 'Bikes go free.' },
  ],
  told: [],
  writer: 'rules',
  replacedLines: 0,
};

type Seed = Partial<typeof episodes.$inferInsert> & { script?: Partial<typeof SCRIPT>; audio?: Uint8Array };

/** Stores a ready episode without making it, for tests of what happens afterwards. Returns its id. */
export async function seedEpisode({ config, db, clock }: Context, userId: string, seed: Seed = {}): Promise<string> {
  const { id = randomUUID(), durationSec = 300, scheduledFor = clock.now(), script, audio, ...columns } = seed;
  const row: typeof episodes.$inferInsert = {
    id,
    userId,
    trigger: 'listener',
    title: 'Ferry fares fall',
    scheduledFor,
    localDate: scheduledFor.toISOString().slice(0, 10),
    status: 'ready',
    voiceTier: 'default',
    attempt: 1,
    createdAt: scheduledFor,
    ...columns,
  };
  if (row.status !== 'ready') {
    await db.insert(episodes).values(row);
    return id;
  }

  const bytes = audio ?? silence(durationSec);
  const audioFile = audioFileOf({ id, userId, attempt: 1 });
  await storeAudio(config, audioFile, bytes);
  await db.transaction(async (tx) => {
    await tx
      .insert(episodes)
      .values({ ...row, durationSec, audioFile, audioBytes: bytes.length, readyAt: scheduledFor });
    await tx.insert(scripts).values({ ...SCRIPT, ...script, episodeId: id });
  });
  return id;
}

/** Waits until an episode is ready or has failed. */
export async function finishedEpisode(api: Client, id: string): Promise<EpisodeDetail> {
  for (;;) {
    const episode = await api.getEpisode({ params: { id } });
    if (episode.status === 'ready' || episode.status === 'failed') return episode;
    await delay(250);
  }
}
