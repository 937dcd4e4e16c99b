import { tokensOf, unquoted, WEEKDAYS } from '../../english/index.ts';

const RELATIVE_DAY =
  /(?<!USA )\b(?:(?:earlier|later) )?(?:(yesterday|today|tomorrow)(?: (?:morning|afternoon|evening|night))?|tonight|(last) night|this (?:morning|afternoon|evening))\b(?!['’]s)/gi;
/** An item does not give its writer's time zone. In these UTC hours, California and Sydney agree on the date. */
const SURE_HOURS = { from: 8, to: 13 };
const SHIFTS: Record<string, number> = { yesterday: 6, last: 6, tomorrow: 1 };

/** A line is heard on any day, so "yesterday" gets its name. Where that cannot be known, what happened is as true without it. */
export function withNamedDays(sentence: string, publishedAt: Date | null): string {
  if (sentence.search(RELATIVE_DAY) < 0) return sentence;
  const own = unquoted(tokensOf(sentence));
  const hour = publishedAt?.getUTCHours() ?? -1;
  const isSure = hour >= SURE_HOURS.from && hour < SURE_HOURS.to;
  const isPast = own.some(({ pos, text, lemma }) => pos === 'VERB' && text !== lemma && !/(s|ing)$/.test(text));

  const named = sentence.replace(RELATIVE_DAY, (phrase, day = '', last = '', at: number) => {
    const index = own.findIndex(({ start }) => start === at);
    // "Until today" and "cheaper than today" need their word, and a quotation is never changed.
    if (index < 0 || ['ADP', 'SCONJ'].includes(own[index - 1]?.pos ?? '')) return phrase;
    const shift = SHIFTS[(day || last).toLowerCase()];
    const mayMeanNowadays = shift === undefined && !isPast;
    if (!publishedAt || !isSure || mayMeanNowadays) return '';
    return `on ${WEEKDAYS[(publishedAt.getUTCDay() + (shift ?? 0)) % 7]}`;
  });
  return named.replace(/^[, ]+| (?=[ ,.])/g, '');
}
