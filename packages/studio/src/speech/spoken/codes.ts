import { rewrite } from './context.ts';
import { anyOf, digits, END, inPairs, letters, ordinal, pattern, quantity, START, table } from './words.ts';

const IDIOMS = table(`24/7 = twenty-four seven; 9/11 = nine eleven; 7/7 = seven seven; 50/50, 50-50, 50:50 = fifty-fifty
  20/20 = twenty-twenty; 401(k), 401k, 401K = four oh one K; 7-Eleven = Seven Eleven; 007 = double oh seven
  1080p = ten eighty P; 720p = seven twenty P; 1440p = fourteen forty P`);

const IDIOM = pattern(String.raw`(?<![\p{L}\d\p{Sc}/]|\d[.,])${anyOf(IDIOMS.keys())}(?![\d/%]|\p{L}{2})`);
const PHONE = pattern(
  String.raw`(?<![\p{L}\d\p{Sc}]|\d[.,])(?:\+\d{1,3}(?:[ .-]\(?\d{1,5}\)?){2,5}|(?:1[ -])?(?:\(\d{3}\) ?|\d{3}[.-])\d{3}[.-]\d{4}` +
    String.raw`|0\d{2,4} \d{3,6}(?: \d{3,4})?|555-\d{4})${END}`,
);
const DIALLED = pattern(
  String.raw`(?<=\b(?:call(?:s|ed|ing)?|calls? to|rang|phoned|dial(?:l?ed|l?ing)?|text(?:ing)?|code(?: is)?|zip|PIN|extension):? )\d{3,10}(?:-\d{4})?(?![\p{L}\d]|[.,]\d| (?:people|times))` +
    `|${START}(?:911|999|988|11[12]|[2-4]11)(?= (?:call|dispatch|operator|emergency|hotline|lifeline|helpline|system|service\\b|cent(?:er|re)|outage|line\\b|number|tape|audio|recording|network))`,
  'i',
);
const DOTTED = pattern(
  String.raw`(?<![\d.\p{Sc}])(?<v>\bv)?(?<parts>\d{1,9}(?:\.\d{1,9}){2,7})(?!\d)|\bv(?<short>\d{1,3}\.\d{1,3})${END}`,
);
const MODEL = pattern(
  String.raw`(?<=\b(?:Boeing|Airbus|Flight|flight|Room|room|Route|Highway|Interstate|Porsche|RTX|GTX|RX|Xbox|Microsoft|Office|Section|Form) )(?<figure>[1-9]\d{2,3})(?![\d]|[.,]\d|%)`,
);
/** "Radeon Pro 5300M": a count of millions would have fewer digits, or say what it counts. */
const MODEL_WITH_LETTER = pattern(
  String.raw`${START}(?:[1-9]\d{3,4}[MKBFC]|(?<=\S \p{Lu}[\p{L}\d]{0,20} |\b\p{Lu}{2,5} )[1-9]\d\d[MKB])${END}(?! (?:[Pp]eople|\p{L}{2,20}(?<!graphic|ha|wa)s\b|in |of ))`,
);
const AIRLINER = pattern(String.raw`${START}(?<figure>7[0-8]7)-(?=\d)`);
const QUARTER = pattern(
  String.raw`(?<=\b(?:in|for|by|since|during|until|from|to) )Q(?<quarter>[1-4]) (?=20\d\d${END})`,
);
const FISCAL_YEAR = pattern(String.raw`${START}FY ?(?:20)?(?<year>\d\d)${END}`);
const LETTER_DASH = pattern(String.raw`(?<=\p{L})(?<!\bA)-(?=\d)`);
const MIXED = pattern(
  String.raw`(?<![\p{L}\d])(?=[\p{L}\d.]{0,30}?(?:\p{L}\d|\d\p{L}))(?:[\p{L}\d]|(?<=\d)[.,](?=\d))+`,
);

const sayGroups = (written: string) => (written.match(/\d+/g) ?? []).map(digits).join(', ');
const sayVersion = (written: string) => written.split('.').map(quantity).join(' point ');

/** Figures that are labels and not quantities: telephone numbers, versions and model numbers. */
export function sayLabels(text: string): string {
  let said = rewrite(text, IDIOM, (_, __, written) => IDIOMS.get(written));
  said = rewrite(said, QUARTER, ({ quarter = '' }) => `the ${ordinal(quarter)} quarter of `);
  said = rewrite(said, FISCAL_YEAR, ({ year = '' }) => `fiscal 20${year}`);
  said = rewrite(said, PHONE, (_, __, written) => (written.startsWith('+') ? 'plus ' : '') + sayGroups(written));
  said = rewrite(said, DIALLED, (_, __, written) => sayGroups(written));
  said = rewrite(said, DOTTED, ({ v, parts, short }) => {
    if (parts && /^\d{1,3}(?:\.\d{3})+(?:,\d\d)?$/.test(parts)) return undefined;
    return (v || short ? 'version ' : '') + sayVersion(parts ?? short ?? '');
  });
  said = rewrite(said, AIRLINER, ({ figure = '' }) => `${inPairs(figure)} dash `);
  said = rewrite(said, MODEL_WITH_LETTER, (_, __, written) => sayCodes(written));
  return rewrite(said, MODEL, ({ figure = '' }) => inPairs(figure));
}

function sayPiece(piece: string): string {
  if (/^[1-9]\d{2,3}$/.test(piece)) return inPairs(piece);
  if (/^1\d[1-9]00$/.test(piece)) return `${quantity(piece.slice(0, 2))} ${quantity(piece.slice(2))}`;
  if (/\d/.test(piece))
    return piece
      .split(/,(?!\d{3})/)
      .map(quantity)
      .join(' ');
  return piece.length === 1 ? letters(piece) : piece;
}

/** Names that mix letters and digits, such as G7, H5N1, GPT-4o and A320. */
export function sayCodes(text: string): string {
  return rewrite(text.replace(LETTER_DASH, ' '), MIXED, (_, __, code) => {
    const pieces = code.match(/\d+(?:,\d{3})*(?:\.\d+)?|\p{L}+/gu) ?? [];
    const said = pieces.map(sayPiece).join(' ');
    // A hyphen keeps the letter A from being read as the article.
    return said.replace(/(?<=\p{L}{3}) S$/u, code.endsWith('s') ? 's' : ' S').replace(/\bA /g, 'A-');
  });
}
