import { Articles } from './episode/articles.ts';
import { Production } from './episode/produce.ts';
import { Scripts } from './episode/scripts.ts';
import type { EpisodeOptions, EpisodeRequest, Studio, StudioSettings } from './episode/types.ts';
import { ModelWriter } from './episode/writer.ts';
import { recordReading } from './in-full/index.ts';
import { mixEpisode } from './mix/index.ts';
import { openModel } from './model/index.ts';
import { createFetcher } from './read/index.ts';
import { remake } from './remake.ts';
import { Embedder } from './rundown/index.ts';
import { Shelf } from './shelf.ts';
import { openSpeech } from './speech/index.ts';

export function openStudio(settings: StudioSettings): Studio {
  const { onWarning } = settings;
  const shelf = new Shelf(settings.cacheDir);
  const embedder = new Embedder(shelf, settings);
  const fetcher = createFetcher({ allow: settings.fetchAllow });
  const speech = openSpeech({ ...settings, shelf, processes: settings.speechProcesses });
  const scripts = new Scripts(shelf, embedder.embedOnce);
  const model = openModel(settings);
  const writer = model && new ModelWriter(model, scripts, onWarning);

  function produce(request: EpisodeRequest, options?: EpisodeOptions, onNewStory?: () => void) {
    const articles = new Articles(shelf, fetcher);
    return new Production(
      request,
      { shelf, embedder, speech, scripts, model, writer, articles, onWarning, onNewStory },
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
        clipOf: production.takes.clipOf,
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
      await shelf.forget(scope);
    },
    sweep: (cutoff) => shelf.sweep(cutoff),
    async close() {
      await Promise.all([writer?.forget(), speech.close(), model?.close()]);
    },
  };
}
