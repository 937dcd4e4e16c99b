import { readdir } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import type { Measurement } from '../bench/report.ts';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { quick: { type: 'boolean', default: false } },
});
const [kind, ...words] = positionals;
const folder = new URL(`../${kind}/`, import.meta.url);

const files = await readdir(folder);
const subjects = files.filter((file) => file.endsWith('.ts') && file !== 'report.ts').map((file) => file.slice(0, -3));
const chosen = subjects.filter((subject) => words.includes(subject));
const corpus = words.find((word) => !subjects.includes(word));

console.log('| Subject | What | Result | Baseline | Target |\n|---|---|---|---|---|');
for (const subject of chosen.length > 0 ? chosen : subjects) {
  console.error(`Measuring ${subject}…`);
  const measure: Measurement = (await import(new URL(`${subject}.ts`, folder).href)).default;
  for (const row of await measure({ corpus: corpus && resolve(corpus), quick: values.quick })) {
    console.log(`| ${[subject, row.what, row.result, row.baseline ?? '', row.target ?? ''].join(' | ')} |`);
  }
}
