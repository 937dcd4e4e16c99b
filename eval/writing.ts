import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { ShowFormat, TranscriptLine } from '@daybrief/contract';
import { type Episode, type Item, openStudio, PUBLIC_SCOPE } from '@daybrief/studio';
import { outletName, readFeed } from '@daybrief/studio/read';
import type { Measurement, Row } from '../bench/report.ts';
import { splitSentences } from '../packages/studio/src/script/check/index.ts';
import { writeStory } from '../packages/studio/src/script/story/index.ts';
import { countWords, spokenOutlet } from '../packages/studio/src/script/wording.ts';
import { modelsDir } from '../packages/studio/tests/support/folders.ts';

const FORMATS: ShowFormat[] = ['solo', 'duo', 'guest'];
const TWO_DAYS_MS = 48 * 3_600_000;

const measure: Measurement = async ({ corpus, quick }) => {
  if (!corpus) throw new Error('Name the corpus folder.');
  const morning = await itemsIn(join(corpus, 'newsday'));
  const { asOf } = JSON.parse(await readFile(join(corpus, 'newsday/manifest.json'), 'utf8'));
  const shows = await showsOf(morning, new Date(asOf), quick ? [3] : [3, 5, 10, 20]);
  const others = quick ? [] : await itemsIn(join(corpus, 'feeds'));
  return [...truthRows([...morning, ...others]), ...showRows(shows)];
};
export default measure;

export async function itemsIn(folder: string): Promise<Item[]> {
  const items: Item[] = [];
  for (const name of await readdir(folder)) {
    const feed = await readFile(join(folder, name))
      .then((bytes) => readFeed(bytes, {}))
      .catch(() => null);
    // Without addresses, no page is fetched.
    for (const [index, item] of feed?.items.entries() ?? []) {
      const sourceTitle = outletName(feed?.title ?? name);
      items.push({ ...item, id: `${name} ${index}`, kind: 'feed', url: null, sourceTitle, scope: PUBLIC_SCOPE });
    }
  }
  return items;
}

interface Sample {
  format: ShowFormat;
  minutes: number;
  episode: Episode;
}

async function showsOf(items: Item[], airsAt: Date, lengths: number[]): Promise<Sample[]> {
  const cacheDir = await mkdtemp(join(tmpdir(), 'daybrief-writing-'));
  const studio = openStudio({ cacheDir, modelsDir, fetchAllow: [], writerModel: 'none' });
  const request = {
    items,
    airsAt,
    since: new Date(airsAt.getTime() - TWO_DAYS_MS),
    timeZone: 'UTC',
    told: [],
    scope: 'eval',
  };
  const samples: Sample[] = [];
  try {
    for (const format of FORMATS) {
      const cast = { format, host: 'af_bella', partner: format === 'solo' ? null : 'am_fenrir' } as const;
      for (const minutes of lengths)
        samples.push({ format, minutes, episode: await studio.script({ ...request, minutes, cast }) });
    }
  } finally {
    await studio.close();
    await rm(cacheDir, { recursive: true });
  }
  return samples;
}

/** Plain string matching that shares nothing with the checker. */
export function strangersIn(line: string, known: string): string[] {
  const wordsOf = (text: string) => text.toLowerCase().match(/\d+(?:[.,]\d+)*|\p{L}+/gu) ?? [];
  const source = new Set(wordsOf(known));
  const numbersAndNames = line.match(/\d+(?:[.,]\d+)*|(?<=[\p{L},:] )\p{Lu}\p{L}*/gu) ?? [];
  const words = numbersAndNames.map((word) => word.toLowerCase());
  const isNamedDay = (word: string) =>
    /day$/.test(word) && /yesterday|today|tomorrow|tonight|last night|this (morning|afternoon|evening)/i.test(known);
  // The speaker's name may interrupt a quotation in print.
  const spoken = known.match(/“[^“”]+”|"[^"]+"/g)?.join(' ') ?? '';
  const quoted = (line.match(/“[^“”]+”/g) ?? []).filter(
    (quote) => ![known, spoken].some((text) => wordsOf(text).join(' ').includes(wordsOf(quote).join(' '))),
  );
  return [...words.filter((word) => !source.has(word) && !isNamedDay(word)), ...quoted];
}

function truthRows(items: Item[]): Row[] {
  const scripts = items.map((item) => ({ item, script: writeStory({ items: [item] }) }));
  const lines = scripts.flatMap(({ item, script }) => script.facts.map((fact) => ({ ...fact, item })));
  const unfounded = lines.filter(({ item, text, evidence }) => {
    const credits = `${item.sourceTitle} ${spokenOutlet(item.sourceTitle)} ${item.author ?? ''}`;
    const strangers = strangersIn(text, `${evidence} ${credits}`);
    if (strangers.length > 0) console.error(`${strangers.join(', ')} is not in the source of: ${text}`);
    return strangers.length > 0 || !(item.text.includes(evidence) || item.title.includes(evidence));
  });
  const replaced = scripts.reduce((sum, { script }) => sum + script.replacedLines, 0);
  return [
    {
      what: 'Lines with a number, name or quote that their evidence lacks',
      result: `${unfounded.length} of ${lines.length}`,
      target: '0',
    },
    { what: 'Edits that the checker refused', result: `${replaced}` },
  ];
}

const wordsIn = (lines: TranscriptLine[]) => countWords(lines.map(({ text }) => text).join(' '));
const percent = (share: number) => `${(share * 100).toFixed(1)}%`;

function lengthsOf(lines: TranscriptLine[]): string {
  const lengths = lines.flatMap(({ text }) => splitSentences(text)).map(countWords);
  return `${(wordsIn(lines) / lengths.length).toFixed(1)}; ${Math.max(...lengths)}`;
}

function longestTurn(lines: TranscriptLine[]): number {
  let turn = 0;
  const turns = lines.map(({ voice, text }, index) => {
    turn = (lines[index - 1]?.voice === voice ? turn : 0) + countWords(text);
    return turn;
  });
  return Math.max(...turns);
}

function showRows(shows: Sample[]): Row[] {
  const lines = shows.flatMap(({ episode }) => episode.lines);
  const duos = shows.filter(({ format }) => format === 'duo').map(({ episode }) => episode.lines);
  const pairs = shows.filter(({ format }) => format !== 'solo').map(({ episode }) => episode.lines);
  const shares = duos.map((duo) => wordsIn(duo.filter(({ voice }) => voice !== duo[0]?.voice)) / wordsIn(duo));
  const repeats = shows.map(
    ({ episode }) => episode.lines.length - new Set(episode.lines.map(({ text }) => text)).size,
  );
  const misses = shows.map(({ minutes, episode }) => Math.abs(episode.durationSec / (minutes * 60) - 1));
  return [
    {
      what: `Words in a spoken sentence, in ${shows.length} shows: mean; longest`,
      result: lengthsOf(lines),
      target: '20; 35',
    },
    { what: 'The same, in lines of news alone', result: lengthsOf(lines.filter(({ note }) => note !== null)) },
    { what: 'Second voice’s share of a duo, lowest', result: percent(Math.min(...shares)), target: '30% or more' },
    {
      what: 'Longest turn, in a duo or with a guest',
      result: `${Math.max(...pairs.map(longestTurn))} words`,
      target: '70 words',
    },
    { what: 'Lines repeated within a show', result: `${repeats.reduce((a, b) => a + b)}`, target: '0' },
    {
      what: 'Script’s estimated length against the length asked, worst',
      result: percent(Math.max(...misses)),
      target: '5%',
    },
  ];
}
