export * from './language.ts';
export * from './lexicon.ts';
export * from './quotes.ts';
export * from './reported.ts';
export * from './sentences.ts';
export * from './terms.ts';
export * from './tokens.ts';
export * from './words.ts';
