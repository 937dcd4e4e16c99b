export { isEnglish } from './candidates.ts';
export { makeRundown } from './editor.ts';
export { outletsOf } from './group.ts';
export { toldStoryOf } from './told.ts';
export type * from './types.ts';
