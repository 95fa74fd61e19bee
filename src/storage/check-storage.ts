import type { Transaction } from './database';
import { putRow } from './rows';

// None of these stamps `updatedAt`: a check must never beat a listener's edit in sync.

export async function saveCheckSuccess(tx: Transaction, storyId: string): Promise<void> {
    await tx.run('UPDATE stories SET lastCheckedAt = ?, failedCheckCount = 0 WHERE id = ?', [tx.now(), storyId]);
}

export async function saveCheckFailure(tx: Transaction, storyId: string): Promise<void> {
    await tx.run('UPDATE stories SET failedCheckCount = failedCheckCount + 1 WHERE id = ?', [storyId]);
    await putRow(tx, 'importPlans', { storyId, checkFailedAt: tx.now() });
}

export async function addToNewChapterBadge(tx: Transaction, storyId: string, count: number): Promise<void> {
    await tx.run('UPDATE stories SET newChapterCount = newChapterCount + ? WHERE id = ?', [count, storyId]);
}
