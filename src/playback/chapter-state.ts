import type { ChapterSummary } from '@/models/chapter';

/** A chapter that is being downloaded again can still be heard from the text that it had. */
export function hasText(chapter: ChapterSummary): boolean {
    return chapter.fetchState === 'ready' || chapter.charCount > 0;
}

export function isAtEnd(chapter: ChapterSummary, position: number): boolean {
    return hasText(chapter) && position >= chapter.charCount;
}

/** The chapter's saved place, or its start once it has been heard to the end. */
export function savedPlace(chapter: ChapterSummary): number {
    return isAtEnd(chapter, chapter.positionChar) ? 0 : chapter.positionChar;
}

export function isSameContent(a: ChapterSummary, b: ChapterSummary | null | undefined): boolean {
    return a.id === b?.id && a.contentUpdatedAt === b.contentUpdatedAt && a.charCount === b.charCount;
}

export function within(chapter: ChapterSummary, offset: number): number {
    const whole = Math.max(0, Math.floor(offset) || 0);
    return hasText(chapter) ? Math.min(whole, chapter.charCount) : whole;
}
