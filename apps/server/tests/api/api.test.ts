import { after, beforeEach, describe } from 'node:test';
import { startServer, testClock } from '../support/index.ts';
import { appleSignIn } from './cases/apple-sign-in.ts';
import { appleWebFlow } from './cases/apple-web-flow.ts';
import { library } from './cases/library.ts';
import { media } from './cases/media.ts';
import { movingIn } from './cases/moving-in.ts';
import { notices } from './cases/notices.ts';
import { outlook } from './cases/outlook.ts';
import { plans } from './cases/plans.ts';
import { playback } from './cases/playback.ts';
import { privacy } from './cases/privacy.ts';
import { privateFeed } from './cases/private-feed.ts';
import { requests } from './cases/requests.ts';
import { sharedItems } from './cases/shared-items.ts';
import { sources } from './cases/sources.ts';

// A database takes seconds to start, so the subjects share one server. Each test has listeners of its own.
const clock = testClock();
const server = await startServer({ clock, env: { WEB_APP_DIR: '/no/such/folder' } });
after(() => server.stop());

const TUESDAY = '2027-03-02T08:00:00Z';
const SUBJECTS = {
  'Apple sign-in': appleSignIn,
  "Apple's web flow": appleWebFlow,
  'show settings and plans': plans,
  'coming deliveries and slow saves': outlook,
  sources,
  'moving in': movingIn,
  'shared items': sharedItems,
  'the library': library,
  'playback state': playback,
  'audio and artwork': media,
  'the private feed': privateFeed,
  notices,
  requests,
  privacy,
};

for (const [name, declareTests] of Object.entries(SUBJECTS)) {
  describe(name, () => {
    beforeEach(() => clock.set(TUESDAY));
    declareTests(server, clock);
  });
}
