import type { Story } from '../../types.ts';
import type { StoryScript } from '../types.ts';

export function writeStory({ items: [item] }: Story): StoryScript {
  const sentences = item.text.split(/\n+|(?<=[a-z]{3}[.!?])\s+(?=[A-Z])/);
  const facts = sentences
    .filter((text) => /^[A-Z].{30,200}\.$/.test(text))
    .slice(0, 14)
    .map((text) => ({ text, item: 0, evidence: text }));
  return { title: item.title, facts, writer: 'rules', replacedLines: 0 };
}
