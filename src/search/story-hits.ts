import type { Reader } from '@/storage/database';
import { chapterIdsOf, searchableChapters, type SearchableChapter } from '@/storage/search-storage';

import { findCandidates, type Candidates } from './candidates';
import { findMatches, snippetOf, titleSnippet, type Snippet } from './find-matches';
import type { Query } from './query';

/** `offset` is in the chapter's text. A hit in the chapter's title has none. */
export type Hit = { chapterId: string; chapterTitle: string; offset: number | null; snippet: Snippet };

export type Search = { db: Reader; query: Query; signal: AbortSignal; candidates?: Promise<Candidates> };

const CHAPTERS_PER_READ = 4;

function* chapterHits({ id: chapterId, title, text }: SearchableChapter, query: Query): Generator<Hit> {
    const inTitle = titleSnippet(title, query);
    if (inTitle) {
        yield { chapterId, chapterTitle: title, offset: null, snippet: inTitle };
    }
    let shownUntil = 0;
    for (const range of findMatches(text, query)) {
        if (range.end > shownUntil) {
            const snippet = snippetOf(text, range);
            shownUntil = range.end + snippet.after.length;
            yield { chapterId, chapterTitle: title, offset: range.start, snippet };
        }
    }
}

async function* hitsIn({ db, query, signal }: Search, chapterIds: string[]): AsyncGenerator<Hit> {
    for (let from = 0; from < chapterIds.length && !signal.aborted; from += CHAPTERS_PER_READ) {
        for (const chapter of await searchableChapters(db, chapterIds.slice(from, from + CHAPTERS_PER_READ))) {
            yield* chapterHits(chapter, query);
        }
    }
}

/**
 * A story's hits in reading order, each found as it is asked for. Until a story needs the index, opening chapters
 * are read without it, so that a common word shows as soon in a large library as in a small one.
 */
export async function* storyHits(search: Search, storyId: string): AsyncGenerator<Hit, void> {
    const opening = search.candidates ? [] : await chapterIdsOf(search.db, storyId, CHAPTERS_PER_READ);
    yield* hitsIn(search, opening);
    const candidates = await (search.candidates ??= findCandidates(search.db, search.query, search.signal));
    const chapterIds = candidates ? (candidates.get(storyId) ?? []) : await chapterIdsOf(search.db, storyId);
    yield* hitsIn(
        search,
        chapterIds.filter((id) => !opening.includes(id)),
    );
}
