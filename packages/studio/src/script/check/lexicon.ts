import { stem } from './stem.ts';

const words = (list: string): ReadonlySet<string> => new Set(list.trim().split(/\s+/));
const stems = (list: string): ReadonlySet<string> => new Set([...words(list)].map(stem));

// Small words, as written. They are not aligned themselves, but noted on the word that follows.

export const ARTICLES = words('a an the per');
export const PREPOSITIONS = words('of in on at to for with as by from into onto across');
export const senseOf = (preposition: string) => (/^(?:on|at|into|onto|across)$/.test(preposition) ? 'in' : preposition);
export const RELATIVES = words('who which whose whom where');
export const LINKS = words('and but yet while whereas although though so that');
export const PADDING = words(
  'also however meanwhile now then there just both even already indeed itself actually currently relatively inc corp ltd plc',
);
export const POSSESSIVES = words('his its their my our');
export const BE = words('be am is are was were been being');
export const AUXILIARIES = new Set([...BE, ...words('have has had having do does did')]);

// Words that are aligned, by stem.

export const MODALS = stems('may might could would will can should must shall');
export const SUBORDINATORS = stems('after before because if unless until since when once whether despite');
export const PARTICLES = stems('up out off back');
export const FIRST_PERSON = stems('i we my our');
export const PERSONAL = stems('he she his her him');
export const PRONOUNS = new Set([...FIRST_PERSON, ...PERSONAL, ...stems('it its they their them')]);

/** Nouns that stand for something named earlier, as a pronoun does. */
export const STAND_INS = stems('company firm group agency organisation organization airline bank club team startup');
/** The same for a person. "Old" is that of "the 48-year-old". */
export const CALLINGS = stems('actor actress singer star author athlete striker forward envoy billionaire old');
export const TITLES = stems('mister mrs ms miss doctor professor sir president senator governor judge mayor minister');

export const NEGATIONS =
  stems(`not no never none nobody nothing neither nor without hardly barely scarcely unable unlikely
  fail refuse deny reject false falsely wrongly untrue instead rather prevent avoid exclude stop myth`);

export const HEDGES = new Set([
  ...MODALS,
  ...stems(`allegedly alleged reportedly apparently supposedly purportedly possibly probably perhaps maybe potentially likely
    possible seem appear believe think suspect expect fear hope plan intend aim want consider propose threaten try attempt
    accuse rumor rumour suggest estimate predict forecast doubt wonder imagine pretend almost nearly
    often sometimes usually occasionally rarely seldom typically generally mostly largely partly partially temporarily
    arguably presumably seemingly`),
]);

/** They narrow or cancel the noun after them. */
export const LIMITERS = stems(`former ex deputy vice acting interim alleged suspected attempted fake potential possible
  proposed some few many most half anti non`);
/** They make the number after them a bound or an estimate. */
export const BOUNDS = stems('about nearly over under upto atleast estimated');
export const CONDITIONS = stems('if unless provided assuming whether pending depending except');
/** What follows "Under the plan," or "In the film," is so only there. */
export const SUPPOSITIONS = stems('plan proposal bill draft scenario theory simulation film movie novel dream');

/** Plain verbs of saying: any of them may stand for any verb of report. */
export const SAYING = stems('say tell add state report write note announce explain according');
export const REPORTING = new Set([
  ...SAYING,
  ...stems('claim allege warn argue insist caution admit acknowledge assert contend maintain testify stress complain'),
  ...stems('tweet recount comment assure'),
]);
/** Verbs that report only when a clause follows. */
export const FINDINGS = stems('find show indicate conclude rule determine declare recall feel hear calculate project');

/** "The city of Lyon" is Lyon, unlike "the mayor of Lyon". */
export const CONTAINERS = stems('city town village state island total age month sum series number group pair mix');

export const WEEKDAYS = 'sunday monday tuesday wednesday thursday friday saturday'.split(' ');
export const MONTHS = words('january february march april may june july august september october november december');
const PERIODS = ['last', 'this', 'next'].flatMap((which) =>
  ['week', 'weekend', 'month', 'year'].map((period) => [`${which} ${period}`, `${which}-${period}`] as const),
);
export const TIMES = stems(
  `${WEEKDAYS.join(' ')} ${PERIODS.map(([, joined]) => joined).join(' ')} today yesterday tomorrow tonight overnight
  last next this early earlier later`,
);

/** Each first form is read as the second, so that ordinary radio wording aligns with print. */
export const PHRASES: ReadonlyMap<string, string> = new Map([
  ...PERIODS,
  ...`more than=over, less than=under, fewer than=under, up to=upto, as many as=upto, as much as=upto, at least=atleast,
  per cent=percent, went up=rose, gone up=risen, go up=rise, goes up=rises, going up=rising, went down=fell, gone down=fallen,
  go down=fall, goes down=falls, prior to=before, because of=because, in order to=to, as well as=and,
  as long as=if, subject to=if, according to=according, according to their=by, united states=usa, united kingdom=uk, european union=eu,
  united nations=un, artificial intelligence=ai, chief executive=ceo,  shut down=shut, ruled out=excluded, rule out=exclude, rules out=excludes, ruling out=excluding, no one=nobody,
  at all=even, in fact=indeed, the then=former, take part=participate, takes part=participates, took part=participated,
  taking part=participating, hand out=distribute, handed out=distributed, step down=resign, stepped down=resigned,
  called off=cancelled, turned down=rejected, set up=established, carried out=conducted, find out=discover`
    .split(/,\s+/)
    .map((pair) => pair.split('=') as [string, string]),
]);

const SYNONYMS = `about approximately roughly around; nearly almost; buy purchase acquire; rise increase climb grow
  fall drop decline decrease; begin start commence; close shut; injure hurt; help assist; need require; show demonstrate
  use utilize utilise; get receive obtain; try attempt; big large; may might could; quit resign; ask request; film movie
  cut reduce;  because owing; company firm; child kid youngster; buyer purchaser; enough sufficient; extra additional
  pick choose select; allow permit let; job role; home house; spokesperson spokesman spokeswoman; usa america american
  scientist researcher; affect impact; post upload; kill slay; investigation inquiry probe; deal agreement; doctor physician
  lawyer attorney; worker employee; concern worry; criticise condemn slam; promise pledge vow; jail prison imprison; car vehicle
  fire blaze; explosion blast; crash collision; find discover; finish complete; stay remain; happen occur; want wish
  delay postpone; ban prohibit; cancel scrap; expect anticipate; near nearby; shop store; photo photograph picture
  under below beneath; watch observe; long lengthy prolonged; give provide; build construct; keep retain; end terminate
  especially particularly; live reside; main principal; huge enormous massive; quickly rapidly swiftly`;

/** A country, and what its people and things are called. */
const COUNTRIES = `uk britain british; england english; scotland scottish; wales welsh; ireland irish; france french
  germany german; italy italian; spain spanish; sweden swedish; norway norwegian; denmark danish; poland polish
  greece greek; turkey turkish; russia russian; ukraine ukrainian; israel israeli; iran iranian; iraq iraqi; syria syrian
  egypt egyptian; nigeria nigerian; kenya kenyan; india indian; pakistan pakistani; china chinese; japan japanese
  australia australian; canada canadian; mexico mexican; brazil brazilian; europe european`;

/** One stem for each group of words that mean the same in a news line. */
export const SAME_AS: ReadonlyMap<string, string> = new Map(
  `${SYNONYMS};${COUNTRIES}`.split(/[;\n]/).flatMap((group) => {
    const [first = '', ...others] = [...stems(group)];
    return others.map((other): [string, string] => [other, first]);
  }),
);
