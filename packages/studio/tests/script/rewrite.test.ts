import assert from 'node:assert/strict';
import { test } from 'node:test';
import { questionFault } from '../../src/script/rewrite/question.ts';
import { isHarmlessRemark } from '../../src/script/rewrite/remark.ts';
import { isWholeHeadline } from '../../src/script/rewrite/turn.ts';

const HEARD = [
  { text: 'A man has admitted threatening Mayor Ana Ruiz.', question: null },
  { text: 'The man called her office twice.', question: 'What did he do?' },
];
const ANSWER = 'Judge Tom Okafor will sentence the man in March.';

const QUESTIONS: Record<string, string | null> = {
  'When will the man be sentenced?': null,
  'Tell me more.': 'is not one short question',
  'Will he be sentenced?': 'asks for yes or no',
  'What did he do?': 'was asked before',
  'What do you make of the man?': 'asks the other host about themselves',
  'What did the judge decide about the man?': 'gives its answer away',
  'Who is the man?': 'is not answered',
  'What happened to the man?': 'is not answered',
  'How much money did the man demand?': 'assumes something',
  'When did the man attack?': 'assumes something',
  'Why was the man not sentenced?': 'assumes something',
  'What will Okafor do?': 'gives its answer away',
  'How long will the man wait?': 'is not answered',
  'Why will the man be sentenced?': 'is not answered',
  'What does that mean?': 'is not answered',
};
for (const [question, fault] of Object.entries(QUESTIONS)) {
  test(`“${question}” ${fault ?? 'may be asked'}`, () => assert.equal(questionFault(question, ANSWER, HEARD), fault));
}

test('a headline’s sentence is refused when it is broken, or leaves something out', () => {
  const headline = 'Ferry stops after storm.';
  assert.ok(isWholeHeadline('The ferry has stopped after a storm.', headline));
  for (const line of [
    '',
    'The ferry has stopped after a storm',
    '<think>',
    'The ferry has “stopped after a storm.',
    'The ferry has stopped.',
  ]) {
    assert.ok(!isWholeHeadline(line, headline), line);
  }
});

test('a remark is a short wish about the story, with no news and no harm in it', () => {
  const heard = 'A baker has made the longest baguette in the world.';
  assert.ok(isHarmlessRemark("I'd love a slice of that baguette.", heard));
  for (const remark of [
    "I'd love a holiday.",
    "I'd love a baguette from Paris.",
    "I'd love to kill that baker.",
    "I'd love that baguette. It is cheap.",
  ]) {
    assert.ok(!isHarmlessRemark(remark, heard), remark);
  }
});
