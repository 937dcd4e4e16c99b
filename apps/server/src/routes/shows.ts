import { VOICE_IDS, VOICES } from '@daybrief/contract';
import type { FastifyInstance } from 'fastify';
import { saveShow } from '../changes/save-show.ts';
import type { Context } from '../context.ts';
import { addRoute } from '../http/route.ts';
import { showInForce } from '../lapsing/lapse.ts';
import { outlookFor } from '../scheduling/outlook.ts';
import { showOf } from '../shows/queries.ts';

const NO_SHOW = { days: [], deliveryTime: '00:00' };

export function showRoutes(app: FastifyInstance, context: Context): void {
  const { db, clock } = context;

  addRoute(app, 'listVoices', { perMinute: 120 }, async ({ origin }) =>
    VOICE_IDS.map((id) => ({ id, ...VOICES[id], sampleUrl: `${origin}/voices/${id}.mp3` })),
  );

  addRoute(app, 'listTimeZones', { perMinute: 120 }, async () => Intl.supportedValuesOf('timeZone'));

  addRoute(app, 'getShowSettings', { perMinute: 120 }, ({ userId }) => showInForce(db, userId, clock.now()));

  addRoute(app, 'saveShowSettings', { perMinute: 120 }, (call) => saveShow(context, call, call.body));

  addRoute(app, 'getOutlook', { perMinute: 300 }, async ({ userId }) =>
    outlookFor(context, userId, (await showOf(db, userId))?.show ?? NO_SHOW),
  );

  addRoute(app, 'previewOutlook', { perMinute: 300 }, ({ userId, body }) => outlookFor(context, userId, body));
}
