import { readFileSync } from 'node:fs';
import { BUILT_IN } from './names.ts';
import { plainWords } from './plain.ts';
import { anyOf, END, pattern } from './words.ts';

/** Written forms and how to say them, ready to apply. */
export interface Pronunciations {
  readonly sayings: ReadonlyMap<string, string>;
  readonly pattern: RegExp;
}

function compile(sayings: Map<string, string>): Pronunciations {
  return { sayings, pattern: pattern(String.raw`(?<![\p{L}\d])${anyOf(sayings.keys())}${END}`) };
}

function parse(text: string, file: string): [string, string][] {
  return text.split(/\r\n?|\n/).flatMap((raw, index): [string, string][] => {
    const line = raw.replace(/\p{Cf}|\s#\s.*/gu, '').trim();
    if (line === '' || line.startsWith('#')) return [];
    const [written, said, ...extra] = line.split(/[=＝]/).map((part) => plainWords(part).replace(/^"(.*)"$/, '$1'));
    if (!written || !said || extra.length > 0) {
      throw new Error(`${file}, line ${index + 1}: expected "written = spoken", such as "Siobhan = shivawn".`);
    }
    return [[written, said]];
  });
}

function readList(file: string): string {
  let bytes: Buffer;
  try {
    bytes = readFileSync(file);
  } catch (cause) {
    throw new Error(`Cannot read the pronunciation list ${file}: ${(cause as Error).message}`, { cause });
  }
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new Error(`The pronunciation list ${file} is not UTF-8 text. Save it as UTF-8.`, { cause });
  }
}

/** The built-in list, with the operator's file on top of it. */
export function loadPronunciations(file?: string): Pronunciations {
  return compile(new Map([...BUILT_IN, ...(file ? parse(readList(file), file) : [])]));
}

export function pronounce(text: string, list: Pronunciations): string {
  return text.replace(list.pattern, (written) => list.sayings.get(written) ?? written);
}
