export { feedAt, fetchDocument, findFeeds, findFeedsOfPage, isWebPage } from './find.ts';
export { isOpml, type ListedFeed, readOpml, writeOpml } from './opml.ts';
export { englishShare, type FeedSummary, summarize } from './summary.ts';
