import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

export type FixtureRequest = { path: string; query: URLSearchParams; form: URLSearchParams | null; cookie?: string };
export type FixtureReply = { status?: number; body?: string; headers?: Record<string, string> };
/** Returns a page's HTML, a whole reply, or nothing for a 404. */
export type FixtureSite = (request: FixtureRequest) => string | FixtureReply | false | null | undefined;

const PEOPLE = ['Maren', 'the ferryman', 'Old Tobit', 'her brother', 'the warden', 'Isolde', 'a stranger'];
const DEEDS = ['carried', 'mended', 'counted', 'hid', 'traded', 'studied', 'dropped', 'guarded'];
const THINGS = ['the lantern', 'a bent key', 'the last map', 'two apples', 'the ledger', 'a coil of rope'];

/** Paragraphs that share no sentence with those of another `mark`. */
export function paragraphsOf(mark: number | string, count = 6): string[] {
    return Array.from({ length: count }, (_, at) => {
        const deed = (turn: number) =>
            `${PEOPLE[(at + turn) % 7]} ${DEEDS[(at * 3 + turn) % 8]} ${THINGS[(at + turn * 2) % 6]}`;
        return `On day ${mark} of the crossing, ${deed(0)} while the river rose under the bridge. By the evening of day ${mark}, ${deed(1)}, and nobody in the village thought to ask why it mattered so much.`;
    });
}

export function proseOf(mark: number | string, count?: number): string {
    return paragraphsOf(mark, count)
        .map((paragraph) => `<p>${paragraph}</p>`)
        .join('\n');
}

export function htmlPage(title: string, body: string, head = ''): string {
    return `<!doctype html><html lang="en"><head><meta charset="utf-8"><title>${title}</title>${head}</head><body>${body}</body></html>`;
}

export function link(href: string | false | undefined, label: string, attributes = ''): string {
    return href ? `<a href="${href}" ${attributes}>${label}</a>` : '';
}

export function range(first: number, last: number): number[] {
    return Array.from({ length: Math.max(0, last - first + 1) }, (_, at) => first + at);
}

export function answer(
    site: FixtureSite,
    url: URL,
    form: URLSearchParams | null,
    cookie?: string,
): Required<FixtureReply> {
    const reply = site({ path: url.pathname, query: url.searchParams, form, cookie }) || { status: 404 };
    const { status = 200, body = '', headers } = typeof reply === 'string' ? ({ body: reply } as FixtureReply) : reply;
    return { status, body, headers: { 'content-type': 'text/html; charset=utf-8', ...headers } };
}

/** Serves a site on loopback. `requests` lists each path and query that was asked for. */
export async function serveSite(site: FixtureSite) {
    const requests: string[] = [];
    const server = createServer(async (request, response) => {
        requests.push(request.url!);
        const form = request.method === 'POST' ? new URLSearchParams(await text(request)) : null;
        const { status, headers, body } = answer(
            site,
            new URL(request.url!, 'http://127.0.0.1'),
            form,
            request.headers.cookie,
        );
        response.writeHead(status, headers).end(body);
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    return {
        origin: `http://127.0.0.1:${(server.address() as { port: number }).port}`,
        requests,
        close() {
            server.closeAllConnections();
            server.close();
        },
    };
}
