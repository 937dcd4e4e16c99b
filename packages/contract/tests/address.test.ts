import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findAddress, nameOfAddress } from '../src/address.ts';

const CASES = {
  'https://news.example/a?b=1#c': 'https://news.example/a?b=1#c',
  'Ferry fares fall\nhttps://news.example/ferry via @courier': 'https://news.example/ferry',
  'Have you seen this (https://news.example/ferry)?': 'https://news.example/ferry',
  '“https://news.example/ferry”, she wrote.': 'https://news.example/ferry',
  'See https://wiki.example/Mercury_(planet).': 'https://wiki.example/Mercury_(planet)',
  'https://wiki.example/Apple_Inc.': 'https://wiki.example/Apple_Inc.',
  'Jeopardy!\r\nhttps://wiki.example/Jeopardy!\r\n': 'https://wiki.example/Jeopardy!',
  'RSS: [news.example/feed]': 'https://news.example/feed',
  '[https://news.example/a](https://news.example/a)': 'https://news.example/a',
  'from news.example/ferry today': 'https://news.example/ferry',
  'www.news.example': 'https://www.news.example',
  'Nothing here.Really, and/or nowhere.': null,
};

for (const [text, address] of Object.entries(CASES)) {
  test(`finds ${address ?? 'no address'} in ${JSON.stringify(text)}`, () => assert.equal(findAddress(text), address));
}

test('a page without a title is named by its site and path, and by nothing that may be secret', () => {
  assert.equal(nameOfAddress('https://pat:pw@www.news.example/Delhi%20air/?key=1'), 'news.example/Delhi air');
  assert.equal(nameOfAddress('https://news.example/100%/a%00b'), 'news.example/100%/a%00b');
  assert.equal(nameOfAddress('https://news.example/a%00b'), 'news.example/a b');
});
