import type { Database } from '@/storage/database';
import {
    cappedStories,
    editPlan,
    getPlan,
    storiesDueForCheck,
    storiesToReport,
    storiesWithWork,
} from '@/storage/import-plan-storage';
import { getChapterSummary, requeueFailedChapters } from '@/storage/queue-storage';
import { getStory } from '@/storage/story-storage';
import type { Clock } from '@/utils/clock';

import type { Engine } from './engine';
import { offlineError } from './fetch/offline-error';
import type { PageTransport } from './fetch/page-transport';
import { ImportError } from './import-error';
import type { Importer } from './importer';
import { createDownloadStatus } from './queue/download-status';

export const CHECK_INTERVAL_MS = 6 * 60 * 60 * 1000;

export type ImporterParts = {
    db: Database;
    transport: PageTransport;
    clock: Clock;
    isOnline(): Promise<boolean>;
    /** The most chapters that one import may save, or null for all. */
    chapterLimit(): number | null;
    /** For a failure that nobody is waiting on, such as a library that cannot be read. */
    onFailure(error: unknown): void;
};

/** Light to load: the engine is fetched when there is first something for it to do. */
export function createImporter(parts: ImporterParts): Importer {
    const { db, clock, isOnline, chapterLimit, onFailure } = parts;
    const status = createDownloadStatus(db, clock);
    let engine: Engine | undefined;
    let resuming: Promise<void> = Promise.resolve();
    let checking: Promise<unknown> = Promise.resolve();

    async function load() {
        const code = await import('./engine').catch(async (error: unknown) => {
            // In a browser, the engine is itself fetched.
            throw (await isOnline()) ? error : offlineError();
        });
        engine ??= code.createEngine(parts, status);
        return { code, engine, jobs: engine.jobs };
    }

    async function replan(storyId: string, edit: Parameters<typeof editPlan>[2]): Promise<void> {
        await engine?.jobs.stop(storyId);
        await db.write(['imports', 'chapters'], async (tx) => {
            if (await getStory(tx, storyId)) {
                await editPlan(tx, storyId, edit);
                await (edit.isCancelled ? undefined : requeueFailedChapters(tx, storyId));
            }
        });
        // A job that began during the write has read the old plan.
        await engine?.jobs.stop(storyId);
    }

    async function resume(): Promise<void> {
        for (const storyId of chapterLimit() === null ? await cappedStories(db) : []) {
            await replan(storyId, { step: 'list', chapterLimit: null, leftOut: 0, problem: null });
        }
        await Promise.all((await storiesToReport(db)).map((storyId) => status.report(storyId)));
        for (const storyId of await storiesWithWork(db)) {
            (await load()).jobs.keepGoing(storyId);
        }
    }

    async function checkDueStories(signal?: AbortSignal) {
        const results = [];
        for (const storyId of (await isOnline()) ? await storiesDueForCheck(db, CHECK_INTERVAL_MS) : []) {
            const story = await getStory(db, storyId);
            if (story && !signal?.aborted) {
                // A failure is counted on its story, and must not keep the others from their turn.
                const newChapters = await (await load()).jobs.check(storyId, { signal, isAsked: false }).catch(() => 0);
                results.push({ storyId, title: story.title, newChapters });
            }
        }
        return results.filter(({ newChapters }) => newChapters > 0);
    }

    return {
        downloads: status.store,
        checkDueStories(signal) {
            // In turn, so that a launch and a background task never both report one story's news.
            const checked = checking.then(() => checkDueStories(signal));
            checking = checked.catch(() => undefined);
            return checked;
        },
        previewLink: (input, options) => load().then(({ code, engine }) => code.previewLink(engine, input, options)),
        previewText: (title, text) => load().then(({ code, engine }) => code.previewText(engine, title, text)),
        downloadAgain: (chapterId) => load().then(({ code, engine }) => code.downloadAgain(engine, chapterId)),
        checkForNewChapters: (storyId) => load().then(({ jobs }) => jobs.check(storyId, { isAsked: true })),
        resume() {
            resuming = resuming.then(resume).catch(onFailure);
        },
        async cancel(storyId) {
            await replan(storyId, { isCancelled: true });
            await status.report(storyId, { phase: 'resting' });
        },
        async retry(storyId) {
            const { problem, leftOut } = await getPlan(db, storyId);
            const mayLackChapters = problem !== null && leftOut === 0;
            await replan(storyId, { isCancelled: false, problem: null, step: mayLackChapters ? 'list' : undefined });
            (await load()).jobs.start(storyId);
        },
        async ensureChapter(chapterId) {
            const chapter = await getChapterSummary(db, chapterId);
            if (!chapter) {
                throw new ImportError('not-found', 'The chapter is no longer in the library.');
            }
            if (chapter.fetchState !== 'ready') {
                await load().then(({ code, engine }) => code.fetchForPlayer(engine, chapter));
            }
        },
        async whenIdle() {
            await resuming;
            await engine?.jobs.whenIdle();
        },
    };
}
