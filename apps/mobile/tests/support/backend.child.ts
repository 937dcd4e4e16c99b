// The real server for the route tests, in a process of its own since Jest cannot load it.
// A second port lets a test do what only Apple or the operator can.
import { json } from 'node:stream/consumers';
import { eq } from 'drizzle-orm';
import { listen } from '../../../../packages/studio/tests/support/site.ts';
import { ownerLinks } from '../../../server/src/accounts/owner-link.ts';
import { users } from '../../../server/src/accounts/tables.ts';
import { type SignInOptions, seedEpisode, startServer } from '../../../server/tests/support/index.ts';

const server = await startServer();

const actions = {
  async signIn({ hasListened, ...choices }: SignInOptions & { hasListened?: boolean }) {
    const { id, token, api } = await server.signIn(choices);
    if (hasListened) await server.context.db.update(users).set({ firstEpisodeAt: new Date() }).where(eq(users.id, id));
    return { token, account: await api.getAccount() };
  },
  seedEpisode: ({ userId, title }: { userId: string; title: string }) => seedEpisode(server.context, userId, { title }),
  appleCredentials: ({ nonce }: { nonce: string }) => server.apple.credentials(undefined, { nonce }),
  appleForm: ({ url }: { url: string }) => server.apple.callbackForm(new URL(url).searchParams),
  ownerCode: async () => new URL((await ownerLinks(server.context, server.url)).phone).searchParams.get('code'),
  articleUrl: async () => server.site.articleUrl,
};
export type Actions = typeof actions;

const stagehand = await listen(async (request, response) => {
  const action = actions[request.url?.slice(1) as keyof Actions];
  response.end(JSON.stringify(await action((await json(request)) as never)));
});

process.send?.({ TEST_SERVER_URL: server.url, TEST_STAGEHAND_URL: stagehand.url });
process.once('disconnect', () => server.stop().finally(() => process.exit()));
