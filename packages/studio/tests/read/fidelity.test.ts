import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createFetcher, fetchArticle, headlineOf, readArticle, readFeed } from '../../src/read/index.ts';
import { articlePage, servePages } from '../support/site.ts';
import { FIRST, itemsOf, PROSE, rss, SECOND, textOf } from './support.ts';

const LEAD = 'A trawler ran aground at the harbour mouth on Sunday night, and nobody was hurt.';
const REST = `<p>${FIRST}</p><p>${SECOND}</p>`.repeat(4);

async function paragraphsOf(article: string): Promise<string[]> {
  const html = `<html><body><main><article><h1>Channel to be dredged</h1>${article}</article></main></body></html>`;
  return (await readArticle(Buffer.from(html))).text.split('\n\n');
}

describe('an article keeps its lead', () => {
  const inBody = (lead: string) => `<div class="body">${lead}${REST}</div>`;
  const above = (lead: string) => `${lead}<section><div><div><div class="body">${REST}</div></div></div></section>`;
  const pages = {
    'in a container of its own': above(`<section><div><div class="intro"><p>${LEAD}</p></div></div></section>`),
    'as bare text in the header': above(`<header><div class="lead">${LEAD}</div></header>`),
    'when half of it is a link': inBody(`<div><p><a href="/a">${LEAD.slice(0, 56)}</a>${LEAD.slice(56)}</p></div>`),
    'when all of it is a link': inBody(`<p><a href="/a">${LEAD}</a></p>`),
    'with its drop cap': inBody(`<p><span class="header-face">A</span>${LEAD.slice(1)}</p>`),
    ...Object.fromEntries(
      ['span class="author"', 'a rel="author" href="/a"', 'b class="credit"', 'a class="hovercard"', 'button'].map(
        (tag) => [
          `with a word in <${tag}>`,
          inBody(`<p>${LEAD.replace('Sunday', `<${tag}>Sunday</${tag.split(' ')[0]}>`)}</p>`),
        ],
      ),
    ),
  };
  for (const [name, page] of Object.entries(pages)) {
    test(name, async () => assert.deepEqual((await paragraphsOf(page)).slice(0, 2), [LEAD, FIRST]));
  }

  test('but not a video’s blurb, a byline, a credit or a claim quoted above it', async () => {
    const furniture = `<div class="video"><p>${LEAD}</p></div><div><div><p>“${LEAD}”</p></div></div>`;
    assert.equal((await paragraphsOf(above(furniture)))[0], FIRST);
    const labels =
      '<p>By Ida Lund - 5/4/26 7:30 AM EST</p><p>By Reuters</p><p><span class="credit">Ola Berg</span></p>';
    assert.equal((await paragraphsOf(inBody(labels)))[0], FIRST);
  });
});

test('a short article is kept whatever other class its body has', async () => {
  const page = `<div class="entry-content entry-content-read-more"><p>${FIRST}</p><p>${SECOND}</p></div>`;
  assert.equal((await paragraphsOf(page)).join('\n\n'), PROSE);
});

test('a short article is kept when a paragraph ends in something else than a stop', async () => {
  assert.deepEqual(await paragraphsOf(`<p>${FIRST}</p><p>${SECOND} 🐟</p>`), [FIRST, `${SECOND} 🐟`]);
});

describe('markup changes no figure', () => {
  const figures = {
    '10<sup>6</sup> cells': '10⁶ cells',
    '2 × 10<sup>&minus;12</sup> grams': '2 × 10⁻¹² grams',
    '40 km<sup>2</sup> of mud': '40 km² of mud',
    '3,000<sup>2</sup> eels': '3,000 eels',
    'eels in 2019<sup><a href="/n">4</a></sup> too': 'eels in 2019 too',
    'the 4<sup>th</sup> wreck': 'the 4th wreck',
    '$4<sup>99</sup> in coins': '$4.99 in coins',
    '1<sup>1</sup>/<sub>2</sub> tons': '1 1/2 tons',
    '<s>$2 million</s> $3 million': '$3 million',
    '<strike>two</strike> three wrecks': 'three wrecks',
    '<span style="text-decoration: line-through">two</span> three wrecks': 'three wrecks',
  };
  for (const [written, read] of Object.entries(figures)) {
    test(`${written} is ${read}`, async () => {
      const [paragraph, expected] = [`<p>Divers found ${written}.</p>`, `Divers found ${read}.`];
      assert.equal(textOf(paragraph), expected);
      assert.ok((await paragraphsOf(REST + paragraph + REST)).includes(expected));
    });
  }

  test('in a headline', () => {
    const [item] = itemsOf('<item><title><![CDATA[<s>Two</s> Three wrecks, 10<sup>6</sup> eels]]></title></item>');
    assert.equal(item?.title, 'Three wrecks, 10⁶ eels');
  });
});

test('a teaser that is cut off ends at its last whole sentence, not at a title', () => {
  assert.equal(textOf(`${FIRST} The tug was steered by Capt. Ola Berg, who was not […]`), FIRST);
  assert.equal(textOf(`${FIRST} The tug was steered by Sgt. […]`), FIRST);
  assert.equal(textOf(`${FIRST} […]`), FIRST);
});

describe('bad bytes', () => {
  const read = (text: string) =>
    readFeed(Buffer.from(rss(`<item><title>A</title><description>${text}</description></item>`), 'latin1')).items[0]
      ?.text;

  test('one costs at most its sentence, and never changes a figure', () => {
    assert.equal(read(`The board\x92s vote stands. ${SECOND}`), `The boards vote stands. ${SECOND}`);
    assert.equal(read(`${FIRST} It will take 5\x9610 weeks. ${SECOND}`), `${FIRST} ${SECOND}`);
  });

  test('a feed wholly in an undeclared encoding is refused', () => {
    assert.throws(() => read('Le café du port a fermé à midi.'), /not UTF-8/);
    assert.throws(() => read('\xcd\xee\xe2\xee\xf1\xf2\xe8'), /not UTF-8/);
  });
});

describe('a zone given by name', () => {
  for (const time of [
    '00:30 America/Los_Angeles',
    '09:30 [Europe/Paris]',
    '08:30 +0100 Europe/London',
    '03:30 ET',
    '3:30 am Eastern Time',
    '00:30 (Pacific Daylight Time)',
    '13:00 India Standard Time',
    '09:30 (CEST)',
  ]) {
    test(time, () => {
      const [item] = itemsOf(`<item><title>A</title><pubDate>Mon, 04 May 2026 ${time}</pubDate></item>`);
      assert.deepEqual(item?.publishedAt, new Date('2026-05-04T07:30:00Z'));
    });
  }
});

describe('who is credited', () => {
  test('an aggregator’s source, whose name leaves the headline', () => {
    const [item] = itemsOf(
      '<item><title>Tug sinks - Coast Mail</title><source url="https://a.example">Coast Mail</source></item>',
    );
    assert.deepEqual([item && headlineOf(item), item?.outlet], ['Tug sinks', 'Coast Mail']);
    const atom = `<feed xmlns="http://www.w3.org/2005/Atom"><title>Planet Tide</title>
      <entry><id>1</id><title>Tug sinks</title><source><title>Coast Mail</title></source></entry></feed>`;
    assert.equal(readFeed(Buffer.from(atom)).items[0]?.outlet, 'Coast Mail');
  });

  test('the site that a link post points to, unless it is a picture', () => {
    const post = (link: string) =>
      itemsOf(`<item><title>Tug sinks</title><link>https://forum.example/1</link><description><![CDATA[submitted by
        <a href="/u/a">/u/a</a> <a href="${link}">[link]</a> <a href="https://forum.example/1">[comments]</a>]]></description></item>`).map(
        ({ url, outlet }) => [url, outlet],
      )[0];
    assert.deepEqual(post('https://www.coast.example/tug'), ['https://www.coast.example/tug', 'coast.example']);
    assert.deepEqual(post('https://i.redd.it/tug.jpg'), ['https://forum.example/1', null]);
  });

  const sections: [string, string, string | null][] = [
    [
      'UK homepage',
      '<link>https://www.ht.example/</link><copyright>© Copyright The Harbour Times Ltd 2026. See terms.</copyright>',
      'The Harbour Times',
    ],
    ['Top stories', '<image><url>https://a.example/a.png</url><title>Coast Mail</title></image>', 'Coast Mail'],
    ['World News', '<link>https://www.ht.example/</link><copyright>Big Holdings, Inc.</copyright>', 'ht.example'],
    ['Quay News', '<copyright>Big Holdings, Inc.</copyright>', null],
  ];
  for (const [title, head, outlet] of sections) {
    test(`behind "${title}", ${outlet ?? 'nobody else'}`, () => {
      const feed = rss(`${head}<item><title>Tug sinks</title></item>`).replace('Quay News', title);
      assert.equal(readFeed(Buffer.from(feed)).items[0]?.outlet, outlet);
    });
  }
});

test('a page that only sends the browser on is followed, but not round in a circle', async () => {
  const refresh = (to: string) => `<html><head><meta content="0; URL='${to}'" http-equiv="Refresh"></head></html>`;
  const { origin } = await servePages({
    '/short': refresh('/story?a=1&amp;b=2'),
    '/story?a=1&b=2': articlePage({ title: 'Channel to be dredged', text: PROSE }),
    '/ping': refresh('/pong'),
    '/pong': refresh('/ping'),
  });
  const fetcher = createFetcher({ allow: [origin] });
  assert.equal((await fetchArticle(fetcher, `${origin}/short`)).text, PROSE);
  await assert.rejects(fetchArticle(fetcher, `${origin}/ping`), /no article/);
});
