import { hash, randomUUID } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';
import { listen } from '../../../../../packages/studio/tests/support/site.ts';

export interface Story {
  title: string;
  sentences: string[];
}

/** Made-up news with nothing in common, so that no two are taken for one story. */
export const STORIES = {
  ferry: {
    title: 'Alder Bay ferry adds a night crossing',
    sentences: [
      'The Alder Bay ferry will add a night crossing from the first of May.',
      'The operator said hospital staff had asked for a later boat home.',
    ],
  },
  comet: {
    title: 'Amateur astronomer finds a green comet',
    sentences: [
      'An amateur astronomer in Tolland has found a green comet with a garden telescope.',
      'The comet will pass closest to the sun in October.',
    ],
  },
  cheese: {
    title: 'Goat cheese from Marsh Farm wins a national prize',
    sentences: [
      'A goat cheese from Marsh Farm has won the national dairy prize.',
      'The judges tasted two hundred cheeses over three days.',
    ],
  },
  chess: {
    title: 'Schoolgirl beats the county chess champion',
    sentences: [
      'A schoolgirl from Denby has beaten the county chess champion in thirty moves.',
      'She learned the game from her grandfather four years ago.',
    ],
  },
  bees: {
    title: 'Library roof becomes a home for bees',
    sentences: [
      'The central library in Wexcombe has put six beehives on its roof.',
      'Volunteers will collect the honey twice a year and sell it at the front desk.',
      'The money will pay for new picture books in the reading room for children.',
      'The head librarian said the bees had settled in well and that no reader had been stung.',
    ],
  },
} satisfies Record<string, Story>;

/** One address of the site, which a test can change while the server reads it. */
export class Page {
  readonly url: string;
  readonly requests: IncomingHttpHeaders[] = [];
  status = 200;
  headers: Record<string, string> = {};
  /** Answers wait for this. */
  gate: Promise<unknown> = Promise.resolve();
  body = '';
  #items: string[] = [];

  constructor(url: string) {
    this.url = url;
  }

  /** Makes it a feed, with this story on top. */
  publish({ title, sentences }: Story, date?: Date, link?: string): this {
    const text = `<![CDATA[${paragraphs(sentences)}]]>`;
    const dated = date ? `<pubDate>${date.toUTCString()}</pubDate>` : '';
    const linked = link ? `<link>${link}</link>` : '';
    this.#items.unshift(
      `<item><title>${title}</title><guid isPermaLink="false">${title}</guid>${dated}${linked}<description>${text}</description></item>`,
    );
    this.body = `<rss version="2.0"><channel><title>The Gazette</title>${this.#items.join('')}</channel></rss>`;
    return this;
  }

  article({ title, sentences }: Story): this {
    this.headers = { 'content-type': 'text/html' };
    this.body = `<html><head><title>${title}</title><meta property="og:site_name" content="The Post"></head><body><article><h1>${title}</h1>${paragraphs(sentences)}</article></body></html>`;
    return this;
  }

  /** Holds every answer until the returned function is called. */
  hold(): () => void {
    const { promise, resolve } = Promise.withResolvers<void>();
    this.gate = promise;
    return resolve;
  }
}

const paragraphs = (sentences: string[]) => sentences.map((sentence) => `<p>${sentence}</p>`).join('');

/** A site whose pages a test can change, with ETags. */
export async function startSite() {
  const { url: origin, serve, close } = await listen();
  function page(): Page {
    const page: Page = new Page(
      serve(`/${randomUUID()}`, async (request, response) => {
        page.requests.push(request.headers);
        await page.gate;
        if (page.status !== 200) return response.writeHead(page.status, page.headers).end();
        const etag = `"${hash('sha1', page.body)}"`;
        if (request.headers['if-none-match'] === etag) return response.writeHead(304).end();
        response.writeHead(200, { 'content-type': 'application/rss+xml', etag, ...page.headers }).end(page.body);
      }),
    );
    return page;
  }
  return { origin, page, close };
}
