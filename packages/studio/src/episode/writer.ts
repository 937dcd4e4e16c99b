import { once } from 'node:events';
import type { ModelHost } from '../language-model/index.ts';
import { factsOf, MOST_REMARKS, NoAnswerError } from '../script/index.ts';
import type { Scope } from '../types.ts';
import { isWritten, type Order, type Scripts } from './scripts.ts';
import type { Entry } from './supply.ts';
import type { EpisodeOptions } from './types.ts';
import { WritingQueue } from './writing-queue.ts';

export interface WritingRequest extends Pick<EpisodeOptions, 'onProgress'> {
  listener: Scope;
  hasBanter: boolean;
  until: Date;
  /** Ends the wait: at `until`, or when the show is called off. */
  stop: AbortSignal;
}

/** Gets a show's stories written by the language model, as far as time allows. */
export class ModelWriter {
  readonly #name: string;
  readonly #scripts: Scripts;
  readonly #queue: WritingQueue;

  constructor(model: ModelHost, scripts: Scripts, onWarning?: (message: string) => void) {
    this.#name = model.name;
    this.#scripts = scripts;
    this.#queue = new WritingQueue(async (order, stop) => {
      try {
        if (await model.load(stop)) await scripts.write(order, model.until(stop));
      } catch (error) {
        if (!(error instanceof NoAnswerError))
          onWarning?.(`A story is told plainly, since writing it failed: ${(error as Error).message}`);
      }
    });
  }

  /** Queues what is not yet written, top story first. Gives a promise for each. */
  async order(entries: Entry[], { listener, hasBanter, until, stop }: WritingRequest): Promise<Promise<void>[]> {
    if (stop.aborted) return [];
    const light = hasBanter
      ? entries.filter(({ outline }) => outline.mood === 'plain' && outline.kind === 'report')
      : [];
    const orders = entries.map((entry): Order => {
      const { item, part, depth } = entry;
      return { item, part, depth, wantsRemark: light.slice(0, MOST_REMARKS).includes(entry) };
    });
    const found = await Promise.all(orders.map((order) => this.#scripts.find(order, this.#name)));
    return orders.flatMap((order, rank) =>
      isWritten(order, found[rank]) ? [] : [this.#queue.add({ order, listener, rank, until })],
    );
  }

  /** The entries with all that the model has written of them when the wait ends. */
  async write(entries: Entry[], request: WritingRequest): Promise<Entry[]> {
    const { stop, onProgress } = request;
    const jobs = await this.order(entries, request);
    const over = new AbortController();
    const stopped = stop.aborted ? undefined : once(stop, 'abort', { signal: over.signal }).catch(() => {});
    let done = 0;
    const report = () =>
      !over.signal.aborted && jobs.length > 0 && onProgress?.({ stage: 'scripting', done, total: jobs.length });
    report();
    await Promise.race([stopped, Promise.all(jobs.map((job) => job.then(() => ++done).then(report)))]);
    over.abort();
    return Promise.all(entries.map((entry) => this.#asWritten(entry)));
  }

  forget(scope?: Scope): Promise<void> {
    return this.#queue.forget(scope);
  }

  async #asWritten(entry: Entry): Promise<Entry> {
    const script = await this.#scripts.find(entry, this.#name);
    if (!script || script.turns.length === 0) return entry;
    const { outline, turns } = script;
    const facts = factsOf(outline, turns, outline.points.length);
    return { ...entry, ...script, facts, writer: this.#name };
  }
}
