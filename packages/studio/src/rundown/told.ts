import type { Embedder } from '../embedder/index.ts';
import { type Item, PUBLIC_SCOPE, type Scope, type ToldStory } from '../types.ts';
import { overlapOf } from './overlap.ts';
import { type Candidate, gistOf, pageOf, type Subject, subjectOf } from './subject.ts';
import type { RundownStory } from './types.ts';

/** What later episodes need to know of a story that was told from these source passages. */
export function toldStoryOf({ items, isRecap }: RundownStory, evidence: string[]): ToldStory {
  const newest = Math.max(...items.map((item) => item.publishedAt?.getTime() ?? 0));
  return {
    urls: items.flatMap((item) => item.url ?? []),
    gists: items.map((item) => ({ text: gistOf(item), isPublic: item.scope === PUBLIC_SCOPE })),
    evidence,
    ...(newest > 0 && { publishedAt: new Date(newest).toISOString() }),
    ...(isRecap && { isRecap }),
  };
}

/** What a listener's earlier episodes told. */
export interface Memory {
  /** The stories that were told from this very report. */
  toldFrom(item: Item): ToldStory[];
  /** The stories on the same matter as any of these reports. */
  toldAbout(reports: Candidate[]): ToldStory[];
}

export async function loadMemory(told: ToldStory[], embedder: Embedder, scope: Scope): Promise<Memory> {
  const stories = await Promise.all(
    told.map(async (story) => {
      const subjects = story.gists.map(async ({ text, isPublic }): Promise<Subject> => {
        const [title = '', opening] = text.split('\n');
        const vector = await embedder.embed(text, isPublic ? PUBLIC_SCOPE : scope);
        return subjectOf(title, [opening, ...story.evidence].join(' '), vector);
      });
      return { story, pages: new Set(story.urls.map(pageOf)), subjects: await Promise.all(subjects) };
    }),
  );
  return {
    toldFrom(item) {
      const gist = gistOf(item);
      const headline = gist.slice(0, gist.indexOf('\n') + 1);
      const page = item.url && pageOf(item.url);
      return stories.flatMap(({ story, pages }) =>
        story.gists.some(({ text }) => text === gist || (page && pages.has(page) && text.startsWith(headline)))
          ? story
          : [],
      );
    },
    toldAbout: (reports) =>
      stories.flatMap(({ story, subjects }) => (overlapOf(reports, subjects) === 'near-repeat' ? story : [])),
  };
}
