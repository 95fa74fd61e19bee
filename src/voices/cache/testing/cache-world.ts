import { createProcessorBudget } from '@/playback/processor-budget';
import { createStoryLines } from '@/playback/reading/story-lines';
import { testNarrator } from '@/playback/testing/test-voices';
import { listAudioCaches } from '@/storage/audio-cache-storage';
import { getChapter } from '@/storage/chapter-storage';
import { listDictionary } from '@/storage/dictionary-storage';
import { getStory } from '@/storage/story-storage';
import { addTestStory, createTestDatabase } from '@/storage/testing/test-library';
import { createClock } from '@/utils/clock';

import { createCacheAhead } from '../cache-ahead';
import { IDLE_CACHE } from '../cache-status';
import { createCachedVoice } from '../cached-voice';
import { createClipStore } from '../clip-store';

export const WORD_BYTES = 200;

function createMemoryFiles() {
    const stored = new Map();
    const files = {
        stored,
        free: Infinity,
        read: async (folder, name) => stored.get(`${folder}/${name}`) ?? null,
        size: async (folder, name) => stored.get(`${folder}/${name}`)?.length ?? null,
        write: async (folder, name, bytes) => void stored.set(`${folder}/${name}`, bytes),
        async remove(folder, name = '') {
            [...stored.keys()]
                .filter((path) => path.startsWith(`${folder}/${name}`))
                .forEach((path) => stored.delete(path));
        },
        freeBytes: async () => files.free,
        totalBytes: () => [...stored.values()].reduce((sum, bytes) => sum + bytes.length, 0),
    };
    return files;
}

/** One chunk for each word. */
const wordByWord = {
    async *render({ sentence }, signal) {
        for (const [place, { start, end }] of sentence.words.entries()) {
            if (!signal.aborted) {
                const samples = new Float32Array(WORD_BYTES / 2).fill(0.5);
                yield { samples, words: [{ start, end, from: place, to: place + 1 }] };
            }
        }
    },
};

/** A story "a" that is being listened to at its first chapter, with two chapters to cache. */
export async function createCacheWorld(texts, options = {}) {
    const { limitBytes, voice = wordByWord, narrator = testNarrator, castFor = (_story, inner) => inner } = options;
    const db = createTestDatabase();
    await addTestStory(db, 'a', texts);
    const files = createMemoryFiles();
    const clips = createClipStore(db, files, limitBytes);
    const budget = createProcessorBudget(createClock(), () => false);
    const story = await getStory(db, 'a');
    const listening = { story, chapterId: 'a-0', voiceId: 'kristin', expression: 'full', chapterCount: 2 };
    const status = { ...IDLE_CACHE };
    const rendered = [];
    const live = {
        async *render(request, signal) {
            rendered.push(request.sentence.spoken);
            for await (const chunk of voice.render(request, signal)) {
                yield chunk;
                await world.afterChunk();
            }
        },
    };
    const world = {
        ...{ db, files, budget, listening, status },
        afterChunk: async () => undefined,
        cacheAhead: createCacheAhead({
            ...{ db, clips, live, budget, castFor },
            loadNarrator: async () => narrator,
            listening: () => ({ ...listening }),
            report: (change) => Object.assign(status, change),
        }),
        /** The sentences that the live voice has been given since the last call. */
        takeRendered: () => rendered.splice(0),
        cachedChapters: async () => (await listAudioCaches(db)).map(({ chapterId }) => chapterId),
        async run(command = 'update') {
            world.cacheAhead[command]();
            await world.cacheAhead.settled();
            await world.cacheAhead.settled();
            return world.takeRendered();
        },
        /** Reads a chapter as the player does. */
        async play(chapterId) {
            const lines = createStoryLines({ narrator, language: 'en', dictionary: await listDictionary(db) });
            const cached = castFor(story, createCachedVoice(clips, live));
            const chunks = [];
            for (let line = lines.textAt(await getChapter(db, chapterId), 0); line; line = lines.after(line)) {
                const request = { ...listening, chapterId, sentence: line.said, isUrgent: false };
                for await (const chunk of cached.render(request, new AbortController().signal)) {
                    chunks.push(chunk);
                }
            }
            return { chunks, rendered: world.takeRendered() };
        },
    };
    return world;
}
