import { DiskCache } from './cache/index.ts';
import { Embedder } from './embedder/index.ts';
import { Articles } from './episode/articles.ts';
import { Production } from './episode/produce.ts';
import { type RemakeRequest, remake } from './episode/remake.ts';
import { Scripts } from './episode/scripts.ts';
import type { Episode, EpisodeOptions, EpisodeRequest, Recording } from './episode/types.ts';
import { ModelWriter } from './episode/writer.ts';
import { type Reading, type ReadingRequest, recordReading } from './in-full/index.ts';
import { openModel } from './language-model/index.ts';
import { mixEpisode } from './mix/index.ts';
import { createFetcher } from './read/index.ts';
import { openSpeech } from './speech/index.ts';
import type { Scope } from './types.ts';

export interface StudioSettings {
  /** Articles, stories and clips. Processes that share it do each piece of work once. */
  cacheDir: string;
  modelsDir: string;
  /** Origins, hosts and address ranges that may be fetched although they are private. */
  fetchAllow: string[];
  /** Defaults to one a core, as far as memory allows. */
  speechProcesses?: number;
  /** A GGUF file, a hub model, or `none`. Defaults to the standard model. */
  writerModel?: string;
  /** Defaults to one a core. */
  writerThreads?: number;
  /** The operator's additions to the pronunciation list. */
  pronunciationsFile?: string;
  /** A fault that the show goes on without, such as a language model that does not load. */
  onWarning?: (message: string) => void;
  onDownload?: (download: { name: string; doneBytes: number; totalBytes: number }) => void;
}

export interface Studio {
  record(request: EpisodeRequest, options?: EpisodeOptions): Promise<Recording>;
  /** The episode without audio; its times are estimates. */
  script(request: EpisodeRequest, options?: EpisodeOptions): Promise<Episode>;
  /** Plans the show and queues its stories for the language model, without waiting for them to be written. */
  writeAhead(request: EpisodeRequest): Promise<void>;
  /** Writes and voices what `record` is likely to need, so that it later only has to assemble. */
  prepare(request: EpisodeRequest, options?: EpisodeOptions): Promise<void>;
  /** One article or newsletter, word for word. */
  read(request: ReadingRequest, options?: EpisodeOptions): Promise<Reading>;
  /** The MP3 of an episode that was made before, from its transcript. */
  remake(request: RemakeRequest, options?: EpisodeOptions): Promise<Uint8Array>;
  /** Fetches every model, the language model included. */
  downloadModels(): Promise<void>;
  forget(scope: Scope): Promise<void>;
  /** Deletes cached work that nobody has used since `cutoff`. */
  sweep(cutoff: Date): Promise<void>;
  close(): Promise<void>;
}

export function openStudio(settings: StudioSettings): Studio {
  const { onWarning } = settings;
  const cache = new DiskCache(settings.cacheDir);
  const embedder = new Embedder(cache, settings);
  const fetcher = createFetcher({ allow: settings.fetchAllow });
  const speech = openSpeech({ ...settings, cache, processes: settings.speechProcesses });
  const scripts = new Scripts(cache, embedder.embedOnce);
  const model = openModel(settings);
  const writer = model && new ModelWriter(model, scripts, onWarning);

  function produce(request: EpisodeRequest, options?: EpisodeOptions, onNewStory?: () => void) {
    const articles = new Articles(cache, fetcher);
    return new Production(
      request,
      { cache, embedder, speech, scripts, model, writer, articles, onWarning, onNewStory },
      options,
    );
  }

  return {
    async record(request, options) {
      // The voices load while the rest is written.
      const production = produce(request, options, speech.warmUp);
      const { draft, entries } = await production.writeAndVoice();
      const episode = draft.episode(entries);
      const date = new Intl.DateTimeFormat('en-CA', { timeZone: request.timeZone }).format(request.airsAt);
      const audio = await mixEpisode({
        ...draft.show(entries),
        date,
        clipOf: production.clips.clipOf,
        showNotes: episode.showNotes,
      });
      return { episode, audio };
    },
    async script(request, options) {
      const { draft, entries } = await produce(request, options).write();
      return draft.episode(entries);
    },
    writeAhead: (request) => produce(request).queueStories(),
    async prepare(request, options) {
      await produce(request, options, speech.warmUp).writeAndVoice();
    },
    read: (request, options) => recordReading(speech, request, options),
    remake: (request, options) => remake(speech, request, options),
    async downloadModels() {
      await embedder.load();
      await speech.download();
      await model?.download();
    },
    async forget(scope) {
      await writer?.forget(scope);
      await cache.forget(scope);
    },
    sweep: (cutoff) => cache.sweep(cutoff),
    async close() {
      await Promise.all([writer?.forget(), speech.close(), model?.close()]);
    },
  };
}
