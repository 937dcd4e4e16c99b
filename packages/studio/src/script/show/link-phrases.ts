/** How a presenter leads into a story. Each names the outlet. */
export const LINKS = {
  first: [
    'Our top story comes from {outlet}.',
    'We begin with a story from {outlet}.',
    'Let’s start with this, from {outlet}.',
  ],
  next: [
    'Next, a story from {outlet}.',
    'Here’s one from {outlet}.',
    'This next one is from {outlet}.',
    'Let’s turn to a report from {outlet}.',
    'On to a story from {outlet}.',
    'Now for this, from {outlet}.',
    '{outlet} has our next story.',
  ],
  sameOutlet: ['Here’s another from {outlet}.', 'This one is also from {outlet}.', 'Staying with {outlet}.'],
  last: ['And finally, from {outlet}.', 'One more before we go, from {outlet}.'],
  update: [
    'There’s an update on a story you heard here, from {outlet}.',
    'Now, a new turn in a story we’ve been following. This is from {outlet}.',
    'We have more on an earlier story, from {outlet}.',
  ],
  view: ['Now, a piece from {outlet}.', 'Here’s something written for {outlet}.', 'This next piece is from {outlet}.'],
  firstView: ['We start with a piece from {outlet}.'],
  factCheck: ['Now, a fact check from {outlet}.', '{outlet} has been checking a claim.'],
  firstShared: ['We start with an article you shared, from {outlet}.', 'First, the piece you sent in from {outlet}.'],
  shared: ['Here’s another article you shared, from {outlet}.', 'You also sent in this one, from {outlet}.'],
  firstMail: ['We start with your newsletter from {outlet}.', 'First, from your inbox, a newsletter from {outlet}.'],
  mail: ['Now to your newsletter from {outlet}.', 'Also in your inbox, a newsletter from {outlet}.'],
  recap: [
    'On {weekday}, {outlet} had this.',
    'This one is from {outlet}, on {weekday}.',
    'Back on {weekday}, there was this from {outlet}.',
  ],
  undatedRecap: ['This came earlier, from {outlet}.', 'Here’s an earlier story from {outlet}.'],
};
export type Occasion = keyof typeof LINKS;

/** Between the topics of one newsletter. */
export const NEXT_TOPIC = [
  'Also in that newsletter.',
  'It has another story, too.',
  'On to its next item.',
  'There’s more in there.',
  'And on another subject.',
];
export const ROUND_UP = ['Now, some other stories in brief.', 'Here’s the rest of the news, in brief.'];
export const BRIEF_UPDATE = ['Here’s an update on an earlier story.', 'This one follows up a story you heard here.'];
export const OLDER = ['It’s an older piece, so things may have moved on.', 'Bear in mind that this one isn’t new.'];
/** The host's invitation to a guest, where the story has no question of its own. */
export const INVITATIONS = [
  '{name}, what more do we know?',
  'Take us through it, {name}.',
  'What more can you tell us, {name}?',
  '{name}, tell us more.',
  'Fill us in, {name}.',
];
/** Questions that any further point answers, for a story that has gone on without one. */
export const FOLLOW_UPS = {
  view: [
    'What else does the writer say?',
    'Go on. What’s the next point?',
    'And where does the piece go from there?',
    'What else is in the piece?',
  ],
  other: [
    'What else do we know?',
    'Tell me more.',
    'Do we have any more detail?',
    'What more can you tell me?',
    'Is there more to it?',
    'Anything else we should know?',
    'Okay, go on.',
  ],
};
