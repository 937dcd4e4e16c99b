import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { scratchDir } from '../../../../packages/studio/tests/support/folders.ts';
import { articlePage, servePages } from '../../../../packages/studio/tests/support/site.ts';
import { runCommand } from '../support/command.ts';
import { opmlOf } from '../support/opml.ts';

const sample = fileURLToPath(new URL('../../../../samples/harbor-courier.xml', import.meta.url));
const folder = scratchDir();
const env = { ...process.env, DATA_DIR: join(folder, 'data'), WRITER_MODEL: 'none' };

async function daybrief(...args: string[]) {
  const { exitCode, ...output } = await runCommand(args, env);
  return { ...output, failed: exitCode !== 0 };
}

async function file(name: string, content: string): Promise<string> {
  await writeFile(join(folder, name), content);
  return join(folder, name);
}

const story =
  'The Dunmore ferry will run every hour from May, the harbor board said.\n\nThe board expects 4,000 more passengers a month to use the ferry.\n\nFares will stay at $3 until the end of the year, and bicycles will travel free on every crossing.';
const site = await servePages({ '/ferry': articlePage({ title: 'Dunmore ferry will run hourly', text: story }) });
const broken = await file('broken.xml', '<rss version="2.0"><channel><title>Cut off</title><item><tit');

test('episode names each feed that fails, with its cause, and goes on with the rest', async () => {
  const out = join(folder, 'partly');
  const { failed, stderr } = await daybrief(
    'episode',
    broken,
    `${site.origin}/gone.xml`,
    sample,
    '--share',
    `${site.origin}/ferry`,
    '--script-only',
    '--out',
    out,
  );
  assert.ok(!failed, stderr);
  assert.match(stderr, /Skipped .*broken\.xml: \w+/);
  assert.match(stderr, /Skipped .*gone\.xml: .*404/);
  assert.deepEqual(await readdir(out), ['episode.json']);
  const { showNotes } = JSON.parse(await readFile(join(out, 'episode.json'), 'utf8'));
  assert.deepEqual(showNotes[0], {
    title: 'Dunmore ferry will run hourly',
    url: `${site.origin}/ferry`,
    sourceTitle: 'Harbor Journal',
  });
});

test('episode takes a site and an OPML list, and names what it could not use', async () => {
  const feedOf = (name: string) => readFile(sample.replace('harbor-courier', name), 'utf8');
  const declared = (href: string) => `<link rel="alternate" type="application/rss+xml" href="${href}">`;
  const blog = await servePages({
    '/': `<html>${declared('/all')}${declared('/other')}</html>`,
    '/all': await feedOf('harbor-courier'),
    '/other': await feedOf('circuit-weekly'),
  });
  const listed = await servePages({ '/notes': await feedOf('field-notes') });
  const list = await file('feeds.opml', opmlOf([`${listed.origin}/notes`, `${listed.origin}/gone`, sample]));
  const out = join(folder, 'moved-in');
  const { failed, stderr } = await daybrief('episode', blog.origin, list, '--script-only', '--out', out);

  assert.ok(!failed, stderr);
  assert.match(stderr, /another feed, not used: Circuit Weekly/);
  assert.match(stderr, /Skipped Feed 2: .*404/);
  // A list names addresses, never files on this machine.
  assert.match(stderr, /Skipped Feed 3: .*not a web address/);
  const { showNotes } = JSON.parse(await readFile(join(out, 'episode.json'), 'utf8'));
  const outlets = showNotes.map(({ sourceTitle }: { sourceTitle: string }) => sourceTitle).join();
  assert.ok(/Harbor Courier/.test(outlets) && /Field Notes/.test(outlets) && !/Circuit/.test(outlets), outlets);
});

test('episode fails and writes nothing when no feed can be read', async () => {
  const out = join(folder, 'none');
  const { failed, stdout, stderr } = await daybrief('episode', broken, join(folder, 'missing.xml'), '--out', out);
  assert.ok(failed);
  assert.equal(stdout, '');
  assert.match(stderr, /missing\.xml: There is no such file/);
  assert.ok(!existsSync(out));
});

test('episode says when a feed is not in English', async () => {
  const xml =
    '<rss version="2.0"><channel><title>Вести</title><item><title>Сильный снегопад в городе</title></item></channel></rss>';
  const { stderr } = await daybrief(
    'episode',
    await file('vesti.xml', xml),
    sample,
    '--script-only',
    '--out',
    join(folder, 'mixed'),
  );
  assert.match(stderr, /Skipped .*vesti\.xml: It is not in English/);
});

test('episode refuses a length outside 3 to 20 minutes', async () => {
  const { failed, stderr } = await daybrief('episode', '--sample', '--minutes', '45', '--out', folder);
  assert.ok(failed);
  assert.match(stderr, /from 3 to 20 minutes/);
});

test('inspect prints a feed, an article and a message as JSON', async () => {
  const message = await file(
    'code.eml',
    'From: Gazette <news@gazette.example>\r\nSubject: Confirm\r\n\r\nYour code is 482913, confirm\r\n',
  );
  const inspect = async (...args: string[]) => JSON.parse((await daybrief('inspect', ...args)).stdout);
  assert.equal((await inspect('feed', sample)).items.length, 4);
  assert.equal((await inspect('article', `${site.origin}/ferry`)).text, story);
  assert.equal((await inspect('mail', message)).code, '482913');
});

test('inspect speech prints the words as they are said', async () => {
  assert.equal(
    (await daybrief('inspect', 'speech', 'a $2.3 billion grant')).stdout.trim(),
    'a two point three billion dollar grant',
  );
  assert.equal((await daybrief('inspect', 'speech', '--phonemes', 'Lead pipes')).stdout.trim(), 'lˈɛd pˈIps.');
});

test('inspect claims judges each line against its source', async () => {
  const lines = [
    'Fares will stay at $3 until the end of the year.',
    'Fares will stay at $4 until the end of the year.',
  ];
  const { stdout } = await daybrief(
    'inspect',
    'claims',
    await file('claims.json', JSON.stringify([{ source: story, lines }])),
  );
  assert.deepEqual(
    JSON.parse(stdout)[0].map((verdict: { supported: boolean }) => verdict.supported),
    [true, false],
  );
});

test('inspect schedule follows a clock change, and names a bad option', async () => {
  const schedule = (zone: string) =>
    daybrief(
      'inspect',
      'schedule',
      '--zone',
      zone,
      '--time',
      '07:00',
      '--days',
      '0,6',
      '--from',
      '2027-03-13T00:00:00Z',
      '--count',
      '2',
    );
  assert.deepEqual(
    JSON.parse((await schedule('America/New_York')).stdout).map(Date.parse),
    ['2027-03-13T12:00Z', '2027-03-14T11:00Z'].map(Date.parse),
  );
  const { failed, stderr } = await schedule('Mars/Olympus');
  assert.ok(failed);
  assert.match(stderr, /zone/);
});
