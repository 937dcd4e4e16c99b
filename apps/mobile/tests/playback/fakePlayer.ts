import type { Player, Reading, Track } from '../../src/playback/engine/types.ts';
import type { Time } from './time.ts';

export interface Surroundings {
  /** The length of the audio at an address, or undefined if it cannot be had now. */
  lengthAt(url: string): number | undefined;
  onEvent(): void;
  onPlayCommand(): void;
  onSoundStart(url: string, positionSec: number): void;
  onSound(url: string, positionSec: number): void;
}

/**
 * The native player, as track-player's sources have it. Commands are answered before they take effect. A load
 * fails later, by state. The wish to play outlasts a load, an end and an error. Events come late. During a seek,
 * Android reports the target and iOS the old position, and iOS carries a seek made too early into the next load.
 * Android takes a play command for which it is refused the audio focus, and stays paused without an error or event.
 */
export class FakePlayer implements Player {
  dropsSeeks = false;
  refusesFocus = false;
  isDead = false;
  isSounding = false;
  silentSinceMs = Number.NEGATIVE_INFINITY;
  rate = 1;
  private url: string | undefined;
  private phase: Reading['phase'] = 'empty';
  private playWhenReady = false;
  private positionSec = 0;
  private durationSec = 0;
  private seeking: { toSec: number } | undefined;
  private earlySeekSec: number | undefined;
  private movedAtMs = 0;
  private loads = 0;
  private stretches = 0;
  private readonly time: Time;
  private readonly platform: 'ios' | 'android';
  private readonly around: Surroundings;

  constructor(time: Time, platform: 'ios' | 'android', around: Surroundings) {
    this.time = time;
    this.platform = platform;
    this.around = around;
  }

  load = ({ url }: Track) => this.command(() => this.beginLoad(url));
  unload = () => this.command(() => this.clear('empty'));
  pause = () => this.command(() => this.setPlayWhenReady(false));
  seek = (positionSec: number) => this.command(() => this.beginSeek(positionSec));
  setRate = (rate: number) => this.command(() => Object.assign(this, { rate }));

  play() {
    this.around.onPlayCommand();
    return this.command(() => this.setPlayWhenReady(this.platform === 'ios' || !this.refusesFocus));
  }

  async read(): Promise<Reading> {
    this.advance();
    const { url, phase, durationSec, rate, playWhenReady: playing } = this;
    const positionSec = this.platform === 'android' && this.seeking ? this.seeking.toSec : this.positionSec;
    await this.bridge();
    return { url, phase, playing, positionSec, durationSec, rate };
  }

  /** Unplugged headphones, or a call. */
  pauseBySystem = () => this.change(() => this.setPlayWhenReady(false));
  loseTrack = () => this.change(() => this.clear('empty'));
  /** The track stays, but the player is back at its start. Only a silent player is known to do this. */
  losePlace = () => this.change(() => !this.playWhenReady && Object.assign(this, { positionSec: 0 }));
  kill = () => this.change(() => Object.assign(this, { isDead: true }));

  /** To be called when an address may have stopped answering. */
  checkSource() {
    if (this.isSounding && this.url && !this.around.lengthAt(this.url)) this.change(() => this.clear('failed'));
  }

  private bridge = () =>
    new Promise<void>((resolve) => this.time.after(this.time.upTo(30), () => this.isDead || resolve()));

  private async command(effect: () => unknown) {
    this.change(effect);
    await this.bridge();
  }

  private setPlayWhenReady(playWhenReady: boolean) {
    this.playWhenReady = playWhenReady;
  }

  private clear(phase: Reading['phase']) {
    this.loads++;
    if (phase === 'empty') this.url = undefined;
    Object.assign(this, { phase, positionSec: 0, durationSec: 0, seeking: undefined });
  }

  private beginLoad(url: string) {
    this.clear('loading');
    this.url = url;
    const load = this.loads;
    this.later(150, () => {
      if (load !== this.loads) return;
      this.durationSec = this.around.lengthAt(url) ?? 0;
      this.phase = this.durationSec ? 'ready' : 'failed';
      if (this.durationSec && this.earlySeekSec !== undefined) this.beginSeek(this.earlySeekSec);
    });
  }

  private beginSeek(toSec: number) {
    this.earlySeekSec = this.durationSec ? undefined : toSec;
    if (!this.durationSec || this.dropsSeeks) return;
    const seeking = { toSec };
    this.seeking = seeking;
    this.later(80, () => {
      if (this.seeking === seeking) Object.assign(this, { positionSec: toSec, seeking: undefined });
    });
  }

  private later = (maxMs: number, effect: () => void) =>
    this.time.after(this.time.upTo(maxMs), () => this.change(effect));

  private advance() {
    const elapsedSec = (this.time.nowMs - this.movedAtMs) / 1000;
    this.movedAtMs = this.time.nowMs;
    if (!this.isSounding || !this.url) return;
    this.silentSinceMs = this.time.nowMs;
    this.positionSec = Math.min(this.durationSec, this.positionSec + elapsedSec * this.rate);
    const reachedEnd = this.positionSec === this.durationSec;
    this.around.onSound(this.url, this.positionSec);
    if (reachedEnd) Object.assign(this, { phase: 'ended', isSounding: false });
  }

  private change(effect: () => unknown) {
    if (this.isDead) return;
    const before = `${this.phase} ${this.playWhenReady}`;
    this.advance();
    effect();
    const waitsForSeek = this.platform === 'android' && this.seeking;
    const sounds = this.playWhenReady && this.phase === 'ready' && !waitsForSeek && !this.isDead;
    if (sounds && !this.isSounding && this.url) {
      this.around.onSoundStart(this.url, this.positionSec);
      this.tick(++this.stretches);
    }
    this.isSounding = sounds;
    if (before !== `${this.phase} ${this.playWhenReady}`) this.emit();
  }

  private tick(stretch: number) {
    this.time.after(1000, () => {
      if (stretch !== this.stretches || this.isDead) return;
      this.emit();
      if (this.isSounding) this.tick(stretch);
    });
  }

  private emit = () => this.time.after(this.time.upTo(300), () => this.isDead || this.around.onEvent());
}
