import { similarity } from '../../embedder/index.ts';
import { countWords } from '../../english/index.ts';
import type { Passage, Section } from '../source/passages.ts';
import { isName } from '../source/people.ts';
import { isFit } from '../source/unfit.ts';
import type { Embed } from './piece.ts';

const PAID_FOR = /\b(sponsor\w*|together with|presented by|a message from|advertis\w+)\b/i;
/** Paragraphs less alike than this, on average, are a list of separate items. */
const LIST = 0.26;
/** A section at least this like the topic before it is more of that topic. */
const SAME_TOPIC = 0.42;
const LEAST_TOPIC_WORDS = 12;

const textOf = (passages: Passage[]) => passages.map(({ text }) => text).join(' ');

/** A newsletter's separate topics. An essay is one, whatever its subheadings. */
export async function topicsOf(sections: Section[], embed: Embed): Promise<Section[]> {
  const isPaidFor = (section?: Section) => PAID_FOR.test(section?.heading ?? '');
  const own = sections
    .filter(
      (section, index) =>
        !isPaidFor(section) && !(isPaidFor(sections[index - 1]) && sections[index - 1]?.passages.length === 0),
    )
    .filter(({ passages }) => countWords(textOf(passages.filter(isFit))) >= LEAST_TOPIC_WORDS);
  const vectorOf = ({ passages }: Section) => embed(textOf(passages.filter(isFit).slice(0, 4)));

  const topics: Section[] = [];
  for (const section of own) {
    const items = await itemsIn(section, vectorOf);
    const previous = topics.at(-1);
    const isMore =
      previous &&
      items.length === 1 &&
      (sharesName(previous, section) || similarity(await vectorOf(previous), await vectorOf(section)) >= SAME_TOPIC);
    if (isMore) topics.splice(-1, 1, { ...previous, passages: [...previous.passages, ...section.passages] });
    else topics.push(...items);
  }
  return topics;
}

/** Whether the second opens on two of the names that the first opened on. */
function sharesName(first: Section, second: Section): boolean {
  const namesIn = ({ passages }: Section) =>
    new Set(passages.slice(0, 2).flatMap(({ tokens }) => tokens.filter(isName).map(({ text }) => text)));
  return namesIn(first).intersection(namesIn(second)).size >= 2;
}

async function itemsIn(section: Section, vectorOf: (section: Section) => ReturnType<Embed>): Promise<Section[]> {
  const paragraphs = [...Map.groupBy(section.passages, ({ paragraph }) => paragraph).values()]
    .filter((passages) => passages.some(isFit))
    .map((passages) => ({ heading: null, passages }));
  const vectors = await Promise.all(paragraphs.map(vectorOf));
  // Each is compared with the most alike of those before it, since an article's paragraphs hang on its lead.
  const likeness = vectors
    .slice(1)
    .map((vector, index) => Math.max(...vectors.slice(0, index + 1).map((other) => similarity(vector, other))));
  const isList =
    likeness.length > 0 &&
    !paragraphs.slice(1).some((paragraph) => sharesName(paragraphs[0] as Section, paragraph)) &&
    likeness.reduce((sum, value) => sum + value) / likeness.length < LIST;
  return isList ? paragraphs : [section];
}
