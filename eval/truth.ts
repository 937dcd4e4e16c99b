import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { LanguageModel } from '@daybrief/studio/language-model';
import { findSupport } from '@daybrief/studio/script';
import type { Measurement, Row } from '../bench/report.ts';
import { writtenCases } from '../packages/studio/tests/script/claims.ts';
import { openJudgedModel, share } from './writing/model.ts';

interface Claim {
  source: string;
  line: string;
  isTrue: boolean;
}

async function rowsFor(name: string, claims: Claim[], model?: LanguageModel): Promise<Row[]> {
  const judged = await Array.fromAsync(claims, async ({ source, line, isTrue }) => {
    const [found] = await findSupport(source, [line], model);
    return { isTrue, isKept: found?.supported === true };
  });
  const [faithful, unfaithful] = [judged.filter(({ isTrue }) => isTrue), judged.filter(({ isTrue }) => !isTrue)];
  const what = `${name}, ${model ? 'with the model' : 'rules alone'}`;
  return [
    { what: `${what}: unsupported lines caught`, result: share(unfaithful, ({ isKept }) => !isKept), target: '95%' },
    { what: `${what}: supported lines kept`, result: share(faithful, ({ isKept }) => isKept), target: model && '85%' },
  ];
}

async function qagsOf(corpus: string): Promise<Map<string, Claim[]>> {
  const articles: { source: string; lines: string[]; supported: boolean[] }[] = JSON.parse(
    await readFile(join(corpus, 'claims/claims.json'), 'utf8'),
  );
  const claims = articles.flatMap(({ source, lines, supported }, index) =>
    lines.map((line, at) => ({ source, line, isTrue: supported[at] === true, isHeldBack: index % 3 === 2 })),
  );
  return Map.groupBy(claims, ({ isHeldBack }) => (isHeldBack ? 'QAGS, held back' : 'QAGS, tuned on'));
}

/** A quick run shows the model only the lines that were held back. */
const measure: Measurement = async ({ corpus, quick }) => {
  const written = writtenCases().map(({ error, ...claim }) => ({ ...claim, isTrue: error === null }));
  const sets = new Map([['Written cases, tuned on', written], ...(corpus ? await qagsOf(corpus) : [])]);
  await using judge = await openJudgedModel();
  const rows: Row[] = [];
  for (const [name, claims] of sets) {
    rows.push(...(await rowsFor(name, claims)));
    if (judge && (!quick || name.endsWith('held back'))) rows.push(...(await rowsFor(name, claims, judge.model)));
  }
  return rows;
};
export default measure;
