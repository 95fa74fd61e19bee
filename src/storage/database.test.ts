import { describe, expect, test, vi } from 'vitest';

import { openNodeSqlite } from '../../cli/node-sqlite';
import { getChapter, listChapters, neighbourChapters, resumeChapterId } from './chapter-storage';
import { createDatabase } from './database';
import { deleteStory } from './delete-story';
import { deleteDictionaryEntry, listDictionary, saveDictionaryEntry } from './dictionary-storage';
import { migrate } from './migrate';
import { markReadUpTo, savePosition } from './progress-storage';
import { editStory, getStory, listStories, setCurrentChapter } from './story-storage';
import { addTestStory, createTestDatabase } from './testing/test-library';

describe('migrations', () => {
    test('a failing migration leaves the file at the version before it', async () => {
        const connection = openNodeSqlite();
        const migrations = ['CREATE TABLE a (x)', 'CREATE TABLE b (x); INSERT INTO missing VALUES (1)'];

        await expect(migrate(connection, migrations)).rejects.toThrow('missing');

        expect(await connection.all('PRAGMA user_version')).toEqual([{ user_version: 1 }]);
        expect(await connection.all('SELECT name FROM sqlite_master')).toEqual([{ name: 'a' }]);
    });

    test('a file from a newer release is refused, not read as empty', async () => {
        const connection = openNodeSqlite();
        await connection.exec('PRAGMA user_version = 999');

        await expect(listStories(createDatabase(async () => connection))).rejects.toThrow('newer version');
    });
});

describe('writes', () => {
    test('a full disk names its cause, keeps what was saved, and lets later writes through', async () => {
        const connection = openNodeSqlite();
        const db = createDatabase(async () => connection);
        await addTestStory(db, 'kept', ['Safe text.']);
        const [{ page_count }] = await connection.all('PRAGMA page_count');
        await connection.exec(`PRAGMA max_page_count = ${page_count + 2}`);
        const listener = vi.fn();
        db.subscribe(['stories'], listener);

        await expect(addTestStory(db, 'huge', ['word '.repeat(100_000)])).rejects.toThrow('full');

        expect(listener).not.toHaveBeenCalled();
        await editStory(db, 'kept', { title: 'Renamed' });
        expect((await listStories(db)).map((story) => story.title)).toEqual(['Renamed']);
        expect((await getChapter(db, 'kept-0')).text).toBe('Safe text.');
    });

    test('an edit is stamped later than what it replaces, even when the clock has gone back', async () => {
        let time = 5000;
        const db = createTestDatabase(() => time);
        await addTestStory(db, 's', []);
        time = 10;

        await editStory(db, 's', { autoImport: true, shelfIds: ['a'] });

        expect(await getStory(db, 's')).toMatchObject({ updatedAt: 5001, autoImport: true, shelfIds: ['a'] });
    });
});

describe('the library', () => {
    test('a chapter is read at 98% and stays read', async () => {
        const db = createTestDatabase();
        await addTestStory(db, 's', ['x'.repeat(100)]);
        const statuses = [];
        for (const position of [97, 98, 3]) {
            await savePosition(db, 's-0', position);
            statuses.push((await getChapter(db, 's-0')).status);
        }

        expect(statuses).toEqual(['inProgress', 'read', 'read']);
    });

    test('counts, neighbours and the place to resume', async () => {
        const db = createTestDatabase();
        await addTestStory(db, 's', ['One.', 'Two.', null]);
        expect(await resumeChapterId(db, 's')).toBe('s-0');

        await markReadUpTo(db, 's', 1);
        await setCurrentChapter(db, 's', 's-2');

        expect(await getStory(db, 's')).toMatchObject({ readCount: 2, chapterCount: 3 });
        expect(await resumeChapterId(db, 's')).toBe('s-2');
        expect((await neighbourChapters(db, 's-2', 'previous', 5)).map(({ id }) => id)).toEqual(['s-1', 's-0']);
        expect(await neighbourChapters(db, 's-2', 'next')).toEqual([]);
        expect(await getChapter(db, 's-2')).toMatchObject({ text: '', marks: [], fetchState: 'pending' });
    });

    test('deleting a story leaves a tombstone and frees its chapters alone', async () => {
        const db = createTestDatabase();
        await addTestStory(db, 'gone', ['One.']);
        await addTestStory(db, 'kept', ['Two.']);

        await deleteStory(db, 'gone');

        expect(await db.all('SELECT id FROM stories WHERE deleted = 1')).toEqual([{ id: 'gone' }]);
        expect(await listChapters(db, 'gone')).toEqual([]);
        expect(await db.all('SELECT text FROM chapterContents')).toEqual([{ text: 'Two.' }]);
    });

    test('dictionary entries are added, edited and deleted', async () => {
        const db = createTestDatabase();
        await saveDictionaryEntry(db, 'a', { term: "O'Rin", phonetic: 'oh-RIN', caseSensitive: false });
        await saveDictionaryEntry(db, 'b', { term: 'Qi', phonetic: 'chee', caseSensitive: false });
        await saveDictionaryEntry(db, 'a', { term: "O'Rin", phonetic: 'OR-in', caseSensitive: true });
        await deleteDictionaryEntry(db, 'b');

        expect(await listDictionary(db)).toMatchObject([{ term: "O'Rin", phonetic: 'OR-in', caseSensitive: true }]);
    });
});
