import type { Clock } from '@/utils/clock';

import { ImportError } from '../import-error';
import { isLoopback } from '../links/hosts';

const DEFAULT_PACE_MS = 1000;

type Host = { paceMs: number; lastRequestAt: number; closedUntil: number };

export type Pacer = ReturnType<typeof createPacer>;

/** Spaces out the requests to each host, across all stories. */
export function createPacer(clock: Clock) {
    const hosts = new Map<string, Host>();

    function hostOf(url: URL): Host {
        const host = hosts.get(url.host) ?? { paceMs: DEFAULT_PACE_MS, lastRequestAt: -Infinity, closedUntil: 0 };
        hosts.set(url.host, host);
        return host;
    }

    return {
        setPace(url: URL, paceMs: number): void {
            hostOf(url).paceMs = paceMs;
        },

        close(url: URL, forMs: number): void {
            const host = hostOf(url);
            host.closedUntil = Math.max(host.closedUntil, clock.now() + forMs);
        },

        /** Every request waits out a `Retry-After`, or fails if that is longer than its patience. */
        async takeTurn(url: URL, wait: { isPaced: boolean; patienceMs: number }, signal?: AbortSignal): Promise<void> {
            const host = hostOf(url);
            while (!signal?.aborted) {
                const closedMs = host.closedUntil - clock.now();
                if (closedMs > wait.patienceMs) {
                    const minutes = Math.ceil(closedMs / 60_000);
                    throw new ImportError('unreachable', `${url.host} asked for a pause. Try again in ${minutes} min.`);
                }
                const isPaced = wait.isPaced && !isLoopback(url.hostname);
                const sinceLastMs = Math.abs(clock.now() - host.lastRequestAt);
                const waitMs = Math.max(closedMs, isPaced ? host.paceMs - sinceLastMs : 0);
                if (waitMs <= 0) {
                    host.lastRequestAt = clock.now();
                    return;
                }
                await clock.sleep(waitMs, signal);
            }
        },
    };
}
