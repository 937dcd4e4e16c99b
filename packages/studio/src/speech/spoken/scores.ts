import { splitSentences } from '../../english/sentences.ts';
import { type Around, rewrite } from './context.ts';
import { pattern, quantity } from './words.ts';

const FIGURES = pattern(
  String.raw`(?<![\p{L}\d/]|[\p{L}\d][-–]|\d[.,])\d{1,3}(?<link>[-–/])\d{1,3}(?:[-–]\d\d?){0,3}(?![\p{L}\d%/]|[-–.,]\d| percent)`,
);

const CRICKET =
  /\b(?:wickets?|stumps|overs|all out|cricket|bowled|batsm[ae]n|(?:first|second) innings|ODI|T20|Ashes|Test match)\b/;
const TENNIS =
  /\b(?:(?:first|second|third|final|straight) sets?|tennis|Wimbledon|tie-?break)\b|\b[67][-–][0-6],? [0-7][-–][0-7]\b/;
const AMERICAN_SPORT = /\b(?:innings?|touchdowns?|quarterback|shutout|home runs?|homer|NFL|NBA|NHL|MLB)\b/;
const BALLOT = /\b(?:vot(?:e|ed|es|ing)|passed|rul(?:ed|ing)|decision|approved|majority)\b/;

const TOTAL_BEFORE = /\b(?:were|are|on|to|at|then|reach\w*|made|post\w*|scor\w+|chas\w+) $/;
const RESULT_AFTER =
  /^ (?:[\p{L}-]+ ){0,2}(?:win|victory|defeat|loss|lead|draw|tie|series|thrashing|rout|scoreline)\b|^ (?:up|down|ahead|on aggregate|at half)\b/u;
/** A result goes on through its later sets: "won 6-4, 7-6 (7-3)". */
const RESULT_BEFORE =
  /\b(?:w[io]n|wins|lost|drew|led|trail(?:ed|ing)|(?:beat|beats|beating|beaten|defeated|thrashed|edged)(?: the)?(?: \p{Lu}\p{L}+){0,3})(?: ?\(?\d+[-–]\d+\)?,?){0,8} ?\(?$/u;

/** A team's wins and losses: "the Chiefs (11-3)", "improved to 11-3", "an 11-3 record". */
function isRecord({ before, after }: Around): boolean {
  const followsTeam = /[\p{Lu}\d]\p{L}+ \((?:\d+[-–]\d+, )?$/u.test(before) && /^[),]/.test(after);
  return (
    ((followsTeam && !/\b(?:Ages?|Grades?|Pages?|Levels?|Years?|Chapters?|Children|Kids) \($/.test(before)) ||
      /\b(?:improv\w+|fell|fall\w*|dropp\w+|mov\w+) to $|\brecord (?:of|to) $/.test(before) ||
      /^ (?:record|start|overall|(?:this|on the|last) season)\b/.test(after)) &&
    !/^ (?:\p{Ll}+s|degrees|feet)\b/u.test(after.replace(/^ this\b/, ''))
  );
}

function sayScore(
  figures: number[],
  link: string,
  around: Around,
  text: { isCricket: boolean; zero: string },
): string | undefined {
  const [a = 0, b = 0] = figures;
  const said = (zero: string) => figures.map((figure) => (figure === 0 ? zero : quantity(String(figure))));
  const isBallot = BALLOT.test(around.before + around.after);
  const isResult = RESULT_AFTER.test(around.after) || RESULT_BEFORE.test(around.before);

  const isInnings =
    b <= 10 && a > 10 && (text.isCricket || (a >= 100 && !isBallot && TOTAL_BEFORE.test(around.before)));
  const isBowling = text.isCricket && a <= 10 && /\b(?:took|taking|figures of|claimed|with) $/.test(around.before);
  if (figures.length === 2 && (isInnings || isBowling)) return said('none').join(' for ');
  if (link === '/') return undefined;
  if (figures.length <= 3 && !isBallot && isRecord(around)) return said('oh').join(' and ');
  if (figures.length > 2) return figures.every((figure) => figure < 10) ? said('zero').join('–') : undefined;
  if (isBallot && a > b) return said('nothing').join(' to ');
  return isResult || b === 0 || a === b ? said(text.zero).join('–') : undefined;
}

/** Results, records and formations, which are written like ranges and said otherwise. Each sentence has its own sport. */
export const sayScores = (text: string) => splitSentences(text).map(sayScoresIn).join(' ');

function sayScoresIn(text: string): string {
  const zero = TENNIS.test(text) ? 'love' : AMERICAN_SPORT.test(text) ? 'nothing' : 'nil';
  const sport = { isCricket: CRICKET.test(text), zero };
  return rewrite(text, FIGURES, ({ link = '' }, around, written) =>
    /(?<!\d)0\d/.test(written) ? undefined : sayScore(written.split(/\D/).map(Number), link, around, sport),
  );
}
