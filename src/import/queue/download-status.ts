import { createStore } from 'zustand/vanilla';

import type { Reader } from '@/storage/database';
import { countHeldChapters } from '@/storage/held-chapter-storage';
import { getPlan } from '@/storage/import-plan-storage';
import { chapterIdOf, countChapters, getChapterSummary } from '@/storage/queue-storage';
import type { Clock } from '@/utils/clock';

import type { StoryDownloads } from '../importer';

const PROGRESS_INTERVAL_MS = 200;

/** What only a running app knows of a story. `fault` is why its last job stopped early. */
export type WorkState = { phase: 'working' | 'offline' | 'resting'; fault?: string };

async function readStatus(db: Reader, storyId: string, { phase, fault }: WorkState): Promise<StoryDownloads> {
    const plan = await getPlan(db, storyId);
    const { total, ready, failed } = await countChapters(db, storyId);
    const isTotalFinal = plan.step === 'done' || (plan.step === 'tail' && !plan.unplacedKey);
    const hasPending = ready + failed < total;
    const hasWork = hasPending || plan.step !== 'done';
    const activities: Record<WorkState['phase'], StoryDownloads['activity']> = {
        working: hasPending && plan.step !== 'list' ? 'downloading' : 'discovering',
        offline: 'offline',
        resting: 'idle',
    };
    const linked = plan.linkedKey && (await getChapterSummary(db, chapterIdOf(storyId, plan.linkedKey)));
    const cap = {
        leftOut: plan.leftOut,
        isLeftOutFinal: plan.isLeftOutFinal,
        linkedChapterLeftOut: !!plan.linkedKey && !linked,
    };
    const found = plan.step === 'chain' && plan.chapterLimit === null ? await countHeldChapters(db, storyId) : 0;
    return {
        activity: hasWork ? (plan.isCancelled ? 'cancelled' : activities[phase]) : 'idle',
        ready: ready + found,
        failed,
        total: total + found,
        isTotalFinal,
        cap: plan.leftOut > 0 ? cap : null,
        problem: fault ?? plan.problem,
    };
}

export type DownloadStatus = ReturnType<typeof createDownloadStatus>;

export function createDownloadStatus(db: Reader, clock: Clock) {
    const store = createStore<Record<string, StoryDownloads>>(() => ({}));
    const states = new Map<string, WorkState>();
    const lastReportAt = new Map<string, number>();
    let reporting: Promise<unknown> = Promise.resolve();

    /** Reports go out in order, so an earlier count never replaces a later one. */
    function report(storyId: string, state?: WorkState): Promise<void> {
        if (state) {
            states.set(storyId, state);
        }
        lastReportAt.set(storyId, clock.now());
        const reported = reporting.then(async () => {
            store.setState({ [storyId]: await readStatus(db, storyId, states.get(storyId) ?? { phase: 'resting' }) });
        });
        // A library that cannot be read is reported by the screens that read it.
        reporting = reported.catch(() => undefined);
        return reporting as Promise<void>;
    }

    return {
        store,
        report,
        /** Counting a long story after every chapter would cost more than downloading it. */
        reportProgress(storyId: string): void {
            if (Math.abs(clock.now() - (lastReportAt.get(storyId) ?? 0)) >= PROGRESS_INTERVAL_MS) {
                void report(storyId);
            }
        },
    };
}
