import { shareKnown, termsOf } from '../../rundown/words.ts';
import type { Story } from '../../types.ts';
import type { Fact, Statement, StoryScript } from '../types.ts';
import { capitalise, countWords, spokenOutlet } from '../wording.ts';
import { tellArticle } from './article.ts';
import { Copy, isSupported } from './copy.ts';
import { headlineOf, plainTitle } from './headline.ts';
import { moodOf } from './mood.ts';
import { tellNewsletter, topicsOf } from './newsletter.ts';
import { type Report, reportOf } from './report.ts';
import { nameOf, subjectOf } from './subject.ts';
import { isEnglish } from './unfit.ts';

/** Picks the sentences that carry a story and edits them for the ear. */
export function writeStory({ items }: Story): StoryScript {
  const reports = items.map(reportOf) as [Report, ...Report[]];
  const [lead] = reports;
  const whole = reports.map(({ text }) => text).join('\n');
  const headlines = reports.flatMap((report) => headlineStatement(report) ?? []);

  const copy = new Copy();
  const topics = lead.item.kind === 'mail' ? topicsOf(lead) : [];
  if (topics.length > 1) tellNewsletter(copy, lead, topics);
  else tellArticle(copy, reports, headlines);

  const { facts, replacedLines } = copy;
  const headline = unusedHeadline(headlines, facts);
  const subject = subjectOf(lead.item, facts);
  const title = (headline ?? headlines[0])?.text.replace(/(?<!\.\w)\.(”?)$/, '$1') ?? plainTitle(lead.item.title);
  const name = title && nameOf(title, facts);
  return {
    title: title ?? capitalise(spokenOutlet(lead.item.sourceTitle)),
    ...(headline && { headline }),
    ...(subject && { subject }),
    ...(name && { name }),
    mood: moodOf([lead.item.title, ...facts.map(({ text }) => text)].join(' '), whole),
    isPersonal: reports[facts[0]?.item ?? 0]?.isPersonal ?? false,
    facts,
    writer: 'rules',
    replacedLines,
  };
}

function headlineStatement(report: Report): Statement | null {
  const { item, index, text, isPersonal } = report;
  const isForeign = countWords(text) > 12 && !isEnglish(text);
  const headline = !isPersonal && !isForeign && headlineOf(item);
  const statement = headline && { text: headline, item: index, evidence: item.title };
  return statement && isSupported(statement, report) ? statement : null;
}

/** The headline nearest to the story's first fact without being that fact. */
function unusedHeadline(headlines: Statement[], facts: Fact[]): Statement | undefined {
  const news = termsOf(facts[0]?.text ?? '');
  const fit = ({ text }: Statement) => shareKnown(termsOf(text), news);
  return headlines
    .filter((headline) => !facts.some(({ text }) => text === headline.text))
    .sort((a, b) => fit(b) - fit(a))[0];
}
