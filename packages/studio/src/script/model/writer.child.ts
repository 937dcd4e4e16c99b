import { getLlama, LlamaChatSession, LlamaLogLevel, resolveChatWrapper } from 'node-llama-cpp';
import { INSTRUCTIONS, promptFor, replySchema } from './prompt.ts';

const CONTEXT_TOKENS = 2048;
const TOKENS_A_LINE = 90;

// A plain exit would wait for the library's threads, which may be in the middle of a long step.
const die = () => process.kill(process.pid, 'SIGKILL');
process.on('disconnect', die);
if (!process.connected) die();

const [modelPath = '', threads] = process.argv.slice(2);
const llama = await getLlama({
  gpu: false,
  build: 'never',
  maxThreads: Number(threads),
  logLevel: LlamaLogLevel.disabled,
});
const model = await llama.loadModel({ modelPath });
const context = await model.createContext({ contextSize: CONTEXT_TOKENS, threads: Number(threads) });
const session = new LlamaChatSession({
  contextSequence: context.getSequence(),
  systemPrompt: INSTRUCTIONS,
  chatWrapper: resolveChatWrapper(model, { customWrapperSettings: { qwen: { thoughts: 'discourage' } } }),
});

process.on('message', async (lines: string[]) => {
  // The sequence keeps the tokens that the next prompt shares with this one: the instructions.
  session.resetChatHistory();
  const reply = await session.prompt(promptFor(lines), {
    grammar: await llama.createGrammarForJsonSchema(replySchema(lines.length)),
    maxTokens: TOKENS_A_LINE * lines.length,
    budgets: { thoughtTokens: 0 },
    // Rewording repeats the words that it was given.
    repeatPenalty: false,
  });
  process.send?.(reply);
});
process.send?.('ready');
