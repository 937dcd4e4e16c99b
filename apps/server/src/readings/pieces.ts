import type { NoteItem, PieceAddress } from '@daybrief/contract';
import { and, eq } from 'drizzle-orm';
import type { Database } from '../database/database.ts';
import { episodes, type Piece } from '../episodes/tables.ts';
import { notFound, Refusal } from '../http/refusal.ts';
import { inboundEmails } from '../mail/tables.ts';
import { sharedItems } from '../sources/tables.ts';

/** The listener's own article or newsletter, with the title that its episode starts with. */
export async function requirePiece(
  db: Database,
  userId: string,
  { kind, id }: PieceAddress,
): Promise<{ piece: Piece; title: string }> {
  if (kind === 'shared') {
    const isTheItem = and(eq(sharedItems.id, id), eq(sharedItems.userId, userId));
    const [item] = await db.select().from(sharedItems).where(isTheItem);
    if (!item) throw notFound('shared item');
    return { piece: { kind, id, url: item.url }, title: item.title };
  }
  const [mail] = await db
    .select({ subject: inboundEmails.subject, text: inboundEmails.bodyText, status: inboundEmails.status })
    .from(inboundEmails)
    .where(and(eq(inboundEmails.id, id), eq(inboundEmails.userId, userId)));
  if (!mail) throw notFound('message');
  if (mail.status === 'code' || !mail.text.trim()) {
    throw new Refusal(422, 'nothing_to_read', 'This message has nothing to read aloud.');
  }
  return { piece: { kind, id }, title: mail.subject };
}

/** The shared article or newsletter that a show told a story from, while it is still kept. */
export async function pieceBehind(db: Database, episodeId: string, story: NoteItem): Promise<PieceAddress | null> {
  const [episode] = await db.select({ piece: episodes.piece }).from(episodes).where(eq(episodes.id, episodeId));
  if (episode?.piece) return null;
  const [shared] = await db
    .select({ id: sharedItems.id })
    .from(sharedItems)
    .where(and(eq(sharedItems.consumedByEpisodeId, episodeId), eq(sharedItems.url, story.url ?? '')));
  if (shared) return { kind: 'shared', id: shared.id };
  const [mail] = await db
    .select({ id: inboundEmails.id })
    .from(inboundEmails)
    .where(and(eq(inboundEmails.consumedByEpisodeId, episodeId), eq(inboundEmails.subject, story.title)));
  return mail ? { kind: 'mail', id: mail.id } : null;
}
