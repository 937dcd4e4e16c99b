import { sayAddresses } from './addresses.ts';
import { shortenEndless } from './endless.ts';
import { stripMarkup } from './markup.ts';

/** A text as the pronunciation list sees it. The list's own entries pass through here too, so that they match. */
export const plainWords = (text: string) => shortenEndless(sayAddresses(stripMarkup(text)));
