import { BLOCKS } from '../text/elements.ts';
import { endsSentence } from '../text/tidy.ts';

interface Paragraph {
  html: string;
  text: string;
  /** Its own and its nearest containers' tags and classes, which the paragraphs of one article have in common. */
  shape: string;
  /** Nearest first. */
  containers: Container[];
  followsHeadline: boolean;
}

interface Container {
  tag: string;
  names: string;
}

/** As much of the DOM as is used here. The studio may be compiled without a browser's types. */
interface PageElement {
  localName: string;
  innerHTML: string;
  textContent: string | null;
  parentElement: PageElement | null;
  firstElementChild: PageElement | null;
  getAttribute(name: string): string | null;
  setAttribute(name: string, value: string): void;
  closest(selector: string): PageElement | null;
  querySelector(selector: string): PageElement | null;
  querySelectorAll(selector: string): PageElement[];
  insertAdjacentHTML(where: 'beforebegin', html: string): void;
}

const ANY_BLOCK = [...BLOCKS].join();
const MIN_SENTENCE_LENGTH = 40;
/** More than this between a headline and its article is something else, such as a carousel. */
const MAX_LEAD_PARAGRAPHS = 6;
const SHAPE_DEPTH = 3;
const BESIDE_ARTICLE =
  /banner|comment|complementary|dialog|sidebar|widget|modal|popup|menu|meta\b|author|media|video|player|image|photo|teaser|card|newsletter|paywall|regwall|blurb|dek\b|deck\b|sub-?(?:head|title)/i;

/** The markup of a page's article. Readability finds it, and the sentences that it drops by mistake are put back. */
export async function findContent(body: string): Promise<string> {
  const [{ parseHTML }, { Readability }] = await Promise.all([import('linkedom'), import('@mozilla/readability')]);
  const { document } = parseHTML(`<html><head></head><body>${body}</body></html>`);
  const paragraphs = numberParagraphs(document.body as unknown as PageElement);
  const content = new Readability(document, {
    disableJSONLD: true,
    serializer: (node) => node as unknown as PageElement,
  }).parse()?.content;
  if (!content) return '';

  const kept = new Map([...content.querySelectorAll('[data-n]')].map((p) => [Number(p.getAttribute('data-n')), p]));
  const lost = lostParagraphs(paragraphs, new Set(kept.keys()));
  let waiting = '';
  let last: PageElement | undefined;
  for (const [index, paragraph] of paragraphs.entries()) {
    if (lost.has(paragraph)) waiting += paragraph.html;
    const element = kept.get(index);
    if (!element || !isSentence(paragraph) || element.closest('blockquote, li, td')) continue;
    if (waiting) element.insertAdjacentHTML('beforebegin', waiting);
    waiting = '';
    last = element;
  }
  return last ? content.innerHTML + waiting : waiting + content.innerHTML;
}

/** Readability changes the tree as it reads, so each paragraph is noted beforehand and known again by its number. */
function numberParagraphs(body: PageElement): Paragraph[] {
  const paragraphs: Paragraph[] = [];
  const chains = new Map<PageElement | null, Container[]>();
  let followsHeadline = false;
  for (const element of body.querySelectorAll('*')) {
    const tag = element.localName;
    const names = ['class', 'id', 'role'].map((name) => element.getAttribute(name) ?? '').join(' ');
    const containers = [{ tag, names }, ...(chains.get(element.parentElement) ?? [])];
    chains.set(element, containers);
    followsHeadline ||= tag === 'h1';

    const isBareText = tag === 'div' && !element.querySelector(ANY_BLOCK);
    const text = tag === 'p' || isBareText ? (element.textContent ?? '').trim() : '';
    if (!text) continue;
    const html = `<p>${element.innerHTML}</p>`;
    if (isBareText) element.innerHTML = html;
    (isBareText ? element.firstElementChild : element)?.setAttribute('data-n', String(paragraphs.length));
    paragraphs.push({ html, text, shape: shapeOf(element), containers, followsHeadline });
  }
  return paragraphs;
}

function shapeOf(element: PageElement | null, depth = SHAPE_DEPTH): string {
  if (!element || depth === 0) return '';
  return `${element.localName}.${element.getAttribute('class')?.split(' ')[0]} ${shapeOf(element.parentElement, depth - 1)}`;
}

const isSentence = ({ text }: Paragraph) => text.length >= MIN_SENTENCE_LENGTH && endsSentence(text);

/** Dropped sentences that stand between the headline and the article, or that are set like the article's own. */
function lostParagraphs(paragraphs: Paragraph[], keptNumbers: Set<number>): Set<Paragraph> {
  const kept = paragraphs.filter((paragraph, index) => keptNumbers.has(index) && isSentence(paragraph));
  const [first] = kept;
  if (!first) return new Set();
  const shapes = new Set(kept.map(({ shape }) => shape));
  const homes = new Set(kept.flatMap(({ containers }) => containers));
  const hasHeadline = first.followsHeadline;

  const belongs = (paragraph: Paragraph) =>
    (paragraph.followsHeadline || !hasHeadline) &&
    paragraph.containers.every(
      (container) =>
        homes.has(container) ||
        !(/^(?:article|li|blockquote)$/.test(container.tag) || BESIDE_ARTICLE.test(container.names)),
    );
  const isDropped = (paragraph: Paragraph, index: number) =>
    !keptNumbers.has(index) && isSentence(paragraph) && belongs(paragraph);

  // A quotation set above an article may be the very claim that the article refutes.
  const above = hasHeadline ? paragraphs.slice(0, paragraphs.indexOf(first)).filter(isDropped) : [];
  const lead = above.filter(({ text }) => !/^["“‘]/.test(text));
  const alike = paragraphs.filter((paragraph, index) => shapes.has(paragraph.shape) && isDropped(paragraph, index));
  const known = new Set(kept.map(({ text }) => text));
  return new Set(
    [...(lead.length <= MAX_LEAD_PARAGRAPHS ? lead : []), ...alike].filter(({ text }) => !known.has(text)),
  );
}
