import assert from 'node:assert/strict';
import { test } from 'node:test';
import { compare, faultOf, findSupport } from '../../src/script/truth/index.ts';
import { RULES } from '../../src/script/truth/rules.ts';
import { writtenCases } from './claims.ts';

/** For each rule, a source and a wrong line that no other rule catches. */
const ONLY_CAUGHT_BY: Record<string, [source: string, line: string]> = {
  'adds a number': ['The bridge opened in 1931.', 'The bridge opened in 1913.'],
  'adds a name': ['The mayor opened the bridge.', 'Mayor Ruiz opened the bridge.'],
  'gives a number to something else': [
    'The storm flooded 40 homes along the river and closed two schools.',
    'The storm flooded 40 schools.',
  ],
  'changes what a number counts': ['14 people were killed and dozens are missing.', '14 people are missing.'],
  'confuses a change with a level': ['Inflation fell to 3.1% in May.', 'Inflation fell by 3.1% in May.'],
  'turns a plan or an order into a deed': [
    'A judge ordered the airline to pay its pilots.',
    'The airline paid its pilots.',
  ],
  'drops the scale of a number': ['The bridge cost $48 million.', 'The bridge cost $48.'],
  'adds a denial': ['The bridge will reopen in May.', 'The bridge will not reopen in May.'],
  'makes a claim stronger': ['Ferries were late on Monday.', 'All ferries were late on Monday.'],
  'adds a doubt': ['The mayor signed the contract.', 'The mayor allegedly signed the contract.'],
  'drops a denial': ['The bridge will not reopen in May.', 'The bridge will reopen in May.'],
  'drops a doubt': ['The mayor allegedly signed the contract.', 'The mayor signed the contract.'],
  'drops the bound of a number': ['At least 40 homes were flooded.', '40 homes were flooded.'],
  'widens a claim': ['Some ferries were late on Monday.', 'Ferries were late on Monday.'],
  'drops a condition': ['Fares will rise if the grant ends.', 'Fares will rise.'],
  'loses its speaker': ['The toll is a disaster, the union said.', 'The toll is a disaster.'],
  'changes its speaker': [
    'Okafor said the toll hurts families, and blamed Ruiz.',
    'Ruiz said the toll hurts families.',
  ],
  'quotes words that were not quoted': [
    'Ruiz said she was unhappy with the delay.',
    'Ruiz said she was “unhappy with the delay”.',
  ],
  'takes quoted words for its own': [
    'The merger will create a “stronger” company.',
    'The merger will create a stronger company.',
  ],
  'speaks as somebody else': [
    'The crew said: “We owe the islanders a great debt.”',
    'The crew said we owe the islanders a great debt.',
  ],
};

for (const name of Object.keys(RULES)) {
  test(`a line is refused when it ${name}`, () => {
    const [source, line] = ONLY_CAUGHT_BY[name] ?? assert.fail('Every rule needs an example.');
    const broken = Object.keys(RULES).filter((rule) => RULES[rule]?.(compare(line, source)));
    assert.deepEqual(broken, [name]);
  });
}

const SAFE_CUTS: Record<string, [source: string, line: string]> = {
  'its end': [
    'Crews will dredge the harbour in April, making room for larger ships.',
    'Crews will dredge the harbour in April.',
  ],
  'a stretch between commas': [
    'The ferry, which was built in 1998, carries 120 people.',
    'The ferry carries 120 people.',
  ],
  'a word before a noun': ['The council bought an enormous dredger.', 'The council bought a dredger.'],
  'its speaker moved': ['Fares may rise 5%, the council said.', 'The council says fares may rise 5 percent.'],
  'who announced it': ['The ferry is back in service, the operator announced.', 'The ferry is back in service.'],
};
for (const [name, [source, line]] of Object.entries(SAFE_CUTS)) {
  test(`a line needs no judge when it is its source without ${name}`, async () =>
    assert.equal(await faultOf(line, source), null));
}

test('with no judge, a line that joins other words is refused', async () => {
  const source = 'Ruiz praised Okafor, who has worked for the city for 12 years.';
  assert.equal(await faultOf('Ruiz has worked for the city for 12 years.', source), 'may change the meaning');
});

test('a death or a figure allows no word of the line’s own, where other news allows one', async () => {
  assert.equal(
    await faultOf(
      'The old harbour crane crushed and killed a dock worker.',
      'The old harbour crane killed a dock worker.',
    ),
    'adds words of its own',
  );
  assert.equal(
    await faultOf(
      'The old harbour crane hoisted a new ferry engine.',
      'The old harbour crane lifted a new ferry engine.',
    ),
    'may change the meaning',
  );
});

test('with no judge, every planted error is caught', async () => {
  for (const { source, line } of writtenCases().filter(({ error }) => error)) {
    assert.deepEqual(await findSupport(source, [line]), [{ supported: false, evidence: null }], line);
  }
});

test('support names the passage that a line rests on', async () => {
  const source = 'The harbour is silting up. Fares may rise 5%, the council said. Nobody is pleased.';
  assert.deepEqual(await findSupport(source, ['The council says fares may rise 5%.', '']), [
    { supported: true, evidence: 'Fares may rise 5%, the council said.' },
    { supported: false, evidence: null },
  ]);
});

test('a headline’s plan is not made a deed', async () => {
  const headline = 'Kingsmere to ban scooters.';
  assert.equal(await faultOf('Kingsmere is banning scooters.', headline), 'turns a plan or an order into a deed');
});
