import type { Prompt } from '../../language-model/types.ts';

// Every example is made up.

export const REMARK_INPUT = 'Remark:';

export const SAYING_HEADLINES: Prompt = {
  instructions:
    'Turn the headline into a full spoken sentence. Keep all its words, and add only articles and helping verbs.',
  examples: [
    {
      input: 'Kingsmere to ban scooters from old town after near misses.',
      reply: 'Kingsmere is to ban scooters from its old town after near misses.',
    },
    {
      input: 'Harbour master quits after storm wrecks ferry.',
      reply: 'The harbour master has quit after a storm wrecked a ferry.',
    },
    { input: 'Toll hurts island families, mayor says.', reply: 'The mayor says the toll hurts island families.' },
  ],
};

/** `lead` starts a new story. */
export const questionInput = (answer: string, lead?: string) =>
  `${lead ? `New story: ${lead}\n` : ''}Answer: ${answer}`;

export const ASKING: Prompt = {
  instructions:
    'You are the second host of a radio news show. You are shown what the first host will say next. Ask the short, natural ' +
    'question that it answers, as someone who has heard only the lines before it. Never give the answer away.',
  examples: [
    {
      input: questionInput(
        'Prosecutors say the pair signed false invoices worth about $400,000.',
        'Two city clerks in Port Ansel have been charged with fraud.',
      ),
      reply: 'What do prosecutors say they did?',
    },
    {
      input: questionInput('Their lawyer, Tom Okafor, says they did what they were told to do.'),
      reply: 'And what does their lawyer say?',
    },
    { input: questionInput('A trial could begin as early as March.'), reply: 'So when could this go to trial?' },
    {
      input: questionInput(
        'It is based on sonar data from a robot submarine.',
        'Scientists have unveiled the first map of the sea floor off Cape Verran.',
      ),
      reply: 'How did they make it?',
    },
    {
      input: questionInput('The map shows a hidden canyon and dozens of warm springs.'),
      reply: 'And what does the map show?',
    },
    {
      input: questionInput('The springs may shelter species that are found nowhere else.'),
      reply: "What's so special about those springs?",
    },
    { input: REMARK_INPUT, reply: "I'd love a ride in that submarine." },
  ],
};

export const WEIGHING_MOOD: Prompt = {
  instructions:
    'Is this news charming or wondrous, and harmless, so that a radio host would smile about it? Answer Yes or No.',
  examples: [
    { input: 'A baker has made the longest baguette in the world.', reply: 'Yes' },
    { input: 'A factory will close, and 300 people will lose their jobs.', reply: 'No' },
    { input: 'Astronomers have photographed a new ring around Saturn.', reply: 'Yes' },
    { input: 'A software company has launched a new version of its app.', reply: 'No' },
    { input: 'The president says talks with China have stalled.', reply: 'No' },
  ],
};
