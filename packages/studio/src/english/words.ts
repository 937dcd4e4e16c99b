/** A set of the words in a list that is written with spaces. */
export const wordSet = (list: string): ReadonlySet<string> => new Set(list.trim().split(/\s+/));

export const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

/** Lemmas that say nothing of a text's subject. */
export const COMMON_WORDS = wordSet(`
  's a about actually after again against ago all already also amid an and another any as at be because before being between
  both but by can could do during each even for from get have he her here him his how however i if in into it its just like
  may me meanwhile more most my no not now of off on one only or other our out over really say she should since so some still
  such than that the their them then there these they this those though through to too under until up us very we well what when
  where which while who whose why will with would yes you your`);
