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
import { type Job, StoryDeleted, visitFor } from './job';

type Run = { stopper: AbortController; finished: Promise<void>; reader?: SiteReader; isWantedAgain?: boolean };

type OpenJob = { job: Job; sourceUrl: string | null };
type CheckOptions = { reader?: SiteReader; signal?: AbortSignal; isAsked: boolean };

export type StoryJobs = ReturnType<typeof createStoryJobs>;

/** Runs at most one job for each story. */
export function createStoryJobs(db: Database, network: Network, status: DownloadStatus) {
    const runs = new Map<string, Run>();
    const checks = new Map<string, Promise<number>>();

    async function openJob(storyId: string, run: Run): Promise<OpenJob> {
        const story = await getStory(db, storyId);
        if (!story) {
            throw new StoryDeleted();
        }
        run.reader ??= createSiteReader(network, story.sourceUrl, (await getPlan(db, storyId)).allowAdult);
        const visit = visitFor(db, run.reader, { waiter: 'queue', signal: run.stopper.signal });
        const job = { db, storyId, visit, news: null, onProgress: () => status.reportProgress(storyId) };
        return { job, sourceUrl: story.sourceUrl };
    }

    function stateAfter(error: unknown, run: Run): WorkState {
        if (run.stopper.signal.aborted || error instanceof StoryDeleted) {
            return { phase: 'resting' };
        }
        return hasKind(error, 'offline') ? { phase: 'offline' } : { phase: 'resting', fault: errorMessage(error) };
    }

    /** Takes over from the story's running job. `first` runs before the plan, and is called even if the job cannot open. */
    function start(
        storyId: string,
        reader?: SiteReader,
        first?: (opening: Promise<OpenJob>) => Promise<unknown>,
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

    async function runCheck(opening: Promise<OpenJob>, { signal, isAsked }: CheckOptions): Promise<number> {
        const { job, sourceUrl } = await opening;
        if (!sourceUrl) {
            throw new ImportError('invalid-url', 'A pasted story has no site to check.');
        }
        const errand = { ...job.visit.errand, waiter: isAsked ? 'listener' : 'queue' } as const;
        const stopCheck = () => void stop(job.storyId);
        signal?.addEventListener('abort', stopCheck);
        try {
            return await checkStory({ ...job, visit: { ...job.visit, errand } }, sourceUrl);
        } finally {
            signal?.removeEventListener('abort', stopCheck);
        }
    }

    /** Settles when the check ends, while the job goes on to download what it found. A second caller joins the first. */
    function check(storyId: string, options: CheckOptions): Promise<number> {
        if (!checks.has(storyId)) {
            const checking = new Promise<number>((resolve, reject) => {
                start(storyId, options.reader, (opening) => runCheck(opening, options).then(resolve, reject));
            });
            checks.set(
                storyId,
                checking.finally(() => checks.delete(storyId)),
            );
        }
        return checks.get(storyId)!;
    }

    async function stop(storyId: string): Promise<void> {
        const run = runs.get(storyId);
        run?.stopper.abort();
        await run?.finished;
    }

    return {
        start(storyId: string, reader?: SiteReader, first?: (job: Job) => Promise<unknown>): void {
            start(storyId, reader, async (opening) => first?.((await opening).job));
        },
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
