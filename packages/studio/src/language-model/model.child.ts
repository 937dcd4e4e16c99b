import type { CallOptions } from '../system/index.ts';
import { loadRuntime, type RuntimeSettings } from './runtime.ts';
import type { Continuation, Prompt } from './types.ts';

export default async function open(settings: RuntimeSettings) {
  const runtime = await loadRuntime(settings);
  return {
    choose: (asked: { prompt: Prompt; input: string; options: string[] }, _: CallOptions) =>
      runtime.choose(asked.prompt, asked.input, asked.options),
    finishLine: (asked: { prompt: Prompt; continuation: Continuation }, _: CallOptions) =>
      runtime.finishLine(asked.prompt, asked.continuation),
  };
}
