import { anyOf, endsSentence } from './tidy.ts';

/** Boilerplate is brief. A longer paragraph that matches is an article about the subject. */
const MAX_LENGTH = 450;

const CREDIT_OPENINGS = [
  /(?:(?:featured?|top|lead|header|cover|main|file) )?(?:photo(?:graph)?s?|images?|pictures?|illustrations?|graphics?|screenshots?|video|chart|art(?:work)?)(?: (?:credits?|source|caption|copyright|illustration))?(?: ?[:|/©]| courtesy\b| (?:by|via) (?!.* (?:shows?|showed|reveal|were|was|are|is|have)\b))/,
  /(?:credits?|caption|via|h\/t|hat tip) ?:|sources?:(?!.*according to)|enlarge ?\/|file(?: photo)? ?[-–—:] |(?:image|media) (?:caption|copyright|source)|courtesy of .{0,60}$|view image\b/,
  /(?:additional )?(?:reporting|writing|editing|edited|written|produced|compiled) by\b(?!.*, (?:the|it|this|an?) )/,
  /citation:|more information:|provided by [^.]{0,60}$|published in [^,]{0,30}, \w+ \d+\w*, \d{4}$/,
];

const POINTER_OPENINGS = [
  /(?:read|see|learn|find out|view|watch|listen)(?: (?:to|more|also|next|on|now|here|it|the|this|our|full|whole|entire|rest|of|original|remaining|story|article|post|review|report|online|all|comments))+(?: ?[:|»→>…]|\W*$| (?:at|on|from|about|here|in)\b)/,
  /(?:related|also read|also see|must read|recommended|more|read|watch|listen|previously|up next|don['’]t miss|icymi|further reading)(?: \w+)? ?[:|]/,
  /(?:continue|keep) reading|(?:click|tap) (?:here|below|the (?:link|button)|to (?:share|enlarge|read|view|play|expand))|go here\b|skip (?:to|ad)|jump to|back to top/,
  /the (?:post|article|entry) .* (?:appeared first|first appeared) (?:on|in|at)/,
  /(?:a version of |(?:update|editor['’]s note): )?this (?:story|article|post|piece|essay|report|content|entry) (?:was |is |has been )?(?:originally|first|posted|appear(?:s|ed)|republished|reprinted|updated|produced (?:by|in) (?!the )|published|part of|sponsored)/,
  /originally (?:published|posted|appeared)|this is a (?:developing|breaking)\b/,
  /.{0,120} was originally published (?:in|on) .{0,60}on Medium|visit .{0,40} for more\b|use this link\b/,
];

const APPEAL_OPENINGS = [
  /that['’]s (?:all|it) (?:for )?(?:today|this (?:week|month)|now)|see you (?:next|tomorrow)|.{0,40}(?:feedback|comments|questions|suggestions)\? (?:please )?(?:send|reply|e-?mail|write|just|hit)/,
  /(?:please )?(?:subscribe|sign[ -]up|register|log ?in|sign in|upgrade|donate)(?:\W*$| (?:to|for|now|here|today|and|at|or|below|if)\b)/,
  /(?:follow|like|join|support|contact|e-?mail|find|connect with|advertise with|write to) (?:us|me|our)\b|follow .{0,60}(?: on (?:twitter|x|facebook|instagram|bluesky|threads|linkedin|mastodon|google)\b|@\w)/,
  /share(?: (?:this|on|via|it)\b.{0,50})?\W*$|leave a (?:comment|reply)|add a comment|like this:|become a (?:paid |paying |free )?(?:member|subscriber|supporter|patron)/,
  /thanks? (?:you )?for (?:reading|subscribing|listening|your support)|(?:if you )?(?:enjoy(?:ed|ing)?|liked?|loved?) (?:this|what you)(?:['’]re)? (?:post|article|story|newsletter|issue|read)/,
  /(?:do you )?(?:have|got) a (?:news |story |confidential )?tip|(?:get|download) (?:the|our) .{0,30}app\b|you (?:can|may) (?:also )?(?:follow|reach|e-?mail|contact|subscribe)\b/,
  /this (?:post|article|story|content) is (?:only )?(?:for|available to) (?:\w+ )?(?:subscribers|members)|already (?:a|have an?) (?:\w+ )?(?:subscriber|member|account)/,
  /(?:was this|did someone|were you) .{0,30}forward|forwarded this|(?:view|read|open) (?:this |it )?(?:\w+ )?(?:in|on) (?:your |a |the )?(?:web|browser|app)|(?:having )?trouble (?:viewing|reading)/,
];

const LABEL_OPENINGS = [
  /(?:advertisement|advertising|ad|comments?|\d+ comments?|permalink|source|loading|tweet|print|e-?mail|save|like|restack|paid|(?:story|article) continues.*|scroll to continue.*)\W*$/,
  /(?:tags?|tagged|filed under|posted (?:in|on|by)|categor(?:y|ies)|topics|article url|comments url|points|updated|published|last updated)(?::| (?:on |at )?(?:\w+\.? )?\d)|submitted by |\d+[ -]min(?:ute)?s? read/,
  /\d\d?:\d\d(?::\d\d)? (?![ap]\.?m)/,
  /(?:by|posted:?|[a-z]{3,9}\.? \d\d?, \d{4},?) .{0,50}\b\d\d?:\d\d ?[ap]\.?m\b.{0,20}$|don['’]t miss$/,
  /(?:prep|cook|total) time:? \d|servings:? \d|\d+ \w+ ago\b|by .{0,80}\b\d{4}\b|.{0,60}\b(?:view|read) (?:online|in browser)/,
  /(?:copyright )?(?:©|\(c\) ?\d{4})|copyright \d{4}|your browser (?:does not|doesn['’]t)|media playback is|list of \d+ items|list \d+ of \d+|end of list/,
  /(?:[a-z]{3,9},? )?(?:[a-z]{3,9}\.? \d\d?(?:st|nd|rd|th)?|\d\d? [a-z]{3,9}),? \d{4}$|(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)\w*\.? \d\d?$/,
];

const ANYWHERE = anyOf([
  /\bclick here\b|^thanks for watching|^listen on (?:apple|spotify)|all rights reserved|(?:may|we) (?:earn|receive|get) (?:an? )?(?:small |affiliate )?commission|(?:contains?|includes?) affiliate (?:\S+ ){0,2}links|contents of this site are ©/,
  /contributed (?:reporting|to this (?:report|story|article))|is a reader-supported publication|pic\.twitter\.com|a post shared by|view this post on instagram/,
  /(?:subscribe|sign(?:ing)? up) (?:to|for) (?:our|my|[^.]{0,40}newsletter)\b|(?:to|in|into) your inbox|(?:becoming|become) a (?:free or )?paid subscriber/,
  /(?:this (?:web)?site|^we) uses? (?:cookies|akismet)|(?:enable|turn on) javascript (?:to|in|and)|^(?:please )?enable javascript/,
  /(?:can be reached|write to [^.]{1,40}|reach (?:him|her|them)) at \S+@|become a (?:member|supporter) today|^support (?:independent|local) journalism/,
  /\bfollow (?:him|her|them|us|me) (?:on|at) |would love to hear from you|check out (?:our )?job openings|\bour tip jar|document is subject to copyright/,
  /(?:let (?:us|me) know|a note|questions|thoughts)[^.]{0,60} in the comments|(?:opinions|views) expressed [^.]{0,40}(?:are (?:those|the author|solely|my)|do not)/,
]);

const atStart = (patterns: RegExp[]) => new RegExp(`^(?:${anyOf(patterns).source})`, 'i');
const CREDIT_OR_POINTER = atStart([...CREDIT_OPENINGS, ...POINTER_OPENINGS]);
const APPEAL = atStart(APPEAL_OPENINGS);
const LABEL = atStart(LABEL_OPENINGS);

/** An appeal that someone in the news made is news. */
const REPORTED_SPEECH = /^["“‘]|\b(?:said|says|told|urged|posted:|wrote:)/;

const AGENCY =
  '(?:Getty(?: Images)?|Reuters|REUTERS|AP Photo|AP|AFP|EPA|Shutterstock|Unsplash|Alamy|iStock|Wikimedia|Flickr)';
const AGENCY_CREDIT = new RegExp(`(?:[/|] ?|via |^)${AGENCY}\\W*$|\\b${AGENCY}/(?!Ipsos)[^.]{0,60}$|/ ?Getty`);
const CLOSING_CREDIT =
  /[.(|[—-] ?(?:Photo(?:graph)?|Image|Picture|Illustration|Screenshot|Credit)(?: [Cc]redit)?(?::| by | courtesy).{0,90}$/;
const BYLINE = /^(?:By|BY|—|–) ?(?:\p{Lu}[\p{L}.'’-]*(?:,? | and | & |$)){1,8}$/u;

/** Whether a paragraph is a credit, pointer, appeal or label, and no part of what the item says. */
export function isBoilerplate(text: string): boolean {
  if (text.length > MAX_LENGTH) return false;
  const opening = text.replace(/^[^\p{L}\p{N}©(]+|^\((?!c\))/u, '');
  if (!/\p{L}/u.test(opening.replace(/ bps$/, ''))) return true;
  if (CLOSING_CREDIT.test(text) || CREDIT_OR_POINTER.test(opening)) return true;
  if (!REPORTED_SPEECH.test(text) && (APPEAL.test(opening) || ANYWHERE.test(text))) return true;
  // "Published on 3 May in Nature, the study…" opens like a label, but goes on to be a sentence.
  if (endsSentence(text) && text.length > 40) return false;
  return LABEL.test(opening) || AGENCY_CREDIT.test(text) || BYLINE.test(text);
}
