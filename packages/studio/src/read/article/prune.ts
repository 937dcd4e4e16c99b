import { escapeAttribute, escapeText } from 'entities';
import { MAX_MARKUP_LENGTH } from '../limits.ts';
import { type Attributes, furnitureKind, MAX_FURNITURE_LENGTH } from '../text/elements.ts';
import { walkVisible } from '../text/markup.ts';

/** Readability's time grows with both of these. Real articles stay far below them. */
const MAX_ELEMENTS = 15_000;
const MAX_KEPT_DEPTH = 60;

const KEPT_ATTRIBUTES = ['class', 'id', 'href', 'role', 'rel', 'itemprop', 'style', 'width', 'height', 'src'];
const OUTSIDE_BODY = new Set(['html', 'head', 'body', 'meta', 'link', 'source', 'input', 'wbr']);
const EMPTY = new Set(['br', 'hr', 'img']);

/**
 * A page's body without scripts, menus and furniture. Most of a page is these, so Readability
 * gets a far smaller tree, and cannot take a subscribe box for prose after dropping its class.
 */
export function pruneBody(html: string): string {
  const output: string[] = [];
  const elements: { start: number; lengthBefore: number; furniture: string | null; isKept: boolean }[] = [];
  let textLength = 0;
  let elementCount = 0;
  const isFull = () => elementCount > MAX_ELEMENTS || textLength > MAX_MARKUP_LENGTH;

  walkVisible(html, {
    open(name, attributes) {
      const isKept =
        !isFull() && elements.length < MAX_KEPT_DEPTH && !OUTSIDE_BODY.has(name) && /^[a-z][\w-]*$/.test(name);
      elements.push({
        start: output.length,
        lengthBefore: textLength,
        furniture: furnitureKind(name, attributes),
        isKept,
      });
      if (!isKept) return;
      elementCount += 1;
      output.push(openingTag(name, attributes));
    },
    text(text) {
      if (isFull()) return;
      textLength += text.trim().length;
      output.push(escapeText(text));
    },
    close(name) {
      const element = elements.pop();
      if (!element?.isKept) return;
      const isShort = textLength - element.lengthBefore <= MAX_FURNITURE_LENGTH;
      const holdsArticle = name === 'article' || name === 'main';
      if (element.furniture === 'certain' || (element.furniture === 'likely' && isShort && !holdsArticle)) {
        output.length = element.start;
        textLength = element.lengthBefore;
      } else if (!EMPTY.has(name)) {
        output.push(`</${name}>`);
      }
    },
  });
  return output.join('');
}

function openingTag(name: string, attributes: Attributes): string {
  const kept = KEPT_ATTRIBUTES.filter((key) => attributes[key]);
  return `<${name}${kept.map((key) => ` ${key}="${escapeAttribute(attributes[key]?.slice(0, 200) ?? '')}"`).join('')}>`;
}
