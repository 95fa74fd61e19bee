import type { Reader } from '@/storage/database';
import { searchableStories, type SearchableStory } from '@/storage/search-storage';

import { titleSnippet, type Snippet } from './find-matches';
import type { Query } from './query';
import { storyHits, type Hit, type Search } from './story-hits';

export type StoryResult = {
    story: SearchableStory;
    titleMatch: Snippet | null;
    hits: Hit[];
    more: 'none' | 'available' | 'loading';
};

/** One query's results: a few hits for each story, so that a long story does not bury the others. */
export type SearchRun = {
    /** Resolves once every story has been searched, or `signal` has aborted. */
    start(): Promise<void>;
    showMore(storyId: string): Promise<void>;
    results(): StoryResult[];
};

/** `next` is a hit that was found to know that there is more, and is not shown yet. */
type StorySearch = { result: StoryResult; source: AsyncGenerator<Hit, void>; next?: Hit | void };

const FIRST_HITS = 3;
const MORE_HITS = 20;

export function createSearchRun(db: Reader, query: Query, signal: AbortSignal, onChange: () => void): SearchRun {
    const search: Search = { db, query, signal };
    let stories: StorySearch[] = [];

    function change(story: StorySearch, fields: Partial<StoryResult>): void {
        story.result = { ...story.result, ...fields };
        onChange();
    }

    async function take(story: StorySearch, count: number): Promise<void> {
        story.next ??= (await story.source.next()).value;
        for (let taken = 0; taken < count && story.next && !signal.aborted; taken++) {
            change(story, { hits: [...story.result.hits, story.next] });
            story.next = (await story.source.next()).value;
        }
        if (story.result.hits.length > 0) {
            change(story, { more: story.next ? 'available' : 'none' });
        }
    }

    return {
        async start() {
            const all = (await searchableStories(db)).map((story): StoryResult => {
                return { story, titleMatch: titleSnippet(story.title, query), hits: [], more: 'none' };
            });
            const titled = all.filter(({ titleMatch }) => titleMatch);
            stories = [...titled, ...all.filter(({ titleMatch }) => !titleMatch)].map((result) => {
                return { result, source: storyHits(search, result.story.id) };
            });
            if (titled.length > 0) {
                onChange();
            }
            for (const story of stories) {
                if (!signal.aborted) {
                    await take(story, FIRST_HITS);
                }
            }
        },
        async showMore(storyId) {
            const story = stories.find(({ result }) => result.story.id === storyId);
            if (story?.result.more === 'available') {
                change(story, { more: 'loading' });
                await take(story, MORE_HITS);
            }
        },
        results: () => stories.map(({ result }) => result).filter(({ titleMatch, hits }) => titleMatch || hits[0]),
    };
}
