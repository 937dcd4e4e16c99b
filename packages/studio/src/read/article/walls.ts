import { ReadError } from '../error.ts';
import { anyOf, endsSentence } from '../text/tidy.ts';
import type { Metadata } from './metadata.ts';

const MIN_PROSE_LENGTH = 150;
/** Whole articles carry wall notices too, in markup that scripts would reveal. Only a short text is judged by them. */
const MAX_WALLED_LENGTH = 1200;
const MAX_PRICE_LIST_LENGTH = 4000;
const MAX_NOTICE_LENGTH = 500;

const ROBOT_CHECK = {
  cause: 'The site turned Daybrief away with a check for robots.',
  sign: anyOf([
    /(?:verify(?:ing)?|confirm|prove|make sure|let us know) (?:that )?you(?: a|['’])re (?:a human|human|not a (?:ro)?bot)|are you a (?:robot|human)/,
    /checking (?:your browser|if the site connection)|unusual (?:activity|traffic) from your|press (?:&|and) hold|complete the (?:security check|captcha)/,
    /^(?:just a moment|access denied|attention required|pardon our interruption)|you have been blocked|ray id:/,
  ]),
};

const PAYWALL = {
  cause: 'The article is behind a paywall or a sign-in.',
  sign: anyOf([
    /(?:subscribe|become a member|register|sign (?:in|up)|log ?in|create an? (?:free )?account|upgrade|subscription|trial)[^.]{0,40} to (?:continue|keep reading|read|unlock|access|view)/,
    /to (?:continue|keep) reading[^.]{0,40}(?:subscri|sign|log|regist)/,
    /(?:article|story|post|content) is (?:only |exclusively )?(?:for|available to|reserved for|exclusive to) (?:our )?(?:\w+ )?(?:subscribers|members)/,
    /you(?:['’]ve| have) (?:reached|used|read) (?:all )?(?:of )?your [^.]{0,30}(?:limit|articles?|stories)/,
  ]),
};

const SCRIPT_WALL = {
  cause: 'The page shows nothing without JavaScript.',
  sign: /(?:enable|turn on|activate) (?:javascript|js)\b|javascript (?:is|must be|seems to be) (?:disabled|required|enabled|not available|turned off)/i,
};

const CONSENT_WALL = {
  cause: 'The page asks for consent to cookies before it shows the article.',
  sign: /^before you continue|we (?:and our (?:\d+ )?partners )?use cookies|your privacy choices/i,
};

const MISSING_PAGE = {
  cause: 'The page says that the article is gone.',
  sign: /^(?:404\b(?! media)|(?:page|article) not found)/i,
};

const OFFER = /(?:per|a|\/) ?(?:month|week|year)\b|cancel any ?time|(?:digital|unlimited|full) access/gi;

/** Throws if what was found on a page stands in front of an article, or is none. */
export function checkForWall(text: string, { title, isPaid }: Metadata, shownText: () => string): void {
  const prose = text
    .split('\n\n')
    .filter(
      (paragraph) => endsSentence(paragraph) || /\p{Ll}{3}\. /u.test(paragraph) || paragraph.length > MIN_PROSE_LENGTH,
    );
  const { length } = prose.join('');
  const isPriceList = length < MAX_PRICE_LIST_LENGTH && (text.match(OFFER)?.length ?? 0) > 3;
  if (length > MAX_WALLED_LENGTH && !isPriceList) return;

  const isEmpty = length < MIN_PROSE_LENGTH;
  const shown = shownText();
  const inText = [
    ROBOT_CHECK,
    PAYWALL,
    CONSENT_WALL,
    MISSING_PAGE,
    ...(length < MAX_NOTICE_LENGTH ? [SCRIPT_WALL] : []),
  ];
  // A cookie or script notice beside a short article is no wall, but a demand to subscribe is.
  const onPage = isEmpty ? [ROBOT_CHECK, PAYWALL, SCRIPT_WALL] : [PAYWALL];
  const wall =
    inText.find(({ sign }) => sign.test(title) || sign.test(text)) ??
    onPage.find(({ sign }) => sign.test(shown)) ??
    (isPaid ? PAYWALL : undefined);

  if (wall) throw new ReadError('invalid', wall.cause);
  if (isEmpty) throw new ReadError('invalid', 'The page has no article to read.');
}
