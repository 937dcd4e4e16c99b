import { ReadError } from './error.ts';

const MEGABYTE = 1024 * 1024;

/** A feed or page, after decompression. */
export const MAX_DOCUMENT_BYTES = 15 * MEGABYTE;
export const MAX_MAIL_BYTES = 25 * MEGABYTE;

/** How much of one item's markup is read: many times what the longest show could tell. */
export const MAX_MARKUP_LENGTH = 2 * MEGABYTE;
/** Parsers slow down with the square of the nesting, and no real page comes near this. */
export const MAX_DEPTH = 400;

export function checkSize(byteCount: number, limit: number): void {
  if (byteCount > limit) throw new ReadError('invalid', `It is larger than the limit of ${limit / MEGABYTE} MB.`);
}
