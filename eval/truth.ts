import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Measurement, Row } from '../bench/report.ts';
import { findSupport } from '../packages/studio/src/script/check/index.ts';
import { openRewriter } from '../packages/studio/src/script/model/index.ts';
import { writeStory } from '../packages/studio/src/script/story/index.ts';
import { spokenOutlet } from '../packages/studio/src/script/wording.ts';
import { writtenCases } from '../packages/studio/tests/check/cases.ts';
import { modelsDir } from '../packages/studio/tests/support/folders.ts';
import { itemsIn, strangersIn } from './writing.ts';

const FACTS_A_STORY = 4;
const AMPLE_MS = 600_000;

interface Judged {
  isTrue: boolean;
  isKept: boolean;
}

const share = (count: number, total: number) => `${count} of ${total} (${Math.round((100 * count) / total)}%)`;

function rowsFor(name: string, lines: Judged[], targets: { caught: string; kept: string }): Row[] {
  const [faithful, unfaithful] = [lines.filter(({ isTrue }) => isTrue), lines.filter(({ isTrue }) => !isTrue)];
  const caught = unfaithful.filter(({ isKept }) => !isKept);
  const kept = faithful.filter(({ isKept }) => isKept);
  return [
    {
      what: `${name}: unsupported lines caught`,
      result: share(caught.length, unfaithful.length),
      target: targets.caught,
    },
    { what: `${name}: supported lines kept`, result: share(kept.length, faithful.length), target: targets.kept },
  ];
}

function writtenRows(): Row[] {
  const judged = writtenCases().map(({ source, line, error }) => ({
    isTrue: error === null,
    isKept: findSupport(source, [line]).every(({ supported }) => supported),
  }));
  return rowsFor('Written cases', judged, { caught: '98%', kept: '70%' });
}

async function claimRows(corpus: string): Promise<Row[]> {
  const articles: { source: string; lines: string[]; supported: boolean[] }[] = JSON.parse(
    await readFile(join(corpus, 'claims/claims.json'), 'utf8'),
  );
  const parts = Map.groupBy(articles, (_, index) => (index % 3 === 2 ? 'held back' : 'tuned on'));
  return [...parts].flatMap(([part, own]) => {
    const judged = own.flatMap(({ source, lines, supported }) =>
      findSupport(source, lines).map((found, index) => ({
        isTrue: supported[index] === true,
        isKept: found.supported,
      })),
    );
    return rowsFor(`QAGS, ${part}`, judged, { caught: '95%', kept: '80%' });
  });
}

async function modelRows(corpus: string, linesWanted: number): Promise<Row[]> {
  const writerModel = process.env.TEST_WRITER_MODEL ?? '';
  if (!existsSync(writerModel))
    return [{ what: 'Language model', result: 'skipped: set TEST_WRITER_MODEL to a GGUF file' }];
  const rewriter = openRewriter({ modelsDir, writerModel, writerThreads: 1 });
  const count = { lines: 0, unfounded: 0, reworded: 0, replaced: 0 };
  for (const item of await itemsIn(join(corpus, 'newsday'))) {
    if (count.lines >= linesWanted) break;
    const script = writeStory({ items: [item] });
    const options = { depth: FACTS_A_STORY, deadline: new Date(Date.now() + AMPLE_MS) };
    const written = await rewriter.rewrite({ items: [item] }, script, options);
    if (!written) throw new Error(`${writerModel} failed on "${item.title}".`);
    const credits = `${item.sourceTitle} ${spokenOutlet(item.sourceTitle)} ${item.author ?? ''}`;
    count.replaced += written.replacedLines - script.replacedLines;
    for (const [index, { text, evidence }] of written.facts.slice(0, FACTS_A_STORY).entries()) {
      count.lines++;
      if (text !== script.facts[index]?.text) count.reworded++;
      if (strangersIn(text, `${evidence} ${credits}`).length > 0) count.unfounded++;
    }
  }
  await rewriter.close();
  const { lines, unfounded, reworded, replaced } = count;
  return [
    {
      what: 'Language model: lines with a number, name or quote that their evidence lacks',
      result: `${unfounded} of ${lines}`,
      target: '0',
    },
    {
      what: 'Language model: its own lines kept; copied unchanged; refused',
      result: `${reworded}; ${lines - reworded - replaced}; ${replaced}`,
    },
  ];
}

const measure: Measurement = async ({ corpus, quick }) => {
  if (!corpus) return writtenRows();
  return [...writtenRows(), ...(await claimRows(corpus)), ...(await modelRows(corpus, quick ? 40 : 500))];
};
export default measure;
