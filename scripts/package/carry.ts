import { cpSync, existsSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename, join, relative } from 'node:path';

/** A package's own dependencies are carried one by one; the rest only serves compiling or a GPU. */
const LEFT_OUT =
  /^(node_modules|gitRelease\.bundle|localBuilds|libonnxruntime_providers_(cuda|tensorrt)\.so)$|\.(map|d\.ts)$/;

/** Copies an installed package into `dist/node_modules`, with all that it requires but none of its optional extras. */
export function carry(name: string, root: string, dist: string, from = root): void {
  const folder = createRequire(join(from, 'package.json'))
    .resolve.paths(`${name}/`)
    ?.map((path) => join(path, name))
    .find((path) => existsSync(join(path, 'package.json')));
  if (!folder) throw new Error(`${name} is not installed`);
  const target = join(dist, relative(root, folder));
  if (existsSync(join(target, 'package.json'))) return;

  cpSync(folder, target, { recursive: true, filter: (path) => !LEFT_OUT.test(basename(path)) });
  const { dependencies = {} } = JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8'));
  for (const dependency of Object.keys(dependencies)) carry(dependency, root, dist, folder);
}
