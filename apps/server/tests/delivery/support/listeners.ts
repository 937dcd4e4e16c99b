import { randomUUID } from 'node:crypto';
import type { ShowSettings } from '@daybrief/contract';
import { eq } from 'drizzle-orm';
import { lockListener } from '../../../src/accounts/lock.ts';
import { users } from '../../../src/accounts/tables.ts';
import { entitlements } from '../../../src/billing/tables.ts';
import type { Context } from '../../../src/context.ts';
import { episodes, scripts } from '../../../src/episodes/tables.ts';
import { inboundEmails } from '../../../src/mail/tables.ts';
import { notices } from '../../../src/notices/tables.ts';
import { generateNow } from '../../../src/runs/on-demand.ts';
import { reschedule } from '../../../src/scheduling/scheduler.ts';
import { shows } from '../../../src/shows/tables.ts';
import { feeds, sharedItems, sources } from '../../../src/sources/tables.ts';
import { until } from '../../support/until.ts';
import type { Page, Story } from './site.ts';

export const SOLO_SHOW: ShowSettings = {
  format: 'solo',
  hostVoice: 'af_bella',
  cohostVoice: null,
  guestPool: [],
  lengthMin: 3,
  days: [1, 3, 5],
  deliveryTime: '07:00',
};

export interface Profile {
  show?: Partial<ShowSettings>;
  zone?: string;
  paid?: boolean;
  feeds?: Page[];
}

/** A listener written straight into the database, for tests of what happens behind the API. */
export class Listener {
  readonly id = randomUUID();
  readonly #context: Context;

  private constructor(context: Context) {
    this.#context = context;
  }

  static async add(context: Context, { show, zone = 'UTC', paid, feeds = [] }: Profile = {}): Promise<Listener> {
    const listener = new Listener(context);
    const { id } = listener;
    const { db, clock } = context;
    await db.insert(users).values({ id, timezone: zone, alias: id, feedToken: id, createdAt: clock.now() });
    await db.insert(shows).values({ userId: id, ...SOLO_SHOW, ...show });
    if (paid)
      await db.insert(entitlements).values({ userId: id, productId: 'daybrief.yearly', expiresAt: new Date('2100') });
    for (const page of feeds) await listener.follow(page);
    await listener.edit({}, zone);
    return listener;
  }

  edit(show: Partial<ShowSettings>, zone?: string): Promise<void> {
    return this.#context.db.transaction(async (tx) => {
      await lockListener(tx, this.id);
      await tx
        .update(shows)
        .set({ userId: this.id, ...show })
        .where(eq(shows.userId, this.id));
      if (zone) await tx.update(users).set({ timezone: zone }).where(eq(users.id, this.id));
      await reschedule(this.#context, tx, this.id);
    });
  }

  async follow({ url }: Page, catalogId: string | null = null): Promise<string> {
    const { db, clock } = this.#context;
    await db.insert(feeds).values({ url, isPrivate: !catalogId }).onConflictDoNothing();
    const [{ id: feedId } = { id: '' }] = await db.select().from(feeds).where(eq(feeds.url, url));
    await db
      .insert(sources)
      .values({ userId: this.id, feedId, catalogId, title: 'The Gazette', createdAt: clock.now() });
    return feedId;
  }

  async share({ url }: Page): Promise<void> {
    const { db, clock } = this.#context;
    await db.insert(sharedItems).values({ userId: this.id, url, title: 'A shared page', sharedAt: clock.now() });
  }

  async receive({ title, sentences }: Story, verification?: { expiresAt: Date }): Promise<void> {
    await this.#context.db.insert(inboundEmails).values({
      userId: this.id,
      sender: 'The Weekly Letter',
      subject: title,
      bodyText: sentences.join('\n\n'),
      receivedAt: this.#context.clock.now(),
      status: verification ? 'code' : 'waiting',
      statusAt: this.#context.clock.now(),
      ...verification,
    });
  }

  /** Oldest first. */
  async episodes() {
    const rows = await this.#context.db
      .select()
      .from(episodes)
      .leftJoin(scripts, eq(scripts.episodeId, episodes.id))
      .where(eq(episodes.userId, this.id))
      .orderBy(episodes.scheduledFor);
    return rows.map((row) => ({
      ...row.episodes,
      told: row.scripts?.showNotes.map((note) => note.title) ?? [],
      voices: [...new Set(row.scripts?.lines.map((line) => line.voice))],
    }));
  }

  /** The episode with that id, or else the latest, once none is being made. */
  finished(id?: string) {
    return until('the episodes to finish', async () => {
      const all = await this.episodes();
      const isDone = all.every(({ status }) => status === 'ready' || status === 'failed');
      return isDone && all.findLast((episode) => !id || episode.id === id);
    });
  }

  async generate() {
    return this.finished((await generateNow(this.#context, this.id)).id);
  }

  async notices(kind: string): Promise<string[]> {
    const all = await this.#context.db.select().from(notices).where(eq(notices.userId, this.id)).orderBy(notices.id);
    return all.filter((notice) => notice.kind === kind).map((notice) => notice.message);
  }

  sharedItems() {
    return this.#context.db.select().from(sharedItems).where(eq(sharedItems.userId, this.id));
  }
}
