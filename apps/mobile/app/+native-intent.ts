/** Gives a route to the addresses that the system opens the app with, and that are not routes themselves. */
export function redirectSystemPath({ path }: { path: string }): string {
  // A tap on Android's media notification.
  if (path.includes('notification.click')) return '/modal/player';
  // The share extension. The root layout opens the Share screen once it has read what was shared.
  if (path.includes('dataUrl=daybriefShareKey')) return '/';
  return path;
}
