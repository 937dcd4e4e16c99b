import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { constants } from 'node:os';
import { after, describe, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { Child, type ChildOptions } from '../../src/system/index.ts';
import { Watchdog } from '../../src/system/watchdog.ts';
import type openTrial from './trial.child.ts';

const entry = new URL('./trial.child.ts', import.meta.url);
const onLinux = { skip: process.platform !== 'linux' };

function trial(options: Partial<ChildOptions<typeof openTrial>> = {}) {
  const child = new Child<typeof openTrial>({ name: 'trial', entry, settings: 'hello', ...options });
  after(() => child.close());
  return child;
}

async function untilGone(pid: number): Promise<void> {
  while (/State:\s+[^Z\s]/.test(await readFile(`/proc/${pid}/status`, 'utf8').catch(() => ''))) await sleep(100);
}

describe('a child process', { concurrency: true, timeout: 180_000 }, () => {
  test('sends its events, progress and errors, and hears an abort', async () => {
    const heard: string[] = [];
    const child = trial({ onEvent: (event) => heard.push(event), priority: 'low' });
    assert.equal((await child.call('about')).priority, constants.priority.PRIORITY_LOW);
    await assert.rejects(child.call('fail'), (error: NodeJS.ErrnoException) => {
      assert.deepEqual([error.message, error.code, `${error.cause}`], ['No episode', 'ENOSPC', 'RangeError: No room']);
      return true;
    });
    const controller = new AbortController();
    const onProgress = (word: string) => controller.abort(new Error(word));
    await assert.rejects(child.call('wait', 'enough', { signal: controller.signal, onProgress }), /enough/);
    assert.deepEqual(heard, ['hello']);
  });

  test('says why it could not open, or why it crashed', async () => {
    await assert.rejects(trial({ settings: '' }).start(), /nothing to say/);
    const crash = { message: 'The trial process ended with code 3.', cause: 'out of memory' };
    await assert.rejects(trial().call('crash'), crash);
  });

  test('is replaced when it is stopped', onLinux, async () => {
    const child = trial({ silentSec: 5 });
    const { pid } = await child.call('about');
    process.kill(pid, 'SIGSTOP');
    await assert.rejects(child.call('about'), /had stopped and was killed/);
    assert.notEqual((await child.call('about')).pid, pid);
  });

  test('is killed when it is stuck', async () => {
    await assert.rejects(trial({ busySec: 1 }).call('spin', undefined, {}), /was stuck and was killed/);
  });

  test('ends when it is idle', onLinux, async () => {
    const child = trial({ idleMs: 50 });
    await untilGone((await child.call('about')).pid);
    assert.equal(child.isRunning, false);
  });

  test('dies with its parent, even while it is stuck', onLinux, async () => {
    const script = `
      import { Child } from ${JSON.stringify(import.meta.resolve('../../src/system/index.ts'))};
      const child = new Child({ name: 'trial', entry: new URL(${JSON.stringify(entry)}), settings: 'hello', priority: 'low' });
      await child.call('spin', undefined, { onProgress: (pid) => console.log(String(pid)) });`;
    const parent = spawn(process.execPath, ['--input-type=module', '-e', script]);
    const pid = Number(await once(parent.stdout, 'data'));
    assert.ok(pid > 0);
    parent.kill('SIGKILL');
    await untilGone(pid);
  });
});

test('a long step is not taken for a stuck one while the machine gives it little time', () => {
  const verdictAfter = (seconds: number, cpuMsASecond: number) => {
    const watchdog = new Watchdog({ silentSec: 20, busySec: 60 });
    return Array.from({ length: seconds }, (_, second) => {
      if (second % 10 === 0) watchdog.hear(`7 ${second * cpuMsASecond}`);
      return watchdog.tick();
    }).find(Boolean);
  };
  assert.equal(verdictAfter(500, 50), undefined);
  assert.equal(verdictAfter(80, 1000), 'was stuck');
  assert.equal(verdictAfter(700, 0), 'was stuck');
});
