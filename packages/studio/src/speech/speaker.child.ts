import { loadRenderer } from './voice/render.ts';

export default async function openSpeaker(model: string) {
  return { say: await loadRenderer(model) };
}
