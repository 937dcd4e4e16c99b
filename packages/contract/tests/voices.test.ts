import assert from 'node:assert/strict';
import { test } from 'node:test';
import { VOICE_IDS, VOICES } from '../src/index.ts';

test('each voice has a description of its own, with the accent and sex that its id gives', () => {
  assert.equal(new Set(VOICE_IDS.map((id) => VOICES[id].description)).size, 8);
  for (const id of VOICE_IDS) {
    const start = `${id[0] === 'b' ? 'British' : 'American'} ${id[1] === 'f' ? 'woman' : 'man'}`;
    assert.ok(VOICES[id].description.startsWith(start), id);
  }
});
