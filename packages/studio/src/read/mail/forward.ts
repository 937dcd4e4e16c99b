import type { Block } from '../text/block.ts';
import { withoutGatewayTags } from './gateway.ts';

/** A message, or the one found inside a forward. */
export interface Message {
  sender: string;
  senderName: string;
  subject: string;
  blocks: Block[];
}

const FORWARD_PREFIX = /^(?:\[?(?:fwd?|wg|tr|rv|enc|i|vs|vb|doorst|pd|转发|転送) ?[:：] ?)+/i;
const MARKER =
  /forwarded message|original message|weitergeleitete|message transféré|mensaje reenviado|messaggio inoltrato/i;

const FROM = /^(?:from|von|de|da|van|från|fra|od|от|发件人|差出人)$/i;
const SUBJECT = /^(?:subject|betreff|objet|asunto|assunto|oggetto|onderwerp|ämne|emne|temat|тема|主题|件名)$/i;
const OTHER =
  /^(?:date|sent|to|b?cc|reply-to|importance|datum|gesendet|an|kopie|antwort an|envoyé|à|pour|répondre à|fecha|enviad[oa](?: el| em)?|para|responder a|data|inviato|a|verzonden|aan|skickat|till|sendt|til|dato|дата|кому|日期|发送时间|收件人|日付|送信日時|宛先)$/i;
const FIELD = /^([\p{L} -]{1,14}?) ?[:：] ?(.*)$/u;
const ATTRIBUTION = /^On .{5,60}\d(?: ?[AP]M)?(?: [A-Z]{3}\S*)?,? (.{1,80}<[^<>]+>) wrote:$/i;
const ADDRESS = /[\w.+'=-]{1,64}@[\w-]+(?:\.[\w-]+)+/;

/** The forwarder's own note and signature come first, and are short. */
const MAX_NOTE_BLOCKS = 30;
const MAX_FORWARDS = 5;

export function isForwardSubject(subject: string): boolean {
  return FORWARD_PREFIX.test(subject);
}

/** The innermost message of an inline forward, without the notes and headers that each forwarder added. */
export function unwrapForwards(outer: Message): Message {
  let message = outer;
  for (let count = 0; count < MAX_FORWARDS; count++) {
    const inner = findForwarded(message);
    if (!inner) break;
    message = inner;
  }
  return { ...message, subject: message.subject.replace(FORWARD_PREFIX, '') };
}

function findForwarded({ subject, blocks }: Message): Message | null {
  const isAnnounced = isForwardSubject(subject);
  for (const [index, { text }] of blocks.slice(0, MAX_NOTE_BLOCKS).entries()) {
    // A newsletter may quote a leaked e-mail, headers and all. That is no forward.
    if (!isAnnounced && index > 0 && !MARKER.test(blocks[index - 1]?.text ?? '')) continue;

    const { fields, end } = readHeader(blocks, index);
    const from = fields.find(({ name }) => FROM.test(name))?.value;
    if (from && fields.length > 1) {
      const innerSubject = fields.find(({ name }) => SUBJECT.test(name))?.value;
      return {
        ...readSender(from),
        subject: withoutGatewayTags(innerSubject ?? subject.replace(FORWARD_PREFIX, '')),
        blocks: blocks.slice(end),
      };
    }
    const author = isAnnounced ? ATTRIBUTION.exec(text)?.[1] : undefined;
    if (author)
      return { ...readSender(author), subject: subject.replace(FORWARD_PREFIX, ''), blocks: blocks.slice(index + 1) };
  }
  return null;
}

function readHeader(blocks: Block[], start: number) {
  const fields: { name: string; value: string }[] = [];
  const lines = blocks.slice(start, start + MAX_NOTE_BLOCKS);
  let length = 0;
  for (const { text, follows } of lines) {
    const field = readField(text);
    const last = fields.at(-1);
    // A value may stand in the table cell beside its name, or be wrapped on to the next line.
    const isWrapped =
      follows === 'line' && (readField(lines[length + 1]?.text ?? '') || /@\S+$/.test(text.slice(-100)));
    if (field) fields.push(field);
    else if (last && (last.value === '' || isWrapped)) last.value = `${last.value} ${text}`.trim();
    else break;
    length += 1;
  }
  return { fields, end: start + length };
}

function readField(text: string): { name: string; value: string } | null {
  const [, name = '', value = ''] = FIELD.exec(text) ?? [];
  return [FROM, SUBJECT, OTHER].some((known) => known.test(name)) ? { name, value } : null;
}

function readSender(written: string): Pick<Message, 'sender' | 'senderName'> {
  const from = written.slice(0, 300);
  const name = from
    .replace(/[<[(].*$| on behalf of .*/i, '')
    .replace(ADDRESS, '')
    .replaceAll('"', '')
    .trim();
  return { sender: ADDRESS.exec(from)?.[0] ?? name, senderName: name };
}
