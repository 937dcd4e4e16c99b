import type { Group } from '../rundown/group.ts';
import { outletsOf } from '../rundown/rank.ts';
import type { Entry } from './desk.ts';

const BATCH = 8;
/** A story of so few lines is a brief. A run of them makes a choppy show. */
const BRIEF_FACTS = 2;
/** How many stories of each kind are held back while the rundown is searched for better ones. */
const PATIENCE = { minor: 24, thin: 40 };

/** The written stories in the order they are offered a place. Each is written only when the show might need it. */
export async function* lineUp(
  rundown: IteratorObject<Group>,
  write: (group: Group) => Promise<Entry>,
  onUntellable: (entry: Entry) => void,
): AsyncGenerator<Entry> {
  const heard = new Set<string>();
  const held = { minor: [] as Entry[], thin: [] as Entry[] };
  for (let batch = nextBatch(rundown); batch.length > 0; batch = nextBatch(rundown)) {
    for (const entry of await Promise.all(batch.map(write))) {
      const standing = standingOf(entry, heard);
      if (entry.script.facts.length === 0) {
        onUntellable(entry);
      } else if (standing !== 'full') {
        held[standing].push(entry);
      } else {
        heard.add(entry.story.items[0].sourceTitle);
        yield entry;
      }
    }
    yield* held.minor.splice(0, Math.max(0, held.minor.length - PATIENCE.minor));
    if (held.thin.length > PATIENCE.thin)
      yield* held.minor.length > 0 ? held.minor.splice(0) : held.thin.splice(0, BATCH);
  }
  yield* held.minor;
  yield* held.thin;
}

/** `thin`: a single line, or a piece whose point may never arrive. `minor`: an essay, or one more brief from an outlet. */
function standingOf({ story, script }: Entry, heard: Set<string>): 'full' | 'minor' | 'thin' {
  const [{ sourceTitle, kind }] = story.items;
  const { facts, isFeature, isPersonal } = script;
  if (kind !== 'feed') return 'full';
  if (outletsOf(story.items).size > 1) return facts.length > 1 ? 'full' : 'minor';
  const isBrief = facts.length <= BRIEF_FACTS;
  if (facts.length === 1 || (isFeature && (isPersonal || isBrief))) return 'thin';
  return isPersonal || isFeature || (isBrief && heard.has(sourceTitle)) ? 'minor' : 'full';
}

/** `take` would close the rundown after the first batch. */
function nextBatch(rundown: Iterator<Group>): Group[] {
  return Array.from({ length: BATCH }, () => rundown.next()).flatMap((step) => (step.done ? [] : [step.value]));
}
