import { type Around, describesNoun, rewrite } from './context.ts';
import { SCALES } from './currencies.ts';
import { anyOf, END, NUMBER, pattern, START, table } from './words.ts';

/** A star marks the word that takes the plural, where that is not the last. */
const UNITS = table(`km = kilometer; cm = centimeter; mm = millimeter; nm = nanometer; µm, μm = micrometer; mi = mile
  ft = foot; yd, yds = yard; kg, kgs = kilogram; mg = milligram; mcg, µg, μg = microgram; g = gram; lb, lbs = pound
  oz = ounce; fl oz = fluid ounce; ml, mL = milliliter; gal = gallon; tsp = teaspoon; tbsp, Tbsp = tablespoon; ha = hectare
  km², km2, sq km = square kilometer; m², m2, sq m, sqm = square meter; ft², sq ft, sq. ft, sqft = square foot
  mi², sq mi = square mile; m³, m3 = cubic meter; bcm = billion cubic meter; mph = mile* per hour
  km/h, kmh, kph, kmph = kilometer* per hour; m/s = meter* per second; km/s = kilometer* per second; mpg = mile* per gallon
  rpm = revolution* per minute; bpm = beat* per minute; fps = frame* per second; ppm = part* per million
  bpd = barrel* per day; psi = pound* per square inch; ms = millisecond; sec, secs = second; min, mins = minute
  h, hr, hrs = hour; yr, yrs = year; kB, KB = kilobyte; MB = megabyte; GB = gigabyte; TB = terabyte; PB = petabyte
  kbps, Kbps = kilobit* per second; Mbps = megabit* per second; Gbps = gigabit* per second; MB/s = megabyte* per second
  GB/s = gigabyte* per second; Hz = hertz; kHz = kilohertz; MHz = megahertz; GHz = gigahertz; MP = megapixel; W = watt
  kW = kilowatt; MW = megawatt; GW = gigawatt; Wh = watt hour; kWh = kilowatt hour; MWh = megawatt hour
  GWh = gigawatt hour; TWh = terawatt hour; mAh = milliamp hour; V = volt; kV = kilovolt; hp = horsepower; dB = decibel
  kcal = calorie; bp, bps = basis point; pp = percentage point; pt, pts = point; °, º = degree
  °C, ° C, ºC = degree* Celsius; °F, ° F, ºF = degree* Fahrenheit; °N = degree* north; °S = degree* south`);
const PER = table(`mo, month = month; yr, year = year; wk, week = week; day = day; h, hr, hour = hour; min = minute
  lb = pound; kg = kilogram; oz = ounce; gal, gallon = gallon; ml, mL = milliliter; l, L, litre, liter = liter; bbl, barrel = barrel
  kWh = kilowatt hour; MWh = megawatt hour; GB = gigabyte; share = share; user = user; person = person; night = night
  m³, m3 = cubic meter; m², m2 = square meter; sq ft = square foot; ha = hectare; dL = deciliter
  ton, tonne = ton; km = kilometer`);

const FIGURE = `${START}(?<figure>${NUMBER})`;
const MEASURE = pattern(`${FIGURE}(?<scale> (?:million|billion))?(?<gap>[ -]?)(?<unit>${anyOf(UNITS.keys())})${END}`);
const HEIGHT = pattern(
  String.raw`${START}(?<feet>\d)(?: ?ft ?|['′] ?)(?<inches>1[01]|\d)(?: ?ins?\b|["″]|(?![\d\p{L}]))`,
);
const INCHES = pattern(`${FIGURE}(?:in${END}|″|-in${END}(?!-))`);
const TEMPERATURE = pattern(String.raw`${START}(?<figure>\d{1,3}(?:\.\d)?)(?<scale>[CF])${END}`);
const SHORT_SCALE = pattern(`${FIGURE}(?<gap> ?)(?<scale>bn|mn|tn|trn|[mMBk]|K)${END}(?!')`);
const RATE = pattern(
  `(?<=(?:dollar|pound|euro|cent|rupee|gram|meter|byte)s?|pence) ?/ ?(?<unit>${anyOf(PER.keys())})${END}`,
);

const LENGTH_AFTER =
  /^[ -](?:long|high|tall|deep|wide|away|above|below|under|across|apart|from|off|in (?:length|height|diameter)|race|sprint|final|title|relay|hurdles|freestyle|backstroke|breaststroke|butterfly|medley|champion|gold|waves?|drop|wall|tower|cliff|peak|yacht|boat|pool)\b/;
const LENGTH_BEFORE =
  /\b(?:height|depth|length|width|altitude|distance|waves?|deep|tall|measur\w+|men's|women's|ran|swam|jump\w*|throw|threw)\b/i;

function unitName(unit: string, isSingular: boolean): string {
  const marked = unit.includes('*') ? unit : `${unit}*`;
  if (isSingular || /(?:hertz|horsepower)$/.test(unit)) return marked.replace('*', '');
  return marked.replace('foot*', 'feet').replace('inch*', 'inches').replace('*', 's');
}

const measure = (figure: string, unit: string, around: Around) => {
  if (unit.endsWith('per hour') && /^ (?:winds?|gusts?|zones?|speed|limits?)\b/.test(around.after))
    return `${figure} ${unitName(unit, true)}`;
  return `${figure} ${unitName(unit, figure === '1' || /(?<!\d )\b\d\/$/.test(around.before) || describesNoun(around))}`;
};

function sayShortScale(figure: string, scale: string, isSpaced: boolean, around: Around): string | undefined {
  const isLength = isSpaced || LENGTH_AFTER.test(around.after) || LENGTH_BEFORE.test(around.before);
  if (scale === 'm' && (isLength || (/^[1248]00$|^1,?500$/.test(figure) && !/^ \w+s\b|^ people/.test(around.after)))) {
    return measure(figure, 'meter', around);
  }
  if (isSpaced && scale.length === 1) return undefined;
  // 4K screens, a 10K race, the company 3M and seat 12B keep their letter.
  if (/^(?:[458]K|10K|401k|3M)$/.test(figure + scale) && !/^ (?:people|users|jobs)/.test(around.after))
    return undefined;
  if (scale === 'B' && !figure.includes('.') && !/^ (?:\w+s\b|people|param)/.test(around.after)) return undefined;
  return `${figure} ${SCALES.get(scale)}`;
}

/** Writes out the units; the figures stay for the number rules. */
export function sayUnits(text: string): string {
  let said = rewrite(text, HEIGHT, ({ feet, inches }) => `${feet} foot ${inches}`);
  said = rewrite(said, INCHES, ({ figure = '' }, around) => measure(figure, 'inch', around));
  said = rewrite(said, MEASURE, ({ figure = '', scale = '', gap, unit = '' }, around) => {
    const isLoneCapital = /^(?:[A-Z]|MP)$/.test(unit) && gap !== '';
    return isLoneCapital ? undefined : measure(figure + scale, UNITS.get(unit) ?? unit, around);
  });
  said = rewrite(said, TEMPERATURE, ({ figure = '', scale }, around) => {
    if (/\b(?:seat|room|gate|flat|section|apartment) $/i.test(around.before)) return undefined;
    return measure(figure, UNITS.get(`°${scale}`) ?? '', around);
  });
  said = rewrite(said, SHORT_SCALE, ({ figure = '', gap, scale = '' }, around) =>
    sayShortScale(figure, scale, gap !== '', around),
  );
  said = rewrite(said, RATE, ({ unit = '' }) => ` per ${PER.get(unit)}`);
  return said.replace(/(?<=\d) ?(?:%|pc\b|pct\b)/g, ' percent').replace(/(?<=\d)[x×](?![\p{L}\d])/gu, ' times');
}
