import { FIRST_PERSON, HARM, isLoaded, SECOND_PERSON, type Token, unquoted, wordSet } from '../../english/index.ts';
import type { Item } from '../../types.ts';
import type { Kind } from '../types.ts';
import type { Passage } from './passages.ts';

const FACT_CHECK = /\bfact[- ]?check|\b(snopes|politifact|full ?fact|debunk)/i;
const OPINION =
  /\b(opinions?|op-ed|editorials?|column(s|ists?)?|comment(ary|isfree)|perspectives?|analysis|essay|reviews?)\b/i;
/** A report has the odd "we" or "you". A piece with them in this share of its sentences is somebody's own. */
const PERSONAL_SHARE = { withI: 0.1, without: 0.22 };
const JUDGING = wordSet(
  'should ought must certainly surely clearly obviously arguably frankly sadly unfortunately hopefully probably seem indeed',
);

/** "US" is a country, "The We Company" a name, and "mine" more often a pit. */
export const isFirstPerson = (token?: Token) =>
  token !== undefined &&
  FIRST_PERSON.has(token.text.toLowerCase().split("'")[0] ?? '') &&
  !['US', 'mine', 'i'].includes(token.text) &&
  !(token.text === 'We' && token.start > 0);
export const isSecondPerson = ({ text }: Token) => SECOND_PERSON.has(text.toLowerCase());

export function kindOf({ title, url, categories = [], sourceTitle }: Item, passages: Passage[]): Kind {
  const folders =
    URL.parse(url ?? '')
      ?.pathname.split('/')
      .slice(0, -1) ?? [];
  const label = title.includes(':') ? title.slice(0, title.indexOf(':')) : '';
  const filedUnder = [label, ...folders, ...categories].join(' ');
  if (FACT_CHECK.test(`${filedUnder} ${sourceTitle} ${url} ${title}`)) return 'factCheck';
  if (OPINION.test(filedUnder)) return 'view';
  const personal = passages.filter(({ tokens }) => {
    const own = unquoted(tokens);
    return own.some(isFirstPerson) || own.some(isSecondPerson) || own.some(({ lemma }) => lemma === 'should');
  });
  const saysI = personal.some(({ tokens }) => unquoted(tokens).some(({ text }) => text.split("'")[0] === 'I'));
  const reported = passages.filter((passage) => passage.reported);
  const isPersonal =
    personal.length >= Math.max(2, PERSONAL_SHARE[saysI ? 'withI' : 'without'] * passages.length) &&
    personal.length > reported.length;
  return isPersonal ? 'view' : 'report';
}

/** "The plan is reckless" and "It should go" are somebody's view, even in a report. */
export function isJudgement({ tokens, reported }: Passage): boolean {
  const own = unquoted(tokens).filter(({ start }) => !reported || start < reported.claim.start);
  return own.some((token, index) => {
    if (JUDGING.has(token.lemma) || (isLoaded(token) && !HARM.has(token.lemma)) || isSecondPerson(token)) return true;
    const isPresentBe = token.lemma === 'be' && ['is', 'are', "'s", "'re"].includes(token.text);
    return isPresentBe && own.slice(index + 1).find(({ pos }) => !['ADV', 'DET', 'PART'].includes(pos))?.pos === 'ADJ';
  });
}
