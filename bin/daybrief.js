#!/usr/bin/env node
// Starts on whatever Node the machine has, and hands over to the version that Daybrief brings.
import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

const require = createRequire(import.meta.url);
const manifest = require.resolve('node/package.json');
const node = join(dirname(manifest), require(manifest).bin.node);
const main = fileURLToPath(new URL('../dist/apps/server/src/cli/main.js', import.meta.url));
const args = [main, ...process.argv.slice(2)];

// Where Node can replace itself, the process keeps its id, so even a kill -9 reaches the server.
if (process.execve && process.platform !== 'win32') process.execve(node, [node, ...args], process.env);

const child = spawn(node, args, { stdio: 'inherit' });
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => child.kill(signal));
child.on('exit', (code) => process.exit(code ?? 1));
