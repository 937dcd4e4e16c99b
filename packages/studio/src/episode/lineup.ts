import type { Group } from '../rundown/group.ts';
import { outletsOf } from '../rundown/rank.ts';
import type { Entry } from './desk.ts';

const BATCH = 8;
/** A story of so few lines is a brief. A run of them makes a choppy show. */
const BRIEF_FACTS = 2;
/** Briefs and essays are held back only while fuller stories may still be found this far down the rundown. */
const PATIENCE = 24;

/** The written stories in the order they are offered a place. Each is written only when the show might need it. */
export async function* lineUp(
  rundown: IteratorObject<Group>,
  write: (group: Group) => Promise<Entry>,
  onUntellable: (entry: Entry) => void,
): AsyncGenerator<Entry> {
  const heard = new Set<string>();
  const held: Entry[] = [];
  for (let batch = nextBatch(rundown); batch.length > 0; batch = nextBatch(rundown)) {
    for (const entry of await Promise.all(batch.map(write))) {
      const [{ sourceTitle, kind }] = entry.story.items;
      const isLone = kind === 'feed' && outletsOf(entry.story.items).size === 1;
      const isMinor = entry.script.isPersonal || (heard.has(sourceTitle) && entry.script.facts.length <= BRIEF_FACTS);
      if (entry.script.facts.length === 0) {
        onUntellable(entry);
      } else if (isLone && isMinor) {
        held.push(entry);
      } else {
        heard.add(sourceTitle);
        yield entry;
      }
    }
    yield* held.splice(0, Math.max(0, held.length - PATIENCE));
  }
  yield* held;
}

/** `take` would close the rundown after the first batch. */
function nextBatch(rundown: Iterator<Group>): Group[] {
  return Array.from({ length: BATCH }, () => rundown.next()).flatMap((step) => (step.done ? [] : [step.value]));
}
