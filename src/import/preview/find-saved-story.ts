import type { StorySummary } from '@/models/story';
import type { Reader } from '@/storage/database';
import { findChapterBySource } from '@/storage/queue-storage';
import { getStory } from '@/storage/story-storage';

import type { Opening } from '../discovery/opening';
import { parentFolderOf } from '../links/folders';
import { sourceKeyOf } from '../links/source-key';
import { hostOf } from '../page/addresses';

/** With no list, a link to a late chapter may share no address with the saved story: only its title and its folder. */
async function findNamesake(db: Reader, title: string, url: string): Promise<string | undefined> {
    const namesakes = await db.all<{ id: string; url: string }>(
        `SELECT stories.id, url FROM stories JOIN chapters ON chapters.id = currentChapterId
         WHERE stories.title = ? AND stories.deleted = 0 AND url IS NOT NULL`,
        [title],
    );
    const folder = parentFolderOf(url);
    return namesakes.find(
        (saved) => folder !== '/' && hostOf(saved.url) === hostOf(url) && parentFolderOf(saved.url) === folder,
    )?.id;
}

/** A story that was imported without its list has one of its chapters as its source. */
async function findBySourceChapter(db: Reader, { chapters }: Opening): Promise<string | undefined> {
    const listed = new Set(chapters.map(({ sourceKey }) => sourceKey));
    const stories = await db.all<{ id: string; sourceUrl: string }>(
        'SELECT id, sourceUrl FROM stories WHERE deleted = 0 AND sourceUrl IS NOT NULL',
    );
    return stories.find(({ sourceUrl }) => listed.has(sourceKeyOf(sourceUrl)))?.id;
}

/** Two links into one story may find different lists, or none, so its chapters also identify it. */
export async function findSavedStory(db: Reader, storyId: string, opening: Opening): Promise<StorySummary | null> {
    const { title, linked, chapters, neighbourUrls, nextStep } = opening;
    const story = await getStory(db, storyId);
    if (story) {
        return story;
    }
    // A list's first entry may be a page that several stories share, such as a glossary.
    const telling = [linked?.chapter, chapters[chapters.length >> 1], nextStep === 'chain' ? chapters[0] : undefined];
    for (const key of [...telling.map((chapter) => chapter?.sourceKey), ...neighbourUrls.map(sourceKeyOf)]) {
        const chapter = key && (await findChapterBySource(db, key));
        if (chapter) {
            return getStory(db, chapter.storyId);
        }
    }
    const sourcedId =
        (await findBySourceChapter(db, opening)) ??
        (neighbourUrls[0] && (await findNamesake(db, title, neighbourUrls[0])));
    return sourcedId ? getStory(db, sourcedId) : null;
}
