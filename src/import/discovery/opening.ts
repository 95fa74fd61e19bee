import type { ImportPlan } from '@/storage/import-plan-storage';
import type { NewChapter } from '@/storage/queue-storage';

/** What is known of a story before it is saved: enough to preview it and to start listening. */
export type Opening = {
    title: string;
    author: string | null;
    /** Where the author is unknown, a page about the story that the preview had no request left for. */
    authorUrl?: string;
    language: string;
    /** Null for pasted text. */
    sourceUrl: string | null;
    excerpt: string;
    /** From chapter 1, as far as they are known without a gap. */
    chapters: NewChapter[];
    /**
     * The chapter that the link led to, or without `isAsked` the one that a walk starts from. Where its place is
     * unknown, `leastIndex` is the earliest that it can be.
     */
    linked: { chapter: NewChapter; index: number | null; leastIndex: number; isAsked: boolean } | null;
    count: number;
    isCountFinal: boolean;
    nextStep: ImportPlan['step'];
    /** Chapters around the linked one that are not in `chapters`. */
    neighbourUrls: string[];
};

const EXCERPT_LENGTH = 300;

export function excerptOf(text: string): string {
    return text.slice(0, EXCERPT_LENGTH).replace(/[\ud800-\udbff]$/, '');
}
