import { splitSentences } from '../../english/sentences.ts';
import { webAddress } from '../fetch/address.ts';
import type { Block } from '../text/block.ts';
import { anyOf } from '../text/tidy.ts';
import { isReport } from './report.ts';

/** A request to the reader, which news of someone confirming something is not. */
const REQUEST = anyOf([
  /\b(?:confirm|verify|activate|validate|complete|finish) (?:your|my) (?:[\w'’-]+ ){0,3}(?:subscription|e-?mail|sign[ -]?up|registration)\b(?! (?:preferences|settings))/,
  /(?:^\W{0,4}|\n|: |please |to )(?:confirm|verify) (?:the |this )?(?:subscription|e-?mail|address|sign[ -]?up)(?: address)?(?: to | for |\W{0,3}(?:\n|$))|(?:^|: )(?:e-?mail verification|subscription confirmation)$/,
  /\b(?:confirm|verify|activate) (?:your|my) (?:\w+ ){0,2}(?:account|address|membership)|confirm (?:the|this|your) request|confirm (?:that )?you (?:want|would like|wish)/,
  /finish (?:subscribing|signing)|forwarding confirmation|subscription confirmation required|yes,? (?:(?:subscribe|sign) me|i want to (?:subscribe|receive))|magic link|(?:sign|log)[ -]?in link/,
  /(?:link|button|click|tap)[^.!?\n]{0,40} to (?:confirm|verify|(?:sign|log) in)|^\W*(?:(?:sign|log) in to |(?:please )?(?:confirm|verify)\W{0,3}(?:\n|$))/,
]);

const CONFIRM_WORD =
  /(?<!\b(?:can|cannot|not|will|would|how to) )\b(?:confirm|verify|activate|validate|opt[ -]in)\b|^yes\b.{0,40}$|\b(?:sign me up|subscribe me|count me in)\b/i;
/** As a whole step of the path: a headline in an address may hold the word too. */
const CONFIRM_ADDRESS = /\/(?:confirm|verify|activate|opt-?in)(?:[/?.]|$)/i;
const ACTION =
  /\b(?:confirm|verify|activate|validate|(?:sign|log)(?: me)?[ -]?in|^subscribe to|subscribe me|sign me up|count me in|opt[ -]in|^yes\b|complete|finish)/i;
const ACTION_ADDRESS = /confirm|verif|activat|opt-?in|magic|token=|\/vf-/i;
const OTHER_ACTION =
  /unsubscribe|opt[ -]?out|preferences|cancel|not (?:you|me)|didn['’]t|in (?:your )?browser|^(?:(?:get|more|need|contact) )?(?:privacy|terms|support|help|report)\b/i;

const MAX_LINKS_PER_BLOCK = 10;

export function asksForConfirmation(text: string): boolean {
  return REQUEST.test(text.replace(/\b(?:how|why|when) (?:to|you \w+) \w+/gi, ''));
}

/** Whether the reader is told, or a button says, to confirm something. "We can confirm that…" is news. */
export function hasConfirmWord(body: string): boolean {
  return splitSentences(body).some((sentence) => CONFIRM_WORD.test(sentence) && !isReport(sentence));
}

export function hasConfirmAddress(blocks: Block[]): boolean {
  return blocks.some(({ links }) => links.some(({ href }) => CONFIRM_ADDRESS.test(href)));
}

/** The link that confirms or signs in. Senders wrap links in redirects, so their words count above their address. */
export function findConfirmLink(blocks: Block[]): string | null {
  const candidates = blocks.flatMap((block, index) =>
    block.links.slice(0, MAX_LINKS_PER_BLOCK).map(({ text, href }) => {
      const words = /^https?:|^(?:click )?here$|^(?:this )?link$/i.test(text) ? '' : text;
      const own = block.text.replace(/https?:\/\/\S+/g, '').trim();
      const lead =
        own ||
        blocks
          .slice(Math.max(0, index - 2), index)
          .map((earlier) => earlier.text)
          .join(' ');
      return { address: webAddress(href), weight: weigh(words, lead, href) };
    }),
  );
  const [best] = candidates.filter(({ address, weight }) => address && weight > 0).sort((a, b) => b.weight - a.weight);
  return best?.address ?? null;
}

/** In a message that asks for confirmation, the one link that does nothing else. */
export function findOnlyLink(blocks: Block[]): string | null {
  const links = blocks.flatMap((block) => block.links.filter(({ text }) => !OTHER_ACTION.test(text || block.text)));
  const addresses = new Set(links.map(({ href }) => webAddress(href)).filter(Boolean));
  return addresses.size === 1 ? ([...addresses][0] ?? null) : null;
}

function weigh(words: string, lead: string, href: string): number {
  const lastSentence =
    lead
      .slice(-300)
      .split(/[.!?] /)
      .at(-1) ?? '';
  if (OTHER_ACTION.test(words || (ACTION.test(lastSentence) ? '' : lastSentence)) || /unsub|\/uf-/i.test(href))
    return 0;
  const byAddress = ACTION_ADDRESS.test(href) ? 2 : 0;
  if (words) return byAddress + (ACTION.test(words) ? 3 : 0) + (REQUEST.test(words) ? 1 : 0);
  return byAddress + (ACTION.test(lead) ? 1 : 0);
}
