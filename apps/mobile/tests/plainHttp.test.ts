import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isSafeOnPhone } from '../src/network/plainHttp.ts';

test('a phone uses plain HTTP on a home network, and nowhere else', () => {
  const home = ['192.168.1.20:3000', '10.0.0.5', '172.31.0.1', '100.101.2.3', '[fd12::1]', 'nas', 'pi.local'];
  const away = ['172.32.0.1', '100.128.0.1', '203.0.113.9', '[2001:db8::1]', 'radio.example', '10.0.0.5.example'];
  assert.deepEqual(
    [...home, ...away].filter((host) => isSafeOnPhone(`http://${host}`)),
    home,
  );
  assert.ok(away.every((host) => isSafeOnPhone(`https://${host}`)));
});
