import { expect, test } from 'vitest';
import { readSettings } from './settings';

test.each([
  ['', false],
  ['off', false],
  ['true', 'loopback,uniquelocal'],
  ['10.0.0.7, 2001:db8::/32,loopback', '10.0.0.7,2001:db8::/32,loopback'],
])('TRUST_PROXY=%s trusts %s', (TRUST_PROXY, trusted) => {
  expect(readSettings({ TRUST_PROXY }).trustProxy).toBe(trusted);
});

test.each([
  ['PORT', 'eighty'],
  ['PUBLIC_URL', 'rush.example.org'],
  ['DATABASE_URL', 'mysql://localhost/rush'],
  ['TRUST_PROXY', 'proxy.example.org'],
])('a bad %s is refused by name', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(name);
});
