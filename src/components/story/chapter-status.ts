import type { ChapterSummary } from '@/models/chapter';
import { countOf } from '@/utils/count-of';

export function listenedShare({ positionChar, charCount }: ChapterSummary): number {
    return charCount > 0 ? Math.min(1, positionChar / charCount) : 0;
}

/** The line under a chapter's title. */
export function chapterStatus(chapter: ChapterSummary): string {
    if (chapter.fetchState === 'failed') {
        return chapter.fetchError ?? 'The download failed';
    }
    const length = chapter.fetchState === 'pending' ? 'Not downloaded yet' : countOf(chapter.wordCount, 'word');
    if (chapter.status === 'unread') {
        return length;
    }
    const progress = chapter.status === 'read' ? 'Read' : `${Math.floor(listenedShare(chapter) * 100)}%`;
    return `${progress} · ${length}`;
}
