const IRREGULAR_VERBS = `say said; tell told; write wrote written; buy bought; sell sold; rise rose risen; fall fell fallen
  grow grew grown; win won; lose lost; take took taken; give gave given; make made; find found; hold held; lead led
  leave left; meet met; pay paid; run ran; see saw seen; send sent; spend spent; steal stole stolen; strike struck
  think thought; begin began begun; break broke broken; bring brought; build built; catch caught; choose chose chosen
  come came; drive drove driven; fight fought; fly flew flown; get got gotten; go went gone goes; keep kept; know knew known
  shoot shot; sink sank sunk; speak spoke spoken; stand stood; teach taught; throw threw thrown; beat beaten; become became
  hide hid hidden; seek sought; sweep swept; flee fled; feel felt; hear heard; show shown; draw drew drawn; die dying
  withdraw withdrew withdrawn; freeze froze frozen; wear wore worn; eat ate eaten; sue sued suing; use used using`;

const BASES = new Map(
  IRREGULAR_VERBS.split(/[;\n]/).flatMap((row) => {
    const [base = '', ...forms] = row.trim().split(' ');
    return forms.map((form): [string, string] => [form, base]);
  }),
);
/** Cutting their endings would make them other words: "note" is not "not". */
const WHOLE =
  /^(?:news|united|unless|his|its|this|willing|evening|former|nothing|none|times|according|pending|provided)$/;

export const isPastForm = (word: string) =>
  /[^e]ed$|^(?:hit|hurt|cut|set|put|shut|born|beat|agreed|freed)$/.test(word) ||
  (BASES.has(word) && !/(?:ing|s)$/.test(word));

/** What the forms of a word share. It need not be a word itself. */
export function stem(word: string): string {
  const base = BASES.get(word) ?? word;
  if (WHOLE.test(base) || base.length < 4) return base;
  const root = base
    .replace(/(?<=..)ie[sd]$/, 'y')
    .replace(/(?<![su])s$/, '')
    .replace(/(?<=[aeiouy].*)(?<!e)ed$|(?<=[aeiouy].*)ing$|(?<=ee)d$/, (ending, at, whole) => {
      const isShort = /^[^aeiou]*[aeiou][^aeiouwxy]$/.test(whole.slice(0, at));
      return ending !== 'd' && isShort ? 'e' : '';
    })
    .replace(/iz(?=e?$|ation$)/, 'is')
    .replace(/(?<=..)our$/, 'or');
  // A final e tells "plane" from "plan", so it goes only from longer words.
  return /^[^aeiou]*[aeiou][^aeiouwxy]e$/.test(root)
    ? root
    : root.replace(/e$/, '').replace(/(?<=..)([^aeiou])\1$/, '$1');
}
