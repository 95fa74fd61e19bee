import type { Clock } from '@/utils/clock';

import { ImportError } from '../import-error';
import { isLoopback } from '../links/hosts';
import { withoutFragment } from '../links/source-key';
import { offlineError } from './offline-error';
import type { Pacer } from './pacer';
import type { PageReply, PageRequest, PageTransport } from './page-transport';

export type Network = { transport: PageTransport; clock: Clock; pacer: Pacer; isOnline(): Promise<boolean> };

/** Who is waiting for a request. The player's requests must work with timers frozen, so they never sleep by choice. */
export type Errand = {
    waiter: 'queue' | 'listener' | 'player';
    signal?: AbortSignal;
    /** For a page that is only worth a try: no request is sent once the fetcher has sent this many. */
    mostRequests?: number;
};

// `silentRetries` are for a site that gives no reply at all, where each try may take a whole timeout.
const MANNERS = {
    queue: { unpacedRequests: 0, patienceMs: 120_000, retryWaitsMs: [2000, 4000, 8000], silentRetries: 2 },
    listener: { unpacedRequests: 6, patienceMs: 15_000, retryWaitsMs: [500, 1000, 2000], silentRetries: 1 },
    player: { unpacedRequests: Infinity, patienceMs: 15_000, retryWaitsMs: [0], silentRetries: 1 },
};
const LOOPBACK_WAIT_SHARE = 0.1;
const REMEMBERED_REPLIES = 12;

export function throwIfStopped(signal?: AbortSignal): void {
    if (signal?.aborted) {
        throw new ImportError('unreachable', 'The request was cancelled.');
    }
}

// 445 is Webnovel's own "too many requests".
function isWorthRetrying(status: number): boolean {
    return [408, 425, 429, 445].includes(status) || (status >= 500 && status !== 501);
}

function retryAfterMs({ retryAfter }: PageReply, now: number): number {
    const value = retryAfter?.trim() ?? '';
    return (/^[\d.]+$/.test(value) ? Number(value) * 1000 : Date.parse(value) - now) || 0;
}

/** Polite requests for one piece of work. It remembers its last few replies, so no page is asked for twice. */
export function createPageFetcher({ transport, clock, pacer, isOnline }: Network) {
    const replies = new Map<string, Promise<PageReply>>();
    let sent = 0;

    async function send(key: string, request: PageRequest, { waiter, signal }: Errand): Promise<PageReply> {
        const url = new URL(request.url);
        if (!replies.has(key)) {
            if (!(await isOnline())) {
                throw offlineError();
            }
            const { unpacedRequests, patienceMs } = MANNERS[waiter];
            await pacer.takeTurn(url, { isPaced: sent++ >= unpacedRequests, patienceMs }, signal);
        }
        throwIfStopped(signal);
        // A request is shared only once it is under way, so the player never waits out the queue's pace.
        const shared = replies.get(key);
        const replying = shared ?? transport(request, signal);
        replies.set(key, replying);
        if (replies.size > REMEMBERED_REPLIES) {
            replies.delete(replies.keys().next().value!);
        }
        const reply = await replying;
        return shared && url.hash ? { ...reply, url: withoutFragment(reply.url) + url.hash } : reply;
    }

    /** `read` judges the reply. If it finds the site unreachable, and the status may pass, the request is repeated. */
    async function fetchPage<Page>(request: PageRequest, errand: Errand, read: (reply: PageReply) => Page) {
        const url = new URL(request.url);
        const key = JSON.stringify([withoutFragment(request.url), request.form, request.headers]);
        const { retryWaitsMs, silentRetries } = MANNERS[errand.waiter];
        for (let attempt = 0; ; attempt++) {
            if (!replies.has(key) && sent >= (errand.mostRequests ?? Infinity)) {
                throw new ImportError('unreachable', 'The page was left for later.');
            }
            let reply: PageReply | undefined;
            try {
                reply = await send(key, request, errand);
                return read(reply);
            } catch (error) {
                const isPassing = !reply || isWorthRetrying(reply.status);
                if (isPassing) {
                    replies.delete(key);
                }
                throwIfStopped(errand.signal);
                if (!(error instanceof ImportError && error.kind === 'unreachable' && isPassing)) {
                    throw error;
                }
                if (!(await isOnline())) {
                    throw offlineError();
                }
                pacer.close(url, reply ? retryAfterMs(reply, clock.now()) : 0);
                if (attempt >= (reply ? retryWaitsMs.length : silentRetries)) {
                    throw error;
                }
                const share = isLoopback(url.hostname) ? LOOPBACK_WAIT_SHARE : 1;
                await clock.sleep(retryWaitsMs[attempt]! * share, errand.signal);
            }
        }
    }

    return Object.assign(fetchPage, { countRequests: () => sent });
}
