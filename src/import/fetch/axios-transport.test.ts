import { once } from 'node:events';
import { createServer } from 'node:http';

import { afterAll, expect, onTestFinished, test } from 'vitest';

import { serveSite } from '../testing/fixture-site';
import { createAxiosTransport } from './axios-transport';
import { MAX_PAGE_BYTES } from './page-transport';

const server = await serveSite(({ path, form, cookie }) => {
    const replies = {
        '/old': () => ({ status: 301, headers: { location: '/new', 'set-cookie': 'visitor=1' } }),
        '/new': () => `cookie: ${cookie}`,
        '/form': () => form?.get('name'),
        '/busy': () => ({ status: 429, headers: { 'retry-after': '7' } }),
        '/huge': () => 'x'.repeat(MAX_PAGE_BYTES + 1),
    };
    return replies[path]();
});
afterAll(server.close);

const get = (path, form?) => createAxiosTransport()({ url: server.origin + path, form });

test('a redirect keeps the fragment and no cookie', async () => {
    const reply = await get('/old#post-4');

    expect(reply.url).toBe(`${server.origin}/new#post-4`);
    expect(Buffer.from(reply.bytes).toString()).toBe('cookie: undefined');
});

test('a form is posted', async () => {
    expect(Buffer.from((await get('/form', { name: 'a&b é' })).bytes).toString()).toBe('a&b é');
});

test('any status is a reply', async () => {
    expect(await get('/busy')).toMatchObject({ status: 429, retryAfter: '7' });
});

test('a page over 20 MB is refused', async () => {
    await expect(get('/huge')).rejects.toMatchObject({ kind: 'too-large' });
});

test('a site that never answers is unreachable', async () => {
    const silent = createServer(() => undefined).listen(0, '127.0.0.1');
    onTestFinished(() => void silent.close());
    await once(silent, 'listening');
    const url = `http://127.0.0.1:${silent.address().port}/`;

    await expect(createAxiosTransport({ timeout: 50 })({ url })).rejects.toMatchObject({ kind: 'unreachable' });
});
