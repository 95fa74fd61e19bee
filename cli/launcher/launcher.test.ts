import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { get } from 'node:http';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { startLauncher } from './launcher';
import { serveOnLoopback } from './loopback-server';

const LATE_SCRIPT = `/_expo/static/js/web/late-${'0'.repeat(32)}.js`;
const GBK_BYTES = new Uint8Array([0xb5, 0xda, 0xd2, 0xbb, 0xd5, 0xc2]);

let launcher, allowed, forbidden, webFolder;
let allowedRequests, forbiddenRequests;

beforeAll(async () => {
    forbidden = await serveOnLoopback((request) => {
        forbiddenRequests.push(request);
        return new Response('private');
    });
    allowed = await serveOnLoopback(async (request) => {
        allowedRequests.push({ headers: request.headers, body: await request.text() });
        const target = new URL(request.url).searchParams.get('to');
        const headers = { 'content-type': 'text/html; charset=gbk', 'set-cookie': 'site=1' };
        return target ? Response.redirect(target) : new Response(GBK_BYTES, { headers });
    });
    webFolder = mkdtempSync(join(tmpdir(), 'reader-web-'));
    writeFileSync(join(webFolder, 'index.html'), 'the app');
    mkdirSync(join(webFolder, dirname(LATE_SCRIPT)), { recursive: true });
    writeFileSync(join(webFolder, LATE_SCRIPT), 'late code');
    launcher = await startLauncher({ webFolder, port: 0, allowedHosts: [allowed.host] });
});

beforeEach(() => {
    allowedRequests = [];
    forbiddenRequests = [];
});

afterAll(async () => {
    await Promise.all([launcher.close(), allowed.close(), forbidden.close()]);
    rmSync(webFolder, { recursive: true });
});

async function relay(request, headers = { origin: launcher.origin }) {
    const response = await fetch(`${launcher.origin}/relay`, {
        method: 'POST',
        headers,
        body: JSON.stringify(request),
    });
    const reply = JSON.parse(decodeURIComponent(response.headers.get('x-relay-reply')));
    return { response, reply, bytes: new Uint8Array(await response.arrayBuffer()) };
}

describe('the relay', () => {
    test("passes on a page's bytes, type and final address, as data that no browser would render", async () => {
        const { response, reply, bytes } = await relay({ url: `${allowed.origin}/?to=${allowed.origin}/moved` });

        expect(bytes).toEqual(GBK_BYTES);
        expect(reply).toMatchObject({
            url: `${allowed.origin}/moved`,
            status: 200,
            contentType: 'text/html; charset=gbk',
        });
        expect(response.headers.get('content-type')).toBe('application/octet-stream');
    });

    test('posts a form', async () => {
        await relay({ url: allowed.origin, form: { action: 'list', story: 'a&b' } });

        expect(allowedRequests[0].body).toBe('action=list&story=a%26b');
    });

    test('reaches the sample site with no option', async () => {
        const [sample] = await (await fetch(`${launcher.origin}/samples`)).json();

        expect(new TextDecoder().decode((await relay({ url: sample.url })).bytes)).toContain('The last ferry');
    });

    test.each([
        ['by number', () => forbidden.origin],
        ['by name', () => `http://localhost:${forbidden.port}/`],
        ['as one number', () => `http://2130706433:${forbidden.port}/`],
        ['over https', () => `https://${forbidden.host}/`],
        ['on a later hop', () => `${allowed.origin}/?to=${allowed.origin}/?to=${forbidden.origin}`],
    ])('refuses a private address that was not allowed, %s', async (_, url) => {
        const { reply } = await relay({ url: url() });

        expect(reply).toEqual({ kind: 'unreachable', detail: expect.stringContaining('--allow-host') });
        expect(forbiddenRequests).toEqual([]);
    });

    test('refuses what is not http', async () => {
        expect((await relay({ url: `file://${webFolder}/index.html` })).reply.kind).toBe('invalid-url');
    });

    test('carries no cookie or key in either direction', async () => {
        const request = { url: allowed.origin, headers: { Cookie: 'a=1', Authorization: 'Bearer key', Referer: 'r' } };
        const { response } = await relay(request, { origin: launcher.origin, cookie: 'b=2' });
        await relay(request);

        expect(response.headers.get('set-cookie')).toBeNull();
        expect(
            allowedRequests.map(({ headers }) =>
                ['cookie', 'authorization', 'referer'].map((name) => headers.get(name)),
            ),
        ).toEqual([
            [null, null, 'r'],
            [null, null, 'r'],
        ]);
    });

    test.each([
        ['another origin', () => ({ origin: allowed.origin })],
        ['no origin', () => ({})],
    ])('does not answer %s', async (_, headers) => {
        const { response } = await relay({ url: allowed.origin }, headers());

        expect(response.status).toBe(403);
        expect(allowedRequests).toEqual([]);
    });
});

describe('the launcher', () => {
    test('does not answer to another host name', async () => {
        const response = await new Promise((resolve) =>
            get(launcher.origin, { headers: { host: 'other.example' } }, resolve),
        );

        expect(response.resume().statusCode).toBe(403);
    });

    test("serves the app at a screen's address, isolated, and nothing for a missing file", async () => {
        const screen = await fetch(`${launcher.origin}/story/abc`);

        expect(await screen.text()).toBe('the app');
        expect(screen.headers.get('cross-origin-opener-policy')).toBe('same-origin');
        expect(screen.headers.get('cross-origin-embedder-policy')).toBe('credentialless');
        expect((await fetch(`${launcher.origin}/generated/missing.onnx`)).status).toBe(404);
    });

    test('lists the code that loads late, and lets the browser keep it', async () => {
        const script = await fetch(launcher.origin + LATE_SCRIPT);

        expect(await (await fetch(`${launcher.origin}/scripts`)).json()).toEqual([LATE_SCRIPT]);
        expect(await script.text()).toBe('late code');
        expect(script.headers.get('cache-control')).toContain('immutable');
    });

    test('names the cause when its port is taken', async () => {
        await expect(serveOnLoopback(() => new Response(), allowed.port)).rejects.toThrow(
            `Port ${allowed.port} is in use`,
        );
    });
});
