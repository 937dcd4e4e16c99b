import { execFileSync } from 'node:child_process';
import { existsSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { sharedCacheDir } from '../../packages/studio/tests/support/folders.ts';

const VENV = join(dirname(sharedCacheDir), 'hearing');
const PACKAGES = ['torch', 'transformers', 'miniaudio', 'jiwer'];

export interface Recording {
  path: string;
  text: string;
  /** Stretches of the file, in seconds, that together cover it and each fit Whisper's 30 seconds. */
  windows: [number, number][];
}

export interface Hearing {
  words: number;
  errors: number;
  misheard: string[];
}

/** Needs Python 3. Its packages are installed into the user's cache on first use. */
export function hear(recordings: Recording[]): Hearing[] {
  const python = join(VENV, 'bin', 'python');
  const installed = join(VENV, 'installed');
  if (!existsSync(installed)) {
    execFileSync('python3', ['-m', 'venv', VENV]);
    execFileSync(python, ['-m', 'pip', 'install', '--quiet', ...PACKAGES]);
    writeFileSync(installed, '');
  }
  const script = fileURLToPath(new URL('./transcribe.py', import.meta.url));
  return JSON.parse(execFileSync(python, [script], { input: JSON.stringify(recordings), stdio: 'pipe' }).toString());
}
