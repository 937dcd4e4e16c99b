import { z } from 'zod';

export const id = z.uuid();
export const instant = z.iso.datetime({ offset: true });

/** Text that a person supplies. PostgreSQL cannot store a NUL character. */
export const typedText = (maxLength: number) =>
  z
    .string()
    .trim()
    .max(maxLength)
    .refine((text) => !text.includes('\0'), 'Must not contain a NUL character');

function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
    return /^[a-z]/i.test(name);
  } catch {
    return false;
  }
}

export const timeZone = z.string().max(64).refine(isTimeZone, 'Must be an IANA time zone, such as Europe/London');
export const clockTime = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Must be a time as HH:mm');

/** 0 is Sunday. */
export const weekday = z.int().min(0).max(6);
