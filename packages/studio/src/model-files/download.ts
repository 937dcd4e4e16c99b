import { type FileHandle, open, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { ifMissing } from '../system/index.ts';
import { checksumOf } from './seal.ts';
import type { ModelFile, ModelOptions } from './types.ts';

const DEFAULT_HUB = 'https://huggingface.co';
const STALL_MS = 120_000;
const PARTIAL_CONTENT = 206;
const RANGE_NOT_SATISFIABLE = 416;

const MEANINGS: Record<number, string> = {
  401: 'the model is private, or its name is wrong',
  403: 'access is refused',
  404: 'it has no such file',
  429: 'too many requests',
};

/** Fills `draft` with the file, continuing where an earlier attempt stopped. Gives its checksum. */
export async function download(file: ModelFile, draft: string, options: ModelOptions): Promise<string> {
  const hub = (process.env.HF_ENDPOINT || DEFAULT_HUB).replace(/\/+$/, '');
  try {
    for (;;) {
      const outcome = await transfer(hub, file, draft, options);
      const sha256 = outcome !== 'changed' && (await checksumOf(draft));
      await rm(versionPath(draft), { force: true });
      const isRightSize = !file.bytes || (await stat(draft)).size === file.bytes;
      if (sha256 && isRightSize && sha256 === (file.sha256 ?? sha256)) return sha256;
      await rm(draft);
      if (outcome === 'fresh') throw new Error('what arrived is not the expected file');
    }
  } catch (error) {
    options.signal?.throwIfAborted();
    throw new Error(
      `Could not download ${file.path} of ${file.repo} from ${URL.parse(hub)?.host ?? hub}: ${reasonOf(error)}. ` +
        `Try again, or put the file at ${draft.replace(/\.part$/, '')}`,
      { cause: error },
    );
  }
}

/** Where a draft's version of the file is noted. Without a checksum, nothing else would show that it has changed. */
const versionPath = (draft: string) => `${draft}.version`;

async function transfer(
  hub: string,
  file: ModelFile,
  draft: string,
  options: ModelOptions,
): Promise<'fresh' | 'resumed' | 'changed'> {
  await using output = await open(draft, 'a');
  const { size } = await output.stat();
  const stall = new AbortController();
  using watchdog = setTimeout(() => stall.abort(new Error('the hub stopped answering')), STALL_MS);
  const response = await ask(hub, file, {
    headers: { 'accept-encoding': 'identity', ...(size > 0 && { range: `bytes=${size}-` }) },
    signal: AbortSignal.any([stall.signal, ...(options.signal ? [options.signal] : [])]),
  });
  if (response.status === RANGE_NOT_SATISFIABLE && size > 0) return file.sha256 ? 'resumed' : 'changed';
  if (!response.ok) {
    const meaning = MEANINGS[response.status];
    throw new Error(`the hub answered ${response.status}${meaning ? ` (${meaning})` : ''}`);
  }
  const { headers } = response;
  if (!file.sha256 && headers.get('content-type')?.startsWith('text/html')) {
    await response.body?.cancel();
    throw new Error('a web page arrived in its place');
  }

  const start = response.status === PARTIAL_CONTENT ? size : 0;
  const totalBytes = file.bytes ?? start + Number(headers.get('content-length'));
  const version = `${headers.get('etag') ?? headers.get('last-modified')} ${totalBytes}`;
  if (start > 0 && !file.sha256 && version !== (await readFile(versionPath(draft), 'utf8').catch(ifMissing))) {
    await response.body?.cancel();
    return 'changed';
  }
  await output.truncate(start);
  await writeFile(versionPath(draft), version);
  await append(response, output, (received) => {
    watchdog.refresh();
    const doneBytes = start + received;
    options.onDownload?.({ name: file.repo, doneBytes, totalBytes: Math.max(totalBytes, doneBytes) });
  });
  return start > 0 ? 'resumed' : 'fresh';
}

/** The known revision outlives a new upload, but some mirrors serve only `main`. */
async function ask(hub: string, { repo, path, revision }: ModelFile, request: RequestInit): Promise<Response> {
  const response = await fetch(`${hub}/${repo}/resolve/${revision ?? 'main'}/${path}`, request);
  if (response.ok) return response;
  await response.body?.cancel();
  return revision && response.status !== RANGE_NOT_SATISFIABLE ? ask(hub, { repo, path }, request) : response;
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

/** `fetch` says only "fetch failed", and keeps the reason in `cause`. */
function reasonOf(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return (error.cause ? reasonOf(error.cause) : error.message) || 'the hub cannot be reached';
}
