import type { Email } from 'postal-mime';
import { anyOf } from '../text/tidy.ts';
import { readsAsNews } from './report.ts';

/** An issue of a newsletter may borrow any of these subjects, but runs longer. */
const MAX_NOTICE_LENGTH = 3000;
/** Less than this is no issue of anything. */
const MAX_BARE_LENGTH = 100;

const PURCHASE_SUBJECT = anyOf([
  /(?:^\W*|[:|!–—-] |\b(?:for|about|of|is|re|on|received|got) )your (?:[\w.'’&-]+ ){0,4}(?:order|receipt|invoice|payment|purchase|refund|booking|reservation|shipment|package|parcel|itinerary|statement)\b(?! of)/,
  /(?:^|: )\W*(?:order|booking|reservation|payment|shipping|purchase|flight) (?:confirm|receipt|received|failed|declined|successful|#|no\b|\d)|^\W*(?:receipt|invoice)(?: (?:for|from|#|\d)|$)/,
]);

const ACCOUNT_SUBJECT = anyOf([
  /subscription (?:is |has been )?(?:confirmed|renew|cancel|expir|ending)|\byour (?:[\w.'’&-]+ ){0,4}(?:subscription|membership|trial|account|card) (?:is|has|was|will|ends|expires|renews)/,
  /(?:reset|change) your (?:\w+ )?password|^\W*password (?:reset|change)|your password (?:was|has)|^\W*security alert(?: for\b|\W*$)|new (?:sign-?in|log-?in|device) (?:to|on|from|detected)/,
  /you(?:['’]re| are|['’]ve| have)(?: been| now)? (?:(?:un)?subscribed|on the list|signed up)|thanks? (?:you )?for (?:subscribing|signing up|your (?:order|purchase|payment))/,
  /(?:updates?|changes?) to our (?:terms|privacy)|we(?:['’]re|['’]ve| are| have) updat\w+ our|^(?:automatic reply|auto-?reply|out of office|undeliver|delivery status)/,
]);

const NOTICE_BODY = anyOf([
  /your (?:\w+ )?(?:subscription|membership) (?:is (?:now )?(?:confirmed|active)|has been|will (?:auto\w* )?(?:renew|expire|end))|your (?:order|payment) (?:#|number|(?:has been|was) (?:received|processed|declined|confirmed|placed|successful)|has shipped)/,
  /(?:card|visa|mastercard) ending(?: in)? \d{4}|amount (?:paid|due|charged):? [$€£]|reset your password:|request to reset your password/,
]);
/** What a business says of its own dealings with the reader. Alone it proves nothing. */
const DEALINGS = anyOf([
  /thanks?(?: you)? for (?:your|subscribing|signing|joining|shopping|choosing|booking)|\b(?:sub)?total\b:? ?\n?[$€£\d]|\b(?:order|invoice|receipt|booking|tracking|confirmation) (?:#|\d{4}|number|no\b|id\b|code)/,
  /you(?:['’]re| are|['’]ll| will|['’]ve| have)(?: now| been)? (?:(?:un)?subscribed|charged|billed|receive|get|start)|you paid|we(?:['’]ve| have)? (?:received|charged|noticed|detected|updated|shipped|processed)/,
  /your (?:\w+ )?(?:order|parcel|package|booking|subscription|membership|trial|inbox)|(?:if this|if it) (?:was|wasn['’]t)(?: not)? you|if you did(?: not|n['’]t)|our (?:terms|privacy)/,
]);

export function isPurchase(subject: string): boolean {
  return PURCHASE_SUBJECT.test(subject);
}

/** A receipt, a welcome note or a notice about an account. A subject never decides alone: headlines borrow them all. */
export function isAccountNotice(subject: string, body: string): boolean {
  if (body.length > MAX_NOTICE_LENGTH || readsAsNews(body)) return false;
  if (NOTICE_BODY.test(body.slice(0, 600))) return true;
  if (/^\W*welcome\b/i.test(subject)) return DEALINGS.test(body);
  const soundsLikeOne = isPurchase(subject) || ACCOUNT_SUBJECT.test(subject);
  return soundsLikeOne && (body.length < MAX_BARE_LENGTH || DEALINGS.test(body));
}

/** A bounce or an out-of-office reply. */
export function isAutomaticReply({ from, headers }: Email): boolean {
  return (
    /^(?:mailer-daemon|postmaster)@/i.test(from?.address ?? '') ||
    headers.some(({ key, value }) =>
      /^(?:auto-submitted auto-replied|content-type multipart\/report)/i.test(`${key} ${value}`),
    )
  );
}
