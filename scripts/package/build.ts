// Builds `dist`, the form in which Daybrief is installed outside a checkout.
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, readFileSync, rmSync } from 'node:fs';
import { join, relative } from 'node:path';
import { carry } from './carry.ts';
import { compile } from './compile.ts';

const root = join(import.meta.dirname, '../..');
const dist = join(root, 'dist');

const DATA = [
  'samples',
  'apps/server/migrations',
  'apps/server/src/catalog/catalog.json',
  'apps/mobile/dist',
  'packages/studio/assets/kokoro',
  'packages/studio/assets/voices',
];
/** Installed in the usual way, these would also fetch most of a gigabyte of GPU libraries. */
const CARRIED = ['onnxruntime-node', 'node-llama-cpp'];

// npm also runs `prepare` after installing a checkout's own dependencies, where nothing is being packed.
const { npm_command: command, INIT_CWD: startedIn = root } = process.env;
if ((command === 'ci' || command === 'install') && !relative(root, startedIn).startsWith('..')) process.exit(0);

execFileSync(process.execPath, [join(root, 'scripts/build-web.ts')], { stdio: 'inherit' });
rmSync(dist, { recursive: true, force: true });
const imported = await compile(root, dist);
for (const path of DATA) {
  cpSync(join(root, path), join(dist, path), { recursive: true });
}
for (const name of CARRIED) carry(name, root, dist);

const { dependencies } = JSON.parse(readFileSync(join(root, 'package.json'), 'utf8'));
const missing = [...imported].filter((name) => !dependencies[name] && !existsSync(join(dist, 'node_modules', name)));
if (missing.length > 0) throw new Error(`The package imports ${missing.join(', ')}, which package.json does not list.`);
