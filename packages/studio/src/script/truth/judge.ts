import type { LanguageModel, Prompt } from '../../language-model/types.ts';

const question = (source: string, line: string) => `Source: ${source}\nClaim: ${line}`;

const PROMPT: Prompt = {
  instructions:
    'You check facts for a newsroom. Answer Yes if the source says everything that the claim says. ' +
    'Answer No if the claim changes or adds a name, number, time, cause or role. A claim may leave things out.',
  examples: [
    [
      'The ferry, which carries 120 people, returned to service on Monday after repairs, operator Lina Voss said.',
      'Lina Voss says the ferry is back in service.',
      'Yes',
    ],
    [
      'Coach Ben Ito thanked Mara Quinn, who has played for the club for nine years.',
      'Ben Ito has played for the club for nine years.',
      'No',
    ],
    [
      'The airline ordered ten jets, trimming an earlier order for larger ones.',
      'The airline ordered ten jets and cancelled an earlier order.',
      'No',
    ],
    [
      'After a week of rain, the river burst its banks near Eastmoor, flooding 40 homes.',
      'Forty homes were flooded near Eastmoor.',
      'Yes',
    ],
    ['The council plans to close the pool in March.', 'The council closed the pool in March.', 'No'],
  ].map(([source = '', line = '', reply = '']) => ({ input: question(source, line), reply })),
};

/** How likely the model finds it that the source supports the line; null without an answer. */
export async function supportOf(model: LanguageModel, source: string, line: string): Promise<number | null> {
  return (await model.choose(PROMPT, question(source, line), ['Yes', 'No']))?.[0] ?? null;
}
