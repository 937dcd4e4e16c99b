import { readFileSync } from 'node:fs';
import { tokensOf } from '../../english/tokens.ts';
import { wordClassAt } from './word-class.ts';

/** A word whose sound depends on its use, and how it sounds here. */
export interface Reading {
  start: number;
  end: number;
  phonemes: string;
}

type Dictionary = Map<string, Record<string, string>>;

/** Second meanings within one part of speech, which the dictionary lacks. Each is known by the words around it. */
const SENSES: { word: RegExp; near: RegExp; american: string; british?: string }[] = [
  {
    word: /^A$/,
    near: /\b(?:double|triple|series?|plan|vitamin|class|type|grade|group|hepatitis|influenza|exhibit|an)[ -]\*|\w \*(?:[,.;:!?]|$)/,
    american: 'ˈA',
  },
  {
    word: /^lead$/i,
    near: /\*[ -](?:pipe|piping|paint|poison|exposure|contaminat|levels?\b|service line|acid|based|free|dust|shot\b|bullet|ammunition|smelt|solder|ore\b|mine\b|in (?:\w+ ){0,2}(?:water|blood|soil|paint|food|petrol))|(?:(?:levels?|traces?|amounts?|made) of|expos\w+ to|(?:contaminated|tainted|laced) (?:with|by)|contain\w*|toxic|blood|test\w* for) \*|(?:arsenic|mercury|cadmium|copper|zinc)(?:,| and|, and| or) \*|\*(?:,| and| or) (?:arsenic|mercury|cadmium|copper|zinc)/,
    american: 'lˈɛd',
  },
  {
    word: /^rows?$/i,
    near: /(?<!death |front |back )\* (?:over|about|between|erupt|broke out|deepen|escalat|intensif)|(?<!in a |death |front |back )\* with|(?:political|diplomatic|bitter|furious|blazing|public|trade|pay|racism|growing|(?:spark|trigger|caus|provok)\w* an?|amid(?: an?)?) \*/,
    american: 'ɹˈW',
  },
  {
    word: /^bows?$/i,
    near: /(?:t(?:ake|akes|ook|aking) a|ship's|the port) \*|\* (?:out|to|down|of the)\b/,
    american: 'bˈW',
  },
  { word: /^bass$/i, near: /(?:sea|striped|largemouth|karen|mayor) \*|\* fish/, american: 'bˈæs', british: 'bˈas' },
];
const SENSE_REACH = 40;

const dictionaries = new Map<string, Dictionary>();

function dictionaryOf(accent: 'us' | 'gb'): Dictionary {
  let dictionary = dictionaries.get(accent);
  if (!dictionary) {
    const file = new URL(`../../../assets/kokoro/heteronyms-${accent}.txt`, import.meta.url);
    const rows = readFileSync(file, 'utf8')
      .trim()
      .split(/\r?\n/)
      .map((row) => row.split(' '));
    dictionary = new Map(
      rows.map(([word = '', ...said]) => [word, Object.fromEntries(said.map((one) => one.split('=')))]),
    );
    dictionaries.set(accent, dictionary);
  }
  return dictionary;
}

/** The heteronyms of a text, each as the dictionary that Kokoro learnt from has it for its part of speech. */
export function readingsIn(text: string, british: boolean): Reading[] {
  const dictionary = dictionaryOf(british ? 'gb' : 'us');
  const tokens = tokensOf(text);
  return tokens.flatMap(({ text: written, start, end }, index) => {
    const word = written.toLowerCase();
    // A possessive is left whole, and is a noun, which eSpeak assumes.
    if (text[end] === "'") return [];
    const around = `${text.slice(Math.max(0, start - SENSE_REACH), start)}*${text.slice(end, end + SENSE_REACH)}`;
    const sense = SENSES.find((known) => known.word.test(written) && known.near.test(around.toLowerCase()));
    if (sense) {
      const plural = word.endsWith('ws') ? 'z' : '';
      return { start, end, phonemes: ((british && sense.british) || sense.american) + plural };
    }
    const readings = dictionary.get(word);
    const phonemes = readings && (readings[wordClassAt(tokens, index)] ?? readings.DEFAULT);
    return phonemes ? { start, end, phonemes } : [];
  });
}
