export { isEnglishItem } from './candidates.ts';
export { makeRundown } from './editor.ts';
export { toldStoryOf } from './told.ts';
export type * from './types.ts';
