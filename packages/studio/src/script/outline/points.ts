import { tokensOf, unquoted } from '../../english/index.ts';
import type { Item } from '../../types.ts';
import { withNamedDays } from '../plain/days.ts';
import { withoutAfterthought, withoutConnective, withSpeakerFirst } from '../plain/edit.ts';
import { isFirstPerson, isJudgement } from '../source/kind.ts';
import { type Passage, passageOf } from '../source/passages.ts';
import type { Point } from '../types.ts';
import { capitalise, spokenOutlet } from '../wording.ts';
import type { Choice } from './choose.ts';
import { isVerdict } from './fact-check.ts';
import type { Piece, Scored } from './piece.ts';

const WRITERS_FRAMES = ['The writer says', 'The piece says', 'The writer also says', 'According to the piece,'];

export function pointsOf(choices: Choice[], piece: Piece, item: Item): Point[] {
  return choices.map(({ candidate, isOwed }, index): Point => {
    const { speaker, leans, position } = candidate;
    const followsOn = choices[index - 1]?.candidate.position === position - 1;
    const edited = withSpeakerFirst(bare(candidate), speaker, piece.casing);
    return {
      text: framed(capitalise(withNamedDays(edited, item.publishedAt)), candidate, piece, item, index),
      sentence: candidate.evidence,
      evidence: evidenceOf(candidate, piece, item),
      continues: leans && followsOn && !speaker,
      isOwed,
    };
  });
}

function bare(passage: Passage): Passage {
  const text = withoutAfterthought(withoutConnective(passage.text));
  return text === passage.text ? passage : passageOf(passage.evidence, passage.paragraph, text);
}

/** Nothing that a piece believes is said as the presenters' own. */
function framed(text: string, candidate: Scored, { kind, casing }: Piece, item: Item, index: number): string {
  const outlet = capitalise(spokenOutlet(item.sourceTitle));
  if (unquoted(candidate.tokens).some(isFirstPerson)) {
    return `${kind === 'view' ? 'The writer' : outlet} says: “${text.replaceAll('“', '‘').replaceAll('”', '’')}”`;
  }
  const isSomeonesWords = candidate.speaker !== null && (kind !== 'view' || text.includes('“'));
  const isBelief = kind === 'view' || (kind === 'factCheck' && isVerdict(candidate)) || isJudgement(candidate);
  if (isSomeonesWords || candidate.needsNext || !isBelief) return text;
  const frame =
    kind === 'view'
      ? (WRITERS_FRAMES[candidate.speaker ? 3 : index % WRITERS_FRAMES.length] as string)
      : `${outlet} says`;
  const startsWithSubject = ['DET', 'PRON', 'PROPN', 'NOUN'].includes(tokensOf(text)[0]?.pos ?? '');
  return frame + (startsWithSubject || frame.endsWith(',') ? ' ' : ' that ') + casing.midSentence(text);
}

/** A headline, in the case and with the full stop of a sentence. */
export function headlinePoint({ title, casing, kind }: Piece): Point {
  const words = casing.sentenceCase(kind === 'factCheck' ? title.text.replace(/^fact.?check: /i, '') : title.text);
  const sentence = /[.!?]['’”]?$/.test(words) ? words : `${words}.`;
  const isOwnWords =
    kind === 'view' || kind === 'factCheck' || sentence.endsWith('?') || unquoted(title.tokens).some(isFirstPerson);
  const source = { sentence: title.evidence, evidence: title.evidence };
  if (isOwnWords) return { ...source, text: `The headline is: “${sentence}”` };
  return { ...source, isHeadline: true, text: sentence };
}

function evidenceOf({ restsOn: [first, last], evidence }: Scored, { passages }: Piece, { text }: Item): string {
  const [from = evidence, to = evidence] = [passages[first]?.evidence, passages[last]?.evidence];
  const start = text.indexOf(from);
  const end = text.indexOf(to, start);
  return start < 0 || end < 0 ? evidence : text.slice(start, end + to.length);
}
