export type * from './episode/types.ts';
export * from './types.ts';
