export { composeShow } from './show/index.ts';
export type * from './types.ts';

/** Part of a written story's cache key: raise it whenever `writeStory` would write something else. */
export const WRITER_VERSION = 7;
