import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readSignInLink } from '../src/signIn/link.ts';

const owners = (server: string, code: string | null) => ({ server, code, state: null, error: null });

test("reads the owner's links, also when pasted with the text around them", () => {
  assert.deepEqual(
    readSignInLink('https://radio.example/app/sign-in#code=a_b-1'),
    owners('https://radio.example', 'a_b-1'),
  );
  assert.deepEqual(
    readSignInLink('On a phone: daybrief://sign-in?server=http%3A%2F%2Fradio.example%3A8080&code=xyz\n'),
    owners('http://radio.example:8080', 'xyz'),
  );
});

test('a link may name only the server', () => {
  assert.deepEqual(
    readSignInLink('daybrief://sign-in?server=https://radio.example/'),
    owners('https://radio.example', null),
  );
});

test('names the host that would really be used', () => {
  const server = (address: string) =>
    readSignInLink(`daybrief://sign-in?code=1&server=${encodeURIComponent(address)}`)?.server;
  assert.equal(server('https://radio.example@other.example/'), 'https://other.example');
  assert.equal(server('ftp://radio.example'), null);
});

test('other text is not a link', () => {
  for (const text of ['', 'code=1', 'https://radio.example/app/sign-in', 'https://radio.example/app/sign-in?x=1']) {
    assert.equal(readSignInLink(text), null, text);
  }
});
