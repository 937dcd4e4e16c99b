import { type Around, rewrite, stopIfLast } from './context.ts';
import { anyOf, END, pattern, table } from './words.ts';

const TITLES = table(`Mr = Mister; Mrs = Missus; Ms = Miz; Dr = Doctor; Prof = Professor; Sen = Senator; Sens = Senators
  Rep = Representative; Reps = Representatives; Gov = Governor; Govs = Governors; Gen = General; Lt = Lieutenant
  Col = Colonel; Maj = Major; Sgt = Sergeant; Capt = Captain; Cmdr, Cdr = Commander; Adm = Admiral; Cpl = Corporal
  Pvt = Private; Brig = Brigadier; Det = Detective; Insp = Inspector; Supt = Superintendent; Rev = Reverend; Fr = Father
  Hon = Honorable; Rt = Right; Pres = President; Amb = Ambassador; Atty = Attorney; Sec = Secretary; Cllr = Councillor
  St = Saint; Mt = Mount; Ft = Fort`);
/** Also names and words in their own right, so they are titles only with a full stop. */
const NEED_STOP = /^(?:Sens?|Hon|Sec|Reps)$/;

const SHORTENINGS = table(`Jr = Junior; Sr = Senior; Inc = Inc; Corp = Corporation; Ltd = Limited; Co. = Company
  Bros = Brothers; Dept, dept = department; Govt, govt = government; Univ. = University; Assn = Association; Ave. = Avenue
  Blvd = Boulevard; Rd = Road; Hwy = Highway; St = Street; Dr. = Drive; etc = et cetera; approx = approximately
  vs, Vs, v. = versus; e.g, E.g = for example; i.e, I.e = that is; a.k.a, aka = also known as; et al = and others
  Ph.D, PhD = P.H.D; feat. = featuring; w/o = without; w/ = with; and/or = and or; N/A, n/a = not applicable`);

const BEFORE_NUMBER = table(`No, no. = number; Nos = numbers; Vol, vol = volume; Fig, fig. = figure; Art. = Article
  Ch. = chapter; Sec. = Section; Ep, ep. = episode; p. = page; pp. = pages; c., ca. = circa; est., Est. = estimated`);

const STATES =
  table(`Ala = Alabama; Ariz = Arizona; Ark = Arkansas; Calif = California; Colo = Colorado; Conn = Connecticut
  Del = Delaware; Fla = Florida; Ga = Georgia; Ill = Illinois; Ind = Indiana; Kan = Kansas; Ky = Kentucky; La = Louisiana
  Md = Maryland; Mass = Massachusetts; Mich = Michigan; Minn = Minnesota; Miss = Mississippi; Mo = Missouri; Mont = Montana
  Neb = Nebraska; Nev = Nevada; N.H = New Hampshire; N.J = New Jersey; N.M = New Mexico; N.Y = New York
  N.C = North Carolina; N.D = North Dakota; Okla = Oklahoma; Ore = Oregon; Pa = Pennsylvania; R.I = Rhode Island
  S.C = South Carolina; S.D = South Dakota; Tenn = Tennessee; Tex = Texas; Vt = Vermont; Va = Virginia; Wash = Washington
  W.Va = West Virginia; Wis = Wisconsin; Wyo = Wyoming`);
/** Codes that are as often something else after a comma, such as MD, PA and OK, are spelled instead. */
const POSTAL_CODES = table(`AL = Alabama; AK = Alaska; AZ = Arizona; CA = California; CT = Connecticut; FL = Florida
  GA = Georgia; IL = Illinois; IA = Iowa; KS = Kansas; KY = Kentucky; MI = Michigan; MN = Minnesota; MO = Missouri
  NV = Nevada; NH = New Hampshire; NJ = New Jersey; NM = New Mexico; NY = New York; NC = North Carolina; OH = Ohio
  SC = South Carolina; TN = Tennessee; TX = Texas; UT = Utah; VT = Vermont; WA = Washington; WV = West Virginia
  WI = Wisconsin; WY = Wyoming`);
const PARTIES = table('D = Democrat; R = Republican; I = independent');

const WORD_START = String.raw`(?<![\p{L}\d.'])`;
const TITLE = pattern(String.raw`${WORD_START}(?<short>${anyOf(TITLES.keys())})(?<stop>\.)?(?= \p{Lu})`);
const SHORTENING = pattern(String.raw`${WORD_START}(?<short>${anyOf(SHORTENINGS.keys())})${END}\.?`);
const NUMBERED = pattern(
  String.raw`${WORD_START}(?<short>${anyOf(BEFORE_NUMBER.keys())})\.? ?(?=\d+(?![\d,]*[-%]\p{L}))`,
);
const STATE_NAME = String.raw`(?<state>${anyOf(STATES.keys())}(?=\.)|${anyOf(POSTAL_CODES.keys())})${END}`;
const STATE = pattern(String.raw`(?<=\p{Lu}\p{Ll}{1,20}, )${STATE_NAME}\.?`);
const PARTY = pattern(String.raw`(?<=[(,] ?)(?<party>[DRI])-(?:${STATE_NAME}\.?|(?=\p{Lu}\p{L}))`);
const DOTTED = pattern(String.raw`${WORD_START}(?:\p{Lu}\.){2,6}(?!\p{L})`);
const INITIAL = pattern(String.raw`(?<=(?:^|\p{Lu}\p{Ll}{1,20} |\p{Lu}\. ))\p{Lu}\.(?= \p{Lu})`);

const stateName = (state: string) => STATES.get(state) ?? POSTAL_CODES.get(state) ?? '';

/** "Main St. Bridge" and "Elm Dr. Police said" name a road; "in St. Louis" and "When Dr. Lee" do not. */
function followsRoadName({ before }: Around): boolean {
  return /(?:(?:\d|\b(?:on|at|along|of|the)) \p{Lu}\p{Ll}+|\d(?:st|nd|rd|th)|\bWall|\bMain|\bDowning) $/u.test(before);
}

function sayTitle(short: string, hasStop: boolean, around: Around): string | undefined {
  if (!hasStop && NEED_STOP.test(short)) return undefined;
  if (short === 'Gen' && /^ (?:[XYZ]\b|Alpha|AI)/.test(around.after)) return undefined;
  if ((short === 'St' || short === 'Dr') && followsRoadName(around)) return undefined;
  return TITLES.get(short);
}

export function sayAbbreviations(text: string): string {
  let said = rewrite(text, PARTY, ({ party = '', state = '' }) => `${PARTIES.get(party)} of ${stateName(state)}`);
  said = rewrite(said, STATE, ({ state = '' }, around, written) => stateName(state) + stopIfLast(written, around));
  said = rewrite(said, TITLE, ({ short = '', stop }, around) => sayTitle(short, Boolean(stop), around));
  said = rewrite(said, NUMBERED, ({ short = '' }) => `${BEFORE_NUMBER.get(short)} `);
  said = rewrite(
    said,
    SHORTENING,
    ({ short = '' }, around, written) => SHORTENINGS.get(short) + stopIfLast(written, around),
  );
  said = said.replace(/(?<=\p{Lu}\p{L}{1,20}) v (?=\p{Lu})/gu, ' versus ');
  // A stop left inside a sentence would make the voice pause there.
  for (const initials of [DOTTED, INITIAL]) {
    said = rewrite(said, initials, (_, around, written) => written.slice(0, -1) + stopIfLast(written, around));
  }
  return said;
}
