import { readFeed, readMail } from '../../src/read/index.ts';

export const FIRST = 'The harbour board voted on Monday to dredge the north channel before the herring season opens.';
export const SECOND = 'Skippers have complained since spring that loaded boats touch bottom at low water.';
export const PROSE = `${FIRST}\n\n${SECOND}`;

export function rss(items: string, declaration = '<?xml version="1.0" encoding="UTF-8"?>'): string {
  return `${declaration}\n<rss version="2.0">\n<channel>\n<title>Quay News</title>\n${items}\n</channel>\n</rss>\n`;
}

export function itemsOf(items: string, url?: string) {
  return readFeed(Buffer.from(rss(items)), { url }).items;
}

/** The text of a feed item whose body is this. */
export function textOf(body: string): string | undefined {
  return itemsOf(`<item><title>Channel to be dredged</title><description><![CDATA[${body}]]></description></item>`)[0]
    ?.text;
}

export function message(subject: string, body: string, from = 'Quay News <desk@quay.example>'): string {
  const type = body.startsWith('<') ? 'html' : 'plain';
  return `From: ${from}\nTo: pat@example.org\nSubject: ${subject}\nContent-Type: text/${type}; charset=utf-8\n\n${body}\n`;
}

export function mailOf(...parts: Parameters<typeof message>) {
  return readMail(Buffer.from(message(...parts)));
}
