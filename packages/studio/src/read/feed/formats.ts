import type { AnyFeed, AtomFeed, JsonFeed, RdfFeed, RssFeed } from 'feedsmith';

type Candidates = (string | undefined)[];

/** An item as any format gives it. Each list of candidates has the best first. */
export interface Entry {
  id?: string;
  title?: string;
  base?: string;
  links: Candidates;
  dates: Candidates;
  bodies: Candidates;
  author?: string;
  /** Who published it, where the feed only passes it on. */
  source?: string;
  categories: Candidates;
}

interface Channel {
  title?: string;
  site?: string;
  self?: string;
  base?: string;
  /** Where else the feed may give its publisher's name. */
  owners: Candidates;
  entries: Entry[];
}

export function toChannel({ format, feed }: AnyFeed): Channel {
  switch (format) {
    case 'rss':
      return {
        title: feed.title,
        site: feed.link,
        self: linkOf(feed.atom?.links, 'self'),
        base: feed.xml?.base,
        owners: [
          feed.image?.title,
          feed.copyright,
          feed.dc?.publishers?.[0],
          feed.itunes?.author,
          feed.managingEditor?.name,
        ],
        entries: (feed.items ?? []).map(fromRss),
      };
    case 'rdf':
      return {
        title: feed.title,
        site: feed.link,
        owners: [feed.image?.title, feed.dc?.publishers?.[0]],
        entries: (feed.items ?? []).map(fromRdf),
      };
    case 'atom':
      return {
        title: feed.title?.value,
        site: linkOf(feed.links, 'alternate'),
        self: linkOf(feed.links, 'self'),
        base: feed.xml?.base,
        owners: [feed.rights?.value, feed.authors?.[0]?.name],
        entries: (feed.entries ?? []).map(fromAtom),
      };
    case 'json':
      return {
        title: feed.title,
        site: feed.home_page_url,
        self: feed.feed_url,
        owners: [feed.authors?.[0]?.name],
        entries: (feed.items ?? []).map(fromJson),
      };
  }
}

function fromRss(item: RssFeed.Item<string>): Entry {
  const id = item.guid?.value;
  const permalink = item.guid?.isPermaLink === false ? undefined : addressOnly(id);
  return {
    id,
    title: item.title ?? item.dc?.titles?.[0] ?? item.media?.title?.value,
    base: item.xml?.base,
    links: [item.feedburner?.origLink, item.link, linkOf(item.atom?.links, 'alternate'), permalink],
    dates: [item.pubDate, item.dc?.dates?.[0], item.atom?.published, item.atom?.updated],
    bodies: [item.content?.encoded, item.description, item.atom?.content?.value, item.itunes?.summary],
    author: item.dc?.creators?.[0] ?? item.authors?.[0]?.name,
    source: item.source?.title ?? item.atom?.source?.title?.value,
    categories: item.categories?.map((category) => category.name) ?? item.dc?.subjects ?? [],
  };
}

function fromRdf(item: RdfFeed.Item<string>): Entry {
  return {
    id: item.rdf?.about,
    title: item.title,
    links: [item.link, addressOnly(item.rdf?.about)],
    dates: [item.dc?.dates?.[0]],
    bodies: [item.content?.encoded, item.description, item.dc?.descriptions?.[0]],
    author: item.dc?.creators?.[0],
    categories: item.dc?.subjects ?? [],
  };
}

function fromAtom(entry: AtomFeed.Entry<string>): Entry {
  return {
    id: entry.id,
    title: entry.title?.value,
    base: entry.xml?.base,
    links: [entry.feedburner?.origLink, linkOf(entry.links, 'alternate'), addressOnly(entry.id)],
    dates: [entry.published, entry.updated, entry.dc?.dates?.[0]],
    bodies: [entry.content?.value, entry.summary?.value, entry.media?.groups?.[0]?.description?.value],
    author: entry.authors?.[0]?.name,
    source: entry.source?.title?.value,
    categories: entry.categories?.map((category) => category.label ?? category.term) ?? [],
  };
}

function fromJson(item: JsonFeed.Item<string>): Entry {
  return {
    id: item.id,
    title: item.title,
    links: [item.url, item.external_url, addressOnly(item.id)],
    dates: [item.date_published, item.date_modified],
    bodies: [item.content_html, item.content_text, item.summary],
    author: item.authors?.[0]?.name,
    categories: item.tags ?? [],
  };
}

function linkOf(links: { href?: string; rel?: string }[] | undefined, relation: string): string | undefined {
  return links?.find(({ rel = 'alternate' }) => rel === relation)?.href;
}

/** An id serves as a link only if it looks like one: "1042" must not be resolved against the feed. */
function addressOnly(id: string | undefined): string | undefined {
  return id && /^(?:https?:\/)?\//i.test(id) ? id : undefined;
}
