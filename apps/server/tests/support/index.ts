export * from './apple.ts';
export * from './client.ts';
export * from './clock.ts';
export * from './database.ts';
export * from './episodes.ts';
export * from './news-site.ts';
export * from './server.ts';
