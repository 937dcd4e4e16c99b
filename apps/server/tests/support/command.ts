import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const MAIN = fileURLToPath(new URL('../../src/cli/main.ts', import.meta.url));

export type Environment = Record<string, string | undefined>;

/** Starts the `daybrief` command in a process of its own, with only these settings. */
export function startCommand(words: string[], environment: Environment) {
  const child = spawn(process.execPath, [MAIN, ...words], { env: { PATH: process.env.PATH, ...environment } });
  const output = { stdout: '', stderr: '' };
  for (const stream of ['stdout', 'stderr'] as const) {
    child[stream].setEncoding('utf8').on('data', (text) => {
      output[stream] += text;
    });
  }
  const ended = once(child, 'close').then(([exitCode]) => ({ ...output, exitCode: exitCode as number | null }));

  return {
    pid: child.pid,
    output,
    ended,
    /** Resolves with the pattern's first group once it has been printed. */
    async printed(stream: 'stdout' | 'stderr', pattern: RegExp): Promise<string> {
      for (;;) {
        const found = pattern.exec(output[stream])?.[1];
        if (found !== undefined) return found;
        const hasEnded = await Promise.race([once(child[stream], 'data').then(() => false), ended]);
        if (hasEnded) throw new Error(`daybrief ${words[0]} ended early: ${output.stderr}`);
      }
    },
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
  };
}

export const runCommand = (words: string[], environment: Environment) => startCommand(words, environment).ended;

/** `daybrief serve`, once it listens. */
export async function startServeCommand(environment: Environment) {
  const command = startCommand(['serve'], environment);
  return { ...command, url: await command.printed('stderr', /"url":"([^"]+)"/) };
}
