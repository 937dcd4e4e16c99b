import { createFetcher, fetchArticle, fetchFeed, readMail } from '@daybrief/studio/read';

export default function openReader(allow: string[]) {
  const fetcher = createFetcher({ allow });
  return {
    fetchFeed: ({ url, ...validators }: { url: string; etag?: string | null; lastModified?: string | null }) =>
      fetchFeed(fetcher, url, validators),
    fetchArticle: (url: string) => fetchArticle(fetcher, url),
    readMail: (bytes: Uint8Array) => readMail(bytes),
  };
}
