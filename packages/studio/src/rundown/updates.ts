import { shareKnown, splitSentences, termsOf } from '../english/index.ts';
import type { Item, Scope, ToldStory } from '../types.ts';
import { type Change, changeSince, hasNewDeed } from './change.ts';
import type { Group } from './group.ts';
import { askAlreadyHeard } from './questions.ts';
import { gistOf } from './subject.ts';
import type { RundownTools } from './types.ts';

/** How sure the language model has to be that a report was heard, by what the words alone suggest. */
const SURE_OF_REPEAT: Record<Change, number> = { outcome: 0.8, unsure: 0.7, none: 0.5 };
const REPORTS_ASKED_ABOUT = 3;
const PASSAGE_SENTENCES = 4;
/** Reports of one stage of a story come closer together than this. */
const LATER_STAGE_MS = 10 * 3_600_000;
const COMPARED_CHARS = 1200;

const timeOf = (item: Item) => item.publishedAt?.getTime() ?? Number.NaN;

/** Those of a story's reports that say something that the listener has not heard. */
export async function reportsWithNews(
  reports: Item[],
  earlier: ToldStory[],
  listenerScope: Scope,
  tools: RundownTools,
): Promise<Item[]> {
  const heard = earlier.flatMap(({ gists, evidence }) =>
    [...gists.map(({ text }) => text), ...evidence].flatMap(splitSentences),
  );
  const heardUpTo = Math.max(...earlier.map(({ publishedAt }) => (publishedAt ? Date.parse(publishedAt) : 0)));
  const later = reports
    .filter((item) => !(timeOf(item) < heardUpTo))
    .map((item) => ({ item, change: changeSince(heard.join('\n'), item) }));
  const outcomes = later.filter(({ change }) => change === 'outcome');
  const isPublic = earlier.every(({ gists }) => gists.every((gist) => gist.isPublic));

  // Beside a report of the outcome, one that is merely in other words would tell the old news.
  for (const suspects of [outcomes, later.filter((report) => !outcomes.includes(report))]) {
    const withNews: Item[] = [];
    for (const { item, change } of suspects.slice(0, REPORTS_ASKED_ABOUT)) {
      const claim = claimOf(item);
      const chance = await askAlreadyHeard(
        passageFor(claim, heard),
        claim,
        isPublic ? item.scope : listenerScope,
        tools,
      );
      const isNews =
        chance === null
          ? change !== 'none' || (await hasNewDeed(heard.join('\n'), item, tools.embedder, listenerScope))
          : chance < SURE_OF_REPEAT[change];
      if (isNews) withNews.push(item);
    }
    if (withNews.length > 0) return withNews;
  }
  return [];
}

function claimOf(item: Item): string {
  const [headline, opening = ''] = gistOf(item).split('\n');
  return [headline, splitSentences(opening)[0]].filter(Boolean).join('. ');
}

function passageFor(claim: string, heard: string[]): string {
  const terms = termsOf(claim);
  const nearest = [...new Set(heard)]
    .map((sentence) => ({ sentence, share: shareKnown(terms, termsOf(sentence)) }))
    .sort((a, b) => b.share - a.share)
    .slice(0, PASSAGE_SENTENCES);
  return nearest.map(({ sentence }) => (sentence.endsWith('.') ? sentence : `${sentence}.`)).join(' ');
}

/** Leaves out Monday's "hiker missing" when Tuesday's "hiker found" has come before either was told. */
export function latestStageOf(group: Group): Group {
  const isOvertaken = (item: Item) =>
    item.kind === 'feed' &&
    group.some(
      (other) =>
        timeOf(other.item) - timeOf(item) >= LATER_STAGE_MS &&
        changeSince(`${item.title}\n${item.text}`.slice(0, COMPARED_CHARS), other.item) === 'outcome',
    );
  return group.filter(({ item }) => !isOvertaken(item)) as Group;
}
