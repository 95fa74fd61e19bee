import type { Pronunciation } from '@/models/dictionary-entry';
import type { ExpressionLevel } from '@/models/settings';
import type { Story } from '@/models/story';
import { neighbourChapters } from '@/storage/chapter-storage';
import type { Reader } from '@/storage/database';
import { listDictionary } from '@/storage/dictionary-storage';

/** Where the listener is, and how the story is voiced. */
export type Listening = {
    story: Story;
    chapterId: string;
    voiceId: string;
    expression: ExpressionLevel;
    chapterCount: number;
};

export type CachePlan = Listening & {
    dictionary: Pronunciation[];
    /** The coming chapters that have been downloaded, nearest first. */
    chapterIds: string[];
    /** The playing chapter and all that are coming. */
    keptChapterIds: string[];
    /** Equal for plans that would render the same. */
    signature: string;
};

export async function planFor(db: Reader, listening: Listening): Promise<CachePlan> {
    const { story, chapterId, voiceId, expression, chapterCount } = listening;
    const coming = await neighbourChapters(db, chapterId, 'next', chapterCount);
    const downloaded = coming.filter(({ charCount }) => charCount > 0);
    const dictionary = await listDictionary(db);
    const versions = downloaded.map(({ id, contentUpdatedAt, charCount }) => [id, contentUpdatedAt, charCount]);
    const voicing = [voiceId, expression, story.language, story.speakerDetection];
    return {
        ...listening,
        dictionary,
        chapterIds: downloaded.map(({ id }) => id),
        keptChapterIds: [chapterId, ...coming.map(({ id }) => id)],
        signature: JSON.stringify([chapterId, voicing, versions, dictionary]),
    };
}
