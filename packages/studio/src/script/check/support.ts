import { objectToAdditions, type Setting } from './additions.ts';
import { type Alignment, align, type Objection } from './align.ts';
import { withoutCredit } from './credit.ts';
import { formsOf } from './forms.ts';
import { type Parse, span, verbStart } from './grammar.ts';
import { objectToOmissions } from './omissions.ts';
import { parse } from './parse.ts';
import { quotationsIn, readPassage, type Sentence, withSpeaker } from './passage.ts';
import { descriptionsFirst } from './phrases.ts';
import { topicOf } from './referents.ts';
import { objectToRoles } from './roles.ts';
import { frameLength, speakerFirst } from './speaker.ts';
import { isNominal, opening, type Word } from './words.ts';

/** The sentences of the passage that a line rests on, or why it rests on none. */
export type Finding = { rests: number[]; reason?: undefined } | { rests?: undefined; reason: string };

const CANDIDATES = 3;
/** Alignment is quadratic, and nobody says a longer sentence in one breath. */
const LONGEST_SENTENCE = 200;

function objectTo(line: Parse, source: Parse, setting: Setting): Objection {
  const alignment: Alignment = { line, source, places: align(line.words, source.words) };
  const objection = objectToAdditions(alignment, setting) ?? objectToOmissions(alignment) ?? objectToRoles(alignment);
  const hasFooting = alignment.places.filter((place) => place !== undefined).length > 1;
  return objection ?? (hasFooting ? undefined : 'it states nothing from the source');
}

function nearest(words: Word[], passage: Sentence[]): number[] {
  const shared = passage.map(({ stems, tokens, text }) => {
    const statesNothing = text.endsWith('?');
    return statesNothing || tokens.length > LONGEST_SENTENCE ? 0 : words.filter((word) => stems.has(word.stem)).length;
  });
  // Nearly all of a supported line comes from one sentence, so one with far less in common is not worth parsing.
  const enough = Math.max(1, shared.reduce((most, count) => Math.max(most, count), 0) / 2);
  const ranked = span(0, passage.length).filter((index) => (shared[index] ?? 0) >= enough);
  return ranked.sort((a, b) => (shared[b] ?? 0) - (shared[a] ?? 0)).slice(0, CANDIDATES);
}

/** Each form of the line with the source: as they stand, then with the descriptions of both in one order. */
function* pairings(forms: Parse[], source: Parse): Generator<[Parse, Parse]> {
  for (const line of forms) yield [line, source];
  const reordered = descriptionsFirst(source.words);
  for (const line of forms) {
    const words = descriptionsFirst(line.words);
    if (words !== line.words || reordered !== source.words) yield [parse(words), parse(reordered)];
  }
}

/** Looks for the one sentence of the passage that says all that these words say. */
function supportWhole(words: Word[], passage: Sentence[], credits: Set<string>): Finding {
  const forms = formsOf(words).map(parse);
  let reason: Objection;
  for (const index of nearest(words, passage)) {
    const quoted = withSpeaker(passage, index);
    for (const reading of quoted ? [quoted.form] : (passage[index]?.readings() ?? [])) {
      for (const [line, source] of pairings(forms, reading)) {
        const drawsOn = new Set([index, quoted?.from ?? index]);
        const objection = objectTo(line, source, { passage, index: Math.max(...drawsOn), credits, drawsOn });
        if (!objection) return { rests: [...drawsOn] };
        reason ??= objection;
      }
    }
  }
  return { reason: reason ?? 'the source says nothing like it' };
}

/** The second of two clauses joined by "and", with the speaker and subject that it shares with the first. */
function secondClause(words: Word[], joint: number): Word[] {
  const frame = words.slice(0, frameLength(words.slice(0, joint)));
  const rest = opening(words.slice(joint), { link: '', afterPause: false });
  const firstVerb = span(frame.length, joint).find((at) => words[at]?.kind === 'verb') ?? frame.length;
  const subject = isNominal(rest[0] as Word) ? [] : words.slice(frame.length, verbStart(words, firstVerb));
  return frameLength(rest) > 0
    ? rest
    : [...frame, ...opening([...subject, ...rest], { link: frame.length > 0 ? 'that' : '' })];
}

function supportClauses(words: Word[], passage: Sentence[], credits: Set<string>): Finding {
  const whole = supportWhole(words, passage, credits);
  if (whole.rests) return whole;
  const hasVerb = (part: Word[]) => part.some((word) => word.kind === 'verb');
  for (const joint of span(1, words.length).filter((at) => /^(?:and|but|while)$/.test(words[at]?.link ?? ''))) {
    if (!hasVerb(words.slice(0, joint)) || !hasVerb(words.slice(joint))) continue;
    const first = supportWhole(words.slice(0, joint), passage, credits);
    const second = first.rests && supportWhole(secondClause(words, joint), passage, credits);
    if (first.rests && second?.rests) return { rests: [...first.rests, ...second.rests] };
  }
  return whole;
}

/** "Ruiz spoke. She left." claims that Ruiz left, so that is what is checked. */
function withSubjectNamed(words: Word[], previous: Word[]): Word[] {
  const topic = /^s?he$/.test(words[0]?.text ?? '') ? topicOf(parse(previous)) : [];
  return topic.length > 0 ? [...opening(topic, { link: '', preposition: '' }), ...words.slice(1)] : words;
}

export function support(text: string, passage: Sentence[], credits: Set<string>): Finding {
  const line = readPassage(text).filter(({ tokens }) => tokens.length > 0);
  if (line.length === 0) return { reason: 'it is empty' };
  const rests: number[] = [];
  const quotations = quotationsIn(line);
  const quoted = quotations.length > 0 ? ` ${quotationsIn(passage).join(' ')} ` : '';
  const invented = quotations.find((quotation) => !quoted.includes(` ${quotation} `));
  if (invented) return { reason: `the source does not quote "${invented}"` };

  let previous: Word[] = [];
  for (const [position, sentence] of line.entries()) {
    const verbatim = passage.findIndex(
      (own) => own.tokens.length === sentence.tokens.length && own.text === sentence.text,
    );
    if (verbatim >= 0 && line.length === 1) return { rests: [verbatim] };
    if (sentence.tokens.length > LONGEST_SENTENCE) return { reason: 'it is too long to check' };
    const stated = withSpeaker(line, position)?.form.words ?? sentence.words;
    const words = withSubjectNamed(stated, previous);
    const uncredited = withoutCredit(words, credits);
    const readings = uncredited ? [speakerFirst(uncredited), words] : [words];
    const findings = readings.map((reading) => supportClauses(reading, passage, credits));
    const found =
      findings.find((finding) => finding.rests)?.rests ?? (verbatim >= 0 && words === stated ? [verbatim] : undefined);
    if (!found) return findings[0] as Finding;
    rests.push(...found);
    previous = uncredited ?? words;
  }
  return { rests };
}
