import type { EndpointInput, Source } from '@daybrief/contract';
import { type CallOptions, call } from '../api/call';
import { resource } from '../api/resource';
import { confirm } from '../components';

export const sources = resource('listSources');
export const catalog = resource('getCatalog');

export async function addSource(body: EndpointInput<'addSource'>['body'], options?: CallOptions): Promise<void> {
  noteAdded(await call('addSource', { body }, options));
}

export function noteAdded(added: Source[]): void {
  sources.update((list) => [...list.filter(({ id }) => !added.some((source) => source.id === id)), ...added]);
}

export async function switchSource({ id }: Source, enabled: boolean): Promise<void> {
  const changed = await call('updateSource', { params: { id }, body: { enabled } });
  sources.update((list) => list.map((source) => (source.id === id ? changed : source)));
}

export async function askToDelete(source: Source): Promise<void> {
  const body = `${source.title} will no longer be in your show.`;
  if (await confirm({ title: 'Delete this source?', body, confirmLabel: 'Delete' })) await deleteSource(source);
}

export async function deleteSource({ id }: Source): Promise<void> {
  await call('deleteSource', { params: { id } });
  sources.update((list) => list.filter((source) => source.id !== id));
}
