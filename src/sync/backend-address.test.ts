import fc from 'fast-check';
import { expect, test } from 'vitest';

import { parseBackendAddress } from './backend-address';

test.each([
    [' Sync.Example.com/ ', 'https://sync.example.com'],
    ['https://example.com:8443/reader/api//', 'https://example.com:8443/reader/api'],
    ['http://localhost:8081/api', 'http://localhost:8081/api'],
    ['http://192.168.1.20:8787', 'http://192.168.1.20:8787'],
    ['http://172.31.0.1', 'http://172.31.0.1'],
    ['http://nas.local', 'http://nas.local'],
    ['http://[fd12::1]:8787', 'http://[fd12::1]:8787'],
])('reads %s', (typed, address) => {
    expect(parseBackendAddress(typed)).toBe(address);
});

test.each(['http://example.com', 'http://172.32.0.1', 'http://10.0.0.1.example.com', 'http://localhost.example.com'])(
    'wants https for %s',
    (typed) => expect(() => parseBackendAddress(typed)).toThrow('needs an https:// address'),
);

test.each(['', 'not an address', 'ftp://example.com', 'http://localhost@example.com', 'you@example.com'])(
    'refuses "%s"',
    (typed) => expect(() => parseBackendAddress(typed)).toThrow('Type the address of a sync server'),
);

test('leaves its own result as it is', () => {
    const isSettled = (url) => parseBackendAddress(parseBackendAddress(url)) === parseBackendAddress(url);
    fc.assert(fc.property(fc.webUrl({ validSchemes: ['https'] }), isSettled), { seed: 1, numRuns: 50 });
});
