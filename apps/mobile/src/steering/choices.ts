import type { Choice, NewChoice, SubjectChoice } from '@daybrief/contract';
import { call } from '../api/call';
import { resource } from '../api/resource';
import type { IconName } from '../components';
import { ApiError } from '../network/error';

export const choices = resource('listChoices');

export const KINDS: Record<Choice['kind'], { heading: string; verb: string; icon: IconName }> = {
  mute: { heading: 'Muted', verb: 'Mute', icon: 'volume-off' },
  less: { heading: 'Less of', verb: 'Less', icon: 'thumb-down-off-alt' },
  more: { heading: 'More of', verb: 'More', icon: 'thumb-up-off-alt' },
  favourite: { heading: 'Favourite sources', verb: 'Favourite', icon: 'star-border' },
};

export async function choose(body: NewChoice): Promise<void> {
  choices.set(await call('addChoice', { body }));
}

export async function undoChoice({ id }: Choice): Promise<void> {
  try {
    await call('deleteChoice', { params: { id } });
    choices.update((list) => list.filter((choice) => choice.id !== id));
  } catch (error) {
    // Another device may have undone it first.
    if (error instanceof ApiError && error.isRefusal) await choices.refresh();
    throw error;
  }
}

export const confirmationOf = ({ kind, subject }: SubjectChoice) =>
  kind === 'mute' ? `Muted ${subject}` : `You'll hear ${kind} about ${subject}`;
