import type { Chapter } from '@/models/chapter';
import type { SpeakerMap } from '@/models/speaker-map';
import { characterKey, type Character } from '@/speakers/cast';
import { hashText } from '@/utils/hash';

import type { Database, Reader } from './database';
import { editRow, fromRow, putRow, type Row } from './rows';

export type CastMember = Character & { chapterCount: number };

type Speakers = Pick<SpeakerMap, 'segments' | 'characters'>;
type ChapterText = Pick<Chapter, 'id' | 'text'>;

/** Null also where the chapter's text has changed since its map was made. */
export async function getSpeakerMap(db: Reader, { id, text }: ChapterText): Promise<SpeakerMap | null> {
    const row = await db.first<Row>('SELECT * FROM speakerMaps WHERE chapterId = ? AND deleted = 0', [id]);
    return row && row.textHash === hashText(text) ? fromRow<SpeakerMap>(row) : null;
}

/** It changes whenever the chapter's map does. 0 where there is none. */
export async function speakerMapStamp(db: Reader, chapterId: string): Promise<number> {
    const sql = 'SELECT updatedAt FROM speakerMaps WHERE chapterId = ?';
    return (await db.first<{ updatedAt: number }>(sql, [chapterId]))?.updatedAt ?? 0;
}

/** Does nothing if the chapter was deleted meanwhile. `speakers` reads inside the write, so it sees every edit. */
export function saveSpeakerMap(db: Database, { id, text }: ChapterText, speakers: (tx: Reader) => Promise<Speakers>) {
    return db.write(['speakers'], async (tx) => {
        if (!(await tx.first('SELECT 1 FROM chapters WHERE id = ? AND deleted = 0', [id]))) {
            return;
        }
        const fields = { ...(await speakers(tx)), textHash: hashText(text), deleted: false };
        if (await tx.first('SELECT 1 FROM speakerMaps WHERE chapterId = ?', [id])) {
            return editRow(tx, 'speakerMaps', id, fields, { key: 'chapterId' });
        }
        return putRow(tx, 'speakerMaps', { chapterId: id, ...fields, updatedAt: tx.now() });
    });
}

async function charactersByChapter(db: Reader, storyId: string) {
    const rows = await db.all<Row>(
        `SELECT chapterId, characters FROM chapters JOIN speakerMaps ON chapterId = id
         WHERE storyId = ? AND chapters.deleted = 0 AND speakerMaps.deleted = 0 ORDER BY "index", id`,
        [storyId],
    );
    return rows.map(fromRow<Pick<SpeakerMap, 'chapterId' | 'characters'>>);
}

/** Those who speak in most chapters come first. Where two devices cast someone differently, the earliest chapter wins. */
export async function listCast(db: Reader, storyId: string): Promise<CastMember[]> {
    const cast = new Map<string, CastMember>();
    for (const character of (await charactersByChapter(db, storyId)).flatMap(({ characters }) => characters)) {
        const key = characterKey(character.name);
        const member = cast.get(key) ?? { ...character, chapterCount: 0 };
        member.chapterCount++;
        cast.set(key, member);
    }
    return [...cast.values()].sort((a, b) => b.chapterCount - a.chapterCount);
}

export function changeCharacter(db: Database, storyId: string, name: string, edit: Partial<Omit<Character, 'name'>>) {
    const isThem = (character: Character) => characterKey(character.name) === characterKey(name);
    return db.write(['speakers'], async (tx) => {
        for (const { chapterId, characters } of await charactersByChapter(tx, storyId)) {
            if (characters.some(isThem)) {
                const edited = characters.map((who) => (isThem(who) ? { ...who, ...edit } : who));
                await editRow(tx, 'speakerMaps', chapterId, { characters: edited }, { key: 'chapterId' });
            }
        }
    });
}
