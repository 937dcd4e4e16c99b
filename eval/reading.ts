import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { readArticle, readFeed, readMail } from '@daybrief/studio/read';
import type { Measurement, Row } from '../bench/report.ts';

interface Phrases {
  mustContain?: string[];
  mustNotContain?: string[];
}

interface ExpectedFeed {
  title: string;
  itemCount: number;
  firstItemTitle: string | null;
  firstItemPublished: string | null;
  encoding: string;
  quirks?: string[];
}

interface ExpectedArticle extends Phrases {
  title: string;
  alsoAcceptTitle?: string;
}

interface ExpectedMail extends Phrases {
  isVerification: boolean;
  code: string | null;
  confirmLink: string | null;
  originalSender?: string;
}

const measure: Measurement = async ({ corpus }) => {
  if (!corpus) return [];
  const overlaps: { precision: number; recall: number }[] = [];

  const feeds = await checkSet<ExpectedFeed>(corpus, 'feeds', async (path, expected) => {
    const isUndeclared = expected.quirks?.includes('not-well-formed-or-misdeclared');
    const contentType = isUndeclared ? `text/xml; charset=${expected.encoding}` : undefined;
    const { title, items } = readFeed(await readFile(path), { contentType });
    const { firstItemTitle, firstItemPublished } = expected;
    // Where the feed gives no title or no standard date, Daybrief may still find one.
    return {
      title: title === expected.title,
      count: items.length === expected.itemCount,
      'first title': !firstItemTitle || items[0]?.title === firstItemTitle,
      'first date':
        !firstItemPublished || Math.abs(Number(items[0]?.publishedAt) - Date.parse(firstItemPublished)) < 1000,
    };
  });

  const articles = await checkSet<ExpectedArticle>(corpus, 'articles', async (path, expected) => {
    const { title, text } = await readArticle(await readFile(path));
    overlaps.push(overlap(text, await readFile(path.replace(/html$/, 'txt'), 'utf8')));
    return { title: [expected.title, expected.alsoAcceptTitle].includes(title), ...checkPhrases(text, expected) };
  });

  const mail = await checkSet<ExpectedMail>(corpus, 'mail', async (path, expected) => {
    const { isVerification, code, confirmLink, sender, text } = await readMail(await readFile(path));
    return {
      kind: isVerification === expected.isVerification,
      code: code === expected.code,
      link: confirmLink === expected.confirmLink,
      sender: sender === (expected.originalSender ?? sender),
      ...checkPhrases(text, expected),
    };
  });

  const mean = (key: 'precision' | 'recall') =>
    (overlaps.reduce((sum, page) => sum + page[key], 0) / overlaps.length).toFixed(3);
  const result = `precision ${mean('precision')}, recall ${mean('recall')}`;
  return [feeds, articles, { what: 'Article text against the reference, by runs of four words', result }, mail];
};
export default measure;

async function checkSet<Expected>(
  corpus: string,
  set: string,
  check: (path: string, expected: Expected) => Promise<Record<string, boolean>>,
): Promise<Row> {
  const expectations: Record<string, Expected> = JSON.parse(await readFile(join(corpus, set, 'expected.json'), 'utf8'));
  const misses: string[] = [];
  for (const [file, expected] of Object.entries(expectations)) {
    const checks = await check(join(corpus, set, file), expected).catch((error: Error) => ({ [error.message]: false }));
    const failed = Object.entries(checks).flatMap(([name, passed]) => (passed ? [] : [name]));
    if (failed.length > 0) misses.push(`${file} (${failed.join(', ')})`);
  }
  const count = Object.keys(expectations).length;
  const result = [`${count - misses.length} of ${count}`, ...misses].join('; ');
  return { what: `Files in ${set} that give every expected value`, result, target: 'all' };
}

function checkPhrases(text: string, { mustContain = [], mustNotContain = [] }: Phrases): Record<string, boolean> {
  const flat = text.replace(/\s+/g, ' ');
  return {
    'lacks a phrase': mustContain.every((phrase) => flat.includes(phrase)),
    'keeps junk': !mustNotContain.some((phrase) => flat.includes(phrase)),
  };
}

function overlap(text: string, reference: string) {
  const [found, wanted] = [runsOfFour(text), runsOfFour(reference)];
  const shared = found.intersection(wanted).size;
  return { precision: shared / found.size, recall: shared / wanted.size };
}

function runsOfFour(text: string): Set<string> {
  const words = text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
  return new Set(words.slice(3).map((_, index) => words.slice(index, index + 4).join(' ')));
}
