import { WritingTime } from '../capacity/writing-time.ts';
import type { Context } from '../context.ts';
import { FeedLoader } from '../sources/feed-loader.ts';

/** The context, with what one process's jobs share. */
export interface Worker extends Context {
  feedLoader: FeedLoader;
  writingTime: WritingTime;
}

export function asWorker(context: Context): Worker {
  return { ...context, feedLoader: new FeedLoader(context), writingTime: new WritingTime(context) };
}
