import type { Cast, Item, Scope, Segment } from '../types.ts';

/** `view`: an opinion, review or essay. `brief`: a teaser with no article behind it. */
export type Kind = 'report' | 'view' | 'factCheck' | 'brief';

/** `grave`: death or violence. `serious`: other harm or conflict. */
export type Mood = 'grave' | 'serious' | 'plain';

export interface Person {
  surname: string;
  /** With a title where the source gives one: "Mayor Ana Ruiz". */
  name: string;
  description?: string;
}

/** One sentence of the source that a story tells. */
export interface Point {
  /** Edited for the ear, with its speaker or frame first. People in it are yet to be introduced. */
  text: string;
  /** The source's sentence, word for word. */
  sentence: string;
  /** The same, with the sentences around it that name its speaker. */
  evidence: string;
  /** It leans on the point before it, so no question comes between them. */
  continues?: boolean;
  /** The story cannot end before it: a reply, a verdict, or the other half of its news. */
  isOwed?: boolean;
  /** It is a print headline, which is not yet speech. */
  isHeadline?: boolean;
}

/** What a story tells and in what order, for every listener, format, length and writer. Plain JSON. */
export interface Outline {
  title: string;
  kind: Kind;
  mood: Mood;
  points: Point[];
  people: Person[];
}

/** The language model's wording of one point, after checking. A null part was refused. */
export interface Turn {
  text: string | null;
  question: string | null;
}

/** A story as far as it is written. Points that have no turn are told plainly. */
export interface Script {
  outline: Outline;
  turns: Turn[];
  /** A light word to follow it. */
  remark?: string | null;
}

/** A point as it goes on air. */
export interface Fact {
  text: string;
  point: Point;
  /** What the other voice asks first. */
  question: string | null;
}

/** A story's place in one show. */
export interface Telling extends Script {
  /** The report that it is told from. A digest gives one telling for each of its topics. */
  item: Item;
  /** One for each of the outline's points. */
  facts: Fact[];
  /** How many of them are told. */
  depth: number;
  /** The listener has heard an earlier stage of it. */
  isUpdate: boolean;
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
