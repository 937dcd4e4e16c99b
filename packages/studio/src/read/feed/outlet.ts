import { wordSet } from '../../english/words.ts';

const SEPARATOR = /\s+(?:[-–—>»›/·•~]|::)\s+|\s*\|\s*| ?:\s+/;

const SECTION_WORDS = wordSet(
  `a all and & africa americas analysis arts articles asia australia blog breaking business canada china comment comments
  content culture economy edition education english entertainment entries environment europe featured features feed finance
  food football for from front full global headlines health home homepage in international latest lifestyle local main
  market markets middle east money most national new newest news of opinion page personal politics popular posts recent recipes
  reviews rss atom science section sport sports stories submissions tech technology the top topics travel u.s. uk updates us world`,
);

const FEED_WORDS =
  /(?: (?:rss|atom|rss2|feeds?|topics|headlines|newsfeed|(?:latest|all|top|full) (?:news|stories|articles|posts|content|text)))+$/i;

/**
 * The name that a presenter would say for a feed's title: "NYT > World News" is "NYT".
 * A title that names only a section, such as "Asia", gives way to the site of an item's `link`.
 */
export function outletName(feedTitle: string, link?: string | null): string {
  const title = feedTitle.replace(/\s+/g, ' ').trim().slice(0, 300);
  const parts = title
    .replace(/ ?[([][^)\]]*[)\]]/g, '')
    .split(SEPARATOR)
    .map(withoutFeedWords)
    .filter(Boolean);
  const names = parts.filter((part) => !isSection(part));
  const site = siteOf(link);
  if (names.length === 0 && site) return site;

  const name = names.find(isCapitalised) ?? names.find((part) => !isSlogan(part)) ?? names[0] ?? parts[0] ?? title;
  return name
    .replace(/^www\./i, '')
    .replace(/(?<=\p{L}{3})\.(?:com\.au|com|co\.uk|ca)\b/iu, '')
    .replace(/^(The|\p{Lu}{2,})(?=\p{Lu}\p{Ll}{3})/u, '$1 ');
}

export function siteOf(link: string | null | undefined): string | null {
  return /^(?:www\.)?(.+\.[a-z]{2,})$/.exec(URL.parse(link ?? '')?.hostname ?? '')?.[1] ?? null;
}

/** Whether an outlet is known only by its section or its site, so that a page's own name for it is better. */
export const isUnnamed = (outlet: string) => isSection(outlet) || /^[a-z\d.-]+\.[a-z]{2,}$/.test(outlet);

/**
 * Who is behind a feed whose title names only a section, such as "UK homepage". An owner counts if the site's address
 * shortens its name, as ft.com does "Financial Times": otherwise it may be a parent company or an editor.
 */
export function publisherOf(title: string, owners: string[], home: string | null, link: string | null): string | null {
  if (!isSection(outletName(title))) return null;
  const site = siteOf(home) ?? siteOf(link);
  const names = owners.map((owner) => outletName(withoutLegalWords(owner))).filter((name) => name && !isSection(name));
  const name = names.find(
    (owner) =>
      !site ||
      site
        .split('.')
        .slice(0, -1)
        .some((label) => shortens(label, owner)),
  );
  return name ?? (siteOf(link) ? null : site);
}

function withoutLegalWords(owner: string): string {
  return owner
    .replace(/^(?:copyright|\(c\)|[©\d\s:,.–-])+/i, '')
    .replace(/(?:[.,] |,? (?:Ltd|Limited|Inc|LLC|L\.P|plc|Company|\d{4}|all rights)\b|\.$).*/i, '');
}

function shortens(label: string, name: string): boolean {
  const letters = label.replace(/^the|[^a-z\d]/g, '');
  return (
    letters.length > 1 &&
    letters !== 'co' &&
    new RegExp(
      `^(?:the )?${[...letters].map((letter, index) => (index ? `[^${letter}]*` : '') + letter).join('')}`,
      'i',
    ).test(name)
  );
}

function withoutFeedWords(part: string): string {
  return part
    .replace(/^(?:the )?(?:latest|all|recent|top)(?: \w+)? (?:from|on|at) /i, '')
    .replace(FEED_WORDS, '')
    .replace(/ is (?:an?|the) .*/, '')
    .replace(/ (?:in English|on Medium|[-–—|:])$|(?<=\S) by \p{Lu}\S+ \p{Lu}\S+$/u, '')
    .trim();
}

export function isSection(part: string): boolean {
  return part
    .toLowerCase()
    .split(/[ ,]+/)
    .every((word) => SECTION_WORDS.has(word));
}

function isSlogan(part: string): boolean {
  return part.split(' ').length > 6 || /^["“]/.test(part);
}

/** Names are set in capitals ("The Quay Post"), and descriptions are not ("Ships and shipping"). */
function isCapitalised(part: string): boolean {
  return !isSlogan(part) && !/ \p{Ll}{4}/u.test(part);
}
