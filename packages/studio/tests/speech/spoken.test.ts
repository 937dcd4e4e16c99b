import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { phonemize } from 'phonemizer';
import { loadPronunciations, spokenForm } from '../../src/speech/spoken/index.ts';
import { scratchDir } from '../support/folders.ts';

const SAYINGS: Record<string, Record<string, string>> = {
  money: {
    'a $2.3 billion grant': 'a two point three billion dollar grant',
    'an estimated $5 million in damage': 'an estimated five million dollars in damage',
    '$40M, £20m, €3.2 million': 'forty million dollars, twenty million pounds, three point two million euros',
    '$0.075': 'zero point zero seven five dollars',
    '$0.75 or $1 or £4.99': 'seventy-five cents or one dollar or four pounds and ninety-nine pence',
    '$5-10 million': 'five to ten million dollars',
    'between $5 and $10 million': 'between five and ten million dollars',
    'from $500 to $2 million': 'from five hundred dollars to two million dollars',
    'Rs 500 crore, C$4bn': 'five hundred crore rupees, four billion Canadian dollars',
    '3,50 € and €1.250.000': 'three euros and fifty cents and one million two hundred fifty thousand euros',
    '$10/month': 'ten dollars per month',
  },
  numbers: {
    '1234 people in 1905': 'one thousand two hundred thirty-four people in nineteen oh five',
    'the 21st, 2 3/4, 1½': 'the twenty-first, two and three quarters, one and a half',
    '5-10% and -3': 'five to ten percent and minus three',
    'won 6-4, 7-6 (7-3)': 'won six-four, seven-six (seven-three)',
    'aged 3-5, 6-8': 'aged three to five, six to eight',
    'a $100 bill, a 50:50 split': 'a hundred dollar bill, a fifty-fifty split',
    'in Q3 2026 or FY27': 'in the third quarter of twenty twenty-six or fiscal twenty twenty-seven',
    '70 mph winds, 25 µg/m³': 'seventy mile per hour winds, twenty-five micrograms per cubic meter',
    '#SaveOurPool': 'Save Our Pool',
    'a 2-1 win': 'a two-one win',
    'Call 555-0199': 'Call five five five, zero one nine nine',
  },
  sport: {
    'a 1-0 football win, a 0-0 draw': 'a one-nil football win, a nil-nil draw',
    'She won 6-0, 6-3.': 'She won six-love, six-three.',
    'They led 3-0 in the ninth inning.': 'They led three-nothing in the ninth inning.',
    'a 4-2-3-1 formation': 'a four-two-three-one formation',
    'The Otters (11-3) improved to 5-0.': 'The Otters (eleven and three) improved to five and oh.',
    'Kent were 245-6, then 301/9.': 'Kent were two hundred forty-five for six, then three hundred one for nine.',
    'Lund took 5-32 in ten overs.': 'Lund took five for thirty-two in ten overs.',
    'The House voted 420-1.': 'The House voted four hundred twenty to one.',
    'The Otters (11-3) won. Kent lost a wicket.': 'The Otters (eleven and three) won. Kent lost a wicket.',
    'a 9-0 ruling': 'a nine to nothing ruling',
    'Rain fell to 2-3 inches, for ages 0-5.': 'Rain fell to two to three inches, for ages zero to five.',
  },
  labels: {
    'a Radeon Pro 5300M or GTX 960M': 'a Radeon Pro fifty-three hundred M or G.T.X nine sixty M',
    'a 787-9 jet': 'a seven eighty-seven dash nine jet',
    'It gave Netflix 300M users.': 'It gave Netflix three hundred million users.',
    'GTA VI, GTA V and USA V Wales': 'G.T.A six, G.T.A five and U.S.A V Wales',
    'The 911 system took 911 reports.': 'The nine one one system took nine hundred eleven reports.',
    '2 × 10⁻⁶': 'two times ten to the power of minus six',
    [`The key is ${'7'.repeat(617)}.`]: 'The key is a six hundred seventeen-digit number.',
    [`It is 3.${'1'.repeat(99)}.`]: `It is three point ${'one '.repeat(10)}and so on.`,
    [`It is ${'AB12'.repeat(99)}.`]: 'It is a long code.',
    'It costs ~~$2~~ $3.': 'It costs three dollars.',
  },
  'dates and times': {
    'open Mon-Fri, and Sat. & Sun.': 'open Monday to Friday, and Saturday and Sunday.',
    'Jan–Mar 2026': 'January to March twenty twenty-six',
    'Dec. 30-Jan. 2': 'December thirtieth to January second',
    'Jan. 5': 'January fifth',
    '2026-03-04': 'March fourth, twenty twenty-six',
    'on 7 October': 'on the seventh of October',
    "the 1990s, the '80s, 1914–1918": 'the nineteen nineties, the eighties, nineteen fourteen to nineteen eighteen',
    '9:30 p.m. ET, 24/7': 'nine thirty P.M Eastern, twenty-four seven',
    'at 5 p.m. The end': 'at five P.M. The end',
  },
  units: {
    'a 10 km walk at -5°C': 'a ten kilometer walk at minus five degrees Celsius',
    '5m people, 5m long': 'five million people, five meters long',
    '1 kg at 60mph': 'one kilogram at sixty miles per hour',
  },
  names: {
    'Sen. Lee of St. Louis, on Main St. today': 'Senator Lee of Saint Louis, on Main Street today',
    'Gov. Ruiz (D-Minn.), No. 2': 'Governor Ruiz (Democrat of Minnesota), number two',
    'World War II, Charles III, Malcolm X': 'World War two, Charles the third, Malcolm X',
    'WHO, NATO and the US': 'W.H.O, Nato and the U.S',
    'GPT-4o, H5N1, iOS 17.4.1': 'G.P.T four O, H five N one, eye O.S seventeen point four point one',
    'THIS IS NOT A DRILL SAYS FBI': 'this is not a drill says F.B.I',
    'Xi Jinping': 'Shee Jin-ping',
  },
  markup: {
    '<speak>Good morning.</speak>': 'Good morning.',
    '**Host:** Rates *fell*. 🎉': 'Rates fell.',
    'See https://www.example.com/a?b=1.': 'See example dot com.',
    'Write to jo@example.org': 'Write to jo at example dot org',
    '## Markets\nStocks rose.': 'Markets. Stocks rose.',
  },
};

for (const [kind, sayings] of Object.entries(SAYINGS)) {
  test(`${kind}: said as a newsreader would`, () => {
    assert.deepEqual(Object.fromEntries(Object.keys(sayings).map((text) => [text, spokenForm(text)])), sayings);
  });
}

test('eSpeak names each letter of an initialism, A included, without a pause', async () => {
  const phrases = await phonemize(spokenForm('the EPA chief'), 'en-us');
  assert.deepEqual(
    phrases.map((phrase) => phrase.replace(/[ˈˌ]/g, '')),
    ['ðɪ iːpiːeɪ tʃiːf'],
  );
});

test('no digit or symbol survives any text', async () => {
  const pieces = [
    ..."0159$£€%.,:-/'<>&#*@^½²° \n",
    '00',
    '2027',
    'm',
    'bn',
    'th',
    'km',
    'May ',
    'pm',
    'A',
    'II',
    '🎉',
    ' to ',
  ];
  const text = fc.oneof(fc.string({ unit: fc.constantFrom(...pieces), maxLength: 24 }), fc.string({ unit: 'binary' }));
  await fc.assert(
    fc.property(
      text,
      (written) =>
        /^[\p{L}\p{M} .,;:!?'"()…—-]*$/u.test(spokenForm(written)) && !/undefined|NaN/.test(spokenForm(written)),
    ),
    { seed: 3, numRuns: 3000 },
  );
});

function listWith(content: string | Uint8Array) {
  const file = join(scratchDir(), 'names.txt');
  writeFileSync(file, content);
  return loadPronunciations(file);
}

test("the operator's list adds to the built-in one and overrules it, however the file was saved", () => {
  const list = listWith('\ufeff# Names\r\nSiobhan = shiv-awn\r\n\r\nKyiv = Kee-yiv\r\n');
  assert.equal(spokenForm("Siobhan's trip to Kyiv and Lviv", list), "shiv-awn's trip to Kee-yiv and Luh-veev");
});

test('an entry matches whatever spaces, quotes and comments an editor gave it', () => {
  const list = listWith('Ola\u00a0 Berg\u00a0=\u00a0Oola Barg # the skipper\n\u200b“quay.example” = “the key”\n');
  assert.equal(spokenForm('Ola Berg of quay.example', list), 'Oola Barg of the key');
});

test('a list that cannot be used is named, with the cause', () => {
  assert.throws(() => listWith('Siobhan = shiv-awn\nKyiv Keev'), /names\.txt, line 2/);
  assert.throws(() => listWith(Buffer.from('\ufeffA = b', 'utf16le')), /not UTF-8/);
  assert.throws(() => loadPronunciations(join(scratchDir(), 'absent.txt')), /Cannot read the pronunciation list/);
});
