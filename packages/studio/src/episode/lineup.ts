import type { RundownStory } from '../rundown/index.ts';
import type { Entry } from './desk.ts';

const BATCH = 4;

/** The written stories in the rundown's order. Each is written only when the show might need it. */
export async function* lineUp(
  rundown: AsyncIterator<RundownStory>,
  write: (story: RundownStory) => Promise<Entry>,
  onUntellable: (entry: Entry) => void,
): AsyncGenerator<Entry> {
  for (let batch = await nextBatch(rundown); batch.length > 0; batch = await nextBatch(rundown)) {
    for (const entry of await Promise.all(batch.map(write))) {
      if (entry.script.facts.length === 0) onUntellable(entry);
      else yield entry;
    }
  }
}

async function nextBatch(rundown: AsyncIterator<RundownStory>): Promise<RundownStory[]> {
  const steps = await Promise.all(Array.from({ length: BATCH }, () => rundown.next()));
  return steps.flatMap((step) => (step.done ? [] : [step.value]));
}
