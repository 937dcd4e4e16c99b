import { createFetcher, fetchArticle, fetchFeed, readMail } from '@daybrief/studio/read';
import { answerParent, settingsFromParent } from './parent-process.ts';
import type { Reader } from './reader.ts';

const fetcher = createFetcher(settingsFromParent<{ allow: string[] }>());

const reader: Reader & { ping(): void } = {
  fetchFeed: (url, validators) => fetchFeed(fetcher, url, validators),
  fetchArticle: (url) => fetchArticle(fetcher, url),
  readMail,
  ping() {},
};

answerParent(reader);
