// Runs every suite, also after one has failed, and fails if any did.
import { spawnSync } from 'node:child_process';

const SERVER_TESTS = 'apps/server/tests/**/*.test.ts';
const { TEST_DATABASE_URL: postgres, ...inherited } = process.env;
const node = (...args: string[]) => [process.execPath, ...args];
const nodeTests = (...patterns: string[]) => node('--test', '--test-reporter=spec', ...patterns);

const steps: { name: string; command: string[]; env?: Record<string, string> }[] = [
  { name: 'Models', command: node('apps/server/src/cli/main.ts', 'models'), env: { WRITER_MODEL: 'none' } },
  { name: 'Web app', command: node('scripts/build-web.ts') },
  {
    name: 'Contract, studio and app logic',
    command: nodeTests('packages/*/tests/**/*.test.ts', 'apps/mobile/tests/**/*.test.ts'),
  },
  { name: 'Server on PGlite', command: nodeTests(SERVER_TESTS) },
  ...(postgres
    ? [{ name: 'Server on PostgreSQL', command: nodeTests(SERVER_TESTS), env: { TEST_DATABASE_URL: postgres } }]
    : []),
  {
    name: 'App routes on iOS and Android',
    command: node('node_modules/jest/bin/jest.js', '--rootDir=apps/mobile', '--config=apps/mobile/jest.config.cjs'),
  },
  { name: 'App in a browser', command: nodeTests('e2e/*.test.ts') },
];

const results = steps.map(({ name, command: [program = '', ...args], env }) => {
  console.log(`\n=== ${name}`);
  const started = performance.now();
  const { status } = spawnSync(program, args, { stdio: 'inherit', env: { ...inherited, ...env } });
  return { name, passed: status === 0, seconds: Math.round((performance.now() - started) / 1000) };
});

console.log();
for (const { name, passed, seconds } of results) console.log(`${passed ? 'ok    ' : 'FAILED'} ${name} (${seconds} s)`);
if (!postgres) console.log('Set TEST_DATABASE_URL to run the server’s tests on PostgreSQL too.');
process.exitCode = results.every(({ passed }) => passed) ? 0 : 1;
