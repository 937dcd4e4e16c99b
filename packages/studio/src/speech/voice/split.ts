/** Kokoro stops silently at 510 symbols, and well before that it hurries and needs much memory. */
export const MAX_SYMBOLS = 260;

/** Where a speaker would breathe, best first: a sentence's end, a clause's end, before "and", "but" or "which", any word. */
const BREAKS = [/[.!?…] /g, /[,;:—] /g, / (?=(?:[æa]nd|bˌ?ʌt|wˌ?ɪʧ) )/g, / /g];

/** Cuts a long utterance into pieces that the model can say whole. */
export function splitPhonemes(phonemes: string): string[] {
  if (phonemes.length <= MAX_SYMBOLS) return phonemes ? [phonemes] : [];
  const cut = bestCut(phonemes);
  return [phonemes.slice(0, cut), phonemes.slice(cut)].flatMap((half) => splitPhonemes(half.trim()));
}

function bestCut(phonemes: string): number {
  const middle = Math.floor(phonemes.length / 2);
  const offCentre = (cut: number) => Math.abs(cut - middle);
  for (const pattern of BREAKS) {
    const [nearest] = [...phonemes.matchAll(pattern)]
      .map((match) => match.index + match[0].length)
      .sort((a, b) => offCentre(a) - offCentre(b));
    if (nearest !== undefined && offCentre(nearest) < middle * 0.7) return nearest;
  }
  return middle;
}
