import { ImportError } from '@/import/import-error';

import type { PlayerSetup } from './player-setup';

const RETRY_MS = 5000;
const PATIENCE_MS = 5 * 60_000;

function mayPass(error: unknown): boolean {
    return error instanceof ImportError && (error.kind === 'offline' || error.kind === 'unreachable');
}

/** In a pocket it waits out a tunnel. On screen it fails at once, because there the reason can be read. */
export async function downloadChapter(setup: PlayerSetup, chapterId: string, isAwaited: () => boolean): Promise<void> {
    const { clock } = setup;
    const givesUpAt = clock.now() + PATIENCE_MS;
    for (;;) {
        try {
            return await setup.ensureChapter(chapterId);
        } catch (error) {
            if (!mayPass(error) || setup.isInForeground() || !isAwaited() || clock.now() >= givesUpAt) {
                throw error;
            }
        }
        await clock.sleep(RETRY_MS);
    }
}
