import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { feedDocument } from '../../src/podcast/document.ts';
import { needsPodcastClient, readAsPodcastClient } from '../support/podcast-client.ts';

const AWKWARD = [
  ...['<', '>', '&', '"', "'", ']]>', ']]', '<![CDATA[', '<!--', '-->', '<?xml', '&amp;', '&#0;', '&nbsp;', '$&', '\\'],
  ...['</title></item><item><title>', '<script>', '\n    <itunes:block>yes<', 'javascript:', 'https://a.example/'],
  ...['\0', '\x01', '\x0b', '\x7f', '\x85', '\ud800', '\udfff', '\ufffe', '\uffff', '😀', ' ', '\r\n'],
];
const outsideText = fc.string({ unit: fc.oneof(fc.constantFrom(...AWKWARD), fc.string({ unit: 'binary' })) });
const link = fc.option(
  fc.oneof(
    outsideText,
    outsideText.map((text) => `https://a.example/${text}`),
  ),
);
const outsideParts = fc.record({
  title: outsideText,
  showNotes: fc.array(fc.record({ title: outsideText, url: link, sourceTitle: outsideText }), { maxLength: 3 }),
  chapters: fc.array(fc.record({ title: outsideText, url: link, startSec: fc.nat(1200), endSec: fc.nat(1200) }), {
    maxLength: 3,
  }),
});

const EPISODE = { id: 'one', localDate: '2027-03-02', publishedAt: new Date(0), durationSec: 300, audioBytes: 9 };
const AUDIENCE = { origin: 'https://daybrief.example', feedToken: 'token' };

test('nothing that outside text contains can break the feed or add markup to it', needsPodcastClient, async () => {
  const samples = await fc.sample(outsideParts, { seed: 7, numRuns: 1000 });
  const podcasts = readAsPodcastClient(samples.map((parts) => feedDocument([{ ...EPISODE, ...parts }], AUDIENCE)));
  assert.equal(podcasts.length, 1000);

  for (const { title, episodes } of podcasts) {
    assert.equal(title, 'Daybrief');
    assert.deepEqual(
      episodes.map(({ guid, enclosures }) => [guid, enclosures.length]),
      [['one', 1]],
    );
    const withoutOurTags = episodes[0]?.description_html?.replace(/<\/?(p|ul|li|a)>|<a href="https:[^"<>]*">/g, '');
    assert.doesNotMatch(withoutOurTags ?? '', /[<>]/);
  }
});

test('a title with markup in it reads back as it was written', needsPodcastClient, () => {
  const titles = ['Q&A: "5 < 6" ]]> isn\'t ]]> news', '&amp; &lt;', '</title>', 'Café 😀'];
  const feeds = titles.map((title) => feedDocument([{ ...EPISODE, title, showNotes: [], chapters: [] }], AUDIENCE));
  assert.deepEqual(
    readAsPodcastClient(feeds).map(({ episodes }) => episodes[0]?.title),
    titles,
  );
});

test("chapters name the version of Podlove's format, which it requires", () => {
  const chapters = [{ title: '<psc:chapters>', url: null, startSec: 0, endSec: 5 }];
  const feed = feedDocument([{ ...EPISODE, title: 'Tuesday', showNotes: [], chapters }], AUDIENCE);
  assert.deepEqual(feed.match(/<psc:chapters[^>]*>/g), ['<psc:chapters version="1.2">']);
});
