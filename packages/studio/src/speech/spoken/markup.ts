import { decodeHTMLStrict } from 'entities';

const EMOJI = /[\p{Extended_Pictographic}\p{Emoji_Modifier}\p{Regional_Indicator}]|\u20e3|\p{Variation_Selector}/gu;
const BLOCK_TAG = /<\/?(?:p|br|div|li|h[1-6]|tr|blockquote|break)\b[^<>]{0,500}>/gi;
const STRUCK = /<(s|strike|del)>[^<]{0,300}<\/\1>/gi;
const TAG = /<\/?[a-z][\w:-]{0,30}(?:\s[^<>]{0,500})?\/?>|<!--[^<>]{0,500}-->/gi;
const SPEAKER_LABEL = /^(?:(?:co-?)?host|guest|narrator|speaker|anchor)(?: ?[\dAB])?: /i;
const STAGE_DIRECTION =
  /[[(](?:laugh(?:s|ter)|chuckles|sighs|pause|applause|(?:intro |outro )?music|sic)[\])]|\[(?:\d{1,3}|…|\.{3})\]/gi;

function plainCharacters(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\u{1d400}-\u{1d7ff}\uff01-\uff5e\ufb00-\ufb06₀-₉℃℉]/gu, (styled) => styled.normalize('NFKC'))
    .replace(EMOJI, ' ')
    .replace(/\p{Cf}/gu, '')
    .replace(/(?<=\d)[\u00a0\u2009\u202f](?=\d{3}(?!\d))|(?<=\b\d{1,3}) (?=000\b)/g, ',')
    .replace(/[‘’ʼ]/g, "'")
    .replace(/[“”„«»]/g, '"')
    .replace(/[‐‑]/g, '-')
    .replace(/[\r\u2028\u2029]/g, '\n')
    .replace(/[^\S\n]+|(?!\n)\p{Cc}/gu, ' ');
}

function withoutMarkdown(line: string): string {
  return line
    .replace(/^(?:```\w*|(?:#{1,6}|[>•▪·*+-]) )+/, '')
    .replace(/^[-=_*|: ]{3,}$/, '')
    .replace(/!\[[^[\]]{0,300}\]\([^()]{0,2000}\)/g, '')
    .replace(/\[([^[\]]{0,300})\]\([^()]{0,2000}\)/g, '$1')
    .replace(/(?<=\d) ?\* ?(?=\d)/g, ' times ')
    .replace(/~~[^~]{1,300}~~|\*+|`+|~~/g, '')
    .replace(/(?<![\p{L}\d])_+|(?<!_)_+(?![\p{L}\d_])/gu, '')
    .replace(SPEAKER_LABEL, '')
    .replace(STAGE_DIRECTION, '')
    .trim();
}

/** A heading or list item gets a full stop, so that the voice pauses; a line that was merely wrapped runs on. */
function joinLines(lines: string[]): string {
  const ended = lines.map((line, index) => {
    const next = lines[index + 1];
    const runsOn = next === undefined || /^\p{Ll}+\b/u.test(next) || /[.!?…:;,]["')]*$/.test(line.slice(-4));
    return runsOn ? line : `${line}.`;
  });
  return ended.join(' ');
}

/** One line of plain text, without tags, Markdown, emoji or invisible characters. */
export function stripMarkup(text: string): string {
  const untagged = decodeHTMLStrict(text).replace(STRUCK, '').replace(BLOCK_TAG, '\n').replace(TAG, '');
  const lines = plainCharacters(untagged).split('\n');
  return joinLines(lines.map((line) => withoutMarkdown(line.trim())).filter(Boolean)).replace(/ {2,}/g, ' ');
}
