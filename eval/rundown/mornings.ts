import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { type Item, PUBLIC_SCOPE } from '@daybrief/studio';
import { outletName, readArticle, readFeed } from '@daybrief/studio/read';

interface Manifest {
  asOf: string;
  feeds: Record<string, { topic: string }>;
  pages?: Record<string, { file: string; weight: string }>;
}

export interface LabelledItem extends Item {
  /** Its page's file, and that page's model-made labels. */
  file?: string;
  weight?: string;
  labelledTopic: string;
  /** Every third page is kept from tuning. */
  isHeldOut: boolean;
}

export interface Morning {
  asOf: Date;
  items: LabelledItem[];
  readPage(item: Item): Promise<Item>;
}

/** A captured morning as pasted feeds give it: the items carry no topic. */
export function loadMorning(corpus: string, name: string): Morning {
  const read = (file: string) => readFileSync(join(corpus, name, file));
  const { asOf, feeds, pages = {} }: Manifest = JSON.parse(read('manifest.json').toString());
  const names = Object.keys(pages).sort();
  const items = Object.entries(feeds).flatMap(([file, { topic }]) => {
    const feed = readFeed(read(file), {});
    return feed.items.map(({ key, outlet, ...item }): LabelledItem => {
      const url = URL.parse(item.url ?? '');
      const page = `${url?.host}${url?.pathname}`;
      return {
        ...item,
        id: item.url ?? key,
        kind: 'feed',
        sourceTitle: outlet ?? outletName(feed.title, item.url),
        scope: PUBLIC_SCOPE,
        file: pages[page]?.file,
        weight: pages[page]?.weight,
        labelledTopic: topic,
        isHeldOut: names.indexOf(page) % 3 === 2,
      };
    });
  });
  const texts = new Map<string, Promise<string>>();
  const textOf = async (file: string) => (await readArticle(gunzipSync(read(file)), {})).text;
  return {
    asOf: new Date(asOf),
    items,
    async readPage(item) {
      const { file } = item as LabelledItem;
      if (!file) return item;
      if (!texts.has(file))
        texts.set(
          file,
          textOf(file).catch(() => item.text),
        );
      return { ...item, text: await (texts.get(file) as Promise<string>) };
    },
  };
}
