import type { FastifyInstance } from 'fastify';
import type { Context } from '../context.ts';
import { addRoute } from '../http/route.ts';
import { searchEpisodes } from '../search/search.ts';

export function searchRoutes(app: FastifyInstance, { db }: Context): void {
  addRoute(app, 'searchEpisodes', { perMinute: 300 }, ({ userId, query }) =>
    searchEpisodes(db, userId, query.words, query.skip),
  );
}
