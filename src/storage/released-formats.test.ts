import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { openNodeSqlite } from '../../cli/node-sqlite';
import { createLocalPurchases } from '../services/purchases';
import { getChapter, listChapters } from './chapter-storage';
import { createDatabase } from './database';
import { listDictionary } from './dictionary-storage';
import { listShelves } from './shelf-storage';
import { listStories } from './story-storage';
import { createTestDatabase } from './testing/test-library';

function openReleased(version: string) {
    return createDatabase(async () => {
        const connection = openNodeSqlite();
        await connection.exec(readFileSync(join(import.meta.dirname, 'testing', `library-${version}.sql`), 'utf8'));
        return connection;
    });
}

test('a library from 1.0.0 opens whole', async () => {
    const db = openReleased('1.0.0');
    const [story] = await listStories(db);
    const chapters = await listChapters(db, story.id);
    const { text, marks, supportLinks } = await getChapter(db, chapters[0].id);

    expect(story).toMatchObject({
        title: 'The Lantern Road',
        voiceId: 'john',
        shelfIds: ['shelf-1'],
        currentChapterId: chapters[1].id,
        readCount: 1,
    });
    expect(chapters[1]).toMatchObject({ title: 'Chapter 2: The Toll House', status: 'inProgress', positionChar: 120 });
    expect(text.slice(marks[0].start, marks[0].end)).toBe('He is bluffing,');
    expect(supportLinks).toEqual([{ kind: 'ko-fi', url: 'https://ko-fi.com/lanternroadsample' }]);
    expect(await listShelves(db)).toMatchObject([{ id: 'shelf-1', name: 'Bedtime' }]);
    expect(await listDictionary(db)).toMatchObject([{ term: 'Aelwyn', phonetic: 'EL-win', caseSensitive: true }]);
    expect(await createLocalPurchases(db).isPro()).toBe(true);
});

test('it ends with the schema of a new library, so no released migration was edited', async () => {
    const schemaOf = (db) => db.all('SELECT name, sql FROM sqlite_master ORDER BY name');

    expect(await schemaOf(openReleased('1.0.0'))).toEqual(await schemaOf(createTestDatabase()));
});
