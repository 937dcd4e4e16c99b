import { clockTime, timeZone, weekday } from '@daybrief/contract';
import { fetchArticle, normalizeAddress, readArticle, readMail } from '@daybrief/studio/read';
import { z } from 'zod';
import { readConfig, studioSettings } from '../config/config.ts';
import { fetcherFor, isAddress, loadFeed, messageOf, readInputFile } from './inputs.ts';

/** Prints what `read` makes of an input as JSON, or fails with the input's name and the cause. */
async function print(input: string, read: () => Promise<unknown>): Promise<void> {
  try {
    console.log(JSON.stringify(await read(), null, 2));
  } catch (error) {
    throw new Error(`${input}: ${error instanceof z.ZodError ? z.prettifyError(error) : messageOf(error)}`);
  }
}

export const feed = (input: string) => print(input, () => loadFeed(input, fetcherFor(input)));

export const article = (input: string) =>
  print(input, async () =>
    isAddress(input)
      ? fetchArticle(fetcherFor(input), normalizeAddress(input), {})
      : readArticle(await readInputFile(input), {}),
  );

export const mail = (file: string) =>
  print(file, async () => {
    const { paragraphs: _, others, ...read } = await readMail(await readInputFile(file));
    return { ...read, alsoAttached: others.map(({ subject }) => subject) };
  });

export async function speech(text: string, { phonemes }: { phonemes?: boolean }): Promise<void> {
  const { loadPronunciations, spokenForm } = await import('@daybrief/studio/speech/spoken');
  const spoken = spokenForm(text, loadPronunciations(readConfig(process.env).pronunciationsFile));
  if (!phonemes) return console.log(spoken);
  const { phonemesOf } = await import('@daybrief/studio/speech/voice');
  console.log(await phonemesOf(spoken, false));
}

const claimsSchema = z.array(z.object({ source: z.string(), lines: z.array(z.string()) }));

export const claims = (file: string) =>
  print(file, async () => {
    const [{ findSupport }, { openModel }] = await Promise.all([
      import('@daybrief/studio/script'),
      import('@daybrief/studio/language-model'),
    ]);
    const cases = claimsSchema.parse(JSON.parse(new TextDecoder().decode(await readInputFile(file))));
    const host = openModel({ ...studioSettings(readConfig(process.env)), onWarning: console.error });
    const model = host?.until(new AbortController().signal);
    try {
      return await Array.fromAsync(cases, ({ source, lines }) => findSupport(source, lines, model));
    } finally {
      await host?.close();
    }
  });

const scheduleSchema = z.object({
  zone: timeZone,
  time: clockTime,
  days: z
    .string()
    .regex(/^\s*\d(\s*,\s*\d)*\s*$/, 'Must be weekdays such as 1,3,5, where 0 is Sunday')
    .transform((days) => days.split(',').map(Number))
    .pipe(z.array(weekday)),
  from: z
    .union(
      [z.iso.datetime({ offset: true }), z.iso.datetime({ offset: true, precision: -1 }), z.iso.date()],
      'Must be a time such as 2027-03-13T00:00:00Z',
    )
    .optional(),
  count: z.coerce.number().int().min(1).max(10_000),
});

export const schedule = (flags: unknown) =>
  print('schedule', async () => {
    const { nextDeliveries } = await import('@daybrief/contract/schedule');
    const { from, count, ...rule } = scheduleSchema.parse(flags);
    return nextDeliveries(rule, new Date(from ?? Date.now()), count);
  });
