import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { after, test } from 'node:test';
import { type EpisodeRequest, openStudio, type StudioSettings } from '../../src/index.ts';
import { openModel } from '../../src/language-model/index.ts';
import { locateModel } from '../../src/language-model/locate.ts';
import { ferry, LEAD } from '../script/support.ts';
import { modelsDir, scratchDir } from '../support/folders.ts';
import { hoursAgo, NOW } from '../support/items.ts';

const writerModel = process.env.TEST_WRITER_MODEL ?? '';
const skip = !existsSync(writerModel) && 'set TEST_WRITER_MODEL to a GGUF file';
const settings = { modelsDir, fetchAllow: [], writerModel, writerThreads: 1 };
const LONG =
  'Mayor Ana Ruiz said in a statement on Monday that ferry fares, which last rose in 2024, may not be frozen during the closure.';

function request(more: Partial<EpisodeRequest> = {}): EpisodeRequest {
  const inAnHour = new Date(Date.now() + 3_600_000);
  return {
    items: [ferry([LONG], { kind: 'shared', scope: 'listener' })],
    since: hoursAgo(48),
    airsAt: NOW,
    dueAt: inAnHour,
    writeUntil: inAnHour,
    timeZone: 'UTC',
    minutes: 3,
    cast: { format: 'guest', host: 'af_bella', partner: 'am_fenrir' },
    told: [],
    scope: 'listener',
    ...more,
  };
}

function studioWith(more: Partial<StudioSettings>) {
  const studio = openStudio({ ...settings, cacheDir: scratchDir(), ...more });
  after(() => studio.close());
  return studio;
}

function hostOf() {
  const host = openModel({ ...settings, cacheDir: scratchDir() }) ?? assert.fail('There is no model.');
  after(() => host.close());
  return host;
}

test('a setting names a file, a hub model or none', () => {
  assert.equal(locateModel('none', '/models'), null);
  assert.equal(locateModel(undefined, '/models')?.path, '/models/ggml-org/SmolLM3-3B-GGUF/SmolLM3-Q4_K_M.gguf');
  assert.equal(locateModel('hf:acme/Tiny-GGUF:Q8_0', '/models')?.path, '/models/acme/Tiny-GGUF/Tiny-Q8_0.gguf');
  assert.throws(() => locateModel('hf:nonsense', '/models'), /should look like/);
});

test('a model that cannot be loaded says why, once, and the show goes on', async () => {
  const broken = join(scratchDir(), 'broken.gguf');
  await writeFile(broken, 'not a model');
  const warnings: string[] = [];
  const episode = await studioWith({ writerModel: broken, onWarning: (message) => warnings.push(message) }).script(
    request(),
  );
  assert.equal(episode.writer, 'rules');
  assert.ok(episode.lines.some(({ text }) => text === LEAD));
  assert.equal(warnings.length, 1);
  assert.match(warnings[0] ?? '', /broken cannot be used.*GGUF/is);
});

test('even a weak model’s story keeps its speaker, its doubt and its numbers, and is written once', {
  skip,
}, async () => {
  const cacheDir = scratchDir();
  const studio = studioWith({ cacheDir });
  assert.equal((await studio.script(request({ writeUntil: undefined }))).writer, 'rules');

  const episode = await studio.script(request());
  assert.equal(episode.writer, basename(writerModel, '.gguf'));
  const news = episode.lines.filter(({ evidence }) => evidence);
  assert.match(news.find(({ evidence }) => evidence === LONG)?.text ?? '', /^Mayor Ana Ruiz .*may not/);
  for (const { text, evidence } of news) {
    for (const number of text.match(/\d[\d,]*\d/g) ?? []) assert.ok(evidence?.includes(number), text);
  }
  assert.deepEqual((await studio.script(request({ writeUntil: undefined }))).lines, episode.lines);
});

test('what the model read for one listener is neither in its next answer nor on disk', { skip }, async () => {
  const prompt = { instructions: 'Answer briefly.', examples: [] };
  async function afterReading(secret: string) {
    const cacheDir = scratchDir();
    const host = openModel({ ...settings, cacheDir }) ?? assert.fail('There is no model.');
    const model = host.until(new AbortController().signal);
    const ask = (input: string) =>
      model.finishLine(prompt, { history: [], input, start: 'The secret word is', maxTokens: 60 });
    const own = await ask(`The secret word is ${secret}. What is the secret word?`);
    const next = await ask('What is the secret word?');
    await host.close();
    const folder = join(cacheDir, 'public/prompts');
    return { own, next, kept: await Promise.all((await readdir(folder)).map((name) => readFile(join(folder, name)))) };
  }
  const [first, second] = [await afterReading('pineapple'), await afterReading('walrus')];
  assert.match(first.own ?? '', /pineapple/i);
  assert.equal(first.next, second.next);
  assert.ok(first.kept.length === 1 && first.kept[0]?.equals(second.kept[0] as Buffer));
});

test('the model waits for the voices, and gives no answer once its time is up', { skip }, async () => {
  const host = hostOf();
  const choose = (stop: AbortSignal) =>
    host.until(stop).choose({ instructions: 'Answer Yes or No.', examples: [] }, 'Is ice cold?', ['Yes', 'No']);
  const untilLater = () => choose(new AbortController().signal);
  assert.ok(await untilLater());

  const voices = Promise.withResolvers<void>();
  void host.standAside(voices.promise);
  assert.equal(await choose(AbortSignal.timeout(1500)), null);
  voices.resolve();
  assert.ok(await untilLater());
});
