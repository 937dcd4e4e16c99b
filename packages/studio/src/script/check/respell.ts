import { MONTHS } from './lexicon.ts';

const RESPELLINGS: [RegExp, string][] = [
  // Text that has been through a tokenizer has "56, 000" and "7. 8". "May 5, 200 people" is two numbers.
  [new RegExp(String.raw`(?<=(?<!\d|(?:${[...MONTHS].join('|')}) )\d{1,3})(,(?= \d{3}\b)|\.(?= \d)) `, 'gi'), '$1'],
  // "The index added 20 points" reports nobody's words.
  [/\badded(?= [\d.,]+ ?(?:%|per ?cent|points|jobs))/g, 'gained'],
  // A wire service's code for a share or index, as in "the Nasdaq .IXIC".
  [/ \.[A-Z][A-Z\d]+\b/g, ''],
  // "Closed due to snow", but not "is due to close".
  [/(?<!\b(?:is|are|was|were|been|now|not|also) )\bdue to\b(?! be\b)/gi, 'because of'],
  [/\b[Ii]n the (?:view|opinion|words) of\b/g, 'according to'],
  [/\baround(?= the (?:world|globe|country)\b)/g, 'across'],
  // "Had the dam burst, …" is a condition.
  [/^(?:Had|Should|Were) (?=[^?]*$)/, 'If '],
];

/** A sentence with the forms that would mislead the parser put plainly. */
export const respell = (sentence: string) =>
  RESPELLINGS.reduce((text, [written, plain]) => text.replace(written, plain), sentence);

/** Text that has been through a tokenizer is in lower case, with "line - up" for a hyphen and "- -" for a dash. */
export const isTokenized = (text: string) => !/\p{L}-\p{L}|\p{Ll} \p{Lu}/u.test(text);

const SPACED_HYPHEN =
  /(?<=[\p{L}\d]) - (?!(?:and|but|or|who|which|with|an?|the|including|is|was|has) (?!- ))(?=[\p{L}\d])/gu;

export const withHyphens = (sentence: string) => sentence.replaceAll(' - - ', ' — ').replace(SPACED_HYPHEN, '-');
