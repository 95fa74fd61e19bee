import type { Reader } from '@/storage/database';
import { codesByPart, partOf } from '@/storage/search-codes';
import {
    chapterIdsByStory,
    chaptersWithAnyCode,
    countChapters,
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
const NEARLY_ALL = 0.9;
const MOST_PATTERNS = 8;

/** Null as soon as nearly every chapter is found, since reading on would narrow nothing down. */
async function chaptersWithAny(db: Reader, wordIds: number[], signal: AbortSignal): Promise<Set<IndexId> | null> {
    const codes = codesByPart(wordIds);
    const commonestFirst = new Set([...wordIds].sort((a, b) => a - b).map(partOf));
    const found = new Set<IndexId>();
    let chapterCount: number | undefined;
    // One short statement for each part, so that the player's reads get their turn in between.
    for (const part of commonestFirst) {
        const indexIds = signal.aborted ? [] : await chaptersWithAnyCode(db, part, codes[part]!);
        indexIds.forEach((indexId) => found.add(indexId));
        if (found.size > FEW_CHAPTERS && found.size > NEARLY_ALL * (chapterCount ??= await countChapters(db))) {
            return null;
        }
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
        const found = wordIds.length < TOO_MANY_WORDS ? await chaptersWithAny(db, wordIds, signal) : null;
        if (found) {
            indexed = ((indexed ?? [...found]) as IndexId[]).filter((indexId) => found.has(indexId));
        }
    }
    if (signal.aborted) {
        return new Map();
    }
    return indexed && chapterIdsByStory(db, [...new Set([...indexed, ...unindexed])]);
}
