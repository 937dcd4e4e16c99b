import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { basename, join, resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { type Item, openStudio, type Studio } from '@daybrief/studio';
import type { Measurement, Row } from '../bench/report.ts';
import { MODEL_SETTINGS, share } from './writing/model.ts';
import { type Label, readLabels, shuffled, type Versions, writePack } from './writing/pack.ts';
import { segmentOf } from './writing/segments.ts';
import { storiesOf } from './writing/stories.ts';

const OUT = resolve(process.env.EVAL_DIR ?? 'out/writing');
const QUICK_STORIES = 6;

const FIGURES: [what: string, counts: (label: Label) => unknown, target?: string][] = [
  ['a wrong statement', ({ wrong }) => wrong > 0, '5%'],
  ['a grave one', ({ grave }) => grave, 'none'],
  ['main point', ({ main }) => main, '95%'],
  ['confusing', ({ confusing }) => confusing],
  ['talk', ({ talk }) => talk, '80%'],
  ['would air', ({ air }) => air, '70%'],
  ['ranked first', ({ rank }) => rank === 1],
];

/** Writes each version that is not yet in the folder, then the shuffled pack, and totals the labels that are there. */
const measure: Measurement = async ({ corpus, quick }) => {
  if (!corpus) throw new Error('Name the corpus folder.');
  const items = quick
    ? (await storiesOf(corpus, 'tuning')).slice(0, QUICK_STORIES)
    : await storiesOf(corpus, 'judging');
  const settings = { ...MODEL_SETTINGS, cacheDir: join(OUT, 'cache'), fetchAllow: [] };
  const { EARLIER_CHECKOUT: earlier, WRITER_MODEL: model } = process.env;
  await mkdir(join(OUT, 'versions'), { recursive: true });

  // Two checkouts' runtimes cannot share a process, so an earlier release gets a run of its own.
  if (earlier) {
    const release = await import(pathToFileURL(resolve(earlier, 'packages/studio/src/index.ts')).href);
    await writeVersion('earlier', items, () =>
      release.openStudio({ ...settings, cacheDir: join(OUT, 'earlier-cache'), writerModel: 'none' }),
    );
  } else {
    await writeVersion('plain', items, () => openStudio({ ...settings, writerModel: 'none' }));
    if (model !== 'none') await writeVersion('model', items, () => openStudio(settings));
  }

  const versions = await readVersions();
  await writePack(join(OUT, 'pack'), items, versions);
  return totalsOf(items, versions, await readLabels(join(OUT, 'pack')));
};
export default measure;

async function writeVersion(name: string, items: Item[], open: () => Studio): Promise<void> {
  if (name in (await readVersions())) return;
  const studio = open();
  const segments: Record<string, string> = {};
  try {
    // An address keeps the folders that tell its kind, but leads nowhere: each item already has its text.
    for (const [index, item] of items.entries()) {
      console.error(`${name}: ${index + 1} of ${items.length}`);
      segments[item.id] = await segmentOf(
        studio,
        { ...item, url: item.url && `file://${URL.parse(item.url)?.pathname}` },
        index,
      );
    }
  } finally {
    await studio.close();
  }
  await writeFile(join(OUT, 'versions', `${name}.json`), JSON.stringify(segments, null, 1));
}

async function readVersions(): Promise<Versions> {
  const folder = join(OUT, 'versions');
  const read = async (name: string) => [
    basename(name, '.json'),
    JSON.parse(await readFile(join(folder, name), 'utf8')),
  ];
  return Object.fromEntries(await Promise.all((await readdir(folder)).map(read)));
}

function totalsOf(items: Item[], versions: Versions, labels: Record<string, Label>): Row[] {
  const names = items.flatMap(({ id }, index) => shuffled(versions, id, index));
  return [...Map.groupBy(names, ({ version }) => version)].flatMap(([version, own]): Row[] => {
    const judged = own.flatMap(({ name }) => labels[name] ?? []);
    const told = {
      what: `${version}: stories told; judged`,
      result: `${own.length} of ${items.length}; ${judged.length}`,
    };
    const figures = FIGURES.map(([what, counts, target]) => ({
      what: `${version}: ${what}`,
      result: share(judged, counts),
      target,
    }));
    return judged.length > 0 ? [told, ...figures] : [told];
  });
}
