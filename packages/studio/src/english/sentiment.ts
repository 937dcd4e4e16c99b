import model from 'wink-eng-lite-web-model';
import winkNLP from 'wink-nlp';
import type { Token } from './tokens.ts';

const nlp = winkNLP(model, ['sbd', 'negation', 'sentiment']);
/** The library scores a word from -1 to 1. */
const LOADED = 0.4;

/** Whether a word praises or blames, as "lovely" and "dubious" do. A noun such as "murder" only names a thing. */
export function isLoaded({ lemma, pos }: Token): boolean {
  return (pos === 'ADJ' || pos === 'ADV') && Math.abs(Number(nlp.readDoc(lemma).out(nlp.its.sentiment))) >= LOADED;
}
