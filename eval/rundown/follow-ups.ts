import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { toldStoryOf } from '@daybrief/studio/rundown';
import type { Row } from '../../bench/report.ts';
import { item, NOW } from '../../packages/studio/tests/support/items.ts';
import { rankedStories, type Tools } from './show.ts';

type Report = { title: string; text: string };
export type FollowUp = Record<'first' | 'outcome' | 'repeat', Report>;

export function loadFollowUps(corpus: string): Record<string, FollowUp[]> {
  const [tuning = '', judging = ''] = readFileSync(new URL('../data/follow-ups.txt', import.meta.url), 'utf8').split(
    '----',
  );
  return {
    'follow-ups.json (tuned on)': JSON.parse(readFileSync(join(corpus, 'follow-ups.json'), 'utf8')),
    'our tuning cases': casesIn(tuning),
    'our judging cases': casesIn(judging),
  };
}

function casesIn(list: string): FollowUp[] {
  const blocks = list.trim().split('\n\n');
  return blocks
    .filter((block) => !block.startsWith('#'))
    .map((block) => {
      const [first, outcome, repeat] = block.split('\n').map((line) => {
        const [title, text] = line.split(' | ');
        return { title, text };
      });
      return { first, outcome, repeat } as FollowUp;
    });
}

export async function measureFollowUps(name: string, cases: FollowUp[], tools: Tools): Promise<Row[]> {
  const told = { outcome: 0, repeat: 0 };
  let updates = 0;
  for (const { first, ...next } of cases) {
    const heard = item('Wire', first.title, first.text);
    const memory = [toldStoryOf({ items: [heard], isUpdate: false, isRecap: false }, [first.text])];
    for (const kind of ['outcome', 'repeat'] as const) {
      const items = [item('Post', next[kind].title, next[kind].text)];
      const [story] = await rankedStories({ asOf: NOW, items }, tools, { told: memory });
      if (story) told[kind]++;
      if (kind === 'outcome' && story?.isUpdate) updates++;
    }
  }
  return [
    {
      what: `${name}, of ${cases.length}: outcomes told (as updates); repeats told`,
      result: `${told.outcome} (${updates}); ${told.repeat}`,
      target: 'all; at most 1 in 6 with the model',
    },
  ];
}
