/** A phone has the app installed. Only a browser needs to keep a copy. */
export function keepOfflineCopy(): void {}
