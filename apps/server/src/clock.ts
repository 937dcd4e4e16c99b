export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
export const WEEK = 7 * DAY;

export const before = (at: Date, ms: number) => new Date(at.getTime() - ms);
export const after = (at: Date, ms: number) => new Date(at.getTime() + ms);
export const laterOf = (a: Date, b: Date) => (a > b ? a : b);
