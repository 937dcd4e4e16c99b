import type { Item, Story } from '../../types.ts';
import { checkLine } from '../check/index.ts';
import { readPassage } from '../check/passage.ts';
import { isReport } from '../check/words.ts';
import type { Fact, StoryScript } from '../types.ts';
import { countWords, spokenOutlet } from '../wording.ts';
import { MOST_WORDS } from './prompt.ts';

/** The share of a line's words that a rewording must keep to be the same news. */
const SAME_NEWS = 0.6;
const NOT_SPEECH = /[<>{}*_#`\\|]|\p{Extended_Pictographic}|https?:/u;

const wordsIn = (text: string) => readPassage(text).flatMap((sentence) => sentence.words);
const gist = (text: string) =>
  wordsIn(text)
    .map((word) => word.key)
    .join(' ');

function isWholeSpeech(text: string): boolean {
  if (
    countWords(text) > MOST_WORDS ||
    NOT_SPEECH.test(text) ||
    !/^["“]?(?:\P{Ll}|\p{Ll}+\p{Lu}).*\.["”’]?$/u.test(text)
  )
    return false;
  const sentences = readPassage(text);
  const hasVerbs = sentences.every(({ forms }) =>
    [...(forms[0]?.subjects.values() ?? [])].some((subject) => subject.length > 0),
  );
  return hasVerbs && new Set(sentences.map((sentence) => gist(sentence.text))).size === sentences.length;
}

/** Later lines rely on the people that this one introduces, and the credit to the outlet is one of its names. */
function keepsNews(text: string, original: string): boolean {
  const [words, had] = [wordsIn(text), wordsIn(original)];
  const kept = had.filter((word) => words.some((own) => own.key === word.key || (isReport(own) && isReport(word))));
  const essential = had.filter((word) => word.isName || word.kind === 'number' || isReport(word));
  return kept.length >= had.length * SAME_NEWS && essential.every((word) => kept.includes(word));
}

function isAcceptable(text: string, fact: Fact, item: Item, others: Fact[]): boolean {
  const names = [item.sourceTitle, spokenOutlet(item.sourceTitle), item.author ?? 'the author'];
  return (
    isWholeSpeech(text) &&
    keepsNews(text, fact.text) &&
    !others.some((other) => gist(other.text) === gist(text)) &&
    checkLine(text, fact.evidence, { names, publishedAt: item.publishedAt }).supported
  );
}

/** Puts the model's wording in place of each fact's wherever it passes; `offers` has one entry for each fact tried. */
export function applyOffers(
  story: Story,
  script: StoryScript,
  offers: (string | undefined)[],
  writer: string,
): StoryScript {
  const facts = [...script.facts];
  let { replacedLines } = script;
  for (const [index, text] of offers.entries()) {
    const fact = facts[index];
    const item = fact && story.items[fact.item];
    if (!item || text === fact.text) continue;
    if (text && isAcceptable(text, fact, item, facts.toSpliced(index, 1))) facts[index] = { ...fact, text };
    else replacedLines++;
  }
  return { ...script, facts, writer, replacedLines };
}
