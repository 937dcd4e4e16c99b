import type { Episode, Item } from '@daybrief/studio';
import { outletName, ReadError } from '@daybrief/studio/read';
import { eq } from 'drizzle-orm';
import { listenerScope } from '../accounts/scopes.ts';
import { voicingMs } from '../capacity/pace.ts';
import type { Context } from '../context.ts';
import { audioFileOf, storeAudio } from '../episodes/audio-files.ts';
import type { Piece } from '../episodes/tables.ts';
import { inboundEmails } from '../mail/tables.ts';
import { onDemandDueAt } from '../scheduling/timetable.ts';
import type { Claim } from './claim.ts';
import { Fault } from './faults.ts';
import { publish } from './outcome.ts';
import { inStages } from './stages.ts';

const CHARACTERS_A_MINUTE = 900;

/** From one article or newsletter to a ready episode. It uses up that piece, and none of the feeds' news. */
export async function makeReading(context: Context, claim: Claim, piece: Piece, signal: AbortSignal): Promise<void> {
  const { config, db, clock, log, studio } = context;
  const { episode, settings } = claim;
  const { title, ...content } = await (piece.kind === 'mail' ? mailOf(context, piece.id) : pageAt(context, piece.url));
  const scope = listenerScope(episode.userId);
  const item: Item = { ...piece, ...content, title: title || episode.title, publishedAt: null, scope };

  const dueAt = onDemandDueAt(clock.now());
  const request = { item, voice: settings.cast.host, maxMinutes: settings.minutes, date: episode.localDate, dueAt };
  const minutes = Math.min(settings.minutes, item.text.length / CHARACTERS_A_MINUTE);
  const expected = { writingMs: 0, voicingMs: voicingMs(config, minutes) };
  const reading = await inStages(db, { episode, expected, signal }, (options) => studio.read(request, options));
  if ('refusal' in reading) throw new Fault(reading.refusal, { passing: false });

  const made: Episode = {
    ...reading.script,
    quietDay: false,
    writer: 'none',
    replacedLines: 0,
    told: [],
    toldItemIds: [item.id],
    unreadable: [],
  };
  await storeAudio(config, audioFileOf(episode), reading.audio);
  await publish(context, claim, { made, audioBytes: reading.audio.length, followed: [], offered: [item] });
  log.info({ episodeId: episode.id, attempt: episode.attempt }, 'reading ready');
}

async function mailOf({ db }: Context, id: string) {
  const [mail] = await db
    .select({ title: inboundEmails.subject, text: inboundEmails.bodyText, sourceTitle: inboundEmails.sender })
    .from(inboundEmails)
    .where(eq(inboundEmails.id, id));
  if (!mail) throw new Fault('The message has been deleted.', { passing: false });
  return { ...mail, url: null };
}

async function pageAt({ reader }: Context, url: string) {
  const { title, text, siteName } = await reader.fetchArticle(url).catch((error) => {
    throw error instanceof ReadError ? new Fault(error.message, error) : error;
  });
  return { title, text, url, sourceTitle: outletName(siteName ?? '', url) || new URL(url).hostname };
}
