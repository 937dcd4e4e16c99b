import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findAddress } from '../src/share/address.ts';

const CASES = {
  'https://news.example/a?b=1#c': 'https://news.example/a?b=1#c',
  'Ferry fares fall\nhttps://news.example/ferry via @courier': 'https://news.example/ferry',
  'Have you seen this (https://news.example/ferry)?': 'https://news.example/ferry',
  '“https://news.example/ferry”, she wrote.': 'https://news.example/ferry',
  'See https://wiki.example/Mercury_(planet).': 'https://wiki.example/Mercury_(planet)',
  'from news.example/ferry today': 'https://news.example/ferry',
  'www.news.example': 'https://www.news.example',
  'Nothing here.Really, and/or nowhere.': null,
};

for (const [text, address] of Object.entries(CASES)) {
  test(`finds ${address ?? 'no address'} in ${JSON.stringify(text)}`, () => assert.equal(findAddress(text), address));
}
