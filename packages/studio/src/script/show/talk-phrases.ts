import type { Cue, Surprise, Theme } from '../types.ts';

export const QUESTIONS: Record<Cue, string[]> = {
  why: ['Why is that?', 'What’s the reason?', 'And why?', 'What’s behind it?'],
  next: ['So what happens next?', 'What comes next?', 'And what’s still to come?', 'Where does it go from here?'],
  money: ['How much money are we talking about?', 'What’s the sum involved?', 'What about the money?'],
  figures: ['What do the numbers say?', 'Are there any figures?', 'Can you put some numbers on that?'],
  response: ['Has there been any response?', 'What’s the response been?', 'Any reaction to that?'],
  background: [
    'What’s the background here?',
    'What came before this?',
    'Is there some history to this?',
    'Take us back a bit.',
  ],
  harm: ['Was anyone hurt?', 'Do we know if anyone was hurt?'],
  words: ['What did {speaker} say?', 'And what does {speaker} have to say?', 'Have we heard from {speaker}?'],
  quote: ['What’s being said about it?', 'Has anyone spoken about it?', 'Who have we heard from?'],
  voices: ['Who else has weighed in?', 'Has anyone else spoken about it?', 'And who else have we heard from?'],
  critics: ['Does everyone agree?', 'Any objections?', 'Is there another side to this?'],
  experts: ['What do the experts say?', 'And what do those who study this make of it?'],
};

/** A narrator can ask only these of themselves without sounding odd. */
export const SOLO_CUES: Cue[] = ['why', 'next'];

/** True of any further fact, for bringing a guest in. */
export const INVITATIONS = [
  '{name}, what more do we know?',
  'Tell us more, {name}.',
  '{name}, what else is in the story?',
  'What are the details, {name}?',
  '{name}, take us through it.',
  'What else should we know, {name}?',
  'Can you fill us in, {name}?',
  '{name}, pick it up from there.',
  'What can you add, {name}?',
];

/** Said while taking a story over. */
export const SURPRISES: Record<Surprise, string[]> = {
  wait: ['That’s a long time.', 'It’s been a while, then.'],
  sum: ['That’s not small change.', 'That’s a lot of zeros.'],
};

/** After a story that ends on the answer to one of these questions. */
export const REACTIONS: Partial<Record<Cue, string[]>> = {
  next: ['One to watch, then.', 'So there’s more to come.', 'We’ll see how that goes.'],
  figures: ['It helps to have the numbers.'],
};

/** A remark and its reply. They are about the presenters and never about the facts. */
export const BANTER: Record<Theme, [string, string][]> = {
  food: [
    ['Well, now I’m hungry.', 'Try to hold on until the end of the show.'],
    ['We should never do the food stories on an empty stomach.', 'You say that every time.'],
    ['I notice that nobody brought samples.', 'I’ll have a word with the producer.'],
  ],
  space: [
    ['That puts the to-do list in perspective.', 'It still has to get done, though.'],
    ['I could do space stories all day.', 'I know, but we have a show to finish.'],
  ],
  animals: [
    ['I’d be happy with an animal story in every show.', 'No argument from me.'],
    ['The animals always steal the show.', 'And they never even ask for a credit.'],
  ],
  sport: [
    ['I’m out of breath just hearing about it.', 'And you haven’t left your chair.'],
    ['Does reading the sports news count as exercise?', 'I’m afraid not.'],
  ],
  games: [
    ['There goes somebody’s weekend.', 'Only somebody’s?'],
    ['I suppose we can’t call playing games research.', 'Nice try.'],
  ],
  screen: [
    ['All that’s missing is the popcorn.', 'Not near the microphone, please.'],
    ['No spoilers, please.', 'My lips are sealed.'],
  ],
  music: [
    ['Don’t worry, I’m not going to sing.', 'We’re all grateful.'],
    ['Is this where we get a musical number?', 'Not on our budget.'],
  ],
  travel: [
    ['Could we do the show from there?', 'I’ll put in a request.'],
    ['And now I want to pack a bag.', 'Finish the show first.'],
  ],
  history: [
    ['Not exactly breaking news, in a way.', 'Some stories take their time.'],
    ['And I thought our deadlines were long.', 'They really aren’t.'],
  ],
};
