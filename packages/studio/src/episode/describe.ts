import type { NoteItem } from '@daybrief/contract';
import { layOut } from '../mix/index.ts';
import { toldStoryOf } from '../rundown/index.ts';
import type { Show } from '../script/types.ts';
import type { Item, Line } from '../types.ts';
import type { Entry } from './desk.ts';
import type { Episode } from './types.ts';

const RULES = 'rules';

/** The notes, transcript and record of a show whose stories are in running order. */
export function describe(
  show: Show,
  entries: Entry[],
  durationOf: (line: Line) => number,
): Omit<Episode, 'quietDay' | 'unreadable'> {
  const lines = show.segments.flatMap((segment) => segment.lines);
  const quoted = new Set(lines.map((line) => line.source?.itemId));
  const noted = entries.flatMap(({ story }) =>
    story.items.filter(
      (item) => quoted.has(item.id) || item === story.items.find((other) => other.sourceTitle === item.sourceTitle),
    ),
  );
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
    writer: entries.find(({ script }) => script.writer !== RULES)?.script.writer ?? RULES,
    replacedLines: entries.reduce((sum, { script }) => sum + script.replacedLines, 0),
    told: entries.map(({ group, script, depth }) =>
      toldStoryOf(
        group,
        script.facts.slice(0, depth).map((fact) => fact.evidence),
      ),
    ),
    toldItemIds: entries.flatMap(({ group }) => group.items.map((item) => item.id)),
  };
}

function noteOf({ title, url, sourceTitle, text }: Item): NoteItem {
  return { title: title || `${text.split(/\s+/, 10).join(' ')}…`, url, sourceTitle };
}
