export type * from './episode/types.ts';
export { openStudio } from './studio.ts';
export * from './types.ts';
