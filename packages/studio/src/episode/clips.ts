import { estimateSec, type Speech } from '../speech/index.ts';
import type { Clip, Line } from '../types.ts';
import type { EpisodeOptions } from './types.ts';

const keyOf = ({ voice, text }: Line) => `${voice} ${text}`;

/** One episode's clips so far. A line that has none yet is timed by estimate. */
export class EpisodeClips {
  readonly #speech: Speech;
  readonly #clips = new Map<string, Clip>();
  readonly #estimates = new Map<string, number>();

  constructor(speech: Speech) {
    this.#speech = speech;
  }

  readonly durationOf = (line: Line): number => {
    const key = keyOf(line);
    const seconds = this.#clips.get(key)?.durationSec ?? this.#estimates.get(key) ?? estimateSec(line.text);
    this.#estimates.set(key, seconds);
    return seconds;
  };

  readonly clipOf = (line: Line): Clip => {
    const clip = this.#clips.get(keyOf(line));
    if (!clip) throw new Error('A line of the show was never voiced');
    return clip;
  };

  /** Gives the lines that cannot be spoken. */
  async voice(lines: Line[], dueAt: Date, { onProgress, signal }: EpisodeOptions): Promise<Line[]> {
    const missing = lines.filter((line) => !this.#clips.has(keyOf(line)));
    const total = charactersIn(lines);
    let done = total - charactersIn(missing);
    const report = () => onProgress?.({ stage: 'rendering', done, total });
    report();
    const unspeakable = await Promise.all(
      missing.map(async (line) => {
        try {
          this.#clips.set(keyOf(line), await this.#speech.clip(line, { dueAt, signal }));
        } catch (error) {
          if ((error as Error).name === 'UnspeakableError') return [line];
          throw error;
        }
        done += line.text.length;
        report();
        return [];
      }),
    );
    return unspeakable.flat();
  }
}

const charactersIn = (lines: Line[]) => lines.reduce((sum, { text }) => sum + text.length, 0);
