import { expect, test } from 'vitest';
import { findLanAddress } from './find-lan-address';

const lo = [{ address: '127.0.0.1', family: 'IPv4', internal: true }];
const docker0 = [{ address: '172.17.0.1', family: 'IPv4', internal: false }];
const wlan0 = [
  { address: 'fe80::1', family: 'IPv6', internal: false },
  { address: '192.168.1.20', family: 'IPv4', internal: false },
];

test('returns the IPv4 address of a physical interface', () => {
  expect(findLanAddress({ lo, docker0, wlan0 })).toBe('192.168.1.20');
});

test('returns undefined without a network', () => {
  expect(findLanAddress({ lo, docker0 })).toBeUndefined();
});
