import { Embedder } from '@daybrief/studio/embedder';
import type { Measurement, Row } from '../bench/report.ts';
import { DiskCache } from '../packages/studio/src/cache/index.ts';
import { modelsDir, scratchDir } from '../packages/studio/tests/support/folders.ts';
import { loadFollowUps, measureFollowUps } from './rundown/follow-ups.ts';
import { measureGrouping } from './rundown/grouping.ts';
import { loadMorning } from './rundown/mornings.ts';
import { measureRanking } from './rundown/ranking.ts';
import type { Tools } from './rundown/show.ts';
import { measureMutes, measureTaps } from './rundown/steering.ts';
import { openJudgedModel } from './writing/model.ts';

/** Which stories a show is offered, and in what order. Nothing is written or voiced. */
const measure: Measurement = async ({ corpus, quick }) => {
  if (!corpus) return [];
  const cache = new DiskCache(scratchDir());
  const tools = { cache, embedder: new Embedder(cache, { modelsDir }) };
  const fullday = loadMorning(corpus, 'fullday');
  const rows: Row[] = [
    ...(await measureGrouping(corpus, tools)),
    ...(await measureMutes(fullday, tools)),
    ...(await measureTaps(fullday, tools)),
  ];
  const followUps = Object.entries(loadFollowUps(corpus));
  async function judge(label: string, judging: Tools) {
    const found = await measureRanking(fullday, judging);
    for (const [name, cases] of followUps) found.push(...(await measureFollowUps(name, cases, judging)));
    rows.push(...found.map((row) => ({ ...row, what: `${label}: ${row.what}` })));
  }

  // The model comes last, since its cached answers would be used without it.
  await judge('No language model', tools);
  await using judged = quick ? null : await openJudgedModel();
  if (judged) await judge(judged.model.name, { ...tools, model: judged.model });
  return rows;
};

export default measure;
