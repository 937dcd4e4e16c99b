import type { Context } from '../context.ts';
import { Newsroom } from './newsroom.ts';
import { WritingTime } from './writing-time.ts';

/** The context, with what one process's jobs share. */
export interface Worker extends Context {
  newsroom: Newsroom;
  writingTime: WritingTime;
}

export function asWorker(context: Context): Worker {
  return { ...context, newsroom: new Newsroom(context), writingTime: new WritingTime(context) };
}
