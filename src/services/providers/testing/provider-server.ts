import { serveOnLoopback } from '../../../../cli/launcher/loopback-server';
import { createClock } from '../../../utils/clock';
import { PROVIDER_REPLIES, speechLines } from './provider-replies';

export const GOOD_KEY = 'sk-good-5f1c9a77d2e04b38';
export const BAD_KEY = 'sk-wrong-0b6e41c8a93d7f25';

/** In pieces of an odd length, which split lines and characters anywhere. */
function trickle(text: string, isCut: boolean) {
    const whole = Buffer.from(text);
    const bytes = isCut ? whole.subarray(0, Math.floor(whole.length / 2) | 1) : whole;
    const pieceLength = Math.floor(bytes.length / 23) | 1;
    let sent = 0;
    return new ReadableStream({
        async pull(stream) {
            await new Promise(setImmediate);
            stream.enqueue(bytes.subarray(sent, (sent += pieceLength)));
            if (sent >= bytes.length) {
                stream.close();
            }
        },
    });
}

/** A stand-in for all four providers, over HTTP on loopback. `https://HOST/PATH` is served at `/HOST/PATH`. */
export async function startProviderServer() {
    const providers = {
        requests: [],
        /** What goes wrong with the paid calls to come, one entry each: undefined for nothing. */
        faults: [],
        answer: '{}',
        timesRestart: false,
        /** The requests that carried text. */
        paid: () => providers.requests.filter(({ body }) => body),
        localAddress: (url: string) => url.replace('https://', `${server.origin}/`),
        network: {
            fetch: (url, options) => fetch(providers.localAddress(url), options),
            clock: createClock(),
            isOnline: async () => true,
        },
        close: () => server.close(),
    };

    const refuse = ([status, body]) => Response.json(body, { status });

    async function answer(request: Request): Promise<Response> {
        const { pathname, searchParams: query } = new URL(request.url);
        const [, host, path] = /^\/([^/]+)(.*)/.exec(pathname);
        const replies = PROVIDER_REPLIES[host];
        const body = request.method === 'POST' ? await request.json() : null;
        providers.requests.push({ host, path, query: String(query), body, signal: request.signal });

        const key = replies.keyOf(request.headers) ?? '';
        if (key !== GOOD_KEY) {
            return refuse(replies.badKey(key));
        }
        if (!body && path === replies.listPath) {
            return Response.json(replies.list(query));
        }
        if (!body || !replies.workPath.test(path) || !replies.isValid(body, query)) {
            return new Response('No such call.', { status: 404 });
        }
        const fault = providers.faults.shift();
        if (fault === 'silence') {
            return new Promise(() => {});
        }
        if (fault === 'redirect') {
            return Response.redirect(`${server.origin}/${host}/elsewhere`, 307);
        }
        if (replies[fault]) {
            return refuse(replies[fault](key));
        }
        const text = replies.answer
            ? JSON.stringify(replies.answer(providers.answer, fault))
            : speechLines(body.text, providers.timesRestart);
        return new Response(trickle(text, fault === 'cutStream'));
    }

    const server = await serveOnLoopback(answer);
    return providers;
}
