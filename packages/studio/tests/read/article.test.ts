import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { readArticle } from '../../src/read/index.ts';
import { FIRST, PROSE, SECOND } from './support.ts';

const BODY = `<p>${FIRST}</p><p>${SECOND}</p>`;

function page(article: string, head = '<title>Channel to be dredged | Quay News</title>'): string {
  return `<!doctype html><html><head>${head}</head><body>
    <nav><a href="/">Home</a> <a href="/tides">Tides</a></nav>
    <div class="cookie-banner"><p>We use cookies to count our readers.</p></div>
    <main><article>${article}</article></main>
    <footer><p>Quay News is printed on the harbour front, every day but Sunday.</p></footer></body></html>`;
}

const read = (html: string) => readArticle(Buffer.from(html));

test('a page gives its article and who published it', async () => {
  const head = `<meta property="og:title" content="Channel to be dredged - Quay News"><meta property="og:site_name" content="Quay News">
    <meta name="author" content="By Ida Lund"><script type="application/ld+json">{"datePublished": "2026-05-04T07:30:00Z"}</script>`;
  const article = `<h1>Channel to be dredged</h1><p class="byline">Ida Lund, harbour reporter</p><p>${FIRST}</p>
    <div class="newsletterSignup"><p>Tides, weather and gossip, each morning at six.</p></div><p>${SECOND}</p>
    <aside><p>Ferry fares are to rise again this summer, the operator says.</p></aside>`;
  assert.deepEqual(await read(page(article, head)), {
    title: 'Channel to be dredged',
    text: PROSE,
    siteName: 'Quay News',
    author: 'Ida Lund',
    publishedAt: new Date('2026-05-04T07:30:00Z'),
  });
});

test('a page without html or body tags, or inside one big form, is read', async () => {
  assert.equal((await read(`<title>A</title><p>${FIRST}<p>${SECOND}`)).text, PROSE);
  assert.equal((await read(`<body><form>${BODY.repeat(10)}</form></body>`)).text.split('\n\n').length, 20);
});

test('a short article is found inside a misleading class, or in a part that is streamed hidden', async () => {
  assert.equal((await read(`<body><div class="page ad-free"><main>${BODY}</main></div></body>`)).text, PROSE);
  assert.equal((await read(`<body><div hidden id="S:0"><article>${BODY}</article></div></body>`)).text, PROSE);
});

test('an article split among advertisements is read whole', async () => {
  const part = `<section><div class="text">${BODY.repeat(2)}</div></section><div class="ad-slot">Advertisement</div>`;
  assert.equal((await read(page(part.repeat(3)))).text, Array(6).fill(PROSE).join('\n\n'));
});

test('a page is read in the encoding that it declares', async () => {
  const html = page(`${BODY}<p>The café stays open.</p>`, '<meta charset="iso-8859-1">');
  assert.match((await readArticle(Buffer.from(html, 'latin1'))).text, /café/);
  assert.match((await readArticle(Buffer.from(`\ufeff${html}`, 'utf16le'))).text, /café/);
});

test('a short article is not mistaken for a wall by the notices around it', async () => {
  const notices =
    '<noscript>Please enable JavaScript to see comments.</noscript><div class="promo">Already a subscriber? Log in.</div>';
  assert.equal((await read(page(BODY).replace('<main>', `${notices}<main>`))).text, PROSE);
});

test('news about walls is news', async () => {
  const news =
    'The port’s site now asks skippers to verify that they are human, and JavaScript is required for the tide table.';
  assert.match((await read(page(`${BODY.repeat(3)}<p>${news}</p>`))).text, /tide table/);
});

describe('what stands in for an article is refused with its cause', () => {
  const walls: [string, string, RegExp][] = [
    ['a demand for JavaScript', '<html><body>Enable JavaScript to continue.</body></html>', /JavaScript/],
    [
      'an empty app',
      '<html><body><noscript>You need to enable JavaScript to run this app.</noscript><div id="root"></div>',
      /JavaScript/,
    ],
    [
      'a paywall after the first lines',
      page(`${BODY}<div class="gate"><h2>Subscribe to continue reading</h2></div>`),
      /paywall/,
    ],
    ['a paywall that is only declared', page(BODY, '<script>{"isAccessibleForFree": "False"}</script>'), /paywall/],
    [
      'a check for robots',
      page('<p>Checking your browser before you reach the site.</p>', '<title>Just a moment...</title>'),
      /robots/,
    ],
    ['a missing page', page(BODY, '<title>Page not found</title>'), /gone/],
    [
      'a list of headlines',
      page('<p><a href="/a">Ferry fares rise again this summer</a></p>'.repeat(60)),
      /no article/,
    ],
    [
      'a long list of headings',
      page('<h2><a href="/a">Ferry fares rise again this summer</a></h2><p>Harbour desk</p>'.repeat(60)),
      /no article/,
    ],
    ['a PDF', '%PDF-1.7 <p>', /PDF/],
    ['a feed', `<rss version="2.0"><channel><item><description>${BODY}`, /not a web page/],
    ['endless nesting', `<html><body>${'<div>'.repeat(100_000)}`, /no article/],
  ];
  for (const [name, html, message] of walls) {
    test(name, () => assert.rejects(read(html), { name: 'ReadError', kind: 'invalid', passing: false, message }));
  }
});
