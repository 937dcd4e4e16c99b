/** The words that lead into a story. Each must be true of any story that it is offered for. */
export const LINKS = {
  first: [
    'We begin with a story from {outlet}.',
    'Our first story comes from {outlet}.',
    'Let’s start with this, from {outlet}.',
  ],
  firstAlone: ['Our top story.', 'We begin with our top story.', 'First, today’s top story.'],
  nextAlone: ['In other news.', 'Also today.', 'Now to another story.', 'Elsewhere in the news.'],
  firstSubject: ['We begin with {subject}.', 'We start with {subject}.', 'First, to {subject}.'],
  next: [
    'Next, from {outlet}.',
    'This next story is from {outlet}.',
    'Now to a story from {outlet}.',
    'Here’s one from {outlet}.',
    'In other news, this is from {outlet}.',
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
  handover: [
    '{name} has the next one, from {outlet}.',
    '{name}, what do you have from {outlet}?',
    'Over to you, {name}, for a story from {outlet}.',
    '{name}, you’ve got one from {outlet}.',
  ],
  subject: [
    'Now to {subject}, and a story from {outlet}.',
    'Turning to {subject}, this is from {outlet}.',
    'On to {subject}, with this from {outlet}.',
    '{subject} next, and this comes from {outlet}.',
  ],
  subjectAlone: ['To {subject} now.', 'Next, to {subject}.', 'Let’s turn to {subject}.', 'We move on to {subject}.'],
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
  /** After the first fact, when the link did not name the source. */
  credit: [
    'That’s from {outlet}.',
    'That’s according to {outlet}.',
    'The story comes from {outlet}.',
    'That report is from {outlet}.',
    'That comes from {outlet}.',
    'That’s reported by {outlet}.',
  ],
  askedCredit: ['Who’s reporting that?', 'Where’s that from?', 'And who has that story?'],
  older: [
    'It was published a while ago, so its days aren’t this week’s.',
    'This is an older piece.',
    'Bear in mind that it isn’t new.',
  ],
};

const TURNS = [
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

/** These leave the source to be named after the news. */
export const SOURCELESS_LINKS = [LINKS.firstAlone, LINKS.nextAlone, LINKS.firstSubject, LINKS.subjectAlone];

/** Said just before a title or a newsletter's heading. */
export const ANNOUNCEMENTS = {
  title: [
    'It’s headlined:',
    'The piece is called:',
    'The headline reads:',
    'Here’s the headline:',
    'The title is:',
    'It’s titled:',
    'It runs under the headline:',
    'This one is called:',
    'Its headline:',
    'It goes by the title:',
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
