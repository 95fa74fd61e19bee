import { countOf } from '@/utils/count-of';
import type { CacheStatus } from '@/voices/cache/cache-status';

export function cacheSummary({ state, chapterCount, chaptersDone, sizeBytes }: CacheStatus): string {
    const size = `${Math.ceil(sizeBytes / 1e6)} MB`;
    const done = Math.floor(chaptersDone);
    if (state === 'idle') {
        return `Starts when a story in a neural voice has chapters to come${sizeBytes > 0 ? ` · ${size}` : ''}`;
    }
    if (state === 'rendering') {
        return `Voicing chapter ${Math.min(done + 1, chapterCount)} of ${chapterCount} · ${size}`;
    }
    return `${done} of ${countOf(chapterCount, 'chapter')} ready · ${size}`;
}
