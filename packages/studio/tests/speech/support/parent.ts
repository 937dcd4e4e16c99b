// Has a speech process say a word, prints its id, and waits to be killed.
import type { ChildProcess } from 'node:child_process';
import { subscribe } from 'node:diagnostics_channel';
import { Speaker } from '../../../src/speech/speaker.ts';

let child: ChildProcess | undefined;
subscribe('child_process', (message) => {
  child = (message as { process: ChildProcess }).process;
});
await new Speaker(process.argv[2] ?? '').say({ spoken: 'Yes.', voice: 'af_bella' });
console.log(String(child?.pid));
process.stdin.resume();
