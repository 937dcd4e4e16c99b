import { createEngine, type Engine, NOTHING_PLAYING } from '../../src/audio/engine/engine.ts';
import type { PlaybackWrite } from '../../src/audio/engine/outbox.ts';
import { createPositions, type Place } from '../../src/audio/engine/positions.ts';
import { FakePlayer, type Surroundings } from './fakePlayer.ts';
import { FakeServer, START_MS } from './fakeServer.ts';
import { Time } from './time.ts';

export const LENGTHS: Record<string, number> = { monday: 1200, tuesday: 300, brief: 20, sample: 5 };
const DOWNLOADED = ['monday'];

export const episodeAt = (url: string) => url.split('/')[0] ?? '';

type Ear = Pick<Surroundings, 'onPlayCommand' | 'onSoundStart' | 'onSound'>;

/** The real engine on a simulated phone, whose storage outlives the app. */
export class Phone {
  readonly time: Time;
  readonly server: FakeServer;
  readonly places = new Map<string, Place>();
  /** Where each stretch of sound began. */
  readonly starts: number[] = [];
  /** Every position that was ever stored. */
  readonly stored: number[] = [];
  isOnline = true;
  losesReplies = false;
  failsLoads = false;
  clockErrorMs = 0;
  now = NOTHING_PLAYING;
  changedAtMs = 0;
  engine!: Engine;
  player!: FakePlayer;
  private knownToken = 0;
  private lastEpisodeId: string | null = null;
  private launches = 0;
  private readonly platform: 'ios' | 'android';
  private readonly ear: Ear | undefined;

  constructor(platform: 'ios' | 'android' = 'ios', seed = 1, ear?: Ear) {
    this.platform = platform;
    this.ear = ear;
    this.time = new Time(seed);
    this.server = new FakeServer(this.time);
    this.launch();
  }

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
      onSound: (...heard) => this.ear?.onSound(...heard),
      onSoundStart: (url, positionSec) => {
        this.starts.push(positionSec);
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
    const send = async (write: PlaybackWrite) => {
      await time.sleep(time.upTo(120));
      if (!this.isOnline) await sleep(0).then(() => Promise.reject(new Error('Offline')));
      const standing = this.server.save(write);
      await sleep(time.upTo(120));
      if (this.losesReplies) throw new Error('No answer');
      return standing;
    };

    this.player = player;
    this.now = NOTHING_PLAYING;
    this.engine = createEngine({
      player,
      clock,
      send,
      positions: createPositions(storage, clock, String(++this.launches)),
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
