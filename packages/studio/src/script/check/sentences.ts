export { splitSentences } from '../../english/sentences.ts';
