import type { Shelf } from '@/models/shelf';

import type { Database, Reader, Transaction } from './database';
import { editRow, fromRow, putRow, type Row } from './rows';

/** Two shelves have the same name when their keys are equal. */
export function shelfNameKey(name: string): string {
    return name.trim().normalize('NFC').toLowerCase();
}

export async function listShelves(db: Reader): Promise<Shelf[]> {
    const rows = await db.all<Row>('SELECT * FROM shelves WHERE deleted = 0 ORDER BY "order", id');
    return rows.map(fromRow<Shelf>);
}

/** Adds a shelf after the others, or renames the one that has this id. A refusal's message is for the listener. */
export async function saveShelf(db: Database, id: string, typedName: string): Promise<void> {
    // Loaded here, so that opening the Library does not load zod.
    const { shelfNameSchema } = await import('@/models/shelf');
    const { data: name, error } = shelfNameSchema.safeParse(typedName);
    if (error) {
        throw new Error(error.issues[0]?.message);
    }
    await db.write(['shelves'], async (tx) => {
        const shelves = await listShelves(tx);
        const namesake = shelves.find((shelf) => shelf.id !== id && shelfNameKey(shelf.name) === shelfNameKey(name));
        if (namesake) {
            throw new Error(`You already have a shelf called “${namesake.name}”.`);
        }
        if (shelves.some((shelf) => shelf.id === id)) {
            return editRow(tx, 'shelves', id, { name });
        }
        const order = (shelves.at(-1)?.order ?? -1) + 1;
        return putRow(tx, 'shelves', { id, name, order, deleted: false, updatedAt: tx.now() });
    });
}

export function moveShelf(db: Database, id: string, toPosition: number): Promise<void> {
    return db.write(['shelves'], async (tx) => {
        const shelves = await listShelves(tx);
        const others = shelves.filter((shelf) => shelf.id !== id);
        others.splice(Math.max(0, toPosition), 0, ...shelves.filter((shelf) => shelf.id === id));
        for (const [order, shelf] of others.entries()) {
            if (shelf.order !== order) {
                await editRow(tx, 'shelves', shelf.id, { order });
            }
        }
    });
}

/**
 * Its stories are not edited: a new stamp on each could beat another device's real edit in sync. They keep the dead
 * id, which matches no shelf.
 */
export function deleteShelf(db: Database, id: string): Promise<void> {
    return db.write(['shelves'], (tx) => editRow(tx, 'shelves', id, { deleted: true }));
}

async function shelfIdsOf(tx: Transaction, storyId: string): Promise<string[]> {
    const row = await tx.first<Row>('SELECT shelfIds FROM stories WHERE id = ?', [storyId]);
    return row ? fromRow<{ shelfIds: string[] }>(row).shelfIds : [];
}

/** Puts a story on a shelf or takes it off, and leaves its other shelves as they are. */
export function setOnShelf(db: Database, storyId: string, shelfId: string, isOn: boolean): Promise<void> {
    return db.write(['stories'], async (tx) => {
        const others = (await shelfIdsOf(tx, storyId)).filter((id) => id !== shelfId);
        await editRow(tx, 'stories', storyId, { shelfIds: isOn ? [...others, shelfId] : others });
    });
}
