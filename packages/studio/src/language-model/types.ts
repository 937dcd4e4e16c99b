export interface Exchange {
  input: string;
  reply: string;
}

/** Fixed words of our own. The model reads them once and keeps them, so they must never hold a source's text. */
export interface Prompt {
  instructions: string;
  examples: Exchange[];
}

export interface Continuation {
  /** The exchanges between the examples and this one. */
  history: Exchange[];
  input: string;
  /** The words that the reply begins with. */
  start: string;
  maxTokens: number;
}

/** The language model, for as long as there is time. Each call gives null when it is absent, has failed or is out of time. */
export interface LanguageModel {
  /** Part of the key of anything that is cached from it. */
  name: string;
  /** How likely the reply is to begin with each option; they add up to 1. The options must differ in their first token. */
  choose(prompt: Prompt, input: string, options: string[]): Promise<number[] | null>;
  /** The likeliest rest of the reply's line, with any space that joins it to `start`. Empty when it does not end within `maxTokens`. */
  finishLine(prompt: Prompt, continuation: Continuation): Promise<string | null>;
}
