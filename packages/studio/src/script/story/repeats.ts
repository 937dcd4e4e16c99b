import { shareKnown, termsOf } from '../../rundown/words.ts';
import type { Fact } from '../types.ts';
import type { Report } from './report.ts';

/** The share of a sentence's terms that makes it a repeat. Outlets repeat each other in other words, so less will do. */
const OF_ONE_FACT = { sameItem: 0.7, otherItem: 0.45, contained: 0.6 };
const OF_ALL_HEARD = { oneOutlet: 0.8, article: 0.65, summary: 0.5, longSummary: 0.38 };
const OF_TITLE = { restated: 0.65, heard: 0.5 };
const SUMMARY_PASSAGES = 3;
const LONG_SUMMARY_TERMS = 12;

/** Whether a sentence of `report` says again what the facts so far have said. `heard` holds this topic's terms. */
export function isRepeat(text: string, report: Report, facts: Fact[], heard: Set<string>): boolean {
  if (facts.length === 0) return false;
  const terms = termsOf(text);
  const retells = (fact: Fact) => {
    const told = termsOf(fact.text);
    if (fact.item === report.index) return shareKnown(terms, told) >= OF_ONE_FACT.sameItem;
    return shareKnown(terms, told) >= OF_ONE_FACT.otherItem || shareKnown(told, terms) >= OF_ONE_FACT.contained;
  };
  // Another outlet's lead tells its headline's event, which the listener has by now.
  const title = termsOf(report.item.title);
  const isSecondLead =
    facts[0]?.item !== report.index &&
    shareKnown(title, terms) >= OF_TITLE.restated &&
    shareKnown(title, heard) >= OF_TITLE.heard;
  return isSecondLead || facts.some(retells) || shareKnown(terms, heard) >= mostKnown(terms, report, facts);
}

function mostKnown(terms: Set<string>, report: Report, facts: Fact[]): number {
  if (facts.every(({ item }) => item === report.index)) return OF_ALL_HEARD.oneOutlet;
  if (report.passages.length > SUMMARY_PASSAGES) return OF_ALL_HEARD.article;
  return terms.size >= LONG_SUMMARY_TERMS ? OF_ALL_HEARD.longSummary : OF_ALL_HEARD.summary;
}
