import { phonemize } from 'phonemizer';
import { type Reading, readingsIn } from './heteronyms.ts';

type Respelling = [RegExp, string];

/** Marks that shape the tune of a sentence. eSpeak drops them, so it gets only the words between them. */
const PUNCTUATION = /([,;:.!?]+(?=\s|$)|[—…])/;

/** eSpeak writes IPA, and Kokoro learnt English in an alphabet with one symbol for each diphthong and affricate. */
const SHARED: Respelling[] = [
  [/ʔˌ?n\u0329/g, 'tᵊn'],
  [/(.)\u0329/g, 'ᵊ$1'],
  [/aɪ/g, 'I'],
  [/aʊ/g, 'W'],
  [/ɔɪ/g, 'Y'],
  [/eɪ/g, 'A'],
  [/dʒ/g, 'ʤ'],
  [/tʃ/g, 'ʧ'],
  [/ʲ(?=[oə])/g, 'j'],
  [/ɚɹ?/g, 'əɹ'],
  [/r/g, 'ɹ'],
  [/[xç]/g, 'k'],
  [/ɬ/g, 'l'],
  [/ɾ/g, 'T'],
  [/ʔ/g, 't'],
  [/\u0303/g, 'n'],
];
const AMERICAN: Respelling[] = [
  [/oʊ/g, 'O'],
  [/ɜːɹ?/g, 'ɜɹ'],
  [/ɪə/g, 'iə'],
  [/ː/g, ''],
];
const BRITISH: Respelling[] = [
  [/əʊ/g, 'Q'],
  [/eə/g, 'ɛː'],
  [/iə/g, 'ɪə'],
  [/æ/g, 'a'],
];
const LONE_VOWELS: Respelling[] = [
  [/e/g, 'A'],
  [/o/g, 'ɔ'],
];

/** eSpeak is given a made-up word in a heteronym's place, with or without a first consonant so that "the" fits it. */
const STAND_IN = { consonant: 'zoozook', vowel: 'oozook', said: /z?[ˈˌ]?uː?z[ˈˌ]?[uʊ]ː?k/g };

function withStandIns(text: string, readings: Reading[]): string {
  const pieces = readings.map(({ start, phonemes }, index) => {
    const standIn = /^[ˈˌAIOQWYaiuæɑɒɔəɛɜɪʊʌᵻ]/.test(phonemes) ? STAND_IN.vowel : STAND_IN.consonant;
    return text.slice(readings[index - 1]?.end, start) + standIn;
  });
  return pieces.join('') + text.slice(readings.at(-1)?.end);
}

/** Spoken words in Kokoro's phonemes, with their punctuation. */
export async function phonemesOf(spoken: string, british: boolean): Promise<string> {
  const plain = spoken
    .replace(/[‘’]/g, "'")
    .replace(/["“”]/g, '')
    .replace(/ ?\(| [-–](?= )/g, ', ')
    .replaceAll(')', ',');
  const readings = readingsIn(plain, british);
  const sounded = await soundOut(withStandIns(plain, readings), british);
  if ((sounded.match(STAND_IN.said)?.length ?? 0) !== readings.length) return soundOut(plain, british);
  return sounded.replace(STAND_IN.said, () => readings.shift()?.phonemes ?? '');
}

async function soundOut(plain: string, british: boolean): Promise<string> {
  const respellings = [...SHARED, ...(british ? BRITISH : AMERICAN), ...LONE_VOWELS];
  let phonemes = '';
  for (const [index, part] of plain.split(PUNCTUATION).entries()) {
    const isMark = index % 2 === 1;
    if (isMark) {
      phonemes += phonemes && part.at(-1);
    } else if (/[\p{L}\p{N}]/u.test(part)) {
      const ipa = (await phonemize(part, british ? 'en' : 'en-us')).join(' ');
      phonemes += ` ${respellings.reduce((text, [from, to]) => text.replace(from, to), ipa)}`;
    }
  }
  // A heading has no full stop, and without one the voice breaks off in mid-air.
  return phonemes.trim().replace(/([^.!?…,;:—])[,;:—]*$/, '$1.');
}
