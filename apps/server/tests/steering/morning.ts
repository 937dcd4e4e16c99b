import type { TranscriptLine } from '@daybrief/contract';

const line = (startSec: number, note: number | null, text: string): TranscriptLine => ({
  voice: 'af_bella',
  text,
  startSec,
  endSec: startSec + 3,
  note,
  evidence: note === null ? null : text,
});

const FIRES = { title: 'Wildfires close the coast road', url: 'https://courier.example/fires' };
const MEASLES = { title: 'Measles cases fall in São Tomé', url: null };

/** A minute's script with a headline in its opening, an outlet that no line quotes, and a story without a link. */
export const MORNING = {
  showNotes: [
    { ...FIRES, sourceTitle: 'Harbor Courier' },
    { title: 'Coast road shut', url: 'https://post.example/road', sourceTitle: 'Valley Post' },
    { ...MEASLES, sourceTitle: 'The Weekly Letter' },
  ],
  chapters: [
    { title: 'Opening', url: null, startSec: 0, endSec: 10 },
    { ...FIRES, startSec: 10, endSec: 30 },
    { ...MEASLES, startSec: 30, endSec: 60 },
  ],
  lines: [
    line(0, null, 'Good morning.'),
    line(4, 0, 'Coming up: wildfires on the coast.'),
    line(10, 0, 'Two wildfires have closed the coast road.'),
    line(16, 0, 'Some 2,300 people were lifted out by helicopters.'),
    line(30, 2, 'The WHO’s count has halved, U.S. officials said.'),
    line(34, 2, 'Dr. O’Brien leads the work in São Tomé.'),
  ],
};
