import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import { join } from 'node:path';
import type { TestContext } from 'node:test';
import { readConfig } from '../../../src/config/config.ts';
import { startCommand } from '../../support/command.ts';
import { type Client, startWorld } from '../../support/index.ts';
import { until } from '../../support/until.ts';
import { startSite } from './site.ts';
import { filesIn } from './surroundings.ts';

const MP3_BYTES_A_SECOND = 8000;

type LogLine = { msg: string; url?: string; episodeId?: string };

/** A place to start real `daybrief` processes, with real voices. All of them end with the test. */
export async function openMachine(t: TestContext, settings: Record<string, string> = {}) {
  const site = await startSite();
  const world = await startWorld({
    env: { FETCH_ALLOW: site.origin, SPEECH_PROCESSES: '1', PREPARE_HOURS: '0', LOG_LEVEL: 'info', ...settings },
  });
  const env = world.environment;
  const { mediaDir } = readConfig(env);
  const stops: (() => Promise<unknown>)[] = [];
  t.after(async () => {
    await Promise.all(stops.map((stop) => stop()));
    await Promise.all([site.close(), world.close()]);
  });

  async function start(name: 'serve' | 'worker') {
    const command = startCommand([name], env);
    stops.push(() => command.stop('SIGKILL'));
    await command.printed('stderr', /"msg":"(serving|working)"/);
    const logged = (message: string): LogLine[] =>
      command.output.stderr
        .split('\n')
        .filter((line) => line.endsWith(`"msg":"${message}"}`))
        .map((line) => JSON.parse(line));
    return { ...command, url: logged('serving')[0]?.url ?? '', logged };
  }

  /** The episode is ready, and its audio is served whole and lasts as long as it says. */
  async function assertWhole(api: Client, id: string) {
    const episode = await api.getEpisode({ params: { id } });
    assert.equal(episode.status, 'ready', episode.failureReason ?? '');
    const audio = Buffer.from(await (await fetch(episode.audioUrl ?? '')).arrayBuffer());
    const files = filesIn(mediaDir).filter((file) => file.includes(id));
    assert.deepEqual(
      files.map((file) => statSync(join(mediaDir, file)).size),
      [audio.length],
    );
    const tagBytes = 10 + audio.subarray(6, 10).reduce((size, sevenBits) => size * 128 + sevenBits, 0);
    assert.ok(Math.abs((audio.length - tagBytes) / MP3_BYTES_A_SECOND - episode.durationSec) <= 1);
    return episode;
  }

  return { site, apple: world.apple, env, mediaDir, start, assertWhole };
}

export function reachesStage(api: Client, id: string, status: string) {
  return until(
    status,
    async () => {
      const episode = await api.getEpisode({ params: { id } });
      assert.ok(
        episode.status === status || !['ready', 'failed'].includes(episode.status),
        `${episode.status}: ${episode.failureReason}`,
      );
      return episode.status === status;
    },
    200,
  );
}

/** The time of day in UTC, some minutes from now, on every day of the week. */
export function inMinutes(minutes: number) {
  const deliveryTime = new Date(Date.now() + minutes * 60_000).toISOString().slice(11, 16);
  return { deliveryTime, days: [0, 1, 2, 3, 4, 5, 6] };
}
