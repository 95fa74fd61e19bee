import fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';

import { deleteStory } from '@/storage/delete-story';
import { putRow } from '@/storage/rows';
import { chaptersToIndex, saveChapterWords, unindexedChapters } from '@/storage/search-storage';
import { addTestStory, createTestDatabase } from '@/storage/testing/test-library';
import { createClock } from '@/utils/clock';

import { findCandidates } from './candidates';
import { findMatches, snippetOf } from './find-matches';
import { fold } from './fold';
import { indexPiece, keepIndexed } from './indexer';
import { createLibrarySearch } from './library-search';
import { parseQuery } from './query';

const FILLER = Array(5).fill('Nothing here.');
const signal = new AbortController().signal;

async function indexAll(db) {
    while (await indexPiece(db)) {}
}

async function libraryOf(texts) {
    const db = createTestDatabase();
    await addTestStory(db, 'a', texts);
    await indexAll(db);
    return db;
}

async function resultsFor(db, text) {
    const { search, store } = createLibrarySearch(db, createClock());
    await search(text);
    expect(store.getState()).toMatchObject({ status: 'done', problem: null });
    return store.getState().results;
}

async function placesOf(db, text) {
    return (await resultsFor(db, text)).flatMap(({ hits }) => hits.map((hit) => [hit.chapterId, hit.offset]));
}

function rewrite(db, chapterId, text) {
    return db.write(['chapters'], (tx) =>
        putRow(tx, 'chapterContents', { chapterId, text, marks: [], supportLinks: [] }),
    );
}

describe('matching', () => {
    test.each([
        ['ELODIE', 'Puis… Élodie rit.', 'Élodie'],
        ['élodie', 'Ce\u0301line et E\u0301lodie', 'E\u0301lodie'],
        ['cafe', 'a cafe\u0301 table', 'cafe\u0301'],
        ['"don\'t', 'She said, “Don’t.”', '“Don’t'],
        ['don’t', "I don't", "don't"],
        ['strasse', 'Große Straße', 'Straße'],
        ['lodz', 'W Łódź', 'Łódź'],
        ['istanbul', 'İİ İSTANBUL', 'İSTANBUL'],
        ['ΟΔΟΣ', 'η οδός μας', 'οδός'],
        ['елка', 'Наша Ёлка', 'Ёлка'],
        ['كتب', 'هو كَتَبَ لي', 'كَتَبَ'],
        ['nguyen duc', 'Ông Nguyễn Đức', 'Nguyễn Đức'],
        ['林动', '😀少年林动走了。', '林动'],
        ['ガンダム', 'あのｶﾞﾝﾀﾞﾑが', 'ｶﾞﾝﾀﾞﾑ'],
        ['하', '한국 하늘', '하'],
        ['か', 'がっこうから', 'か'],
        ['ดี', 'สวัสดีครับ', 'ดี'],
        ['antern ro', 'The Lantern Road', 'antern Ro'],
        [' end.  next ', 'The end.\n\nNext day', 'end.\n\nNext'],
        ['lantern', 'a lan\u00adtern', 'lan\u00adtern'],
        ['5%', '55 or 5% off', '5%'],
        ['a_b', 'axb a_b', 'a_b'],
        ['[*]', 'a [*] b', '[*]'],
        ['wait...', 'But wait… no', 'wait…'],
        ['😀', 'a 😁😀', '😀'],
    ])('%s is found in %s', async (typed, text, expected) => {
        const db = await libraryOf([...FILLER, text]);
        const matches = [...findMatches(text, parseQuery(typed))];

        expect(matches.map(({ start, end }) => text.slice(start, end))).toEqual([expected]);
        expect(await placesOf(db, typed)).toEqual([['a-5', matches[0].start]]);
    });

    test('a snippet is cut at words and stays in its paragraph', () => {
        const text = `First.\n\n${'wander '.repeat(20)}here${' onward'.repeat(20)}\n\nLast here.\n\nEnd.`;
        const snippets = [...findMatches(text, parseQuery('here'))].map((range) => snippetOf(text, range));

        expect(snippets).toEqual([
            { before: `…${'wander '.repeat(5)}`, match: 'here', after: `${' onward'.repeat(9)}…` },
            { before: 'Last ', match: 'here', after: '.' },
        ]);
    });

    test('the index finds what a scan finds, at the offsets of the original text', async () => {
        const unit = fc.constantFrom(...'abAÉß ﬁ…’%_*[林动が한Σ\n😀𝐀', 'e\u0301', '\u00ad');
        const texts = fc.array(fc.array(unit, { minLength: 1, maxLength: 30 }), { minLength: 12, maxLength: 12 });
        const db = await libraryOf(Array(12).fill(''));
        const property = fc.asyncProperty(
            texts,
            fc.nat(20),
            fc.integer({ min: 1, max: 6 }),
            async (all, from, size) => {
                const query = parseQuery(
                    all[0]
                        .slice(from % all[0].length)
                        .slice(0, size)
                        .join(''),
                );
                fc.pre(query !== null);
                for (const [index, units] of all.entries()) {
                    await rewrite(db, `a-${index}`, units.join(''));
                }
                await indexAll(db);
                const candidates = await findCandidates(db, query, signal);
                for (const [index, units] of all.entries()) {
                    const text = units.join('');
                    const matches = [...findMatches(text, query)];
                    expect(index > 0 || matches.length > 0).toBe(true);
                    for (const { start, end } of matches) {
                        expect(fold(text.slice(start, end))).toMatch(new RegExp(query.pattern.source));
                        expect(!candidates || candidates.get('a').includes(`a-${index}`)).toBe(true);
                    }
                }
            },
        );
        await fc.assert(property, { seed: 8, numRuns: 60 });
    });
});

describe('the index', () => {
    test('narrows a search to the chapters that hold the words', async () => {
        const db = await libraryOf(['Aelwyn rode.', 'Kael rode.', 'She walked.', '少年林动']);
        const candidatesFor = async (text) => (await findCandidates(db, parseQuery(text), signal)).get('a');

        expect(await candidatesFor('ael')).toEqual(['a-0', 'a-1']);
        expect(await candidatesFor('林动')).toEqual(['a-3']);
        expect(await candidatesFor('absent')).toBeUndefined();
    });

    test('gives up on a word that nearly every chapter has, and a scan finds it', async () => {
        const db = await libraryOf([...Array(4).fill('No.'), ...Array(40).fill('A road.')]);

        expect(await findCandidates(db, parseQuery('road'), signal)).toBeNull();
        expect(await placesOf(db, 'road')).toEqual([4, 5, 6].map((index) => [`a-${index}`, 2]));
    });

    test('follows new text, new titles and deletes, before and after it catches up', async () => {
        const db = await libraryOf([...FILLER, 'The old word.', null]);
        await rewrite(db, 'a-5', 'The new word.');
        await db.write(['chapters'], (tx) => tx.run("UPDATE chapters SET title = 'A New Day' WHERE id = 'a-6'"));
        const expected = [
            ['a-5', 4],
            ['a-6', null],
        ];

        expect(await placesOf(db, 'new')).toEqual(expected);
        await indexAll(db);
        expect(await placesOf(db, 'new')).toEqual(expected);
        expect(await placesOf(db, 'old')).toEqual([]);

        await deleteStory(db, 'a');
        expect(await placesOf(db, 'new')).toEqual([]);
        expect(await db.all('SELECT chapter FROM searchCodes UNION SELECT id FROM searchChapters')).toEqual([]);
    });

    test('drops words that were read before the text changed', async () => {
        const db = await libraryOf([...FILLER, null]);
        await rewrite(db, 'a-5', 'before');
        const [{ indexId }] = await chaptersToIndex(db, 1);
        await rewrite(db, 'a-5', 'after');
        await saveChapterWords(db, [{ indexId, words: ['before'] }]);

        expect(await placesOf(db, 'after')).toEqual([['a-5', 0]]);
        expect(await db.all('SELECT * FROM searchCodes WHERE chapter = ?', [indexId])).toEqual([]);
    });

    test('is built in the background, and goes on after a failure', async () => {
        const db = createTestDatabase();
        const whenSpare = vi.fn((work) => work()).mockRejectedValueOnce(new Error('disk full'));
        keepIndexed(db, { ...createClock(), sleep: async () => undefined }, whenSpare);
        await vi.waitFor(() => expect(whenSpare).toHaveBeenCalled());
        await addTestStory(db, 'a', Array(20).fill('Some words.'));

        await vi.waitFor(async () => expect(await unindexedChapters(db)).toEqual([]));
    });
});

describe('results', () => {
    test('are grouped by story, with matching titles first and more on request', async () => {
        const db = createTestDatabase();
        await addTestStory(db, 'a', Array(25).fill('A road, a road.'), { createdAt: 3 });
        await addTestStory(db, 'b', ['Nothing.'], { createdAt: 2 });
        await addTestStory(db, 'c', ['Nothing.'], { createdAt: 1, title: 'The Lantern Road' });
        await indexAll(db);
        const { search, showMore, store } = createLibrarySearch(db, createClock());
        const shown = () => store.getState().results.map(({ story, hits, more }) => [story.id, hits.length, more]);

        await search('road');
        expect(shown()).toEqual([
            ['c', 0, 'none'],
            ['a', 3, 'available'],
        ]);
        await showMore('a');
        await showMore('a');
        expect(shown()[1]).toEqual(['a', 25, 'none']);
        expect(store.getState().results[1].hits.map(({ chapterId }) => chapterId)).toEqual(
            Array.from({ length: 25 }, (_, index) => `a-${index}`),
        );
    });

    test('stop being read once the listener types on', async () => {
        const db = createTestDatabase();
        await addTestStory(db, 'a', Array(400).fill('Not yet indexed.'));
        let reads = 0;
        const all = (sql, params) => (++reads === 5 && void search(''), db.all(sql, params));
        const { search, store } = createLibrarySearch({ ...db, all }, createClock());

        await search('absent');
        expect(reads).toBe(5);
        expect(store.getState().status).toBe('idle');
    });

    test('lose a deleted story on refresh, and a failed read is reported', async () => {
        const db = await libraryOf(['A road.']);
        const first = vi.fn(db.first);
        const { search, refresh, store } = createLibrarySearch({ ...db, first }, createClock());
        await search('road');
        await deleteStory(db, 'a');
        await refresh();
        expect(store.getState().results).toEqual([]);

        first.mockRejectedValue(new Error('disk I/O error'));
        await search('road');
        expect(store.getState()).toMatchObject({ status: 'failed', problem: 'disk I/O error' });
    });
});
