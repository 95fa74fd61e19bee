import type { TextRange } from '@/models/text-range';
import { getChapter } from '@/storage/chapter-storage';
import type { Database } from '@/storage/database';
import { getSpeakerMap, listCast } from '@/storage/speaker-storage';

import { characterKey, type Character } from './cast';

export type Part = TextRange & { character: Character };

/** Who says what in a chapter, as far as that is stored. It never waits for a provider. */
export type CastReader = (chapterId: string) => Promise<Part[]>;

// The playing chapter, and those that Cache Ahead works on.
const CHAPTERS_KEPT = 8;

export function createCastReader(db: Database): CastReader {
    const kept = new Map<string, Promise<Part[]>>();
    db.subscribe(['speakers', 'chapters'], () => kept.clear());

    async function read(chapterId: string): Promise<Part[]> {
        const chapter = await getChapter(db, chapterId);
        const map = chapter && (await getSpeakerMap(db, chapter));
        if (!map) {
            return [];
        }
        const cast = new Map((await listCast(db, chapter.storyId)).map((who) => [characterKey(who.name), who]));
        return map.segments.flatMap(({ startChar: start, endChar: end, speaker }) => {
            const character = cast.get(characterKey(speaker));
            return character ? [{ start, end, character }] : [];
        });
    }

    return (chapterId) => {
        if (kept.size > CHAPTERS_KEPT) {
            kept.clear();
        }
        // A map that cannot be read leaves the chapter to the narrator.
        const parts = kept.get(chapterId) ?? read(chapterId).catch(() => []);
        kept.set(chapterId, parts);
        return parts;
    };
}
