import type { StoryScript } from '../../src/script/types.ts';
import type { Story } from '../../src/types.ts';
import { item } from '../support/items.ts';

export const EVIDENCE = [
  'The Quay Street bridge will not reopen until May, the council said.',
  'Ana Ruiz said she was unhappy with the delay.',
];

export const story: Story = { items: [item('Harbor Courier', 'Bridge stays shut', EVIDENCE.join(' '))] };

export const script: StoryScript = {
  title: 'Bridge stays shut',
  writer: 'rules',
  replacedLines: 0,
  facts: [
    {
      text: 'The Harbor Courier reports that the council said the Quay Street bridge will not reopen until May.',
      item: 0,
      evidence: EVIDENCE[0] as string,
    },
    {
      text: 'Ana Ruiz said she was unhappy with the delay.',
      item: 0,
      evidence: EVIDENCE[1] as string,
      answers: 'response',
    },
  ],
};
