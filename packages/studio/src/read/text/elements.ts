import { wordSet } from '../../english/words.ts';

export type Attributes = Record<string, string | undefined>;

export interface Visitor {
  open(name: string, attributes: Attributes): void;
  text(text: string): void;
  close(name: string): void;
}

const UNSEEN = wordSet(
  'script style title template noscript svg iframe object video audio canvas select textarea rt rp del s strike',
);
const HIDDEN_STYLE = /line-through|display: ?none|visibility: ?hidden|(?:^|[; ])max-height: ?0(?:px)? ?(?:[;!]|$)/i;
const HIDDEN_CLASS =
  /sr-only|screen-?reader|visually-?hidden|off-screen|preheader|footnote-(?:anchor|ref)|mw-editsection|(?:^|[-_ ])(?:strike-?(?:through|out)|line-through|struck)(?:$| )|(?:^| )strike(?:$| )/i;
/** What opens over a word. The word itself, which is a link or is named as the trigger, stays. */
const POP_UP_CLASS =
  /rollover-\w+-block|tooltip-(?:text|content)|(?<!has-)hover-?card(?![-_]*(?:link|trigger|anchor|target|wrap))/i;

export const BLOCKS = wordSet(`address article aside blockquote body button caption center dd details div dl dt fieldset
  figcaption figure footer form h1 h2 h3 h4 h5 h6 header hr label li main nav ol p pre section summary table td th tr ul`);

const FURNITURE = wordSet('aside button caption figcaption footer label nav pre');

/** Words in a class or id that publishing systems give to what surrounds an article. */
const FURNITURE_WORDS = [
  'captions?|credits?|cutline|byline|author-(?:bio|box|info|description)|about-author|bio|timestamp|tags|breadcrumbs?|toc|table-of-contents',
  'related|relatedposts|recommend(?:ed|ations?)|recirc|read-?(?:more|next|also)|more-(?:link|stories|on)|trending|popular',
  'subscribe|subscription|sign-?up|newsletter-(?:form|box|widget|inline)|cta|promo|donate|paywall-(?:box|message)',
  'share|sharing|sharedaddy|social|feedflare|comments|footer|footnotes?|disclaimer|disclosure|cookies?|consent',
  'ad|ads|advert|advertisement|sponsor(?:ed|ship)?',
  'tweet|instagram|tiktok|bluesky|mastodon|embed|embedded|pull-?quote|gallery|slideshow|kg-(?:bookmark|button|audio|file)',
];
const FURNITURE_NAME = new RegExp(`(?:^|[-_ ])(?:${FURNITURE_WORDS.join('|')})(?:$|[-_ ])`);
const INLINE_FURNITURE_NAME = /caption|credit|read-?more|more-link/;
/** Classes such as "tag-social" and "has-comments" describe the article and name no part of the page. */
const DESCRIPTIVE_CLASS = /(?:^| )(?:tag|category|has|with|no|format)-\S+/g;

const ARTICLE_BODY = /(?:^| )(?:article|entry|post|story)[-_]*(?:body|content|text)(?:$| )/i;

/** Whether an element is named as an article's body, which outweighs any other class that it has. */
const isArticleBody = ({ class: classes, itemprop }: Attributes) => ARTICLE_BODY.test(`${classes} ${itemprop}`);

/** Anything longer is the article itself, whatever its class says. */
export const MAX_FURNITURE_LENGTH = 1500;

export function isUnseen(name: string, { style, hidden, id, class: classes, role, href }: Attributes): boolean {
  if (name === 'html' || name === 'body') return false;
  return (
    UNSEEN.has(name) ||
    // React streams a page's content in hidden parts named "S:0" and so on, which its script then reveals.
    (hidden !== undefined && !id?.startsWith('S:')) ||
    role === 'doc-noteref' ||
    (href !== undefined && /^#_?(?:fn|ftn|footnote|cite_note)/.test(href)) ||
    (style !== undefined && HIDDEN_STYLE.test(style)) ||
    (classes !== undefined && (HIDDEN_CLASS.test(classes) || (name !== 'a' && POP_UP_CLASS.test(classes))))
  );
}

/** Whether an element is never prose, or is only named like a caption, share bar or other furniture. */
export function furnitureKind(name: string, attributes: Attributes): 'certain' | 'likely' | null {
  if (FURNITURE.has(name)) return 'certain';
  if (name === 'figure' || name === 'form') return 'likely';

  const label = `${attributes.class ?? ''} ${attributes.id ?? ''} ${attributes['data-component-name'] ?? ''}`;
  // A heading's id is made from its words, and so says nothing of its role.
  if (label.length === 2 || name === 'body' || /^h\d$/.test(name) || isArticleBody(attributes)) return null;
  const words = label
    .slice(0, 300)
    .replace(/([a-z])([A-Z])/g, '$1-$2')
    .toLowerCase()
    .replace(DESCRIPTIVE_CLASS, '');
  return (BLOCKS.has(name) ? FURNITURE_NAME : INLINE_FURNITURE_NAME).test(words) ? 'likely' : null;
}

/** Italic, small or centred type, in which captions are set. */
export function isCaptionType(name: string, { style, align }: Attributes): boolean {
  if (name === 'em' || name === 'i' || name === 'small' || name === 'cite') return true;
  if (name === 'p' && (align === 'center' || /text-align: ?center/.test(style ?? ''))) return true;
  return style !== undefined && /font-style: ?italic|font-size: ?(?:9|1[0-2])px/.test(style);
}
