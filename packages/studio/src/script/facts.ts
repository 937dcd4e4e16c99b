import { tokensOf } from '../english/index.ts';
import { isCourtesy, isName } from './source/people.ts';
import type { Fact, Outline, Person, Point, Turn } from './types.ts';
import { capitalise } from './wording.ts';

/** A story's points as they go on air: in the language model's words as far as `turns` go, and plainly after that. */
export function factsOf({ points, people }: Outline, turns: Turn[], depth: number): Fact[] {
  const facts: Fact[] = [];
  for (const [index, point] of points.slice(0, depth).entries()) {
    const turn = turns[index];
    const question = turn?.question ?? null;
    facts.push({ point, text: turn?.text ?? plainLine(point, people, facts), question });
  }
  return facts;
}

/** The point, with a full name for each person whom the lines before it have not named. */
export function plainLine({ text }: Point, people: Person[], before: Fact[]): string {
  const strangers = people.filter(
    ({ surname }) => text.includes(surname) && !before.some((fact) => fact.text.includes(surname)),
  );
  return strangers.reduce(introduce, text);
}

function introduce(text: string, { surname, name, description }: Person): string {
  const tokens = tokensOf(text);
  const at = tokens.findIndex((token) => token.text === surname);
  const [before, token, after] = [tokens[at - 1], tokens[at], tokens[at + 1]];
  const isQuoted = token && text.lastIndexOf('“', token.start) > text.lastIndexOf('”', token.start);
  if (!token || isQuoted || (isName(before) && !isCourtesy(before)) || isName(after)) return text;
  const full = description && after?.pos === 'VERB' ? `${name}, ${description},` : name;
  return capitalise(text.slice(0, isCourtesy(before) ? before?.start : token.start) + full + text.slice(token.end));
}

/** The depths at which a story may end, least first. */
export function stopsOf({ points }: Outline): number[] {
  return points.flatMap((_, index) => (points[index + 1]?.isOwed ? [] : index + 1));
}
