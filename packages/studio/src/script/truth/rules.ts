import {
  APPROXIMATIONS,
  BOUNDS,
  CONDITIONS,
  HEDGES,
  isAccording,
  isNoun,
  isOptional,
  LIMITS,
  NEGATIONS,
  quotationsIn,
  type Reported,
  SAYING,
  STRENGTHENERS,
  tokensOf,
  unquoted,
  withCurlyQuotes,
} from '../../english/index.ts';
import { isFirstPerson } from '../source/kind.ts';
import type { Alignment } from './align.ts';
import type { Word } from './words.ts';

/** One sentence of a line, beside its evidence. */
export interface Comparison {
  text: string;
  line: Word[];
  evidence: Word[];
  /** The evidence's sentences, and who speaks in each. */
  sources: { text: string; reported: Reported | null }[];
  places: Alignment;
  /** Its terms that the evidence lacks. */
  added: Word[];
}

const lower = ({ text }: Word) => text.toLowerCase();
const isIn = (words: ReadonlySet<string>) => (word: Word) =>
  (words.has(word.lemma) || words.has(lower(word))) && (word.pos !== 'PROPN' || word.text === lower(word));
const isNegation = isIn(NEGATIONS);
const kept = ({ places, line }: Comparison) =>
  new Set(line.flatMap((word) => (word.isTerm ? (places.get(word) ?? []) : [])));
const governedBy = (words: Word[], at: number) =>
  words.findIndex(
    (word, index) => index > at && word.isTerm && word.sentence === words[at]?.sentence && !isIn(HEDGES)(word),
  );

/** Whether the line keeps a word but not the one that qualified it. `standsFor` says what may take that one's place. */
function drops(
  comparison: Comparison,
  qualifies: (word: Word, next: Word) => boolean,
  standsFor: (word: Word, lost: Word) => boolean,
) {
  const { evidence, line } = comparison;
  const places = kept(comparison);
  return evidence.some((word, at) => {
    const governed = governedBy(evidence, at);
    const next = evidence[governed];
    return (
      next &&
      places.has(governed) &&
      next.clause === word.clause &&
      qualifies(word, next) &&
      !line.some((other) => standsFor(other, word))
    );
  });
}

const itself = (word: Word, lost: Word) => word.key === lost.key;
const isAmount = (word: Word) => word.isNumber || ['dollar', 'pound', 'euro', 'half'].includes(word.key);

/** What no line may do, whatever a model thinks of it. Each name completes "It…". */
export const RULES: Record<string, (comparison: Comparison) => boolean> = {
  'adds a number': ({ line, places }) => line.some((word) => word.isNumber && !places.has(word)),

  'adds a name': ({ added, line }) =>
    added.some((word) => word.text !== lower(word) && (word !== line[0] || tokensOf(lower(word))[0]?.pos === 'PROPN')),

  'gives a number to something else': ({ line, evidence, places }) =>
    line.some((word, at) => {
      const [next, place = -1] = [line[at + 1], places.get(word)];
      if (!word.isNumber || !next?.isTerm || !(isNoun(next) || next.isNumber) || next.clause !== word.clause)
        return false;
      return places.has(next) && !evidence.slice(Math.max(0, place - 2), place + 5).some(({ key }) => key === next.key);
    }),

  'changes what a number counts': ({ line, evidence, places }) =>
    line.some((word, at) => {
      const verb = line.find(
        (other, index) =>
          index > at &&
          other.clause === word.clause &&
          other.isTerm &&
          ['VERB', 'ADJ'].includes(other.pos) &&
          line[index - 1]?.pos === 'AUX',
      );
      const [from, to] = [places.get(word), verb && places.get(verb)];
      return (
        word.isNumber &&
        from !== undefined &&
        to !== undefined &&
        evidence.slice(from, to).some(({ pos }) => pos === 'VERB')
      );
    }),

  'confuses a change with a level': ({ line, evidence, places }) =>
    line.some((word, at) => {
      const [own, theirs] = [line[at - 1], evidence[(places.get(word) ?? 0) - 1]];
      return (
        isAmount(word) &&
        own &&
        theirs &&
        own.key !== theirs.key &&
        [own, theirs].every(({ key }) => ['to', 'by', 'from'].includes(key))
      );
    }),

  'turns a plan or an order into a deed': ({ line, evidence, places }) =>
    line.some((word, at) => {
      const place = places.get(word) ?? 0;
      const governor = evidence
        .slice(0, place)
        .findLast(({ pos, sentence }) => pos === 'VERB' && sentence === evidence[place]?.sentence);
      const wasInfinitive = evidence[place]?.pos === 'VERB' && evidence[place - 1]?.key === 'to';
      const isStillAhead = line[at - 1]?.key === 'to' || line.some(({ key }) => key === (governor?.key ?? 'will'));
      return word.isTerm && wasInfinitive && !isStillAhead;
    }),

  'drops the scale of a number': (comparison) =>
    [...kept(comparison)].some((place) => {
      const [word, next] = [comparison.evidence[place], comparison.evidence[place + 1]];
      const isScale =
        next &&
        next.clause === word?.clause &&
        (next.key === 'percent' || (next.isNumber && next.pos !== 'NOUN' && !/\d/.test(next.text)));
      return word?.isNumber && isScale && !comparison.line.some(({ key }) => key === next.key);
    }),

  'adds a denial': ({ line, evidence, places }) =>
    line.some((word, at) => {
      const place = places.get(line[governedBy(line, at)] as Word) ?? places.get(word);
      return (
        isNegation(word) && !(place !== undefined && evidence.slice(Math.max(0, place - 5), place + 1).some(isNegation))
      );
    }),

  'makes a claim stronger': ({ line, evidence }) =>
    line.some((word) => isIn(STRENGTHENERS)(word) && !evidence.some(({ lemma }) => lemma === word.lemma)),

  'adds a doubt': ({ line, evidence }) => line.some(isIn(HEDGES)) && !evidence.some(isIn(HEDGES)),

  'drops a denial': (comparison) => drops(comparison, isNegation, isNegation),

  'drops a doubt': (comparison) =>
    drops(
      comparison,
      isIn(HEDGES),
      (word, lost) => isIn(HEDGES)(word) && (word.pos === 'AUX') === (lost.pos === 'AUX'),
    ),

  'drops the bound of a number': (comparison) =>
    drops(
      comparison,
      (word, next) => isIn(BOUNDS)(word) && isAmount(next),
      (word, lost) =>
        itself(word, lost) || SAME_BOUND.some((set) => set.includes(lower(word)) && set.includes(lower(lost))),
    ) || drops(comparison, (word, next) => isIn(APPROXIMATIONS)(word) && isAmount(next), isIn(APPROXIMATIONS)),

  'widens a claim': (comparison) => drops(comparison, (word, next) => isIn(LIMITS)(word) && !isAmount(next), itself),

  'drops a condition': (comparison) => {
    const { evidence, line } = comparison;
    const words = [...kept(comparison)].map((place) => evidence[place] as Word);
    const isNegative = line.some(isNegation);
    const isCondition = (word: Word) => isIn(CONDITIONS)(word) || (isNegative && lower(word) === 'until');
    return evidence.some(
      (word) =>
        isCondition(word) &&
        words.some(
          (other) => other.sentence === word.sentence && (word.lemma !== 'whether' || other.start > word.start),
        ) &&
        !line.some(isCondition),
    );
  },

  'loses its speaker': (comparison) => speakersOf(comparison).length > 0 && !comparison.line.some(isSaying),

  'changes its speaker': (comparison) => {
    const { line, evidence, places } = comparison;
    const verb = line.findIndex(isSaying);
    const named =
      verb >= 0 && isAccording(line[verb] as Word)
        ? line.filter((word, at) => at > verb && word.clause === line[verb]?.clause)
        : line.slice(0, Math.max(0, verb));
    const isLeading = named.every((word) => word.pos !== 'VERB' && word.pos !== 'AUX');
    return (
      isLeading &&
      speakersOf(comparison).some(({ sentence, speaker }) => {
        const own = evidence.filter(
          (word) =>
            word.sentence === sentence && word.start >= speaker.start && word.start < speaker.end && word.isTerm,
        );
        const terms = named.filter((word) => word.isTerm && places.has(word));
        return own.length > 0 && terms.length > 0 && !terms.some((word) => own.some(({ key }) => key === word.key));
      })
    );
  },

  'quotes words that were not quoted': ({ text, sources }) => {
    const plain = (words: string) =>
      tokensOf(words)
        .flatMap(({ text, pos }) => (pos === 'PUNCT' ? [] : text.toLowerCase()))
        .join(' ');
    const quoted = sources.flatMap((source) => quotationsIn(source.text)).map(plain);
    return quotationsIn(text).some((words) => !quoted.some((own) => own.includes(plain(words))));
  },

  'takes quoted words for its own': (comparison) => {
    const { text, line, evidence, sources } = comparison;
    const isQuoted = ({ sentence, start }: Word) => {
      const before = withCurlyQuotes(sources[sentence]?.text ?? '').slice(0, start);
      return before.lastIndexOf('“') > before.lastIndexOf('”');
    };
    const hasQuoted = [...kept(comparison)]
      .map((place) => evidence[place] as Word)
      .some((word) => isQuoted(word) && word.text === lower(word));
    return hasQuoted && speakersOf(comparison).length === 0 && !line.some(isSaying) && quotationsIn(text).length === 0;
  },

  'speaks as somebody else': ({ text, sources }) => {
    const hasOwnVoice = (sentence: string) => unquoted(tokensOf(withCurlyQuotes(sentence))).some(isFirstPerson);
    return hasOwnVoice(text) && !sources.some((source) => hasOwnVoice(source.text));
  },
};

const SAME_BOUND = [
  ['nearly', 'almost'],
  ['over', 'more', 'than'],
  ['under', 'less', 'fewer', 'than'],
];

export const isSaying = (word: Word) =>
  word.key === 'say' || SAYING.has(word.lemma) || ['call', 'describe', 'think'].includes(word.lemma);

/** Those whose claims the line's words mostly come from. */
function speakersOf(comparison: Comparison) {
  const words = [...kept(comparison)].map((place) => comparison.evidence[place] as Word);
  return comparison.sources.flatMap(({ reported }, sentence) => {
    const claimed = words.filter(
      (word) =>
        reported && word.sentence === sentence && word.start >= reported.claim.start && word.start < reported.claim.end,
    );
    return reported && !isOptional(reported) && claimed.length >= Math.max(1, words.length / 2)
      ? [{ sentence, speaker: reported.speaker }]
      : [];
  });
}
