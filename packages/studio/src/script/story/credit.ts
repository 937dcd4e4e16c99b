import type { Item } from '../../types.ts';
import { isOutlet } from '../check/credit.ts';
import { capitalise, countWords, spokenOutlet } from '../wording.ts';
import { ATTRIBUTES, speakerOf } from './attribution.ts';
import { decapitalise } from './grammar.ts';
import { hasHalfQuote, maskQuotes, quotesIn } from './quotes.ts';

const FIRST_PERSON =
  /(?<!\p{Lu}\.)\b(I|[Mm]y|me|mine|myself|[Ww]e|[Oo]urs?|us|ourselves)\b(?![.-]\w)(?<!(War|Part|Phase|Charles|Elizabeth|coal|gold|copper|a|the) (I|mine))/u;
const SECOND_PERSON = /\byou(rs?|rself)?\b/i;
const JUDGES =
  /\b(should|shouldn['’]t|ought|must(?! still| now| be (at|over|under))|obviously|clearly|frankly|sadly|thankfully|unfortunately|fortunately|hopefully|probably|perhaps|arguably|surely|seems?|ridiculous|absurd|fascinating|silly|dumb|crap|crud|garbage|dubious|stupid|terrible|awful|disgrace\w*|shameful|outrageous|brilliant|wonderful|amazing|excellent|delicious|perfect|superb|stunning|gorgeous|is (wrong|right|bad|good|great|a mistake))\b|!/i;
const RELAYS =
  /^(?:According to ((?:(?:the|and|\p{Lu}\S*) ){0,4}\p{Lu}[^\s,]*),|((?:\p{Lu}\S* ){0,3}\p{Lu}\S*) sa(?:id|ys)(?! (?:on|in) )) (.+)$/u;
const RELAYED_WORDS = 30;
/** A reporter's "I", which makes no column of a report. */
const REPORTS_LEGWORK = /\bI (asked|spoke|talked|reached|contacted|reviewed|viewed|verified|reported)\b/;
const OPINION_SECTION = /\b(opinions?|comment(ary|isfree)?|editorials?|columns?|op-ed|reviews?)\b/i;

export const speaksAsWriter = (text: string) => FIRST_PERSON.test(maskQuotes(text));
export const addressesReader = (text: string) => SECOND_PERSON.test(maskQuotes(text));

/** A column, review or blog post: its claims are one writer's. */
export function isPersonalPiece(item: Item, sentences: string[]): boolean {
  const labels = [
    ...(item.categories ?? []),
    URL.parse(item.url ?? '')?.pathname.replace(/[^/]*\/?$/, ''),
    item.title.split(/[:|]/, 2).length > 1 ? item.title.split(/[:|]/)[0] : '',
  ];
  // An essay may not say "I" until it is well under way.
  const further = item.text
    .slice(0, 40_000)
    .split('\n')
    .filter((paragraph) => /^[^“”"]*\bI (think|believe|wrote|suspect)\b[^“”"]*$/.test(paragraph));
  const own = sentences.filter(
    (text) =>
      !hasHalfQuote(text) &&
      /\b(I|[Mm]y)\b/.test(maskQuotes(text)) &&
      speaksAsWriter(text) &&
      !REPORTS_LEGWORK.test(text),
  );
  return (
    OPINION_SECTION.test(labels.join(' ')) ||
    further.length >= 2 ||
    (own.length >= 1 && own.length >= Math.min(3, sentences.length * 0.05))
  );
}

export function isJudgement(text: string): boolean {
  const own = maskQuotes(text);
  return JUDGES.test(own) && !ATTRIBUTES.test(own);
}

/** A quotation of some length with nobody to own it would sound like the presenter's own words. */
export function hasOrphanQuote(text: string): boolean {
  const isSpeech = (quote: string) => countWords(quote) >= 3 && /\b\p{Ll}{4}/u.test(quote);
  return quotesIn(text).some(isSpeech) && !ATTRIBUTES.test(maskQuotes(text));
}

/** The byline, when it is one person's name. */
export function authorOf({ author }: Item): string | null {
  const name = author?.replace(/^by /i, '').split(',')[0]?.trim() ?? '';
  const isName = /^(\p{Lu}[\p{L}.'’-]*)( \p{Lu}[\p{L}.'’-]*){1,2}$/u.test(name);
  return isName && !/\b(The|Staff|Desk|News|Team|Editors?|Press|Reporter|Correspondent|Board)\b/.test(name)
    ? name
    : null;
}

const inTurn = (choices: string[], turn: number) => choices[turn % choices.length] as string;

/** The writer's name the first time, and something shorter after that. */
function writerOf(item: Item, turn: number): string {
  const author = authorOf(item);
  if (turn === 0) return author ?? spokenOutlet(item.sourceTitle);
  return author?.split(' ').at(-1) ?? 'the author';
}

/** `turn` counts the story's earlier credits, so that two in a row differ. */
export function asWritersWords(text: string, item: Item, turn: number): string {
  const writer = writerOf(item, turn);
  const lead = inTurn([`${writer} writes`, `${writer} says`, `${writer} adds`], turn);
  return `${capitalise(lead)}: ${text}`;
}

export function asWritersView(text: string, item: Item, turn: number): string {
  const writer = writerOf(item, turn);
  return leadInto(text, inTurn([`${writer} writes that`, `${writer} says`, `According to ${writer},`], turn), item);
}

export function asOutletsReport(text: string, item: Item, turn: number): string {
  const outlet = spokenOutlet(item.sourceTitle);
  const hasOwnSource = speakerOf(text) !== undefined || /^According to/.test(text);
  const leads = [`${outlet} reports that`, `According to ${outlet},`, `${outlet} adds that`, `${outlet} says`];
  return leadInto(text, inTurn(hasOwnSource ? leads.slice(0, 1) : leads, turn), item);
}

/** An outlet that the item cites is not one of the listener's, so its first mention says who cites it. */
export function asRelayed(text: string, item: Item, heard: string): string | null {
  const [, cited, speaker, claim = ''] = RELAYS.exec(text) ?? [];
  const name = cited ?? speaker ?? '';
  const outlet = capitalise(spokenOutlet(item.sourceTitle));
  const bare = name.replace(/^the /i, '');
  if (!isOutlet(name) || heard.includes(bare) || outlet.includes(bare) || countWords(text) > RELAYED_WORDS) return null;
  return cited
    ? `${outlet}, citing ${cited}, reports that ${claim}`
    : `${outlet} cites ${name.replace(/^The /, 'the ')} as saying ${claim}`;
}

function leadInto(text: string, lead: string, item: Item): string {
  const [, but = '', rest = text] = /^(But |And |Yet )?(.*)$/s.exec(text) ?? [];
  // "Writes that ironically," stumbles where "writes: Ironically," does not.
  if (!but && /^(\w+ly|\w+(ing|ed) [^,]+), /.test(rest) && !lead.endsWith(','))
    return `${capitalise(lead.replace(/ that$/, ''))}: ${rest}`;
  return `${but ? but + lead.replace(/^According/, 'according') : capitalise(lead)} ${decapitalise(rest, item.text)}`;
}
