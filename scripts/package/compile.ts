import { globSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { isBuiltin } from 'node:module';
import { relative, sep } from 'node:path';
import { build, type Plugin } from 'esbuild';

/**
 * Compiles the server and studio to JavaScript, since Node does not run TypeScript from an installed package.
 * `dist` mirrors the checkout, so that a file found relative to a source file is found there too.
 * Returns the names of the packages that the result imports.
 */
export async function compile(root: string, dist: string): Promise<Set<string>> {
  const imported = new Set<string>();
  const plugin: Plugin = {
    name: 'daybrief',
    setup(builder) {
      builder.onResolve({ filter: /^[^./]/ }, ({ path, kind }) => {
        if (kind === 'entry-point' || path.startsWith('@daybrief/')) return undefined;
        if (!isBuiltin(path)) imported.add(path.split('/', path.startsWith('@') ? 2 : 1).join('/'));
        return { external: true };
      });
      builder.onLoad({ filter: /\.ts$/ }, async ({ path }) => {
        const place = JSON.stringify(relative(root, path).replaceAll(sep, '/'));
        const contents = (await readFile(path, 'utf8'))
          .replaceAll('import.meta.url', `new URL(${place}, distUrl).href`)
          .replaceAll(".child.ts'", ".child.js'");
        return { contents, loader: 'ts' };
      });
    },
  };
  await build({
    absWorkingDir: root,
    entryPoints: [
      'apps/server/src/cli/main.ts',
      ...globSync('{apps/server,packages/studio}/src/**/*.child.ts', { cwd: root }),
    ],
    outbase: root,
    outdir: dist,
    chunkNames: 'chunks/[name]-[hash]',
    banner: {
      js: "const distUrl = import.meta.url.slice(0, import.meta.url.lastIndexOf('/dist/') + '/dist/'.length);",
    },
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node24',
    plugins: [plugin],
  });
  return imported;
}
