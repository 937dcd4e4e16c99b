import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import type { BrowserContext, Page } from 'playwright-core';
import { eventually } from '../support/index.ts';

declare global {
  interface Window {
    /** Set by track-player, whose audio element is not in the document. */
    rntp: { getMediaElement(): HTMLMediaElement };
    /** The position at which each stretch of sound began. */
    soundStarts: number[];
  }
}

export const noteSoundStarts = (device: BrowserContext) =>
  device.addInitScript(() => {
    window.soundStarts = [];
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function (this: HTMLMediaElement) {
      if (this === window.rntp?.getMediaElement()) window.soundStarts.push(this.currentTime);
      return play.call(this);
    };
  });

export const element = (page: Page) =>
  page.evaluate(() => {
    const { paused, currentTime, playbackRate, currentSrc } = window.rntp.getMediaElement();
    return { paused, currentTime, playbackRate, currentSrc, starts: window.soundStarts };
  });

/** Waits until the audio is really advancing, and checks where this stretch of it began. */
export const expectPlayingFrom = (page: Page, positionSec: number, withinSec = 0.3) =>
  eventually(async () => {
    const { paused, currentTime, starts } = await element(page);
    const startSec = starts.at(-1) ?? Number.NaN;
    assert.ok(Math.abs(startSec - positionSec) <= withinSec, `sound began at ${starts}, not ${positionSec}`);
    assert.ok(!paused && currentTime > startSec + 0.05, 'the audio is not advancing');
  });

export const expectPausedAt = (page: Page, positionSec: number, withinSec = 0.3) =>
  eventually(async () => {
    const { paused, currentTime } = await element(page);
    assert.ok(paused && Math.abs(currentTime - positionSec) <= withinSec, `at ${currentTime}, paused: ${paused}`);
  });

/** Listens to the decoded audio, and gives the position at which it first hears more than silence. */
export const firstSpeechAt = (page: Page) =>
  page.evaluate(async () => {
    const audio = window.rntp.getMediaElement();
    const context = new AudioContext();
    const ear = context.createAnalyser();
    context.createMediaElementSource(audio).connect(ear).connect(context.destination);
    const samples = new Float32Array(ear.fftSize);
    while (!samples.some((sample) => Math.abs(sample) > 0.02)) {
      await new Promise((resolve) => setTimeout(resolve, 20));
      ear.getFloatTimeDomainData(samples);
    }
    return audio.currentTime;
  });

/** The desktop's media controls (MPRIS), which are to a browser what the lock screen is to a phone. */
export function mediaKeys(busAddress: string | undefined) {
  async function send(destination: string, ...message: string[]): Promise<string> {
    const env = { ...process.env, DBUS_SESSION_BUS_ADDRESS: busAddress };
    const args = ['--session', '--print-reply', `--dest=${destination}`, ...message];
    return (await promisify(execFile)('dbus-send', args, { env })).stdout;
  }
  async function toPlayer(...message: string[]) {
    const names = await send('org.freedesktop.DBus', '/', 'org.freedesktop.DBus.ListNames');
    const [name] = names.match(/org\.mpris\.MediaPlayer2\.[\w.]+/) ?? [];
    assert.ok(name, 'the browser shows no media controls');
    return send(name, '/org/mpris/MediaPlayer2', ...message);
  }
  const player = 'org.mpris.MediaPlayer2.Player';
  return {
    press: (key: 'Play' | 'Pause' | 'Seek', ...values: string[]) => toPlayer(`${player}.${key}`, ...values),
    /** Waits until the controls show all of these. */
    show: (...expected: RegExp[]) =>
      eventually(async () => {
        const shown = await toPlayer('org.freedesktop.DBus.Properties.GetAll', `string:${player}`);
        for (const pattern of expected) assert.match(shown, pattern);
      }),
  };
}
