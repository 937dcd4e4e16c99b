import { Embedder } from '@daybrief/studio/rundown';
import type { Measurement, Row } from '../bench/report.ts';
import { Shelf } from '../packages/studio/src/shelf.ts';
import { modelsDir, scratchDir } from '../packages/studio/tests/support/folders.ts';
import { loadFollowUps, measureFollowUps } from './rundown/follow-ups.ts';
import { measureGrouping } from './rundown/grouping.ts';
import { loadMorning } from './rundown/mornings.ts';
import { measureRanking } from './rundown/ranking.ts';
import { measureMutes, measureTaps } from './rundown/steering.ts';

/** Which stories a show is offered, and in what order. Nothing is written or voiced. */
const measure: Measurement = async ({ corpus }) => {
  if (!corpus) return [];
  const shelf = new Shelf(scratchDir());
  const tools = { shelf, embedder: new Embedder(shelf, { modelsDir }) };
  const fullday = loadMorning(corpus, 'fullday');
  const rows: Row[] = [
    ...(await measureGrouping(corpus, tools)),
    ...(await measureMutes(fullday, tools)),
    ...(await measureTaps(fullday, tools)),
    ...(await measureRanking(fullday, tools)),
  ];
  for (const [name, cases] of Object.entries(loadFollowUps(corpus)))
    rows.push(...(await measureFollowUps(name, cases, tools)));
  return rows;
};

export default measure;
