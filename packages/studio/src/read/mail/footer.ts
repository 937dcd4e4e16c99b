import type { Block } from '../text/block.ts';
import { anyOf, endsSentence } from '../text/tidy.ts';

const MAX_FOOTER_LENGTH = 2000;

const FOOTER_PHRASE = anyOf([
  /you(?:['’]re| are)? (?:received|receiving|getting|got) this (?:\w+ )?(?:because|as|from|e-?mail|message|newsletter)|this (?:e-?mail|message|newsletter) was sent (?:to|by)/,
  /(?:manage|update|change|confirm) (?:your )?(?:e-?mail |subscription |newsletter )?(?:preferences|profile)|no longer (?:wish|want) to receive|our mailing address/,
  /^\W*(?:to )?unsubscribe\b|(?:click|you can|you may|or) (?:here to )?unsubscribe|unsubscribe (?:here|at any time)|add us to your address book/,
  /^sent (?:from my|with|via) [\w ]{1,30}\.?$|^get outlook for|^(?:powered by|publish on) \w+$|(?:e-?mail|message)(?: and any \w+)? (?:is|are|may (?:be|contain)) confidential/,
  /^(?:copyright )?(?:©|\(c\)) ?\w|your referral (?:count|link)|you (?:currently )?have \d+ referrals|^\W*p\.?s\b.{0,30}\b(?:share|forward) this/,
]);
const FOOTER_LINK = /unsubscribe|opt[ -]out|^(?:manage |e-?mail )?preferences$/i;
const POSTAL_ADDRESS =
  /\b(?:[A-Z]{2}|New York|California),? \d{5}\b|\b[A-Z]{1,2}\d[A-Z\d]? \d[A-Z]{2}\b|\bP\.?O\.? Box \d|\bSuite \d+/;

/** A message up to its footer, and without any footer-like lines higher up. */
export function withoutFooter(blocks: Block[]): Block[] {
  const total = blocks.reduce((length, block) => length + block.text.length, 0);
  const kept: Block[] = [];
  let remaining = total;
  for (const block of blocks) {
    if (!isFooterLine(block)) kept.push(block);
    // What follows a footer line near the end is more footer; near the top it is the message.
    else if (remaining < MAX_FOOTER_LENGTH && remaining < total / 2) break;
    remaining -= block.text.length;
  }
  return kept;
}

function isFooterLine({ text, links }: Block): boolean {
  if (text.length > 500) return false;
  if (FOOTER_PHRASE.test(text) || links.some((link) => link.text.length < 30 && FOOTER_LINK.test(link.text)))
    return true;
  return text.length < 160 && !endsSentence(text) && (POSTAL_ADDRESS.test(text) || /\bUnsubscribe\b/.test(text));
}
