import { escapeUTF8 as escapeHtml } from 'entities';
import type { FastifyReply } from 'fastify';

const STYLE = `:root { color-scheme: light dark }
body { font: 17px/1.55 system-ui, sans-serif; max-width: 38rem; margin: 0 auto; padding: 1.5rem }
h2 { font-size: 1.15rem; margin: 1.8rem 0 0.3rem }`;

export type Section = [heading: string, text: string];

/** A plain page of headed paragraphs. */
export function sendPage(reply: FastifyReply, title: string, sections: Section[]): FastifyReply {
  const body = sections.map(([heading, text]) => `<h2>${escapeHtml(heading)}</h2>\n<p>${escapeHtml(text)}</p>`);
  return reply.type('text/html; charset=utf-8').send(`<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)} · Daybrief</title>
<style>${STYLE}</style>
<main>
<h1>${escapeHtml(title)}</h1>
${body.join('\n')}
</main>
</html>
`);
}
