import { editRow } from '@/storage/rows';

import { fetchAuthor } from '../discovery/story-author';
import { type Job, writeToStory } from './job';

/** Names the author of a story that has none yet. */
export async function saveAuthor({ db, storyId }: Job, author: string): Promise<void> {
    if (await db.first('SELECT 1 FROM stories WHERE id = ? AND author IS NULL', [storyId])) {
        await writeToStory(db, storyId, ['stories'], (tx) => editRow(tx, 'stories', storyId, { author }));
    }
}

export async function findAuthorAt(job: Job, url: string, storyTitle: string): Promise<void> {
    const author = await fetchAuthor(url, storyTitle, job.visit);
    if (author) {
        await saveAuthor(job, author);
    }
}
