import { capitalise } from '../wording.ts';
import { ATTRIBUTES, quotesBeforeSpeaker, speakerFirst, speakerOf } from './attribution.ts';
import { addressesReader, hasOrphanQuote, speaksAsWriter } from './credit.ts';
import { withDayInPlace, withNamedDays } from './days.ts';
import { hasStranger, introduce, isUnplaced } from './introduce.ts';
import type { Passage } from './passages.ts';
import { leanOf } from './references.ts';
import type { Report } from './report.ts';
import { shorten } from './shorten.ts';
import { tidy, withoutConnective, withoutRunInHeading } from './tidy.ts';
import { isStatement, isUnspeakable } from './unfit.ts';

/** A name is not fetched from further back than this, so that the evidence stays readable. */
const MAX_EVIDENCE_CHARS = 2000;

/** What the listener knows when a passage's turn comes. */
export interface Ear {
  text: string;
  terms: Set<string>;
  /** How much of the sentence before this passage was the last thing said. */
  previous: 'whole' | 'cut' | 'none';
}

export interface Edit {
  sentences: string[];
  /** Where its evidence starts in the item's text. */
  start: number;
  isCut: boolean;
  continues: boolean;
}

/** A passage as it would be said next, or null when it would not make sense there. `verbatim` only tidies it. */
export function edit(passage: Passage, report: Report, ear: Ear, { verbatim = false } = {}): Edit | null {
  const tidied = tidy(report.item.kind === 'mail' ? withoutRunInHeading(passage.text) : passage.text);
  if (passage.isQuoted || isUnspeakable(passage.text) || isUnspeakable(tidied)) return null;
  const dated = withNamedDays(tidied, report.item.publishedAt);
  if (!dated || !isStatement(capitalise(dated)) || hasOrphanQuote(dated)) return null;
  // In a report, "you" is a sales pitch, and "we" beside "said" may be anyone's.
  if (!report.isPersonal && (addressesReader(dated) || (speaksAsWriter(dated) && ATTRIBUTES.test(dated)))) return null;

  let text = ear.previous === 'whole' ? capitalise(dated) : withoutConnective(dated);
  let start = passage.start;
  const keepsItsWords = verbatim || speaksAsWriter(text) || addressesReader(text);
  if (!keepsItsWords) text = withDayInPlace(speakerFirst(text, report.text), report.text);
  if (!verbatim && quotesBeforeSpeaker(text)) return null;
  const speaker = !keepsItsWords && ear.previous === 'none' && speakerBehind(text, passage, report);
  if (speaker) {
    text = text.replace(/^S?he/i, speaker.name).replace(/^([^,“]+?) (also said|added)\b/, '$1 said');
    start = speaker.start;
  }

  const isFirst = passage === report.passages[0];
  const introduced = introduce(text, isFirst ? [] : report.people, ear.text);
  if (!introduced || (keepsItsWords && introduced.added.length > 0)) return null;
  if (!isFirst && hasStranger(introduced.text, report.lastNames, ear.text)) return null;
  if (!isFirst && isUnplaced(introduced.text, report, ear.text)) return null;
  if (introduced.added.some((person) => person.start > passage.start)) return null;
  start = Math.min(start, ...introduced.added.map((person) => sentenceStart(person.start, report)));
  if (passage.end - start > MAX_EVIDENCE_CHARS) return null;

  const named = capitalise(introduced.text);
  const { sentences, isCut } = keepsItsWords ? { sentences: [named], isCut: false } : shorten(named, report.people);
  const [opening = ''] = sentences;
  // An article's first sentence has no earlier one for "another" to lean on.
  const lean = leanOf(isFirst ? opening.replace(/^Another/, 'A') : opening, ear.terms);
  const makesSense = !lean || ear.previous === 'whole' || (ear.previous === 'cut' && lean === 'person');
  return makesSense ? { sentences, start, isCut, continues: lean !== null } : null;
}

/** Who "she said" means, when the sentences just before are all that person's words. */
function speakerBehind(text: string, passage: Passage, report: Report): { name: string; start: number } | null {
  if (!/^(He|She)$/.test(speakerOf(text) ?? '')) return null;
  for (let earlier = passage.previous; earlier; earlier = earlier.previous) {
    const speaker = speakerOf(speakerFirst(tidy(earlier.text), report.text));
    const person = report.people.find(({ surname }) => speaker?.endsWith(surname));
    if (person) return { name: person.surname, start: earlier.start };
    if (!/^(He|She)$/.test(speaker ?? '')) return null;
  }
  return null;
}

function sentenceStart(position: number, { passages }: Report): number {
  return passages.find(({ start, end }) => start <= position && position < end)?.start ?? position;
}
