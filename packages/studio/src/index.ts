export type * from './episode/types.ts';
export { openStudio, type Studio, type StudioSettings } from './studio.ts';
export * from './types.ts';
