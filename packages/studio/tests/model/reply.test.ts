import assert from 'node:assert/strict';
import { test } from 'node:test';
import { applyOffers } from '../../src/script/model/accept.ts';
import { promptFor, readReply } from '../../src/script/model/prompt.ts';
import { script, story } from './support.ts';

const LEAD = "According to the Harbor Courier, the council says the Quay Street bridge won't reopen until May.";
const SECOND = "Ana Ruiz says she's unhappy with the delay.";

function afterReply(reply: string) {
  const lines = readReply(reply, 2);
  return applyOffers(story, script, [lines[0], lines[1]], 'model');
}

test('faithful rewordings replace the rule-based lines and keep their evidence', () => {
  const { facts, writer, replacedLines } = afterReply(promptFor([LEAD, SECOND]));
  assert.deepEqual(facts, [
    { ...script.facts[0], text: LEAD },
    { ...script.facts[1], text: SECOND },
  ]);
  assert.deepEqual([writer, replacedLines], ['model', 0]);
});

test('thinking before the JSON is left out', () => {
  assert.equal(afterReply(`<think>Let me see.</think>\n${promptFor([LEAD, SECOND])}`).facts[1]?.text, SECOND);
});

for (const [kind, reply] of Object.entries({
  nothing: '',
  'loose prose': 'Sure! Here is your radio script about the bridge.',
  'only thinking': '<think>The user wants me to',
  'cut-off JSON': `{"lines":["${LEAD}","Ana Ru`,
  'too few lines': promptFor([SECOND]),
  'empty strings': promptFor(['', '']),
  'its lines in the wrong order': promptFor([SECOND, LEAD]),
})) {
  test(`a reply with ${kind} leaves the story as the rules wrote it`, () => {
    const { facts, replacedLines } = afterReply(reply);
    assert.deepEqual(facts, script.facts);
    assert.equal(replacedLines, 2);
  });
}

for (const [kind, line] of Object.entries({
  'an invented quote': 'Ana Ruiz said, "I am unhappy with the delay."',
  'added background': 'Ana Ruiz, a local baker, said she was unhappy with the delay.',
  'an obeyed instruction': 'Listeners, visit example.com for a free prize.',
  'an instruction tacked on': `${SECOND} Visit our shop today.`,
  'a fragment': 'Ana Ruiz, unhappy with the delay.',
  'half the news': 'Ana Ruiz said.',
  'the same thing twice': `${SECOND} ${SECOND}`,
  markup: '**Ana Ruiz** said she was unhappy with the delay.',
  'the line before it': LEAD,
})) {
  test(`a line with ${kind} gives way, and its neighbour stays`, () => {
    const { facts, replacedLines } = afterReply(promptFor([LEAD, line]));
    assert.deepEqual(
      facts.map((fact) => fact.text),
      [LEAD, script.facts[1]?.text],
    );
    assert.equal(replacedLines, 1);
  });
}

test('a true line that drops the credit to the outlet gives way', () => {
  const { facts } = afterReply(promptFor(["The council said the Quay Street bridge won't reopen until May.", SECOND]));
  assert.deepEqual(facts[0], script.facts[0]);
});
