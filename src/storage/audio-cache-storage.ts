import type { Database, Reader } from './database';
import { putRow } from './rows';

export type AudioCache = {
    chapterId: string;
    voiceId: string;
    recipe: string;
    codec: string;
    filePath: string;
    sizeBytes: number;
    createdAt: number;
};

/** `words` is JSON. */
export type AudioClip = { chapterId: string; key: string; sizeBytes: number; words: string };

/** Oldest first. */
export function listAudioCaches(db: Reader): Promise<AudioCache[]> {
    return db.all('SELECT * FROM audioCache ORDER BY createdAt, rowid');
}

export function audioOfDeletedChapters(db: Reader): Promise<AudioCache[]> {
    return db.all(
        'SELECT * FROM audioCache WHERE NOT EXISTS (SELECT 1 FROM chapters WHERE id = chapterId AND deleted = 0)',
    );
}

export function getAudioCache(db: Reader, chapterId: string): Promise<AudioCache | null> {
    return db.first('SELECT * FROM audioCache WHERE chapterId = ?', [chapterId]);
}

export function addAudioCache(db: Database, fields: Omit<AudioCache, 'sizeBytes' | 'createdAt'>): Promise<void> {
    return db.write(['cache'], (tx) => putRow(tx, 'audioCache', { ...fields, createdAt: tx.now() }));
}

export async function deleteAudioCache(db: Database, chapterId: string): Promise<void> {
    await db.write(['cache'], (tx) => tx.run('DELETE FROM audioCache WHERE chapterId = ?', [chapterId]));
}

export async function audioCacheBytes(db: Reader): Promise<number> {
    return (await db.first<{ bytes: number }>('SELECT TOTAL(sizeBytes) AS bytes FROM audioCache'))!.bytes;
}

export function getAudioClip(db: Reader, chapterId: string, key: string): Promise<AudioClip | null> {
    return db.first('SELECT * FROM audioClips WHERE chapterId = ? AND key = ?', [chapterId, key]);
}

export async function audioClipKeys(db: Reader, chapterId: string): Promise<string[]> {
    const rows = await db.all<{ key: string }>('SELECT key FROM audioClips WHERE chapterId = ?', [chapterId]);
    return rows.map(({ key }) => key);
}

/** The clip must not be there already: the triggers that keep a chapter's size count only inserts and deletes. */
export function addAudioClip(db: Database, clip: AudioClip): Promise<void> {
    return db.write(['cache'], (tx) => putRow(tx, 'audioClips', clip));
}

export async function deleteAudioClip(db: Database, chapterId: string, key: string): Promise<void> {
    await db.write(['cache'], (tx) =>
        tx.run('DELETE FROM audioClips WHERE chapterId = ? AND key = ?', [chapterId, key]),
    );
}
