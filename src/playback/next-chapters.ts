import type { Chapter } from '@/models/chapter';
import { getChapter, neighbourChapters } from '@/storage/chapter-storage';

import { hasText, isSameContent } from './chapter-state';
import type { PlayerSetup } from './player-setup';

/** Fetches and loads the chapter that follows, so that reading can run into it without a gap. */
export type NextChapters = {
    /** Null until it is at hand. Asking is what fetches it. */
    after(chapter: Chapter): Chapter | null;
    /** Looks at the database again, and says whether a chapter that was handed out no longer follows. */
    recheck(chapter: Chapter): Promise<boolean>;
};

type Entry = { next: Chapter | null; retryAt: number };

const RETRY_MS = 20_000;

export function createNextChapters({ database, clock, ensureChapter }: PlayerSetup): NextChapters {
    const entries = new WeakMap<Chapter, Entry>();

    async function load(chapter: Chapter): Promise<Chapter | null> {
        const [next] = await neighbourChapters(database, chapter.id, 'next');
        if (next && !hasText(next)) {
            await ensureChapter(next.id);
        }
        return next ? getChapter(database, next.id) : null;
    }

    async function fill(chapter: Chapter): Promise<void> {
        const entry: Entry = { next: null, retryAt: Infinity };
        entries.set(chapter, entry);
        // A failure is reported if the listener gets there before a later try has worked.
        const next = await load(chapter).catch(() => null);
        entry.next = next && hasText(next) ? next : null;
        entry.retryAt = entry.next ? Infinity : clock.now() + RETRY_MS;
    }

    async function recheck(chapter: Chapter): Promise<boolean> {
        const [summary] = await neighbourChapters(database, chapter.id, 'next');
        const handedOut = entries.get(chapter)?.next;
        if (handedOut && isSameContent(handedOut, summary)) {
            return entries.has(handedOut) && recheck(handedOut);
        }
        if (handedOut || (summary && hasText(summary))) {
            entries.delete(chapter);
        }
        return Boolean(handedOut);
    }

    return {
        after(chapter) {
            const entry = entries.get(chapter);
            if (!entry || clock.now() >= entry.retryAt) {
                void fill(chapter);
            }
            return entry?.next ?? null;
        },
        recheck,
    };
}
