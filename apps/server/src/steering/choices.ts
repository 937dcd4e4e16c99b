import type { Choice, NewChoice } from '@daybrief/contract';
import type { Preferences } from '@daybrief/studio';
import { and, desc, eq } from 'drizzle-orm';
import type { Database, Transaction } from '../database/database.ts';
import { requireStory } from '../episodes/story.ts';
import { notFound, Refusal } from '../http/refusal.ts';
import { sources } from '../sources/tables.ts';
import { choices } from './tables.ts';

const MAX_CHOICES = 200;
const OPENING_WORDS = 30;

type ChoiceRow = typeof choices.$inferSelect;
type Target = Pick<ChoiceRow, 'subject' | 'opening' | 'sourceId'>;

const sameLetters = new Intl.Collator('en', { sensitivity: 'base' });
const oneLine = (text: string) => text.trim().replace(/\s+/g, ' ').toWellFormed();

function storedChoices(db: Database, userId: string): Promise<ChoiceRow[]> {
  return db.select().from(choices).where(eq(choices.userId, userId)).orderBy(desc(choices.createdAt), choices.subject);
}

export async function listChoices(db: Database, userId: string): Promise<Choice[]> {
  return (await storedChoices(db, userId)).map((choice) => ({ ...choice, createdAt: choice.createdAt.toISOString() }));
}

/** A listener has one choice about each thing: "more tennis" takes the place of a mute on tennis. */
export async function addChoice(tx: Transaction, userId: string, choice: NewChoice, now: Date): Promise<void> {
  const target = await targetOf(tx, userId, choice);
  const standing = await storedChoices(tx, userId);
  const earlier = standing.find(
    ({ subject, sourceId }) =>
      sourceId === target.sourceId && (sourceId !== null || sameLetters.compare(subject, target.subject) === 0),
  );
  if (earlier) await tx.delete(choices).where(eq(choices.id, earlier.id));
  else if (standing.length >= MAX_CHOICES) {
    throw new Refusal(409, 'too_many_items', `You have made ${MAX_CHOICES} choices. Undo one in Settings first.`);
  }
  await tx.insert(choices).values({ ...target, id: earlier?.id, userId, kind: choice.kind, createdAt: now });
}

async function targetOf(tx: Transaction, userId: string, choice: NewChoice): Promise<Target> {
  if ('subject' in choice) return { subject: oneLine(choice.subject), opening: null, sourceId: null };
  if ('story' in choice) {
    const { title, text } = await requireStory(tx, userId, choice.story);
    return { subject: oneLine(title), opening: text.split(/\s+/, OPENING_WORDS).join(' '), sourceId: null };
  }
  const isTheSource = and(eq(sources.id, choice.sourceId), eq(sources.userId, userId));
  const [source] = await tx.select().from(sources).where(isTheSource);
  if (!source) throw notFound('source');
  return { subject: source.title, opening: null, sourceId: source.id };
}

/** The listener's choices as the studio takes them. `outlets` has the name that each source's items carry, by its id. */
export async function preferencesOf(
  db: Database,
  userId: string,
  outlets: Map<string, string | undefined>,
): Promise<Preferences> {
  const standing = await storedChoices(db, userId);
  const subjects = (wanted: Choice['kind']) =>
    standing
      .filter(({ kind }) => kind === wanted)
      .map(({ subject, opening }) => (opening === null ? subject : `${subject}\n${opening}`));
  return {
    mutes: subjects('mute'),
    moreLike: subjects('more'),
    lessLike: subjects('less'),
    favouriteSources: standing.flatMap(({ sourceId }) => (sourceId && outlets.get(sourceId)) || []),
  };
}
