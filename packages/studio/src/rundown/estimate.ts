import { type Embedder, similarity, type Vector } from '../embedder/index.ts';
import { PUBLIC_SCOPE } from '../types.ts';
import { EXAMPLE_HEADLINES, EXAMPLE_PROMOTIONS } from './example-headlines.ts';

export type Topic = keyof typeof EXAMPLE_HEADLINES;
export const TOPICS = Object.keys(EXAMPLE_HEADLINES) as Topic[];

/** What a text is taken to be, by the example headlines that are nearest to it in meaning. */
export interface Estimate {
  /** From 1 to 5, as the examples are marked. */
  importance: number;
  topic: Topic;
  /** From 0 to 1, as is the next. */
  topicCertainty: number;
  promotion: number;
}
export type Estimator = (vector: Vector) => Estimate;

interface Example {
  headline: string;
  importance: number;
  topic: Topic | null;
}

/** An example that is this much less alike than another counts for about a third as much. */
const SPREAD = 0.06;

/** A text that is less like its nearest example than this is taken for a minor story. */
const UNKNOWN = { likeness: 0.3, importance: 2.3 };

const linesOf = (list: string) => list.trim().split('\n');
const EXAMPLES: Example[] = [
  ...TOPICS.flatMap((topic) =>
    linesOf(EXAMPLE_HEADLINES[topic]).map((line) => ({ headline: line.slice(2), importance: Number(line[0]), topic })),
  ),
  ...linesOf(EXAMPLE_PROMOTIONS).map((headline) => ({ headline, importance: 1, topic: null })),
];

/** The embedder hands every listener the same vector for a text. */
const estimates = new WeakMap<Vector, Estimate>();

export async function loadEstimator(embedder: Embedder): Promise<Estimator> {
  const examples = await Promise.all(EXAMPLES.map(({ headline }) => embedder.embed(headline, PUBLIC_SCOPE)));
  return (vector) => {
    const estimate = estimates.get(vector) ?? weigh(examples.map((example) => similarity(vector, example)));
    estimates.set(vector, estimate);
    return estimate;
  };
}

function weigh(likenesses: number[]): Estimate {
  const weights = likenesses.map((likeness) => Math.exp(likeness / SPREAD));
  const total = weights.reduce((sum, weight) => sum + weight);
  const mean = (measure: (example: Example) => number) =>
    EXAMPLES.reduce((sum, example, index) => sum + measure(example) * (weights[index] as number), 0) / total;
  const shares = TOPICS.map((topic) => mean((example) => Number(example.topic === topic)));
  const topicCertainty = Math.max(...shares);
  const known = total / (total + Math.exp(UNKNOWN.likeness / SPREAD));
  return {
    importance: known * mean((example) => example.importance) + (1 - known) * UNKNOWN.importance,
    topic: TOPICS[shares.indexOf(topicCertainty)] as Topic,
    topicCertainty,
    promotion: mean((example) => Number(example.topic === null)),
  };
}
