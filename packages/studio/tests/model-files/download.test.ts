import assert from 'node:assert/strict';
import { createHash, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdir, readFile, truncate, utimes, writeFile } from 'node:fs/promises';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { dirname } from 'node:path';
import { describe, type TestContext, test } from 'node:test';
import { ensureModel, findDamagedModels, modelPath } from '../../src/model-files/index.ts';
import { scratchDir } from '../support/folders.ts';
import { listen } from '../support/site.ts';

const CONTENT = randomBytes(300_000);
const FILE = {
  repo: 'maker/model',
  path: 'onnx/model.onnx',
  sha256: createHash('sha256').update(CONTENT).digest('hex'),
};

type Answer = (request: IncomingMessage, response: ServerResponse) => void;

const whole: Answer = (_, response) => response.end(CONTENT);
const ranged: Answer = (request, response) => {
  const start = Number(request.headers.range?.match(/\d+/)?.[0]);
  response.writeHead(206, { 'content-length': CONTENT.length - start }).end(CONTENT.subarray(start));
};
const half = (response: ServerResponse, then?: () => void) =>
  response.writeHead(200, { 'content-length': CONTENT.length }).write(CONTENT.subarray(0, CONTENT.length / 2), then);

/** A hub that gives these answers in turn. */
async function startHub(context: TestContext, ...answers: Answer[]) {
  const requests: IncomingMessage[] = [];
  const { server, url, close } = await listen((request, response) =>
    answers[requests.push(request) - 1]?.(request, response),
  );
  context.after(() => server.listening && close());
  process.env.HF_ENDPOINT = `${url}/`;
  const modelsDir = scratchDir();
  return { server, requests, modelsDir, path: modelPath(FILE, modelsDir) };
}

async function place(path: string, content: Uint8Array | string): Promise<void> {
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, content);
}

test('callers that ask together share one download, which reports its progress', async (context) => {
  const { requests, modelsDir, path } = await startHub(context, whole);
  let last: unknown;
  const ask = () => ensureModel(FILE, { modelsDir, onDownload: (progress) => (last = progress) });
  assert.deepEqual(await Promise.all([ask(), ask(), ask()]), [path, path, path]);
  assert.deepEqual(await readFile(path), CONTENT);
  assert.deepEqual(
    requests.map(({ url }) => url),
    ['/maker/model/resolve/main/onnx/model.onnx'],
  );
  assert.deepEqual(last, { name: 'maker/model', doneBytes: CONTENT.length, totalBytes: CONTENT.length });
});

test('a dropped connection is not taken for a whole file', async (context) => {
  const { modelsDir, path } = await startHub(context, (_, response) => half(response, () => response.destroy()));
  await assert.rejects(ensureModel({ repo: FILE.repo, path: FILE.path }, { modelsDir }), /Could not download/);
  assert.equal(existsSync(path), false);
});

for (const [outcome, second] of [
  ['continues', ranged],
  ['starts again if the hub ignores ranges', whole],
] as const) {
  test(`an interrupted download ${outcome}`, async (context) => {
    const { requests, modelsDir, path } = await startHub(context, (_, response) => half(response), second);
    const stop = new AbortController();
    const interrupted = ensureModel(FILE, { modelsDir, signal: stop.signal, onDownload: () => stop.abort() });
    await assert.rejects(interrupted, { name: 'AbortError' });
    assert.equal(existsSync(path), false);
    assert.deepEqual(await readFile(await ensureModel(FILE, { modelsDir })), CONTENT);
    assert.match(requests[1]?.headers.range ?? '', /^bytes=[1-9]/);
  });
}

describe('a download without a checksum', () => {
  const file = { repo: FILE.repo, path: FILE.path };
  const tagged =
    (etag: string, answer: Answer): Answer =>
    (request, response) =>
      answer(request, response.setHeader('etag', etag));

  async function interrupt(modelsDir: string): Promise<void> {
    const stop = new AbortController();
    await assert.rejects(ensureModel(file, { modelsDir, signal: stop.signal, onDownload: () => stop.abort() }));
  }

  test('continues', async (context) => {
    const { requests, modelsDir } = await startHub(
      context,
      tagged('a', (_, response) => half(response)),
      tagged('a', ranged),
    );
    await interrupt(modelsDir);
    assert.deepEqual(await readFile(await ensureModel(file, { modelsDir })), CONTENT);
    assert.equal(requests.length, 2);
  });

  test('starts again when the hub’s file has changed', async (context) => {
    const newer = randomBytes(1000);
    const { modelsDir } = await startHub(
      context,
      tagged('a', (_, response) => half(response)),
      tagged('b', ranged),
      (_, response) => response.end(newer),
    );
    await interrupt(modelsDir);
    assert.deepEqual(await readFile(await ensureModel(file, { modelsDir })), newer);
  });

  test('takes no web page for the model', async (context) => {
    const { modelsDir } = await startHub(context, (_, response) =>
      response.setHeader('content-type', 'text/html').end('Hotel Wi-Fi'),
    );
    await assert.rejects(ensureModel(file, { modelsDir }), /web page/);
  });

  test('is fetched again once it is cut short', async (context) => {
    const { modelsDir, path } = await startHub(context, whole, whole);
    await truncate(await ensureModel(file, { modelsDir }), 1000);
    await ensureModel(file, { modelsDir });
    assert.deepEqual(await readFile(path), CONTENT);
  });
});

test('the known revision is asked for first, and then main', async (context) => {
  const { requests, modelsDir } = await startHub(context, (_, response) => response.writeHead(404).end(), whole);
  await ensureModel({ ...FILE, revision: 'abc' }, { modelsDir });
  assert.deepEqual(
    requests.map(({ url }) => url?.split('/')[4]),
    ['abc', 'main'],
  );
});

test('a damaged file is replaced, and stays with its cause named while that fails', async (context) => {
  const { modelsDir, path } = await startHub(context, (_, response) => response.writeHead(404).end(), whole);
  await place(path, CONTENT.subarray(0, 1000));
  await assert.rejects(ensureModel(FILE, { modelsDir }), /is damaged.*no such file/);
  assert.equal(existsSync(path), true);
  assert.deepEqual(await readFile(await ensureModel(FILE, { modelsDir })), CONTENT);
});

test('damage that leaves a file’s size and time alone is found by reading it through', async (context) => {
  const { modelsDir, path } = await startHub(context, whole);
  for (const content of [CONTENT, CONTENT.toReversed()]) {
    await place(path, content);
    await utimes(path, 1000, 1000);
    await ensureModel(FILE, { modelsDir });
  }
  assert.deepEqual(await findDamagedModels(modelsDir), [path]);
  assert.deepEqual(await readFile(await ensureModel(FILE, { modelsDir })), CONTENT);
  assert.deepEqual(await findDamagedModels(modelsDir), []);
});

test('a damaged draft is thrown away', async (context) => {
  const { modelsDir, path } = await startHub(context, ranged, whole);
  await place(`${path}.part`, 'not the start of the model');
  assert.deepEqual(await readFile(await ensureModel(FILE, { modelsDir })), CONTENT);
});

test('a file with the wrong checksum is refused', async (context) => {
  const { modelsDir, path } = await startHub(context, (_, response) => response.end('<html>Hotel Wi-Fi</html>'));
  await assert.rejects(ensureModel(FILE, { modelsDir }), /not the expected file/);
  assert.equal(existsSync(path), false);
});

test('a refusal or a missing connection is named, with the place to put the file', async (context) => {
  const refuse: Answer = (_, response) => response.writeHead(403, { connection: 'close' }).end();
  const { server, modelsDir, path } = await startHub(context, refuse);
  await assert.rejects(ensureModel(FILE, { modelsDir }), /the hub answered 403/);
  await once(server.close(), 'close');
  await assert.rejects(
    ensureModel(FILE, { modelsDir }),
    ({ message }: Error) => message.includes('ECONNREFUSED') && message.endsWith(path),
  );
});

test('a file that the operator placed is used without asking the hub', async (context) => {
  const { requests, modelsDir, path } = await startHub(context);
  await place(path, CONTENT);
  assert.equal(await ensureModel(FILE, { modelsDir }), path);
  assert.equal(requests.length, 0);
});

test('a model cannot be named outside its folder', () => {
  assert.throws(() => modelPath({ repo: 'maker/model', path: '../../../file' }, 'models'), /cannot name/);
});
