import fc from 'fast-check';
import { expect, it } from 'vitest';

import { deleteShelf, listShelves, moveShelf, saveShelf, setOnShelf } from './shelf-storage';
import { getStory, listStories } from './story-storage';
import { addTestStory, createTestDatabase } from './testing/test-library';

async function libraryWith(...shelfNames) {
    const db = createTestDatabase();
    for (const name of shelfNames) {
        await saveShelf(db, name, name);
    }
    return db;
}

const names = async (db) => (await listShelves(db)).map(({ name }) => name);

it('adds shelves in order, without their outer spaces', async () => {
    const db = await libraryWith('Work');
    await saveShelf(db, 'b', '  Bedtime ');
    expect(await names(db)).toEqual(['Work', 'Bedtime']);
});

it.each([
    ['', 'Give the shelf a name.'],
    [' \t', 'Give the shelf a name.'],
    ['x'.repeat(41), 'at most 40 characters'],
    [' CAFÉ ', 'You already have a shelf called “Café”.'],
    ['cafe\u0301', 'You already have a shelf called “Café”.'],
])('refuses the name %j', async (name, reason) => {
    const db = await libraryWith('Café');
    await expect(saveShelf(db, 'new', name)).rejects.toThrow(reason);
    expect(await names(db)).toEqual(['Café']);
});

it('counts characters, not code units, towards the 40', async () => {
    expect(await names(await libraryWith('📚'.repeat(40)))).toHaveLength(1);
});

it('renames in place, also when only the case changes', async () => {
    const db = await libraryWith('litrpg', 'Horror');
    await saveShelf(db, 'litrpg', 'LitRPG');
    expect(await names(db)).toEqual(['LitRPG', 'Horror']);
});

it('keeps a deleted shelf’s stories, leaves a tombstone, and frees its name', async () => {
    const db = await libraryWith('Horror');
    await addTestStory(db, 's', ['Text.']);
    await setOnShelf(db, 's', 'Horror', true);
    await deleteShelf(db, 'Horror');

    expect(await listStories(db)).toHaveLength(1);
    expect(await db.all('SELECT deleted FROM shelves')).toEqual([{ deleted: 1 }]);
    await saveShelf(db, 'again', 'Horror');
    expect(await names(db)).toEqual(['Horror']);
});

it('keeps both of two quick changes to a story’s shelves', async () => {
    const db = await libraryWith('A', 'B');
    await addTestStory(db, 's', ['Text.']);
    await Promise.all([setOnShelf(db, 's', 'A', true), setOnShelf(db, 's', 'B', true), setOnShelf(db, 's', 'B', true)]);
    expect((await getStory(db, 's')).shelfIds).toEqual(['A', 'B']);
    await setOnShelf(db, 's', 'A', false);
    expect((await getStory(db, 's')).shelfIds).toEqual(['B']);
});

it('puts a moved shelf at its place and keeps the order of the rest', async () => {
    const db = await libraryWith('A', 'B', 'C', 'D');
    const move = fc.asyncProperty(fc.constantFrom('A', 'B', 'C', 'D'), fc.nat(3), async (moved, position) => {
        const others = (await names(db)).filter((name) => name !== moved);
        await moveShelf(db, moved, position);
        const after = await names(db);
        expect(after[position]).toBe(moved);
        expect(after.filter((name) => name !== moved)).toEqual(others);
    });
    await fc.assert(move, { seed: 1, numRuns: 40 });
});
