import { decodeHTMLAttribute } from 'entities';
import { webAddress } from '../fetch/address.ts';

const META = /<meta\b[^<>]{1,4500}>/gi;
const IS_REFRESH = /\bhttp-equiv\s*=\s*["']?refresh/i;
const CONTENT = /\bcontent\s*=\s*(?:"([^"]*)"|'([^']*)'|([^\s>]+))/i;
const TARGET = /^\s*\d{1,2}(?:\.\d+)?\s*[;,]\s*(?:url\s*=\s*)?["']?([^"']+)/i;

/** Where a page sends a browser on to by a Refresh header or tag, as link shorteners and moved pages do. */
export function refreshTarget(html: string, header: string | undefined, base: string): string | null {
  const tag = html.match(META)?.find((meta) => IS_REFRESH.test(meta)) ?? '';
  const content = header ?? decodeHTMLAttribute(CONTENT.exec(tag)?.slice(1).join('') ?? '');
  const target = webAddress(TARGET.exec(content)?.[1], base);
  return target === base ? null : target;
}
