import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { MAX_DOCUMENT_BYTES, outletName, readFeed } from '../../src/read/index.ts';
import { FIRST, itemsOf, rss } from './support.ts';

const LINK = 'https://quay.example/dredging';
const DATE = '2026-05-04T07:30:00Z';

describe('each format gives the same item', () => {
  const documents = {
    RSS: rss(`<item><title>Nets &amp; pots</title><link>${LINK}</link><pubDate>Mon, 04 May 2026 09:30:00 +0200</pubDate>
      <dc:creator>Ida Lund</dc:creator><category>Fishing</category><description>The board voted.</description>
      <content:encoded><![CDATA[<p>${FIRST}</p>]]></content:encoded></item>`),
    Atom: `<feed xmlns="http://www.w3.org/2005/Atom" xml:base="https://quay.example/"><title>Quay News</title><entry>
      <title type="html">Nets &amp;amp; &lt;em&gt;pots&lt;/em&gt;</title><link rel="replies" href="c"/><link href="dredging"/>
      <updated>2026-06-01T00:00:00Z</updated><published>${DATE}</published><author><name>Ida Lund</name></author>
      <category term="Fishing"/><rights><![CDATA[ <rss version="2.0"> ]]></rights>
      <content type="xhtml"><div xmlns="http://www.w3.org/1999/xhtml"><p>${FIRST}</p></div></content></entry></feed>`,
    RDF: `<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#" xmlns="http://purl.org/rss/1.0/">
      <channel><title>Quay News</title></channel><item><title>Nets &amp; pots</title><link>${LINK}</link>
      <dc:date>${DATE}</dc:date><dc:creator>Ida Lund</dc:creator><dc:subject>Fishing</dc:subject>
      <description>${FIRST}</description></item></rdf:RDF>`,
    'JSON Feed': JSON.stringify({
      version: 'https://jsonfeed.org/version/1.1',
      title: 'Quay News',
      items: [
        {
          id: 1,
          title: 'Nets & pots',
          url: LINK,
          date_published: DATE,
          authors: [{ name: 'Ida Lund' }],
          tags: ['Fishing'],
          content_text: FIRST,
        },
      ],
    }),
  };
  const expected = {
    title: 'Nets & pots',
    url: LINK,
    publishedAt: new Date(DATE),
    text: FIRST,
    author: 'Ida Lund',
    categories: ['Fishing'],
    outlet: null,
  };
  for (const [format, document] of Object.entries(documents)) {
    test(format, () => {
      const { title, items } = readFeed(Buffer.from(document));
      assert.equal(title, 'Quay News');
      assert.deepEqual(items, [{ key: items[0]?.key, ...expected }]);
    });
  }
});

describe('a feed saved another way reads the same', () => {
  const item = `<item><title>Café’s £5 “catch”</title><description>${FIRST}\n\nIt costs €2.</description></item>`;
  const declaring = (encoding: string) => rss(item, `<?xml version="1.0" encoding="${encoding}"?>`);
  const highBytes: Record<string, string> = { '’': '\x92', '“': '\x93', '”': '\x94', '€': '\x80' };
  const windows1252 = (text: string) =>
    Buffer.from(
      text.replace(/[’“”€]/g, (mark) => highBytes[mark] ?? ''),
      'latin1',
    );
  const savings: Record<string, [Buffer, string?]> = {
    'a byte-order mark': [Buffer.from(`\ufeff${rss(item)}`)],
    'UTF-16': [Buffer.from(`\ufeff${declaring('UTF-16')}`, 'utf16le')],
    'big-endian UTF-16 that still declares UTF-8': [Buffer.from(`\ufeff${rss(item)}`, 'utf16le').swap16()],
    'Windows line ends': [Buffer.from(rss(item).replaceAll('\n', '\r\n'))],
    'a blank first line before a declared encoding': [windows1252(`\r\n${declaring('ISO-8859-1')}`)],
    'an encoding named only by the reply': [windows1252(rss(item, '')), 'text/xml; charset="windows-1252"'],
  };
  for (const [name, [bytes, contentType]] of Object.entries(savings)) {
    test(name, () => assert.deepEqual(readFeed(bytes, { contentType }).items, itemsOf(item)));
  }

  test('but an undeclared encoding is named as the cause', () => {
    assert.throws(() => readFeed(windows1252(rss(item, ''))), { kind: 'invalid', message: /not UTF-8.*encoding/ });
  });
});

test('a title with an HTML entity and a stray control byte reads as text', () => {
  assert.equal(
    itemsOf('<item><title>Tea&nbsp;prices\x08 & the <![CDATA[<dialog>]]> tag</title></item>')[0]?.title,
    'Tea prices & the <dialog> tag',
  );
});

test('600 escaped line breaks are one gap', () => {
  assert.equal(
    itemsOf(`<item><description>One.${'&lt;br&gt;'.repeat(600)}Two.</description></item>`)[0]?.text,
    'One.\n\nTwo.',
  );
});

test('an item without a date or title is kept, and titled by its first words', () => {
  const [item] = itemsOf(`<item><description>${FIRST} More follows.</description></item>`);
  assert.deepEqual([item?.title, item?.publishedAt], [FIRST, null]);
});

test('items that share a guid have distinct keys, which hold when a new item arrives', () => {
  const keys = (...titles: string[]) =>
    itemsOf(titles.map((title) => `<item><guid>same</guid><title>${title}</title></item>`).join('')).map(
      ({ key }) => key,
    );
  assert.equal(new Set(keys('A', 'B', 'B')).size, 3);
  assert.deepEqual(keys('C', 'A', 'B').slice(1), keys('A', 'B'));
});

test('an item keeps its key when its headline is corrected', () => {
  const keyOf = (title: string) => itemsOf(`<item><guid>7</guid><title>${title}</title></item>`)[0]?.key;
  assert.equal(keyOf('Chanel dredged'), keyOf('Channel dredged'));
});

test('links are absolute web addresses that never carry the feed’s password', () => {
  const links = [
    '<link>/a</link>',
    '<guid>/b</guid>',
    '<link>javascript:alert(1)</link>',
    '<guid>1042</guid>',
    '<link>#c</link>',
  ];
  const items = itemsOf(
    links.map((link) => `<item>${link}</item>`).join(''),
    'https://pat:secret@quay.example/feed?key=secret',
  );
  assert.deepEqual(
    items.map(({ url }) => url),
    ['https://quay.example/a', 'https://quay.example/b', null, null, null],
  );
});

describe('dates', () => {
  const dates = {
    'Mon, 4 May 2026 03:30 EDT': DATE,
    'Mon, 04 May 26 08:30:00 BST': DATE,
    'Monday, May 4, 2026 - 7:30am': DATE,
    '2026-05-04 07:30:00': DATE,
    '2026-05-04T13:00:00.000+05:30': DATE,
    'Mon, 04 May 2026 15:30:00 GMT+8': DATE,
    'lun., 04 mai 2026 09:30:00 CEST': DATE,
    '04.05.2026 07:30': DATE,
    'mar, 05 ene 2027 00:00:00 +0000': '2027-01-05T00:00:00Z',
    '2026-05-04': '2026-05-04T00:00:00Z',
    '04/05/2026': null,
    '0001-01-01T00:00:00Z': null,
    'Issue 12': null,
  };
  for (const [written, instant] of Object.entries(dates)) {
    test(`${written} is ${instant ?? 'no date'}`, () => {
      const [item] = itemsOf(`<item><title>A</title><pubDate>${written}</pubDate></item>`);
      assert.deepEqual(item?.publishedAt, instant && new Date(instant));
    });
  }
});

describe('what is no feed is refused with its cause', () => {
  const whole = rss(`<item><title>A</title></item>\n<item><description>${FIRST}</description></item>`);
  const refusals: [string, string, RegExp][] = [
    ['nothing', ' \n', /empty/],
    ['a page', '<!DOCTYPE html><title>Quay</title>', /web page/],
    ['a list of feeds', '<opml version="2.0"><body/></opml>', /OPML/],
    ['other JSON', '{"error": "no"}', /not an RSS/],
    ['a feed cut off in an item', whole.slice(0, -70), /cut off/],
    ['a feed cut off between items', whole.slice(0, whole.lastIndexOf('<item>')), /cut off/],
    ['too much', whole.padEnd(MAX_DOCUMENT_BYTES + 1), /15 MB/],
  ];
  for (const [name, document, message] of refusals) {
    test(name, () =>
      assert.throws(() => readFeed(Buffer.from(document)), { name: 'ReadError', kind: 'invalid', message }),
    );
  }
});

test('entities that a feed defines are not expanded', () => {
  const doctype = '<!DOCTYPE rss [<!ENTITY a "haha"><!ENTITY b "&a;&a;&a;">]>';
  assert.equal(readFeed(Buffer.from(rss('<item><title>&b;</title></item>', doctype))).items[0]?.title, '&b;');
});

describe('the name a presenter says', () => {
  const names = {
    'NYT > World News': 'NYT',
    'Ars Technica - All content': 'Ars Technica',
    'NPR Topics: News': 'NPR',
    'World news | The Guardian': 'The Guardian',
    'BBC News': 'BBC News',
    'Quay Post – Breaking news, tides and weather from the whole coast': 'Quay Post',
    'Ships and shipping | The Quay Post': 'The Quay Post',
    'www.quaypost.com - RSS Feed': 'quaypost',
    'Latest from Quay Post (full text)': 'Quay Post',
    'Slack Water by Ida Lund': 'Slack Water',
    'Rest of World': 'Rest of World',
    World: 'World',
  };
  for (const [title, name] of Object.entries(names))
    test(`${title} is ${name}`, () => assert.equal(outletName(title), name));
});

test('a feed titled only by its section is named for its site', () => {
  assert.equal(outletName('World', 'https://www.quay.example/a'), 'quay.example');
  assert.equal(outletName('Quay Post', 'https://www.quay.example/a'), 'Quay Post');
});
