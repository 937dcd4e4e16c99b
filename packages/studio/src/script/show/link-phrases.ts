/** The words that lead into a story. Each must be true of any story that it is offered for. */
export const LINKS = {
  first: [
    'We begin with a story from {outlet}.',
    'Our first story comes from {outlet}.',
    'Let’s start with this, from {outlet}.',
  ],
  firstSubject: ['We begin with {subject}, and this from {outlet}.', 'First to {subject}, with a story from {outlet}.'],
  next: [
    'Next, from {outlet}.',
    'This next story is from {outlet}.',
    'Now to a story from {outlet}.',
    'Here’s one from {outlet}.',
    '{outlet} has our next story.',
    'Moving on, to a piece from {outlet}.',
    'Now this, from {outlet}.',
    'Let’s turn to a story from {outlet}.',
    'The next one comes from {outlet}.',
    'Over to {outlet} for this one.',
    'On to a different story, from {outlet}.',
    'Another story now, this time from {outlet}.',
    'Next up, a story from {outlet}.',
  ],
  sameOutlet: [
    'Also from {outlet}.',
    'Here’s another from {outlet}.',
    'Staying with {outlet}.',
    '{outlet} has this one too.',
    'Another story from {outlet} now.',
    'This is also from {outlet}.',
    'We stay with {outlet} for the next one.',
    'Again from {outlet}.',
    '{outlet} also has this.',
    'And there’s this, also from {outlet}.',
  ],
  feature: ['Now a feature from {outlet}.', 'Time for a feature, from {outlet}.', 'Next, a piece from {outlet}.'],
  subject: [
    'Now to {subject}, and a story from {outlet}.',
    'Turning to {subject}, this is from {outlet}.',
    'On to {subject}, with this from {outlet}.',
    '{subject} next, and this comes from {outlet}.',
  ],
  sameSubject: ['Staying with {subject}, this is from {outlet}.', 'More on {subject} now, from {outlet}.'],
  lighter: [
    'Something lighter now, from {outlet}.',
    'Now for a change of pace, from {outlet}.',
    'On a lighter note, here’s one from {outlet}.',
  ],
  graver: ['Now to a more serious story, from {outlet}.', 'A change of tone now, with this from {outlet}.'],
  personal: [
    'Now a personal view, from {outlet}.',
    'Here’s one writer’s take, from {outlet}.',
    'This is a personal piece, from {outlet}.',
    'From {outlet}, a writer’s own view.',
  ],
  firstPersonal: ['We begin with a personal piece, from {outlet}.', 'We start with one writer’s take, from {outlet}.'],
  last: ['And finally, from {outlet}.', 'One last story, from {outlet}.', 'We end with this, from {outlet}.'],
  shared: [
    'Now an article that you shared, from {outlet}.',
    'Here’s another that you shared, from {outlet}.',
    'You also sent us this one, from {outlet}.',
  ],
  firstShared: [
    'First, an article that you shared, from {outlet}.',
    'We begin with an article that you sent us, from {outlet}.',
  ],
  mail: [
    'From your newsletters, here’s {outlet}.',
    'A newsletter now: this is from {outlet}.',
    'From your inbox, the newsletter from {outlet}.',
  ],
  firstMail: [
    'We begin with one of your newsletters, from {outlet}.',
    'First, from your inbox, the newsletter from {outlet}.',
  ],
  recap: [
    'On {weekday}, {outlet} had this.',
    'This was {outlet}, on {weekday}.',
    'Looking back to {weekday}, this is from {outlet}.',
    'From {outlet}, on {weekday}.',
  ],
  undatedRecap: [
    'Here’s an earlier story from {outlet}.',
    'Looking back, {outlet} had this.',
    'An earlier one now, from {outlet}.',
  ],
};

export type Occasion = keyof typeof LINKS;

/** For a story whose first line names its outlet. */
export const BARE_LINKS: Partial<Record<Occasion, string[]>> = {
  first: ['Our top story.', 'We begin with our top story.', 'Let’s start with our top story.'],
  firstSubject: ['We begin with {subject}.', 'We start with {subject}.', 'First, to {subject}.'],
  subject: ['To {subject} now.', 'Next, to {subject}.', 'Let’s turn to {subject}.', 'Now to {subject}.'],
  sameSubject: ['Staying with {subject}.', 'More on {subject} now.'],
  lighter: ['Something lighter now.', 'Now for a change of pace.'],
  graver: ['Now to a more serious story.', 'A change of tone now.'],
  last: ['And finally.', 'One last story.'],
  recap: ['Looking back to {weekday}.', 'This is from {weekday}.', 'Here’s one from {weekday}.', 'Back to {weekday}.'],
  undatedRecap: ['Here’s an earlier story.', 'An earlier one now.'],
};

/** To the presenter who has the next story. They fit a grave one too. */
export const HANDOVERS = [
  '{name}, what’s next?',
  'What else is in the news, {name}?',
  '{name}, you have the next one.',
  'What’s our next story, {name}?',
  'Over to you, {name}.',
  'Where to next, {name}?',
];

export const OLDER = [
  'It was published a while ago, so its days aren’t this week’s.',
  'This is an older piece.',
  'Bear in mind that it isn’t new.',
];

export const TURNS = [
  'Next.',
  'Moving on.',
  'Another story.',
  'On we go.',
  'Now this.',
  'To the next story.',
  'A different story now.',
  'There’s more.',
];
const SOURCES = [
  'It’s from {outlet}.',
  'This is from {outlet}.',
  '{outlet} has it.',
  'It comes from {outlet}.',
  'The source is {outlet}.',
];

/** For a long show from few sources, once the better phrases are spent. */
export const SPARE_LINKS = SOURCES.flatMap((source) =>
  TURNS.map((turn) => `${turn} ${source.replace('{outlet} has', '{Outlet} has')}`),
);

/** Said just before a title or a newsletter's heading. */
export const ANNOUNCEMENTS = {
  title: [
    'It’s called:',
    'The piece is called:',
    'It’s headlined:',
    'This one is called:',
    'It’s titled:',
    'Its title is:',
  ],
  topic: [
    'Also in the newsletter:',
    'Next up:',
    'Then there’s this:',
    'Further down:',
    'On to its next topic:',
    'Another of its headings:',
    'After that:',
    'It moves on to this:',
    'A new topic now:',
    'And further on:',
    'The next section:',
    'Then comes this:',
  ],
};
