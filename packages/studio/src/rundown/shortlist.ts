import type { Estimator } from './estimate.ts';
import type { Group } from './group.ts';
import { askRating, type Rating } from './questions.ts';
import { type Contender, Ranking, type TopicShares } from './rank.ts';
import type { RundownRequest, RundownTools } from './types.ts';
import { topicOf, worthOf } from './worth.ts';

/** About twice the stories that a show tells. */
const shortlistLength = (minutes: number) => 10 + Math.round(2.5 * minutes);
/** The model takes some news of a product for an advertisement, so the examples have to agree a little. */
const PROMOTION = { rated: 0.9, estimated: 0.15 };

interface Judging {
  shares: TopicShares;
  estimate: Estimator;
  weightOf(group: Group): number;
}

/**
 * Ranks stories by their estimates, has the language model rate the first of them, and ranks again.
 * Ratings that other listeners left outside this shortlist are not used, so they cannot change its order.
 */
export async function rankStories(
  groups: Group[],
  { shares, estimate, weightOf }: Judging,
  { airsAt, minutes }: RundownRequest,
  tools: RundownTools,
): Promise<Ranking> {
  function contenderOf(group: Group, rating?: Rating): Contender {
    const topic = topicOf(group[0], estimate);
    const worth = worthOf(group, { rating, estimate, topicShare: shares.get(topic) ?? 0, now: airsAt });
    return { group, topic, worth: worth * weightOf(group) };
  }

  const contenders = new Map(groups.map((group) => [group, contenderOf(group)]));
  const byEstimate = new Ranking([...contenders.values()], shares);
  for (let places = shortlistLength(minutes); places > 0; places--) {
    const next = byEstimate.takeBest();
    if (!next) break;
    byEstimate.countAsTold(next);
    const [{ item, vector }] = next.group;
    const rating = await askRating(item, tools);
    if (!rating) continue;
    const isPromotion = rating.promotion >= PROMOTION.rated && estimate(vector).promotion >= PROMOTION.estimated;
    if (isPromotion) contenders.delete(next.group);
    else contenders.set(next.group, contenderOf(next.group, rating));
  }
  return new Ranking([...contenders.values()], shares);
}
