import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { splitSentences } from '../../packages/studio/src/english/sentences.ts';

/** From each of the corpus's pages, the first sentence of a length that would be aired and with a name in it. */
export async function newsSentences(corpus: string): Promise<string[]> {
  const folder = join(corpus, 'fullday');
  const files = (await readdir(folder)).filter((file) => file.endsWith('.txt')).sort();
  const texts = await Promise.all(files.map((file) => readFile(join(folder, file), 'utf8')));
  return texts.flatMap((text) => splitSentences(text).find(isAirable) ?? []);
}

function isAirable(sentence: string): boolean {
  const words = sentence.split(' ').length;
  return words >= 12 && words <= 32 && sentence.endsWith('.') && / \p{Lu}\p{Ll}+ \p{Lu}\p{Ll}/u.test(sentence);
}
