import type { SavedStory } from '@daybrief/contract';
import { and, desc, eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { changeListener } from '../changes/change-listener.ts';
import type { Context } from '../context.ts';
import { onlyRow } from '../database/rows.ts';
import { requireStory } from '../episodes/story.ts';
import { notFound, Refusal } from '../http/refusal.ts';
import { addRoute } from '../http/route.ts';
import { savedStories } from '../saved/tables.ts';

const MAX_SAVED = 1000;

const isSavedBy = (userId: string) => eq(savedStories.userId, userId);

export function savedStoryRoutes(app: FastifyInstance, context: Context): void {
  const { db, clock } = context;

  addRoute(app, 'listSavedStories', { perMinute: 300 }, async ({ userId }) => {
    const saved = await db.select().from(savedStories).where(isSavedBy(userId)).orderBy(desc(savedStories.savedAt));
    return saved.map(describe);
  });

  addRoute(app, 'saveStory', { perMinute: 120 }, ({ userId, body }) =>
    changeListener(context, userId, async (tx) => {
      const { title, url, sourceTitle } = await requireStory(tx, userId, body);
      const isTheStory = and(eq(savedStories.episodeId, body.episodeId), eq(savedStories.note, body.note));
      const [known] = await tx.select().from(savedStories).where(isTheStory);
      if (known) return describe(known);
      if ((await tx.$count(savedStories, isSavedBy(userId))) >= MAX_SAVED) {
        throw new Refusal(409, 'too_many_items', `You have ${MAX_SAVED} saved stories. Remove one first.`);
      }
      const story = { ...body, userId, title, url, sourceTitle, savedAt: clock.now() };
      return describe(onlyRow(await tx.insert(savedStories).values(story).returning()));
    }),
  );

  addRoute(app, 'deleteSavedStory', { perMinute: 120 }, async ({ userId, params }) => {
    const isTheStory = and(eq(savedStories.id, params.id), isSavedBy(userId));
    const deleted = await db.delete(savedStories).where(isTheStory).returning({ id: savedStories.id });
    if (deleted.length === 0) throw notFound('saved story');
  });
}

function describe(story: typeof savedStories.$inferSelect): SavedStory {
  return { ...story, savedAt: story.savedAt.toISOString() };
}
