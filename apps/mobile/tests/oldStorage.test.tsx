import { readdirSync } from 'node:fs';
import { forgetScript } from '../src/episodes/scripts';
import { positions } from '../src/playback/positions';
import { areas, type Scope } from '../src/storage/storedValue';
import STORED from './storage-0.1.0.json';

/** Remembers every stored value that the app declares, so that the test can read through it. */
jest.mock('../src/storage/storedValue', () => {
  const actual = jest.requireActual('../src/storage/storedValue');
  const declared = new Map();
  function storedValue(scope: string, key: string, ...rest: unknown[]) {
    declared.set(`${scope}\\${key}`, actual.storedValue(scope, key, ...rest));
    return declared.get(`${scope}\\${key}`);
  }
  return { ...actual, storedValue, declared };
});

const { declared } = require('../src/storage/storedValue');
const [EPISODE_ID = ''] = Object.keys(STORED['account\\downloads'].value);

/** What an upgrade has given another shape. */
const RESHAPED: Record<string, unknown> = {
  'account\\deliveries': STORED['account\\deliveries'].value.map((dueMs) => ({ dueMs, firesMs: dueMs })),
};

/** The file holds every key that release 0.1.0 could write, as it wrote them. Never edit it: add an upgrade. */
describe("the first release's storage", () => {
  beforeAll(() => {
    const routes = `${__dirname}/../app`;
    for (const file of readdirSync(routes, { recursive: true, encoding: 'utf8' })) {
      if (file.endsWith('.tsx')) require(`${routes}/${file}`);
    }
    // A route declares its stored values as it is loaded, but a script's is declared as it is used.
    forgetScript(EPISODE_ID);
    for (const [name, stored] of Object.entries(STORED)) {
      const [scope, key = ''] = name.split('\\');
      areas[scope as Scope].set(key, JSON.stringify(stored));
    }
  });

  it.each(Object.entries(STORED).filter(([name]) => !name.includes('position:')))(
    'gives back %s',
    (name, { value }) => {
      expect({ value: declared.get(name)?.get() }).toMatchObject({ value: RESHAPED[name] ?? value });
    },
  );

  it('resumes where it stopped, and still has that position to send', () => {
    expect(positions.get(EPISODE_ID).positionSec).toBeCloseTo(121, 0);
    expect(positions.unsentIds()).toEqual([EPISODE_ID]);
  });
});
