import type { ModelHost } from '../language-model/index.ts';
import type { Speech } from '../speech/index.ts';
import type { Line, Segment } from '../types.ts';
import { EpisodeClips } from './clips.ts';
import { type Draft, draftEpisode, type Tools } from './draft.ts';
import type { Entry } from './supply.ts';
import type { EpisodeOptions, EpisodeRequest } from './types.ts';
import type { ModelWriter, WritingRequest } from './writer.ts';

/** A voiced show further than this from its length is fitted again, by its measured clips. */
const LENGTH_TOLERANCE = 0.025;
const MAX_REFITS = 4;
/** Time kept free for the voices, for each minute of the show, when the language model works. */
const VOICING_MS_A_MINUTE = 60_000;
/** A timer holds no more than about this. */
const LONGEST_WAIT_MS = 24 * 86_400_000;

export interface ProductionTools extends Omit<Tools, 'durationOf' | 'model'> {
  speech: Speech;
  model: ModelHost | null;
  writer: ModelWriter | null;
}

/** One episode on its way from a request to clips. */
export class Production {
  readonly clips: EpisodeClips;
  readonly #request: EpisodeRequest;
  readonly #tools: ProductionTools;
  readonly #options: EpisodeOptions;
  readonly #writing: WritingRequest;

  constructor(request: EpisodeRequest, tools: ProductionTools, options: EpisodeOptions = {}) {
    this.clips = new EpisodeClips(tools.speech);
    this.#request = request;
    this.#tools = tools;
    this.#options = options;
    const voicingStarts = this.#dueAt.getTime() - request.minutes * VOICING_MS_A_MINUTE;
    const until = new Date(Math.min(request.writeUntil?.getTime() ?? 0, voicingStarts));
    const timeLeft = Math.min(until.getTime() - Date.now(), LONGEST_WAIT_MS);
    const deadline = timeLeft > 0 ? AbortSignal.timeout(timeLeft) : AbortSignal.abort();
    const stop = options.signal ? AbortSignal.any([deadline, options.signal]) : deadline;
    this.#deadline = deadline;
    this.#writing = {
      listener: request.scope,
      hasBanter: request.cast.format === 'duo',
      until,
      stop,
      onProgress: options.onProgress,
    };
  }

  /** Held here, since a time-out that only `AbortSignal.any` refers to may be collected before it fires. */
  readonly #deadline: AbortSignal;

  get #dueAt(): Date {
    return this.#request.dueAt ?? this.#request.airsAt;
  }

  async queueStories(): Promise<void> {
    if (!this.#tools.writer || this.#deadline.aborted) return;
    await this.#tools.writer.order((await this.#draft()).entries, this.#writing);
  }

  async write(): Promise<{ draft: Draft; entries: Entry[] }> {
    const draft = await this.#draft();
    return { draft, entries: await this.#written(draft, draft.entries) };
  }

  async writeAndVoice(): Promise<{ draft: Draft; entries: Entry[] }> {
    let { draft, entries } = await this.write();
    for (let refits = 0; ; refits++) {
      const { segments } = draft.show(entries);
      const voicing = this.clips.voice(
        segments.flatMap(({ lines }) => lines),
        this.#dueAt,
        this.#options,
      );
      const unspeakable = await (this.#tools.model?.standAside(voicing) ?? voicing);
      if (unspeakable.length > 0)
        entries = draft.without(entries, itemsOf(unspeakable, segments), 'It cannot be spoken.');
      else if (refits >= MAX_REFITS || Math.abs(draft.miss(entries)) <= LENGTH_TOLERANCE) return { draft, entries };
      entries = await this.#written(draft, await draft.fit(entries));
    }
  }

  #draft(): Promise<Draft> {
    const model = this.#tools.model?.until(this.#writing.stop);
    return draftEpisode(this.#request, { ...this.#tools, model, durationOf: this.clips.durationOf }, this.#options);
  }

  /** The model's lines are not as long as the plain ones, so the show is fitted again, and what that adds is written too. */
  async #written(draft: Draft, entries: Entry[], rounds = MAX_REFITS): Promise<Entry[]> {
    const written = await this.#tools.writer?.write(entries, this.#writing);
    this.#options.signal?.throwIfAborted();
    if (!written) return entries;
    const refitted = rounds > 0 ? await draft.fit(written) : written;
    return refitted === written ? written : this.#written(draft, refitted, rounds - 1);
  }
}

/** The items whose stories hold these lines. */
function itemsOf(lines: Line[], segments: Segment[]): Set<string> {
  const holding = segments.filter((segment) => segment.lines.some((line) => lines.includes(line)));
  const itemIds = new Set(holding.flatMap((segment) => segment.lines.flatMap(({ source }) => source?.itemId ?? [])));
  if (itemIds.size === 0) throw new Error('The opening or the close of the show cannot be spoken.');
  return itemIds;
}
