import { shareKnown, termsOf } from '../../rundown/words.ts';
import { checkLine } from '../check/index.ts';
import type { Fact, Signpost, Statement } from '../types.ts';
import { countWords, spokenOutlet } from '../wording.ts';
import { speakerOf } from './attribution.ts';
import {
  addressesReader,
  asOutletsReport,
  asRelayed,
  asWritersView,
  asWritersWords,
  authorOf,
  isJudgement,
  speaksAsWriter,
} from './credit.ts';
import { cuesOf, surpriseOf } from './cues.ts';
import { type Ear, type Edit, edit } from './edit.ts';
import type { Passage } from './passages.ts';
import { isRepeat } from './repeats.ts';
import type { Report } from './report.ts';
import { MAX_WORDS } from './shorten.ts';

const MAX_FACT_WORDS = 46;
const LEANS_ON_TITLE = /^(The|He|She|His|Her|Both) /;

/** A story as it is being written: the facts so far, and what they have told the listener. */
export class Copy {
  readonly facts: Fact[] = [];
  replacedLines = 0;
  /** No sentence or headline gave the news. */
  isFeature = false;
  #text = '';
  #terms = new Set<string>();
  #last: { passage: Passage | null; report: Report; isCut: boolean } | null = null;
  #signpost: Signpost | null = null;
  readonly #credits = { outlet: 0, writer: 0, lastWriterAt: Number.NEGATIVE_INFINITY };

  /** Tells a passage next, if it makes sense here, adds something and is `wanted`. */
  tell(passage: Passage, report: Report, wanted: (edited: Edit) => boolean = () => true): boolean {
    const ear = this.#earFor(passage, report);
    for (const verbatim of [false, true]) {
      const edited = edit(passage, report, ear, { verbatim });
      if (!edited || !wanted(edited)) return false;
      const plain = edited.sentences.join(' ');
      if (isRepeat(plain, report, this.facts, this.#terms)) return false;
      const { text, credit } = this.#credited(plain, report);
      const lengths = edited.sentences.map(
        (sentence, at) => countWords(sentence) + (at === 0 ? countWords(text) - countWords(plain) : 0),
      );
      if (Math.max(...lengths) > MAX_WORDS || countWords(text) > MAX_FACT_WORDS) return false;
      const statement = { text, item: report.index, evidence: report.text.slice(edited.start, passage.end) };
      if (isSupported(statement, report)) {
        if (credit) this.#credits[credit]++;
        if (credit === 'writer') this.#credits.lastWriterAt = this.facts.length;
        this.#add({
          ...statement,
          ...(!this.#signpost && cuesOf(plain, this.facts, report.people)),
          ...(edited.continues && { continues: true }),
        });
        this.#last = { passage, report, isCut: edited.isCut };
        return true;
      }
      if (!verbatim) this.replacedLines++;
    }
    return false;
  }

  tellHeadline(headline: Statement, report: Report): void {
    this.#add(headline);
    this.#last = { passage: null, report, isCut: false };
  }

  /** Starts a topic. Its heading is said only if a fact follows. */
  beginTopic(signpost: Signpost | null): void {
    this.#signpost = signpost;
    this.#terms = termsOf(signpost?.evidence ?? '');
  }

  /** Whether a passage would be heard straight after the sentence that it follows in print. */
  isNext(passage: Passage, report: Report): boolean {
    return this.#earFor(passage, report).previous !== 'none';
  }

  /** How many of a text's terms the listener has met. */
  familiarTerms(text: string): number {
    return termsOf(text).intersection(this.#terms).size;
  }

  #add(fact: Fact): void {
    const surprise = surpriseOf(fact.text);
    this.facts.push({ ...fact, ...(this.#signpost && { signpost: this.#signpost }), ...(surprise && { surprise }) });
    this.#signpost = null;
    this.#text += ` ${fact.text}`;
    this.#terms = this.#terms.union(termsOf(fact.text));
  }

  #earFor(passage: Passage, report: Report): Ear {
    const last = this.#last;
    // A summary is written to be read under its title.
    const isUnderTitle =
      passage === report.passages[0] && LEANS_ON_TITLE.test(passage.text) && report.item.kind !== 'mail';
    const isTitleKnown =
      /^The /.test(passage.text) && this.facts.length > 0 && shareKnown(termsOf(report.item.title), this.#terms) >= 0.5;
    if (isUnderTitle && (this.#signpost?.item === report.index || isTitleKnown))
      return { text: this.#text, terms: this.#terms, previous: 'whole' };
    const follows = last?.report === report && last.passage === (isUnderTitle ? null : (passage.previous ?? undefined));
    return { text: this.#text, terms: this.#terms, previous: follows ? (last.isCut ? 'cut' : 'whole') : 'none' };
  }

  #credited(text: string, report: Report): { text: string; credit?: 'outlet' | 'writer' } {
    const { item, isPersonal } = report;
    const { outlet, writer, lastWriterAt } = this.#credits;
    const isNewOutlet = this.#last !== null && this.#last.report.item.sourceTitle !== item.sourceTitle;
    const turn = isNewOutlet ? 0 : writer;
    if (speaksAsWriter(text) || addressesReader(text))
      return { text: asWritersWords(text, item, turn), credit: 'writer' };
    const isReminderDue =
      isPersonal && this.facts.length - lastWriterAt > 1 && !speakerOf(text) && !/^According to/.test(text);
    if (isJudgement(text) || isReminderDue) return { text: asWritersView(text, item, turn), credit: 'writer' };
    const relayed = asRelayed(text, item, this.#text);
    if (relayed) return { text: relayed };
    return isNewOutlet ? { text: asOutletsReport(text, item, outlet), credit: 'outlet' } : { text };
  }
}

export function isSupported({ text, evidence }: Statement, { item }: Report): boolean {
  const names = [item.sourceTitle, spokenOutlet(item.sourceTitle), authorOf(item) ?? 'the author'];
  return checkLine(text, evidence, { names, publishedAt: item.publishedAt }).supported;
}
