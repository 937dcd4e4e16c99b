export { phonemesOf } from './phonemes.ts';
