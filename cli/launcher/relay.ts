import { Hono } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { z } from 'zod';

import { createAxiosTransport } from '@/import/fetch/axios-transport';
import { ImportError } from '@/import/import-error';
import { RELAY_REPLY_HEADER, type RelayFailure, type RelayReply } from '@/platform/relay-protocol';
import { errorMessage } from '@/utils/error-message';

import { createPublicAgents } from './public-agents';

const MAX_REQUEST_BYTES = 64 * 1024;

// Anything else, a cookie or a key above all, stays behind.
const FORWARDED_HEADERS = ['accept', 'accept-language', 'referer', 'x-requested-with'];

const requestSchema = z.object({
    url: z.url({ protocol: /^https?$/ }),
    form: z.record(z.string(), z.string()).optional(),
    headers: z.record(z.string(), z.string()).default({}),
});

function relayed(reply: RelayReply | RelayFailure, bytes: Uint8Array = new Uint8Array()): Response {
    return new Response(bytes as BodyInit, {
        headers: {
            // Never the page's own type: a site's markup must not be rendered on the app's origin.
            'content-type': 'application/octet-stream',
            [RELAY_REPLY_HEADER]: encodeURIComponent(JSON.stringify(reply)),
        },
    });
}

function explain(error: unknown): RelayFailure {
    const failure = error instanceof ImportError ? error : new ImportError('unreachable', errorMessage(error));
    if (/is not allowed\. Because/.test(`${failure.detail} ${errorMessage(failure.cause)}`)) {
        return {
            kind: 'unreachable',
            detail: 'That address is on a private network. To allow it, run: npm start -- --allow-host HOST',
        };
    }
    return { kind: failure.kind, detail: failure.detail };
}

/** Fetches pages for the web app, which a browser would not let it do. */
export function createRelay(allowedHosts: readonly string[]): Hono {
    // No proxy from the environment: the agents must see the address that is really asked for.
    const transport = createAxiosTransport({ ...createPublicAgents(allowedHosts), proxy: false });

    return new Hono().post('/', bodyLimit({ maxSize: MAX_REQUEST_BYTES }), async (context) => {
        if (context.req.header('origin') !== new URL(context.req.url).origin) {
            return context.text('The relay answers only the app that this launcher serves.', 403);
        }
        const request = requestSchema.safeParse(await context.req.json().catch(() => null));
        if (!request.success) {
            return relayed({ kind: 'invalid-url', detail: 'Only http and https addresses can be imported.' });
        }
        const headers = Object.entries(request.data.headers).filter(([name]) =>
            FORWARDED_HEADERS.includes(name.toLowerCase()),
        );
        try {
            const { bytes, ...reply } = await transport(
                { ...request.data, headers: Object.fromEntries(headers) },
                context.req.raw.signal,
            );
            return relayed(reply, bytes);
        } catch (error) {
            return relayed(explain(error));
        }
    });
}
