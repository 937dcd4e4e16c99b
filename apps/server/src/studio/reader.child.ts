import { createFetcher, fetchArticle, fetchFeed, readMail } from '@daybrief/studio/read';
import { feedAt, findFeeds, readOpml, summarize } from '@daybrief/studio/read/subscribe';

const wishes = () => import('@daybrief/studio/wishes');

export default function openReader(allow: string[]) {
  const fetcher = createFetcher({ allow });
  return {
    fetchFeed: ({ url, ...validators }: { url: string; etag?: string | null; lastModified?: string | null }) =>
      fetchFeed(fetcher, url, validators),
    findFeeds: async (url: string) => (await findFeeds(fetcher, url)).map(summarize),
    feedAt: async (url: string) => summarize(await feedAt(fetcher, url)),
    readOpml,
    fetchArticle: (url: string) => fetchArticle(fetcher, url),
    readMail: (bytes: Uint8Array) => readMail(bytes),
    wishesIn: async (feedback: string) => (await wishes()).wishesIn(feedback),
    subjectsOf: async ({ title, text }: { title: string; text: string }) => (await wishes()).subjectsOf(title, text),
  };
}
