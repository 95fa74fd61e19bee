import { errorMessage } from '@/utils/error-message';

import { planFor, type CachePlan, type Listening } from './cache-plan';
import type { CacheStatus } from './cache-status';
import { NoRoomError } from './clip-store';
import { renderPlan, type RenderSetup } from './render-plan';

export type CacheAheadSetup = RenderSetup & {
    /** Null when nothing should be rendered. */
    listening(): Listening | null;
    report(change: Partial<CacheStatus>): void;
};

export type CacheAhead = {
    /** Call it when `listening` may have changed. Work under way goes on if the plan is the same. */
    update(): void;
    /** Goes through the plan again, whether or not it has changed. */
    restart(): void;
    /** Resolves once there is nothing left that it can do. */
    settled(): Promise<void>;
};

type Pass = { signature: string | undefined; stop: AbortController; ended: Promise<void> };

export function createCacheAhead(setup: CacheAheadSetup): CacheAhead {
    const { db, clips, report } = setup;
    let pass: Pass | null = null;
    let planning = Promise.resolve();
    let isPlanningDue = false;
    let mustRestart = false;

    function reportFailure(error: unknown): void {
        const problem = error instanceof NoRoomError ? error.message : `Cache Ahead stopped: ${errorMessage(error)}`;
        report({ state: 'stopped', problem });
    }

    async function run(plan: CachePlan | null, signal: AbortSignal): Promise<void> {
        const chapterCount = plan?.chapterIds.length ?? 0;
        report({ state: chapterCount > 0 ? 'rendering' : 'idle', chapterCount, chaptersDone: 0, problem: null });
        if (!plan || chapterCount === 0) {
            return;
        }
        await renderPlan(setup, plan, signal, async (chaptersDone) => {
            report({ chaptersDone, sizeBytes: await clips.sizeBytes() });
        });
        if (!signal.aborted) {
            report({ state: 'ready' });
        }
    }

    async function replan(): Promise<void> {
        isPlanningDue = false;
        const listening = setup.listening();
        const plan = listening && (await planFor(db, listening));
        if (mustRestart || !pass || pass.signature !== plan?.signature) {
            mustRestart = false;
            pass?.stop.abort();
            await pass?.ended;
            pass = null;
        }
        // A pass that still runs has none of these chapters in its plan.
        await clips.removeDeletedChapters();
        report({ sizeBytes: await clips.sizeBytes() });
        if (!pass) {
            const stop = new AbortController();
            pass = { signature: plan?.signature, stop, ended: run(plan, stop.signal).catch(reportFailure) };
        }
    }

    function update(): void {
        if (!isPlanningDue) {
            isPlanningDue = true;
            planning = planning.then(replan).catch(reportFailure);
        }
    }

    function restart(): void {
        mustRestart = true;
        update();
    }

    db.subscribe(['chapters', 'dictionary'], update);
    db.subscribe(['speakers'], restart);

    return { update, restart, settled: () => planning.then(() => pass?.ended) };
}
