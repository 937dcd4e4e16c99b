import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { checkLine, findSupport, splitSentences } from '../../src/script/check/index.ts';
import { writtenCases } from './cases.ts';

const cases = writtenCases();

for (const [kind, planted] of Map.groupBy(cases, ({ error }) => error)) {
  if (!kind) continue;
  test(`planted errors of the kind "${kind}" are refused`, () => {
    const missed = planted.filter(({ line, source }) => checkLine(line, source).supported);
    assert.deepEqual(missed, []);
  });
}

test('nine in ten faithful rewrites are kept, each with evidence that quotes the source and bears it out', () => {
  const faithful = cases.filter(({ error }) => !error);
  const found = faithful.map((own) => ({ ...own, ...findSupport(own.source, [own.line])[0] }));
  const kept = found.filter(({ supported }) => supported);
  assert.ok(kept.length >= faithful.length * 0.9, `${kept.length} kept`);
  for (const { source, line, evidence } of kept) {
    assert.ok(evidence && source.includes(evidence) && checkLine(line, evidence).supported, line);
  }
});

test("a source's own sentence is kept", () => {
  for (const source of new Set(cases.map((own) => own.source))) {
    for (const sentence of splitSentences(source)) assert.ok(checkLine(sentence, source).supported, sentence);
  }
});

test('an unsupported line has no evidence, and a reason', () => {
  assert.deepEqual(
    findSupport('Fares rose 5%.', ['Fares rose 6%.', '']),
    Array(2).fill({ supported: false, evidence: null }),
  );
  assert.match(checkLine('Fares rose 6%.', 'Fares rose 5%.').reason ?? '', /"6"/);
});

test('a line may credit its own outlet and no other', () => {
  const context = { names: ['Harbor Courier'] };
  const evidence = 'The ferry will stop running in May.';
  assert.ok(
    checkLine('The Harbor Courier reports that the ferry will stop running in May.', evidence, context).supported,
  );
  assert.ok(!checkLine('The BBC reports that the ferry will stop running in May.', evidence, context).supported);
});

test('a line may say that its own outlet cites another, but not swap or invent the one cited', () => {
  const evidence = 'The ferry will stop running in May, according to Marine News.';
  const passes = (credit: string) =>
    checkLine(`${credit} the ferry will stop running in May.`, evidence, { names: ['Coast Radio'] }).supported;
  assert.ok(passes('Coast Radio, citing Marine News, reports that'));
  assert.ok(!passes('Coast Radio, citing Reuters, reports that'));
  assert.ok(!passes('Coast Radio cites Reuters as saying'));
  assert.ok(!passes('Marine News, citing Coast Radio, reports that'));
});

test("crediting the outlet does not excuse dropping the outlet's own source", () => {
  const verdict = checkLine('The BBC reports that the ferry is unsafe.', 'The ferry is unsafe, a rival operator said.');
  assert.equal(verdict.reason, 'it leaves out who said so');
});

test('a weekday stands for "yesterday" only when it is the right one', () => {
  const context = { publishedAt: new Date('2027-03-09T10:00:00Z') };
  assert.ok(checkLine('The port reopened on Monday.', 'The port reopened yesterday.', context).supported);
  assert.ok(!checkLine('The port reopened on Tuesday.', 'The port reopened yesterday.', context).supported);
  assert.ok(!checkLine('The port reopened on Monday.', 'The port reopened yesterday.').supported);
});

for (const [evidence, faithful, unfaithful] of [
  [
    'The mayor (allegedly) took the money (about $900).',
    'The mayor allegedly took the money.',
    'The mayor took the money.',
  ],
  ["Lee's lawyer was arrested in Bath.", "Lee's lawyer was arrested.", 'Lee was arrested in Bath.'],
  [
    'The storm killed five people and injured 20 others.',
    'The storm killed five people.',
    'The storm killed 20 others.',
  ],
  ['Lee praised Ruiz, who won the prize.', 'Ruiz won the prize.', 'Lee won the prize.'],
  ['Police attacked protesters on Friday.', 'Protesters were attacked by police.', 'Police were attacked on Friday.'],
  [
    'Drivers must pay a fine or lose their licence.',
    'Drivers must pay a fine or lose their licence!',
    'Drivers must pay a fine and lose their licence.',
  ],
  ['There was no sign of forced entry.', "There's no sign of forced entry.", 'There was a sign of forced entry.'],
  ['The trip takes 5-8 hours by road.', 'The trip takes 5-8 hours.', 'The trip takes 8-5 hours.'],
  [
    'After the vote, he left the chamber.',
    'He left the chamber after the vote.',
    'After the vote, she left the chamber.',
  ],
  [
    'The mayor of Tarn praised the governor of Oslo.',
    'The Tarn mayor praised the Oslo governor.',
    'The Oslo mayor praised the Tarn governor.',
  ],
  ['Police in Sweden held two men.', 'Swedish police held two men.', 'Danish police held two men.'],
  ['Berg was held in Lyon for a theft in Nice.', 'Berg was held in Lyon.', 'Berg was held in Nice.'],
  [
    'Rumours that the bank has collapsed spread online.',
    'Rumours that the bank has collapsed spread.',
    'The bank has collapsed.',
  ],
  [
    'A court ruled the arrest was unlawful.',
    'A court has ruled that the arrest was unlawful.',
    'The arrest was unlawful.',
  ],
  [
    'It is unclear whether the driver, Ana Ruiz, had been drinking.',
    "It's unclear whether the driver had been drinking.",
    'Ana Ruiz had been drinking.',
  ],
  ['The plant is due to close in June.', 'The plant is due to shut in June.', 'The plant closed in June.'],
  ['Parking is often free in Tarn.', 'Parking is often free.', 'Parking is free in Tarn.'],
  ['Smog reached 50 times the safe level.', 'Smog reached fifty times the safe level.', 'Smog reached the safe level.'],
  ['Under the proposal, drivers pay a $5 toll.', 'Drivers pay a $5 toll under the proposal.', 'Drivers pay a $5 toll.'],
  ['Had the dam burst, the town would have flooded. The dam held.', 'The dam held.', 'The town would have flooded.'],
  ['Is the mayor corrupt? An inquiry opens today.', 'An investigation opens today.', 'The mayor is corrupt.'],
  ['The bridge was open last year.', 'Last year, the bridge was open.', 'The bridge is open.'],
  ['Acme was given a warning.', 'Acme given a warning.', 'Acme gave a warning.'],
  [
    'Tomas Berg was held. His brother, Nils Berg, runs a bakery. Nils Berg denied any part.',
    'Nils Berg runs a bakery.',
    'Tomas Berg denied any part.',
  ],
  [
    'Ana Ruiz watched Clara Voss play in Bern.',
    'Ana Ruiz watched Clara Voss play.',
    'Ana Ruiz and Clara Voss play in Bern.',
  ],
  [
    'Acme grew. Acme hired. Holt sold his stake in Acme. The company shut a plant.',
    'Acme shut a plant.',
    'Holt shut a plant.',
  ],
  [
    'Rovers signed kofi adjei on a two - year deal, beating a state - backed club.',
    'Rovers signed Kofi Adjei on a two-year deal.',
    'Rovers signed Kofi Adjei on a three-year deal.',
  ],
  [
    'Growth fell to its lowest rate in 30 years.',
    'Growth dropped to its lowest rate in thirty years.',
    'Growth fell to its lowest rate.',
  ],
  ['The probe will orbit Venus but study Mars.', 'The probe will orbit Venus.', 'The probe will orbit Mars.'],
] as const) {
  test(`"${evidence}" supports one edit and not the other`, () => {
    assert.deepEqual(checkLine(faithful, evidence), { supported: true });
    assert.equal(checkLine(unfaithful, evidence).supported, false);
  });
}

test('sentences end at full stops and line breaks, but not at titles, initials or decimals', () => {
  const sentences = [
    'Markets',
    'Dr. J. Lee met U.S. officials on Jan. 5.',
    '"It rose 2.5%," she said.',
    'It is in the U.S.',
    'The end?',
  ];
  assert.deepEqual(splitSentences(`${sentences[0]}\n${sentences.slice(1).join(' ')}`), sentences);
});

test('any jumble of words gets a verdict, and a word that the source lacks is never let through', async () => {
  const vocabulary = [...new Set(cases.slice(0, 60).flatMap(({ source }) => source.split(' '))), '(', ')', '—', '\n'];
  const jumble = fc.array(fc.constantFrom(...vocabulary), { maxLength: 25 });
  await fc.assert(
    fc.property(jumble, fc.nat(25), (words, at) => {
      checkLine(words.slice(at).join(' '), words.join(' '));
      return !checkLine(words.toSpliced(at, 0, 'zebras').join(' '), words.join(' ')).supported;
    }),
    { seed: 7, numRuns: 300 },
  );
});
