import { createEngine, type Engine, NOTHING_PLAYING } from '../../src/playback/engine/engine.ts';
import type { Place } from '../../src/playback/engine/place.ts';
import { createPositions } from '../../src/playback/engine/positions.ts';
import { FakePlayer, type Surroundings } from './fakePlayer.ts';
import { FakeServer, START_MS } from './fakeServer.ts';
import { Time } from './time.ts';

export const LENGTHS: Record<string, number> = { monday: 1200, tuesday: 300, brief: 20, sample: 5 };
const DOWNLOADED = ['monday'];

export const storyStarts = (episodeId: string) => [0, 0.1, 0.4, 0.9].map((share) => share * (LENGTHS[episodeId] ?? 0));

export const episodeAt = (url: string) => url.split('/')[0] ?? '';

type Ear = Pick<Surroundings, 'onPlayCommand' | 'onSoundStart' | 'onSound'>;

/** The real engine on a simulated phone, whose storage outlives the app. */
export class Phone {
  readonly time: Time;
  readonly server: FakeServer;
  readonly places = new Map<string, Place>();
  /** Where each stretch of sound began. */
  readonly starts: number[] = [];
  /** Each stretch of sound. */
  readonly stretches: { fromSec: number; toSec: number }[] = [];
  /** Every position that was ever stored. */
  readonly stored: number[] = [];
  isOnline = true;
  losesReplies = false;
  /** Added to each request, and to each answer. */
  latencyMs = 0;
  playsNext = false;
  failsLoads = false;
  clockErrorMs = 0;
  now = NOTHING_PLAYING;
  changedAtMs = 0;
  engine!: Engine;
  player!: FakePlayer;
  private knownToken = 0;
  private lastEpisodeId: string | null = null;
  private readonly platform: 'ios' | 'android';
  private readonly ear: Ear | undefined;

  constructor(platform: 'ios' | 'android' = 'ios', seed = 1, ear?: Ear, sibling?: Phone) {
    this.platform = platform;
    this.ear = ear;
    this.time = sibling?.time ?? new Time(seed);
    this.server = sibling?.server ?? new FakeServer(this.time);
    this.launch();
  }

  /** Another device of the same listener's. */
  another = (platform?: 'ios' | 'android') => new Phone(platform, 0, undefined, this);
  wait = (seconds: number) => this.time.pass(seconds * 1000);
  positionOf = (episodeId: string) => this.places.get(episodeId)?.positionSec ?? 0;

  relaunch() {
    this.player.kill();
    this.launch();
    this.engine.restore();
  }

  /** What the app does on coming to the front or back online. */
  async sync() {
    void this.engine.flush();
    await this.wait(1.5);
    if (this.isOnline) for (const state of this.server.states.values()) this.engine.adopt(state);
  }

  private lengthAt(url: string) {
    const [episodeId = '', source] = url.split('/');
    const isReachable = source === 'file' || (this.isOnline && source === String(this.server.feedToken));
    return isReachable && !this.failsLoads ? LENGTHS[episodeId] : undefined;
  }

  private launch() {
    const { time, places } = this;
    const launchedAtMs = time.nowMs;
    const player = new FakePlayer(time, this.platform, {
      lengthAt: (url) => this.lengthAt(url),
      onEvent: () => void this.engine.playerChanged(),
      onPlayCommand: () => this.ear?.onPlayCommand(),
      onSound: (url, toSec) => {
        Object.assign(this.stretches.at(-1) ?? {}, { toSec });
        this.ear?.onSound(url, toSec);
      },
      onSoundStart: (url, positionSec) => {
        this.starts.push(positionSec);
        this.stretches.push({ fromSec: positionSec, toSec: positionSec });
        this.ear?.onSoundStart(url, positionSec);
      },
    });
    const sleep = (ms: number) => new Promise<void>((resolve) => time.after(ms, () => player.isDead || resolve()));
    const clock = {
      sleep,
      wallMs: () => START_MS + time.nowMs + this.clockErrorMs,
      steadyMs: () => time.nowMs - launchedAtMs,
    };
    const storage = {
      get: (episodeId: string) => places.get(episodeId),
      ids: () => [...places.keys()],
      set: (episodeId: string, place: Place) => {
        places.set(episodeId, place);
        this.stored.push(place.positionSec);
      },
    };
    const exchange = async <Answer>(serve: () => Answer) => {
      await time.sleep(this.latencyMs + time.upTo(120));
      if (!this.isOnline) await sleep(0).then(() => Promise.reject(new Error('Offline')));
      const answer = serve();
      await sleep(this.latencyMs + time.upTo(120));
      if (this.losesReplies) throw new Error('No answer');
      return answer;
    };

    this.player = player;
    this.now = NOTHING_PLAYING;
    this.engine = createEngine({
      player,
      clock,
      server: {
        save: (write) => exchange(() => this.server.save(write)),
        read: (episodeId) => exchange(() => this.server.states.get(episodeId) ?? null),
      },
      positions: createPositions(storage),
      episodeAfter: (endedId) =>
        this.playsNext ? ['tuesday', 'monday'].find((id) => id !== endedId && !places.get(id)?.completed) : undefined,
      lastEpisode: { get: () => this.lastEpisodeId, set: (id) => Object.assign(this, { lastEpisodeId: id }) },
      durationOf: (episodeId) => LENGTHS[episodeId],
      onChange: (now) => Object.assign(this, { now, changedAtMs: time.nowMs }),
      trackFor: async (episodeId, afresh) => {
        if (afresh) await sleep(time.upTo(200));
        if (afresh && this.isOnline) this.knownToken = this.server.feedToken;
        const url = `${episodeId}/${DOWNLOADED.includes(episodeId) ? 'file' : this.knownToken}`;
        return { url, title: episodeId, subtitle: '', artworkUrl: undefined, durationSec: LENGTHS[episodeId] ?? 0 };
      },
    });
  }
}

/** Every device gets a good connection, and time to say and hear everything. */
export async function syncAll(...devices: Phone[]): Promise<void> {
  const slowestMs = Math.max(...devices.map(({ latencyMs }) => latencyMs));
  await devices[0]?.time.pass(1000);
  for (const device of devices) Object.assign(device, { isOnline: true, losesReplies: false, latencyMs: 0 });
  await devices[0]?.time.pass(slowestMs && 10_000);
  for (const device of [...devices, ...devices]) await device.sync();
}
