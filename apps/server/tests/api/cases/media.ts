import assert from 'node:assert/strict';
import { rm } from 'node:fs/promises';
import { test } from 'node:test';
import { audioFileOf, audioPath } from '../../../src/episodes/audio-files.ts';
import { findReadyEpisode } from '../../../src/episodes/queries.ts';
import { seedEpisode, silence, type TestServer } from '../../support/index.ts';

const fetchRange = (url: string, range: string) => fetch(url, { headers: { range } });

export function media({ context, signIn, url }: TestServer): void {
  async function readyEpisode(seed?: Parameters<typeof seedEpisode>[2]) {
    const { api, id: userId } = await signIn();
    const { id, audioUrl, artworkUrl } = await api.getEpisode({
      params: { id: await seedEpisode(context, userId, seed) },
    });
    assert.ok(audioUrl && artworkUrl);
    return { id, userId, audioUrl, artworkUrl };
  }

  test('audio answers HEAD with its true length, and a range with those bytes', async () => {
    const audio = silence(30);
    const { audioUrl } = await readyEpisode({ audio });
    assert.match(audioUrl, /\.mp3$/);
    const { headers } = await fetch(audioUrl, { method: 'HEAD' });
    assert.equal(headers.get('content-length'), String(audio.length));
    assert.equal(headers.get('accept-ranges'), 'bytes');
    assert.match(headers.get('cache-control') ?? '', /^private/);

    const first = await fetchRange(audioUrl, 'bytes=0-0');
    assert.deepEqual([first.status, first.headers.get('content-type')], [206, 'audio/mpeg']);
    assert.equal(first.headers.get('content-range'), `bytes 0-0/${audio.length}`);
    assert.deepEqual(Buffer.from(await first.bytes()), audio.subarray(0, 1));
    assert.deepEqual(Buffer.from(await (await fetchRange(audioUrl, 'bytes=-500')).bytes()), audio.subarray(-500));
    assert.deepEqual(Buffer.from(await (await fetch(audioUrl)).bytes()), audio);

    const beyond = await fetchRange(audioUrl, `bytes=${audio.length}-`);
    assert.deepEqual([beyond.status, beyond.headers.get('content-range')], [416, `bytes */${audio.length}`]);
  });

  test('audio whose file is lost is a 404 that nothing caches, and its episode is no longer ready', async () => {
    const episode = await readyEpisode();
    await rm(audioPath(context.config, audioFileOf({ ...episode, attempt: 1 })));
    const { status, headers } = await fetch(episode.audioUrl);
    assert.deepEqual([status, headers.get('cache-control')], [404, 'no-store']);
    assert.equal(await findReadyEpisode(context.db, episode.id), undefined);
  });

  test('the transcript is WebVTT in which markup stays text', async () => {
    const text = 'A <b>bold</b> & plain\n\n00:01.000 --> 00:02.000';
    const line = { voice: 'bm_george', text, startSec: 61.25, endSec: 3600.5, note: null, evidence: null } as const;
    const { audioUrl } = await readyEpisode({ script: { lines: [line] } });
    assert.equal(
      await (await fetch(audioUrl.replace(/mp3$/, 'vtt'))).text(),
      'WEBVTT\n\n00:01:01.250 --> 01:00:00.500\n<v George>A &lt;b&gt;bold&lt;/b&gt; &amp; plain 00:01.000 --&gt; 00:02.000\n',
    );
  });

  test('chapters are in the JSON form that podcast apps read', async () => {
    const { audioUrl } = await readyEpisode();
    assert.deepEqual(await (await fetch(audioUrl.replace(/mp3$/, 'json'))).json(), {
      version: '1.2.0',
      chapters: [
        { title: 'Opening', startTime: 0, endTime: 2 },
        { title: 'Ferry fares fall', url: 'https://courier.example/ferry', startTime: 2, endTime: 6.5 },
      ],
    });
  });

  test('artwork loads without a session', async () => {
    for (const address of [(await readyEpisode()).artworkUrl, `${url}/artwork/show.png`]) {
      const image = Buffer.from(await (await fetch(address)).bytes());
      assert.equal(image.toString('latin1', 1, 4), 'PNG');
    }
    assert.equal((await fetch(`${url}/artwork/2027-02-30.png`)).status, 404);
  });

  test('each of the eight voices has a sample that loads by range without a session', async () => {
    const voices = await (await signIn()).api.listVoices();
    assert.equal(voices.length, 8);
    for (const { sampleUrl } of voices) {
      const whole = await (await fetch(sampleUrl)).bytes();
      const part = await fetchRange(sampleUrl, 'bytes=2-5');
      assert.deepEqual([part.status, part.headers.get('content-range')], [206, `bytes 2-5/${whole.length}`]);
      assert.deepEqual(await part.bytes(), whole.slice(2, 6));
    }
    assert.equal((await fetch(`${url}/voices/nobody.mp3`)).status, 404);
  });
}
