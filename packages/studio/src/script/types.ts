import type { Cast, Scope, Segment, Story } from '../types.ts';

/** One piece of news, edited for the ear. */
export interface Fact {
  text: string;
  /** Which of the story's items says so. */
  item: number;
  /** The passage of that item's text or title that it rests on, word for word. */
  evidence: string;
}

/** A story's news, written once for every listener, format and length. Plain JSON. */
export interface StoryScript {
  title: string;
  /** In telling order. The first few, however many, make a whole story. Empty when nothing can be told. */
  facts: Fact[];
  /** `rules`, or the name of the language model that reworded it. */
  writer: string;
  /** Lines that the checker refused and replaced with safer ones. */
  replacedLines: number;
}

/** A story's place in one show. */
export interface Telling {
  story: Story;
  script: StoryScript;
  /** How many of the script's facts are told. */
  depth: number;
  scope: Scope;
}

export interface ShowPlan {
  tellings: Telling[];
  /** `short`: there was too little news for the length asked. `quiet`: none, so this recaps the week. */
  kind: 'full' | 'short' | 'quiet';
  cast: Cast;
  airsAt: Date;
  timeZone: string;
  /** For a line that draws on stories of several private scopes. */
  scope: Scope;
}

export interface Show {
  title: string;
  segments: Segment[];
}
