import type { StoreApi } from 'zustand/vanilla';

export const FREE_IMPORT_CAP = 50;

/** What the Import screen shows before anything is saved. */
export type ImportPreview = {
    title: string;
    author: string | null;
    language: string;
    chapterCount: number;
    /** False while more may be found: the screen then says "N so far". */
    isCountFinal: boolean;
    /** The first 300 characters of chapter 1. */
    excerpt: string;
    /** Set where the link led to one chapter of the story. `index` is null until its place is known. */
    linkedChapter: { title: string; index: number | null } | null;
    /** False where listening may start at a chapter whose place is unknown. Under a cap, it takes one of the places. */
    isStartPlaced: boolean;
    /** The story is in the library already, and `confirm` opens it at the linked chapter. */
    isInLibrary: boolean;
    /** Set where the free cap leaves chapters out. */
    cap: ImportCap | null;
    /** Saves the story, starts its downloads, and says where listening begins. */
    confirm(): Promise<{ storyId: string; chapterId: string }>;
};

export type ImportCap = { leftOut: number; isLeftOutFinal: boolean; linkedChapterLeftOut: boolean };

export type LinkOptions = {
    signal?: AbortSignal;
    /** The listener has agreed to pass the site's adult gate. */
    allowAdult?: boolean;
    onProgress?(step: 'page' | 'contents' | 'first-chapter'): void;
};

export type StoryDownloads = {
    activity: 'discovering' | 'downloading' | 'offline' | 'cancelled' | 'idle';
    ready: number;
    failed: number;
    total: number;
    isTotalFinal: boolean;
    cap: ImportCap | null;
    /** Why the chapter list is incomplete, if it is. */
    problem: string | null;
};

/** Every failure is an `ImportError`. */
export type Importer = {
    /** By story id. A story with nothing to report may be absent. */
    downloads: StoreApi<Record<string, StoryDownloads>>;
    /** Takes a link, or shared text that holds one. */
    previewLink(input: string, options?: LinkOptions): Promise<ImportPreview>;
    previewText(title: string, text: string): Promise<ImportPreview>;
    /** Carries on with what is queued: call it at launch, on reconnecting, and after Pro is bought. */
    resume(): void;
    cancel(storyId: string): Promise<void>;
    /** Undoes `cancel`, and queues the story's failed chapters again. */
    retry(storyId: string): Promise<void>;
    /** Resolves once the chapter's text is stored, fetching it ahead of all else. It needs no timer. */
    ensureChapter(chapterId: string): Promise<void>;
    downloadAgain(chapterId: string): Promise<void>;
    /** Resolves with the number of new chapters. */
    checkForNewChapters(storyId: string): Promise<number>;
    /** Checks each auto-import story whose last check is over six hours old, and names those that gained chapters. */
    checkDueStories(signal?: AbortSignal): Promise<{ storyId: string; title: string; newChapters: number }[]>;
    /** Resolves once no story is being downloaded. */
    whenIdle(): Promise<void>;
};
