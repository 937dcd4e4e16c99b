/** About 200 words. Less than this is rarely a whole article, and too little for a story in depth. */
const WHOLE_ARTICLE_LENGTH = 1200;

/** Whether an item's text only introduces its article, so that the page is worth fetching. */
export function isTeaser(text: string): boolean {
  return text.length < WHOLE_ARTICLE_LENGTH;
}
