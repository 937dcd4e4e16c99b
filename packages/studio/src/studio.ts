import { Articles } from './episode/articles.ts';
import { draftEpisode } from './episode/draft.ts';
import { reword } from './episode/reword.ts';
import { Takes } from './episode/takes.ts';
import type { EpisodeOptions, EpisodeRequest, Studio, StudioSettings } from './episode/types.ts';
import { recordReading } from './in-full/index.ts';
import { mixEpisode } from './mix/index.ts';
import { createFetcher } from './read/index.ts';
import { remake } from './remake.ts';
import { Embedder } from './rundown/embedder.ts';
import { openRewriter } from './script/model/index.ts';
import { Shelf } from './shelf.ts';
import { openSpeech } from './speech/index.ts';

/** A voiced show further than this from its length is fitted again, by its measured clips. */
const LENGTH_TOLERANCE = 0.025;
const MAX_REFITS = 4;
/** Time kept free for the voices, for each minute of the show, when the language model works. */
const VOICING_MS_A_MINUTE = 60_000;

export function openStudio(settings: StudioSettings): Studio {
  const shelf = new Shelf(settings.cacheDir);
  const embedder = new Embedder(shelf, settings);
  const fetcher = createFetcher({ allow: settings.fetchAllow });
  const speech = openSpeech({ ...settings, shelf, processes: settings.speechProcesses });
  const rewriter = openRewriter(settings);

  async function write(request: EpisodeRequest, options: EpisodeOptions, onNewStory?: () => void) {
    const takes = new Takes(speech);
    const articles = new Articles(shelf, fetcher);
    const draft = await draftEpisode(request, { shelf, articles, embedder, onNewStory }, takes.durationOf, options);
    const voicingStarts = (request.dueAt ?? request.airsAt).getTime() - request.minutes * VOICING_MS_A_MINUTE;
    const deadline = new Date(Math.min(request.writeUntil?.getTime() ?? 0, voicingStarts));
    await reword(draft.entries, { rewriter, shelf, deadline }, options);
    await draft.fit();
    return { draft, takes };
  }

  async function writeAndVoice(request: EpisodeRequest, options: EpisodeOptions) {
    // The voices load while the rest is written.
    const { draft, takes } = await write(request, options, speech.warmUp);
    for (let refits = 0; ; refits++) {
      const show = draft.show();
      await takes.voice(
        show.segments.flatMap((segment) => segment.lines),
        request.dueAt ?? request.airsAt,
        options,
      );
      const episode = draft.episode();
      if (refits === MAX_REFITS || Math.abs(draft.miss()) <= LENGTH_TOLERANCE) return { show, episode, takes };
      await draft.fit();
    }
  }

  return {
    async record(request, options = {}) {
      const { show, episode, takes } = await writeAndVoice(request, options);
      const date = new Intl.DateTimeFormat('en-CA', { timeZone: request.timeZone }).format(request.airsAt);
      const audio = await mixEpisode({ ...show, date, clipOf: takes.clipOf, showNotes: episode.showNotes });
      return { episode, audio };
    },
    async script(request, options = {}) {
      return (await write(request, options)).draft.episode();
    },
    async writeAhead(request) {
      write(request, {}).catch((error) => settings.onWarning?.(`Stories could not be written ahead: ${error.message}`));
    },
    async prepare(request, options = {}) {
      await writeAndVoice(request, options);
    },
    read: (request, options) => recordReading(speech, request, options),
    remake: (request, options) => remake(speech, request, options),
    async downloadModels() {
      await embedder.load();
      await speech.download();
      await rewriter.download();
    },
    forget: (scope) => shelf.forget(scope),
    sweep: (cutoff) => shelf.sweep(cutoff),
    async close() {
      await Promise.all([speech.close(), rewriter.close()]);
    },
  };
}
