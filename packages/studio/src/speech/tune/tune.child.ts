import { tuneModel } from './tune.ts';

export default function openTuner() {
  return { tune: (paths: Parameters<typeof tuneModel>) => tuneModel(...paths) };
}
