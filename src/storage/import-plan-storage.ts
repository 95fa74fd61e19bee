import type { Reader, Transaction } from './database';
import { putRow } from './rows';

/** What is left to do of a story's import on this device. */
export type ImportPlan = {
    /**
     * `list`: read the chapter list. `tail`: follow next links past the list's end.
     * `chain`: there is no list, so follow the links between chapters.
     */
    step: 'list' | 'tail' | 'chain' | 'done';
    chapterLimit: number | null;
    leftOut: number;
    isLeftOutFinal: boolean;
    /** The source key of the chapter that the listener's link led to. */
    linkedKey: string | null;
    /** A saved chapter that may have undiscovered chapters just before it. */
    unplacedKey: string | null;
    allowAdult: boolean;
    isCancelled: boolean;
    problem: string | null;
};

/** Also the plan of a story that arrived by sync. */
export const FINISHED_PLAN: ImportPlan = {
    step: 'done',
    chapterLimit: null,
    leftOut: 0,
    isLeftOutFinal: true,
    linkedKey: null,
    unplacedKey: null,
    allowAdult: false,
    isCancelled: false,
    problem: null,
};

export async function getPlan(db: Reader, storyId: string): Promise<ImportPlan> {
    const row = await db.first<ImportPlan>('SELECT * FROM importPlans WHERE storyId = ?', [storyId]);
    if (!row) {
        return FINISHED_PLAN;
    }
    const { isLeftOutFinal, allowAdult, isCancelled } = row;
    return { ...row, isLeftOutFinal: !!isLeftOutFinal, allowAdult: !!allowAdult, isCancelled: !!isCancelled };
}

export function editPlan(tx: Transaction, storyId: string, edit: Partial<ImportPlan>): Promise<void> {
    return putRow(tx, 'importPlans', { ...edit, storyId });
}

async function storyIdsWhere(db: Reader, condition: string, params: number[] = []): Promise<string[]> {
    const rows = await db.all<{ id: string }>(
        `SELECT id FROM stories LEFT JOIN importPlans ON storyId = id WHERE deleted = 0 AND (${condition})`,
        params,
    );
    return rows.map(({ id }) => id);
}

// A story with no plan came by sync, which also brings its texts.
const HAS_WORK = `step != 'done' OR step = 'done' AND EXISTS (
    SELECT 1 FROM chapters INDEXED BY chaptersToFetch
    WHERE chapters.storyId = stories.id AND fetchState = 'pending' AND chapters.deleted = 0)`;

export function storiesWithWork(db: Reader): Promise<string[]> {
    return storyIdsWhere(db, `isCancelled IS NOT 1 AND (${HAS_WORK})`);
}

export function cappedStories(db: Reader): Promise<string[]> {
    return storyIdsWhere(db, `chapterLimit IS NOT NULL AND (leftOut > 0 OR step != 'done')`);
}

export function storiesToReport(db: Reader): Promise<string[]> {
    const hasFailed = `EXISTS (SELECT 1 FROM chapters INDEXED BY chaptersThatFailed
        WHERE chapters.storyId = stories.id AND fetchState = 'failed')`;
    return storyIdsWhere(db, `leftOut > 0 OR problem IS NOT NULL OR ${HAS_WORK} OR ${hasFailed}`);
}

/** A failed check also waits for the next window. A time far ahead means a wrong clock, and holds nothing off. */
export function storiesDueForCheck(db: Reader, intervalMs: number): Promise<string[]> {
    return storyIdsWhere(
        db,
        `autoImport = 1 AND sourceType = 'url' AND isCancelled IS NOT 1
         AND ABS(?1 - COALESCE(lastCheckedAt, -?2)) >= ?2 AND ABS(?1 - COALESCE(checkFailedAt, -?2)) >= ?2`,
        [db.now(), intervalMs],
    );
}
