import assert from 'node:assert/strict';
import { createHash, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { dirname } from 'node:path';
import { type TestContext, test } from 'node:test';
import { ensureModel, modelPath } from '../../src/models/index.ts';
import { scratchDir } from '../support/folders.ts';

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
  response.writeHead(206).end(CONTENT.subarray(start));
};
const half = (response: ServerResponse, then?: () => void) =>
  response.writeHead(200, { 'content-length': CONTENT.length }).write(CONTENT.subarray(0, CONTENT.length / 2), then);

/** A hub that gives these answers in turn. */
async function startHub(context: TestContext, ...answers: Answer[]) {
  const requests: IncomingMessage[] = [];
  const server = createServer((request, response) => answers[requests.push(request) - 1]?.(request, response));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  context.after(() => server.close().closeAllConnections());
  process.env.HF_ENDPOINT = `http://127.0.0.1:${(server.address() as AddressInfo).port}/`;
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
