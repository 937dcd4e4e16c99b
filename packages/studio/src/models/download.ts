import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { type FileHandle, open, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import type { ModelFile, ModelOptions } from './types.ts';

const DEFAULT_HUB = 'https://huggingface.co';
const STALL_MS = 120_000;
const PARTIAL_CONTENT = 206;
const RANGE_NOT_SATISFIABLE = 416;

/** Fills `draft` with the file, continuing where an earlier attempt stopped. */
export async function download(file: ModelFile, draft: string, options: ModelOptions): Promise<void> {
  const hub = (process.env.HF_ENDPOINT || DEFAULT_HUB).replace(/\/+$/, '');
  try {
    // Without a checksum, nothing would show that the earlier bytes belong to another version of the file.
    if (!file.sha256) await rm(draft, { force: true });
    const resumed = await transfer(hub, file, draft, options);
    if (await isWhole(file, draft)) return;
    await rm(draft);
    if (!resumed) throw new Error('what arrived is not the expected file');
  } catch (error) {
    options.signal?.throwIfAborted();
    throw new Error(
      `Could not download ${file.path} of ${file.repo} from ${new URL(hub).host}: ${reasonOf(error)}. ` +
        `Try again with a connection, or put the file at ${draft.replace(/\.part$/, '')}`,
      { cause: error },
    );
  }
  await download(file, draft, options);
}

/** Says whether the draft still holds bytes of an earlier attempt. */
async function transfer(hub: string, file: ModelFile, draft: string, options: ModelOptions): Promise<boolean> {
  await using output = await open(draft, 'a');
  const { size } = await output.stat();
  const stall = new AbortController();
  using watchdog = setTimeout(() => stall.abort(new Error('the hub stopped answering')), STALL_MS);
  const response = await fetch(`${hub}/${file.repo}/resolve/main/${file.path}`, {
    headers: { 'accept-encoding': 'identity', ...(size > 0 && { range: `bytes=${size}-` }) },
    signal: AbortSignal.any([stall.signal, ...(options.signal ? [options.signal] : [])]),
  });
  if (!response.ok) {
    await response.body?.cancel();
    if (size > 0 && response.status === RANGE_NOT_SATISFIABLE) return true;
    throw new Error(`the hub answered ${response.status}`);
  }
  const start = response.status === PARTIAL_CONTENT ? size : 0;
  const totalBytes = file.bytes ?? start + Number(response.headers.get('content-length'));
  await output.truncate(start);
  await append(response, output, (received) => {
    watchdog.refresh();
    const doneBytes = start + received;
    options.onDownload?.({ name: file.repo, doneBytes, totalBytes: Math.max(totalBytes, doneBytes) });
  });
  return start > 0;
}

async function append(response: Response, output: FileHandle, onProgress: (bytes: number) => void): Promise<void> {
  let received = 0;
  for await (const chunk of response.body ?? []) {
    await output.appendFile(chunk);
    received += chunk.length;
    onProgress(received);
  }
  await output.sync();
}

async function isWhole({ sha256, bytes }: ModelFile, path: string): Promise<boolean> {
  const hash = createHash('sha256');
  const stream = createReadStream(path);
  await pipeline(stream, hash);
  return (!bytes || stream.bytesRead === bytes) && (!sha256 || hash.digest('hex') === sha256);
}

/** `fetch` says only "fetch failed", and keeps the reason in `cause`. */
function reasonOf(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return (error.cause ? reasonOf(error.cause) : error.message) || 'the hub cannot be reached';
}
