import type { ToldStory } from '@daybrief/studio';
import { z } from 'zod';
import { messageOf, readInputFile } from './inputs.ts';

/** More than a week of the longest shows. */
const STORIES_REMEMBERED = 300;

const toldSchema = z.object({
  urls: z.array(z.string()),
  gists: z.array(z.object({ text: z.string(), isPublic: z.boolean() })),
  evidence: z.array(z.string()),
  publishedAt: z.iso.datetime().optional(),
  isRecap: z.boolean().optional(),
});

const showSchema = z.object({
  showNotes: z.array(z.object({ title: z.string(), url: z.string().nullish() })),
  lines: z.array(z.object({ note: z.number().nullish(), evidence: z.string().nullish() })),
  quietDay: z.boolean().optional(),
  told: z.array(toldSchema).optional(),
});

/** What the shows in these `episode.json` files told, with what the shows before them did. */
export async function readEarlierShows(files: string[]): Promise<ToldStory[]> {
  const shows = await Promise.all(files.map(readShow));
  const stories = shows.flatMap((show) => show.told ?? storiesInNotes(show));
  return [...new Map(stories.map((story) => [JSON.stringify(story), story])).values()];
}

export const toRemember = (earlier: ToldStory[], told: ToldStory[]) => [...earlier, ...told].slice(-STORIES_REMEMBERED);

async function readShow(file: string) {
  try {
    return showSchema.parse(JSON.parse(new TextDecoder().decode(await readInputFile(file))));
  } catch (error) {
    const isOtherFile = error instanceof SyntaxError || error instanceof z.ZodError;
    throw new Error(`--after ${file}: ${isOtherFile ? 'This is not an episode.json.' : messageOf(error)}`);
  }
}

/** A file without `told` still has its notes and the passages that its lines quote. */
function storiesInNotes({ showNotes, lines, quietDay }: z.infer<typeof showSchema>): ToldStory[] {
  return showNotes.map(({ title, url }, index) => {
    const evidence = [...new Set(lines.flatMap((line) => (line.note === index && line.evidence) || []))];
    const opening = evidence.find((passage) => passage !== title) ?? '';
    const gists = [{ text: `${title}\n${opening}`, isPublic: false }];
    return { urls: url ? [url] : [], gists, evidence, isRecap: quietDay };
  });
}
