import type { EndpointInput, SavedStory } from '@daybrief/contract';
import { call } from '../api/call';
import { resource } from '../api/resource';

export const savedStories = resource('listSavedStories');

const without = (id: string, list: SavedStory[]) => list.filter((story) => story.id !== id);

export async function saveStory(body: EndpointInput<'saveStory'>['body']): Promise<void> {
  const saved = await call('saveStory', { body });
  savedStories.update((list) => [saved, ...without(saved.id, list)]);
}

export async function unsaveStory({ id }: SavedStory): Promise<void> {
  await call('deleteSavedStory', { params: { id } });
  savedStories.update((list) => without(id, list));
}
