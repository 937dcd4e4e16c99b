export { factsOf, stopsOf } from './facts.ts';
export { type Embed, outlinesOf } from './outline/index.ts';
export { REMARK_TURNS, writeRemark } from './rewrite/remark.ts';
export { NoAnswerError, writeTurn } from './rewrite/turn.ts';
export { MOST_REMARKS } from './show/conversation.ts';
export { composeShow } from './show/index.ts';
export { findSupport } from './truth/index.ts';
export type * from './types.ts';

/** Part of a written story's cache key: raise it whenever an outline or a turn would come out otherwise. */
export const WRITER_VERSION = 11;
