import type { Cue, Mood, Surprise } from '../types.ts';

export const QUESTIONS: Record<Cue, string[]> = {
  why: ['Why?', 'Why is that?', 'And why is that?', 'Do we know why?'],
  how: ['How does it work?', 'And how does that work?'],
  who: ['What do we know about {speaker}?', 'Tell us about {speaker}.'],
  meaning: ['What does that mean?', 'So what does it mean in practice?'],
  findings: ['What did they find?', 'And what did they find?'],
  reaction: ['How have people reacted?', 'What’s the reaction been?'],
  next: ['So what happens now?', 'What happens next?', 'And what comes next?', 'And what’s still to come?'],
  spent: ['How much did it cost?', 'And what did it cost?'],
  cost: ['And the cost?', 'What about the cost?'],
  money: ['How much money are we talking about?', 'And how much money is involved?'],
  vote: ['How did the vote go?', 'What was the vote?'],
  figures: ['What do the numbers show?', 'Do we have any numbers?', 'Can you put a number on it?'],
  response: ['Has there been a response?', 'What’s the response been?'],
  cause: ['What led up to this?', 'How did we get here?'],
  background: ['What’s the background?', 'Is there some history here?', 'And what’s the background to this?'],
  harm: ['Was anyone hurt?', 'Do we know if anyone was hurt?'],
  words: ['What does {speaker} say?', 'And what does {speaker} say?', 'What is {speaker} saying?'],
  theirWords: ['What do {speaker} say?', 'And what do {speaker} say?', 'What are {speaker} saying?'],
  critics: ['Does everyone agree?', 'What do the critics say?', 'Is there another side to this?'],
};

/** A narrator can ask only these of themselves without sounding odd. */
export const SOLO_CUES: Cue[] = ['why', 'how', 'meaning', 'next'];

/** True of any second fact, for bringing a guest in. */
export const INVITATIONS = [
  '{name}, what more do we know?',
  'Tell us more, {name}.',
  'What are the details, {name}?',
  '{name}, take us through it.',
  'Can you fill us in, {name}?',
  '{name}, what’s the story here?',
  'What do we know, {name}?',
  'Talk us through this one.',
  'What should we know about this?',
  'Give us the details.',
];

/** True of any later fact, for keeping a guest going. */
export const FOLLOW_UPS = [
  'What else do we know?',
  'Is there more?',
  'Anything else we should know?',
  'And what else?',
  'Go on.',
  'What else stands out?',
  'What else can you tell us?',
  'Is there anything to add?',
  'What else has been reported?',
];

/** Said while taking a story over. */
export const SURPRISES: Record<Surprise, string[]> = {
  wait: ['That’s a long time.', 'It’s been a while, then.'],
  sum: ['That’s a lot of money.'],
};

/** After a story that ends on the answer to one of these questions. */
export const REACTIONS: Partial<Record<Cue, string[]>> = {
  next: ['One to watch, then.', 'So there’s more to come.', 'We’ll see how that goes.'],
};

/** Remarks and their replies. They are about the presenters, so they fit good news and bad on their theme. */
export const BANTER: Partial<Record<Mood, Record<string, string>>> = {
  food: { 'Well, now I’m hungry.': 'So am I.', 'I shouldn’t do these on an empty stomach.': 'Nearly there.' },
  space: { 'I always like a space story.': 'So do I.', 'That puts the day in perspective.': 'It does, a little.' },
  animals: {
    'I’m always glad of an animal story.': 'Me too.',
    'I do like it when we get to the animals.': 'Same here.',
  },
  history: { 'I do like a bit of history.': 'Me too.' },
  travel: { 'Now I want to pack a bag.': 'After the show.' },
};
