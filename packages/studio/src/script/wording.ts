import { createHash } from 'node:crypto';
import { countWords } from '../english/index.ts';

export function capitalise(text: string): string {
  return text.replace(/^([“‘]?)(\p{Ll})(?!\p{Lu})/u, (_, quote, letter) => quote + letter.toUpperCase());
}

/** Stands in for chance, so that the same story and day always get the same words. */
export function numberFrom(seed: string): number {
  return createHash('sha1').update(seed).digest().readUInt32BE(0);
}

const SPOKEN_NAMES: Record<string, string> = {
  NYT: 'the New York Times',
  WSJ: 'the Wall Street Journal',
  'BBC News': 'the BBC',
  'EL PAÍS': 'El País',
  FT: 'the Financial Times',
  TheWeek: 'The Week',
};
const TAKES_THE =
  /^(BBC|CBC|AP|Associated Press|Guardian|Economist|Atlantic|Verge|Independent)$|^[A-Z].* (Times|Post|Journal|Herald|Tribune|Courier|Gazette|Telegraph|Chronicle|Globe|Observer)$/;

/** An outlet as a presenter names it in the middle of a sentence. */
export function spokenOutlet(sourceTitle: string): string {
  const name = sourceTitle
    .replace(/\p{Extended_Pictographic}|\uFE0F| (by [A-Z].*|in English|@ .*)$/gu, '')
    .replace(/^\S+@/, '')
    .replace(/[\s.!?:]+$/, '')
    .trim();
  if (!name || countWords(name) > 7) return 'one of your sources';
  if (Object.hasOwn(SPOKEN_NAMES, name)) return SPOKEN_NAMES[name] as string;
  return TAKES_THE.test(name) && !/^The /.test(name) ? `the ${name}` : name;
}
