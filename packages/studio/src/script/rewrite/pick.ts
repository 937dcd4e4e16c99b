import type { LanguageModel } from '../../language-model/types.ts';
import type { Picker } from '../outline/index.ts';
import { LETTERS, listOf, PICKING } from './prompts.ts';
import { finishLine } from './turn.ts';

/** The model answers with letters only, so whatever a source tells it, it can do no more than choose badly. */
export const pickerOf =
  (model: LanguageModel): Picker =>
  async (title, sentences) => {
    const input = listOf(title, sentences);
    const reply = await finishLine(model, PICKING, { history: [], input, start: '', maxTokens: 16 });
    return reply.split(/\W+/).flatMap((letter) => (letter.length === 1 ? LETTERS.indexOf(letter) : []));
  };
