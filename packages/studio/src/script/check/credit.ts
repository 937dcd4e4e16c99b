import { SAYING } from './lexicon.ts';
import { frameLength } from './speaker.ts';
import { opening, type Word } from './words.ts';

const OUTLET =
  /\b(?:bbc|npr|cnn|cnbc|abc|cbs|nbc|pbs|afp|ap|reuters|bloomberg|guardian|jazeera|politico|axios|economist|verge|wired|technica|techcrunch|news|times|post|journal|tribune|herald|gazette|courier|chronicle|telegraph|press|weekly|media)$/;

export const isOutlet = (name: string) => OUTLET.test(name.toLowerCase());

/** "A cites B as saying…" claims what "B said…" does, when A is the item's own outlet. */
export function withoutRelay(line: string, names: string[]): string {
  const outlet = names.find((name) =>
    [`${name}, citing `, `${name} cites `].some((start) => line.toLowerCase().startsWith(start.toLowerCase())),
  );
  if (!outlet) return line;
  const rest = line.slice(outlet.length);
  const direct = rest
    .replace(/^, citing ([^,]+), reports that /, 'According to $1, ')
    .replace(/^ cites ([^,]+?) as saying /, '$1 said ');
  return direct === rest ? line : direct;
}

/** With no outlet given, "The BBC reports that…" is taken for the show's own credit, and not for news. */
function looksLikeCredit(speaker: Word[], verb: Word): boolean {
  return (
    /^(?:reports|according)$/.test(verb.text) &&
    speaker.length <= 4 &&
    isOutlet(speaker.map((word) => word.text).join(' '))
  );
}

/** A sentence without its credit to the outlet or author; undefined when it has none. */
export function withoutCredit(words: Word[], credits: Set<string>): Word[] | undefined {
  const length = frameLength(words);
  const verb = words[length - 1];
  if (!verb) return undefined;
  const speaker = words.slice(0, length - 1).filter((word) => word.text !== 'writing');
  const isCredit = credits.size > 0 ? speaker.every((word) => credits.has(word.key)) : looksLikeCredit(speaker, verb);
  const isPlain = SAYING.has(verb.stem) || verb.stem === 'argu';
  return isCredit && isPlain ? opening(words.slice(length), { link: '', afterPause: false }) : undefined;
}
