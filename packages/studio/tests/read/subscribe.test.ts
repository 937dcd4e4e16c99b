import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { ReadError } from '../../src/read/error.ts';
import type { Fetcher } from '../../src/read/fetch/fetcher.ts';
import { findFeeds, readOpml, writeOpml } from '../../src/read/subscribe/index.ts';

const SITE = 'https://quay.example';
const feed = (title: string) => `<rss><channel><title>${title}</title><item><title>A</title></item></channel></rss>`;
const page = (markup: string) => `<!DOCTYPE html><html><head>${markup}</html>`;
const declared = (href: string, type = 'rss') => `<link rel="alternate" type="application/${type}+xml" href="${href}">`;

/** The paths of the feeds found from `start`, on a site with these pages. The server's tests use a real one. */
async function found(start: string, pages: Record<string, string>): Promise<string[]> {
  const fetcher: Fetcher = {
    async get(url) {
      const body = pages[url.replace(SITE, '')];
      if (body === undefined) throw new ReadError('unreachable', 'The site answered 404 Not Found.');
      return { url, status: 200, headers: {}, bytes: Buffer.from(body) };
    },
  };
  return (await findFeeds(fetcher, SITE + start)).map(({ url }) => url.replace(SITE, ''));
}

describe("finding a site's feeds", () => {
  it('takes those that the page declares, in its order, before any other', async () => {
    const head = `<base href="/en/">${declared('news?a=1&amp;b=2')}<LINK TYPE="application/atom+xml" REL=Alternate HREF=/sport>`;
    const pages = { '/': page(head), '/en/news?a=1&b=2': feed('News'), '/sport': feed('Sport'), '/feed': feed('All') };
    assert.deepEqual(await found('/', pages), ['/en/news?a=1&b=2', '/sport']);
  });

  it('offers one of a feed that comes as both RSS and Atom', async () => {
    const atom = '<feed xmlns="http://www.w3.org/2005/Atom"><title>News</title><entry><title>A</title></entry></feed>';
    const pages = { '/': page(declared('/r') + declared('/a', 'atom')), '/r': feed('News'), '/a': atom };
    assert.deepEqual(await found('/', pages), ['/r']);
  });

  it('then takes a link in the page, passing over a dead declaration and a site map', async () => {
    const body = `${declared('/dead')}<a href="/sitemap.xml">Map</a><a href="/out/news.rss">RSS</a>`;
    const pages = { '/': page(body), '/sitemap.xml': '<urlset/>', '/out/news.rss': feed('News'), '/feed': feed('All') };
    assert.deepEqual(await found('/', pages), ['/out/news.rss']);
  });

  it("then looks in the usual places, the section's before the site's", async () => {
    const pages = { '/blog': page(''), '/about': page(''), '/blog/index.xml': feed('Blog'), '/rss': feed('All') };
    assert.deepEqual(await found('/blog', pages), ['/blog/index.xml']);
    assert.deepEqual(await found('/about', pages), ['/rss']);
  });

  it('looks there when the front page is shut, but not when a feed address is mistyped', async () => {
    assert.deepEqual(await found('/', { '/feed': feed('All') }), ['/feed']);
    await assert.rejects(found('/sprot.xml', { '/feed': feed('All') }), /404/);
  });

  it('says why there is none', async () => {
    await assert.rejects(found('/', { '/': page(''), '/feed': page('') }), /no feed was found/);
    await assert.rejects(found('/', { '/': page(declared('/dead')) }), /names a feed that cannot be read.*404/);
  });
});

describe('OPML', () => {
  const list = (outlines: string) =>
    `<opml version="2.0"><head><title>Mine</title></head><body>${outlines}</body></opml>`;
  const read = (text: string) => readOpml(Buffer.from(text));
  const CAFE = '<outline text="Café" xmlUrl="https://a.example/feed"/>';

  it('reads feeds out of nested folders, in order and once each', () => {
    const folders = `<outline text="Empty"/><outline text="A"><outline text="B">${CAFE}</outline></outline>${CAFE}`;
    assert.deepEqual(read(list(`${folders}<outline type="rss" title="Lost"/>`)), [
      { title: 'Café', address: 'https://a.example/feed' },
      { title: 'Lost', address: '' },
    ]);
  });

  it('reads what careless exporters write', () => {
    const careless = `<OUTLINE TEXT='Fish & Chips&nbsp;Weekly' xmlurl=" https://a.example/?a=1&copy=2&amp;b=3 ">`;
    assert.deepEqual(read(`\n${list(careless)}`), [
      { title: 'Fish & Chips Weekly', address: 'https://a.example/?a=1&copy=2&b=3' },
    ]);
  });

  it('reads a byte-order mark, UTF-16 and a declared encoding', () => {
    for (const bytes of [
      Buffer.from(`\ufeff${list(CAFE)}`),
      Buffer.from(`\ufeff${list(CAFE)}`, 'utf16le'),
      Buffer.from(`<?xml version="1.0" encoding="ISO-8859-1"?>${list(CAFE)}`, 'latin1'),
    ]) {
      assert.equal(readOpml(bytes)[0]?.title, 'Café');
    }
  });

  it('names what is wrong with a file', () => {
    assert.throws(() => read(''), /empty/);
    assert.throws(() => read(feed('News')), /not a list of feeds/);
    assert.throws(() => read(list(CAFE).slice(0, -10)), /cut off/);
    assert.throws(() => read(list('<outline text="Folder"/>')), /holds no feeds/);
    assert.throws(() => read(list('<a>'.repeat(600_000))), /more than 20,000/);
  });

  it('reads back what it writes', () => {
    const feeds = [{ title: 'Fish & "Chips" <3', address: "https://a.example/it's?a=1&copy=2" }];
    assert.deepEqual(read(writeOpml(feeds)), feeds);
  });
});
