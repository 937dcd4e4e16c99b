import { shareKnown, termsOf } from '../../rundown/words.ts';
import type { Story } from '../../types.ts';
import type { Fact, Statement, StoryScript } from '../types.ts';
import { capitalise, countWords, numberFrom, spokenOutlet } from '../wording.ts';
import { tellArticle } from './article.ts';
import { Copy, isSupported } from './copy.ts';
import { asOutletsReport } from './credit.ts';
import { headlineOf, plainTitle } from './headline.ts';
import { asSpeech } from './headlinese.ts';
import { moodOf } from './mood.ts';
import { tellNewsletter, topicsOf } from './newsletter.ts';
import { type Report, reportOf } from './report.ts';
import { subjectOf } from './subject.ts';
import { isEnglish } from './unfit.ts';

const CREDITED_WORDS = 28;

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

  const { facts, replacedLines, isFeature } = copy;
  const headline = unusedHeadline(headlines, facts);
  const subject = subjectOf(lead.item, facts);
  const titled = reports[(headline ?? headlines[0])?.item ?? 0]?.item ?? lead.item;
  const title = plainTitle(titled.title);
  return {
    title: title ?? capitalise(spokenOutlet(lead.item.sourceTitle)),
    ...(headline && { headline }),
    ...(subject && { subject }),
    mood: moodOf([lead.item.title, ...facts.map(({ text }) => text)].join(' '), whole),
    isPersonal: reports[facts[0]?.item ?? 0]?.isPersonal ?? false,
    isFeature,
    facts: facts.map((fact, index) =>
      index === 0 && !isFeature ? creditedLead(fact, reports[fact.item] ?? lead) : fact,
    ),
    writer: 'rules',
    replacedLines,
  };
}

function headlineStatement(report: Report): Statement | null {
  const { item, index, text, isPersonal } = report;
  const isForeign = countWords(text) > 12 && !isEnglish(text);
  const headline = !isPersonal && !isForeign && headlineOf(item);
  if (!headline) return null;
  return (
    [asSpeech(headline, text) ?? headline, headline]
      .map((text) => ({ text, item: index, evidence: item.title }))
      .find((statement) => isSupported(statement, report)) ?? null
  );
}

/** A short first line names its outlet itself. A bare headline, or one with a source of its own, leaves that to the link. */
function creditedLead(fact: Fact, report: Report): Fact {
  const { item, isPersonal } = report;
  const outlet = spokenOutlet(item.sourceTitle);
  if (item.kind !== 'feed' || isPersonal || fact.signpost) return fact;
  if (fact.text.startsWith(capitalise(outlet))) return { ...fact, namesOutlet: true };
  const isSpeech = fact.evidence !== item.title || /^(\S+ ){1,8}(ha(s|ve) (been )?\w+ed|(is|are) to) /.test(fact.text);
  const text = asOutletsReport(fact.text, item, numberFrom(item.title) % 3 === 0 ? 1 : 0);
  const isEasy =
    isSpeech &&
    !/\b(according to|sa(id|ys?)|report(s|ed)|writes)\b/i.test(fact.text) &&
    countWords(text) <= CREDITED_WORDS;
  return isEasy && isSupported({ ...fact, text }, report) ? { ...fact, text, namesOutlet: true } : fact;
}

/** The headline nearest to the story's first fact without being that fact. */
function unusedHeadline(headlines: Statement[], facts: Fact[]): Statement | undefined {
  const news = termsOf(facts[0]?.text ?? '');
  const fit = ({ text }: Statement) => shareKnown(termsOf(text), news);
  return headlines
    .filter((headline) => !facts.some(({ text }) => text === headline.text))
    .sort((a, b) => fit(b) - fit(a))[0];
}
