import type { NoteItem } from '@daybrief/contract';
import { layOut } from '../mix/index.ts';
import { toldStoryOf } from '../rundown/index.ts';
import type { Show } from '../script/types.ts';
import type { Item, Line } from '../types.ts';
import type { Entry } from './supply.ts';
import type { Episode } from './types.ts';

const RULES = 'rules';
const MOST_NOTES_A_STORY = 8;

/** The notes, transcript and record of a show whose stories are in running order. */
export function describe(
  show: Show,
  entries: Entry[],
  durationOf: (line: Line) => number,
): Omit<Episode, 'quietDay' | 'unreadable'> {
  const lines = show.segments.flatMap((segment) => segment.lines);
  const stories = [...Map.groupBy(entries, ({ story }) => story)];
  // The report that was told, then one from each other outlet that has the story.
  const noted = stories.flatMap(([story, [entry]]) => {
    const reports = [(entry as Entry).item, ...story.items.filter(({ id }) => id !== entry?.item.id)];
    return reports
      .filter((item) => item === reports.find((other) => other.sourceTitle === item.sourceTitle))
      .slice(0, MOST_NOTES_A_STORY);
  });
  const layout = layOut(show.segments, durationOf);
  return {
    title: show.title,
    durationSec: Math.round(layout.durationSec),
    showNotes: noted.map(noteOf),
    chapters: layout.chapters,
    lines: lines.map(({ voice, text, source }, index) => ({
      voice,
      text,
      ...(layout.lines[index] as { startSec: number; endSec: number }),
      note: source && noted.findIndex((item) => item.id === source.itemId),
      evidence: source?.evidence ?? null,
    })),
    writer: entries.find(({ writer }) => writer)?.writer ?? RULES,
    replacedLines: entries.flatMap(({ turns, depth }) => turns.slice(0, depth)).filter(({ text }) => text === null)
      .length,
    told: stories.map(([story, own]) =>
      toldStoryOf(
        story,
        own.flatMap(({ facts, depth }) => facts.slice(0, depth).map(({ point }) => point.sentence)),
      ),
    ),
    toldItemIds: stories.flatMap(([story]) => story.items.map((item) => item.id)),
  };
}

function noteOf({ title, url, sourceTitle, text }: Item): NoteItem {
  return { title: title || `${text.split(/\s+/, 10).join(' ')}…`, url, sourceTitle };
}
