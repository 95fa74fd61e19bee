import { editRow, putRow } from '@/storage/rows';

export function addShelf(db, id: string, name: string) {
    return db.write(['shelves'], (tx) => putRow(tx, 'shelves', { id, name, order: 0, updatedAt: tx.now() }));
}

export function editChapter(db, id: string, fields) {
    return db.write(['chapters'], (tx) => editRow(tx, 'chapters', id, fields, { stamp: 'contentUpdatedAt' }));
}

export function fetchChapter(db, chapterId: string, text: string) {
    return db.write(['chapters'], async (tx) => {
        const fields = { fetchState: 'ready', wordCount: text.split(' ').length, charCount: text.length };
        await editRow(tx, 'chapters', chapterId, fields, { stamp: 'contentUpdatedAt' });
        await putRow(tx, 'chapterContents', { chapterId, text, marks: [], supportLinks: [] });
    });
}

export function mapSpeakers(db, chapterId: string, speaker: string) {
    const map = { textHash: 'hash', segments: [{ startChar: 0, endChar: 1, speaker }], characters: [] };
    return db.write(['speakers'], (tx) => putRow(tx, 'speakerMaps', { chapterId, ...map, updatedAt: tx.now() }));
}
