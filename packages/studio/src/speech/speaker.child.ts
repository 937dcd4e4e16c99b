import type { Reply, Utterance } from './types.ts';

// The channel closes however the parent ends, also when it is killed outright.
process.on('disconnect', () => process.kill(process.pid, 'SIGKILL'));

const loading = import('./voice/render.ts').then(({ loadRenderer }) => loadRenderer(process.argv[2] ?? ''));
// A failure to load is the answer to the first request.
loading.catch(() => {});

process.on('message', async (utterance: Utterance) => {
  const reply: Reply = await loading
    .then(async (render) => ({ frames: await render(utterance) }))
    .catch((error: Error) => ({ error: error.message }));
  process.send?.(reply);
});
