import { openNodeSqlite } from '../../../cli/node-sqlite';
import { createDatabase, type Database } from '../database';
import { putRow } from '../rows';

export function createTestDatabase(deviceTime?: () => number) {
    return createDatabase(async () => openNodeSqlite(), deviceTime);
}

/** Saves a story whose chapters are `${id}-0`, `${id}-1` and so on. A null text is a chapter not yet downloaded. */
export function addTestStory(db: Database, id: string, texts: (string | null)[], storyFields = {}) {
    return db.write(['stories', 'chapters'], async (tx) => {
        const now = tx.now();
        const story = { id, title: `Story ${id}`, sourceType: 'paste', language: 'en', createdAt: now, updatedAt: now };
        await putRow(tx, 'stories', { ...story, ...storyFields });
        for (const [index, text] of texts.entries()) {
            const chapterId = `${id}-${index}`;
            await putRow(tx, 'chapters', {
                id: chapterId,
                storyId: id,
                index,
                title: `Chapter ${index + 1}`,
                sourceKey: String(index),
                fetchState: text === null ? 'pending' : 'ready',
                wordCount: text?.split(/\s+/).length ?? 0,
                charCount: text?.length ?? 0,
                contentUpdatedAt: now,
            });
            if (text !== null) {
                await putRow(tx, 'chapterContents', { chapterId, text, marks: [], supportLinks: [] });
            }
        }
    });
}
