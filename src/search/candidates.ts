import type { Reader } from '@/storage/database';
import { codesByPart } from '@/storage/search-codes';
import {
    chapterIdsByStory,
    chaptersWithAnyCode,
    unindexedChapters,
    wordsThatFit,
    type IndexId,
} from '@/storage/search-storage';

import type { Query } from './query';

/** By story, the chapters that may hold a match, in reading order. Null means that any chapter may. */
export type Candidates = Map<string, string[]> | null;

/** Letters that stand in this many words, as "ing" does, are in nearly every chapter. */
const TOO_MANY_WORDS = 500;
/** Reading this many chapters is quicker than another lookup. */
const FEW_CHAPTERS = 8;
const MOST_PATTERNS = 8;

async function chaptersWithAny(db: Reader, wordIds: number[], signal: AbortSignal): Promise<Set<IndexId>> {
    const found = new Set<IndexId>();
    // One short statement for each part, so that the player's reads get their turn in between.
    for (const [part, codes] of codesByPart(wordIds).entries()) {
        const indexIds = codes && !signal.aborted ? await chaptersWithAnyCode(db, part, codes) : [];
        indexIds.forEach((indexId) => found.add(indexId));
    }
    return found;
}

export async function findCandidates(db: Reader, query: Query, signal: AbortSignal): Promise<Candidates> {
    // Read first: a chapter that is indexed in the meantime is then found twice, rather than not at all.
    const unindexed = await unindexedChapters(db);
    const longestFirst = [...query.wordPatterns].sort((a, b) => b.length - a.length).slice(0, MOST_PATTERNS);
    let indexed: IndexId[] | null = null;

    for (const pattern of longestFirst) {
        if (signal.aborted || (indexed && indexed.length <= FEW_CHAPTERS)) {
            break;
        }
        const wordIds = await wordsThatFit(db, pattern, TOO_MANY_WORDS);
        if (wordIds.length < TOO_MANY_WORDS) {
            const found = await chaptersWithAny(db, wordIds, signal);
            indexed = ((indexed ?? [...found]) as IndexId[]).filter((indexId) => found.has(indexId));
        }
    }
    if (signal.aborted) {
        return new Map();
    }
    return indexed && chapterIdsByStory(db, [...new Set([...indexed, ...unindexed])]);
}
