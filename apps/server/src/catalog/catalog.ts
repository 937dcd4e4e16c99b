import { readFile } from 'node:fs/promises';
import { type Catalog, type CatalogSource, catalogSourceSchema, packSchema } from '@daybrief/contract';
import { z } from 'zod';

export interface LoadedCatalog extends Catalog {
  find(id: string): CatalogSource | undefined;
}

const BUILT_IN = new URL('./catalog.json', import.meta.url);

const entrySchema = catalogSourceSchema.extend({
  feedUrl: z.url({ protocol: /^https?$/, normalize: true, error: 'must be an http or https address' }),
  packIds: z.array(z.string()).default([]),
});

const fileSchema = z
  .object({ sources: z.array(entrySchema), packs: z.array(packSchema).default([]) })
  .superRefine(({ sources, packs }, check) => {
    const seen = { id: new Set<string>(), feedUrl: new Set<string>() };
    for (const [index, source] of sources.entries()) {
      const refuse = (field: string, message: string) =>
        check.addIssue({ code: 'custom', path: ['sources', index, field], message });
      for (const field of ['id', 'feedUrl'] as const) {
        if (seen[field].has(source[field])) refuse(field, 'is used twice');
        seen[field].add(source[field]);
      }
      if (!source.packIds.every((id) => packs.some((pack) => pack.id === id))) refuse('packIds', 'names no pack');
    }
  });

/** Reads the operator's catalog file, or the built-in one. */
export async function loadCatalog(file: string | URL = BUILT_IN): Promise<LoadedCatalog> {
  try {
    // The decoder drops the byte order mark that some editors save.
    const catalog = fileSchema.parse(JSON.parse(new TextDecoder().decode(await readFile(file))));
    const byId = new Map(catalog.sources.map((source) => [source.id, source]));
    return { ...catalog, find: (id) => byId.get(id) };
  } catch (cause) {
    const reason = cause instanceof z.ZodError ? `\n${z.prettifyError(cause)}` : (cause as Error).message;
    throw new Error(`The catalog ${file} cannot be used: ${reason}`, { cause });
  }
}
