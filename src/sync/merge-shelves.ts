import type { Database, Reader } from '@/storage/database';
import { putRow } from '@/storage/rows';
import { shelfNameKey } from '@/storage/shelf-storage';

type Merge = { id: string; intoId: string; updatedAt: number };
type Move = { id: string; shelfIds: string };

/** Of the shelves that share a name, the one with the lowest id stays, so every device picks the same. */
async function findDuplicates(db: Reader): Promise<Merge[]> {
    const shelves = await db.all<{ id: string; name: string; updatedAt: number }>(
        'SELECT id, name, updatedAt FROM shelves WHERE NOT deleted ORDER BY id',
    );
    const keepers = new Map<string, string>();
    return shelves.flatMap(({ id, name, updatedAt }) => {
        const intoId = keepers.get(shelfNameKey(name));
        if (intoId === undefined) {
            keepers.set(shelfNameKey(name), id);
            return [];
        }
        return { id, intoId, updatedAt: updatedAt + 1 };
    });
}

/** Stories on a shelf that was merged away, also those that an offline device put there long after. */
async function findMoves(db: Reader): Promise<Move[]> {
    const merges = await db.all<Merge>('SELECT shelfMerges.* FROM shelfMerges JOIN shelves USING (id) WHERE deleted');
    if (merges.length === 0) {
        return [];
    }
    const targets = new Map(merges.filter(({ id, intoId }) => intoId < id).map(({ id, intoId }) => [id, intoId]));
    const follow = (id: string): string => (targets.has(id) ? follow(targets.get(id) ?? id) : id);
    const stories = await db.all<Move>('SELECT id, shelfIds FROM stories WHERE NOT deleted');
    return stories.flatMap(({ id, shelfIds }) => {
        const held = JSON.parse(shelfIds) as string[];
        const moved = [...new Set(held.map(follow))];
        return held.some((shelfId) => targets.has(shelfId)) ? { id, shelfIds: JSON.stringify(moved) } : [];
    });
}

/** Its edits are stamped one tick after what they replace, so that they lose to anything a listener did meanwhile. */
export async function mergeShelves(db: Database): Promise<void> {
    if ((await findDuplicates(db)).length === 0 && (await findMoves(db)).length === 0) {
        return;
    }
    await db.write(['shelves', 'stories'], async (tx) => {
        for (const merge of await findDuplicates(tx)) {
            await tx.run('UPDATE shelves SET deleted = 1, updatedAt = ? WHERE id = ?', [merge.updatedAt, merge.id]);
            await putRow(tx, 'shelfMerges', merge);
        }
        for (const { id, shelfIds } of await findMoves(tx)) {
            await tx.run('UPDATE stories SET shelfIds = ?, updatedAt = updatedAt + 1 WHERE id = ?', [shelfIds, id]);
        }
    });
}
