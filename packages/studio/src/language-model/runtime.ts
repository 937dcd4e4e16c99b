import { createHash, randomUUID } from 'node:crypto';
import { mkdir, rename, rm, utimes } from 'node:fs/promises';
import { join } from 'node:path';
import {
  type ChatHistoryItem,
  ChatMLChatWrapper,
  getLlama,
  type LlamaContextSequence,
  LlamaLogLevel,
  LlamaText,
  resolveChatWrapper,
  type Token,
} from 'node-llama-cpp';
import type { Continuation, Exchange, Prompt } from './types.ts';

export interface RuntimeSettings {
  modelPath: string;
  threads: number;
  /** Where the model's reading of each prompt is kept between runs. */
  promptsDir: string;
}

/** Room after a prompt's examples, for one story and its lines. */
const ROOM_TOKENS = 1792;

/** The model in this process. One call may be under way at a time. */
export async function loadRuntime({ modelPath, threads, promptsDir }: RuntimeSettings) {
  const llama = await getLlama({ gpu: 'auto', build: 'never', maxThreads: threads, logLevel: LlamaLogLevel.disabled });
  // The processor gets the weights rearranged, and a mapped file would stay in memory beside them.
  const model = await llama.loadModel({ modelPath, useMmap: llama.gpu !== false });
  // A model's own template may add the date, and so change the prompt every day.
  const isChatMl = model.fileInfo.metadata.tokenizer.chat_template?.includes('<|im_start|>');
  const wrapper = isChatMl ? new ChatMLChatWrapper() : resolveChatWrapper(model);
  const sequences = new Map<string, LlamaContextSequence>();

  /** Text is tokenised as text, so a source cannot end a turn or begin another. */
  function tokensOf({ instructions, examples }: Prompt, exchanges: Exchange[]): Token[] {
    const chatHistory: ChatHistoryItem[] = [
      { type: 'system', text: LlamaText(instructions).toJSON() },
      ...[...examples, ...exchanges].flatMap(({ input, reply }): ChatHistoryItem[] => [
        { type: 'user', text: input },
        { type: 'model', response: [reply] },
      ]),
    ];
    return wrapper.generateContextState({ chatHistory }).contextText.tokenize(model.tokenizer);
  }

  /** Each prompt has a sequence of its own, so that going from one to another reads neither again. */
  async function sequenceFor(prompt: Prompt): Promise<LlamaContextSequence> {
    const key = JSON.stringify(prompt);
    const known = sequences.get(key);
    if (known) return known;
    const prefix = tokensOf(prompt, []);
    const context = await model.createContext({ contextSize: prefix.length + ROOM_TOKENS, batchSize: 256, threads });
    const sequence = context.getSequence();
    const name = createHash('sha256').update(JSON.stringify([modelPath, model.size, prefix]));
    await readPrefix(sequence, prefix, join(promptsDir, name.digest('hex').slice(0, 32)));
    sequences.set(key, sequence);
    return sequence;
  }

  async function readPrefix(sequence: LlamaContextSequence, prefix: Token[], file: string): Promise<void> {
    try {
      await sequence.loadStateFromFile(file, { acceptRisk: true });
      await utimes(file, new Date(), new Date());
    } catch {
      await sequence.clearHistory();
      await sequence.evaluateWithoutGeneratingNewTokens(prefix);
      const draft = `${file}.${randomUUID()}.part`;
      // A full disk costs only the time to read the prompt again.
      await mkdir(promptsDir, { recursive: true })
        .then(() => sequence.saveStateToFile(draft))
        .then(() => rename(draft, file))
        .catch(() => rm(draft, { force: true }));
    }
  }

  /** Erases all that the last call does not share with this one, and gives what is left to read. Null when it would not fit. */
  async function rewind(prompt: Prompt, exchanges: Exchange[], replyTokens: number) {
    const sequence = await sequenceFor(prompt);
    const tokens = tokensOf(prompt, exchanges);
    if (tokens.length + replyTokens >= sequence.contextSize) return null;
    await sequence.adaptStateToTokens(tokens.slice(0, -1), false);
    return { sequence, unread: tokens.slice(sequence.nextTokenIndex) };
  }

  return {
    async choose(prompt: Prompt, input: string, options: string[]): Promise<number[] | null> {
      const ready = await rewind(prompt, [{ input, reply: '' }], 1);
      if (!ready) return null;
      const generateNext = { probabilities: true, options: { temperature: 1, topK: 200, topP: 1 } };
      const last = ready.unread.at(-1) as Token;
      const results = await ready.sequence.controlledEvaluate([...ready.unread.slice(0, -1), [last, { generateNext }]]);
      const next = results.at(-1)?.next.probabilities;
      const weights = options.map((option) => (next?.get(model.tokenize(option)[0] as Token) ?? 0) + Number.EPSILON);
      const total = weights.reduce((sum, weight) => sum + weight);
      return weights.map((weight) => weight / total);
    },

    async finishLine(prompt: Prompt, { history, input, start, maxTokens }: Continuation) {
      const ready = await rewind(prompt, [...history, { input, reply: start }], maxTokens);
      if (!ready) return '';
      const written: Token[] = [];
      for await (const token of ready.sequence.evaluate(ready.unread)) {
        written.push(token);
        if (model.detokenize([token]).includes('\n')) break;
        if (written.length === maxTokens) return '';
      }
      return model.detokenize(written, false, ready.unread).trimEnd();
    },
  };
}
