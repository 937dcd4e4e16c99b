export * from './app.ts';
export * from './axe.ts';
export * from './browser.ts';
export * from './mail.ts';
export * from './page.ts';
export * from './steps.ts';
export * from './tray.ts';
