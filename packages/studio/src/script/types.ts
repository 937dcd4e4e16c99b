import type { Cast, Scope, Segment, Story } from '../types.ts';

/** Words that state something a source said. */
export interface Statement {
  text: string;
  /** Which of the story's items says so. */
  item: number;
  /** The passage of that item's text or title that it rests on, word for word. */
  evidence: string;
}

/** A question that a listener might have at some point in a story. */
export type Cue =
  | 'why'
  | 'how'
  | 'who'
  | 'meaning'
  | 'findings'
  | 'reaction'
  | 'next'
  | 'spent'
  | 'cost'
  | 'money'
  | 'vote'
  | 'figures'
  | 'response'
  | 'cause'
  | 'background'
  | 'harm'
  | 'words'
  | 'theirWords'
  | 'critics';

/** Something in a fact that a presenter might remark on: a long wait, or a large sum. */
export type Surprise = 'wait' | 'sum';

/** A title or heading, in the source's words. */
export interface Signpost extends Statement {
  /** How a presenter leads into it, when it cannot simply be said. */
  announcedAs?: 'title' | 'topic';
}

/** One piece of news, edited for the ear. */
export interface Fact extends Statement {
  /** A heading to say first, where a feature or a newsletter's topic begins. */
  signpost?: Signpost;
  /** The question that this fact answers, given the facts before it. */
  answers?: Cue;
  surprise?: Surprise;
  /** Whom it quotes or describes, as a question would name them: "Ruiz", "the mayor". */
  speaker?: string;
  /** It opens a story and credits the outlet, so the link need not. */
  namesOutlet?: boolean;
  /** It leans on the fact before it, so nothing should come between them. */
  continues?: boolean;
}

export type Theme = 'food' | 'space' | 'animals' | 'sport' | 'games' | 'screen' | 'music' | 'travel' | 'history';

/** `grave`: death or harm. `serious`: conflict, crime or loss. A theme: a light story on that subject. */
export type Mood = 'grave' | 'serious' | 'plain' | Theme;

/** A story's news, written once for every listener, format and length. Plain JSON. */
export interface StoryScript {
  title: string;
  /** A line for the top of the show that none of the facts repeats. */
  headline?: Statement;
  mood?: Mood;
  /** Its country or field, as it follows "Now to". Absent when the story does not make it plain. */
  subject?: string;
  /** It is one writer's view or experience rather than a report. */
  isPersonal?: boolean;
  /** It has no news to lead with: an essay, a profile or a guide. */
  isFeature?: boolean;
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
