import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import * as fc from 'fast-check';
import { isTeaser } from '../../src/read/index.ts';
import { FIRST, PROSE, SECOND, textOf } from './support.ts';

const between = (html: string) => textOf(`<p>${FIRST}</p>${html}<p>${SECOND}</p>`);

describe('never spoken', () => {
  const junk = {
    'a figure’s caption': '<figure><img src="a.jpg"><figcaption>Boats wait at the quay.</figcaption></figure>',
    'a caption known by its class': '<div class="wp-caption"><img src="a.jpg"><p>Boats wait at the quay.</p></div>',
    'an italic line under a picture': '<p><img src="a.jpg"></p><p><em>Boats wait at the quay.</em></p>',
    'a photo credit': '<p>Photo: Ida Lund for Quay News</p>',
    'an agency credit': '<p>Ida Lund/AFP via Getty Images</p>',
    'a caption that ends in a credit': '<p>Boats wait at the quay on Monday. (AP Photo/Ida Lund)</p>',
    'a caption with a credit in brackets': '<p>Boats wait at the quay on Monday [Ida Lund/Reuters]</p>',
    'a pointer to another story': '<p><b>READ MORE:</b> <a href="/b">Ferry fares rise</a></p>',
    'a linked headline': '<p><a href="/b">FERRY FARES RISE AGAIN</a></p>',
    'the line that blog software adds':
      '<p>The post <a href="/a">Dredging</a> appeared first on <a href="/">Quay</a>.</p>',
    'a subscribe box': '<div class="subscription-widget"><p>The tide waits for no one, and nor do we.</p></div>',
    'a plea to sign up': '<p>Sign up for Slack Water, our weekly letter.</p>',
    'a list of related stories': '<h3>Related stories</h3><ul><li>Ferry fares rise</li><li>New buoy</li></ul>',
    'an embedded post': '<blockquote class="twitter-tweet"><p>About time too.</p></blockquote>',
    'an embedded post that lost its class': '<blockquote><p>About time.</p>— Ida (@ida) May 4, 2026</blockquote>',
    'a table of figures':
      '<table><tr><th>Berth</th><th>Depth</th></tr><tr><td>North</td><td>Two metres</td></tr></table>',
    'a code listing': '<pre><code>depth = tide + chart;</code></pre>',
    'scripts and styles': '<script>track("view")</script><style>p { color: red }</style>',
    'hidden text': '<div style="display: none">Open this mail for news.</div>',
    'a sponsor’s section': '<h3>Together with Ropeco</h3><p>Our rope never frays.</p><p>Buy a coil today.</p><hr>',
    'a sponsor’s paragraph': '<p>A message from Ropeco: our rope never frays.</p>',
    'an affiliate notice': '<p>If you buy through our links, we may earn a commission.</p>',
    'an advertisement label': '<p>Advertisement</p>',
    'a bare address': '<p>https://quay.example/chart.png</p>',
  };
  for (const [name, html] of Object.entries(junk)) test(name, () => assert.equal(between(html), PROSE));
});

describe('news that resembles boilerplate stays', () => {
  const sentences = [
    'A Reuters/Ipsos poll found that most skippers want the work done.',
    'Written by a retired pilot, the report blames the new breakwater.',
    'Published on 3 May in a survey journal, the soundings show a metre of silt.',
    'Photos by a passing drone show the bar at low water.',
    'Share prices of the ferry company fell by a tenth.',
    'Subscribers to the tide service will get a refund.',
    'Tap to Pay now works at the fuel berth.',
    'The article that started the row was published in a trade paper.',
    'Advertising on the sea wall will pay for part of it.',
    'By 2029 the channel should be four metres deep.',
    '“Thank you for your support,” the chair told the crowd.',
    'Join us or lose the harbour, the union told skippers.',
    'More than 40 boats use the channel.',
    'Together with the council, the board will borrow the money.',
    'Credit unions have offered loans to idle crews.',
    'Sources close to the board say the vote was narrow.',
    'The regulator says sites may not make visitors enable cookies.',
    'Related charges against the contractor were dropped.',
  ];
  for (const sentence of sentences) {
    test(sentence, () => assert.equal(between(`<p>${sentence}</p>`), `${FIRST}\n\n${sentence}\n\n${SECOND}`));
  }
});

describe('the end of a teaser', () => {
  const endings = [
    ' Read more',
    ' <a href="/a">Continue reading <span>Channel to be dredged</span> →</a>',
    ' [&#8230;]',
    ' The board did not […]',
    ' Its chair, Dr. Lund, said the...',
    ' The cost is not (...)',
    ' The post Dredging appeared first on Quay News.',
  ];
  for (const ending of endings) test(`drops${ending}`, () => assert.equal(textOf(FIRST + ending), FIRST));

  test('half a sentence is not kept, since the rest may reverse it', () => {
    assert.equal(textOf('The board has agreed to dredge the channel, according to a rumour that…'), '');
  });
});

test('a heading is a paragraph of its own, and the title is not repeated', () => {
  assert.equal(
    textOf(`<h1>Channel to be dredged</h1>${FIRST}<h2>Why now</h2>${SECOND}`),
    `${FIRST}\n\nWhy now\n\n${SECOND}`,
  );
});

test('inline markup and footnote marks leave the sentence whole', () => {
  assert.equal(
    textOf('<p>It is <b>two</b> <a href="/m">metre</a>s deep.<sup><a href="#fn1">1</a></sup></p>'),
    'It is two metres deep.',
  );
});

test('lines wrapped to a width are joined', () => {
  const wrapped = FIRST.replace(' before', '\nbefore');
  assert.equal(textOf(`${wrapped}\n\n${SECOND}`), PROSE);
  assert.equal(textOf(`${wrapped.replace('\n', '<br>')}<br><br>${SECOND}`), PROSE);
});

test('a sentence that a paragraph break cut in two is joined', () => {
  assert.equal(textOf(`<p>${FIRST} ${SECOND.replace(' touch', '</p><p>touch')}</p>`), `${FIRST} ${SECOND}`);
});

test('a block quotation is marked as someone else’s words', () => {
  assert.equal(
    textOf(`<p>${FIRST}</p><blockquote><p>I call it “mud”.</p></blockquote>`),
    `${FIRST}\n\n“I call it ‘mud’.”`,
  );
});

test('HTML that was escaped twice is still HTML', () => {
  assert.equal(textOf(`&lt;p&gt;${FIRST}&lt;/p&gt;&lt;p&gt;${SECOND}&lt;/p&gt;`), PROSE);
});

test('plain text keeps its angle brackets', () => {
  assert.equal(
    textOf('Boats with a draught < 2 m & a beam > 4 m may pass.'),
    'Boats with a draught < 2 m & a beam > 4 m may pass.',
  );
});

test('prose in a layout table or in a long block with a misleading class stays', () => {
  assert.equal(
    textOf(`<table><tr><td><img src="a.jpg"></td><td>${FIRST}</td></tr><tr><td>${SECOND}</td></tr></table>`),
    PROSE,
  );
  assert.equal(textOf(`<div class="share-enabled">${`<p>${FIRST}</p>`.repeat(20)}</div>`)?.split('\n\n').length, 20);
});

test('absurd nesting ends the text instead of the process', () => {
  assert.equal(textOf(`<p>${FIRST}</p>${'<div>'.repeat(200_000)}`), FIRST);
});

test('any markup gives trimmed, well-formed paragraphs without control characters', () => {
  const pieces = [
    '<p>',
    '</p>',
    '<br>',
    '<li>',
    '<td>',
    '<a href="x">',
    '&#0;',
    '&#xD800;',
    '&nbsp;',
    '\0',
    '\n',
    '…',
    FIRST,
  ];
  const markup = fc.array(fc.oneof(fc.constantFrom(...pieces), fc.string({ unit: 'binary' })), { maxLength: 30 });
  const isClean = (parts: string[]) => {
    const text = textOf(parts.join('').replaceAll(']]>', '').replaceAll('\ufffd', '')) ?? '';
    const paragraphs = text === '' ? [] : text.split('\n\n');
    return (
      text.isWellFormed() && paragraphs.every((line) => line !== '' && line === line.trim() && !/\p{Cc}/u.test(line))
    );
  };
  fc.assert(fc.property(markup, isClean), { seed: 1, numRuns: 500 });
});

test('a summary is a teaser and an article is not', () => {
  assert.equal(isTeaser(PROSE), true);
  assert.equal(isTeaser(PROSE.repeat(10)), false);
});
