import { escapeAttribute } from 'entities';
import { MAX_MARKUP_LENGTH } from '../limits.ts';
import { type Attributes, furnitureKind, MAX_FURNITURE_LENGTH } from '../text/elements.ts';
import { walkVisible } from '../text/markup.ts';

/** Readability's time grows with both of these. Real articles stay far below them. */
const MAX_NODES = 15_000;
const MAX_KEPT_DEPTH = 60;

const KEPT_ATTRIBUTES = ['class', 'id', 'href', 'role', 'rel', 'itemprop', 'style', 'width', 'height', 'src'];
const KEPT_ELEMENT = /^(?!(?:html|head|body|meta|link|source|input|wbr|sup)$)[a-z][\w-]*$/;
const EMPTY = new Set(['br', 'hr', 'img']);

interface OpenElement {
  isKept: boolean;
  furniture: ReturnType<typeof furnitureKind>;
  /** How much had been written when it opened. */
  before: { pieces: number; nodes: number; textLength: number };
}

/**
 * A page's body without scripts, menus and furniture. Most of a page is these, so Readability
 * gets a far smaller tree, and cannot take a subscribe box for prose after dropping its class.
 */
export function pruneBody(html: string): string {
  const output: string[] = [];
  const elements: OpenElement[] = [];
  let nodes = 0;
  let textLength = 0;
  /** Where the latest element that marks the article itself was written. */
  let lastLandmark = -1;
  const isFull = () => nodes > MAX_NODES || textLength > MAX_MARKUP_LENGTH;

  walkVisible(html, {
    open(name, attributes) {
      const isKept = !isFull() && elements.length < MAX_KEPT_DEPTH && KEPT_ELEMENT.test(name);
      const before = { pieces: output.length, nodes, textLength };
      elements.push({ isKept, furniture: furnitureKind(name, attributes), before });
      if (!isKept) return;
      nodes += 1;
      if (name === 'main' || name === 'h1' || (name === 'article' && lastLandmark < 0)) lastLandmark = output.length;
      output.push(openingTag(name, attributes));
    },
    text(text) {
      // Linkedom makes a node of each escaped character.
      nodes += text.match(/[&<]/g)?.length ?? 0;
      if (isFull()) return;
      textLength += text.trim().length;
      output.push(text.replaceAll('&', '&amp;').replaceAll('<', '&lt;'));
    },
    close(name) {
      const element = elements.pop();
      if (!element?.isKept) return;
      const { furniture, before } = element;
      const mayBeArticle = lastLandmark >= before.pieces || textLength - before.textLength > MAX_FURNITURE_LENGTH;
      if (furniture === 'certain' || (furniture === 'likely' && !mayBeArticle)) {
        output.length = before.pieces;
        if (lastLandmark >= before.pieces) lastLandmark = -1;
        ({ nodes, textLength } = before);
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
