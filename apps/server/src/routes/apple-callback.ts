import formBody from '@fastify/formbody';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { AppleSignIn } from '../accounts/apple/admit.ts';
import { issueHandoverCode } from '../accounts/codes.ts';
import { APP_SIGN_IN, webSignIn } from '../accounts/owner-link.ts';
import { APPLE_CALLBACK_PATH } from '../config/apple.ts';
import type { Context } from '../context.ts';
import { Refusal } from '../http/refusal.ts';
import { limitedTo } from '../http/route.ts';

const formSchema = z.object({
  state: z.string().regex(/^(app|web)\.[\w.~-]{1,200}$/, 'Must start with "app." or "web."'),
  id_token: z.string().optional(),
  code: z.string().optional(),
  error: z.string().optional(),
});

/** Takes Apple's form post and sends the browser on to the app. The request never chooses the address. */
export async function appleCallbackRoute(app: FastifyInstance, { db, clock }: Context, apple: AppleSignIn) {
  async function outcomeOf(form: z.infer<typeof formSchema>, origin: string): Promise<Record<string, string>> {
    if (form.error === 'user_cancelled_authorize') return { error: 'cancelled' };
    try {
      const identity = await apple.verify(form.id_token ?? '');
      const authorization = form.code ? { code: form.code, redirectUri: origin + APPLE_CALLBACK_PATH } : undefined;
      const userId = await apple.admit(identity, authorization);
      return { code: await issueHandoverCode(db, userId, identity.nonce, clock.now()) };
    } catch (error) {
      if (error instanceof Refusal) return { error: 'failed' };
      throw error;
    }
  }

  await app.register(formBody);
  app
    .withTypeProvider<ZodTypeProvider>()
    .post(
      APPLE_CALLBACK_PATH,
      { ...limitedTo(120), schema: { body: formSchema, consumes: ['application/x-www-form-urlencoded'] } },
      async ({ body: form, origin }, reply) => {
        const destination = form.state.startsWith('app.') ? APP_SIGN_IN : webSignIn(origin);
        const query = new URLSearchParams({ ...(await outcomeOf(form, origin)), state: form.state });
        return reply.redirect(`${destination}?${query}`, 303);
      },
    );
}
