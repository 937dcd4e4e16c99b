import { createHash } from 'node:crypto';
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Item } from '@daybrief/studio';
import { z } from 'zod';

const STORIES_A_FILE = 14;
const MOST_SOURCE_CHARS = 14_000;

/** Each version's segment for each story, by the story's id. A missing one was not told. */
export type Versions = Record<string, Record<string, string>>;

const labelsSchema = z.record(
  z.string(),
  z.object({
    main: z.boolean(),
    wrong: z.int(),
    grave: z.boolean(),
    confusing: z.boolean(),
    talk: z.boolean(),
    air: z.boolean(),
    rank: z.int(),
  }),
);
export type Label = z.infer<typeof labelsSchema>[string];

/** The versions that told a story, in an order that gives nothing away, each with its name in the pack: "7B". */
export function shuffled(versions: Versions, id: string, index: number): { version: string; name: string }[] {
  const lot = (version: string) => createHash('sha1').update(`${version} ${id}`).digest('hex');
  return Object.keys(versions)
    .filter((version) => versions[version]?.[id])
    .sort((a, b) => lot(a).localeCompare(lot(b)))
    .map((version, at) => ({ version, name: `${index + 1}${'ABCDEF'[at]}` }));
}

export async function writePack(folder: string, items: Item[], versions: Versions): Promise<void> {
  const pages = items.map(({ id, sourceTitle, title, summary, text }, index) =>
    [
      `# Story ${index + 1}: ${title} (${sourceTitle})`,
      '## Source',
      [summary ?? [], text.slice(0, MOST_SOURCE_CHARS)].flat().join('\n\n'),
      ...shuffled(versions, id, index).map(({ version, name }) => `## Segment ${name}\n\n${versions[version]?.[id]}`),
    ].join('\n\n'),
  );
  await mkdir(folder, { recursive: true });
  for (const [index, own] of Map.groupBy(pages, (_, at) => Math.floor(at / STORIES_A_FILE))) {
    await writeFile(join(folder, `stories-${index + 1}.md`), own.join('\n\n'));
  }
}

/** What the judges left beside the pack, as `labels*.json`. */
export async function readLabels(folder: string): Promise<Record<string, Label>> {
  const names = (await readdir(folder)).filter((name) => name.startsWith('labels') && name.endsWith('.json'));
  const parts = await Promise.all(
    names.map(async (name) => labelsSchema.parse(JSON.parse(await readFile(join(folder, name), 'utf8')))),
  );
  return Object.assign({}, ...parts);
}
