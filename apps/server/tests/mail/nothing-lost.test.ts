import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import * as fc from 'fast-check';
import { createTransport } from 'nodemailer';
import { DAY, MINUTE } from '../../src/clock.ts';
import { tidy } from '../../src/housekeeping/tidy.ts';
import { STORIES } from '../delivery/support/site.ts';
import { ApiError, ARTICLE, finishedEpisode, type Listener, signIn, startWorld, testClock } from '../support/index.ts';
import { runUnvoiced } from '../support/unvoiced.ts';

const clock = testClock();
const { apple, site, environment, close } = await startWorld({ clock });
const server = await runUnvoiced(environment, clock);
after(() => server.stop().finally(close));

const NEWS = Object.values(STORIES).map(({ title, sentences }) => ({ title, text: sentences.join(' ') }));
const LETTERS = [
  ...NEWS,
  { title: 'Security alert: hackers exploit a new flaw', text: ARTICLE.text },
  { title: 'Your receipt', text: 'You paid $8.' },
  { title: 'Hello', text: 'Your code is 482913, confirm' },
  { title: 'Nothing', text: '' },
  {
    title: 'Neues vom Hafen',
    text: 'Der Hafen wird im Frühjahr ausgebaggert, weil die Boote bei Ebbe nicht mehr auslaufen können.',
  },
];

/** One listener's week, and what they can fairly expect to find at any moment of it. */
class Week {
  readonly #listener: Listener;
  /** Each message by its sender's name, which no other has. */
  readonly #sent = new Set<string>();
  readonly #shared = new Set<string>();
  /** The senders and addresses that a show's notes have named. */
  readonly #heard = new Set<string | null>();
  #count = 0;

  constructor(listener: Listener) {
    this.#listener = listener;
  }

  async mail(choice: number) {
    const { title: subject, text } = pick(LETTERS, choice);
    const name = `Letter ${++this.#count}`;
    const from = { name, address: `desk@letter${choice % 3}.example` };
    const to = this.#listener.account.emailAlias;
    await createTransport({ host: '127.0.0.1', port: server.smtpPort }).sendMail({
      from,
      to,
      subject,
      html: `<p>${name}</p><p>${text}</p>`,
    });
    this.#sent.add(name);
  }

  /** The page is there when it is shared, and may be gone, down or a PDF when the show wants it. */
  async share(choice: number) {
    const path = `/${this.#listener.id}/${++this.#count}`;
    const page = site.servePage(path, { ...ARTICLE, title: `${ARTICLE.title}, part ${this.#count}` });
    const { url } = await this.#listener.api.shareItem({ body: { url: page } });
    this.#shared.add(url);
    const status = pick([0, 0, 404, 503, 200], choice);
    if (status)
      site.serve(path, (_request, response) =>
        response.writeHead(status, { 'content-type': 'application/pdf' }).end('%PDF-1.7'),
      );
  }

  async show() {
    clock.advance(DAY);
    await this.#listener.api.generateEpisode().catch(unlessRefused);
    await this.#listen();
  }

  async wait(choice: number) {
    clock.advance(pick([1, 3, 8, 30], choice) * DAY);
    await tidy(server.context);
  }

  async edit(choice: number) {
    const { api } = this.#listener;
    const messages = await api.listMessages();
    if (messages.length === 0) return;
    const params = pick(messages, choice >> 2);
    if (choice % 4 === 0) await api.blockSender({ params });
    else if (choice % 4 > 1)
      await api.updateMessage({ params, body: { inNextShow: params.status !== 'waiting' } }).catch(unlessRefused);
    else await api.deleteMessage({ params }).then(() => this.#sent.delete(params.sender));
  }

  /** Hears every show, also a scheduled one. */
  async #listen() {
    const { api } = this.#listener;
    for (const { id } of await api.listEpisodes()) {
      const { showNotes } = await finishedEpisode(api, id);
      for (const { url, sourceTitle } of showNotes) this.#heard.add(url).add(sourceTitle);
    }
  }

  /** Returns what became of each thing. */
  async check(): Promise<string[]> {
    const { api } = this.#listener;
    const [messages, shares] = [await api.listMessages(), await api.listSharedItems()];
    await this.#listen();
    assert.deepEqual(new Set(messages.map(({ sender }) => sender)), this.#sent);
    for (const { sender, status, reason } of messages) {
      if (status === 'told') assert.ok(this.#heard.has(sender), `${sender} is marked as told, but no show told it`);
      if (status === 'set_aside') assert.ok(reason, `${sender} is set aside for no reason`);
    }
    const fates = [...this.#shared].map((url) => {
      const listed = shares.find((share) => share.url === url);
      assert.ok(listed || this.#heard.has(url), `${url} has vanished`);
      return listed ? (listed.setAsideReason ? 'set_aside' : 'waiting') : 'told';
    });
    return [...messages.map(({ status }) => `mail ${status}`), ...fates.map((fate) => `share ${fate}`)];
  }
}

const pick = <Value>(values: Value[], choice: number) => values[choice % values.length] as Value;

function unlessRefused(error: unknown): void {
  if (!(error instanceof ApiError && error.status < 500)) throw error;
}

test('every message and share that was accepted is told, waits or is visibly set aside, and none waits for ever', async () => {
  const step = fc.tuple(
    fc.constantFrom('mail', 'mail', 'mail', 'share', 'share', 'show', 'show', 'wait', 'edit'),
    fc.nat(999),
  );
  const seen = new Set<string>();
  const property = fc.asyncProperty(fc.array(step, { minLength: 14, maxLength: 14 }), async (steps) => {
    const listener = await signIn(server.url, apple, { paid: true, show: { lengthMin: 3 } });
    await listener.api.addSource({ body: { kind: 'catalog', catalogId: 'harbor-courier' } });
    const week = new Week(listener);
    for (const [action, choice] of steps) {
      clock.advance(MINUTE);
      await week[action](choice);
      for (const fate of await week.check()) seen.add(fate);
    }
    await week.wait(2);
    assert.deepEqual(
      (await week.check()).filter((fate) => fate.endsWith('waiting')),
      [],
    );
    await listener.api.deleteAccount();
  });
  await fc.assert(property, {
    seed: 13,
    numRuns: Number(process.env.SEQUENCES ?? 8),
    endOnFailure: true,
  });

  const fates = ['told', 'waiting', 'set_aside'].flatMap((fate) => [`mail ${fate}`, `share ${fate}`]);
  assert.deepEqual(seen, new Set([...fates, 'mail code']));
});
