import assert from 'node:assert/strict';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { scratchDir } from '../../../../packages/studio/tests/support/folders.ts';
import { runCommand } from '../support/command.ts';

const folder = scratchDir();
const env = { ...process.env, DATA_DIR: join(folder, 'data'), WRITER_MODEL: 'none' };
let files = 0;

async function file(content: string): Promise<string> {
  const path = join(folder, `input-${++files}`);
  await writeFile(path, content);
  return path;
}

const STORIES = {
  'Wildfire closes the coast road': 'A wildfire has closed the coast road north of Port Ansel, the fire service said.',
  'Dunmore ferry will run hourly': 'The Dunmore ferry will run every hour from May, the harbor board said.',
  'Mayor Ruiz charged with fraud': 'Prosecutors charged Mayor Ana Ruiz with fraud on Monday over a harbor contract.',
  'Fraud charge against Mayor Ruiz dropped': 'Prosecutors dropped the fraud charge against Mayor Ana Ruiz on Tuesday.',
};
type Title = keyof typeof STORIES;
const [wildfire, ferry, charged, dropped] = Object.keys(STORIES) as [Title, Title, Title, Title];

function feedOf(...titles: Title[]): Promise<string> {
  const items = titles.map(
    (title) => `<item><title>${title}</title><description>${STORIES[title]}</description></item>`,
  );
  return file(`<rss version="2.0"><channel><title>Harbor Courier</title>${items.join('')}</channel></rss>`);
}

async function episode(...args: string[]) {
  const out = join(folder, `out-${++files}`);
  const { exitCode, stderr } = await runCommand(['episode', ...args, '--script-only', '--out', out], env);
  assert.equal(exitCode, 0, stderr);
  const path = join(out, 'episode.json');
  const show = JSON.parse(await readFile(path, 'utf8'));
  return { path, stderr, show, titles: show.showNotes.map((note: { title: string }) => note.title).sort() };
}

test('--after tells the outcome, and nothing that the show or the one before it told', async () => {
  const monday = await episode(await feedOf(charged, ferry));
  const tuesday = await episode(await feedOf(charged, ferry, dropped), '--after', monday.path);
  assert.deepEqual(tuesday.titles, [dropped]);
  const wednesday = await episode(await feedOf(charged, ferry, dropped, wildfire), '--after', tuesday.path);
  assert.deepEqual(wednesday.titles, [wildfire]);

  const notesOnly = await file(`\uFEFF${JSON.stringify({ ...monday.show, told: undefined })}`);
  assert.deepEqual((await episode(await feedOf(charged, ferry, dropped), '--after', notesOnly)).titles, [dropped]);
});

test('--after refuses a file that is not an episode', async () => {
  const feed = await feedOf(ferry);
  const { exitCode, stderr } = await runCommand(['episode', feed, '--after', feed, '--out', join(folder, 'no')], env);
  assert.notEqual(exitCode, 0);
  assert.match(stderr, /--after .*not an episode\.json/);
});

test('--mute takes a list', async () => {
  assert.deepEqual((await episode(await feedOf(wildfire, ferry, charged), '--mute', 'wildfires, Ruiz,')).titles, [
    ferry,
  ]);
});

test('--mail tells a newsletter without any feed, and names a message that is not for the air', async () => {
  const message = (subject: string, body: string) =>
    file(`From: Glass Letter <a@glass.example>\nSubject: ${subject}\n\n${body}\n`);
  const letter = await message(
    'Quillon hires apprentices',
    'The Quillon glassworks has hired 30 apprentices for its new furnace.',
  );
  const code = await message('Confirm your subscription', 'Your code is 482913, confirm.');
  const { show, stderr } = await episode('--mail', letter, '--mail', code);
  assert.deepEqual(show.showNotes, [{ title: 'Quillon hires apprentices', url: null, sourceTitle: 'Glass Letter' }]);
  assert.match(stderr, /Skipped .*confirm a subscription/);
});
