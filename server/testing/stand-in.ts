import { randomUUID } from 'node:crypto';

import type { Store } from '../store';
import { createSyncApp, type SyncAppOptions } from '../sync-app';

/** An HTTP status to answer with, or what goes wrong on the way. A lost reply's request has been carried out. */
export type CannedError = number | 'unreachable' | 'lostReply' | 'slow' | 'captivePortal';

export type StandIn = ReturnType<typeof createStandIn>;

export const STAND_IN_ADDRESS = 'http://localhost';
export const CHEAP_SCRYPT = { N: 16, r: 1, p: 1 };

/** The local stand-in for tests: the real API, called in this process, with errors on demand. */
export function createStandIn(store: Store, options: SyncAppOptions = {}) {
    const boot = () => createSyncApp(store, { scryptCost: CHEAP_SCRYPT, trustProxy: true, ...options });
    const caller = randomUUID();
    let app = boot();

    async function fetch(request: Request, error?: CannedError): Promise<Response> {
        request.headers.set('X-Forwarded-For', caller);
        switch (error) {
            case undefined:
                return app.fetch(request);
            case 'captivePortal':
                return new Response('<h1>Log in to this Wi-Fi</h1>', { headers: { 'Content-Type': 'text/html' } });
            case 'slow':
                return new Promise((_, reject) => {
                    request.signal.addEventListener('abort', () => reject(request.signal.reason));
                });
            case 'lostReply':
                await app.fetch(request);
                throw new TypeError('fetch failed');
            case 'unreachable':
                throw new TypeError('fetch failed');
            default:
                return Response.json({ error: `Canned error ${error}.` }, { status: error });
        }
    }

    return {
        fetch,
        restart() {
            app = boot();
        },
    };
}
