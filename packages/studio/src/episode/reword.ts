import type { Rewriter } from '../script/model/index.ts';
import type { StoryScript } from '../script/types.ts';
import type { Shelf } from '../shelf.ts';
import { type Entry, storySlot } from './desk.ts';
import type { EpisodeOptions } from './types.ts';

/** Depths are rounded up to this, so that shows of different lengths share the model's work. */
const DEPTH_STEP = 4;

class NotReworded extends Error {}

/** Lets the language model reword the stories, top story first, for as long as there is time. */
export async function reword(
  entries: Entry[],
  { rewriter, shelf, deadline }: { rewriter: Rewriter; shelf: Shelf; deadline: Date },
  { onProgress, signal }: EpisodeOptions,
): Promise<void> {
  const model = await rewriter.available();
  if (!model) return;
  for (const [done, entry] of entries.entries()) {
    onProgress?.({ stage: 'scripting', done, total: entries.length });
    const depth = Math.min(entry.script.facts.length, Math.ceil(entry.depth / DEPTH_STEP) * DEPTH_STEP);
    const slot = storySlot(entry, model, depth);
    if (Date.now() >= deadline.getTime() && !(await shelf.find(slot))) continue;
    try {
      entry.script = await shelf.onceJson<StoryScript>(slot, async () => {
        const script = await rewriter.rewrite(entry.story, entry.script, { depth, deadline, signal });
        if (!script) throw new NotReworded();
        return script;
      });
    } catch (error) {
      if (!(error instanceof NotReworded)) throw error;
    }
  }
}
