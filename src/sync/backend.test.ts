import { createServer } from 'node:http';

import { afterEach, expect, test, vi } from 'vitest';

import { connectToBackend } from './backend';

afterEach(() => void vi.useRealTimers());

test('follows no redirect, so the token goes nowhere else', async () => {
    const paths = [];
    const server = createServer((request, response) => {
        paths.push(request.url);
        response.writeHead(307, { Location: '/elsewhere', Connection: 'close' }).end();
    });
    await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
    const backend = connectToBackend({ address: `http://127.0.0.1:${server.address().port}`, token: 't' });
    await expect(backend.pull(0)).rejects.toThrow('answered with error 307');
    server.close();
    expect(paths).toEqual(['/sync?since=0']);
});

test('gives up on a slow server, and waits longer the next time', async () => {
    vi.useFakeTimers({ now: 0 });
    const fetch = ({ signal }) =>
        new Promise((_, reject) => signal.addEventListener('abort', () => reject(signal.reason)));
    const backend = connectToBackend({ address: 'http://localhost', http: { adapter: 'fetch', env: { fetch } } });
    for (const seconds of [20, 60]) {
        const failure = backend.pull(0).catch(({ message }) => [message, Date.now() / 1000]);
        await vi.runAllTimersAsync();
        expect(await failure).toEqual(['The sync server is slow to answer.', seconds]);
    }
});
