import type { Database } from '@/storage/database';
import { getPlan } from '@/storage/import-plan-storage';
import { getStory } from '@/storage/story-storage';
import { errorMessage } from '@/utils/error-message';

import { hasKind } from '../discovery/refusal';
import { createSiteReader, type SiteReader } from '../discovery/site-reader';
import type { Network } from '../fetch/page-fetcher';
import { ImportError } from '../import-error';
import { checkStory } from '../updates/check-story';
import { advanceStory } from './advance-story';
import type { DownloadStatus, WorkState } from './download-status';
import { type Job, StoryDeleted } from './job';

type Run = { stopper: AbortController; finished: Promise<void>; reader?: SiteReader; isWantedAgain?: boolean };

export type StoryJobs = ReturnType<typeof createStoryJobs>;

/** Runs at most one job for each story. */
export function createStoryJobs(db: Database, network: Network, status: DownloadStatus) {
    const runs = new Map<string, Run>();
    const checks = new Map<string, Promise<number>>();

    async function openJob(storyId: string, run: Run): Promise<{ job: Job; sourceUrl: string | null }> {
        const story = await getStory(db, storyId);
        if (!story) {
            throw new StoryDeleted();
        }
        run.reader ??= createSiteReader(network, story.sourceUrl, (await getPlan(db, storyId)).allowAdult);
        const visit = { reader: run.reader, errand: { waiter: 'queue', signal: run.stopper.signal } } as const;
        const job = { db, storyId, visit, news: null, onProgress: () => status.reportProgress(storyId) };
        return { job, sourceUrl: story.sourceUrl };
    }

    function stateAfter(error: unknown, run: Run): WorkState {
        if (run.stopper.signal.aborted || error instanceof StoryDeleted) {
            return { phase: 'resting' };
        }
        return hasKind(error, 'offline') ? { phase: 'offline' } : { phase: 'resting', fault: errorMessage(error) };
    }

    /** Takes over from the story's running job. `first` runs before the plan, and settles whatever happens. */
    function start(
        storyId: string,
        reader?: SiteReader,
        first?: (opening: ReturnType<typeof openJob>) => Promise<unknown>,
    ): void {
        const previous = runs.get(storyId);
        previous?.stopper.abort();
        const run: Run = { stopper: new AbortController(), finished: work(), reader };
        runs.set(storyId, run);

        async function work(): Promise<void> {
            await previous?.finished;
            let state: WorkState = { phase: 'resting' };
            try {
                await status.report(storyId, { phase: 'working' });
                const opening = openJob(storyId, run);
                await first?.(opening);
                const { job, sourceUrl } = await opening;
                await advanceStory(job, sourceUrl);
            } catch (error) {
                state = stateAfter(error, run);
            }
            await status.report(storyId, state);
            if (runs.get(storyId) === run) {
                runs.delete(storyId);
                if (run.isWantedAgain && state.phase === 'offline') {
                    start(storyId);
                }
            }
        }
    }

    function check(
        storyId: string,
        { reader, signal, isAsked }: { reader?: SiteReader; signal?: AbortSignal; isAsked: boolean },
    ): Promise<number> {
        const checking =
            checks.get(storyId) ??
            new Promise<number>((resolve, reject) => {
                const run = async ({ job, sourceUrl }: { job: Job; sourceUrl: string | null }) => {
                    if (!sourceUrl) {
                        throw new ImportError('invalid-url', 'A pasted story has no site to check.');
                    }
                    const errand = { ...job.visit.errand, waiter: isAsked ? 'listener' : 'queue' } as const;
                    return checkStory({ ...job, visit: { ...job.visit, errand } }, sourceUrl);
                };
                const stopCheck = () => void stop(storyId);
                signal?.addEventListener('abort', stopCheck);
                start(storyId, reader, (opening) =>
                    opening
                        .then(run)
                        .finally(() => {
                            checks.delete(storyId);
                            signal?.removeEventListener('abort', stopCheck);
                        })
                        .then(resolve, reject),
                );
            });
        checks.set(storyId, checking);
        return checking;
    }

    async function stop(storyId: string): Promise<void> {
        const run = runs.get(storyId);
        run?.stopper.abort();
        await run?.finished;
    }

    return {
        start: (storyId: string, reader?: SiteReader) => start(storyId, reader),
        check,
        stop,
        /** Leaves a running job alone, unless it is about to end for a connection that has just come back. */
        keepGoing(storyId: string): void {
            const run = runs.get(storyId);
            if (run && !run.stopper.signal.aborted) {
                run.isWantedAgain = true;
                return;
            }
            start(storyId);
        },
        readerOf: (storyId: string) => runs.get(storyId)?.reader,
        async whenIdle(): Promise<void> {
            while (runs.size > 0) {
                await Promise.all([...runs.values()].map(({ finished }) => finished));
            }
        },
    };
}
