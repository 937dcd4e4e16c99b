import { type Estimator, TOPICS, type Topic } from './estimate.ts';
import { type Group, itemsOf, outletsOf } from './group.ts';
import { whySoft } from './newsworthy.ts';
import type { Rating } from './questions.ts';
import type { TopicShares } from './rank.ts';
import type { Candidate } from './subject.ts';
import { deathTollOf } from './toll.ts';

const DAY_MS = 86_400_000;
/** In steps of importance: what twice the outlets add, and what a day's age or being a feature takes away. */
const COVERAGE_STEP = 0.5;
const AGE_STEP = 0.4;
const SOFT_STEP = 0.7;
/** The language model's share of a story's importance, where it has rated it. */
const RATING_SHARE = 0.4;
/** A listener who follows one topic alone values its stories this much more than others, beyond their importance. */
const INTEREST = 1.2;

/** A general source carries every topic, so only a specialised one's topic is taken for that of its items. */
export function topicOf({ item, vector }: Candidate, estimate: Estimator): Topic {
  return TOPICS.find((topic) => topic !== 'world' && topic === item.topic) ?? estimate(vector).topic;
}

/** Each source has one vote, however much it publishes. */
export function topicSharesOf(candidates: Candidate[], estimate: Estimator): TopicShares {
  const sources = Map.groupBy(candidates, ({ item }) => item.sourceTitle);
  const shares: TopicShares = new Map();
  for (const own of sources.values()) {
    for (const topic of own.map((candidate) => topicOf(candidate, estimate)))
      shares.set(topic, (shares.get(topic) ?? 0) + 1 / own.length / sources.size);
  }
  return shares;
}

export function worthOf(
  group: Group,
  { rating, topicShare, estimate, now }: { rating?: Rating; topicShare: number; estimate: Estimator; now: Date },
): number {
  const items = itemsOf(group);
  const estimated = group.reduce((sum, { vector }) => sum + estimate(vector).importance, 0) / group.length;
  const judged = estimated + RATING_SHARE * ((rating?.importance ?? estimated) - estimated);
  const importance = Math.max(judged, ...group.map((report) => importanceOfToll(report, estimate)));
  const newest = Math.max(...items.map((item) => item.publishedAt?.getTime() ?? now.getTime() - DAY_MS));
  const steps =
    importance +
    COVERAGE_STEP * Math.log2(outletsOf(items).size) -
    AGE_STEP * Math.min(2, Math.max(0, now.getTime() - newest) / DAY_MS) -
    (items.every((item) => whySoft(item).length > 0) ? SOFT_STEP : 0);
  return Math.max(0.5, steps) * (1 + INTEREST * topicShare);
}

/** Three deaths make a story a 4 and thirty a 5. A firm that "kills 200 jobs" is on another topic. */
function importanceOfToll({ item, vector }: Candidate, estimate: Estimator): number {
  const toll = estimate(vector).topic === 'world' ? deathTollOf(item.title) : 0;
  return toll > 0 ? Math.min(5.5, 3.5 + Math.log10(toll)) : 0;
}
