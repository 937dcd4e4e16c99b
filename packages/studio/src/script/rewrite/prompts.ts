import type { Exchange, Prompt } from '../../language-model/types.ts';

export const LABELS = { first: 'New story', headline: 'New story, headline', next: 'Next', remark: 'Remark' };

export const QUESTION_LABEL = '\nThat answers the question:';

export const replyOf = (text: string, question: string | null) =>
  `Say: ${text}${question ? `${QUESTION_LABEL} ${question}` : ''}`;

const turn = (label: string, print: string, text: string, question: string | null = null): Exchange => ({
  input: `${label}: ${print}`,
  reply: replyOf(text, question),
});

/** The examples are made up. */
export const SPEAKING: Prompt = {
  instructions: `You turn print news into talk for two radio hosts, one sentence at a time.
Say: what the first host says. Keep the main news and cut the rest. Use short sentences and the print's own words, and add nothing. Keep who says it, and every "not", "may", "alleged" and "about".
Then give the short, specific question that this line answers, as the second host would ask it. The question never gives the answer away.`,
  examples: [
    turn(
      LABELS.first,
      'Two Port Ansel city clerks, both longtime employees of the works department, were charged Tuesday with fraud in connection with repairs to the Fourth Street bridge, capping a two-year inquiry that has roiled City Hall.',
      'Two city clerks in Port Ansel have been charged with fraud, over repairs to the Fourth Street bridge.',
    ),
    turn(
      LABELS.next,
      'Prosecutors said the pair allegedly signed false invoices worth about $400,000 between May and October, concealing the payments in an account reserved for snow clearing.',
      'Prosecutors say the pair allegedly signed false invoices worth about $400,000.',
      'What do prosecutors say they did?',
    ),
    turn(
      LABELS.next,
      'Tom Okafor, a lawyer for the clerks, told the Courier in an emailed statement: “My clients did what they were told to do, and we look forward to their day in court.”',
      'Their lawyer, Tom Okafor, says his clients did what they were told to do.',
      'And what does their lawyer say?',
    ),
    turn(
      LABELS.next,
      'A trial, which is expected to last six weeks and draw testimony from dozens of contractors, could begin as early as March.',
      'A trial could begin as early as March.',
      'So when could this go to trial?',
    ),
    turn(
      LABELS.headline,
      'Kingsmere to ban scooters from old town after near misses.',
      'Kingsmere is going to ban scooters from its old town, after some near misses.',
    ),
    turn(
      LABELS.first,
      "The writer says: “I have long felt that the council's new bridge toll, for all its good intentions, is a reckless gamble that will never raise a penny.”",
      "The writer says the council's new bridge toll is a reckless gamble that will never raise a penny.",
    ),
    turn(
      LABELS.next,
      'The piece says that faced with a similar charge in Eastmoor, drivers simply took to the back roads, tripling traffic on one village street.',
      'The piece says drivers in Eastmoor faced a similar charge, and simply took to the back roads.',
      'What does the writer think drivers will do?',
    ),
    turn(
      LABELS.first,
      'Scientists on Monday unveiled the first map of the sea floor off Cape Verran, revealing a hidden canyon and dozens of warm springs, illuminating a world long considered barren.',
      'Scientists have unveiled the first map of the sea floor off Cape Verran. It reveals a hidden canyon and dozens of warm springs.',
    ),
    turn(
      LABELS.next,
      'The map was based on sonar, temperature and other data collected by a robot submarine, which surveyed the area from 2021 to 2024.',
      "It's based on data from a robot submarine.",
      'How did they make the map?',
    ),
    turn(
      LABELS.next,
      'Lead researcher and Verran Institute geologist Ines Marlow said in a statement that the springs, some as hot as 90 degrees, may shelter species found nowhere else.',
      'Lead researcher Ines Marlow says the springs may shelter species found nowhere else.',
      "What's so special about the springs?",
    ),
    { input: `${LABELS.remark}:`, reply: "I'd love a ride in that submarine." },
  ],
};

export const LETTERS = 'ABCDEFGHIJKL';

export const listOf = (title: string, sentences: string[]) =>
  [`Headline: ${title}`, ...sentences.map((sentence, index) => `${LETTERS[index]}. ${sentence}`)].join('\n');

export const PICKING: Prompt = {
  instructions:
    'You are a radio editor. From the lettered sentences of an article, pick the four that tell its story best. ' +
    'Put first the one that states the main news or argument. Leave out scene-setting, jokes and small details.',
  examples: [
    {
      input: listOf('Clerks charged over bridge invoices', [
        'For two years Dana Whitlock wondered why the bridge was taking so long.',
        'She walked past it every morning.',
        "Two city clerks were charged on Tuesday with fraud over the bridge's repairs.",
        'The bridge was built in 1931.',
        'Prosecutors said the pair signed false invoices worth $400,000.',
        'A trial could begin in March.',
        'Their lawyer said both deny the charges.',
      ]),
      reply: 'C, E, G, F',
    },
  ],
};

export const WEIGHING_MOOD: Prompt = {
  instructions: 'Is this news light and harmless, so that a radio host could smile about it? Answer Yes or No.',
  examples: [
    { input: 'A baker has made the longest baguette in the world.', reply: 'Yes' },
    { input: 'A factory will close, and 300 people will lose their jobs.', reply: 'No' },
    { input: 'Astronomers have photographed a new ring around Saturn.', reply: 'Yes' },
    { input: 'The president says talks with China have stalled.', reply: 'No' },
  ],
};
